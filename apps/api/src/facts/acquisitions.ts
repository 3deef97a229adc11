import { amountIn } from './figures';
import { matchParts, objectParty, partyEnding, subjectParty } from './parties';
import { lineOf, type Passage, type Token } from './tokens';

const BUY = '(?:acquire|buy(?: out)?|purchase|take over|snap up)';
const BUYS =
  'acquires|acquired|buys(?: out)?|bought|purchases|(?:takes|took) over|(?:snaps|snapped|scoops|gobbles) up';
const DEAL = '(?:acquisition|purchase|takeover|buyout)';
const SAYS = "(?:(?:says|said|announces|confirms) (?:that )?(?:it |co |unit )?(?:'s )?)?";
const ADJECTIVES =
  '(?:(?:an?|the|its|into|successful|previously|announced|definitive|binding|strategic|merger|share|stock|asset|purchase|all-cash|all-stock|cash|planned|proposed|pending|final|regulatory|<money>) )*';
const AGREES = `(?:(?:has )?agree[sd](?: ${ADJECTIVES}deal)?|(?:signs?|signed|enters?|entered|announces|reache[sd]|strikes|inks|seals|clinches|executes|in) ${ADJECTIVES}(?:agreement|deal|pact)|(?:receives|wins|gets|secures) (?:\\S+ ){0,2}(?:approvals?|nod|clearance)|(?:pays|paid|to pay|will pay|is paying|spends) <money>)`;
const COMPLETES = `(?:(?:complete[sd]|close[sd]|finali[sz]e[sd]|announce[sd]|agrees(?: to| on)?|seals|confirms|wraps up|makes)(?: (?:the )?(?:completion|closing|close) of)?)`;
const CONTROL =
  '(?:(?:an?|the) )?(?:(?:(?:majority|controlling|remaining) (?:<percent> )?(?:stake|interest|share|shareholding)|(?:full |majority )?(?:control|ownership)|all (?:outstanding )?(?:shares|securities)|rest) (?:in|of) )';

const pattern = (source: string) => new RegExp(`^${source}$`, 'd');

/** A group that ends in `Subject` stands before its verb, and one that ends in `Object` after it. */
const PATTERNS = [
  pattern(
    `(?<targetSubject>.+?) (?:${AGREES} to be |to be |will be |is being |is |was |has been |gets )?(?:acquired|bought(?: out)?|taken (?:over|private)|snapped up) by (?<buyerObject>.+)`,
  ),
  pattern(
    `(?<targetSubject>.+?) (?:(?:is |to be |was )?sold|(?:sells|(?:agrees )?to sell) itself|agrees(?: to)? ${ADJECTIVES}sale) to (?<buyerObject>.+)`,
  ),
  pattern(
    `(?<targetSubject>.+?) (?:agrees(?: to)?|accepts|(?:share|stock)holders (?:approve|back)) ${ADJECTIVES}${DEAL}(?: offer| bid| deal)? (?:by|from) (?<buyerObject>.+)`,
  ),
  pattern(
    `(?<buyerSubject>.+?) ${SAYS}(?:(?:has |just |quietly |officially )*(?:${BUYS})|(?:${AGREES} to|to|will) ${BUY}|is (?:buying|acquiring)) (?:${CONTROL}|<(?<whole>percent)> (?:of|stake in) )?(?<targetObject>.+)`,
  ),
  pattern(`(?<buyerSubject>.+?) (?:takes|to take|gains) ${CONTROL}(?<targetObject>.+)`),
  pattern(`(?<buyerSubject>.+?) ${SAYS}${COMPLETES} ${ADJECTIVES}${DEAL} of ${CONTROL}?(?<targetObject>.+)`),
  pattern(`(?<buyerSubject>.+?) ${SAYS}${COMPLETES} ${ADJECTIVES}(?<targetObject>.+?) ${DEAL}(?: .*)?`),
  pattern(
    `(?<buyerSubject>.+?) (?:expands|strengthens|boosts|enters|grows|adds|bolsters|extends|broadens|enhances) .*?(?:with|through|via) ${ADJECTIVES}${DEAL} of (?<targetObject>.+)`,
  ),
  pattern(`(?<buyerSubject>.+?) (?:takes|(?:agrees )?to take) (?<targetObject>.+?) private(?: .*)?`),
  pattern(`(?<buyerSubject>.+?) (?:picks up|nabs|snags|grabs) (?<targetObject>.+? for (?:\\S+ )?<money>.*)`),
  pattern(
    `.+? (?:sells|sold|offloads|divests|(?:${AGREES} )?to sell|completes (?:the )?sale of) ${CONTROL}?(?<targetObject>.+?) to (?<buyerObject>.+)`,
  ),
  pattern(
    `.+ (?:clears|approves?|okays|oks) (?<buyerOwner>.+?) (?:'s )?${ADJECTIVES}${DEAL} of (?<targetObject>.+)`,
  ),
  pattern(
    `(?<buyerOwner>.+?) 's ${ADJECTIVES}${DEAL} of (?<targetObject>.+?) (?:is )?(?:approved|cleared|completed?|closes)(?: .*)?`,
  ),
];

/** Before "to buy", these make it a wish, an offer or advice. */
const NOT_AGREED =
  /\b(?:talks?|offers?|bids?|plans?|proposal|proposes|seeks?|wants?|looks?|looking|aims?|hopes?|tries|tried|fail(?:s|ed)|moves?|vies|close|closer|nears?|nearing|set|poised|ready|about|likely|expected|expects|intends|intent|option|rights?|may|might|could|would|should|not|won't|never|almost|nearly|urged?s?|stocks|reasons?|time)\b/;
/** A person buys a house, and a team a player. Only these words are kept for companies. */
const ONLY_OF_COMPANIES = /\b(?:acqui|takeover|buyout|private\b)/;

const isPrice = (before: string, after: string) =>
  /\b(?:for|in|worth|at|pays?|paid|paying|spends)\b/.test(before) ||
  /\b(?:deal|acquisition|purchase|takeover|buyout|sale)\b/.test(after);

function partyOf(passage: Passage, parts: Record<string, Token[]>, role: 'buyer' | 'target') {
  const [subject, object] = [parts[`${role}Subject`], parts[`${role}Object`]];
  if (!subject)
    return object ? objectParty(passage, object) : partyEnding(passage, parts[`${role}Owner`] ?? []);
  const party = subjectParty(passage, subject);
  const isHedged = NOT_AGREED.test(lineOf(subject.slice(-4).filter((token) => !token.isCapitalChosen)));
  return isHedged && subject.length > 1 ? undefined : party;
}

export function readAcquisition(passage: Passage, clause: Token[]) {
  const line = lineOf(clause);
  for (const candidate of PATTERNS) {
    const parts = matchParts(clause, line, candidate);
    if (!parts || (parts.whole?.[0]?.value ?? 100) <= 50) continue;
    const [buyer, target] = [partyOf(passage, parts, 'buyer'), partyOf(passage, parts, 'target')];
    if (!buyer || !target || buyer.key === target.key) continue;

    const figures = amountIn(clause, isPrice);
    const signs = [buyer.isSure, target.isSure, ONLY_OF_COMPANIES.test(line), figures.amount !== null];
    if (signs.filter(Boolean).length < 2 && !(buyer.isDescribed && /\bbuys\b/.test(line))) continue;
    return {
      event: { type: 'acquisition' as const, buyer: buyer.name, target: target.name, ...figures },
      parties: [buyer, target],
    };
  }
  return undefined;
}
