import { allOf, ALWAYS, anyOf, meets, NEVER, type Condition } from './search-condition';
import { isShouted, isStopWord, stemOf, stopTerm, termsOf, wordsOf, type Word } from './search-words';

const SHORTEST_PREFIX = 3;
/** Each compound in a phrase doubles its spellings, so only the first few may also be one word. */
const MOST_SPELLINGS = 8;
const QUOTES = /[“”„«»]/g;
/** A quoted phrase or a run without spaces, either of them after an optional minus. */
const CLAUSE = /(-?)"([^"]*)"|(-(?=\p{L}))?([^\s"]+)/gu;

export interface SearchOptions {
  /** For people's names and short labels: every word may be unfinished, and the first and last always count. */
  isForNames?: boolean;
}

interface Clause {
  words: Word[];
  isPhrase: boolean;
  isExcluded: boolean;
  /** It follows an OR. */
  isAlternative: boolean;
}

function clausesOf(typed: string): Clause[] {
  const found = [...typed.replace(QUOTES, '"').matchAll(CLAUSE)];
  const shouted = isShouted(typed.replace(/\bOR\b/g, 'or'));
  const clauses: Clause[] = [];
  let isAlternative = false;
  for (const [index, [whole, phraseMinus, phrase, minus, run]] of found.entries()) {
    if (whole === 'OR' && clauses.length > 0 && index < found.length - 1) {
      isAlternative = true;
      continue;
    }
    // An operator with nothing to work on is a plain word, and so is the article that begins a sentence.
    const isPlain = whole === 'OR' || whole === 'AND' || (whole === 'A' && index === 0);
    const words = wordsOf(phrase ?? run ?? '', shouted || isPlain);
    if (words.length === 0) continue;
    clauses.push({
      words,
      isPhrase: phrase !== undefined,
      isExcluded: Boolean(phraseMinus || minus),
      isAlternative,
    });
    isAlternative = false;
  }
  return clauses;
}

/** Nobody searches the news for the pronoun "us". */
const isFiller = ({ parts: [part = '', ...others], isName }: Word) =>
  others.length === 0 && isStopWord(part) && !isName[0] && part !== 'us';

/** "IT" and "WHO" are whole names, and begin neither "Italo" nor "Wholesale". One capital may be an initial. */
const isShortName = ({ parts: [part = ''], joined, isName }: Word) =>
  !joined && isName[0] === true && part.length > 1 && isStopWord(part);

/** The words in this order. A compound is also found as one word. */
function phraseOf(words: Word[]): Condition {
  const termsIn = ({ parts, joined, isName }: Word) =>
    parts.map((part, index) =>
      isStopWord(part) && (joined || !isName[index]) ? stopTerm(part) : stemOf(part),
    );
  let spellings: string[][] = [[]];
  for (const word of words) {
    const ways = [termsIn(word)];
    if (word.joined && spellings.length < MOST_SPELLINGS) ways.push([stemOf(word.joined)]);
    spellings = spellings.flatMap((start) => ways.map((way) => [...start, ...way]));
  }
  return anyOf(spellings.map((phrase) => (phrase.length === 1 ? { term: phrase.join() } : { phrase })));
}

/** The word itself or, where it is the beginning of others, those too. */
function wordOf(word: Word, mayBeUnfinished: boolean, { isForNames }: SearchOptions): Condition {
  const [part = '', ...others] = word.parts;
  if (others.length > 0 && !word.joined) return phraseOf([word]);
  if (isForNames && mayBeUnfinished && !isShortName(word)) {
    const beginning = (prefix: string) => anyOf([{ prefix }, { prefix: stopTerm(prefix) }]);
    const spelled = allOf(word.parts.map(beginning));
    return word.joined ? anyOf([spelled, { prefix: word.joined }]) : spelled;
  }
  const whole = word.joined ? phraseOf([word]) : { term: stemOf(part) };
  const prefix = word.joined ?? part;
  // "WHO" is a whole name, and "C++" and "3.5" are whole words.
  if (!mayBeUnfinished || prefix.length < SHORTEST_PREFIX || isStopWord(prefix) || !/\p{L}$/u.test(prefix))
    return whole;
  return 'term' in whole && whole.term === prefix ? { prefix } : anyOf([whole, { prefix }]);
}

/** What a typed search asks for. An empty one lets everything through, and one without a word nothing. */
export function parseSearch(typed: string, options: SearchOptions = {}): Condition {
  if (typed.trim() === '') return ALWAYS;
  const clauses = clausesOf(typed);
  const groups: Condition[][] = [];
  let isAlternative = false;
  for (const clause of clauses) {
    const { isPhrase, isExcluded } = clause;
    // An OR reaches past words that are left out, as in "ECB OR the Fed".
    isAlternative ||= clause.isAlternative;
    const keepsFillers =
      isPhrase || (options.isForNames && (clause === clauses[0] || clause === clauses.at(-1)));
    const words = keepsFillers ? clause.words : clause.words.filter((word) => !isFiller(word));
    if (words.length === 0) continue;
    const mayBeUnfinished = (word: Word) =>
      !isExcluded && (options.isForNames === true || word === clauses.at(-1)?.words.at(-1));
    const wanted = isPhrase
      ? phraseOf(words)
      : allOf(words.map((word) => wordOf(word, mayBeUnfinished(word), options)));
    if (!isAlternative || groups.length === 0) groups.push([]);
    groups.at(-1)?.push(isExcluded ? { not: wanted } : wanted);
    isAlternative = false;
  }
  if (groups.length > 0) return allOf(groups.map(anyOf));
  // Stop words are searched for when there is nothing else.
  return clauses.length > 0 ? phraseOf(clauses.flatMap(({ words }) => words)) : NEVER;
}

/** A test for texts, such as the labels of a list that a box narrows. */
export function searchFor(typed: string, options: SearchOptions = {}): (text: string) => boolean {
  const condition = parseSearch(typed, options);
  return (text) => meets(termsOf(text), condition);
}
