import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import type {
  BlockFormat,
  DocumentBuilder,
  StyledText,
  TextRange,
  TextStyle,
} from './readable-document';

const STYLES: Readonly<Partial<Record<string, TextStyle>>> = {
  strong: 'bold',
  em: 'italic',
  del: 'struck',
  codespan: 'code',
};

/** The entities that editors write by themselves. The lexer leaves them to a browser. */
const ENTITIES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&nbsp;': '\u00a0' };
const ENTITY_PATTERN = new RegExp(Object.keys(ENTITIES).join('|'), 'g');

/** HTML stays literal text, and an image is its description: nothing is loaded or interpreted. */
function getLeafText(token: MarkedToken): string {
  if (token.type === 'br') return '\n';
  if (token.type !== 'text') return 'text' in token ? token.text : '';
  return token.text.replace(ENTITY_PATTERN, (entity) => ENTITIES[entity as keyof typeof ENTITIES]);
}

function toStyledText(inlineTokens: readonly Token[]): StyledText {
  let text = '';
  const styleRanges: (TextRange & { style: TextStyle })[] = [];
  function appendTokens(tokens: readonly Token[]): void {
    for (const token of tokens as MarkedToken[]) {
      const start = text.length;
      if ('tokens' in token && token.tokens) appendTokens(token.tokens);
      else text += getLeafText(token);
      // A link cannot be followed, so its address is shown.
      if (token.type === 'link' && !token.href.endsWith(token.text)) text += ` (${token.href})`;
      const style = STYLES[token.type];
      if (style) styleRanges.push({ start, end: text.length, style });
    }
  }
  appendTokens(inlineTokens);
  return { text, styleRanges };
}

function getListMarker(list: Tokens.List, itemIndex: number): string {
  const { task, checked } = list.items[itemIndex]!;
  if (task) return checked ? '☒' : '☐';
  return list.ordered ? `${Number(list.start) + itemIndex}.` : '•';
}

/** `outerFormat` is that of a paragraph among `tokens`. */
function addTokens(
  builder: DocumentBuilder,
  tokens: readonly Token[],
  outerFormat: BlockFormat,
): void {
  let format = outerFormat;
  for (const token of tokens as MarkedToken[]) {
    if (token.type === 'heading') {
      builder.addText({ type: 'heading', level: token.depth }, toStyledText(token.tokens));
    } else if (token.type === 'code' || token.type === 'html') {
      builder.addText({ type: 'code' }, { text: token.text.trimEnd() });
    } else if (token.type === 'hr') {
      builder.addText({ type: 'rule' }, { text: '' });
    } else if (token.type === 'blockquote') {
      addTokens(builder, token.tokens, { type: 'quote' });
    } else if (token.type === 'table') {
      const rows = [token.header, ...token.rows].map((row) =>
        row.map((cell) => toStyledText(cell.tokens).text),
      );
      builder.addTable(rows, true);
    } else if (token.type === 'list') {
      const depth = format.type === 'listItem' ? format.depth + 1 : 0;
      token.items.forEach((item, itemIndex) => {
        const marker = getListMarker(token, itemIndex);
        addTokens(builder, item.tokens, { type: 'listItem', depth, marker });
      });
    } else if (token.type === 'paragraph' || token.type === 'text') {
      builder.addText(format, toStyledText([token]));
      if (format.type === 'listItem') format = { ...format, marker: '' };
    }
  }
}

/** Throws a `RangeError` for thousands of nested quotes or lists. */
export function addMarkdownBlocks(builder: DocumentBuilder, text: string): void {
  addTokens(builder, Lexer.lex(text), { type: 'paragraph' });
}
