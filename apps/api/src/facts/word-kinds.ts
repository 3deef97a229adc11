import { perSpelling, type Spelling } from '../tagging/spellings';
import { lineOf, type Passage, type Token } from '../tagging/tokens';
import { knownCompany } from './known-companies';
import { isDictionaryWord, places, trades, WORDS } from './lexicon';

const PERIOD = /^(?:q[1-4]|[1-4]q|h[12]|fy)(?:fy)?[\d'-]*$/;

export const isLegalForm = perSpelling(({ form }) => WORDS['legal-form'].has(form));

export const isFirmEnding = perSpelling(
  (token) =>
    WORDS['firm-ending'].has(token.form) || WORDS['optional-ending'].has(token.form) || isLegalForm(token),
);

export const isEnding = perSpelling((token) => WORDS.ending.has(token.form) || isFirmEnding(token));

export const isOrdinary = perSpelling(({ form }) => isDictionaryWord(form));

const namesPlace = (line: string) => places().has(line.replaceAll('-', ' '));
const isPlaceAlone = perSpelling(({ form }) => namesPlace(form));

export const isPlace = (words: Spelling[]) =>
  words.length === 1 ? words.every(isPlaceAlone) : namesPlace(lineOf(words));

/** "German", "Dutch". A city or province often starts a company's name, and these seldom do. */
export const isDemonym = (token: Token) =>
  isPlace([token]) && /(?:an|ese|ish|ch|ss|eli|udi|ati|ani|ic)$/.test(token.form);

export const isDescription = perSpelling(({ form }) => WORDS.description.has(form) || /.-?maker$/.test(form));

function isListedIn(list: { has(word: string): boolean }, { form }: Spelling): boolean {
  if (list.has(form)) return true;
  return form.endsWith('s') && list.has(form.endsWith('ies') ? `${form.slice(0, -3)}y` : form.slice(0, -1));
}

/** "Government", "startups", "giant". */
export const isKindOfActor = perSpelling(
  (token) => isListedIn(WORDS.actor, token) || isListedIn(WORDS.description, token),
);

/** A kind of actor or a line of business. */
export const isGeneric = perSpelling(
  (token) =>
    isKindOfActor(token) ||
    WORDS.vague.has(token.form) ||
    isListedIn(WORDS.trade, token) ||
    isListedIn(trades(), token),
);

export const isAcronym = ({ text }: Token, { style }: Passage) =>
  style !== 'caps' && text.length > 1 && text === text.toUpperCase();

/** "PayU", "eBay", "JD.com", "Radian6": spelled as only a brand is. */
export const isBrandSpelling = perSpelling(
  ({ text }) =>
    /\p{Ll}\p{Lu}|\p{L}\.(?:com|io|ai|co)$|^\p{Lu}\p{Ll}+\d+$|^\p{Lu}{2,}\p{Ll}{2}/u.test(text) &&
    !/^Ma?c\p{Lu}/u.test(text),
);

export const isNeverInName = perSpelling(
  ({ form }) =>
    WORDS['not-a-name'].has(form) ||
    PERIOD.test(form) ||
    (form.includes('-') && form.split('-').every((part) => WORDS['not-a-name'].has(part))),
);

/** Neither an ordinary word, nor a place, nor an abbreviation such as "CEO". */
export const isCoined = (token: Token) => token.kind === 'word' && isUnlisted(token);

const isUnlisted = perSpelling(
  (token) =>
    !isOrdinary(token) &&
    token.form.length > 1 &&
    !isNeverInName(token) &&
    !WORDS.function.has(token.form) &&
    !isEnding(token) &&
    !isGeneric(token) &&
    !isPlace([token]),
);

/** A word that can hardly be anything but a name. */
export const isTelling = (token: Token) => isCoined(token) || isBrandSpelling(token);

/** An ordinary word owns nothing in a headline, so it is part of the name: "Men's Wearhouse". */
export const isOwnerInName = (token: Token) =>
  (isOrdinary(token) || WORDS['first-name'].has(token.form)) &&
  !isGeneric(token) &&
  !isPlace([token]) &&
  !knownCompany(token.form)?.isFamous &&
  !WORDS.function.has(token.form) &&
  !/^(?:today|week|year)$/.test(token.form);

/** A headline's verb whose subject also does what follows. After "says", someone else may. */
export const isOwnAct = ({ form }: { form: string }) =>
  WORDS.verb.has(form) && !/^(?:says|said|sees|reports|confirms|reveals|claims)$/.test(form);

/** The dot of an initial does not end a name: "B. Riley". */
export const isInitial = ({ form, end }: Token, { text }: Passage) => form.length === 1 && text[end] === '.';

/** "Casa do Adubo", "Van der Berg". */
export const isParticle = ({ text }: Token) => /^(?:de|del|do|da|di|du|van|von|der|la|le)$/.test(text);

const isSmallEnglish = perSpelling(({ form }) => form.length > 1 && WORDS.function.has(form));
const isSmallForeign = perSpelling(({ form }) => WORDS.foreign.has(form));

/** Judged by the small words, and by those without a capital, which are no names. */
export function isEnglish({ tokens }: Passage): boolean {
  const words = tokens.filter(({ kind }) => kind === 'word');
  if (words.filter(isSmallForeign).length > words.filter(isSmallEnglish).length) return false;
  const plain = words.filter(({ hasCapital }) => !hasCapital);
  return (
    plain.length < 2 ||
    plain.filter((word) => word.form.length > 1 && isOrdinary(word)).length >= plain.length * 0.55
  );
}
