import type { NewsEvent } from '@investor-network/contract/events';
import { readAcquisition } from './acquisitions';
import type { Party } from './parties';
import type { Clause } from './patterns';
import { readFunding } from './funding';
import { lineOf, type Passage, type Token } from '../tagging/tokens';

export interface FoundEvent {
  event: NewsEvent;
  parties: Party[];
}

const MAX_TOKENS = 80;
/** Most headlines have none of these, and skip the patterns. */
const MAY_BE_FUNDING = /rais|fund|round|seed|series|invest|financ|backing|<money>/;
const MAY_BE_ACQUISITION =
  /acqui|buy|bought|purchas|t(?:ak|ook).*(?:over|private|majority|control)|gains .*(?:majority|control)|s(?:ell|old|ale )|deal for|part of|stake in|swallow|absorb|snatch|auction|bidding|battle|startup|offload|divest|(?:snap|scoop|gobble)|<money>/;

/** Talks, rumours and questions, wherever in the headline they are marked as such. */
const UNCONFIRMED =
  /\b(?:in (?:\w+ )?talks|rumou?r\w*|said to|sources? (?:says?|said)|reportedly (?!for|at|north|around|about|over)|is reported|allegedly|looks like|unconfirmed|denies|denied|what if)\b|^(?:sources?|reports?) :|(?:[-:,–—] (?:sources?|reports?|report says)|-sources?|\?)$/;
/** A deal that was undone, or a fact of the past that the headline only comments on. */
const UNDONE =
  /\b(?:terminat\w+|called off|calls off|collapse[sd]|falls? (?:through|apart)|fell (?:through|apart)|blocked|scrapped|abandon\w*|years? (?:ago|after))\b|^(?:why|how|when|if|should|will|could|would|can|did|is) /;

/** Wires put a mark between a company and its news: "Norvik - to acquire Halden". */
const OPENS_WITH_VERB = /^(?:to acquire|(?:acquire|complete|raise|close|sign|agree|enter)[sd]|buys)\b/;

/** The parts of a headline that each say something whole: around a colon, a semicolon or a full stop. */
function clausesOf(tokens: Token[]): Clause[] {
  const clauses: Token[][] = [[]];
  tokens.forEach((token, position) => {
    const joinsSubject =
      /^[:–-]$/.test(token.form) && OPENS_WITH_VERB.test(lineOf(tokens.slice(position + 1, position + 3)));
    if (joinsSubject) return;
    if (/^[:;|.]$/.test(token.form)) clauses.push([]);
    else clauses.at(-1)?.push(token);
  });
  return clauses.map((some) => ({ tokens: some, line: lineOf(some) }));
}

/** The funding round or acquisition that a headline states as finished or agreed. */
export function readEvent(headline: Passage): FoundEvent | undefined {
  const tokens = headline.tokens.slice(0, MAX_TOKENS);
  const line = lineOf(tokens);
  if (UNCONFIRMED.test(line)) return undefined;
  for (const clause of clausesOf(tokens)) {
    if (UNDONE.test(clause.line)) return undefined;
    const found =
      (MAY_BE_FUNDING.test(clause.line) ? readFunding(headline, clause) : undefined) ??
      (MAY_BE_ACQUISITION.test(clause.line) ? readAcquisition(headline, clause) : undefined);
    if (found) return found;
  }
  return undefined;
}
