import { notifier } from '@/platform/notifier';
import { withoutAutoLock } from '@/stores/session';

/** Asks for notifications when a saved text first mentions someone, which is when the reason is plain. */
export function askToNotifyOf(mentions: string[]): void {
  if (mentions.length === 0) return;
  withoutAutoLock(async () => {
    if ((await notifier.getPermission()) === 'unasked')
      await notifier.requestPermission();
    // Without permission the alert still shows on Home.
  }).catch(() => undefined);
}
