import { Marked, type MarkedToken, type Token } from 'marked';
import { richTextFromPlain, type RichNode, type RichText } from './document';

type Marks = NonNullable<RichNode['marks']>;

const MARKDOWN_SYNTAX = /[*_`~[|\\]|^\s*(?:[#>+-]|\d+[.)]\s)|https?:\/\//m;
// The parser's time grows with the square of these, so such text is kept as typed.
const MAX_DELIMITERS = 3000;
const DEEP_NESTING = /^(?:[ \t]{0,3}(?:>|[-+*] |\d+[.)] )){12}|^[ \t]{48}/m;
const SAFE_LINK = /^(https?:\/\/|mailto:)/i;

const MARK_OF: Record<string, string> = {
  strong: 'bold',
  em: 'italic',
  del: 'strike',
  spoiler: 'spoiler',
};

const parser = new Marked({
  breaks: true,
  // In a profile, "~~~" is an ornament, not the start of code. False leaves the rest to marked.
  tokenizer: { fences: (source) => (/^ *~/.test(source) ? undefined : false) },
  extensions: [
    {
      name: 'spoiler',
      level: 'inline',
      start: (source) => source.indexOf('||'),
      tokenizer(source) {
        const [raw, inner] = /^\|\|([^]+?)\|\|/.exec(source) ?? [];
        if (!raw || !inner) return undefined;
        return { type: 'spoiler', raw, tokens: this.lexer.inlineTokens(inner) };
      },
    },
  ],
});

export const hasMarkdown = (text: string): boolean =>
  MARKDOWN_SYNTAX.test(text);

const textNodes = (text: string, marks: Marks): RichNode[] =>
  text
    .split('\n')
    .flatMap((line, index) => [
      ...(index > 0 ? [{ type: 'hardBreak' }] : []),
      ...(line
        ? [{ type: 'text', text: line, ...(marks.length > 0 && { marks }) }]
        : []),
    ]);

const withMark = (marks: Marks, mark: Marks[number]): Marks =>
  marks.some(({ type }) => type === mark.type) ? marks : [...marks, mark];

function inlineNodes(tokens: Token[], marks: Marks = []): RichNode[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    const children = 'tokens' in token ? token.tokens : undefined;
    const mark = MARK_OF[token.type];
    if (mark)
      return inlineNodes(children ?? [], withMark(marks, { type: mark }));
    switch (token.type) {
      case 'br':
        return [{ type: 'hardBreak' }];
      case 'codespan':
        return textNodes(token.text, withMark(marks, { type: 'code' }));
      // An image's address is never fetched, so it becomes a link.
      case 'image':
      case 'link': {
        if (!SAFE_LINK.test(token.href)) return textNodes(token.raw, marks);
        const linked = withMark(marks, {
          type: 'link',
          attrs: { href: token.href },
        });
        return children?.length
          ? inlineNodes(children, linked)
          : textNodes(token.text || token.href, linked);
      }
      case 'text':
      case 'escape':
        return children
          ? inlineNodes(children, marks)
          : textNodes(token.text, marks);
      default:
        return textNodes(token.raw, marks);
    }
  });
}

const paragraph = (content: RichNode[]): RichNode => ({
  type: 'paragraph',
  content,
});

function listItem({
  task,
  checked,
  tokens,
}: {
  task: boolean;
  checked?: boolean;
  tokens: Token[];
}): RichNode {
  const content = blockNodes(tokens);
  // The editor's list items must open with a paragraph.
  if (content[0]?.type !== 'paragraph') content.unshift(paragraph([]));
  const hasBox = /^\[[ x]\]/i.test(content[0]?.content?.[0]?.text ?? '');
  if (task && !hasBox)
    content[0]?.content?.unshift({
      type: 'text',
      text: checked ? '[x] ' : '[ ] ',
    });
  return { type: 'listItem', content };
}

function blockNodes(tokens: Token[]): RichNode[] {
  return (tokens as MarkedToken[]).flatMap((token): RichNode[] => {
    switch (token.type) {
      case 'space':
      case 'checkbox':
        return [];
      case 'hr':
        return [{ type: 'horizontalRule' }];
      case 'heading':
        return [
          {
            type: 'heading',
            attrs: { level: Math.min(token.depth, 3) },
            content: inlineNodes(token.tokens),
          },
        ];
      case 'blockquote': {
        const content = blockNodes(token.tokens);
        return content.length > 0 ? [{ type: 'blockquote', content }] : [];
      }
      case 'list': {
        const content = token.items.map(listItem);
        return [
          token.ordered
            ? {
                type: 'orderedList',
                attrs: { start: Number(token.start) },
                content,
              }
            : { type: 'bulletList', content },
        ];
      }
      case 'code':
        return [
          paragraph(
            textNodes([token.lang, token.text].filter(Boolean).join('\n'), [
              { type: 'code' },
            ]),
          ),
        ];
      case 'paragraph':
      case 'text':
        return [
          paragraph(
            token.tokens
              ? inlineNodes(token.tokens)
              : textNodes(token.text, []),
          ),
        ];
      default:
        return [paragraph(textNodes(token.raw.trimEnd(), []))];
    }
  });
}

/** What our format has no node for, such as a table or HTML, stays as the text that was typed. */
export function richTextFromMarkdown(markdown: string): RichText {
  if (
    !hasMarkdown(markdown) ||
    DEEP_NESTING.test(markdown) ||
    (markdown.match(/[*_~[`|<]/g)?.length ?? 0) > MAX_DELIMITERS
  ) {
    return richTextFromPlain(markdown);
  }
  return { type: 'doc', content: blockNodes(parser.lexer(markdown)) };
}
