import {
  COUNTRIES,
  INDUSTRIES,
  SECTORS,
  type Country,
  type Industry,
  type Sector,
} from '@investor-network/contract/vocabulary';
import { perSpelling, type Spelling } from '../tagging/spellings';
import { readVocabulary } from '../tagging/vocabulary';
import { companyKey } from './company-key';
import { isDictionaryWord, lazily, phrasesOf, places, WORDS } from './lexicon';
import LISTED from './listed-companies.tsv?raw';

export interface KnownCompany {
  /** Large, or in the tagger's vocabulary: readers know it without being told what it is. */
  isFamous: boolean;
  /** For a listed company that the tagger's vocabulary lacks. */
  country?: Country;
  trade?: Sector | Industry;
}

const COUNTRY_BY_CODE = new Map<string | undefined, Country>(COUNTRIES.map((code) => [code, code]));
const TRADE_BY_ID = new Map<string | undefined, Sector | Industry>(
  [...SECTORS, ...INDUSTRIES].map((id) => [id, id]),
);
const IN_VOCABULARY: KnownCompany = { isFamous: true };

const NONE: string[] = [];

const spelledOut = (word: string) => (word === '&' ? 'and' : word);

const tables = lazily(() => {
  const byKey = new Map<string, KnownCompany>();
  const byTicker = new Map<string, string>();
  const firstWords = new Set<string>();
  const secondWords = new Map<string, string[]>();
  const homes = new Map<string, Country[]>();
  const acronyms = new Set<string>();
  const add = (name: string, company: KnownCompany) => {
    const key = companyKey(name);
    if (company.isFamous || !byKey.has(key)) byKey.set(key, company);
    const [first = '', second, third] = name
      .toLowerCase()
      .replace(/['’]s\b|\./g, '')
      .split(' ');
    const isTelling = first.length > 2 && !isDictionaryWord(first) && !places().has(first);
    // "Havells India" is also just "Havells".
    if (isTelling && second && !third && places().has(second) && !byKey.has(first)) byKey.set(first, company);
    if (second) secondWords.set(first, (secondWords.get(first) ?? NONE).concat(spelledOut(second)));
    if (isTelling && !WORDS['first-name'].has(first)) firstWords.add(first);
    if (isTelling && second && company.country)
      homes.set(first, (homes.get(first) ?? []).concat(company.country));
  };

  for (const row of LISTED.split('\n')) {
    const [name, code, size, id, ticker, shortNames] = row.split('\t');
    if (!name || name.startsWith('#')) continue;
    add(name, { isFamous: size === 'large', country: COUNTRY_BY_CODE.get(code), trade: TRADE_BY_ID.get(id) });
    if (ticker) byTicker.set(`$${ticker}`, name);
    for (const acronym of shortNames?.split(' ') ?? []) acronyms.add(acronym);
  }
  for (const term of readVocabulary()) {
    if (term.strength === 'companies') for (const name of phrasesOf(term)) add(name, IN_VOCABULARY);
  }
  const groupHomes = new Map(
    [...homes].flatMap(([word, [home, ...others]]) =>
      others.length > 1 &&
      word.length > 3 &&
      others.every((other) => other === home) &&
      !WORDS['first-name'].has(word)
        ? [[word, home]]
        : [],
    ),
  );
  return { groupHomes, byKey, byTicker, firstWords, secondWords, acronyms };
});

export const knownCompany = (key: string) => tables().byKey.get(key);

/** The home of a group whose listed companies all start with this word, as with "Mitsui". */
export const homeOfGroup = (word: string) => tables().groupHomes.get(word);

/** Whether the press uses these capitals for a listed company, as it does "BHEL". */
export const isKnownAcronym = (letters: string) => tables().acronyms.has(letters);

/** The name behind a cashtag such as `$TSLA`. */
export const nameOfTicker = (cashtag: string) => tables().byTicker.get(cashtag);

/** Whether a known company's name starts with this word, which is no ordinary word, place or first name. */
export const startsKnownName = (word: string) => tables().firstWords.has(word);

const secondWordsAfter = perSpelling(({ form }) => tables().secondWords.get(form) ?? NONE);

/** Whether a known company's name starts with these two words. */
export const startKnownName = (first: Spelling, second: Spelling) =>
  secondWordsAfter(first).includes(spelledOut(second.form));
