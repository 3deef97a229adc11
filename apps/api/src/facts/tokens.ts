import { fold } from '../tagging/words';
import { isDictionaryWord, WORDS } from './lexicon';
import { readQuantity } from './money';

export interface Token {
  kind: 'word' | 'money' | 'percent' | 'number' | 'ticker' | 'mark';
  text: string;
  /** What patterns see: a word in lower case without accents, a mark, or a kind such as `<money>`. */
  form: string;
  start: number;
  end: number;
  hasCapital: boolean;
  /** The writer chose the capital: the word does not open a sentence or stand in Title Case. */
  isCapitalChosen: boolean;
  isInDictionary: boolean;
  /** For a figure. */
  value?: number;
  currency?: string;
}

export interface Passage {
  text: string;
  tokens: Token[];
  /** Title Case and ALL CAPS do not single out names. */
  style: 'sentence' | 'title' | 'caps';
}

const EXCHANGE = 'NASDAQ|Nasdaq|NYSE|AMEX|OTC|TSX|CSE|LSE|LON|AIM|ASX|NSE|BSE|HKEX|SGX|JSE|ETR|EPA|Euronext';
const PART = String.raw`[\p{L}\p{N}][\p{L}\p{M}\p{N}]*`;
/** These describe the word before them, and are no part of it: "Berlin-based", "Tata-owned". */
const PARTICIPLE = String.raw`-(?:[Bb]ased|[Bb]acked|[Oo]wned|[Ll]ed|[Ll]isted|[Ff]ounded|[Hh]eadquartered|[Ff]ocused|[Cc]ontrolled|[Ss]ources?)\b`;
const TOKEN = new RegExp(
  [
    String.raw`(https?://\S+|\[\w{1,12}\])`,
    String.raw`(<[A-Z\d][\w-]{0,9}\.\w{0,3}>|\((?:${EXCHANGE})[\w ]{0,9}: ?[\w.]{1,12}\)|\([A-Z\d]{1,8}\.[A-Z]{1,2}\)|\$[A-Z]{1,5}\b)`,
    String.raw`(${PARTICIPLE}|['’][sS]\b|(?<=s)['’](?= \p{L}))`,
    String.raw`((?:\p{L}\.){2,}(?!\p{L})|${PART}(?:(?!${PARTICIPLE})(?:[-&]|['’](?![sS]\b)|\.(?=\p{Ll}|\p{Lu}\b))${PART}){0,5}\+?)`,
    String.raw`\S|\n`,
  ].join('|'),
  'gu',
);
const MAY_START_FIGURE = /^(?:[\d$€£¥₹₦₩₪₺₱]|[A-Z][A-Za-z]{0,2}(?:$|\d))/;
const PERCENT = / ?(?:%|pct\b|pc\b|per ?cent\b)/iy;
const ABBREVIATION = /^(?:st|mr|ms|mrs|dr|jr|inc|co|corp|ltd|pvt|bros|no|vs|gov|sen|rep|\p{L})$/u;
const SENTENCE_END = /^[.!?:;|—–"“‘*•\n-]$/;

function plainToken(kind: Token['kind'], text: string, form: string, start: number): Token {
  const end = start + text.length;
  return { kind, text, form, start, end, hasCapital: false, isCapitalChosen: false, isInDictionary: false };
}

function figureAt(text: string, start: number): Token | undefined {
  const quantity = readQuantity(text, start);
  if (!quantity) return undefined;
  const { value, currency, end } = quantity;
  PERCENT.lastIndex = end;
  const percent = PERCENT.exec(text)?.[0] ?? '';
  const kind = currency ? 'money' : percent ? 'percent' : 'number';
  const written = text.slice(start, end + percent.length);
  // "3M" and "7-Eleven" are names.
  if (kind === 'number' && /^\d(?:M\b|-\p{Lu})/u.test(text.slice(start, start + 3))) return undefined;
  return { ...plainToken(kind, written, `<${kind}>`, start), value, currency };
}

function wordToken(text: string, start: number): Token {
  const lower = text.toLowerCase();
  const token = plainToken(
    'word',
    text,
    fold(lower)
      .replaceAll('’', "'")
      .replace(/\.(?=.?(?:\.|$))/g, ''),
    start,
  );
  token.hasCapital = lower !== text;
  token.isInDictionary = isDictionaryWord(token.form);
  return token;
}

function styleOf(tokens: Token[]): Passage['style'] {
  const telling = tokens.filter(({ kind, form }) => kind === 'word' && !WORDS.minor.has(form));
  const lowerCase = telling.filter(({ hasCapital }) => !hasCapital).length;
  if (lowerCase > telling.length * 0.13) return 'sentence';
  return telling.length > 2 && telling.every(({ text }) => text === text.toUpperCase()) ? 'caps' : 'title';
}

/** Splits a text into words, figures, tickers and marks, in one pass. */
export function readPassage(text: string): Passage {
  const tokens: Token[] = [];
  TOKEN.lastIndex = 0;
  for (let match = TOKEN.exec(text); match; match = TOKEN.exec(text)) {
    const { 0: written, 1: ignored, 2: ticker, 3: suffix, 4: word, index } = match;
    const previous = tokens.at(-1);
    const figure = !ticker && MAY_START_FIGURE.test(written) ? figureAt(text, index) : undefined;
    if (figure) {
      tokens.push(figure);
      TOKEN.lastIndex = figure.end;
    } else if (word) tokens.push(wordToken(word, index));
    else if (ticker) tokens.push(plainToken('ticker', ticker, '<ticker>', index));
    else if (suffix)
      tokens.push(plainToken('mark', suffix, suffix[0] === '-' ? suffix.toLowerCase() : "'s", index));
    else if (written === '.' && previous?.end === index && ABBREVIATION.test(previous.form)) continue;
    else if (!ignored && !/\p{Cf}/u.test(written)) tokens.push(plainToken('mark', written, written, index));
  }

  const style = styleOf(tokens);
  tokens.forEach((token, position) => {
    const opensSentence = position === 0 || SENTENCE_END.test(tokens[position - 1]?.form ?? '');
    token.isCapitalChosen = token.hasCapital && style === 'sentence' && !opensSentence;
  });
  return { text, tokens, style };
}

/** The tokens' forms with one space between them, which is what patterns are written for. */
export const lineOf = (tokens: Token[]) => tokens.map(({ form }) => form).join(' ');

export const writtenOf = ({ text }: Passage, tokens: Token[]) =>
  text.slice(tokens[0]?.start, tokens.at(-1)?.end ?? 0);
