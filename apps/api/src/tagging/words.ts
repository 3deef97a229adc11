import { fold, IS_DOTTED, perSpelling, spellingOf, type Spelling } from './spellings';
import type { Passage, Token } from './tokens';

/** A token, or a part of a compound, as the vocabulary sees it. */
export interface Word {
  start: number;
  end: number;
  startsSentence: boolean;
  form: string;
  /** The codes of the forms under which the vocabulary lists this word. */
  codes: number[];
}

const SENTENCE_BREAKS = new Set('.!?:;|—–\n');
/** "IN US" names a country where "JOIN US" does not. */
const BEFORE_ACRONYM = /^(?:THE|IN)$/;
const PART = /[^-'’.,+ ]+/g;

function capitalise(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
}

function singulars(word: string): string[] {
  if (word.length < 3 || !word.endsWith('s') || word.endsWith('ss')) return [];
  if (word.endsWith('ies')) return [word.slice(0, -1), `${word.slice(0, -3)}y`];
  return /(?:[sxzo]|[cs]h)es$/.test(word) ? [word.slice(0, -1), word.slice(0, -2)] : [word.slice(0, -1)];
}

/** A word's forms wherever it stands, and those that it has only where its capitals were chosen. */
function formsOf(written: string): { always: string[]; asName?: string; asAcronym?: string } {
  const lower = written.toLowerCase();
  const always = [lower, ...(/^\d+$/.test(lower) ? ['<number>'] : singulars(lower))];
  if (written.charAt(0) === lower.charAt(0)) return { always };

  const name = capitalise(written);
  const isAcronym = written === written.toUpperCase();
  always.push(name);
  if (isAcronym && written !== name) always.push(written);
  return { always, asName: `${name}?`, asAcronym: isAcronym ? `${written}?` : undefined };
}

function formsOfWhole({ kind, form, currency }: Token): string[] | undefined {
  if (form === '&') return ['and'];
  if (currency) return [form, `<${currency}>`];
  return kind === 'percent' || kind === 'ticker' ? [form] : undefined;
}

const isDotted = perSpelling(({ text }) => IS_DOTTED.test(text));
const isCompound = perSpelling(({ text }) => /[-'’.,+ ]/.test(text));

/** Makes the function that splits a text into words, for a vocabulary that has given its forms these codes. */
export function wordSplitter(codeOf: (form: string) => number | undefined) {
  const encode = (forms: string[]) => forms.map(codeOf).filter((code) => code !== undefined);
  const encoded = perSpelling(({ text }) => {
    const { always, asName = '', asAcronym = '' } = formsOf(fold(text));
    // A copy has no spare room, and thousands are kept.
    return { always: encode(always).slice(), asName: codeOf(asName), asAcronym: codeOf(asAcronym) };
  });

  return ({ text, tokens, style }: Passage): Word[] => {
    const words: Word[] = [];
    let startsSentence = true;
    function add(start: number, end: number, form: string, codes: number[]): void {
      words.push({ start, end, startsSentence, form, codes });
      startsSentence = false;
    }
    function addPart(part: Spelling, start: number, length: number, mayBeAcronym: boolean): void {
      const { always, asName, asAcronym } = encoded(part);
      let codes = always;
      if (asName !== undefined && (startsSentence || style === 'sentence')) codes = codes.concat(asName);
      if (asAcronym !== undefined && (startsSentence || mayBeAcronym)) codes = codes.concat(asAcronym);
      add(start, start + length, part.form, codes);
    }

    tokens.forEach((token, position) => {
      const { kind, form, start, end } = token;
      const whole = formsOfWhole(token);
      if (whole) return add(start, end, form, encode(whole));
      if (kind === 'mark' && form.length === 1) {
        startsSentence ||= SENTENCE_BREAKS.has(form) || text.startsWith(' - ', start - 1);
        return;
      }
      const mayBeAcronym = style !== 'caps' || BEFORE_ACRONYM.test(tokens[position - 1]?.text ?? '');
      if (!isCompound(token)) return addPart(token, start, end - start, mayBeAcronym);
      if (isDotted(token))
        return addPart(spellingOf(token.text.replaceAll('.', '')), start, end - start, true);
      for (const { 0: part, index } of token.text.matchAll(PART))
        addPart(spellingOf(part), start + index, part.length, mayBeAcronym);
    });
    return words;
  };
}

/** The forms that a text's words must have, in turn, to match one word or hyphenated phrase of a term. */
export function termForms(written: string): string[] {
  if (/^<.+>$/.test(written)) return [written];
  return written.split(/[-'’]/).map((part) => {
    const word = fold(part);
    return word === word.toLowerCase() || word === word.toUpperCase() ? word : capitalise(word);
  });
}
