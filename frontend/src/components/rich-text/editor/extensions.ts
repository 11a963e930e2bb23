import { Image } from '@tiptap/extension-image';
import { Mark, type Extensions } from '@tiptap/react';
import { StarterKit } from '@tiptap/starter-kit';
import { isWebAddress } from '@/domain/rich-text/links';
import type { EditorProps } from './bridge';

const Spoiler = Mark.create({
  name: 'spoiler',
  parseHTML: () => [{ tag: 'span[data-spoiler]' }],
  renderHTML: () => ['span', { 'data-spoiler': '' }, 0],
});

const hrefOf = (element: HTMLElement) =>
  element.getAttribute('href') ?? element.getAttribute('data-link');

// Drawn as a span: a web view previews an anchor on a long press, which loads it.
const Link = Mark.create({
  name: 'link',
  inclusive: false,
  addAttributes: () => ({ href: { parseHTML: hrefOf } }),
  parseHTML: () => [
    {
      tag: 'a[href], span[data-link]',
      getAttrs: (element) => isWebAddress(hrefOf(element)) && null,
    },
  ],
  renderHTML: ({ mark }) => ['span', { 'data-link': mark.attrs.href }, 0],
});

// It has no `src`, so a pasted image from anywhere else is dropped unloaded.
const libraryImage = (readImage: EditorProps['readImage']) =>
  Image.extend({
    addAttributes: () => ({
      assetId: { parseHTML: (element) => element.getAttribute('data-asset') },
      alt: { default: '' },
    }),
    addInputRules: () => [],
    parseHTML: () => [{ tag: 'img[data-asset]' }],
    renderHTML: ({ node }) => [
      'img',
      { 'data-asset': node.attrs.assetId, alt: node.attrs.alt },
    ],
    addNodeView:
      () =>
      ({ node }) => {
        const dom = document.createElement('img');
        dom.alt = node.attrs.alt || 'Image';
        void readImage(node.attrs.assetId).then((uri) => {
          if (uri?.startsWith('data:image/')) dom.src = uri;
        });
        return { dom };
      },
  });

/** The nodes and marks of domain/rich-text/document.ts, and no others. */
export const createExtensions = (
  readImage: EditorProps['readImage'],
): Extensions => [
  StarterKit.configure({
    heading: { levels: [1, 2, 3] },
    code: false,
    codeBlock: false,
    link: false,
    underline: false,
  }),
  // Tiptap's own code mark shuts out all others, and would uncover a spoiler.
  Mark.create({
    name: 'code',
    parseHTML: () => [{ tag: 'code' }],
    renderHTML: () => ['code', 0],
  }),
  Link,
  Spoiler,
  libraryImage(readImage),
];
