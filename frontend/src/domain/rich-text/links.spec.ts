import { isWebAddress, splitAddresses, toWebAddress } from './links';

it.each([
  'javascript:alert(1)',
  'data:text/html,hi',
  'file:///notes.txt',
  'daybook://?open=Settings',
  ' https://example.org',
  'https://bank.example@other.example',
])('never opens %s', (href) => {
  expect(isWebAddress(href)).toBe(false);
});

it('completes a typed address, and refuses other schemes', () => {
  expect(toWebAddress(' example.org/a?b ')).toBe('https://example.org/a?b');
  expect(toWebAddress('http://example.org')).toBe('http://example.org');
  expect(toWebAddress('mailto:a@example.org')).toBeUndefined();
});

it('finds addresses in text without the punctuation after them', () => {
  expect(splitAddresses('See (https://example.org/a).')).toEqual([
    'See (',
    'https://example.org/a',
    ').',
  ]);
});
