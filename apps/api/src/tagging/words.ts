import { fold, type Passage, type Token } from './tokens';

/** A token, or a part of a compound, as the vocabulary sees it. */
export interface Word {
  start: number;
  end: number;
  startsSentence: boolean;
  /** Every spelling under which the vocabulary may list this word. */
  forms: string[];
}

const SENTENCE_BREAKS = new Set('.!?:;|—–\n');
/** "IN US" names a country where "JOIN US" does not. */
const BEFORE_ACRONYM = /^(?:THE|IN)$/;
const PART = /[^-'’.,+ ]+/g;
const IS_DOTTED = /^(?:.\.)+.?$/u;

function capitalise(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
}

function singulars(word: string): string[] {
  if (word.length < 3 || !word.endsWith('s') || word.endsWith('ss')) return [];
  if (word.endsWith('ies')) return [word.slice(0, -1), `${word.slice(0, -3)}y`];
  return /(?:[sxzo]|[cs]h)es$/.test(word) ? [word.slice(0, -1), word.slice(0, -2)] : [word.slice(0, -1)];
}

function formsOf(written: string, isSureName: boolean, isSureAcronym: boolean): string[] {
  const lower = written.toLowerCase();
  const forms = [lower, ...singulars(lower)];
  if (written.charAt(0) === lower.charAt(0)) return /^\d+$/.test(lower) ? [lower, '<number>'] : forms;

  const name = capitalise(written);
  const isAcronym = written === written.toUpperCase();
  forms.push(name);
  if (isSureName) forms.push(`${name}?`);
  if (isAcronym && written !== name) forms.push(written);
  if (isAcronym && isSureAcronym) forms.push(`${written}?`);
  return forms;
}

function formsOfWhole({ kind, form, currency }: Token): string[] | undefined {
  if (form === '&') return ['and'];
  if (currency) return [form, `<${currency}>`];
  return kind === 'percent' || kind === 'ticker' ? [form] : undefined;
}

export function splitWords({ text, tokens, style }: Passage): Word[] {
  const words: Word[] = [];
  let startsSentence = true;
  tokens.forEach((token, position) => {
    const add = (start: number, end: number, forms: string[]) => {
      words.push({ start, end, startsSentence, forms });
      startsSentence = false;
    };
    const whole = formsOfWhole(token);
    if (whole) return add(token.start, token.end, whole);
    if (token.kind === 'mark' && token.form.length === 1) {
      startsSentence ||= SENTENCE_BREAKS.has(token.form) || text.startsWith(' - ', token.start - 1);
      return;
    }

    const isDotted = token.text[1] === '.' && IS_DOTTED.test(token.text);
    const addPart = (part: string, start: number, length = part.length) => {
      const isSureAcronym =
        startsSentence ||
        style !== 'caps' ||
        isDotted ||
        BEFORE_ACRONYM.test(tokens[position - 1]?.text ?? '');
      add(start, start + length, formsOf(fold(part), startsSentence || style === 'sentence', isSureAcronym));
    };
    if (isDotted) addPart(token.text.replaceAll('.', ''), token.start, token.text.length);
    else if (!/[-'’.,+ ]/.test(token.text)) addPart(token.text, token.start);
    else for (const part of token.text.matchAll(PART)) addPart(part[0], token.start + part.index);
  });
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
