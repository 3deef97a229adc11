import { lineOf, type Passage, type Token } from '../tagging/tokens';
import { knownCompany } from './known-companies';
import { isDictionaryWord, places, trades, WORDS } from './lexicon';

const PERIOD = /^(?:q[1-4]|[1-4]q|h[12]|fy)(?:fy)?[\d'-]*$/;

export const isLegalForm = ({ form }: Token) => WORDS['legal-form'].has(form);

export const isFirmEnding = (token: Token) =>
  WORDS['firm-ending'].has(token.form) || WORDS['optional-ending'].has(token.form) || isLegalForm(token);

export const isEnding = (token: Token) => WORDS.ending.has(token.form) || isFirmEnding(token);

export const isPlace = (tokens: Token[]) => places().has(lineOf(tokens).replaceAll('-', ' '));

/** "German", "Dutch". A city or province often starts a company's name, and these seldom do. */
export const isDemonym = (token: Token) =>
  isPlace([token]) && /(?:an|ese|ish|ch|ss|eli|udi|ati|ani|ic)$/.test(token.form);

export const isDescription = ({ form }: Token) => WORDS.description.has(form) || /.-?maker$/.test(form);

function isListedIn(list: { has(word: string): boolean }, { form }: Token): boolean {
  if (list.has(form)) return true;
  return form.endsWith('s') && list.has(form.endsWith('ies') ? `${form.slice(0, -3)}y` : form.slice(0, -1));
}

/** "Government", "startups", "giant". */
export const isKindOfActor = (token: Token) =>
  isListedIn(WORDS.actor, token) || isListedIn(WORDS.description, token);

/** A kind of actor or a line of business. */
export const isGeneric = (token: Token) =>
  isKindOfActor(token) || WORDS.vague.has(token.form) || isListedIn(trades(), token);

export const isAcronym = ({ text }: Token, { style }: Passage) =>
  style !== 'caps' && text.length > 1 && text === text.toUpperCase();

/** "PayU", "eBay", "JD.com", "Radian6": spelled as only a brand is. */
export const isBrandSpelling = ({ text }: Token) =>
  /\p{Ll}\p{Lu}|\p{L}\.(?:com|io|ai|co)$|^\p{Lu}\p{Ll}+\d+$|^\p{Lu}{2,}\p{Ll}{2}/u.test(text) &&
  !/^Ma?c\p{Lu}/u.test(text);

export const isNeverInName = ({ form }: Token) =>
  WORDS['not-a-name'].has(form) ||
  PERIOD.test(form) ||
  (form.includes('-') && form.split('-').every((part) => WORDS['not-a-name'].has(part)));

/** Neither an ordinary word, nor a place, nor an abbreviation such as "CEO". */
export const isCoined = (token: Token) =>
  token.kind === 'word' &&
  !isDictionaryWord(token.form) &&
  token.form.length > 1 &&
  !isNeverInName(token) &&
  !WORDS.function.has(token.form) &&
  !isEnding(token) &&
  !isGeneric(token) &&
  !isPlace([token]);

/** A word that can hardly be anything but a name. */
export const isTelling = (token: Token) => isCoined(token) || isBrandSpelling(token);

/** An ordinary word owns nothing in a headline, so it is part of the name: "Men's Wearhouse". */
export const isOwnerInName = (token: Token) =>
  (isDictionaryWord(token.form) || WORDS['first-name'].has(token.form)) &&
  !isGeneric(token) &&
  !isPlace([token]) &&
  !knownCompany(token.form)?.isFamous &&
  !WORDS.function.has(token.form) &&
  !/^(?:today|week|year)$/.test(token.form);

/** The dot of an initial does not end a name: "B. Riley". */
export const isInitial = ({ form, end }: Token, { text }: Passage) => form.length === 1 && text[end] === '.';

/** "Casa do Adubo", "Van der Berg". */
export const isParticle = ({ text }: Token) => /^(?:de|del|do|da|di|du|van|von|der|la|le)$/.test(text);

/** Judged by the small words, and by those without a capital, which are no names. */
export function isEnglish({ tokens }: Passage): boolean {
  const count = (list: ReadonlySet<string>) =>
    tokens.filter(({ form }) => form.length > 1 && list.has(form)).length;
  if (count(WORDS.foreign) > count(WORDS.function)) return false;
  const plain = tokens.filter(({ kind, hasCapital }) => kind === 'word' && !hasCapital);
  return (
    plain.length < 2 ||
    plain.filter(({ form }) => form.length > 1 && isDictionaryWord(form)).length >= plain.length * 0.55
  );
}
