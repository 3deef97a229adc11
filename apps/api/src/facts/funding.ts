import { ROUNDS, type Round } from '@investor-network/contract/events';
import { amountIn } from './figures';
import { objectParty } from './objects';
import { partyEnding, subjectParty, type Party } from './parties';
import { clausePattern as pattern, matchParts, type Clause, type Parts } from './patterns';
import { lineOf, type Passage } from '../tagging/tokens';

const RAISES = 'raises|raised';
/** These also take an order or a loan, so something else must say that the money is an investment. */
const GETS =
  'secure[sd]|land(?:s|ed)|bag(?:s|ged)|nab(?:s|bed)|snag(?:s|ged)|close[sd](?: on)?|complete[sd]|score[sd]|gets|got|receive[sd]|attract(?:s|ed)|announce[sd]|banks|nets|grabs|collects|draws|wins|obtain(?:s|ed)|clinches|garners|adds|extends|(?:picks|picked|mops|scoops|snaps|wraps|racks) up|scoops|(?:pulls|pulled|locks|hauls|rakes|reels|brings|takes) in';
/** With one of these, a named round may come some words later: "held the first closing of its Series A". */
const CLOSES = `${RAISES}|close[sd]|complete[sd]|secure[sd]|receive[sd]|held|increase[sd]|expand(?:s|ed)|extend(?:s|ed)|added|finali[sz]e[sd]`;
const ROUND = String.raw`(?:pre[- ]?)?(?:seed|series[- ][a-m]\d?\+?(?:-\d)?)`;
const FUNDING = `(?:${ROUND}|funding|financing|fundraise|fundraising|round|investment|backing|raise)`;
const FILLER =
  '(?:(?:an?|its|their|the|of|another|additional|further|fresh|new|first|over|nearly|almost|about|around|approx(?:imately)?|more than|up to|close to|total|record|massive|huge|whopping|oversubscribed|undisclosed|strategic|growth|equity|venture|bridge|angel|in|amount|sum|closing|close|completion|\\.|~) )*';
const WHAT = `${FILLER}(?:<money>|${FUNDING}|capital|funds|at (?:an? )?<money> valuation)(?: .*)?`;

/** In each, `subject`, `object` or `owner` names the company, and `deal` says what it got. */
const PATTERNS = [
  pattern(
    `(?<subject>.+?) (?:has |have |says it (?:has )?)?(?:just |quietly |now )?(?<verb>${RAISES}|${GETS}) (?<deal>${WHAT})`,
  ),
  pattern(
    `(?<subject>.+?) (?:(?:emerges|launches|comes out) (?:from|of|out of) stealth|exits stealth|launches|debuts) with (?<deal>${WHAT})`,
  ),
  pattern(
    `(?<subject>.+?) (?:is |now )?(?:valued|hits|reaches|becomes|turns|doubles|triples) .*?(?:after|with|in|on|following) (?<verb>raising )?(?<deal>${WHAT})`,
  ),
  pattern(
    `.+ (?:co-)?(?:leads?|led|joins?|backs?) (?<deal>${FILLER}(?:<money> )?(?:\\S+ )?(?:${FUNDING} )+)(?:in|into|for|at|of) (?<object>.+)`,
  ),
  pattern(`.+ (?:co-)?(?:leads?|led|joins?|backs?) (?<owner>.+) 's (?<deal>${WHAT})`),
  pattern(`.+ backs? (?<object>.+?) (?:with|in) (?<deal>${WHAT})`),
  pattern(
    `(?<investor>.+) (?:invests?|invested|pours?|puts?|injects?|pumps?) (?<deal>${FILLER}<money>) (?:in|into) (?<object>.+)`,
  ),
  pattern(
    `(?:with|armed with|fresh (?:off|from)) (?<deal>${FILLER}<money> ${FILLER}(?:${FUNDING} )+), (?<object>.+)`,
  ),
  pattern(`(?<owner>.+?) 's (?<deal><money> (?:${FUNDING} )+(?:values|brings|lifts|closes) .*)`),
  pattern(`(?<owner>.+?) (?:'s )?valuation .*?(?:after|with|in) (?<deal>${WHAT})`),
  pattern(`(?<deal><money> (?:${FUNDING} )+)for (?<object>.+)`),
  pattern(`(?<subject>.+?) (?:has )?(?<verb>${CLOSES}) (?<deal>(?:\\S+ ){0,9}${ROUND}(?: .*)?)`),
];

const IS_INVESTMENT = new RegExp(
  String.raw`\b(?:${FUNDING}|led by|valuation|investors?|equity|stealth|from (?:\S+ ){0,3}(?:capital|ventures|partners|vc))\b`,
);
/** "Lands €5M to expand" is a round. "Gets $5m to build a bridge" may be a subsidy. */
const GETS_FOR_A_PURPOSE =
  /^(?:secure|land|bag|nab|snag|score|pick|pull|haul|close|grab|scoop|net|attract|bank)\w*(?: \w+)? (?:\S+ ){0,2}<money>(?: (?:to|for|as|from) .*)?$/;
