const wordSet = (words: string) => new Set(words.split(' '));

const FILLERS = wordSet(
  'a an the of in on at to for with and as its it is are be has have will that by from say says said report reports sources inc corp ltd plc',
);
/** Added to a headline, these make it another story. */
const TURNING_WORDS = wordSet(
  'not no never without wont cant may might could if nearly almost again another second third former ex after before over under up down off out against fail deny halt end drop scrap block delay reject cancel abandon pause suspend lose loss miss cut rise fall more less',
);
const SYNONYMS = new Map(
  [
    'buy acquire purchase',
    'raise secure',
    'launch unveil',
    'name appoint',
    'rise climb',
    'fall slip',
    'cut slash',
    'share stock',
  ].flatMap((group) => group.split(' ').map((word) => [word, group] as const)),
);
const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');
const SCALES: Partial<Record<string, number>> = { k: 1e3, th: 1e3, m: 1e6, b: 1e9, t: 1e12 };

const WIRE_LABEL =
  /^(?:(?:update|wrapup) ?\d*|exclusive|breaking(?: news)?|just in|corrected|refile|analysis) ?[:|–—-] ?/i;
/** Aggregators end a headline with its publisher. Any other ending may be the company that it is about. */
const PUBLISHER_SUFFIX =
  / [|–—-] (?=.{2,40}$)(?:[^|–—-]* )?(?:Reuters|Bloomberg|AP|AFP|BBC|CNBC|CNN|WSJ|FT|Forbes|Fortune|Axios|TechCrunch|MarketWatch|Guardian|Yahoo Finance|Insider|News|Times|Post|Journal|Daily|Wire|Ledger|Herald|Tribune|\S+\.com)$/;
const AMOUNT = /(\d[\d,]*(?:\.\d+)?)[ -]?(thousand|[mb]illion|trillion|[mb]ln|[mbt]n|[kmb])\b/gi;
const WORD = /[$€£¥₹%]|(?<![\p{L}\d])-(?=\d)|\d+(?:[.,]\d+)*|[\p{L}\p{M}][\p{L}\p{M}\d&]*/gu;

const FEWEST_WORDS = 4;
const FEWEST_WORDS_TO_DIFFER = 5;

interface Word {
  stem: string;
  /** Not a name, a figure or a word that turns the meaning. */
  isMinor: boolean;
}

function inFull(_: string, digits: string, scale: string): string {
  const factor = SCALES[/^th/i.test(scale) ? 'th' : scale.charAt(0).toLowerCase()] ?? 1;
  const amount = Number(digits.replace(/,(?=\d{3})/g, '').replace(',', '.'));
  return String(Math.round(amount * factor));
}

function toWord(written: string): Word {
  const lower = written.toLowerCase();
  if (/^\d/.test(lower)) return { stem: lower.replace(/,(?=\d{3})/g, ''), isMinor: false };
  if (NUMBER_WORDS.includes(lower)) return { stem: String(NUMBER_WORDS.indexOf(lower)), isMinor: false };
  const stem = lower.replace(/(?<=\p{L}{2})ies$/u, 'y').replace(/(?<=\p{L}{2}[^s])s$/u, '');
  const turns = TURNING_WORDS.has(stem) || TURNING_WORDS.has(stem.replace(/(.)\1?(ed|ing)$|e$/, '$1'));
  return { stem: SYNONYMS.get(stem) ?? stem, isMinor: /^\p{Ll}+$/u.test(written) && !turns };
}

function wordsOf(headline: string): Word[] {
  const text = headline
    .replace(WIRE_LABEL, '')
    .replace(PUBLISHER_SUFFIX, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]|['’]s\b|(?<=\p{L})['’](?=\p{L})|(?<=\b[A-Z])\./gu, '')
    .replace(/\b(per ?cent|pct)\b/gi, '%')
    .replace(AMOUNT, inFull);
  return (text.match(WORD) ?? [])
    .filter((word, index, all) => !FILLERS.has(word.toLowerCase()) || isName(word, all[index - 1]))
    .map(toWord);
}

/** "IT", "AS" and the letter of "Series A" only look like fillers. */
function isName(word: string, previous = ''): boolean {
  return /^(IT|AS|AT|ON)$/.test(word) || (word === 'A' && /^(series|class)$/i.test(previous));
}

export interface HeadlineForms {
  /** The headline's words that matter, in order. Null when too short to tell one story from another. */
  whole: string | null;
  /** The same with any one minor word left out. */
  shortened: string[];
}

export function headlineForms(headline: string): HeadlineForms {
  const words = wordsOf(headline);
  const join = (some: Word[]) => some.map((word) => word.stem).join('|');
  const isUnspaced = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]{10}/u.test(headline);
  if (words.length < FEWEST_WORDS && !isUnspaced) return { whole: null, shortened: [] };
  const canDiffer = words.length > FEWEST_WORDS_TO_DIFFER;
  return {
    whole: join(words),
    shortened: words.flatMap((word, index) =>
      canDiffer && word.isMinor ? join(words.toSpliced(index, 1)) : [],
    ),
  };
}

/**
 * Whether two headlines tell the same story: the same words in the same order, but for spelling, fillers and one
 * added minor word. A replaced word never matches, since "rises" and "falls" differ by just that.
 */
export function areNearIdentical(a: HeadlineForms, b: HeadlineForms): boolean {
  if (a.whole === null || b.whole === null) return false;
  return a.whole === b.whole || a.shortened.includes(b.whole) || b.shortened.includes(a.whole);
}

/** Whether one headline could be an edit of the other: they share half of the shorter one's words. */
export function couldBeEdit(a: string, b: string): boolean {
  const stems = (headline: string) => new Set(wordsOf(headline).map((word) => word.stem));
  const [before, after] = [stems(a), stems(b)];
  const shared = [...before].filter((stem) => after.has(stem)).length;
  return shared > 0 && shared >= Math.min(before.size, after.size) / 2;
}
