import { COMPANY_NAME_LENGTH, type CompanyMention } from '@investor-network/contract/events';
import { perSpelling } from '../tagging/spellings';
import { writtenOf, type Passage, type Token } from '../tagging/tokens';
import { companyKey } from './company-key';
import { isIntroducedAsPerson, signAround } from './company-signs';
import { knownCompany, nameOfTicker } from './known-companies';
import { pointsForWords } from './name-points';
import { findNames } from './names';
import { isEnding, isEnglish, isLegalForm } from './word-kinds';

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

const keyOfWord = perSpelling(({ text }) => companyKey(text));

export function toCompany(passage: Passage, tokens: Token[]): FoundCompany {
  const last = tokens.findLastIndex(
    (token) => token.kind === 'word' && token.form !== 'and' && !isLegalForm(token),
  );
  const hasLegalForm = last >= 0 && tokens.some((token, position) => position > last && isLegalForm(token));
  const mention = writtenOf(passage, tokens);
  const bare = hasLegalForm ? writtenOf(passage, tokens.slice(0, last + 1)) : mention;
  const name = bare.length < COMPANY_NAME_LENGTH.min ? mention : bare;
  return { name, mention, key: tokens.length === 1 && tokens[0] ? keyOfWord(tokens[0]) : companyKey(name) };
}

export const isFitName = ({ name, mention, key }: FoundCompany) =>
  key !== '' && mention.length <= COMPANY_NAME_LENGTH.max && [...name].length >= COMPANY_NAME_LENGTH.min;

function assess(passage: Passage, name: Token[], first: number, inEnglish: boolean): Candidate | undefined {
  const { tokens } = passage;
  const last = first + name.length - 1;
  const company = toCompany(passage, name);
  if (!isFitName(company)) return undefined;

  const after = tokens[tokens[last + 1]?.form === "'s" ? last + 2 : last + 1];
  if (after?.kind === 'ticker' && !after.text.startsWith('$')) return { ...company, tokens: name, points: 5 };
  const points = pointsForWords(passage, name, company.key);
  if (points === undefined) return undefined;
  // Outside English every noun looks coined and no sign can be read.
  if (!inEnglish) {
    const isSure =
      points > COMPANY_POINTS || (points === COMPANY_POINTS && knownCompany(company.key)?.isFamous);
    return { ...company, tokens: name, points: isSure ? points : Math.min(points, FOLLOWABLE_POINTS) };
  }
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
  const inEnglish = isEnglish(passage);
  let position = 0;
  const candidates = findNames(passage, inEnglish).flatMap((name) => {
    while (tokens[position] !== name[0]) position++;
    return assess(passage, name, position, inEnglish) ?? [];
  });
  creditLists(candidates, passage);

  for (const token of tokens) {
    const name = token.kind === 'ticker' && nameOfTicker(token.text);
    if (name)
      candidates.push({ name, mention: token.text, key: companyKey(name), tokens: [token], points: 5 });
  }
  return candidates;
}
