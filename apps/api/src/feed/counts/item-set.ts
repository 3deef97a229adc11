import { evaluate, type Condition, type Leaf } from '@investor-network/contract/search-condition';
import { TypedFastBitSet } from 'typedfastbitset';
import { lowerBound, TermIndex } from './term-index';

/** What counting needs of an item besides its terms. Times are in milliseconds. */
export interface CountedItem {
  id: string;
  arrival: number;
  arrivedAt: number;
  publishedAt: number;
  /** Only a project has one. */
  expiresAt: number | null;
  /** Its author or owner, or a story's sources. */
  originIds: string[];
}

export type ItemWithTerms = CountedItem & { terms: string };

const milliseconds = (time: string) => `(date_part('epoch', ${time}) * 1000)::bigint`;

/** Rows of `ItemWithTerms`. Add a `WHERE`. */
export const ITEMS_WITH_TERMS_SQL = `
  SELECT id, arrival, ${milliseconds('arrived_at')} AS "arrivedAt", ${milliseconds('published_at')} AS "publishedAt",
    ${milliseconds('expires_at')} AS "expiresAt", to_json(origin_ids) AS "originIds", terms::text
  FROM feed_index indexed, LATERAL (
    SELECT arrival, arrived_at FROM feed_batches WHERE id = (SELECT batch_id FROM feed_items WHERE id = indexed.id) OFFSET 0
  ) batch`;

/** A group of this many items is tested at once, as the bits of one number. */
const GROUP_SIZE = 32;

const keyOf = (leaf: Leaf) => ('term' in leaf ? leaf.term : JSON.stringify(leaf));

/** Items in memory, to be selected by any condition. Each version of an item takes the next slot. */
export class ItemSet {
  private readonly items: CountedItem[] = [];
  /** For each slot, the latest arrival up to it. */
  private readonly latestArrivals: number[] = [];
  private readonly slotsById = new Map<string, number>();
  private readonly current = new TypedFastBitSet();
  private readonly terms = new TermIndex();
  /** Items share their lists of origins, which keeps those in the processor's cache while counting. */
  private readonly originLists = new Map<string, string[]>();

  private readonly slotsByFirstOrigin = new Map<string, number[]>();
  /** Those that can stop being new with time, or that have an earlier arrival than a slot before them. */
  private readonly irregular = new TypedFastBitSet();

  /** What arrived before `agingBefore` may grow too old to be new while the set is in use. */
  constructor(private readonly agingBefore = 0) {}

  /** Replaced and removed versions included. */
  get slotCount(): number {
    return this.items.length;
  }

  add({ id, arrival, arrivedAt, publishedAt, expiresAt, originIds, terms }: ItemWithTerms): number {
    const shared = this.originLists.get(String(originIds)) ?? originIds;
    this.originLists.set(String(originIds), shared);
    const slot = this.items.push({ id, arrival, arrivedAt, publishedAt, expiresAt, originIds: shared }) - 1;
    const latest = Math.max(arrival, this.latestArrivals.at(-1) ?? 0);
    this.latestArrivals.push(latest);
    if (expiresAt !== null || arrivedAt < this.agingBefore || arrival < latest) this.irregular.add(slot);
    const [origin = id] = shared;
    const ofOrigin = this.slotsByFirstOrigin.get(origin) ?? [];
    ofOrigin.push(slot);
    this.slotsByFirstOrigin.set(origin, ofOrigin);
    this.slotsById.set(id, slot);
    this.current.add(slot);
    this.terms.add(slot, terms);
    return slot;
  }

  /** Gives the slot that it had. That can still be read and tested. */
  remove(id: string): number | undefined {
    const slot = this.slotsById.get(id);
    if (slot !== undefined) this.current.remove(slot);
    this.slotsById.delete(id);
    return slot;
  }

  slotOf(id: string): number | undefined {
    return this.slotsById.get(id);
  }

  at(slot: number): CountedItem {
    const item = this.items[slot];
    if (!item) throw new Error(`There is no item in slot ${slot}`);
    return item;
  }

  tagsAt(slot: number): string[] {
    return this.terms.tagsAt(slot);
  }

  /** The slots that meet the condition. With a marker, those before the first later arrival are left out. */
  select(condition: Condition, marker = 0): TypedFastBitSet {
    const firstSlot = lowerBound(this.latestArrivals, marker + 1);
    const within = this.current.clone();
    within.trim();
    within.removeRange(0, firstSlot);
    const selected = evaluate<TypedFastBitSet>(condition, {
      leaf: (leaf) => this.terms.slotsWith(leaf, firstSlot),
      all: (sets) => sets.reduce((all, set) => all.intersection(set), within.clone()),
      // All but those in none of the sets. A union would grow to twice the longest of them.
      any: (sets) => sets.reduce((none, set) => none.difference(set), within.clone()).change(within),
      not: (set) => within.new_difference(set),
    });
    return within.intersection(selected);
  }

  /** The slots to test one by one. Any other that `select` gives for a marker is new to the reader. */
  doubtful(isExcluded: (origin: string) => boolean): TypedFastBitSet {
    const doubtful = this.irregular.clone();
    this.slotsByFirstOrigin.forEach((slots, origin) => {
      if (isExcluded(origin)) for (const slot of slots) doubtful.add(slot);
    });
    return doubtful;
  }

  countWithTag(slots: TypedFastBitSet, tag: string): number {
    return slots.intersection_size(this.terms.slotsWith({ term: tag }));
  }

  /** For testing a few items against many conditions: each term is looked up once. Gives those that meet one. */
  matcher<Subject extends { slot: number }>(subjects: Subject[]): (condition: Condition) => Subject[] {
    const groups = Array.from({ length: Math.ceil(subjects.length / GROUP_SIZE) }, (_, index) => {
      const group = subjects.slice(index * GROUP_SIZE, (index + 1) * GROUP_SIZE);
      return { group, bitsOf: this.asBits(group.map(({ slot }) => slot)) };
    });
    return (condition) => {
      const matched: Subject[] = [];
      for (const { group, bitsOf } of groups) {
        const bits = bitsOf(condition);
        if (bits !== 0) matched.push(...group.filter((_, index) => bits & (1 << index)));
      }
      return matched;
    };
  }

  /** Not through `evaluate`: most conditions fail on their first part, and stopping there saves most of the work. */
  private asBits(slots: number[]): (condition: Condition) => number {
    const known = new Map<string, number>();
    const bitsOfLeaf = (leaf: Leaf) => {
      const key = keyOf(leaf);
      let bits = known.get(key);
      if (bits === undefined) {
        bits = this.terms.test(leaf, slots).reduce((all, has, index) => all | (Number(has) << index), 0);
        known.set(key, bits);
      }
      return bits;
    };
    const bitsOf = (condition: Condition): number => {
      if ('all' in condition) return condition.all.reduce((bits, part) => bits && bits & bitsOf(part), ~0);
      if ('any' in condition) return condition.any.reduce((bits, part) => bits | bitsOf(part), 0);
      return 'not' in condition ? ~bitsOf(condition.not) : bitsOfLeaf(condition);
    };
    return bitsOf;
  }
}
