import { scrypt } from 'react-native-quick-crypto';

/** A 32-byte key from a passphrase, by scrypt. In JavaScript this would take Hermes half a minute. */
export const deriveKey = (
  passphrase: string,
  salt: Uint8Array,
  cost: { N: number; r: number; p: number },
): Promise<Uint8Array> =>
  new Promise((resolve, reject) => {
    const options = { ...cost, maxmem: 256 * cost.N * cost.r };
    scrypt(passphrase.normalize('NFKC'), salt, 32, options, (error, key) =>
      key ? resolve(new Uint8Array(key)) : reject(error),
    );
  });
