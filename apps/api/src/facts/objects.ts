import { lineOf, type Passage, type Token } from '../tagging/tokens';
import { toCompany } from './companies';
import { knownCompany, startKnownName } from './known-companies';
import { WORDS } from './lexicon';
import { partyEnding, type Party } from './parties';
import {
  isCoined,
  isDescription,
  isEnding,
  isFirmEnding,
  isGeneric,
  isLegalForm,
  isOrdinary,
  isTelling,
} from './word-kinds';

const PREPOSITION = /^(?:on|in|for|at|of|from|to|by|with)$/;
const OBJECT_END =
  /^(?:for|in|to|from|as|with|at|amid|after|ahead|over|via|through|by|on|and|but|that|which|will|is|following|despite|under|worth|deal|valued|valuing|reportedly|creating|expanding|adding|marking|-sources?|[,.:;(|–—…-])$/;
const OPENS_REMARK =
  /^(?:its|their|his|her|all|this|another|two|three|four|five|just|now|so|here|who|has|not|more|into)$/;
const OPENS_NOUN_PHRASE = /^(?:the|an?|its|their|plus)$/;

const mayDescribe = (word: Token) => isEnding(word) || isGeneric(word) || WORDS.asset.has(word.form);

/** Where a comma is missing, a verb may follow the name: "Halden Doubling Its Size". A description has a noun to come. */
const startsClause = (token: Token, rest: Token[]) =>
  token.hasCapital &&
  !token.isCapitalChosen &&
  /(?:ing|[^s]s)$/.test(token.form) &&
  isOrdinary(token) &&
  ![token, ...(WORDS.verb.has(token.form.replace(/ing$/, 's')) ? [] : rest.slice(0, 2))].some(mayDescribe) &&
  rest.length > 0;

function endsObject(token: Token, before: Token, rest: Token[]): boolean {
  const { form } = token;
  if (form === 'of') return !/^(?:bank|corporation|maker|provider|owner)$/.test(before.form);
  if (WORDS.verb.has(form) && !token.isCapitalChosen && !isEnding(token)) return !isDescription(before);
  if (form === '-' && before.kind === 'number') return false;
  if (OBJECT_END.test(form)) return true;
  if (before.hasCapital && isTelling(before) && startsClause(token, rest)) return true;
  if (
    before.hasCapital &&
    !isDescription(before) &&
    OPENS_REMARK.test(form) &&
    !/^\p{Lu}+$/u.test(token.text)
  )
    return true;
  // Where a comma is missing, a second clause starts straight after the name.
  const isOtherName =
    token.hasCapital && knownCompany(form)?.isFamous && !startKnownName(before, token) && !isEnding(token);
  return before.hasCapital && isTelling(before) && (OPENS_NOUN_PHRASE.test(form) || !!isOtherName);
}

/** The words of a verb's object: up to the next preposition, mark or verb. */
export function objectPhrase(object: Token[]): Token[] {
  const endAfter = (from: number) => {
    const end = object.findIndex(
      (token, position) =>
        position > from && endsObject(token, object[position - 1] ?? token, object.slice(position + 1)),
    );
    return end < 0 ? object.length : end;
  };
  const end = endAfter(0);
  // "Kosha Maker Of Tills" has its name before the description.
  const maker = object.slice(0, end).findIndex(({ form }) => form === 'of');
  if (maker > 1 && object[maker - 1]?.form === 'maker' && object.slice(0, maker).some(isTelling))
    return object.slice(0, maker);
  // "and" may be inside the description: "mobile and web analytics firm Kosha".
  const isInDescription =
    object[end]?.form === 'and' &&
    !object.slice(0, end).some(isCoined) &&
    object.slice(end, endAfter(end)).some(isDescription);
  return object.slice(object[0]?.form === 'the' ? 1 : 0, isInDescription ? endAfter(end) : end);
}

/** A description may also follow the name: "the Xoopit photo tool", "Laudamotion airline". */
function nameBeforeDescription(passage: Passage, phrase: Token[]): Party | undefined {
  const length = phrase.findIndex((token) => !isTelling(token) && !token.isCapitalChosen);
  const name = phrase.slice(0, length);
  const isFamous = knownCompany(toCompany(passage, name).key)?.isFamous;
  const isDescribed = length > 0 && phrase.length - length <= 3 && phrase.slice(-1).every(isDescription);
  const isPart = phrase.some(({ form }) => form === "'s" || WORDS.part.has(form));
  return isDescribed && !isPart && !isFamous && name.some(isTelling) ? partyEnding(passage, name) : undefined;
}

/** The company that a verb's object names. Undefined when it names goods, shares or a count of things. */
export function objectParty(passage: Passage, object: Token[]): Party | undefined {
  const phrase = objectPhrase(object);
  const [first, last] = [phrase[0], phrase.at(-1)];
  if (!first || !last || first.value !== undefined || PREPOSITION.test(first.text)) return undefined;
  if (phrase.some(({ form }) => /^(?:stakes?|shares|back|into|additional)$/.test(form))) return undefined;

  const hasLegalForm =
    /^(?:\( [^)]* \) )?(?:ltd|inc|llc|pte)\b/.test(lineOf(object.slice(phrase.length, phrase.length + 5))) ||
    isLegalForm(last);
  const isName =
    last.isCapitalChosen ||
    hasLegalForm ||
    (phrase.length > 1 && isFirmEnding(last)) ||
    (isEnding(last) && phrase.slice(-3, -2).some(isDescription)) ||
    knownCompany(toCompany(passage, phrase).key);
  const party = WORDS.asset.has(last.form) && !isName ? undefined : partyEnding(passage, phrase);
  return party ?? nameBeforeDescription(passage, phrase);
}
