/** On phones, index.ts installs `crypto` from the system's generator. */
export const randomBytes = (length: number): Uint8Array =>
  crypto.getRandomValues(new Uint8Array(length));
