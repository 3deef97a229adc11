import { PhraseIndex, type PhraseMatch } from './phrase-index';
import type { Passage } from './tokens';
import { readVocabulary, type Strength, type Term } from './vocabulary';

export type Field = 'headline' | 'summary' | 'category';

/** A term of the vocabulary found in an item. */
export interface Clue {
  term: Term;
  field: Field;
  written: string;
  points: number;
}

const POINTS: Record<Strength, number> = {
  strong: 4,
  companies: 3,
  listed: 2,
  event: 6,
  medium: 2,
  weak: 1,
  fallback: 1,
  not: 0,
};
/** Enough for an industry or a topic in a headline, but not in a summary. */
const SUBJECT_FALLBACK_POINTS = 1.5;
const FIELD_WEIGHTS: Record<Field, number> = { headline: 1.5, category: 1.5, summary: 1 };
const LEAD_WORDS = 5;
const LEAD_EMPHASIS = 1.25;
const BACKGROUND_EMPHASIS = 0.5;
const OPENS_BACKGROUND = new Set(['as', 'amid', 'after', 'despite', 'while', 'because', 'due', 'following']);
/** The hashtags that end a headline are mostly bait. */
const HASHTAG_EMPHASIS = 0.15;
/** Keeps a long text from earning a tag through many passing words. */
const MAX_WEAK_POINTS = 3;

let index: PhraseIndex<Term> | undefined;

/**
 * "South America" hides "America" from every region. `[not] turkey prices` hides "turkey" only from its own file,
 * and an industry's `[not]` also covers its sectors.
 */
function hides(outer: PhraseMatch<Term>, inner: PhraseMatch<Term>): boolean {
  if (outer.value.group !== inner.value.group || outer.first > inner.first || outer.last < inner.last)
    return false;
  const { strength, tag, sector = inner.value.sector } = outer.value;
  if (strength === 'not') return tag === inner.value.tag && sector === inner.value.sector;
  // "Green hydrogen" is a term of its own, and still about hydrogen.
  if (
    inner.value.sector &&
    inner.value.strength === 'strong' &&
    strength !== 'companies' &&
    outer.value.sector !== inner.value.sector
  )
    return false;
  return !outer.hasGap && outer.last - outer.first > inner.last - inner.first;
}

/** A headline opens with its subject and ends with the background ("Stocks fall as inflation rises"). */
function headlineEmphasis({ group }: Term, position: number, background: number): number {
  if (position > background) return group === 'industries' ? 1 : BACKGROUND_EMPHASIS;
  return position < LEAD_WORDS && group !== 'regions' ? LEAD_EMPHASIS : 1;
}

export function toClue(term: Term, field: Field, written: string, emphasis = 1): Clue {
  const points =
    term.strength === 'fallback' && term.group !== 'regions'
      ? SUBJECT_FALLBACK_POINTS
      : POINTS[term.strength];
  return { term, field, written, points: points * FIELD_WEIGHTS[field] * emphasis };
}

export function findClues(passage: Passage, field: Field): Clue[] {
  const { text } = passage;
  if (text === '') return [];
  index ??= new PhraseIndex(readVocabulary());
  const words = index.splitWords(passage);
  const matches = index.find(words);
  const background = words.findIndex(
    ({ form }, position) => field === 'headline' && position > 1 && OPENS_BACKGROUND.has(form),
  );
  const lastPlain = words.findLastIndex(({ start, form }) => text[start - 1] !== '#' && form !== '<ticker>');
  // Only a phrase or a `[not]` term hides another.
  const matchesOver = new Array<PhraseMatch<Term>[] | undefined>(words.length);
  for (const match of matches) {
    if (match.first === match.last && match.value.strength !== 'not') continue;
    for (let position = match.first; position <= match.last; position++)
      (matchesOver[position] ??= []).push(match);
  }
  return matches
    .filter((match) => !matchesOver[match.first]?.some((other) => hides(other, match)))
    .map(({ value: term, first, last }) => {
      const start = words[first]?.start ?? 0;
      const inHeadline =
        text[start - 1] === '#' && first > lastPlain
          ? HASHTAG_EMPHASIS
          : headlineEmphasis(term, first, background < 0 ? words.length : background);
      const emphasis = field === 'headline' ? inHeadline : 1;
      return toClue(term, field, text.slice(start, words[last]?.end), emphasis);
    });
}

const repeats = (a: Clue, b: Clue) =>
  a.term === b.term ||
  (a.written.length === b.written.length && a.written.toLowerCase() === b.written.toLowerCase());

/** Each term and each wording once, where it counts most, best first. */
export function distinct(clues: Clue[]): Clue[] {
  if (clues.length < 2) return clues;
  const kept: Clue[] = [];
  for (const clue of clues.toSorted((a, b) => b.points - a.points)) {
    if (!kept.some((other) => repeats(other, clue))) kept.push(clue);
  }
  return kept;
}

export const isFaint = ({ strength }: Term) => strength === 'weak' || strength === 'fallback';

/** For clues that are `distinct`. */
export function totalPoints(clues: Clue[]): number {
  let firm = 0;
  let weak = 0;
  for (const { term, points } of clues) {
    if (isFaint(term)) weak += points;
    else firm += points;
  }
  return firm + Math.min(weak, MAX_WEAK_POINTS);
}
