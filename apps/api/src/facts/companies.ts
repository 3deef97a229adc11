import { COMPANY_NAME_LENGTH, type CompanyMention } from '@investor-network/contract/events';
import { companyKey } from './company-key';
import { isIntroducedAsPerson, signAround } from './company-signs';
import {
  knownCompany,
  isKnownAcronym,
  nameOfTicker,
  startKnownName,
  startsKnownName,
} from './known-companies';
import { WORDS } from './lexicon';
import {
  findNames,
  isAcronym,
  isBrandSpelling,
  isCoined,
  isEnding,
  isFirmEnding,
  isGeneric,
  isLegalForm,
  isPlace,
} from './names';
import { lineOf, writtenOf, type Passage, type Token } from '../tagging/tokens';

export interface FoundCompany extends CompanyMention {
  /** The `companyKey` of its name. */
  key: string;
}

/** A name in a text, with the evidence that it is a company's. */
export interface Candidate extends FoundCompany {
  tokens: Token[];
  points: number;
}

/** The points from which a name is a company, and from which a member who follows that name would want the item. */
export const COMPANY_POINTS = 3;
export const FOLLOWABLE_POINTS = 1;

const CENTRAL_BANK =
  /^(?:(?:reserve|national|people 's) )?bank of (?:england|japan|canada|korea|france|italy|spain|mexico|israel|russia|thailand)$|^(?:world|national) bank$|\b(?:central|reserve) bank\b/;

/** A ministry, a court, a central bank, or a well-known name of something that is no company. */
export function isPublicBody(name: Token[]): boolean {
  const line = lineOf(name);
  if (CENTRAL_BANK.test(line)) return true;
  if (name.length > 1 && name.slice(-1).every(isEnding)) return false;
  return name.some(({ form }) => WORDS.institution.has(form) || WORDS['not-a-company'].has(form));
}

/** A public body, a place or an occasion. */
export function isSomethingElse(name: Token[]): boolean {
  if (isPublicBody(name) || isPlace(name) || name.every((token) => isPlace([token]))) return true;
  return !name.slice(-1).every(isEnding) && name.some(({ form }) => WORDS.landmark.has(form));
}

export const looksLikePerson = (name: Token[]) =>
  name.length <= 3 && WORDS['first-name'].has(name[0]?.form ?? '') && !name.some(isEnding);

/** The points that a name earns by its own words. Undefined when no sign can make it a company. */
function pointsForWords(passage: Passage, name: Token[], key: string): number | undefined {
  const [first, last] = [name[0], name.at(-1)];
  if (!first || !last) return undefined;
  const known = knownCompany(key);
  const hasCoinedWord = name.some(isCoined);
  const isSpelledAsName = name.some((token) => token.isCapitalChosen || isAcronym(token, passage));

  if (name.length > 1 && isLegalForm(last) && (hasCoinedWord || isSpelledAsName || last.form.length < 5))
    return 4;
  if (known && name.length > 1 && !isPlace(name))
    return hasCoinedWord || isSpelledAsName || known.isFamous ? 4 : 2;
  if (isSomethingElse(name) || (looksLikePerson(name) && !known) || name.every(isEnding)) return undefined;
  if (known?.isFamous) return hasCoinedWord || isSpelledAsName ? 3 : isGeneric(first) ? 1 : 2;
  if (known && hasCoinedWord) return isAcronym(first, passage) && first.text.length < 4 ? 2 : 3;

  if (name.length === 1 && isAcronym(first, passage) && isKnownAcronym(first.text)) return 2;

  const endsAsCompany = name.slice(1).some(isEnding) || first.form === 'bank';
  const startsAsKnown = name.length === 2 && startKnownName(first.form, last.form);
  if (isSpelledAsName && name.length > 1 && (startsAsKnown || isFirmEnding(last))) {
    return name.every((token) => isGeneric(token) || isEnding(token) || isPlace([token])) ? 2 : 3;
  }
  if (hasCoinedWord) {
    if (endsAsCompany) return passage.style === 'sentence' ? 3 : 2;
    return startsKnownName(first.form) || name.some(isBrandSpelling) ? 2 : 1;
  }
  if (isSpelledAsName) return endsAsCompany ? 2 : name.every(isGeneric) ? 0 : 1;
  if (known && !isGeneric(first)) return 1;
  return name.every((token) => isGeneric(token) || isPlace([token])) ? undefined : 0;
}

export function toCompany(passage: Passage, tokens: Token[]): FoundCompany {
  const last = tokens.findLastIndex((token) => token.kind === 'word' && !isLegalForm(token));
  const hasLegalForm = last >= 0 && tokens.some((token, position) => position > last && isLegalForm(token));
  const mention = writtenOf(passage, tokens);
  const name = hasLegalForm ? writtenOf(passage, tokens.slice(0, last + 1)) : mention;
  return { name, mention, key: companyKey(name) };
}

export const isFitName = ({ name, mention, key }: FoundCompany) =>
  key !== '' && mention.length <= COMPANY_NAME_LENGTH.max && [...name].length >= COMPANY_NAME_LENGTH.min;

function assess(passage: Passage, name: Token[], first: number): Candidate | undefined {
  const { tokens } = passage;
  const last = first + name.length - 1;
  const company = toCompany(passage, name);
  if (!isFitName(company)) return undefined;

  const after = tokens[tokens[last + 1]?.form === "'s" ? last + 2 : last + 1];
  if (after?.kind === 'ticker' && !after.text.startsWith('$')) return { ...company, tokens: name, points: 5 };
  const points = pointsForWords(passage, name, company.key);
  if (points === undefined) return undefined;
  if (points < COMPANY_POINTS && !name.some(isEnding) && isIntroducedAsPerson(tokens, first, last))
    return undefined;
  return { ...company, tokens: name, points: points + signAround(tokens, first, last) };
}

/** In "Kosha, Rupio and Paytm", one company vouches for the others. */
function creditLists(candidates: Candidate[], { text }: Passage): void {
  const credit = (from: Candidate | undefined, to: Candidate | undefined, between: string) => {
    const isListed = /^(?:,? and |, | or | vs\.? )$/i.test(between.replace(/ ?<[^>]*>/, ''));
    if (isListed && from && to && from.points >= COMPANY_POINTS && to.points >= FOLLOWABLE_POINTS) {
      to.points = Math.max(to.points, COMPANY_POINTS);
    }
  };
  const gaps = candidates.map(({ tokens }, position) =>
    text.slice(tokens.at(-1)?.end, candidates[position + 1]?.tokens[0]?.start ?? 0),
  );
  gaps.forEach((gap, position) => credit(candidates[position], candidates[position + 1], gap));
  for (let position = gaps.length - 1; position >= 0; position--) {
    credit(candidates[position + 1], candidates[position], gaps[position] ?? '');
  }
}

/** Every name that could be a company's, in the text's order, and then the companies behind cashtags. */
export function findCandidates(passage: Passage): Candidate[] {
  const { tokens } = passage;
  let position = 0;
  const candidates = findNames(passage).flatMap((name) => {
    while (tokens[position] !== name[0]) position++;
    return assess(passage, name, position) ?? [];
  });
  creditLists(candidates, passage);

  for (const token of tokens) {
    const name = token.kind === 'ticker' && nameOfTicker(token.text);
    if (name)
      candidates.push({ name, mention: token.text, key: companyKey(name), tokens: [token], points: 5 });
  }
  return candidates;
}
