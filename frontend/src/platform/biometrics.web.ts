import type { Biometrics } from '@/vault/device';

/** A browser offers none, so its lock is always a passcode. */
export const biometrics: Biometrics = {
  isAvailable: () => false,
  check: async () => false,
  readSecret: async () => null,
  keepSecret: () =>
    Promise.reject(new Error('A browser has no biometric storage.')),
  forgetSecret: async () => undefined,
};
