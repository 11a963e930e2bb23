import { Platform } from 'react-native';
import { biometrics } from '@/platform/biometrics';
import { deriveKey } from '@/platform/key-derivation';
import { secretStore } from '@/platform/secret-store';
import { databaseFiles } from '@/platform/sqlite';
import type { VaultDevice } from './device';

export const thisDevice: VaultDevice = {
  files: databaseFiles,
  secrets: secretStore,
  biometrics,
  // Wrapped, so that scrypt loads only when there is a passcode.
  deriveKey: (...args) => deriveKey(...args),
  hasSecureStorage: Platform.OS !== 'web',
};
