import { lineOf, type Passage, type Token } from '../tagging/tokens';
import {
  isKnownAcronym,
  knownCompany,
  startKnownName,
  startsKnownName,
  type KnownCompany,
} from './known-companies';
import { WORDS } from './lexicon';
import {
  isAcronym,
  isBrandSpelling,
  isCoined,
  isEnding,
  isFirmEnding,
  isGeneric,
  isLegalForm,
  isPlace,
} from './word-kinds';

const CENTRAL_BANK =
  /^(?:(?:reserve|national|people 's) )?bank of (?:england|japan|canada|korea|france|italy|spain|mexico|israel|russia|thailand)$|^(?:world|national) bank$|\b(?:central|reserve) bank\b/;

/** A certificate, and two tax statuses. */
const KIND_OF_FIRM = /^[bcs] corp(?:oration)?$/;

/** A ministry, a court, a central bank, or a well-known name of something that is no company. */
export function isPublicBody(name: Token[]): boolean {
  const line = lineOf(name);
  if (CENTRAL_BANK.test(line) || (WORDS.institution.has(name[0]?.form ?? '') && name[1]?.form === 'of'))
    return true;
  if (name.length > 1 && name.slice(-1).every(isEnding)) return false;
  return name.some(({ form }) => WORDS.institution.has(form) || WORDS['not-a-company'].has(form));
}

/** A public body, a place or an occasion. */
export function isSomethingElse(name: Token[]): boolean {
  if (isPublicBody(name) || isPlace(name) || name.every((token) => isPlace([token]))) return true;
  return !name.slice(-1).every(isEnding) && name.some(({ form }) => WORDS.landmark.has(form));
}

export const looksLikePerson = (name: Token[]) =>
  name.length <= 3 &&
  !name.some(isEnding) &&
  (WORDS['first-name'].has(name[0]?.form ?? '') ||
    (name.length > 1 && WORDS.surname.has(name.at(-1)?.form ?? '')));

/** A name that a list has. */
function pointsIfKnown(
  passage: Passage,
  name: Token[],
  known: KnownCompany,
  isMarked: boolean,
): number | undefined {
  const [first] = name;
  if (!first || isPlace(name)) return undefined;
  if (name.length > 1) return isMarked || known.isFamous ? 4 : 2;
  if (isSomethingElse(name) || isEnding(first)) return undefined;
  const isPersonsName = WORDS['first-name'].has(first.form) || WORDS.surname.has(first.form);
  if (known.isFamous) return isMarked ? 3 : isGeneric(first) ? 1 : 2;
  if (isPersonsName) return 1;
  if (!isCoined(first)) return undefined;
  return isAcronym(first, passage) && first.text.length < 4 ? 2 : 3;
}

/** The points that a name earns by its own words. Undefined when no sign can make it a company. */
export function pointsForWords(passage: Passage, name: Token[], key: string): number | undefined {
  const [first, last] = [name[0], name.at(-1)];
  if (!first || !last || KIND_OF_FIRM.test(lineOf(name))) return undefined;
  const hasCoinedWord = name.some(isCoined);
  const isSpelledAsName = name.some((token) => token.isCapitalChosen || isAcronym(token, passage));
  const isMarked = hasCoinedWord || isSpelledAsName;
  if (name.length > 1 && isLegalForm(last) && (isMarked || last.form.length < 5)) return 4;

  const known = knownCompany(key);
  const pointsFromList = known && pointsIfKnown(passage, name, known, isMarked);
  if (pointsFromList !== undefined) return pointsFromList;
  if (isSomethingElse(name) || looksLikePerson(name) || name.every(isEnding)) return undefined;
  if (name.length === 1 && isAcronym(first, passage) && isKnownAcronym(first.text)) return 2;

  const isVague = name.every((token) => isGeneric(token) || isEnding(token) || isPlace([token]));
  const isFirm =
    isFirmEnding(last) || first.form === 'bank' || (name.length === 2 && startKnownName(first, last));
  if (name.length > 1 && isSpelledAsName && isFirm) return isVague ? 2 : 3;
  const endsAsCompany = name.length > 1 && isEnding(last);
  if (hasCoinedWord) {
    const startsAsKnown = startsKnownName(first.form) && !WORDS.surname.has(first.form);
    if (endsAsCompany || name.slice(1).some(isEnding)) return startsAsKnown && isSpelledAsName ? 3 : 2;
    return startsAsKnown ? 2 : name.some(isBrandSpelling) ? 1.5 : 1;
  }
  if (isSpelledAsName) return endsAsCompany ? 2 : isVague ? 0 : 1;
  return isVague || (name.length === 1 && first.form.endsWith('ly'))
    ? undefined
    : Number(known !== undefined);
}
