import { base32crockford } from '@scure/base';
import nacl from 'tweetnacl';

export const KEY_BYTES = 32;
export const NONCE_BYTES = 24;
const CODE_BYTES = 5;
const COUNTER_BYTES = 8;

/** Where a nonce holds its counter, after the sender's code. */
export const COUNTER_SPAN = { start: CODE_BYTES, length: COUNTER_BYTES };

export const CODE_PATTERN = /^[0-9A-HJKMNP-TV-Z]{8}$/;

export function joinBytes(...parts: Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(
    parts.reduce((sum, part) => sum + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}

/** What the server keeps in place of a token. */
export const verifierOf = (token: Uint8Array): Uint8Array =>
  nacl.hash(token).slice(0, KEY_BYTES);

export const codeOf = (keyPublic: Uint8Array, verifier: Uint8Array): string =>
  base32crockford.encode(
    nacl.hash(joinBytes(keyPublic, verifier)).slice(0, CODE_BYTES),
  );

/** A code as someone might type it, or null if it cannot be one. */
export function parseCode(typed: string): string | null {
  const code = typed
    .replace(/[\s\u2010-\u2015-]/g, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE_PATTERN.test(code) ? code : null;
}

/** The sender's code, the counter, and the rest of `random`, which has a nonce's length. */
export function writeNonce(
  sender: string,
  counter: number,
  random: Uint8Array,
): Uint8Array {
  const nonce = Uint8Array.from(random);
  nonce.set(base32crockford.decode(sender));
  new DataView(nonce.buffer).setBigUint64(COUNTER_SPAN.start, BigInt(counter));
  return nonce;
}

export function readNonce(nonce: Uint8Array): {
  sender: string;
  counter: bigint;
} {
  return {
    sender: base32crockford.encode(nonce.slice(0, CODE_BYTES)),
    counter: new DataView(nonce.buffer, nonce.byteOffset).getBigUint64(
      COUNTER_SPAN.start,
    ),
  };
}
