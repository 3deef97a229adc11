import { COMPANY_NAME_LENGTH } from '@investor-network/contract/events';
import { lineOf, type Passage } from '../tagging/tokens';
import { amountIn } from './figures';
import { looksLikePerson } from './name-points';
import { objectParty } from './objects';
import { partyEnding, subjectParty, type Party } from './parties';
import { namedProperty, partOfCompany, stakeIn, type Target } from './partial-targets';
import { clausePattern as pattern, matchParts, type Clause, type Parts } from './patterns';

const BUY = '(?:acquire|buy(?: out)?|purchase|take over|snap up)';
const BUYS =
  'acquires|acquired|buys(?: out)?|bought|purchases|(?:takes|took) over|(?:snaps|snapped|scoops|scooped|gobbles|snatches|buys|swallows) up|swallows|gobbles|absorbs|acqui-?hires';
const DEAL = '(?:acquisition|purchase|takeover|buyout)';
const SAYS =
  "(?:(?:says|said|announces|confirms) (?:that )?(?:it |co |unit |board )?(?:'s )?)?(?:(?:has|just|quietly|officially|successfully|formally|finally) )*";
const ADJECTIVES =
  '(?:(?:an?|the|its|into|successful|previously|announced|definitive|binding|strategic|transformative|transformational|accretive|friendly|recommended|major|merger|share|stock|asset|purchase|all-cash|all-stock|cash|planned|proposed|pending|final|regulatory|<money>) )*';
const APPROVAL =
  '(?:receives|wins|gets|secures|announces|obtains) (?:\\S+ ){0,3}(?:approvals?|nod|clearance|go-ahead|green light)';
const AGREES = `(?:agree[sd](?: ${ADJECTIVES}deal)?|(?:signs?|signed|enters?|entered|announces(?: (?:signing|execution) of)?|entry|reache[sd]|strikes|inks|seals|clinches|executes|closes|completes|finali[sz]es|in) ${ADJECTIVES}(?:agreements?|deal|pact)(?: with (?:\\S+ ){0,3}\\S+?)?|${APPROVAL}|(?:pays|paid|to pay|will pay|is paying|spends) <money>)`;
const COMPLETES = `(?:(?:complete[sd]|close[sd](?: on)?|finali[sz]e[sd]|announce[sd]|agrees(?: to| on)?|(?:(?:share|stock)holders |board )?approves?|seals|confirms|wraps up|makes|(?:expects )?to (?:complete|close)|(?:${APPROVAL}|announces receipt of approval|${AGREES})(?: from \\S+)? (?:for|of))(?: (?:the )?(?:successful )?(?:completion|closing|close) of)?)`;
const CONTROL =
  '(?:(?:an?|the) )?(?:(?:(?:majority|controlling|remaining) (?:<percent> )?(?:equity )?(?:stake|interest|share|shareholding)|(?:full |majority )?(?:control|ownership)|rest) (?:in|of) |(?:all (?:of )?)?(?:the )?(?:outstanding |common |issued )*(?:shares|securities|stock) of |(?<share><percent>) (?:of|(?:equity )?(?:stake|interest) in) )';

