import { Lexer, Tokenizer, type MarkedToken, type Token } from 'marked';

/** A run of text in one style. `text` is never markup: whoever writes HTML must escape it, and `href` too. */
export interface Span {
  text: string;
  bold?: true;
  italic?: true;
  code?: true;
  /** Always an http or https address. */
  href?: string;
}

/** Blocks do not nest. A line break within one is a `\n` in a span. */
export type Block =
  | { kind: 'paragraph' | 'quote'; spans: Span[] }
  | { kind: 'bullets' | 'numbers'; items: { marker: string; spans: Span[] }[] };

type Style = Omit<Span, 'text'>;

/** The lexer's time grows faster than the number of marks, so a block with more of them stays as typed. */
export const MAX_MARKS = 200;

const MARKS = /[*_`[]/g;
const WEB_ADDRESS = /^https?:\/\/[^\s/\\]\S*$/i;
const LOOKS_LIKE_ADDRESS = /:\/\/|^\S+\.[a-z]{2,}(\/|$)/i;
// The space is required, so that ">50% margin" and "-3% today" are ordinary lines.
const LINE_START = /^(?:(?<quote>>)|(?<bullet>[-*•])|(?<number>\d{1,3})[.)])(?: |$)/;

/** To the lexer, `<b>` and `~~` are then ordinary characters. */
class SmallSet extends Tokenizer {
  override tag = () => undefined;
  override del = () => undefined;
}

function spansOfToken(token: MarkedToken, style: Style): Span[] {
  const within = (tokens: Token[], added: Style) =>
    tokens.flatMap((inner) => spansOfToken(inner as MarkedToken, { ...style, ...added }));
  switch (token.type) {
    case 'strong':
      return within(token.tokens, { bold: true });
    case 'em':
      return within(token.tokens, { italic: true });
    case 'codespan':
      return [{ ...style, code: true, text: token.text }];
    case 'escape':
      return [{ ...style, text: token.text }];
    case 'link': {
      const { href } = token;
      if (!WEB_ADDRESS.test(href)) break;
      const label = within(token.tokens, { href });
      const words = textOf(label).trim();
      // A label must not pass for another address than the one that it opens.
      const isHonest = words && (!LOOKS_LIKE_ADDRESS.test(words) || href.replace(/^\w+:\/\//, '') === words);
      return isHonest ? label : [{ ...style, href, text: href }];
    }
  }
  return [{ ...style, text: token.raw }];
}

function spansOf(text: string): Span[] {
  if ((text.match(MARKS)?.length ?? 0) > MAX_MARKS) return [{ text }];
  const tokens = Lexer.lexInline(text, { gfm: true, tokenizer: new SmallSet() });
  return tokens.flatMap((token) => spansOfToken(token as MarkedToken, {}));
}

function readLine(typed: string): { kind: Block['kind']; marker: string; text: string } {
  const line = typed.replace(/\s+/g, ' ').trim();
  const start = LINE_START.exec(line);
  const text = line.slice(start?.[0].length);
  const { quote, bullet, number } = start?.groups ?? {};
  if (quote) return { kind: 'quote', marker: '', text };
  if (bullet && text) return { kind: 'bullets', marker: '•', text };
  if (number && text) return { kind: 'numbers', marker: `${number}.`, text };
  return { kind: 'paragraph', marker: '', text: line };
}

/** Reads bold, italic, inline code, links, quotes and lists. Everything else stays as it was typed. */
export function parseMarkdown(source: string): Block[] {
  const runs: { kind: Block['kind']; lines: ReturnType<typeof readLine>[] }[] = [];
  let open: (typeof runs)[number] | undefined;
  for (const line of source.split('\n').map(readLine)) {
    if (!line.text) open = undefined;
    else if (open?.kind === line.kind) open.lines.push(line);
    else runs.push((open = { kind: line.kind, lines: [line] }));
  }
  return runs.map(({ kind, lines }) =>
    kind === 'paragraph' || kind === 'quote'
      ? { kind, spans: spansOf(lines.map(({ text }) => text).join('\n')) }
      : { kind, items: lines.map(({ marker, text }) => ({ marker, spans: spansOf(text) })) },
  );
}

const textOf = (spans: Span[]) => spans.map(({ text }) => text).join('');

/** The words without their marks, a line for each block and list item. */
export function plainText(source: string): string {
  return parseMarkdown(source)
    .flatMap((block) => {
      if ('items' in block) return block.items.map(({ marker, spans }) => `${marker} ${textOf(spans)}`);
      return block.kind === 'quote' ? `“${textOf(block.spans)}”` : textOf(block.spans);
    })
    .join('\n');
}

/** Plain text of at most `length` characters. A cut falls between words where it can, and ends in an ellipsis. */
export function excerpt(text: string, length: number): string {
  const characters = Array.from(text);
  if (characters.length <= length) return text;
  return `${characters
    .slice(0, length)
    .join('')
    .replace(/\s\S{0,30}$|.$/u, '')
    .trimEnd()}…`;
}
