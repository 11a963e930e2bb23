import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
} from 'expo-crypto';
import type { Cipher } from './cipher';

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
