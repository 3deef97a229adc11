import type { NewsEvent } from '@investor-network/contract/events';
import { stemOf } from '@investor-network/contract/search-words';
import { COMPANY_POINTS, FOLLOWABLE_POINTS, isLegalForm, type Candidate } from './companies';
import { companyKey } from './company-key';
import { roundIn } from './funding';
import { knownCompany } from './known-companies';
import { places, rarityOf, WORDS } from './lexicon';
import { isEnding } from './names';
import { lineOf, type Passage, type Token } from './tokens';

export interface SignedName {
  key: string;
  /** The stems by which another headline names it too. */
  stems: string[];
  isCompany: boolean;
}

/** What story matching knows of a headline. */
export interface StorySignature {
  /** Each telling word's stem, with weights whose squares add up to 1. */
  weights: Map<string, number>;
  names: SignedName[];
  countries: string[];
  /** By unit: a currency, `%`, or `#` for a count. */
  figures: Map<string, number[]>;
  /** Quarters, months, weekdays and rounds, by kind. */
  labels: Map<string, string[]>;
  direction: 'up' | 'down' | undefined;
  outcome: 'done' | 'undone' | undefined;
  /** The event's type and companies, which two reports of it share however they are worded. */
  eventKey: string | undefined;
}

const stemsOf = (words: Iterable<string>) => new Set([...words].map(stemOf));
const [UP, DOWN, DONE, UNDONE, STOCK_PHRASES] = (
  ['up', 'down', 'done', 'undone', 'stock-phrase'] as const
).map((kind) => stemsOf(WORDS[kind])) as [Set<string>, Set<string>, Set<string>, Set<string>, Set<string>];

const SYNONYMS = new Map(
  [
    'buy acquire acquisition purchase takeover bought',
    'launch unveil introduce debut',
    'name appoint tap',
    'resign quit',
    'ceo boss chief',
    'share stock',
    'profit earnings',
    'sales revenue',
    'forecast outlook guidance',
    'estimate expectation',
    'probe investigation investigate inquiry',
    'bid offer',
    'job worker staff employee workforce',
    'layoff axe',
    'insolvency bankruptcy insolvent bankrupt',
    'lawsuit sue',
    'plant factory',
    'forex fx',
    'rise rose climb gain jump surge soar advance rally',
    'fall fell slip slide drop decline tumble plunge sink slump dip',
    'cut slash trim',
    'beat top exceed',
  ].flatMap((group) =>
    group.split(' ').map((word, _, [first = word]) => [stemOf(word), stemOf(first)] as const),
  ),
);

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');
const ORDINALS = ['first', 'second', 'third', 'fourth'];
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]{3}/u;

export const WEIGHTS = { name: 1.5, place: 1.2, figure: 1.2, rare: 1.2, common: 0.9, stockPhrase: 0.5 };

function partsOf({ form }: Token): string[] {
  // Without spaces to go by, each pair of characters stands for a word.
  if (UNSPACED.test(form)) return Array.from({ length: form.length - 1 }, (_, at) => form.slice(at, at + 2));
  return form
    .split('-')
    .filter((part) => part.length > 1 && !WORDS.function.has(part) && !WORDS['legal-form'].has(part));
}

function termOf(word: string): string {
  const stemmed = stemOf(word);
  return places().get(word)?.strength === 'strong' && /^[a-z]+$/.test(word) && countryOf(word)
    ? `${countryOf(word)}`
    : (SYNONYMS.get(stemmed) ?? stemmed);
}

const countryOf = (phrase: string) => places().get(phrase)?.country;

function weightOf(word: string, term: string): number {
  if (STOCK_PHRASES.has(term)) return WEIGHTS.stockPhrase;
  const rarity = rarityOf(word);
  if (rarity === undefined) return places().has(word) ? WEIGHTS.place : WEIGHTS.name;
  return rarity > 10 ? WEIGHTS.rare : WEIGHTS.common;
}

