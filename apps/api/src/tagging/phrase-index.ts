import { termForms, wordSplitter, type Word } from './words';

const GAP = '..';
const MAX_GAP_WORDS = 6;
/** A gap stays within its clause: "plans IPO as sales climb" plans no sale. */
const OPENS_CLAUSE = new Set(['as', 'amid', 'while', 'but', 'despite']);

interface Branch<Value> {
  /** By the code of the next word's form. */
  next: Map<number, Branch<Value>> | undefined;
  afterGap: Branch<Value> | undefined;
  values: Value[] | undefined;
}

export interface PhraseMatch<Value> {
  value: Value;
  /** Positions of the first and last word. */
  first: number;
  last: number;
  hasGap: boolean;
}

const newBranch = <Value>(): Branch<Value> => ({ next: undefined, afterGap: undefined, values: undefined });

/** A trie of words. Phrases and gaps are short, so a search is linear in the text. */
export class PhraseIndex<Value extends { text: string }> {
  private readonly root = newBranch<Value>();
  /** A number for each form in any term. */
  private readonly codes = new Map<string, number>();
  readonly splitWords = wordSplitter((form) => this.codes.get(form));

  constructor(terms: readonly Value[]) {
    for (const term of terms) this.add(term.text, term);
  }

  private add(term: string, value: Value): void {
    let ends = [this.root];
    for (const slot of term.split(' ')) {
      const choices = slot.split('|').map(termForms);
      ends = ends.flatMap((end) =>
        slot === GAP
          ? (end.afterGap ??= newBranch())
          : choices.map((forms) => forms.reduce((from, form) => this.grow(from, form), end)),
      );
    }
    const alone = [value];
    for (const end of ends) end.values = end.values?.concat(alone) ?? alone;
  }

  /** Every match, in the order of their first words. */
  find(words: Word[]): PhraseMatch<Value>[] {
    const matches: PhraseMatch<Value>[] = [];
    function follow(from: Branch<Value>, first: number, position: number, hasGap: boolean): void {
      const { next, afterGap } = from;
      const word = words[position];
      if (!word || (word.startsSentence && position > first)) return;
      for (const code of word.codes) {
        const branch = next?.get(code);
        if (!branch) continue;
        if (branch.values)
          for (const value of branch.values) matches.push({ value, first, last: position, hasGap });
        if (branch.next ?? branch.afterGap) follow(branch, first, position + 1, hasGap);
      }
      if (!afterGap) return;
      for (let resume = position; resume <= position + MAX_GAP_WORDS; resume++) {
        if (words[resume]?.startsSentence !== false) break;
        follow(afterGap, first, resume, true);
        if (OPENS_CLAUSE.has(words[resume]?.form ?? '')) break;
      }
    }
    for (let first = 0; first < words.length; first++) follow(this.root, first, first, false);
    return matches;
  }

  private grow(from: Branch<Value>, form: string): Branch<Value> {
    const code = this.codes.get(form) ?? this.codes.size;
    this.codes.set(form, code);
    from.next ??= new Map();
    const branch = from.next.get(code) ?? newBranch();
    from.next.set(code, branch);
    return branch;
  }
}
