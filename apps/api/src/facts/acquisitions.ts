import { COMPANY_NAME_LENGTH } from '@investor-network/contract/events';
import { lineOf, type Passage } from '../tagging/tokens';
import { PATTERNS } from './acquisition-patterns';
import { amountIn } from './figures';
import { looksLikePerson } from './name-points';
import { objectParty } from './objects';
import { partyEnding, subjectParty, type Party } from './parties';
import { namedProperty, partOfCompany, plainName, stakeIn, type Target } from './partial-targets';
import { matchParts, type Clause, type Parts } from './patterns';

/** Before "to buy", these make it a wish, an offer or advice. */
const NOT_AGREED =
  /\b(?:talks?|offers?|bids?|plans?|proposal|proposes|seeks?|wants?|looks?|looking|aims?|hopes?|tries|tried|fail(?:s|ed)|moves?|vies|close|closer|nears?|nearing|set|poised|ready|about|likely|expected|expects|intends|intent|option|rights?|may|might|could|would|should|not|won't|never|almost|nearly|urged?s?|stocks|reasons?|time|upgraded|downgraded|race|chance)\b/;
/** A person also buys a house, and a club a player. These words are kept for companies. */
const ONLY_OF_COMPANIES = /\b(?:acqui|takeover|buyout|private\b)/;
const TAKES_A_POST =
  /\btak\w+ over .*\bas (?:\S+ )?(?:ceo|cfo|chief|chair\w*|head|boss|president|director)\b/;
/** A fund's dealings: "sells Norvik, buys Halden". */
const TRADES_SHARES = /\b(?:sells|trims|dumps|sheds|exits) \S+(?: \S+)? (?:,|and) buys\b/;

const isPrice = (before: string, after: string) =>
  /\b(?:for|in|worth|at|pays?|paid|paying|spends)\b/.test(before) ||
  /\b(?:deal|acquisition|purchase|takeover|buyout|sale|offer|bid|battle)\b/.test(after);

function partyOf(passage: Passage, parts: Parts, role: 'buyer' | 'target' | 'seller'): Party | undefined {
  const [subject, object] = [parts[`${role}Subject`], parts[`${role}Object`]];
  if (!subject)
    return object ? objectParty(passage, object) : partyEnding(passage, parts[`${role}Owner`] ?? []);
  const ending = subject.at(-1)?.form === ',' ? [] : subject.slice(1).slice(-3);
  const isHedged = NOT_AGREED.test(lineOf(ending.filter((token) => !token.isCapitalChosen)));
  return isHedged ? undefined : subjectParty(passage, subject);
}

function targetOf(
  passage: Passage,
  parts: Parts,
  isAcquired: boolean,
  hasPrice: boolean,
): Target | undefined {
  const party = partyOf(passage, parts, 'target');
  const isMinority = (parts.share?.[0]?.value ?? 100) <= 50;
  if (party) return { name: isMinority ? `${party.name} stake` : party.name, party };
  const object = parts.targetObject ?? [];
  return (
    stakeIn(passage, object) ??
    partOfCompany(passage, object, partyOf(passage, parts, 'seller')) ??
    (isAcquired || hasPrice ? namedProperty(passage, object) : undefined) ??
    (isAcquired ? plainName(passage, object) : undefined)
  );
}

export function readAcquisition(passage: Passage, clause: Clause) {
  if (TAKES_A_POST.test(clause.line) || TRADES_SHARES.test(clause.line)) return undefined;
  const isAcquired = ONLY_OF_COMPANIES.test(clause.line);
  const figures = amountIn(clause.tokens, isPrice);
  for (const candidate of PATTERNS) {
    const parts = matchParts(clause, candidate);
    if (!parts) continue;
    const buyer = partyOf(passage, parts, 'buyer');
    const target = buyer && targetOf(passage, parts, isAcquired, figures.amount !== null);
    if (!buyer || !target || buyer.key === target.party?.key || target.name.length > COMPANY_NAME_LENGTH.max)
      continue;

    const standsOut = buyer.tokens.length > 1 || buyer.tokens[0] === clause.tokens[0];
    const isAcquirer = isAcquired && standsOut && !looksLikePerson(buyer.tokens);
    const signs = [buyer.isSure || isAcquirer, target.party?.isSure, isAcquired, figures.amount !== null];
    if (signs.filter(Boolean).length < 2 && !(buyer.isDescribed && /\bbuys\b/.test(clause.line))) continue;
    return {
      event: { type: 'acquisition' as const, buyer: buyer.name, target: target.name, ...figures },
      parties: target.party ? [buyer, target.party] : [buyer],
    };
  }
  return undefined;
}
