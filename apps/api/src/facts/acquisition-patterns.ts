import { WORDS } from './lexicon';
import { clausePattern as pattern } from './patterns';
import { isOwnAct } from './word-kinds';

const BUY = '(?:acquire|buy(?: out)?|purchase|take over|snap up)';
const BUYS =
  'acquires|acquired|buys(?: out)?|bought|purchases|(?:takes|took) over|(?:snaps|snapped|scoops|scooped|gobbles|snatches|buys|swallows) up|swallows|gobbles|absorbs|acqui-?hires';
const DEAL = '(?:acquisition|purchase|takeover|buyout)';
const SAYS =
  "(?:(?:says|said|announces|confirms) (?:that )?(?:it |co |(?:its )?(?:unit|subsidiary) |board )?(?:'s )?)?(?:(?:has|just|quietly|officially|successfully|formally|finally) )*";
const ADJECTIVES =
  '(?:(?:an?|the|its|into|successful|previously|announced|definitive|binding|strategic|transformative|transformational|accretive|friendly|recommended|major|merger|share|stock|asset|purchase|all-cash|all-stock|cash|planned|proposed|pending|final|regulatory|<money>) )*';
const APPROVAL =
  '(?:receives|wins|gets|secures|announces|obtains) (?:\\S+ ){0,3}(?:approvals?|nod|clearance|go-ahead|green light)';
const AGREES = `(?:agree[sd](?: ${ADJECTIVES}deal)?|(?:signs?|signed|enters?|entered|announces(?: (?:signing|execution) of)?|entry|reache[sd]|strikes|inks|seals|clinches|executes|closes|completes|finali[sz]es|in) ${ADJECTIVES}(?:agreements?|deal|pact)(?: with (?:\\S+ ){0,3}\\S+?)?|${APPROVAL}|(?:exercises|wins|won) (?:its |the |an? )?(?:<money> )?(?:option|bid|auction|battle|race)|(?:pays|paid|to pay|will pay|is paying|spends) <money>)`;
const COMPLETES = `(?:(?:complete[sd]|close[sd](?: on)?|finali[sz]e[sd]|announce[sd]|agrees(?: to| on)?|(?:(?:share|stock)holders |board )?approves?|seals|confirms|wraps up|makes|(?:expects )?to (?:complete|close)|(?:${APPROVAL}|announces receipt of approval|${AGREES})(?: from \\S+)? (?:for|of))(?: (?:the )?(?:successful )?(?:completion|closing|close) of)?)`;
const CONTROL =
  '(?:(?:an?|the) )?(?:(?:(?:majority|controlling|remaining) (?:<percent> )?(?:equity )?(?:stake|interest|share|shareholding)|(?:full |majority )?(?:control|ownership)|rest) (?:in|of) |(?:all (?:of )?)?(?:the )?(?:outstanding |common |issued )*(?:shares|securities|stock) (?:of|in) |(?<share><percent>) (?:of|in|(?:equity )?(?:stake|interest) in|(?:of (?:the )?)?(?:shares|equity) (?:of|in)) )';

/** What stands between "by" and the firm behind a deal. */
const VEHICLE =
  '(?:(?:an? |the )?(?:(?:affiliates?|subsidiary|unit|arm) of|(?:\\S+ )?(?:funds?|group|consortium) (?:managed by|advised by|led by|affiliated with)) )?';
const ACTS = [...WORDS.verb].filter((form) => isOwnAct({ form })).join('|');
/** A first verb of the buyer's, as in "Norvik Bets On Heat And Buys Halden". */
const FIRST_ACT = `(?:${ACTS}) (?:(?!(?:as|after|that|while|when|who|which) )\\S+ ){0,7}?`;

