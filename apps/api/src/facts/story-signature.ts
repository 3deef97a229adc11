import type { NewsEvent } from '@investor-network/contract/events';
import { stemOf } from '@investor-network/contract/search-words';
import { perSpelling, type Spelling } from '../tagging/spellings';
import { lineOf, type Passage, type Token } from '../tagging/tokens';
import { COMPANY_POINTS, FOLLOWABLE_POINTS, type Candidate } from './companies';
import { companyKey } from './company-key';
import { knownCompany } from './known-companies';
import { places, rarityOf, WORDS } from './lexicon';
import { isCoined, isFirmEnding, isLegalForm } from './word-kinds';
import { figuresOf, labelsOf, directionOf, isTentative, moverOf, outcomeOf } from './story-claims';

export interface SignedName {
  key: string;
  /** The terms by which another headline names it too. */
  terms: string[];
  /** The start of the name's second word, which tells JK Cement from JK Tyre. Empty when it has none. */
  branch: string;
  isCompany: boolean;
}

/** What story matching knows of a headline. */
export interface StorySignature {
  /** Each term with its weight. The weights' squares add up to 1. */
  weights: Map<string, number>;
  /** The terms that are neither part of a company's name nor a stock phrase. */
  telling: Set<string>;
  names: SignedName[];
  countries: string[];
  figures: ReturnType<typeof figuresOf>;
  labels: ReturnType<typeof labelsOf>;
  direction: ReturnType<typeof directionOf>;
  /** The telling terms for what rose or fell. */
  mover: string[];
  isTentative: boolean;
  outcome: ReturnType<typeof outcomeOf>;
  /** The event's type and companies, which two reports of it share however they are worded. */
  eventKey: string | undefined;
}

const MAX_TOKENS = 60;
const WEIGHTS = {
  company: 1.7,
  name: 1.5,
  place: 1.2,
  figure: 1.2,
  rare: 1.2,
  common: 0.8,
  stockPhrase: 0.5,
};
const STOCK_PHRASES = new Set([...WORDS['stock-phrase']].map(stemOf));
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]{3}/u;

/** Each group of words.txt's synonyms goes by its first word. */
const SYNONYMS = new Map(
  [...WORDS.synonyms].flatMap((group) =>
    group.split('=').map((word, _, [first = word]) => [stemOf(word), stemOf(first)] as const),
  ),
);

function partsOf({ form }: Spelling): string[] {
  // Without spaces to go by, each pair of characters stands for a word.
  if (UNSPACED.test(form)) return Array.from({ length: form.length - 1 }, (_, at) => form.slice(at, at + 2));
  return form
    .split('-')
    .filter((part) => part.length > 1 && !WORDS.function.has(part) && !WORDS['legal-form'].has(part));
}

const countryOf = (phrase: string) => places().get(phrase)?.country;

/** "Germany" and "German" are one term, as are "buys" and "acquires". */
function termOf(word: string): string {
  const place = places().get(word);
  if (place?.country && place.text.includes('|')) return place.text;
  const stem = stemOf(word);
  return SYNONYMS.get(stem) ?? stem;
}

function weightOf(word: string, term: string): number {
  if (STOCK_PHRASES.has(term)) return WEIGHTS.stockPhrase;
  const rarity = rarityOf(word);
  if (rarity === undefined) return places().has(word) ? WEIGHTS.place : WEIGHTS.name;
  return rarity > 10 ? WEIGHTS.rare : WEIGHTS.common;
}

const termsIn = perSpelling((spelling) =>
  partsOf(spelling).map((word) => {
    const term = termOf(word);
    return { term, weight: weightOf(word, term) };
  }),
);
const bareTermsIn = (token: Token) => termsIn(token).map(({ term }) => term);
const stemOfWord = perSpelling(({ form }) => stemOf(form));

const isLeftOut = (token: Token) => isFirmEnding(token) || WORDS['loose-ending'].has(token.form);

