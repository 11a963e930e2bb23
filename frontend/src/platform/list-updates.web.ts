// @ts-expect-error -- react-native-web ships no types.
import { InteractionManager } from 'react-native-web';

const BATCH_MS = 8;

/** With no deadline, a list draws more rows in an idle callback, which Chromium can withhold for good. */
export const keepListsUpdating = (): void =>
  InteractionManager.setDeadline(BATCH_MS);
