import { isTagTerm } from '@investor-network/contract/feed-terms';
import type { Condition } from '@investor-network/contract/search-condition';
import { TypedFastBitSet } from 'typedfastbitset';

/** The conditions that have a first, a second or a later choice of tags, and those to which each tag is an answer. */
interface ChoiceIndex {
  asking: TypedFastBitSet;
  byTag: Map<string, TypedFastBitSet>;
}

/** The parts of a condition that ask for one of some tags. An item that meets it has a tag from each. */
function tagChoicesOf(condition: Condition): string[][] {
  return ('all' in condition ? condition.all : [condition]).flatMap((part) => {
    const options = 'any' in part ? part.any : [part];
    const tags = options.flatMap((option) => ('term' in option && isTagTerm(option.term) ? option.term : []));
    return tags.length === options.length ? [tags] : [];
  });
}

/** Holds many conditions by the tags that they ask for, so that an item is tested against few of them. */
export class ConditionIndex<Entry extends { condition: Condition }> {
  private readonly entries = new Map<number, Entry>();
  private readonly slots = new Map<Entry, number>();
  private readonly freeSlots: number[] = [];
  private readonly used = new TypedFastBitSet();
  private readonly choices: ChoiceIndex[] = [];

  get size(): number {
    return this.entries.size;
  }

  add(entry: Entry): void {
    const slot = this.freeSlots.pop() ?? this.entries.size;
    this.entries.set(slot, entry);
    this.slots.set(entry, slot);
    for (const set of this.setsOf(entry)) set.add(slot);
  }

  delete(entry: Entry): void {
    const slot = this.slots.get(entry);
    if (slot === undefined) return;
    for (const set of this.setsOf(entry)) set.remove(slot);
    this.entries.delete(slot);
    this.slots.delete(entry);
    this.freeSlots.push(slot);
  }

  /** Takes the tags of each of some items. Gives the entries that one of them may meet: words are not tested. */
  candidates(tagsOfEach: string[][]): Entry[] {
    const found = new TypedFastBitSet();
    for (const tags of tagsOfEach) {
      const possible = this.used.clone();
      for (const { asking, byTag } of this.choices) {
        const unanswered = asking.clone();
        for (const answered of tags.flatMap((tag) => byTag.get(tag) ?? [])) unanswered.difference(answered);
        possible.difference(unanswered);
      }
      found.union(possible);
    }
    return found.array().flatMap((slot) => this.entries.get(slot) ?? []);
  }

  private *setsOf({ condition }: Entry): Generator<TypedFastBitSet> {
    yield this.used;
    for (const [rank, tags] of tagChoicesOf(condition).entries()) {
      const { asking, byTag } = (this.choices[rank] ??= {
        asking: new TypedFastBitSet(),
        byTag: new Map<string, TypedFastBitSet>(),
      });
      yield asking;
      for (const tag of tags) {
        const set = byTag.get(tag) ?? new TypedFastBitSet();
        byTag.set(tag, set);
        yield set;
      }
    }
  }
}
