import { z } from 'zod';
import { setting } from './define';

export const relaySettings = {
  relayOn: setting('device', () => z.boolean(), false),
  /** The relay that this device's identity belongs to. */
  relayAddress: setting('device', () => z.string(), ''),
  /** This device's friend code, or '' before it has one. */
  relayCode: setting('device', () => z.string(), ''),
  /** What the relay must be told next. `clear` deletes the entry of before a restore. */
  relayStep: setting(
    'device',
    () => z.enum(['clear', 'register', 'publish']),
    'register',
  ),
  /** The error state. Nothing is sent until the user reconnects. */
  relayRefused: setting('device', () => z.boolean(), false),
  /** `review` is the pause that follows a restore. */
  relayPause: setting(
    'device',
    () => z.enum(['none', 'user', 'review']),
    'none',
  ),
};
