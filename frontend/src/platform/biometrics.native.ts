import { authenticateAsync } from 'expo-local-authentication';
import {
  canUseBiometricAuthentication,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import type { Biometrics } from '@/vault/device';

const ITEM = 'biometricSecret';
const options = {
  keychainService: 'daybook.biometric',
  keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  requireAuthentication: true,
  authenticationPrompt: 'Unlock',
};

export const biometrics: Biometrics = {
  isAvailable: canUseBiometricAuthentication,
  async check() {
    const { success } = await authenticateAsync({
      promptMessage: 'Unlock',
      cancelLabel: 'Use passcode',
      disableDeviceFallback: true,
      biometricsSecurityLevel: 'strong',
    });
    return success;
  },
  // A cancelled prompt throws. Either way the passcode is next.
  readSecret: () => getItemAsync(ITEM, options).catch(() => undefined),
  keepSecret: (secret) => setItemAsync(ITEM, secret, options),
  forgetSecret: () => deleteItemAsync(ITEM, options),
};
