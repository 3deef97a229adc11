const KEPT_A_GENERATION = 9000;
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

let questions = 0;
let recent = new Map<string, Spelling>();
let older = new Map<string, Spelling>();

function spell(text: string): Spelling {
  const lower = text.toLowerCase();
  const form = fold(IS_DOTTED.test(lower) ? lower.replaceAll('.', '') : lower);
  return { text, form, hasCapital: lower !== text, answers: new Array<unknown>(questions) };
}

/** A word that goes unused for a generation is forgotten, which costs less than tracking each use. */
export function spellingOf(text: string): Spelling {
  if (text.length > LONGEST_KEPT) return spell(text);
  let spelling = recent.get(text);
  if (spelling) return spelling;
  spelling = older.get(text) ?? spell(text);
  if (recent.size === KEPT_A_GENERATION) [older, recent] = [recent, new Map<string, Spelling>()];
  recent.set(text, spelling);
  return spelling;
}

/** Works an answer out once for each spelling. Most of the time for a text would otherwise go on look-ups in word lists. */
export function perSpelling<Answer>(work: (spelling: Spelling) => NonNullable<Answer>) {
  const slot = questions++;
  return (spelling: Spelling) => (spelling.answers[slot] ??= work(spelling)) as NonNullable<Answer>;
}
