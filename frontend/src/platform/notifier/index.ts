import { showToast } from '@/stores/overlays';
import { sessionStore } from '@/stores/session';
import { settingsStore } from '@/stores/settings';
import { createNotifier, NEUTRAL_TEXT } from './create-notifier';
import { deviceNotifier } from './device';

export { exactTiming } from './device';
export type { Notice, Notifier, Permission } from './types';

/** Pass it the real words. If it answers "denied", it shows the notice in the app by itself. */
export const notifier = createNotifier({
  device: deviceNotifier,
  showsDetails: () => settingsStore.getState().notificationDetails,
  showInApp({ title, body }, open) {
    if (sessionStore.getState().phase !== 'open') showToast(NEUTRAL_TEXT.body);
    else
      showToast(`${title}\n${body}`, open && { label: 'Open', onPress: open });
  },
});
