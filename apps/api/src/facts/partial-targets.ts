import { writtenOf, type Passage, type Token } from '../tagging/tokens';
import { COMPANY_POINTS, isFitName, toCompany } from './companies';
import { WORDS } from './lexicon';
import { isDemonym, isFirmEnding, isGeneric, isKindOfActor, isPlace } from './word-kinds';
import { objectParty, objectPhrase } from './objects';
import { partyEnding, type Party } from './parties';

// When less than a whole company is bought, the target says so: "Norvik stake", "Norvik's cable unit".

export interface Target {
  name: string;
  /** The company that it is, or is part of. */
  party?: Party;
}

const MAX_PROPERTY_WORDS = 4;
const UNNAMED = /^(?:additional|advanced|new|certain|second|another|exclusive|rare)$/;

/** "A minority stake in Norvik", "4.5 million shares in Norvik". */
export function stakeIn(passage: Passage, object: Token[]): Target | undefined {
  const stake = object.slice(0, 5).findIndex(({ form }) => /^(?:stake|interest|shares)$/.test(form));
  const isBuyback = object.slice(0, stake).some(({ form }) => /^(?:back|own|its)$/.test(form));
  const party =
    stake >= 0 &&
    !isBuyback &&
    object[stake + 1]?.form === 'in' &&
    objectParty(passage, object.slice(stake + 2));
  return party && (party.isSure || party.tokens.length > 1)
    ? { name: `${party.name} stake`, party }
    : undefined;
}

/** The name that opens "Norvik's cable" or "Norvik engineering". */
function ownerBefore(passage: Passage, words: Token[]): Party | undefined {
  const possessive = words.findLastIndex(({ form }) => form === "'s");
  const firstPlain = words.findIndex(
    (token, position) => words[position - 1]?.hasCapital && !token.hasCapital,
  );
  const named = words.slice(
    0,
    [possessive, firstPlain].find((end) => end > 0),
  );
  const isDescription =
    possessive < 0 &&
    named.some((token) => isPlace([token]) || isGeneric(token) || /^(?:its|their)$/.test(token.form));
  return isDescription ? undefined : partyEnding(passage, named);
}

/** "A unit of Norvik", "Norvik's cable unit", or the "cable unit" that Norvik sells. */
export function partOfCompany(
  passage: Passage,
  object: Token[],
  seller: Party | undefined,
): Target | undefined {
  const phrase = objectPhrase(object);
  const part = phrase.at(-1);
  if (!part || !WORDS.part.has(part.form)) return undefined;
  const [link, ...rest] = object.slice(object.indexOf(part) + 1);
  const owner = ownerBefore(passage, phrase.slice(0, -1));
  if (owner?.isSure)
    return {
      name: writtenOf(passage, phrase.slice(phrase.findIndex((token) => token === owner.tokens[0]))),
      party: owner,
    };
  const named = /^(?:of|from)$/.test(link?.form ?? '') ? objectParty(passage, rest) : undefined;
  const party = named && (named.isSure || named.tokens.length > 1) ? named : seller;
  return party && { name: `${party.name} ${part.form}`, party };
}

/** A farm, a mine or a hotel with a name of its own. It is no company. */
export function namedProperty(passage: Passage, object: Token[]): Target | undefined {
  const phrase = objectPhrase(object[0]?.kind === 'money' ? object.slice(1) : object);
  const isNamed =
    phrase.every(
      ({ hasCapital, kind }, position) =>
        hasCapital || kind === 'mark' || (kind === 'number' && position === 0),
    ) && !phrase.some((token) => isDemonym(token) || UNNAMED.test(token.form));
  const isProperty = WORDS.property.has(phrase.at(-1)?.form ?? '');
  const fits =
    phrase.length > 1 && phrase.filter(({ hasCapital }) => hasCapital).length <= MAX_PROPERTY_WORDS;
  return isNamed && isProperty && fits ? { name: writtenOf(passage, phrase) } : undefined;
}

/** After "acquires", a few ordinary words with capitals are a name too, unless they end in a kind of thing: "Village Nurseries". */
export function plainName(passage: Passage, object: Token[]): Target | undefined {
  const phrase = objectPhrase(object);
  const [first, last] = [phrase[0], phrase.at(-1)];
  if (!first || !last || phrase.length < 2 || phrase.length > MAX_PROPERTY_WORDS) return undefined;
  const isName =
    phrase.every(({ hasCapital, form }) => hasCapital && !WORDS.function.has(form) && !UNNAMED.test(form)) &&
    !isDemonym(first) &&
    !isPlace(phrase) &&
    (isFirmEnding(last) || !isKindOfActor(last)) &&
    !WORDS.asset.has(last.form);
  const party = isName && { ...toCompany(passage, phrase), tokens: phrase, points: COMPANY_POINTS };
  return party && isFitName(party)
    ? { name: party.name, party: { ...party, isSure: false, isDescribed: false } }
    : undefined;
}