/** Money that is no round: a listing, a bond, a loan, an order, a gift, or an investor's own fund. */
const OTHER_MONEY =
  /\b(?:ipo|listing|public offering|share sale|stake sale|qip|rights issue|bonds?|sukuk|ncds?|notes|debentures|loans?|debt|credit (?:line|facility)|facility|contracts?|orders?|grants?|subsid(?:y|ies)|bailout|aid|fines?|settlement|refund|damages|tax|charity|donations?|relief|campaign|auction|buyback|dividend|acquisition|takeover|sale|selling|purchase|fund|spac|government|federal|state|taxpayer|box office|plan|program(?:me)?|expansion|plant|factory|anchor|offer|bid)\b/;
/** "Raises $2bn bid", "closes $30m plant". */
const NOUN_AFTER_MONEY =
  /<money> (?!(?:in|of|for|from|at|on|with|via|through|and|by|co-led|more|so|that|just|\w+ing)\b)\w/;
const SMALLEST_ROUND = 10_000;
const PURPOSE = / (?:to|as|amid|after|ahead of|led by|,) .*/;

export function roundIn(line: string): Round | null {
  if (/\bpre[- ]?seed\b/.test(line)) return 'pre-seed';
  // A "pre-Series A" comes before that round, and has no name in the list.
  const [, letter] = /(?<!pre[- ]?)\bseries[- ]([a-m])\d?\b/.exec(line) ?? [];
  return ROUNDS.find((round) => round === `series-${letter}`) ?? (/\bseed\b/.test(line) ? 'seed' : null);
}

function companyOf(passage: Passage, { subject, object, owner }: Parts): Party | undefined {
  if (subject) return subjectParty(passage, subject);
  return object ? objectParty(passage, object) : partyEnding(passage, owner ?? []);
}

/** "Invests $1bn in Kosha" may be a round, and "in Dahej" a factory. One side must say that it is a company's capital. */
function isInvestedIn(party: Party, { investor = [], object = [] }: Parts): boolean {
  const isFund = /\b(?:capital|ventures|partners|fund|vc|equity)$/.test(lineOf(investor));
  return investor.length > 0 && object[0]?.form !== 'its' && (party.isDescribed || isFund);
}

function roundOf(deal: string, terms: string): Round | null {
  const [later = ''] =
    /\b(?:in|with|to) (?:an? |its )?(?:pre-)?(?:seed|series \S+)(?: round| funding|$)/.exec(deal) ?? [];
  return roundIn(terms.replace(/ for .*/, '')) ?? roundIn(later);
}

/** Whether the words from the verb on are about something other than a round. */
function isOtherDeal(verb: string, deal: string, terms: string): boolean {
  // What a company makes may be anything: "raises $5m for its loan platform".
  const isOtherMoney = OTHER_MONEY.test(terms.replace(/ for (?:its|an?|ai) (?!.*\bfund\b).*/, ''));
  const isPriceOfSomething = NOUN_AFTER_MONEY.test(terms) && !IS_INVESTMENT.test(terms);
  const isSpent = verb.startsWith('announce') && /\binvestment (?:in|to|for|at)\b/.test(deal);
  return isOtherMoney || isPriceOfSomething || isSpent;
}

function readMatch(passage: Passage, clause: Clause, parts: Parts) {
  const [verb, deal] = [lineOf(parts.verb ?? []), lineOf(parts.deal ?? [])];
  const terms = deal.replace(PURPOSE, '');
  const round = roundOf(deal, terms);
  const isNamedRound = round !== null || /\b(?:round(?! of (?!fund|financ|invest))|equity)\b/.test(terms);
  const party = isNamedRound || !isOtherDeal(verb, deal, terms) ? companyOf(passage, parts) : undefined;
  if (!party) return undefined;

  const isRaised = verb.startsWith('rais');
  const isStated = isRaised || IS_INVESTMENT.test(deal) || clause.line.includes('stealth');
  const isImplied =
    GETS_FOR_A_PURPOSE.test(`${verb} ${deal}`) ||
    isInvestedIn(party, parts) ||
    (party.isDescribed && /^(?:gets|receives) <money> from /.test(`${verb} ${deal}`));
  if (!(isStated ? party.isSure || isRaised || isNamedRound : isImplied && party.isSure)) return undefined;

  const figures = amountIn(parts.deal ?? []);
  const isFunding =
    isNamedRound || /\b(?:funding|financing|investment|valuation|(?:funds|capital) from)\b/.test(terms);
  if (!isFunding && (figures.amount ?? 0) < SMALLEST_ROUND) return undefined;
  return { event: { type: 'funding' as const, company: party.name, ...figures, round }, parties: [party] };
}

export function readFunding(passage: Passage, clause: Clause) {
  for (const candidate of PATTERNS) {
    const parts = matchParts(clause, candidate);
    const found = parts && readMatch(passage, clause, parts);
    if (found) return found;
  }
  return undefined;
}
