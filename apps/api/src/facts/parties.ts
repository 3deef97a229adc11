import { COMPANY_NAME_LENGTH } from '@investor-network/contract/events';
import {
  COMPANY_POINTS,
  isLegalForm,
  isSomethingElse,
  looksLikePerson,
  toCompany,
  type Candidate,
} from './companies';
import { knownCompany } from './known-companies';
import { WORDS } from './lexicon';
import {
  isAcronym,
  isBrandSpelling,
  isCoined,
  isDescription,
  isEnding,
  isGeneric,
  isNeverInName,
  isPlace,
} from './names';
import { lineOf, type Passage, type Token } from './tokens';

/** A company that takes part in an event. */
export interface Party extends Candidate {
  /** More than its place in the sentence says that it is a company: a description, a coined word or a list. */
  isSure: boolean;
  /** The sentence calls it a company, or it is famous. */
  isDescribed: boolean;
}

const MAX_WORDS = 6;
const OBJECT_END =
  /^(?:for|in|to|from|as|with|at|amid|after|ahead|over|via|through|by|on|and|that|which|following|despite|under|worth|valued|valuing|reportedly|creating|expanding|adding|marking|-sources?|[,.:;(|–—…-])$/;

/** The parts of a headline that a pattern's named groups cover. The pattern needs the `d` flag. */
export function matchParts(
  tokens: Token[],
  line: string,
  pattern: RegExp,
): Record<string, Token[]> | undefined {
  const groups = pattern.exec(line)?.indices?.groups;
  if (!groups) return undefined;
  const positionAt = (offset: number) => line.slice(0, offset).split(' ').length - 1;
  return Object.fromEntries(
    Object.entries(groups).map(([name, [start, end] = [0, 0]]) => [
      name,
      start === end ? [] : tokens.slice(positionAt(start), positionAt(end - 1) + 1),
    ]),
  );
}

function toParty(passage: Passage, name: Token[], isDescribed: boolean): Party | undefined {
  if (name.length === 0 || name.length > MAX_WORDS + 2) return undefined;
  const company = { ...toCompany(passage, name), tokens: name, points: COMPANY_POINTS };
  const { min, max } = COMPANY_NAME_LENGTH;
  if (company.name.length < min || company.mention.length > max || !company.key) return undefined;
  const known = knownCompany(company.key);
  if (isDescribed || known?.isFamous)
    return isPlace(name) && !isDescribed ? undefined : { ...company, isSure: true, isDescribed: true };
  if (!known && isSomethingElse(name)) return undefined;

  const isTelling = (token: Token) => isCoined(token) || isBrandSpelling(token);
  const isVague = (token: Token) =>
    isGeneric(token) || isPlace([token]) || isNeverInName(token) || token.kind !== 'word';
  const last = name.at(-1);
  const endsAsCompany =
    name.length > 1 && !!last && isEnding(last) && (last.isCapitalChosen || !isDescription(last));
  if (name.every(isVague) && !endsAsCompany && !known) return undefined;
  const isSpelledAsName = name.some((token) => token.isCapitalChosen || isAcronym(token, passage));
  return {
    ...company,
    isDescribed: false,
    isSure: !looksLikePerson(name) && (name.some(isTelling) || isSpelledAsName || endsAsCompany),
  };
}

/** Whether a token is part of the name that goes on with `rest`. */
function belongsToName(passage: Passage, token: Token, before: Token | undefined, rest: Token[]): boolean {
  if (token.form === '&' || token.form === '!') return true;
  if (token.form === "'s") return rest.every(isEnding) && !!before?.hasCapital;
  if (token.form === 'of') return /^(?:bank|corporation)$/.test(before?.form ?? '');
  if (token.kind !== 'word') return false;
  if (!token.hasCapital) return rest.length === 0 && isCoined(token) && !WORDS.asset.has(token.form);
  if (WORDS.function.has(token.form) && !token.isCapitalChosen && !isAcronym(token, passage)) {
    return (
      !before && rest.length > 0 && !/^(?:the|an?|why|how|will|should|is|after|as|now)$/.test(token.form)
    );
  }
  if (token.isCapitalChosen || rest.every(isEnding)) return true;
  return !isDescription(token) && !WORDS.verb.has(token.form) && !WORDS.title.has(token.form);
}

/** The name that ends a phrase, without its description: "Võrk Labs" of "Estonian grid software maker Võrk Labs". */
export function partyEnding(passage: Passage, phrase: Token[]): Party | undefined {
  const tokens = phrase.filter(
    ({ kind, form }, position) =>
      kind !== 'ticker' &&
      !/^["“”‘’']$/.test(form) &&
      !(form === ',' && phrase[position + 1] && phrase.slice(position + 1).every(isLegalForm)),
  );
  let start = tokens.length;
  for (let token = tokens[start - 1]; token; token = tokens[start - 1]) {
    if (!belongsToName(passage, token, tokens[start - 2], tokens.slice(start))) break;
    start--;
  }
  const before = tokens[start - 1];
  let name = tokens.slice(start);
  const isDescribed = !!before && (isDescription(before) || /^-(?:based|backed|owned)$/.test(before.form));

  // Where capitals prove nothing, words that say what a company does or where it is may still stand before its name.
  const firstCoined = name.findIndex((token) => isCoined(token) || isBrandSpelling(token));
  const leadIn = name.slice(0, Math.max(firstCoined, 0));
  const isLeadIn = (token: Token) => isPlace([token]) || (!token.isCapitalChosen && isGeneric(token));
  const isKnown = knownCompany(toCompany(passage, name).key);
  const isInsideClause = passage.style !== 'sentence' && !!before && before.kind === 'word' && !isDescribed;
  if (!isKnown && (leadIn.every(isLeadIn) || isPlace(leadIn) || leadIn.length > 2 || isInsideClause)) {
    name = name.slice(leadIn.length);
  }
  if (isInsideClause && firstCoined < 0 && !isKnown && before.form !== 'the') return undefined;
  if (name.length > MAX_WORDS || (name.length > 0 && name.every(isEnding))) return undefined;
  return toParty(passage, name, isDescribed && !name.every(isGeneric));
}

/** The company that a verb's subject names. It may be followed by a description between commas. */
export function subjectParty(passage: Passage, subject: Token[]): Party | undefined {
  const comma = subject.findIndex(
    ({ form }, position) => form === ',' && !subject.slice(position + 1, position + 2).some(isLegalForm),
  );
  const isIntroduced = /^, (?:an?|the|which) /.test(lineOf(subject.slice(comma, comma + 3)));
  if (comma > 0 && (isIntroduced || subject.at(-1)?.form === ',')) {
    const bracket = subject.findIndex(({ form }) => form === '(');
    const head = subject.slice(0, bracket > 0 && bracket < comma ? bracket : comma);
    const isBareName =
      head.length <= MAX_WORDS &&
      !head
        .slice(0, -1)
        .some(
          (token) =>
            (token.kind === 'mark' && token.form !== '&') ||
            (isDescription(token) && !token.isCapitalChosen && !token.hasCapital),
        );
    if (isIntroduced && isBareName && passage.style === 'sentence') return toParty(passage, head, true);
    return partyEnding(passage, head);
  }
  const isPart = /^(?:unit|arm|subsidiary|affiliate)$/.test(subject.at(-1)?.form ?? '');
  return partyEnding(passage, isPart ? subject.slice(0, -1) : subject);
}

/** The company that a verb's object names, which runs to the next preposition, mark or verb. */
export function objectParty(passage: Passage, object: Token[]): Party | undefined {
  const endsAt = (from: number) => {
    const end = object.findIndex(
      (token, position) =>
        position > from &&
        (OBJECT_END.test(token.form) ||
          (token.form === 'of' &&
            !/^(?:bank|corporation|maker|provider|owner)$/.test(object[position - 1]?.form ?? '')) ||
          (WORDS.verb.has(token.form) &&
            !token.isCapitalChosen &&
            !isEnding(token) &&
            !isDescription(object[position - 1] ?? token))),
    );
    return end < 0 ? object.length : end;
  };
  let end = endsAt(0);
  // "and" may be inside the description: "mobile and web analytics firm Kosha".
  if (
    object[end]?.form === 'and' &&
    !object.slice(0, end).some(isCoined) &&
    object.slice(end, endsAt(end)).some(isDescription)
  ) {
    end = endsAt(end);
  }
  const phrase = object.slice(0, end);
  const [first, last] = [phrase[0], phrase.at(-1)];
  if (!first || !last || (first.kind !== 'word' && first.kind !== 'mark')) return undefined;
  const isAsset =
    WORDS.asset.has(last.form) && !(isEnding(last) && (last.isCapitalChosen || isLegalForm(last)));
  return isAsset || phrase.some(({ form }) => /^(?:stakes?|shares|back)$/.test(form))
    ? undefined
    : partyEnding(passage, phrase);
}