/** A group that ends in `Subject` stands before its verb, one in `Object` after it, and one in `Owner` before a noun. */
const PATTERNS = [
  pattern(
    `(?<targetSubject>.+?) ${SAYS}(?:${AGREES} to be |to be |will be |is being |is |was |been |gets )?(?:acquired|purchased|bought(?: out)?|taken (?:over|private)|snapped up) by (?<buyerObject>.+)`,
  ),
  pattern(
    `(?<targetSubject>.+?) (?:(?:is |to be |was )?sold|(?:sells|(?:agrees )?to sell) itself|agrees(?: to)? ${ADJECTIVES}sale) to (?<buyerObject>.+)`,
  ),
  pattern(`(?<targetSubject>.+?) (?:sells|goes) to (?<buyerObject>.+? for (?:\\S+ )?<money>.*)`),
  pattern(
    `(?<targetSubject>.+?) (?:${COMPLETES}|accepts|(?:share|stock)holders (?:approve|back)) ${ADJECTIVES}(?:${DEAL} by|(?<=accepts.*)(?:${DEAL} )?(?:offer|bid) from) (?<buyerObject>.+)`,
  ),
  pattern(
    `(?<buyerSubject>.+?) ${SAYS}(?:${BUYS}|(?:${AGREES} to|to|will) ${BUY}|is (?:buying|acquiring)) ${CONTROL}?(?<targetObject>.+)`,
  ),
  pattern(
    `(?<targetSubject>.+?) (?:accepts|agrees to) (?<buyerOwner>.+?) 's ${ADJECTIVES}(?:${DEAL} )?(?:offer|bid|${DEAL})(?: .*)?`,
  ),
  pattern(`(?<targetSubject>.+?) (?:is )?(?:now|becomes) part of (?<buyerObject>.+)`),
  pattern(
    `(?<buyerSubject>.+?) (?:takes|to take|gains) (?:${CONTROL}|(?=(?:\\S+ ){0,3}stake in ))(?<targetObject>.+)`,
  ),
  pattern(`(?<buyerSubject>.+?) ${SAYS}${COMPLETES} ${ADJECTIVES}${DEAL} of ${CONTROL}?(?<targetObject>.+)`),
  pattern(
    `(?<buyerSubject>.+?) ${SAYS}${COMPLETES} ${ADJECTIVES}(?<targetOwner>.+?) ${DEAL}(?: (?:for|in|to|after|as|,) .*)?`,
  ),
  pattern(
    `(?<buyerSubject>.+?) (?:to )?(?:expand|strengthen|boost|enter|grow|add|bolster|extend|broaden|enhance|accelerate|bulk|beef|make|move|push|bet|double|deepen|advance|build|diversifie|target|bring|gain|step)s? .*?(?:with|through|via) ${ADJECTIVES}(?:${DEAL} of (?<targetObject>.+)|(?<targetOwner>.+) ${DEAL})`,
  ),
  pattern(`(?<buyerSubject>.+?) (?:takes|(?:agrees )?to take) (?<targetOwner>.+?) private(?: .*)?`),
  pattern(
    `(?<buyerSubject>.+?) (?:picks up|nabs|snags|grabs|nets|gets|lands|buying|acquiring) (?<targetObject>[^<]+? (?:for (?:\\S+ )?<money>.*|in (?:an? )?<money> deal.*|startup .+))`,
  ),
  pattern(
    `(?<buyerSubject>.+?) (?:(?:strikes|agrees|seals|clinches|reaches|closes|completes) (?:an? )?(?:<money> )?deal|wins (?:the )?(?:<money> )?(?:auction|bidding war|takeover battle)) for (?<targetObject>.+)`,
  ),
  pattern(
    `(?<buyerSubject>.+?) (?:pays|paid|to pay|will pay|shells out|forks out) (?:\\S+ )?<money> for (?<targetObject>.+)`,
  ),
  pattern(
    `(?<sellerSubject>.+?) ${SAYS}(?:sells|sold|offloads|divests|(?:${AGREES} )?to sell|${COMPLETES} ${ADJECTIVES}sale of) ${CONTROL}?(?<targetObject>.+?) to (?<buyerObject>.+)`,
  ),
  pattern(
    `.+ (?:clears|approves?|okays|oks) (?<buyerOwner>.+?) (?:'s )?${ADJECTIVES}${DEAL} of (?<targetObject>.+)`,
  ),
  pattern(`.+ (?:clears|approves?) ${ADJECTIVES}${DEAL} by (?<buyerOwner>.+?) of (?<targetObject>.+)`),
  pattern(`.+ (?:clears|approves?) ${ADJECTIVES}${DEAL} of (?<targetOwner>.+?) by (?<buyerObject>.+)`),
  pattern(
    `(?<buyerOwner>.+?) 's ${ADJECTIVES}(?:${DEAL} of (?<targetObject>.+?)|(?<targetOwner>.+?) ${DEAL}) (?:is )?(?:approved|cleared|completed?|closes|official)(?: .*)?`,
  ),
];

