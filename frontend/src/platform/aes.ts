import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
} from 'expo-crypto';

/** AES-256-GCM. A sealed text is the base64 of a fresh 12-byte nonce, the ciphertext and a 16-byte tag. */
export type Cipher = {
  seal(text: string, context: string): Promise<string>;
  /** Rejects unless the key, the text and the context are all as they were. */
  open(sealed: string, context: string): Promise<string>;
};

export async function createCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const key = (await AESEncryptionKey.import(keyBytes)) as AESEncryptionKey;
  const bytesOf = (text: string) => new TextEncoder().encode(text);
  return {
    async seal(text, context) {
      const sealed = await aesEncryptAsync(bytesOf(text), key, {
        additionalData: bytesOf(context),
      });
      return sealed.combined('base64');
    },
    async open(sealed, context) {
      const bytes = await aesDecryptAsync(
        AESSealedData.fromCombined(sealed),
        key,
        { additionalData: bytesOf(context) },
      );
      return new TextDecoder().decode(bytes);
    },
  };
}