function figuresOf(tokens: Token[]): Map<string, number[]> {
  const figures = new Map<string, number[]>();
  tokens.forEach(({ kind, form, value = NUMBER_WORDS.indexOf(form), currency, start, text }, position) => {
    if (value < 0 || (value === 1 && kind === 'word')) return;
    const before = tokens[position - 1];
    const isNegative =
      before?.form === '-' && before.end === start && tokens[position - 2]?.end !== before.start;
    const unit = currency ?? (kind === 'percent' ? '%' : /^(?:19|20)\d\d$/.test(text) ? 'year' : '#');
    figures.set(unit, [...(figures.get(unit) ?? []), isNegative ? -value : value]);
  });
  return figures;
}

function labelsOf(line: string): Map<string, string[]> {
  const all = (pattern: RegExp) =>
    [...line.matchAll(pattern)].map((match) => match.slice(1).find(Boolean) ?? '');
  const quarters = all(/\b(?:q([1-4])|([1-4])q\b|(first|second|third|fourth)[- ]quarter)/g);
  return new Map([
    ['quarter', quarters.map((quarter) => String(ORDINALS.indexOf(quarter) + 1 || quarter))],
    [
      'month',
      all(
        /\b(jan|feb|apr|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|il|e|y|ust|t|tember|ober|ember)?\b|\bin (mar|may)(?:ch)?\b/g,
      ),
    ],
    ['weekday', all(/\b(mon|tues|wednes|thurs|fri|satur|sun)day\b/g)],
    ['round', [roundIn(line) ?? []].flat()],
  ]);
}

function signName({ key, tokens, points }: Candidate): SignedName {
  const core = tokens.filter(
    (token, position) => position === 0 || !(isLegalForm(token) || WORDS['optional-ending'].has(token.form)),
  );
  // Readers know a listed company by the start of its name, unless the rest says which of a family it is.
  const isShortened = core.length > 2 && knownCompany(key) !== undefined && !core.slice(2).some(isEnding);
  const stems = (isShortened ? core.slice(0, 2) : core).flatMap(partsOf).map(termOf);
  return { key, stems, isCompany: points >= COMPANY_POINTS };
}

function eventKeyOf(event: NewsEvent | null): string | undefined {
  if (!event) return undefined;
  const companies = event.type === 'funding' ? [event.company] : [event.buyer, event.target];
  return [event.type, ...companies.map(companyKey)].join(' ');
}

export function signHeadline(
  { tokens }: Passage,
  candidates: Candidate[],
  event: NewsEvent | null,
): StorySignature {
  const names = candidates.filter(({ points }) => points >= FOLLOWABLE_POINTS);
  const inCompanies = new Set(names.flatMap((name) => (name.points >= COMPANY_POINTS ? name.tokens : [])));
  const weights = new Map<string, number>();
  const countries = new Set<string>();
  const plainStems: string[] = [];
  tokens.forEach((token, position) => {
    if (token.value !== undefined) weights.set(String(Number(token.value.toPrecision(2))), WEIGHTS.figure);
    if (token.kind !== 'word') return;
    const isInCompany = inCompanies.has(token);
    if (!isInCompany) plainStems.push(stemOf(token.form));
    const pair = `${token.form} ${tokens[position + 1]?.form}`;
    const country = token.hasCapital && !isInCompany && (countryOf(pair) ?? countryOf(token.form));
    if (country) countries.add(country);
    for (const word of partsOf(token)) {
      const term = termOf(word);
      weights.set(term, Math.max(weights.get(term) ?? 0, weightOf(word, term)));
    }
  });
  const length = Math.hypot(...weights.values());
  for (const [term, weight] of weights) weights.set(term, weight / length);

  // The first such word is the subject's: gold, in "Gold rises as the dollar falls".
  const moved = plainStems.find((word) => UP.has(word) || DOWN.has(word));
  const isUndone = plainStems.some((word) => UNDONE.has(word));
  return {
    weights,
    names: names.map(signName),
    countries: [...countries],
    figures: figuresOf(tokens),
    labels: labelsOf(lineOf(tokens)),
    direction: moved === undefined || event ? undefined : UP.has(moved) ? 'up' : 'down',
    outcome: isUndone ? 'undone' : event || plainStems.some((word) => DONE.has(word)) ? 'done' : undefined,
    eventKey: eventKeyOf(event),
  };
}
