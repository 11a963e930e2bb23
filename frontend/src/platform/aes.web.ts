import { concatBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import type { Cipher } from './cipher';

const NONCE_BYTES = 12;

/** WebCrypto directly, because expo-crypto's web build makes its base64 a character at a time. */
export async function createCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const { subtle } = crypto;
  const key = await subtle.importKey(
    'raw',
    keyBytes.slice(),
    'AES-GCM',
    false,
    ['encrypt', 'decrypt'],
  );
  const bytesOf = (text: string) => new TextEncoder().encode(text);
  const mode = (iv: Uint8Array, context: string) => ({
    name: 'AES-GCM',
    iv: iv.slice(),
    additionalData: bytesOf(context),
  });
  return {
    async seal(text, context) {
      const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
      const sealed = await subtle.encrypt(
        mode(nonce, context),
        key,
        bytesOf(text),
      );
      return base64.encode(concatBytes(nonce, new Uint8Array(sealed)));
    },
    async open(sealed, context) {
      const bytes = base64.decode(sealed) as Uint8Array<ArrayBuffer>;
      const nonce = bytes.subarray(0, NONCE_BYTES);
      return new TextDecoder().decode(
        await subtle.decrypt(
          mode(nonce, context),
          key,
          bytes.subarray(NONCE_BYTES),
        ),
      );
    },
  };
}
