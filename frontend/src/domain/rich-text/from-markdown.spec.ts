import * as fc from 'fast-check';
import { richTextSchema } from '../schemas/rich-text';
import { richTextToPlain } from './document';
import { richTextFromMarkdown } from './from-markdown';

const marksIn = (markdown: string) =>
  richTextFromMarkdown(markdown).content[0].content.map(
    ({ text, marks = [] }) => [text, ...marks.map(({ type }) => type)],
  );

test('blocks and marks map to ours', () => {
  const { content } = richTextFromMarkdown(
    '#### Title\n\n- one\n\n> said\n\n3. three\n\n---',
  );
  expect(content.map(({ type }) => type)).toEqual([
    'heading',
    'bulletList',
    'blockquote',
    'orderedList',
    'horizontalRule',
  ]);
  expect(
    marksIn('**a *b*** ||c|| ~~d~~').filter((parts) => parts.length > 1),
  ).toEqual([
    ['a ', 'bold'],
    ['b', 'bold', 'italic'],
    ['c', 'spoiler'],
    ['d', 'strike'],
  ]);
});

test('a remote image becomes a link, and a script or HTML stays text', () => {
  expect(marksIn('![me](https://example.invalid/a.png)')).toEqual([
    ['me', 'link'],
  ]);
  expect(marksIn('[x](javascript:run)')).toEqual([['[x](javascript:run)']]);
  expect(richTextToPlain(richTextFromMarkdown('*<b>A & B</b>* <3\nnext'))).toBe(
    '<b>A & B</b> <3\nnext',
  );
});

test('any mix of syntax gives a valid document that keeps its words', () => {
  const parts = [
    '*',
    '**',
    '_',
    '`',
    '||',
    '~~',
    '> ',
    '- ',
    '# ',
    '\n',
    '\n\n',
    ' ',
    '|',
    '- [ ] ',
    'word',
  ];
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...parts), { maxLength: 40, size: 'max' }),
      (chosen) => {
        const document = richTextSchema.parse(
          richTextFromMarkdown(chosen.join('')),
        );
        expect(richTextToPlain(document).split('word')).toHaveLength(
          chosen.join('').split('word').length,
        );
      },
    ),
  );
});