/** Reports shorten a name to its first word where that is enough: "Fannie" for Fannie Mae, but not "Tata". */
function shortForm({ key, tokens }: Candidate): Token[] {
  const [first] = tokens;
  if (!first || WORDS.family.has(first.form)) return tokens.filter((token) => !isLegalForm(token));
  const isEnough = isCoined(first) || tokens[1]?.form === "'s";
  if (isEnough && knownCompany(key)) return [first];
  const core = tokens.filter(
    (token) => token === first || !(isEnough ? isLeftOut(token) : isLegalForm(token)),
  );
  return knownCompany(key) || isEnough ? core.filter((token) => termsIn(token).length > 0).slice(0, 2) : core;
}

function signName(candidate: Candidate): SignedName {
  const terms = shortForm(candidate).flatMap(bareTermsIn);
  const branch = candidate.tokens
    .slice(1)
    .find(
      (token) => token.form.length > 2 && !isLegalForm(token) && !/^(?:group|holdings?)$/.test(token.form),
    );
  return {
    key: candidate.key,
    terms,
    branch: branch?.form.slice(0, 3) ?? '',
    isCompany: candidate.points >= COMPANY_POINTS,
  };
}

function eventKeyOf(event: NewsEvent | null, names: SignedName[]): string | undefined {
  if (!event) return undefined;
  const keys = (event.type === 'funding' ? [event.company] : [event.buyer, event.target]).map(companyKey);
  const shortened = keys.map((key) => names.find((name) => name.key === key)?.terms.join('') || key);
  return [event.type, ...shortened].join(' ');
}

function countriesIn(words: Token[]): string[] {
  const countries = words.flatMap(({ form, hasCapital }, position) =>
    hasCapital ? (countryOf(`${form} ${words[position + 1]?.form}`) ?? countryOf(form) ?? []) : [],
  );
  return [...new Set(countries)];
}

export function signHeadline(
  headline: Passage,
  candidates: Candidate[],
  event: NewsEvent | null,
): StorySignature {
  const tokens = headline.tokens.slice(0, MAX_TOKENS);
  const found = candidates.filter(({ points }) => points >= FOLLOWABLE_POINTS).slice(0, MAX_TOKENS);
  const inCompanies = new Set(found.flatMap((name) => (name.points >= COMPANY_POINTS ? name.tokens : [])));
  const others = tokens.filter((token) => !inCompanies.has(token));
  const names = found.map(signName);

  const weights = new Map<string, number>();
  for (const token of others) {
    if (token.value !== undefined) weights.set(token.value.toPrecision(2), WEIGHTS.figure);
    if (token.kind === 'word') for (const { term, weight } of termsIn(token)) weights.set(term, weight);
  }
  const telling = new Set([...weights.keys()].filter((term) => !STOCK_PHRASES.has(term)));
  // A long name counts no more than a short one.
  for (const name of names.filter(({ isCompany }) => isCompany)) {
    for (const term of name.terms) weights.set(term, WEIGHTS.company / Math.sqrt(name.terms.length));
  }
  const length = Math.hypot(...weights.values());
  for (const [term, weight] of weights) weights.set(term, weight / length);

  const words = others
    .filter(({ kind }) => kind === 'word')
    .map((token) => ({ token, stem: stemOfWord(token) }));
  const stems = words.map(({ stem }) => stem);
  const mover = moverOf(words)
    .filter(({ token }) => !places().has(token.form))
    .flatMap(({ token }) => bareTermsIn(token));
  const line = lineOf(others);
  return {
    weights,
    telling,
    names,
    countries: countriesIn(others),
    figures: figuresOf(others),
    labels: labelsOf(line, event),
    direction: event ? undefined : directionOf(stems),
    mover: event ? [] : mover.filter((term) => telling.has(term)),
    isTentative: !event && isTentative(line),
    outcome: outcomeOf(stems, event),
    eventKey: eventKeyOf(event, names),
  };
}
