import { companyKey } from './company-key';
import { knownCompany, startKnownName } from './known-companies';
import { places, trades, WORDS } from './lexicon';
import { lineOf, writtenOf, type Passage, type Token } from './tokens';

const MAX_NAME_WORDS = 7;
const PERIOD = /^(?:q[1-4]|[1-4]q|h[12]|fy)(?:fy)?[\d'-]*$/;

export const isEnding = ({ form }: Token) =>
  WORDS.ending.has(form) || WORDS['optional-ending'].has(form) || WORDS['legal-form'].has(form);

export const isPlace = (tokens: Token[]) => places().has(lineOf(tokens).replaceAll('-', ' '));

export const isDescription = ({ form }: Token) => WORDS.description.has(form) || /.-?maker$/.test(form);

/** A word that stands for a kind of actor or a line of business, in the singular or plural. */
export function isGeneric({ form }: Token): boolean {
  const isListed = (word: string) =>
    WORDS.actor.has(word) || WORDS.description.has(word) || trades().has(word);
  return isListed(form) || (form.endsWith('s') && isListed(form.replace(/ies$/, 'y').replace(/s$/, '')));
}

export const isAcronym = ({ text }: Token, { style }: Passage) =>
  style !== 'caps' && text.length > 1 && text === text.toUpperCase();

/** "PayU", "eBay", "JD.com", "Radian6": spelled as only a brand is. */
export const isBrandSpelling = ({ text }: Token) =>
  /\p{Ll}\p{Lu}|\p{L}\.(?:com|io|ai|co)$|^\p{Lu}\p{Ll}+\d+$|^\p{Lu}{2,}\p{Ll}{2}/u.test(text) &&
  !/^Ma?c\p{Lu}/u.test(text);

export const isNeverInName = ({ form }: Token) => WORDS['not-a-name'].has(form) || PERIOD.test(form);

/** Neither an ordinary word, nor a place, nor an abbreviation such as "CEO". */
export const isCoined = (token: Token) =>
  token.kind === 'word' &&
  !token.isInDictionary &&
  token.form.length > 1 &&
  !isNeverInName(token) &&
  !WORDS.function.has(token.form) &&
  !isEnding(token) &&
  !isGeneric(token) &&
  !isPlace([token]);

/** The length of the longest known name of several words that starts at a position. */
function knownLengthAt(passage: Passage, position: number): number {
  const { tokens } = passage;
  const [first, second, third] = tokens.slice(position, position + 3);
  const next = second?.form === "'s" ? third : second;
  if (!first?.hasCapital || !second) return 0;
  const longest =
    next && startKnownName(first.form, next.form) ? MAX_NAME_WORDS : second.form === "'s" ? 2 : 0;
  for (let length = Math.min(longest, tokens.length - position); length > 1; length--) {
    const name = tokens.slice(position, position + length);
    const last = name.at(-1);
    const isPossessive = last?.form === "'s";
    if (!last?.hasCapital && !isPossessive) continue;
    if (name.some(({ kind, form }) => kind !== 'word' && form !== '&' && form !== "'s")) continue;
    if (knownCompany(companyKey(writtenOf(passage, name)))?.isFamous ?? false) return length;
    if (!isPossessive && knownCompany(companyKey(writtenOf(passage, name)))) return length;
  }
  return 0;
}

function canStartName(passage: Passage, position: number): boolean {
  const token = passage.tokens[position];
  if (!token?.hasCapital || isNeverInName(token)) return false;
  const isOddlySpelled = isAcronym(token, passage) || isBrandSpelling(token);
  if (WORDS.function.has(token.form)) return false;
  if (isOddlySpelled || token.isCapitalChosen || !token.isInDictionary) return true;
  // In Title Case an ordinary word is a name only where the subject stands, after a description, or if it is famous.
  const before = passage.tokens[position - 1];
  if (!before || before.kind === 'mark' || isDescription(before)) return !WORDS.verb.has(token.form);
  return knownCompany(token.form)?.isFamous ?? false;
}

function continuesName(passage: Passage, name: Token[], token: Token): boolean {
  if (!token.hasCapital || (isNeverInName(token) && !isEnding(token))) return false;
  if (passage.style === 'sentence') return !WORDS.title.has(token.form) || token.form === 'general';
  if (WORDS.function.has(token.form) || WORDS['legal-form'].has(name.at(-1)?.form ?? '')) {
    return WORDS['legal-form'].has(token.form);
  }
  if (isEnding(token) || WORDS.institution.has(token.form) || isPlace([...name, token])) return true;
  if (WORDS.verb.has(token.form) || isDescription(token)) return false;
  const last = name.at(-1);
  return !token.isInDictionary && !!last && (!last.isInDictionary || WORDS['first-name'].has(last.form));
}

/** "&" always joins two parts of a name. "of" and "and" do in "Bank of Baroda" and "Oil and Gas Corp". */
function joinsName(name: Token[], joint: Token, next: Token | undefined): boolean {
  const last = name.at(-1);
  if (!last || !next?.hasCapital) return false;
  if (joint.form === '&') return true;
  if (joint.form === ',') return /^(?:inc|ltd|llc|lp)$/.test(next.form);
  if (joint.form === 'and') return isEnding(last) && isEnding(next) && !WORDS['legal-form'].has(last.form);
  return (
    joint.form === 'of' && (/^(?:bank|corporation)$/.test(last.form) || WORDS.institution.has(last.form))
  );
}

/** A sentence's first word has a capital anyway, so it may only lead up to the name: "Chipmaker Quillon", "Buy Kosha". */
function withoutLeadIn(name: Token[]): Token[] {
  const [first, ...rest] = name;
  const [second] = rest;
  if (!first || !second || !rest.some((token) => !isEnding(token)) || second.kind !== 'word') return name;
  const leadsIn =
    first.isInDictionary && !first.isCapitalChosen && (isCoined(second) || /(?:ing|ed|ly)$/.test(first.form));
  const isOrigin = isPlace([first]) && /(?:an|ese|ish|ch|ss|i)$/.test(first.form) && isCoined(second);
  return (leadsIn && !WORDS['first-name'].has(first.form)) || isDescription(first) || isOrigin ? rest : name;
}

/** The runs of words that may be names: of companies, people, places or anything else. */
export function findNames(passage: Passage): Token[][] {
  const { tokens } = passage;
  const names: Token[][] = [];
  for (let position = 0; position < tokens.length;) {
    const knownLength = knownLengthAt(passage, position);
    if (knownLength === 0 && !canStartName(passage, position)) {
      position++;
      continue;
    }
    const name = tokens.slice(position, position + Math.max(knownLength, 1));
    for (position += name.length; name.length <= MAX_NAME_WORDS;) {
      const [token, next] = [tokens[position], tokens[position + 1]];
      if (!token || (name.at(-1)?.form === "'s" && !isEnding(token))) break;
      if (next && joinsName(name, token, next)) name.push(token, next);
      else if (continuesName(passage, name, token)) name.push(token);
      else break;
      position += name.at(-1) === token ? 1 : 2;
    }
    names.push(knownLength > 0 ? name : withoutLeadIn(name));
  }
  return names;
}
