export interface Word {
  start: number;
  end: number;
  startsSentence: boolean;
  /** Every spelling under which the vocabulary may list this word. */
  forms: string[];
}

const NUMBER = String.raw`\d[\d.,]{0,15}(?<=\d)`;
const SCALE = String.raw`(?: ?(?:k|m|mn|mm|mln|b|bn|bln|tn|cr|crore|million|billion|trillion)\b)?`;
const LETTERS = String.raw`[\p{L}\p{M}\p{N}]+`;
const TOKEN = new RegExp(
  [
    String.raw`(https?://\S+)`,
    String.raw`((?:us|hk|nz|[acrs])?([$€£¥₹₦]) ?${NUMBER}${SCALE}|(?:usd|eur|gbp|chf|inr|rs\.?) ?${NUMBER}${SCALE})`,
    String.raw`(${NUMBER} ?(?:%|pct\b|per ?cent\b))`,
    String.raw`(\$[a-z]{1,5}\b)`,
    String.raw`(\p{L}(?:\.\p{L}){1,5}(?!\p{L})\.?)`,
    String.raw`${LETTERS}(?:&${LETTERS})?|&`,
  ].join('|'),
  'giu',
);
const SENTENCE_BREAK = /[!?:;|—–\n]| - /;
const ABBREVIATION = /^(?:St|Mr|Ms|Mrs|Dr|Jr|Inc|Co|Corp|Ltd|No|vs|\p{Lu})$/u;
/** "IN US" names a country where "JOIN US" does not. */
const BEFORE_ACRONYM = /^(?:THE|IN)$/;
const ARABIC_ARTICLE = /^(?:[وب]?ال|لل)(?=...)/;

/** Drops accents and the Arabic article, which writers and grammar add at will. */
export function fold(word: string): string {
  if (word === '&') return 'and';
  if (!/\P{ASCII}/u.test(word)) return word;
  return word.normalize('NFKD').replace(/\p{M}/gu, '').replace(ARABIC_ARTICLE, '');
}

function capitalise(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
}

function singulars(word: string): string[] {
  if (word.length < 3 || !word.endsWith('s') || word.endsWith('ss')) return [];
  if (word.endsWith('ies')) return [word.slice(0, -1), `${word.slice(0, -3)}y`];
  return /(?:[sxzo]|[cs]h)es$/.test(word) ? [word.slice(0, -1), word.slice(0, -2)] : [word.slice(0, -1)];
}

/** Whether the writer's capitals single out names, which they do not in Title Case or ALL CAPS. */
function styleOf(text: string): 'sentence' | 'title' | 'caps' {
  const long = text.match(/\p{L}{4,}/gu) ?? [];
  const mostly = (pattern: RegExp) => long.filter((word) => pattern.test(word)).length >= long.length * 0.8;
  if (long.length > 0 && mostly(/^\p{Lu}+$/u)) return 'caps';
  return mostly(/^\p{Lu}/u) ? 'title' : 'sentence';
}

function formsOf(
  written: string,
  { isSureName, isSureAcronym }: Record<'isSureName' | 'isSureAcronym', boolean>,
): string[] {
  const lower = written.toLowerCase();
  const forms = [lower, ...singulars(lower)];
  if (/^\d+$/.test(lower)) forms.push('<number>');
  if (written.charAt(0) === lower.charAt(0)) return forms;

  const name = capitalise(written);
  const isAcronym = written === written.toUpperCase();
  forms.push(name);
  if (isSureName) forms.push(`${name}?`);
  if (isAcronym && written !== name) forms.push(written);
  if (isAcronym && isSureAcronym) forms.push(`${written}?`);
  return forms;
}

export function splitWords(text: string): Word[] {
  const style = styleOf(text);
  const words: Word[] = [];
  let previous = { written: '', end: 0 };
  for (const match of text.matchAll(TOKEN)) {
    const [written, link, money, currency, percent, ticker, dotted] = match;
    const between = text.slice(previous.end, match.index);
    const startsSentence =
      words.length === 0 ||
      SENTENCE_BREAK.test(between) ||
      (between.includes('. ') && !ABBREVIATION.test(previous.written));

    let forms: string[];
    if (link) forms = [];
    else if (money) forms = currency ? ['<money>', `<${currency}>`] : ['<money>'];
    else if (percent) forms = ['<percent>'];
    else if (ticker) forms = ['<ticker>'];
    else {
      forms = formsOf(fold(written.replaceAll('.', '')), {
        isSureName: startsSentence || style === 'sentence',
        isSureAcronym:
          startsSentence || style !== 'caps' || dotted !== undefined || BEFORE_ACRONYM.test(previous.written),
      });
    }
    previous = { written, end: match.index + written.length };
    words.push({ start: match.index, end: previous.end, startsSentence, forms });
  }
  return words;
}

/** The forms that a text's words must have, in turn, to match one word or hyphenated phrase of a term. */
export function termForms(written: string): string[] {
  if (/^<.+>$/.test(written)) return [written];
  return written.split(/[-'’]/).map((part) => {
    const word = fold(part);
    return word === word.toLowerCase() || word === word.toUpperCase() ? word : capitalise(word);
  });
}
