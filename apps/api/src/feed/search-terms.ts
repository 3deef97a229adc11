import { foldForSearch } from '@investor-network/contract/search-words';
import { DAY } from '../common/clock';
import { combinationWordsOf, kindWordsOf, type Places } from './tag-bits';

const MOST_COMBINATION_WORDS = 30;
const GROWTH = 4;
const LONGEST_PERIOD = 1024;
/** Lengths in days. An item is indexed under the one period of each length that holds its date. */
const PERIODS = [1, 4, 16, 64, 256, LONGEST_PERIOD];
const RECENT_WINDOWS = 3;

const dayOf = (instant: Date) => Math.max(0, Math.floor(instant.getTime() / DAY));
const periodWord = (length: number, day: number) => `#${length}d${Math.floor(day / length)}`;
const anyOf = (words: string[]) => `(${words.join('|')})`;

/** Bare words, for stored text and typed searches alike. PostgreSQL would keep "oil/gas" or "e-bike" whole. */
export function plainWords(text: string): string {
  return foldForSearch(text)
    .replace(/(?<=\p{L})&(?=\p{L})/gu, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ');
}

/** Indexed beside an item's text, so that the search index itself narrows by tag and by time. */
export function markWords(places: Places, publishedAt: Date): string[] {
  const periods = PERIODS.map((length) => periodWord(length, dayOf(publishedAt)));
  return [...kindWordsOf(places), ...combinationWordsOf(places), ...periods];
}

/**
 * A filter's tags as a text-search condition, or null if it has none. A combination's own word leads straight to
 * its items, but each word costs a look-up, so a wide filter goes facet by facet.
 */
export function searchTags(places: Places): string | null {
  const { industries, regions, topics } = places;
  const isNarrow = industries.length * regions.length * topics.length <= MOST_COMBINATION_WORDS;
  const parts = isNarrow ? [places] : [{ industries }, { regions }, { topics }];
  const groups = [kindWordsOf(places), ...parts.map(combinationWordsOf)].filter((words) => words.length > 0);
  return groups.map(anyOf).join('&') || null;
}

/**
 * Text-search conditions that cut all time up to `newest` into a few recent windows, newest first and each about
 * four times as long as the one before, and all that is older. A common word fills a page from the first.
 */
export function searchWindows(newest: Date): { windows: string[]; older: string | null } {
  // One day more, in case another instance's clock is ahead.
  let end = dayOf(newest) + 2;
  const spans = PERIODS.map((length) => {
    const nextLength = length * GROWTH;
    const aligned = Math.floor((end - 2 * length) / nextLength) * nextLength;
    const start = length === LONGEST_PERIOD ? 0 : Math.max(0, aligned);
    const words = [];
    for (; end > start; end -= length) words.push(periodWord(length, end - 1));
    return words;
  }).filter((words) => words.length > 0);
  const older = spans.splice(RECENT_WINDOWS).flat();
  return { windows: spans.map(anyOf), older: older.length > 0 ? anyOf(older) : null };
}

/** A text-search condition that holds every item dated from `first` to `last`, and little else. */
export function searchSpan(first: Date, last: Date): string {
  const start = dayOf(first);
  return anyOf(Array.from({ length: dayOf(last) + 2 - start }, (_, day) => periodWord(1, start + day)));
}
