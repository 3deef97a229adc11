import { lineOf, type Passage, type Token } from '../tagging/tokens';
import { COMPANY_POINTS, isFitName, toCompany, type Candidate } from './companies';
import { knownCompany } from './known-companies';
import { WORDS } from './lexicon';
import { isPublicBody, isSomethingElse, looksLikePerson } from './name-points';
import {
  isAcronym,
  isCoined,
  isDemonym,
  isDescription,
  isEnding,
  isFirmEnding,
  isGeneric,
  isInitial,
  isKindOfActor,
  isLegalForm,
  isNeverInName,
  isOwnAct,
  isOwnerInName,
  isParticle,
  isPlace,
  isTelling,
} from './word-kinds';

/** A company that takes part in an event. */
export interface Party extends Candidate {
  /** More than its place in the sentence says that it is a company, such as a coined word or a chosen capital. */
  isSure: boolean;
  /** The sentence calls it a company, or it is famous. */
  isDescribed: boolean;
}

const MAX_WORDS = 6;
const QUOTE = /^["“”‘’']$/;
const DESCRIBING_PARTICIPLE = /^-?(?:based|backed|owned|listed)$/;
const OPENS_CLAUSE = /^(?:the|an?|why|how|will|should|is|after|as|now|meanwhile|finally|and|but|so|yes)$/;

const isVague = (token: Token) =>
  isGeneric(token) || isPlace([token]) || isNeverInName(token) || token.kind !== 'word';

/** Several words may make a name though each is vague alone: "First Cobalt", "Wind River". */
function namesNoCompany(name: Token[], endsAsCompany: boolean): boolean {
  if (name.length === 1) return isSomethingElse(name) || name.every(isVague);
  const doubted = name.some(isTelling)
    ? name.slice(-1)
    : name.filter((token) => !token.isCapitalChosen || token === name.at(-1));
  return isPublicBody(name) || (!endsAsCompany && doubted.some(isKindOfActor));
}

function toParty(passage: Passage, name: Token[], isDescribed: boolean): Party | undefined {
  const last = name.at(-1);
  if (!last || name.length > MAX_WORDS) return undefined;
  const company = { ...toCompany(passage, name), tokens: name, points: COMPANY_POINTS };
  if (!isFitName(company)) return undefined;
  if (isPlace(name.filter((token) => !isLegalForm(token))) && !isDescribed) return undefined;
  const known = knownCompany(company.key);
  if (isDescribed || known?.isFamous) return { ...company, isSure: true, isDescribed: true };

  const endsAsCompany =
    name.length > 1 &&
    isEnding(last) &&
    (last.isCapitalChosen || isFirmEnding(last) || !isDescription(last) || name.some(isTelling));
  if (!known && namesNoCompany(name, endsAsCompany)) return undefined;
  const isSpelledAsName = name.some((token) => token.isCapitalChosen || isAcronym(token, passage));
  const isSure =
    !looksLikePerson(name) && (!!known || name.some(isTelling) || isSpelledAsName || endsAsCompany);
  return { ...company, isSure, isDescribed: false };
}

/** Whether a token is part of the name that goes on with `rest`. */
function belongsToName(passage: Passage, token: Token, before: Token | undefined, rest: Token[]): boolean {
  const { kind, form } = token;
  if (form === '&' || form === '!' || (form === 'and' && rest[0]?.form === 'co')) return true;
  if (form === "'s")
    return !!before?.hasCapital && ((rest.every(isEnding) && !isPlace([before])) || isOwnerInName(before));
  if (isParticle(token)) return !!before?.hasCapital && rest.length > 0;
  if (form === 'of') return /^(?:bank|corporation)$/.test(before?.form ?? '');
  if (kind === 'number')
    return !before && rest.length > 0 && /^\d{1,3}$/.test(token.text) && rest.some(isLegalForm);
  if (kind !== 'word') return false;
  if (!token.hasCapital)
    return rest.length === 0 && (isLegalForm(token) || (isCoined(token) && !WORDS.asset.has(form)));
  if (
    token.isCapitalChosen ||
    isAcronym(token, passage) ||
    isInitial(token, passage) ||
    rest[0]?.form === 'of'
  )
    return true;
  if (form === 'one' && before?.hasCapital && !WORDS.function.has(before.form)) return true;
  if (WORDS.function.has(form)) return !before && rest.length > 0 && !OPENS_CLAUSE.test(form);
  if (WORDS.verb.has(form) && !isEnding(token)) return false;
  const isOnlyEnding = rest.every(isEnding);
  return (
    isOnlyEnding ||
    !(
      isDescription(token) ||
      DESCRIBING_PARTICIPLE.test(form) ||
      (WORDS.title.has(form) && form !== 'general')
    )
  );
}

/** Where capitals prove nothing, words that say what a company does or where it is may still stand before its name. */
function withoutLeadIn(passage: Passage, name: Token[], isInsideClause: boolean): Token[] {
  if (
    (name.length < 2 && !isInsideClause) ||
    name[1]?.form === "'s" ||
    knownCompany(toCompany(passage, name).key)
  )
    return name;
  const famous = name.findLastIndex(({ form }) => knownCompany(form)?.isFamous);
  if (isInsideClause && famous >= 0) return name.slice(famous);
  const firstTelling = name.findIndex(isTelling);
  if (firstTelling < 0) return isInsideClause ? [] : name;
  const leadIn = name.slice(0, firstTelling);
  const describes = (token: Token) =>
    isDemonym(token) || (!token.isCapitalChosen && isGeneric(token) && !WORDS.vague.has(token.form));
  const describesIt =
    leadIn.length > (leadIn.some(describes) && leadIn[1]?.form !== 'of' ? 1 : 2) || leadIn.every(describes);
  return describesIt || isInsideClause ? name.slice(firstTelling) : name;
}

/** The name that ends a phrase, without its description: "Võrk Labs" of "Estonian grid software maker Võrk Labs". */
export function partyEnding(passage: Passage, phrase: Token[]): Party | undefined {
  const tokens = phrase.filter(
    ({ kind, form }, position) =>
      kind !== 'ticker' &&
      !QUOTE.test(form) &&
      !(form === ',' && phrase.slice(position + 1).every(isLegalForm)),
  );
  const isWholeName =
    tokens.length > 1 &&
    tokens.length <= MAX_WORDS &&
    tokens.every(({ hasCapital, form }) => hasCapital || form === "'s" || form === '&');
  if (isWholeName && knownCompany(toCompany(passage, tokens).key)) return toParty(passage, tokens, false);
  let start = tokens.length;
  for (let token = tokens[start - 1]; token; token = tokens[start - 1]) {
    if (!belongsToName(passage, token, tokens[start - 2], tokens.slice(start))) break;
    start--;
  }
  const before = tokens[start - 1];
  const isDescribed = !!before && (isDescription(before) || DESCRIBING_PARTICIPLE.test(before.form));
  const isInsideClause =
    passage.style !== 'sentence' &&
    before?.kind === 'word' &&
    !isDescribed &&
    (start > 1 || !OPENS_CLAUSE.test(before.form));
  const name = withoutLeadIn(passage, tokens.slice(start), isInsideClause);
  if (name.every(isEnding) && !(name.length > 2 && name.some(isLegalForm))) return undefined;
  return toParty(passage, name, isDescribed && !name.every(isVague));
}

/** The company that a verb's subject names. It may be followed by a description between commas. */
export function subjectParty(passage: Passage, subject: Token[]): Party | undefined {
  const comma = subject.findIndex(
    ({ form }, position) => form === ',' && !subject.slice(position + 1, position + 2).some(isLegalForm),
  );
  const isIntroduced = /^, (?:an?|the|which) /.test(lineOf(subject.slice(comma, comma + 3)));
  if (comma > 0 && (isIntroduced || subject.at(-1)?.form === ',')) {
    const head = subject.slice(
      0,
      subject.findIndex(({ form }, position) => (form === '(' && position > 0) || position === comma),
    );
    // Before ", a maker of", whatever stands there is the name, however it is spelled.
    const isBareName = !head.some(
      ({ kind, form, hasCapital }, position) =>
        position < head.length - 1 &&
        (form === "'s" ||
          DESCRIBING_PARTICIPLE.test(form) ||
          (kind === 'word' && !hasCapital && WORDS.description.has(form))),
    );
    const isClause = /^(?:after|amid|as|despite|in|with|for) /.test(lineOf(head));
    const isNamed = isIntroduced && isBareName && !isClause && passage.style === 'sentence';
    // "Norvik takes on Arden, buys Halden".
    const verb = head.findIndex((token, position) => position > 0 && isOwnAct(token) && !isEnding(token));
    return (
      (isNamed ? toParty(passage, head, true) : undefined) ??
      partyEnding(passage, verb > 0 ? head.slice(0, verb) : head)
    );
  }
  const isPart = /^(?:unit|arm|subsidiary|affiliate|board)$/.test(subject.at(-1)?.form ?? '');
  return partyEnding(passage, isPart ? subject.slice(0, subject.at(-2)?.form === "'s" ? -2 : -1) : subject);
}
