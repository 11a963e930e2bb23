import { randomBytes } from 'node:crypto';
import { codeOf, verifierOf, writeNonce } from '@plural/protocol/code';
import type { Call } from '@plural/protocol/stand-in';
import type { Publication } from '@plural/protocol/wire';

const base64 = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64');

/** The size of a sealed list of one block, which nearly every status is. */
const USUAL_BLOB_BYTES = 64 + 16 + 2048;

export type User = ReturnType<typeof makeUser>;

/** An identity, and the calls that it would make. The relay cannot tell random bytes from a sealed list. */
export function makeUser(token: Uint8Array = randomBytes(32)) {
  const key = randomBytes(32);
  const verifier = verifierOf(token);
  const code = codeOf(key, verifier);
  const keyPublic = base64(key);
  const call = (method: string, path: string, body?: unknown): Call => ({
    method,
    path: `/relay${path}`,
    authorization: `Bearer ${base64(token)}`,
    body: JSON.stringify(body),
  });
  return {
    code,
    token,
    keyPublic,
    verifier: base64(verifier),
    blob: (
      recipientCode: string,
      counter = 1,
      bytes = USUAL_BLOB_BYTES,
    ): Publication => ({
      recipientCode,
      ciphertext: base64(randomBytes(bytes)),
      nonce: base64(writeNonce(code, counter, randomBytes(24))),
    }),
    register: (body: unknown = { code, keyPublic }) =>
      call('POST', '/register', body),
    publish: (body: unknown, asCode = code) =>
      call('PUT', `/status/${asCode}`, body),
    read: (friendCode: string) => call('GET', `/status/${friendCode}`),
    leave: (asCode = code) => call('DELETE', `/${asCode}`),
  };
}
