const MOST_KEPT = 8000;
/** Short words are the ones that recur. A longer one is a view of its whole text, and would keep that in memory. */
const LONGEST_KEPT = 12;
const ARABIC_ARTICLE = /^(?:[وب]?ال|لل)(?=...)/;
export const IS_DOTTED = /^(?:.\.)+.?$/u;

/** What holds for a word wherever it stands. */
export interface Spelling {
  text: string;
  /** What patterns see: a word in lower case without accents, a mark, or a kind such as `<money>`. */
  form: string;
  hasCapital: boolean;
  /** What `perSpelling` functions have found out about it. All tokens that are spelled so share this. */
  answers: unknown[];
}

/** Drops accents and the Arabic article, which writers and grammar add at will. */
export function fold(word: string): string {
  if (!/\P{ASCII}/u.test(word)) return word;
  return word.normalize('NFKD').replace(/\p{M}/gu, '').replace(ARABIC_ARTICLE, '').replaceAll('’', "'");
}

const known = new Map<string, Spelling>();

export function spellingOf(text: string): Spelling {
  const found = known.get(text);
  if (found) return found;
  const lower = text.toLowerCase();
  const form = fold(IS_DOTTED.test(lower) ? lower.replaceAll('.', '') : lower);
  const spelling = { text, form, hasCapital: lower !== text, answers: [] };
  // Starting afresh costs less than tracking which words are in use.
  if (known.size === MOST_KEPT) known.clear();
  if (text.length <= LONGEST_KEPT) known.set(text, spelling);
  return spelling;
}

let questions = 0;

/** Works an answer out once for each spelling. Most of the time for a text would otherwise go on look-ups in word lists. */
export function perSpelling<Answer>(work: (spelling: Spelling) => NonNullable<Answer>) {
  const slot = questions++;
  return (spelling: Spelling) => (spelling.answers[slot] ??= work(spelling)) as NonNullable<Answer>;
}
