import type { NewsEvent } from '@investor-network/contract/events';
import { stemOf } from '@investor-network/contract/search-words';
import type { Token } from '../tagging/tokens';
import { roundIn } from './funding';
import { WORDS } from './lexicon';

// What a headline claims, in forms that two headlines can be seen to disagree on.

const stemsOf = (words: Iterable<string>) => new Set([...words].map(stemOf));
const [UP, DOWN] = [stemsOf(WORDS.up), stemsOf(WORDS.down)];
const [DONE, UNDONE] = [stemsOf(WORDS.done), stemsOf(WORDS.undone)];

/** The first such word is the subject's: gold's, in "Gold rises as the dollar falls". */
export function directionOf(stems: string[]): 'up' | 'down' | undefined {
  const moved = stems.find((stem) => UP.has(stem) || DOWN.has(stem));
  return moved === undefined ? undefined : UP.has(moved) ? 'up' : 'down';
}

/** The words for what rose or fell, which stand before the word for it. */
export function moverOf<Word extends { stem: string }>(words: Word[]): Word[] {
  return words.slice(
    0,
    Math.max(
      0,
      words.findIndex(({ stem }) => UP.has(stem) || DOWN.has(stem)),
    ),
  );
}

const INTENDED =
  /\b(?:talks|to raise|seeks?|eyes|weighs|mulls|nears|explores|considers|may|could|reportedly|said to)\b/;

/** Whether the headline is about something that is only planned or rumoured. */
export const isTentative = (line: string) => INTENDED.test(line);

export function outcomeOf(stems: string[], event: NewsEvent | null): 'done' | 'undone' | undefined {
  if (event) return 'done';
  if (stems.some((stem) => UNDONE.has(stem))) return 'undone';
  return stems.some((stem) => DONE.has(stem)) ? 'done' : undefined;
}

const NUMBER_WORDS = new Map(
  'two three four five six seven eight nine ten eleven twelve'.split(' ').map((word, at) => [word, at + 2]),
);

/** A price a share or a barrel does not contradict the sum of a deal. */
const LARGEST_UNIT_PRICE = 10_000;

/** By unit: a currency, `%`, `year`, or `#` for a count. */
export function figuresOf(tokens: Token[]): Map<string, number[]> {
  const figures = new Map<string, number[]>();
  tokens.forEach(({ kind, form, value = NUMBER_WORDS.get(form), currency, start, text }, position) => {
    if (value === undefined) return;
    const before = tokens[position - 1];
    const isNegative =
      before?.form === '-' && before.end === start && tokens[position - 2]?.end !== before.start;
    const isUnitPrice = currency !== undefined && value < LARGEST_UNIT_PRICE;
    const unit = isUnitPrice
      ? `${currency} each`
      : (currency ?? (kind === 'percent' ? '%' : /^(?:19|20)\d\d$/.test(text) ? 'year' : '#'));
    figures.set(unit, [...(figures.get(unit) ?? []), isNegative ? -value : value]);
  });
  return figures;
}

/** Each named group is a kind of label, then `_` and its value. */
const LABELS = new RegExp(
  `\\b(?:${Object.entries({
    quarter_1: 'q1|1q|first[- ]quarter',
    quarter_2: 'q2|2q|second[- ]quarter',
    quarter_3: 'q3|3q|third[- ]quarter',
    quarter_4: 'q4|4q|fourth[- ]quarter',
    month:
      'jan(?:uary)?|feb(?:ruary)?|march|apr(?:il)?|(?<=in )may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?',
    weekday: '(?:mon|tues|wednes|thurs|fri|satur|sun)day',
    post_ceo: 'ceo|chief executive',
    post_cfo: 'cfo|finance chief|chief financial',
    post_cto: 'cto|chief technology',
    post_coo: 'coo|chief operating',
    act_launch: 'launch(?:es|ed)?|unveil(?:s|ed)?|introduces|rolls out',
    act_recall: 'recalls?',
    act_open: 'opens|to open',
    act_close: 'shuts|to shut|to close|closure|closes (?!<|higher|lower|up|down|at|series|seed)',
    act_hire: 'appoints?|names|hires|taps|to hire',
    act_leave: 'resigns?|quits|steps? down|ousts|ousted|fires',
    act_layoff:
      'lays? off|layoffs|(?:cuts?|axes?|slash(?:es)?) (?:\\S+ ){0,3}(?:jobs|staff|workforce)|job cuts',
    act_insolvency: 'insolven\\w+|bankrupt\\w*|chapter <number>',
    act_lawsuit: 'sues|sued|lawsuit',
    act_fine: 'fined|fines',
    act_listing: 'ipo|go(?:es)? public',
    act_partnership: 'partners with|partnership|teams up',
    act_outage: 'outage|hacked|breach',
  })
    .map(([name, words]) => `(?<${name}>${words})`)
    .join('|')})(?![\\w-])`,
  'g',
);

/** The quarters, months, weekdays, rounds, posts and kinds of act that a headline names, by kind. */
export function labelsOf(line: string, event: NewsEvent | null): Map<string, string[]> {
  const labels = new Map<string, string[]>();
  const add = (kind: string, value: string) => labels.set(kind, [...(labels.get(kind) ?? []), value]);
  // `matchAll` would copy this long pattern at each call.
  for (let match = LABELS.exec(line); match; match = LABELS.exec(line)) {
    const { 0: written, groups = {} } = match;
    const [kind = '', value = written.slice(0, 3)] =
      Object.keys(groups)
        .find((name) => groups[name])
        ?.split('_') ?? [];
    add(kind, value);
  }
  const round = roundIn(line);
  if (round) add('round', round);
  if (event) labels.set('act', [event.type]);
  return labels;
}
