import { askToNotify } from '@/stores/reminders';

/** Asks for notifications when a saved text first mentions someone, which is when the reason is plain. */
export function askToNotifyOf(mentions: string[]): void {
  // Without permission the alert still shows on Home.
  if (mentions.length > 0) askToNotify().catch(() => undefined);
}
