import { readQuantity } from './money';
import { perSpelling, spellingOf, type Spelling } from './spellings';

export interface Token extends Spelling {
  kind: 'word' | 'money' | 'percent' | 'number' | 'ticker' | 'mark';
  start: number;
  end: number;
  /** The writer chose the capital: the word does not open a sentence or stand in Title Case. */
  isCapitalChosen: boolean;
  /** For a figure. */
  value: number | undefined;
  currency: string | undefined;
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
const PARTICIPLE = String.raw`-(?:[Bb]ased|[Bb]acked|[Oo]wned|[Ll]ed|[Ll]isted|[Ff]ounded|[Hh]eadquartered|[Ff]ocused|[Cc]ontrolled|sources?)\b`;
const JOINT = String.raw`(?!${PARTICIPLE})(?:[-&]|['’](?![sS]\b)|\.(?=\p{Ll}|\p{Lu}{1,3}\b))`;
const TOKEN = new RegExp(
  [
    // Links, and the codes by which a wire refers to an index or to its other stories.
    String.raw`(https?://\S+|\[n?L\dN\w{1,9}\]|<\.\w{1,9}>)`,
    String.raw`(<[A-Z\d][\w-]{0,9}\.\w{0,3}>|\((?:${EXCHANGE})[\w ]{0,9}: ?[\w.]{1,12}\)|\([A-Z\d]{1,8}\.[A-Z]{1,2}\)|\$[A-Za-z]{1,5}\b)`,
    String.raw`(${PARTICIPLE}|['’][sS]\b|(?<=s)['’](?= \p{L}))`,
    String.raw`((?:\p{L}\.){2,6}(?!\p{L})|${PART}(?:${JOINT}${PART}){0,5}\+?)`,
    String.raw`[^\s\p{Cf}]|\n`,
  ].join('|'),
  'gu',
);
const PLAIN_WORD = / [A-Za-z][a-z]*(?= [A-Za-z]|$)/y;
const MAY_START_FIGURE = /[\d$€£¥₹₦₩₪₺₱]|[A-Z][A-Za-z]{0,2}[$¥. ]{0,3}\d/y;
const PERCENT = / ?(?:%|pct\b|pc\b|per ?cent\b)/iy;
const ABBREVIATION = /^(?:st|mr|ms|mrs|dr|jr|inc|co|corp|ltd|pvt|pte|bros|no|vs|gov|sen|rep|\p{L})$/u;
const RUNS_ON = /[,-]| \p{Ll}| \p{Lu}\./uy;
const BEFORE_SENTENCE = new Set('.!?:;|—–"“‘*•\n-');
/** Words that Title Case leaves in lower case. */
const MINOR_WORDS = new Set(
  'a an the of in on at to for with from by as into over after amid and or but per via vs than about up its is de da van von der la le el bin million billion plc'.split(
    ' ',
  ),
);

function isAt(pattern: RegExp, text: string, position: number): boolean {
  pattern.lastIndex = position;
  return pattern.test(text);
}

const isMinor = perSpelling(({ form }) => MINOR_WORDS.has(form));

function place(kind: Token['kind'], { text, form, hasCapital, answers }: Spelling, start: number): Token {
  const end = start + text.length;
  return {
    kind,
    text,
    form,
    hasCapital,
    answers,
    start,
    end,
    isCapitalChosen: false,
    value: undefined,
    currency: undefined,
  };
}

const toToken = (kind: Token['kind'], text: string, form: string, start: number) =>
  place(kind, { text, form, hasCapital: false, answers: [] }, start);

function figureAt(text: string, start: number): Token | undefined {
  const quantity = readQuantity(text, start);
  if (!quantity) return undefined;
  const { value, currency, end } = quantity;
  const isPercent = !currency && isAt(PERCENT, text, end);
  const kind = currency ? 'money' : isPercent ? 'percent' : 'number';
  // "3M" and "7-Eleven" are names.
  if (kind === 'number' && /^\d(?:M\b|-\p{Lu})/u.test(text.slice(start, start + 3))) return undefined;
  const token = toToken(kind, text.slice(start, isPercent ? PERCENT.lastIndex : end), `<${kind}>`, start);
  return Object.assign(token, { value, currency });
}

function styleOf(tokens: Token[]): Passage['style'] {
  const telling = tokens.filter((token) => token.kind === 'word' && !isMinor(token));
  if (telling.filter(({ hasCapital }) => !hasCapital).length > telling.length * 0.17) return 'sentence';
  const shouted = telling.filter(({ text }) => text === text.toUpperCase()).length;
  return telling.length > 2 && shouted > telling.length * 0.8 ? 'caps' : 'title';
}

/** The next match of `TOKEN`. Most words are plain, and are added on the way without the cost of one. */
function nextMatch(text: string, from: number, tokens: Token[]): RegExpExecArray | null {
  let position = from;
  while (isAt(PLAIN_WORD, text, position)) {
    tokens.push(place('word', spellingOf(text.slice(position + 1, PLAIN_WORD.lastIndex)), position + 1));
    position = PLAIN_WORD.lastIndex;
  }
  TOKEN.lastIndex = position;
  return TOKEN.exec(text);
}

/** Splits a text into words, figures, tickers and marks, in one pass. */
export function readPassage(text: string): Passage {
  const tokens: Token[] = [];
  for (let match = nextMatch(text, 0, tokens); match; match = nextMatch(text, TOKEN.lastIndex, tokens)) {
    const { 0: written, 1: link, 2: ticker, 3: suffix, 4: word, index } = match;
    const figure = isAt(MAY_START_FIGURE, text, index) ? figureAt(text, index) : undefined;
    if (figure) {
      tokens.push(figure);
      TOKEN.lastIndex = figure.end;
    } else if (word) tokens.push(place('word', spellingOf(word), index));
    else if (ticker) tokens.push(toToken('ticker', ticker, '<ticker>', index));
    else if (suffix)
      tokens.push(toToken('mark', suffix, suffix[0] === '-' ? suffix.toLowerCase() : "'s", index));
    else if (!link && !(written === '.' && endsAbbreviation(text, index, tokens.at(-1)))) {
      tokens.push(toToken('mark', written, written, index));
    }
  }

  const style = styleOf(tokens);
  tokens.forEach((token, position) => {
    token.isCapitalChosen =
      token.hasCapital && style === 'sentence' && !BEFORE_SENTENCE.has(tokens[position - 1]?.form ?? '.');
  });
  return { text, tokens, style };
}

function endsAbbreviation(text: string, position: number, previous: Token | undefined): boolean {
  if (previous?.end !== position || (!previous.hasCapital && previous.form.length > 3)) return false;
  return ABBREVIATION.test(previous.form) || isAt(RUNS_ON, text, position + 1);
}

/** The tokens' forms with one space between them, which is what patterns are written for. */
export function lineOf(tokens: Spelling[]): string {
  let line = '';
  for (const { form } of tokens) line += line === '' ? form : ` ${form}`;
  return line;
}

export const writtenOf = ({ text }: Passage, tokens: Token[]) =>
  text.slice(tokens[0]?.start, tokens.at(-1)?.end ?? 0);
