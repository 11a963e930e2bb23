import { richTextToPlain, type RichNode, type RichText } from './document';
import { isWebAddress } from './links';

const STYLES = ['bold', 'italic', 'strike', 'code', 'spoiler'];
const MAX_DEPTH = 12;

function cleanMarks(marks: RichNode['marks'] = []) {
  const href = marks.find(({ type }) => type === 'link')?.attrs?.href;
  return [
    ...(isWebAddress(href) ? [{ type: 'link', attrs: { href } }] : []),
    ...STYLES.filter((style) => marks.some(({ type }) => type === style)).map(
      (type) => ({ type }),
    ),
  ];
}

const isInline = (node: RichNode) =>
  node.text !== undefined || node.type === 'hardBreak';

function appendInline(run: RichNode[], node: RichNode) {
  if (node.text === undefined) {
    run.push({ type: 'hardBreak' });
    return;
  }
  if (!node.text) return;
  const marks = cleanMarks(node.marks);
  const last = run.at(-1);
  if (last?.text && JSON.stringify(last.marks ?? []) === JSON.stringify(marks))
    last.text += node.text;
  else
    run.push({
      type: 'text',
      text: node.text,
      ...(marks.length > 0 && { marks }),
    });
}

/** Blocks as they are, with each run of loose text in a block like `holder`. */
function blocksOf(
  nodes: RichNode[],
  depth: number,
  holder: RichNode = { type: 'paragraph' },
): RichNode[] {
  const blocks: RichNode[] = [];
  let run: RichNode[] | undefined;
  for (const node of nodes) {
    if (isInline(node)) {
      if (!run) blocks.push({ ...holder, content: (run = []) });
      appendInline(run, node);
    } else {
      run = undefined;
      for (const block of cleanBlock(node, depth + 1)) blocks.push(block);
    }
  }
  return blocks;
}

const orBlank = (blocks: RichNode[]) =>
  blocks.length > 0 ? blocks : [{ type: 'paragraph', content: [] }];

function listItemOf(item: RichNode, depth: number): RichNode {
  const blocks = blocksOf(
    item.type === 'listItem' ? (item.content ?? []) : [item],
    depth,
  );
  return {
    type: 'listItem',
    content:
      blocks[0]?.type === 'paragraph' ? blocks : [...orBlank([]), ...blocks],
  };
}

const wholeNumber = (value: unknown, least: number) =>
  Number.isInteger(value) ? Math.max(least, Number(value)) : 1;

function cleanBlock(node: RichNode, depth: number): RichNode[] {
  const { type, attrs = {}, content = [] } = node;
  if (depth > MAX_DEPTH)
    return blocksOf([{ type: 'text', text: richTextToPlain(node) }], depth);
  switch (type) {
    case 'paragraph':
      return orBlank(blocksOf(content, depth));
    case 'heading': {
      const level = Math.min(3, wholeNumber(attrs.level, 1));
      return orBlank(blocksOf(content, depth, { type, attrs: { level } }));
    }
    case 'blockquote':
      return [{ type, content: orBlank(blocksOf(content, depth)) }];
    case 'bulletList':
    case 'orderedList': {
      const items = content.map((item) => listItemOf(item, depth));
      const numbering = type === 'orderedList' && {
        attrs: { start: wholeNumber(attrs.start, 0) },
      };
      return items.length > 0 ? [{ type, ...numbering, content: items }] : [];
    }
    case 'horizontalRule':
      return [{ type }];
    case 'image': {
      const alt = typeof attrs.alt === 'string' ? attrs.alt : '';
      return typeof attrs.assetId === 'string'
        ? [{ type, attrs: { assetId: attrs.assetId, alt } }]
        : [];
    }
    default:
      return blocksOf(content, depth);
  }
}

/**
 * Any stored document as one that the editor accepts, with all of its words.
 * Tiptap would show a document with one unknown node as empty, and a save would then erase it.
 */
export const normalizeRichText = ({ content }: RichText): RichText => ({
  type: 'doc',
  content: blocksOf(content, 0),
});
