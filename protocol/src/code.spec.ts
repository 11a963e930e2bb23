import { codeOf, parseCode, readNonce, verifierOf, writeNonce } from '#code';

const filled = (length: number, byte: number) =>
  new Uint8Array(length).fill(byte);

it('derives the published test vector', () => {
  expect(codeOf(filled(32, 1), verifierOf(filled(32, 2)))).toBe('SZEKQ5G4');
});

it.each([
  [' szek-q5g4 ', 'SZEKQ5G4'],
  ['oO iI\u2013lL 01', '00111101'],
  ['SZEKQ5G', null],
  ['SZEKQ5G44', null],
  ['SZEKQ5GU', null],
])('reads the typed code %j as %j', (typed, code) => {
  expect(parseCode(typed)).toBe(code);
});

it('lays a nonce out as code, big-endian counter and random bytes', () => {
  const nonce = writeNonce('0000000Z', 0x0102, filled(24, 9));
  expect([...nonce]).toEqual([
    0,
    0,
    0,
    0,
    31,
    0,
    0,
    0,
    0,
    0,
    0,
    1,
    2,
    ...filled(11, 9),
  ]);
  expect(readNonce(nonce)).toEqual({ sender: '0000000Z', counter: 0x0102n });
});
