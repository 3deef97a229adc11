import { isTagTerm } from '@investor-network/contract/feed-terms';
import type { Leaf } from '@investor-network/contract/search-condition';
import { TypedFastBitSet } from 'typedfastbitset';

/** An occurrence is an item's slot times this, plus the term's position. PostgreSQL's positions stay below it. */
const SLOT_SIZE = 2 ** 14;
/** No search of the feed has a shorter prefix. */
const BEGINNING = 3;
/** One term of a `tsvector` as PostgreSQL prints it, with its positions. */
const STORED_TERM = /'((?:[^']|'')+)'(?::([\d,]+))?/g;

/** The index of the first number that is not below `wanted`. */
export function lowerBound(sorted: number[], wanted: number): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sorted[middle] ?? Infinity) < wanted) low = middle + 1;
    else high = middle;
  }
  return low;
}

const firstFrom = (sorted: number[], wanted: number) => sorted[lowerBound(sorted, wanted)] ?? Infinity;

/** An inverted index in memory. Items are known by their slots, and are added in the order of those. */
export class TermIndex {
  private readonly slotsByTag = new Map<string, TypedFastBitSet>();
  private readonly occurrencesByTerm = new Map<string, number[]>();
  private readonly termsByBeginning = new Map<string, string[]>();

  add(slot: number, tsVector: string): void {
    for (const [, quoted = '', positions = '0'] of tsVector.matchAll(STORED_TERM)) {
      // Few terms have a quote or a second position, and looking first takes half the time.
      const term = quoted.includes("'") ? quoted.replaceAll("''", "'") : quoted;
      if (isTagTerm(term)) this.slotsOfTag(term).add(slot);
      else
        for (const position of positions.includes(',') ? positions.split(',') : [positions])
          this.addOccurrence(term, slot * SLOT_SIZE + Number(position));
    }
  }

  /** The slots that have it, of which those before `firstSlot` may be missing. Do not change the set. */
  slotsWith(leaf: Leaf, firstSlot = 0): TypedFastBitSet {
    if ('term' in leaf && isTagTerm(leaf.term)) return this.slotsOfTag(leaf.term);
    const slots = new TypedFastBitSet();
    for (const occurrences of this.occurrencesOf(leaf)) {
      // From the end, so that the set grows once.
      const first = lowerBound(occurrences, firstSlot * SLOT_SIZE);
      for (let index = occurrences.length - 1; index >= first; index--)
        slots.add(Math.floor((occurrences[index] ?? 0) / SLOT_SIZE));
    }
    return slots;
  }

  tagsAt(slot: number): string[] {
    return [...this.slotsByTag.keys()].filter((tag) => this.slotsOfTag(tag).has(slot));
  }

  /** For each of a few slots, whether it has the leaf. */
  test(leaf: Leaf, slots: number[]): boolean[] {
    if ('term' in leaf && isTagTerm(leaf.term))
      return slots.map((slot) => this.slotsOfTag(leaf.term).has(slot));
    const lists = this.occurrencesOf(leaf);
    return slots.map((slot) =>
      lists.some((list) => firstFrom(list, slot * SLOT_SIZE) < (slot + 1) * SLOT_SIZE),
    );
  }

  private occurrencesOf(leaf: Leaf): number[][] {
    const listOf = (term: string) => this.occurrencesByTerm.get(term) ?? [];
    if ('term' in leaf) return [listOf(leaf.term)];
    if ('prefix' in leaf) {
      const alike = this.termsByBeginning.get(leaf.prefix.slice(0, BEGINNING)) ?? [];
      return alike.filter((term) => term.startsWith(leaf.prefix)).map(listOf);
    }
    const lists = leaf.phrase.map(listOf);
    const rarest = lists.reduce((one, other) => (other.length < one.length ? other : one));
    const isInPhrase = (occurrence: number) => {
      const start = occurrence - lists.indexOf(rarest);
      return lists.every((list, step) => firstFrom(list, start + step) === start + step);
    };
    return [rarest.filter(isInPhrase)];
  }

  private slotsOfTag(tag: string): TypedFastBitSet {
    let slots = this.slotsByTag.get(tag);
    if (!slots) this.slotsByTag.set(tag, (slots = new TypedFastBitSet()));
    return slots;
  }

  private addOccurrence(term: string, occurrence: number): void {
    const occurrences = this.occurrencesByTerm.get(term);
    if (occurrences) return void occurrences.push(occurrence);
    this.occurrencesByTerm.set(term, [occurrence]);
    const alike = this.termsByBeginning.get(term.slice(0, BEGINNING));
    if (alike) alike.push(term);
    else this.termsByBeginning.set(term.slice(0, BEGINNING), [term]);
  }
}