/** A group that ends in `Subject` stands before its verb, one in `Object` after it, and one in `Owner` before a noun. */
export const PATTERNS = [
  pattern(
    `(?<targetSubject>.+?) ${SAYS}(?:${AGREES} to be |to be |will be |is being |is |was |been |gets )?(?:acquired|purchased|bought(?: out)?|taken (?:over|private)|snapped up) by ${VEHICLE}(?<buyerObject>.+)`,
  ),
  pattern(
    `(?<targetSubject>.+?) (?:(?:is |to be |was )?sold|(?:sells|(?:agrees )?to sell) itself|agrees(?: to)? ${ADJECTIVES}sale) to ${VEHICLE}(?<buyerObject>.+)`,
  ),
  pattern(`(?<targetSubject>.+?) (?:sells|goes|exits) to (?<buyerObject>.+? for (?:\\S+ )?<money>.*)`),
  pattern(
    `(?<targetSubject>.+?) (?:${COMPLETES}|accepts|(?:share|stock)holders (?:approve|back)) ${ADJECTIVES}(?:${DEAL} by|(?<=accepts.*)(?:${DEAL} )?(?:offer|bid) from) ${VEHICLE}(?<buyerObject>.+)`,
  ),
  pattern(`(?<buyerSubject>.+?) ${FIRST_ACT}and (?:${BUYS}) ${CONTROL}?(?<targetObject>.+)`),
  pattern(
    `(?<buyerSubject>.+?) ${SAYS}(?:${BUYS}|(?:${AGREES} to|to|will) ${BUY}|is (?:buying|acquiring)) ${CONTROL}?(?<targetObject>.+)`,
  ),
  pattern(
    `(?<targetSubject>.+?) (?:accepts|agrees to) (?<buyerOwner>.+?) 's ${ADJECTIVES}(?:${DEAL} )?(?:offer|bid|${DEAL})(?: .*)?`,
  ),
  pattern(`(?<buyerSubject>.+?) ${FIRST_ACT}(?:acquires|buys|by (?:acquiring|buying)) (?<targetObject>.+)`),
  pattern(`(?<targetSubject>.+?) joins (?<buyerObject>.+? (?:in|through|via) ${ADJECTIVES}${DEAL})`),
  pattern(`(?<targetSubject>.+?) (?:is )?(?:now|becomes) part of (?<buyerObject>.+)`),
  pattern(
    `(?<buyerSubject>.+?) (?:takes|to take|gains) (?:${CONTROL}|(?=(?:\\S+ ){0,3}stake in ))(?<targetObject>.+)`,
  ),
  pattern(`(?<buyerSubject>.+?) ${SAYS}${COMPLETES} ${ADJECTIVES}${DEAL} of ${CONTROL}?(?<targetObject>.+)`),
  pattern(
    `(?<buyerSubject>.+?) ${SAYS}${COMPLETES} ${ADJECTIVES}(?<targetOwner>.+?) (?:${DEAL}|buy)(?: (?:for|in|to|after|as|,) .*)?`,
  ),
  pattern(
    `(?<buyerSubject>.+?) (?:to )?(?:expand|strengthen|boost|enter|grow|add|bolster|extend|broaden|enhance|accelerate|bulk|beef|make|move|push|bet|double|deepen|advance|build|diversifie|target|bring|gain|step|continue|cement|reinforce|increase|create|solidifie|widen|establishe|augment|ramp|get)s? .*?(?:with|through|via) ${ADJECTIVES}(?:${DEAL} of (?<targetObject>.+)|(?<targetOwner>.+) ${DEAL})`,
  ),
  pattern(`(?<buyerSubject>.+?) (?:takes|(?:agrees )?to take) (?<targetOwner>.+?) private(?: .*)?`),
  pattern(
    `(?<buyerSubject>.+?) (?:picks up|nabs|snags|grabs|nets|gets|lands|buying|acquiring) (?<targetObject>[^<]+? (?:for (?:\\S+ )?<money>.*|in (?:an? )?<money> deal.*|startup .+))`,
  ),
  pattern(
    `(?<buyerSubject>.+?) (?:(?:strikes|agrees|seals|clinches|reaches|closes|completes) (?:an? )?(?:<money> )?deal|wins (?:the )?(?:<money> )?(?:auction|bidding war|(?:takeover )?battle)) for (?<targetObject>.+)`,
  ),
  pattern(
    `(?<buyerSubject>.+?) (?:pays|paid|to pay|will pay|shells out|forks out) (?:\\S+ )?<money> for (?<targetObject>.+)`,
  ),
  pattern(
    `(?<sellerSubject>.+?) ${SAYS}(?:sells|sold|offloads|divests|(?:${AGREES} )?to sell|${COMPLETES} ${ADJECTIVES}sale of) ${CONTROL}?(?<targetObject>.+?) to ${VEHICLE}(?<buyerObject>.+)`,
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
