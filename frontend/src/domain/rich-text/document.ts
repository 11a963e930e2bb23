/**
 * The app's one rich-text format, which is Tiptap's JSON.
 *
 * Nodes: paragraph, heading {level 1-3}, bulletList, orderedList {start},
 * listItem, blockquote, horizontalRule, hardBreak, image {assetId, alt}, text.
 * Marks: bold, italic, strike, code, spoiler, link {href}.
 * A saved journal entry also marks each "@Name" with mention {alterId}.
 */
export type RichNode = {
  type: string;
  attrs?: Record<string, unknown>;
  text?: string;
  marks?: { type: string; attrs?: Record<string, unknown> }[];
  content?: RichNode[];
};

export type RichText = { type: 'doc'; content: RichNode[] };

export const EMPTY_RICH_TEXT: RichText = { type: 'doc', content: [] };

export const richTextFromPlain = (text: string): RichText => ({
  type: 'doc',
  content: (text ? text.split(/\r?\n/) : []).map((line) => ({
    type: 'paragraph',
    content: line ? [{ type: 'text', text: line }] : [],
  })),
});

/** The words alone, a line for each block. */
export function richTextToPlain(node: RichNode): string {
  if (node.type === 'hardBreak') return '\n';
  const holdsText = node.type === 'paragraph' || node.type === 'heading';
  return (
    node.text ??
    (node.content ?? []).map(richTextToPlain).join(holdsText ? '' : '\n')
  );
}
