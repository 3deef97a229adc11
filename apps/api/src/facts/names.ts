import { writtenOf, type Passage, type Token } from '../tagging/tokens';
import { companyKey } from './company-key';
import { knownCompany, startKnownName } from './known-companies';
import { WORDS } from './lexicon';
import {
  isAcronym,
  isBrandSpelling,
  isCoined,
  isDemonym,
  isDescription,
  isEnding,
  isGeneric,
  isInitial,
  isKindOfActor,
  isLegalForm,
  isNeverInName,
  isOrdinary,
  isOwnerInName,
  isParticle,
  isPlace,
} from './word-kinds';

const MAX_NAME_WORDS = 7;

/** The length of the longest known name of several words that starts at a position. */
function knownLengthAt(passage: Passage, position: number): number {
  const { tokens } = passage;
  const first = tokens[position];
  const second = tokens[position + 1];
  if (!first?.hasCapital || !second) return 0;
  const next = second.form === "'s" ? tokens[position + 2] : second;
  const longest = next && startKnownName(first, next) ? MAX_NAME_WORDS : second.form === "'s" ? 2 : 0;
  for (let length = Math.min(longest, tokens.length - position); length > 1; length--) {
    const name = tokens.slice(position, position + length);
    const last = name.at(-1);
    const isPossessive = last?.form === "'s";
    if (!last?.hasCapital && !isPossessive) continue;
    if (name.some(({ kind, form }) => kind !== 'word' && form !== '&' && form !== "'s")) continue;
    const known = knownCompany(companyKey(writtenOf(passage, name)));
    if (known && (known.isFamous || !isPossessive)) return length;
  }
  return 0;
}

function canStartName(passage: Passage, position: number): boolean {
  const token = passage.tokens[position];
  if (!token?.hasCapital || isNeverInName(token)) return false;
  const isOddlySpelled = isAcronym(token, passage) || isBrandSpelling(token);
  if (WORDS.function.has(token.form)) return token.isCapitalChosen && token.form.length > 4;
  if (token.form.length === 1 && isLegalForm(passage.tokens[position + 1] ?? token)) return true;
  if (isOddlySpelled || token.isCapitalChosen || !isOrdinary(token)) return true;
  // In Title Case an ordinary word is a name only where the subject stands, after a description, or if it is famous.
  const before = passage.tokens[position - 1];
  if (!before || before.kind === 'mark' || isDescription(before)) return !WORDS.verb.has(token.form);
  return knownCompany(token.form)?.isFamous ?? false;
}

function continuesName(passage: Passage, name: Token[], token: Token): boolean {
  if (!token.hasCapital || (isNeverInName(token) && !isEnding(token))) return false;
  if (isInitial(token, passage)) return true;
  if (passage.style === 'sentence') return !WORDS.title.has(token.form) || token.form === 'general';
  if (WORDS.function.has(token.form) || WORDS['legal-form'].has(name.at(-1)?.form ?? '')) {
    return WORDS['legal-form'].has(token.form);
  }
  if (
    isEnding(token) ||
    WORDS.institution.has(token.form) ||
    WORDS.landmark.has(token.form) ||
    isPlace([...name, token])
  )
    return true;
  if (WORDS.verb.has(token.form) || isDescription(token)) return false;
  const last = name.at(-1);
  return !isOrdinary(token) && !!last && (!isOrdinary(last) || WORDS['first-name'].has(last.form));
}

/** "&" always joins two parts of a name. "of" and "and" do in "Bank of Baroda" and "Oil and Gas Corp". */
function joinsName(name: Token[], joint: Token, next: Token | undefined): boolean {
  const last = name.at(-1);
  if (!last || !next?.hasCapital) return false;
  if (joint.form === '&') return true;
  if (isParticle(joint)) return true;
  if (joint.form === "'s") return name.length === 1 && isOwnerInName(last) && isCoined(next);
  if (joint.form === ',') return /^(?:inc|ltd|llc|lp)$/.test(next.form);
  if (joint.form === 'and')
    return next.form === 'co' || (isEnding(last) && isEnding(next) && !WORDS['legal-form'].has(last.form));
  return (
    joint.form === 'of' && (/^(?:bank|corporation)$/.test(last.form) || WORDS.institution.has(last.form))
  );
}

/** A sentence's first word has a capital anyway, so it may only lead up to the name: "Chipmaker Quillon", "Buy Kosha". */
function withoutLeadIn(name: Token[]): Token[] {
  const [first, ...rest] = name;
  const [second] = rest;
  if (
    !first ||
    !second ||
    !rest.some((token) => !isEnding(token)) ||
    !second.hasCapital ||
    WORDS.function.has(second.form)
  )
    return name;
  const leadsIn =
    isOrdinary(first) && !first.isCapitalChosen && (isCoined(second) || /(?:ing|ed|ly)$/.test(first.form));
  const isOrigin = isDemonym(first) && isCoined(second);
  return (leadsIn && !WORDS['first-name'].has(first.form)) || isDescription(first) || isOrigin ? rest : name;
}

/** In Title Case, the few ordinary words between a clause's start and its verb may be one name: "Blue Harbor Raises". */
function subjectLengthAt({ tokens, style }: Passage, position: number): number {
  if (style === 'sentence' || (position > 0 && tokens[position - 1]?.kind !== 'mark')) return 0;
  const words = tokens.slice(position, position + 4);
  const length = words.findIndex(({ form }) => WORDS.verb.has(form));
  const mayBeInName = (token: Token) =>
    isOrdinary(token) && !WORDS.function.has(token.form) && !isKindOfActor(token) && !isNeverInName(token);
  return length > 1 &&
    words.slice(0, length).every(mayBeInName) &&
    !words.slice(length - 1, length).some(isGeneric)
    ? length
    : 0;
}

/** The runs of words that may be names: of companies, people, places or anything else. */
export function findNames(passage: Passage, inEnglish: boolean): Token[][] {
  const { tokens } = passage;
  const names: Token[][] = [];
  for (let position = 0; position < tokens.length;) {
    const knownLength = knownLengthAt(passage, position) || subjectLengthAt(passage, position);
    if (knownLength === 0 && !canStartName(passage, position)) {
      position++;
      continue;
    }
    const name = tokens.slice(position, position + Math.max(knownLength, 1));
    for (position += name.length; name.length <= MAX_NAME_WORDS;) {
      const [token, next] = [tokens[position], tokens[position + 1]];
      if (!token || (name.at(-1)?.form === "'s" && !isEnding(token))) break;
      if (!inEnglish && !(token.hasCapital && isEnding(token))) break;
      if (next && joinsName(name, token, next)) name.push(token, next);
      else if (continuesName(passage, name, token)) name.push(token);
      else break;
      position += name.at(-1) === token ? 1 : 2;
    }
    names.push(knownLength > 0 ? name : withoutLeadIn(name));
  }
  return names;
}
