import { hex } from '@scure/base';
import { createCipher } from '@/platform/aes';
import type { Cipher } from '@/platform/cipher';
import { deriveKey } from '@/platform/key-derivation';
import { randomBytes } from '@/domain/random-bytes';
import type { Sealing } from './format';

export type Seal = { sealing: Sealing; cipher: Cipher };

export const cipherFor = async (
  passphrase: string,
  { N, r, p, salt }: Sealing,
): Promise<Cipher> =>
  createCipher(await deriveKey(passphrase, hex.decode(salt), { N, r, p }));

export async function newSeal(passphrase: string): Promise<Seal> {
  const sealing: Sealing = {
    cipher: 'AES-256-GCM',
    kdf: 'scrypt',
    N: 2 ** 17,
    r: 8,
    p: 1,
    salt: hex.encode(randomBytes(16)),
  };
  return { sealing, cipher: await cipherFor(passphrase, sealing) };
}
