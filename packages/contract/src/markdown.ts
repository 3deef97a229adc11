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
  | { kind: 'paragraph' | 'quote' | 'heading'; spans: Span[] }
  | { kind: 'bullets' | 'numbers'; items: { marker: string; spans: Span[] }[] };

export interface MarkdownOptions {
  /** Whether a line that starts with `# ` or `## ` is a heading. All headings have one level. */
  headings?: boolean;
}

type Style = Omit<Span, 'text'>;

/** The lexer's time grows faster than the number of marks, so a block with more of them stays as typed. */
export const MAX_MARKS = 200;

const MARKS = /[*_`[]/g;
const WEB_ADDRESS = /^https?:\/\/[^\s/\\]\S*$/i;
const LOOKS_LIKE_ADDRESS = /:\/\/|^\S+\.[a-z]{2,}(\/|$)/i;
// The space is required, so that ">50% margin" and "-3% today" are ordinary lines.
const LINE_START = /^(?:(?<quote>>)|(?<bullet>[-*•])|(?<number>\d{1,3})[.)])(?: |$)/;
// "# 1 in Europe" is a rank.
const HEADING_START = /^(?!# \d+ )#{1,6} /;

// Letters of scripts that put spaces between words. In the others, marks have to work inside a run of letters.
const LETTER = String.raw`a-zA-Z\u00c0-\u052f`;
const FIGURE_END = String.raw`\d%)\]²³$€£¥₹`;
const FIGURE_START = String.raw`(?:[-−.]?[\d$€£¥₹]|[([])`;
/** Stars that multiply or raise to a power: `5*3`, `price*units`, `5 *3`, `(1+r)**n`. */
const ARITHMETIC_STARS = new RegExp(
  [
    String.raw`(?<=[${LETTER}${FIGURE_END}])\*(?=[${LETTER}]|${FIGURE_START})`,
    String.raw`(?<=[${LETTER}${FIGURE_END}])\*\*(?=${FIGURE_START})`,
    String.raw`(?<=[${FIGURE_END}])\*\*(?=[${LETTER}])`,
    String.raw`(?<=\d )\*(?=\d)|(?<=\d)\*(?= \d)`,
  ].join('|'),
  'g',
);
/** A Unicode noncharacter, which stands in for those stars while the lexer runs. */
const HIDDEN_STAR = '\ufdd0';

/** A bare address ends at a quotation mark, or at a square bracket that it did not open. */
const BARE_ADDRESS = /^(?:https?:\/\/|www\.)(?:[^\s[\]"“”«»。，、（）]|\[[^\s[\]]*\])+/i;

/** To the lexer, `<b>` and `~~` are then ordinary characters, and so is a backslash before anything but a mark. */
class SmallSet extends Tokenizer {
  override tag = () => undefined;
  override del = () => undefined;
  override escape = (source: string) => (/^\\[*_`[]/.test(source) ? super.escape(source) : undefined);
  override url = (source: string) => super.url(BARE_ADDRESS.exec(source)?.[0] ?? '');
}

class BareAddressesOnly extends SmallSet {
  override escape = () => undefined;
  override link = () => undefined;
  override autolink = () => undefined;
  override emStrong = () => undefined;
  override codespan = () => undefined;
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
      if (!WEB_ADDRESS.test(href) || token.title) break;
      const label = within(token.tokens, { href });
      const words = textOf(label).trim();
      const address = { ...style, href, text: href };
      if (!words || words === href) return [address];
      if (!LOOKS_LIKE_ADDRESS.test(words) || href.replace(/^\w+:\/\//, '') === words) return label;
      // A label must not pass for another address than the one that it opens.
      return [{ ...style, text: `${words} (` }, address, { ...style, text: ')' }];
    }
  }
  return [{ ...style, text: token.raw }];
}

const lex = (text: string, tokenizer: Tokenizer) =>
  Lexer.lexInline(text, { gfm: true, tokenizer }).flatMap((token) => spansOfToken(token as MarkedToken, {}));

function spansOf(text: string): Span[] {
  const masked = text.replace(ARITHMETIC_STARS, (stars) => HIDDEN_STAR.repeat(stars.length));
  if ((masked.match(MARKS)?.length ?? 0) > MAX_MARKS) return linkedSpans(text);
  const unmasked = (part: string) => part.replaceAll(HIDDEN_STAR, '*');
  return lex(masked, new SmallSet()).map((span) => ({
    ...span,
    text: unmasked(span.text),
    ...(span.href && { href: unmasked(span.href) }),
  }));
}

/** Plain text, every character as typed, in which web addresses are links. */
export function linkedSpans(text: string): Span[] {
  return text
    .split(/(\b(?:https?:\/\/|www\.)\S{1,2000})/i)
    .flatMap((part, index) => (index % 2 ? lex(part, new BareAddressesOnly()) : [{ text: part }]))
    .filter((span) => span.text !== '');
}

function readLine(typed: string, { headings }: MarkdownOptions) {
  const line = typed.replace(/\s+/g, ' ').trim();
  const start = LINE_START.exec(line);
  const text = line.slice(start?.[0].length);
  const { quote, bullet, number } = start?.groups ?? {};
  const read = (kind: Block['kind'], words: string, marker = '') => ({ kind, marker, text: words });
  if (quote) return read('quote', text);
  if (bullet && text) return read('bullets', text, '•');
  if (number && text) return read('numbers', text, `${number}.`);
  if (headings && HEADING_START.test(line)) return read('heading', line.replace(HEADING_START, ''));
  return read('paragraph', line);
}

/** Reads bold, italic, inline code, links, quotes and lists. Everything else stays as it was typed. */
export function parseMarkdown(source: string, options: MarkdownOptions = {}): Block[] {
  const runs: { kind: Block['kind']; lines: ReturnType<typeof readLine>[] }[] = [];
  let open: (typeof runs)[number] | undefined;
  for (const line of source.split('\n').map((typed) => readLine(typed, options))) {
    if (!line.text) open = undefined;
    else if (open?.kind === line.kind && line.kind !== 'heading') open.lines.push(line);
    else runs.push((open = { kind: line.kind, lines: [line] }));
  }
  return runs.map(({ kind, lines }) =>
    kind === 'bullets' || kind === 'numbers'
      ? { kind, items: lines.map(({ marker, text }) => ({ marker, spans: spansOf(text) })) }
      : { kind, spans: spansOf(lines.map(({ text }) => text).join('\n')) },
  );
}

const textOf = (spans: Span[]) => spans.map(({ text }) => text).join('');

/** The words without their marks, a line for each block and list item. */
export function plainText(source: string, options?: MarkdownOptions): string {
  return parseMarkdown(source, options)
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
