/** AES-256-GCM. A sealed text is the base64 of a fresh 12-byte nonce, the ciphertext and a 16-byte tag. */
export type Cipher = {
  seal(text: string, context: string): Promise<string>;
  /** Rejects unless the key, the text and the context are all as they were. */
  open(sealed: string, context: string): Promise<string>;
};
