import type { NewsEvent } from '@investor-network/contract/events';
import { readAcquisition } from './acquisitions';
import type { Party } from './parties';
import { readFunding } from './funding';
import { lineOf, type Passage, type Token } from './tokens';

export interface FoundEvent {
  event: NewsEvent;
  parties: Party[];
}

const MAX_TOKENS = 80;
const MAY_BE_EVENT =
  /rais|fund|round|seed|series|invest|financ|<money>|acqui|buy|bought|purchas|tak(?:es?|en)[ -]?over|private|sells?|sold|(?:snap|scoop)/;

/** Talks, rumours and questions, wherever in the headline they are marked as such. */
const UNCONFIRMED =
  /\b(?:in (?:\w+ )?talks|rumou?r\w*|said to|sources? (?:says?|said)|reportedly (?!for|at)|is reported|allegedly|looks like|unconfirmed|denies|denied|what if)\b|^(?:sources?|reports?) :|(?:[-:,–—] (?:sources?|reports?|report says)|-sources?|\?)$/;
/** A deal that was undone, or a fact of the past that the headline only comments on. */
const UNDONE =
  /\b(?:terminat\w+|called off|calls off|collapse[sd]|falls? (?:through|apart)|fell (?:through|apart)|blocked|scrapped|abandon\w*|years? (?:ago|after))\b|^(?:why|how|when|if|should|will|could|would|can|did|is) /;

/** The parts of a headline that each say something whole: around a colon, a semicolon or a full stop. */
function clausesOf(tokens: Token[]): Token[][] {
  const clauses: Token[][] = [[]];
  for (const token of tokens) {
    if (/^[:;|]$/.test(token.form) || (token.form === '.' && tokens.length < 25)) clauses.push([]);
    else clauses.at(-1)?.push(token);
  }
  return clauses;
}

/** The funding round or acquisition that a headline states as finished or agreed. */
export function readEvent(headline: Passage): FoundEvent | undefined {
  const tokens = headline.tokens.slice(0, MAX_TOKENS);
  const line = lineOf(tokens);
  if (!MAY_BE_EVENT.test(line) || UNCONFIRMED.test(line)) return undefined;
  for (const clause of clausesOf(tokens)) {
    if (UNDONE.test(lineOf(clause))) return undefined;
    const found = readFunding(headline, clause) ?? readAcquisition(headline, clause);
    if (found) return found;
  }
  return undefined;
}
