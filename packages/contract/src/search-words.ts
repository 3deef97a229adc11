import { stem } from 'porter2';

// How text becomes terms. The server's indexes and the device's offline search both use it, so it must run on Hermes.

const LONGEST_WORD = 40;
/** Further than any phrase reaches, so that none runs from one line into the next. */
const LINE_GAP = 2;
/** A line of this many words without a small letter is shouted, and its capitals mark no names. */
const SHOUTED_WORDS = 4;

const STOP_WORDS = new Set(
  'a an and are as at be by for from in is it its of on or that the this to us was were who with'.split(' '),
);

/** Letters that Unicode does not take apart into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ß: 'ss',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ħ: 'h',
  ı: 'i',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Thai, Lao, Khmer, kana, Han and Hangul put no space between a word and its neighbour or ending. */
const UNSPACED =
  /[\u0E00-\u0EFF\u1780-\u17FF\u3040-\u30FA\u30FC-\u30FF\u3400-\u9FFF\uAC00-\uD7A3\u{20000}-\u{3134F}]+/gu;
const UNSEEN = /[\u00AD\u200B-\u200D\u2060]/g;
const DOTTED_LETTERS = /\b(?:[a-z]\.)+[a-z]\b/gi;
const PLAIN_WORD = new RegExp(`^[A-Z]?[a-z]{1,${LONGEST_WORD - 1}}$`);
const JOINER = /[-\u2010'’]/;
/** Letters and digits, with what belongs inside a word: e-commerce, L'Oréal, AT&T, 3.5, C++, C#. */
const WORD =
  /[\p{L}\p{M}\p{N}]+(?:(?:[-\u2010'’&]|(?<=\d)\.(?=\d))[\p{L}\p{M}\p{N}]+)*(?:\+\+|(?<=\b[CFcf])#)?/gu;

/** A word as written between spaces. "e-commerce" has two parts, and a run of unspaced script one for each character. */
export interface Word {
  /** In lower case and without accents. */
  parts: string[];
  /** A compound's parts as one word. */
  joined?: string;
  /** For each part, whether its capitals make it a name, as in "IT" and "Series A". */
  isName: readonly boolean[];
}

const NO_NAMES: Word['isName'] = [];

const withoutAccents = (text: string) =>
  text
    .replace(/[™℠]/g, ' ')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');

const lowerCase = (text: string) =>
  text.toLowerCase().replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter);

/** Lower case and plain letters, so that "Orsted" finds "Ørsted". */
export const foldForSearch = (text: string) => lowerCase(withoutAccents(text));

export const isShouted = (line: string) =>
  line === line.toUpperCase() && line.split(/\s+/).length >= SHOUTED_WORDS;

export function wordsOf(line: string, shouted = isShouted(line)): Word[] {
  const written = withoutAccents(line)
    .replace(UNSEEN, '')
    .replace(DOTTED_LETTERS, (letters) => letters.replace(/\./g, '').toUpperCase())
    .replace(/['’]s\b/gi, '')
    .replace(/(\d),(?=\d{3})/g, '$1')
    .replace(UNSPACED, ' $& ');
  return (written.match(WORD) ?? []).map((word) => {
    // Nearly all words are such, and need none of the steps below.
    if (PLAIN_WORD.test(word)) return { parts: [word.toLowerCase()], isName: NO_NAMES };
    if (word.search(UNSPACED) === 0) return { parts: [...word], isName: NO_NAMES };
    const pieces = word.split(JOINER);
    const parts = pieces.map((piece) => shortened(lowerCase(piece)));
    const isName = pieces.map((piece) => piece === piece.toUpperCase() && (!shouted || piece === 'US'));
    return { parts, isName, joined: parts.length > 1 ? joinParts(parts) : undefined };
  });
}

const shortened = (word: string) =>
  word.length > LONGEST_WORD ? [...word].slice(0, LONGEST_WORD).join('') : word;

const joinParts = (parts: string[]) => shortened(parts.join(''));

export const isStopWord = (part: string) => STOP_WORDS.has(part);

/** A stop word as such, which only phrases ask for. It is kept apart from the name with the same letters. */
export const stopTerm = (part: string) => `_${part}`;

/** The term that all forms of a word share. */
export const stemOf = (part: string) => (/^[a-z]+$/.test(part) && !isStopWord(part) ? stem(part) : part);

/** Each term of a text with its positions, from 1. Tags are terms without a position. */
export type Terms = Map<string, number[]>;

export function termsOf(text: string): Terms {
  const terms: Terms = new Map();
  const add = (term: string, position: number) => {
    const positions = terms.get(term);
    if (!positions) terms.set(term, [position]);
    else if (positions.at(-1) !== position) positions.push(position);
  };
  // The written form serves unfinished words: "regulat" begins "regulation", but not its stem.
  const addWord = (part: string, position: number) => {
    add(part, position);
    add(stemOf(part), position);
  };

  let position = 1;
  for (const line of text.split('\n')) {
    for (const { parts, joined, isName } of wordsOf(line)) {
      for (const [index, part] of parts.entries()) {
        if (isStopWord(part)) add(stopTerm(part), position + index);
        if (!isStopWord(part) || isName[index]) addWord(part, position + index);
        if (joined && parts.length > 2 && index > 0)
          addWord(joinParts(parts.slice(index - 1, index + 1)), position + index);
      }
      // At both ends, so that a phrase can lead into it or go on from it.
      if (joined) for (const end of [0, parts.length - 1]) addWord(joined, position + end);
      position += parts.length;
    }
    position += LINE_GAP;
  }
  return terms;
}
