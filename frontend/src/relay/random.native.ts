import { getRandomValues } from 'expo-crypto';

// Not getRandomBytes, which falls back on Math.random in development builds.
export const randomBytes = (length: number): Uint8Array =>
  getRandomValues(new Uint8Array(length));
