import { hex } from '@scure/base';
import nacl from 'tweetnacl';
import { randomBytes } from '@/domain/random-bytes';
import type { ScryptCost, VaultDevice } from './device';

/** All values here are hex. */
export type Wrapped = { nonce: string; box: string };
export type WrappedByPhrase = Wrapped & { salt: string; cost: ScryptCost };

const COST: ScryptCost = { N: 2 ** 17, r: 8, p: 1 };

export const newKey = (): string => hex.encode(randomBytes(32));

export function wrap(secret: string, key: string): Wrapped {
  const nonce = randomBytes(nacl.secretbox.nonceLength);
  const box = nacl.secretbox(hex.decode(secret), nonce, hex.decode(key));
  return { nonce: hex.encode(nonce), box: hex.encode(box) };
}

/** Null for a wrong key. */
export function unwrap({ nonce, box }: Wrapped, key: string): string | null {
  const secret = nacl.secretbox.open(
    hex.decode(box),
    hex.decode(nonce),
    hex.decode(key),
  );
  return secret && hex.encode(secret);
}

export async function wrapByPhrase(
  device: VaultDevice,
  secret: string,
  phrase: string,
): Promise<WrappedByPhrase> {
  const salt = randomBytes(16);
  const key = hex.encode(await device.deriveKey(phrase, salt, COST));
  return { ...wrap(secret, key), salt: hex.encode(salt), cost: COST };
}

export async function unwrapByPhrase(
  device: VaultDevice,
  wrapped: WrappedByPhrase,
  phrase: string,
): Promise<string | null> {
  const key = await device.deriveKey(
    phrase,
    hex.decode(wrapped.salt),
    wrapped.cost,
  );
  return unwrap(wrapped, hex.encode(key));
}
