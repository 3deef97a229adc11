import { WORDS } from './lexicon';
import { isDescription } from './word-kinds';
import { lineOf, type Token } from '../tagging/tokens';

const pattern = (...choices: string[]) => `(?:${choices.join('|')})`;
const opening = (...choices: string[]) => new RegExp(`^${pattern(...choices)}(?: |$)`);
const closing = (...choices: string[]) => new RegExp(`(?:^| )${pattern(...choices)}$`);

const PERIOD = String.raw`(?:q[1-4]\S*|[1-4]q|h[12]|fy\d*|quarterly|annual|full-year|half-year|\w+[- ](?:quarter|qtr))`;
const MOVES =
  '(?:up|down|rises?|rose|falls?|fell|jump(?:s|ed)?|surge[sd]?|soar(?:s|ed)?|gain(?:s|ed)?|climb(?:s|ed)?|slip(?:s|ped)?|slides?|slid|sinks?|sank|plunge[sd]?|plummets?|tumble[sd]?|slump(?:s|ed)?|rall(?:y|ies|ied)|tanks?|dips?|drop(?:s|ped)?|declines?|crash(?:es)?|zooms?|spurts?|cracks?|sheds?)';
const WILL = '(?:(?:has|have|is|to|will|may|plans to|set to|agrees to|in talks to) )?';

/** What follows only a company, so that even an ordinary word is one: "Slice files for insolvency". */
const SURE_AFTER = opening(
  `${WILL}(?:raises?|raised|secures?|bags?) (?:\\S+ ){0,2}(?:<money>|funding|funds|series|seed)`,
  `${WILL}(?:acquires?|acquired|merges? with|lays? off|go(?:es)? public|files? for (?:an? )?(?:insolvency|bankruptcy|chapter|ipo))`,
  `${WILL}(?:appoints?|names?|hires?|taps?) (?:\\S+ ){0,5}(?:ceo|cfo|coo|cto|md|chief|chairman)`,
  `(?:reports?|reported|posts?|posted) (?:\\S+ ){0,4}(?:${PERIOD}|profit|revenue|earnings|net loss)`,
  `(?:'s )?${PERIOD} (?:net|pat|profit|loss|results?|earnings|revenue)`,
  `(?:'s )?(?:net profit|net loss|co-founder|ipo)`,
  '(?:enters|goes into|falls into|collapses into) (?:administration|liquidation|receivership)',
);

const STRONG_AFTER = opening(
  `(?:'s )?(?:shares?|stock|scrip|shareholders?|ceo|cfo|coo|cto|cmd|md|founders?|chief executive|chairman|board|promoters?|unit|arm|subsidiary|stake)`,
  `(?:'s )?(?:${PERIOD}|net|pat|profits?|revenues?|earnings|results|sales|dividend|valuation|buyback|rights issue|open offer|takeover|merger|acquisition)`,
  '(?:analysts?|economists?|strategists?|employees|staff|workers|customers|users|spokes\\w+)',
  `${MOVES} (?:(?:\\S+ ){0,2}<percent>|(?:on|post|after) (?:\\S+ ){0,3}(?:${PERIOD}|results|earnings|profit|deal|order|buzz))`,
  '(?:\\S+ ){1,3}(?:ipo|fpo|qip|price band|net profit|dividend)',
  '(?:group |managing )(?:ceo|director)',
  '(?:hits?|at|touch(?:es)?) (?:\\S+ ){0,2}(?:high|low|circuit)',
  `${WILL}(?:buys?|sells?|invests?|launch(?:es)?|unveils?|recalls?|partners?|expands?|debuts?|lists?|raises?|appoints?|bags?|secures?|inks?|divests?|delists?|rolls? out|cuts? (?:\\S+ ){0,2}jobs)`,
  `${WILL}(?:wins?|gets?|lands?|signs?|receives?) (?:\\S+ ){0,4}(?:orders?|contracts?|nod|approval|licen[cs]e|deal)`,
  '-(?:backed|owned)',
  ', (?:an?|the) (?:\\S+ ){0,6}(?:company|startup|start-up|firm|maker|provider|platform|lender|retailer|developer)',
);

const STRONG_BEFORE = closing(
  '(?:shares?|stock|stakes?|upside|board|shareholding|acquisition|takeover|ipo|unit|subsidiary|ceo|cfo|founder|chief executive|chairman) (?:of|in)',
  '(?:analysts?|economists?|strategists?|managers?|officer|director|partner|president|head|research|strategy|trader|cio|ceo) (?:at|with)',
  '(?:acquires?|acquired|acquired by|buys|merges? with|merger with|partners with|backed by|owned by|polled by|downgrades?|upgrades?)',
  '(?:shares|stake) to',
  '(?:firms|companies|brands|startups|makers|managers|retailers|lenders|rivals) (?:such as|like|including|-)',
  '(?:bullish|bearish|positive|negative|rating|call|overweight|underweight|neutral) on',
);
const WEAK_BEFORE = closing(
  'at|rival|buy|sell|hold|accumulate|avoid|prefer|like|including|such as|joins|quits|sues|fines|led by',
);
const WEAK_AFTER = opening(
  "'s",
  'to \\w+',
  MOVES,
  'is|has|will|may|could|also|said|likely|set|looking|\\w{3,}ed',
);

const PERSON_AFTER = opening(
  ', (?:an? |the )?(?:\\S+ ){0,4}(?:analyst|economist|strategist|manager|officer|director|head|president|ceo|cio|founder|professor|chairman|partner|executive)',
  '(?:quits|resigns|steps down|dies)',
);

const CONTEXT_TOKENS = 8;

/** How strongly the words around a name say that it is a company's, from 0 to 3. */
export function signAround(tokens: Token[], first: number, last: number): number {
  const after = lineOf(tokens.slice(last + 1, last + 1 + CONTEXT_TOKENS));
  if (SURE_AFTER.test(after)) return 3;
  const [previous, next] = [tokens[first - 1], tokens[last + 1]];
  const before = lineOf(tokens.slice(Math.max(0, first - 3), first));
  if (STRONG_AFTER.test(after) || STRONG_BEFORE.test(before) || (previous && isDescription(previous)))
    return 2;
  return WEAK_BEFORE.test(before) || WEAK_AFTER.test(after) || WORDS.verb.has(next?.form ?? '') ? 1 : 0;
}

/** Whether a title before a name, or a role after it, makes it a person's. */
export function isIntroducedAsPerson(tokens: Token[], first: number, last: number): boolean {
  return (
    WORDS.title.has(tokens[first - 1]?.form ?? '') ||
    PERSON_AFTER.test(lineOf(tokens.slice(last + 1, last + 1 + CONTEXT_TOKENS)))
  );
}
