import { scryptAsync } from '@noble/hashes/scrypt.js';

/** A 32-byte key from a passphrase, by scrypt. */
export const deriveKey = (
  passphrase: string,
  salt: Uint8Array,
  cost: { N: number; r: number; p: number },
): Promise<Uint8Array> =>
  scryptAsync(passphrase.normalize('NFKC'), salt, { ...cost, dkLen: 32 });