/** Before "to buy", these make it a wish, an offer or advice. */
const NOT_AGREED =
  /\b(?:talks?|offers?|bids?|plans?|proposal|proposes|seeks?|wants?|looks?|looking|aims?|hopes?|tries|tried|fail(?:s|ed)|moves?|vies|close|closer|nears?|nearing|set|poised|ready|about|likely|expected|expects|intends|intent|option|rights?|may|might|could|would|should|not|won't|never|almost|nearly|urged?s?|stocks|reasons?|time|upgraded|downgraded|race|chance)\b/;
/** A person also buys a house, and a club a player. These words are kept for companies. */
const ONLY_OF_COMPANIES = /\b(?:acqui|takeover|buyout|private\b)/;
const TAKES_A_POST =
  /\btak\w+ over .*\bas (?:\S+ )?(?:ceo|cfo|chief|chair\w*|head|boss|president|director)\b/;

const isPrice = (before: string, after: string) =>
  /\b(?:for|in|worth|at|pays?|paid|paying|spends)\b/.test(before) ||
  /\b(?:deal|acquisition|purchase|takeover|buyout|sale|offer|bid)\b/.test(after);

function partyOf(passage: Passage, parts: Parts, role: 'buyer' | 'target' | 'seller'): Party | undefined {
  const [subject, object] = [parts[`${role}Subject`], parts[`${role}Object`]];
  if (!subject)
    return object ? objectParty(passage, object) : partyEnding(passage, parts[`${role}Owner`] ?? []);
  const ending = subject.at(-1)?.form === ',' ? [] : subject.slice(1).slice(-3);
  const isHedged = NOT_AGREED.test(lineOf(ending.filter((token) => !token.isCapitalChosen)));
  return isHedged ? undefined : subjectParty(passage, subject);
}

function targetOf(passage: Passage, parts: Parts, isAcquired: boolean): Target | undefined {
  const party = partyOf(passage, parts, 'target');
  const isMinority = (parts.share?.[0]?.value ?? 100) <= 50;
  if (party) return { name: isMinority ? `${party.name} stake` : party.name, party };
  const object = parts.targetObject ?? [];
  return (
    stakeIn(passage, object) ??
    partOfCompany(passage, object, partyOf(passage, parts, 'seller')) ??
    (isAcquired ? namedProperty(passage, object) : undefined)
  );
}

export function readAcquisition(passage: Passage, clause: Clause) {
  if (TAKES_A_POST.test(clause.line)) return undefined;
  const isAcquired = ONLY_OF_COMPANIES.test(clause.line);
  for (const candidate of PATTERNS) {
    const parts = matchParts(clause, candidate);
    if (!parts) continue;
    const buyer = partyOf(passage, parts, 'buyer');
    const target = buyer && targetOf(passage, parts, isAcquired);
    if (!buyer || !target || buyer.key === target.party?.key || target.name.length > COMPANY_NAME_LENGTH.max)
      continue;

    const figures = amountIn(clause.tokens, isPrice);
    const isLongName = isAcquired && buyer.tokens.length > 1 && !looksLikePerson(buyer.tokens);
    const signs = [buyer.isSure || isLongName, target.party?.isSure, isAcquired, figures.amount !== null];
    if (signs.filter(Boolean).length < 2 && !(buyer.isDescribed && /\bbuys\b/.test(clause.line))) continue;
    return {
      event: { type: 'acquisition' as const, buyer: buyer.name, target: target.name, ...figures },
      parties: target.party ? [buyer, target.party] : [buyer],
    };
  }
  return undefined;
}
