import { describeEncryption } from '../../test/encryption-suite';
import { createVaultDevice } from '../../test/vault-device';
import { createLock } from './passcode';
import { inspectStorage } from './storage';

describeEncryption(
  "encryption on the browser's cipher library",
  createVaultDevice,
);

it('treats a keychain that outlived an uninstall as a first run', async () => {
  const device = createVaultDevice();
  await createLock(device, '1234', 'CODE');
  expect(await inspectStorage(device)).toBeNull();
  expect(device.items.size).toBe(0);
});
