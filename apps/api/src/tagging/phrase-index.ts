import { termForms, type Word } from './words';

const GAP = '..';
const MAX_GAP_WORDS = 6;

interface Branch<Value> {
  next?: Map<string, Branch<Value>>;
  values?: Value[];
}

export interface PhraseMatch<Value> {
  value: Value;
  /** Positions of the first and last word. */
  first: number;
  last: number;
  hasGap: boolean;
}

function grow<Value>(from: Branch<Value>, form: string): Branch<Value> {
  from.next ??= new Map();
  const branch = from.next.get(form) ?? {};
  from.next.set(form, branch);
  return branch;
}

/** A trie of words. Phrases and gaps are short, so a search is linear in the text. */
export class PhraseIndex<Value> {
  private readonly root: Branch<Value> = {};

  add(term: string, value: Value): void {
    let ends = [this.root];
    for (const slot of term.split(' ')) {
      const choices = slot.split('|').map(termForms);
      ends = ends.flatMap((end) => choices.map((forms) => forms.reduce(grow<Value>, end)));
    }
    for (const end of ends) (end.values ??= []).push(value);
  }

  /** Every match, in the order of their first words. */
  find(words: Word[]): PhraseMatch<Value>[] {
    const matches: PhraseMatch<Value>[] = [];
    function follow(from: Branch<Value>, first: number, position: number, hasGap: boolean): void {
      const word = words[position];
      if (!from.next || !word || (word.startsSentence && position > first)) return;
      for (const form of word.forms) {
        const branch = from.next.get(form);
        if (!branch) continue;
        for (const value of branch.values ?? []) matches.push({ value, first, last: position, hasGap });
        follow(branch, first, position + 1, hasGap);
      }
      const afterGap = from.next.get(GAP);
      if (!afterGap) return;
      for (let resume = position; resume <= position + MAX_GAP_WORDS; resume++) {
        if (words[resume]?.startsSentence) break;
        follow(afterGap, first, resume, true);
      }
    }
    words.forEach((_, first) => follow(this.root, first, first, false));
    return matches;
  }
}
