import { ceilingOf, FULL_POINTS, LOWEST_POINTS, pointsOf } from './formula';
import { pointsIn, rankOf, type Rank } from './ranks';
import { type IdSet, type Traits } from './traits';

/** Candidates as two lists of one length, the highest number first. */
export interface Group {
  numbers: number[];
  traits: Traits[];
}

/** Sets of industries, or groups with one set each, whose candidates can score `ceiling` at best. */
export interface Tier<Entry> {
  ceiling: number;
  entries: Entry[];
}

/** The order in which to search for a viewer with these industries: the highest ceiling first. */
export function tiersFor<Entry extends { industries: IdSet }>(
  industries: IdSet,
  entries: Entry[],
): Tier<Entry>[] {
  const tiers = new Map<number, Tier<Entry>>();
  for (const entry of entries) {
    const ceiling = ceilingOf(industries, entry.industries);
    const tier = tiers.get(ceiling);
    if (tier) tier.entries.push(entry);
    else tiers.set(ceiling, { ceiling, entries: [entry] });
  }
  return [...tiers.values()].sort((a, b) => b.ceiling - a.ceiling);
}

/** Keeps a viewer's `depth` best matches among the candidates that it is offered. */
export class Ranking {
  /** Twice the depth, so that sorting once in a while reindexs a heap. */
  private readonly kept: Float64Array;
  private count = 0;
  private floor = rankOf(LOWEST_POINTS, 0);

  constructor(
    private readonly viewer: Traits,
    private readonly depth: number,
    ranked: Rank[] = [],
  ) {
    this.kept = new Float64Array(2 * depth);
    for (const rank of ranked) this.keep(rank);
  }

  /** Stops at the first candidate that is too old to get in even if it scored `ceiling`. */
  offer({ numbers, traits }: Group, ceiling = FULL_POINTS): void {
    for (let index = 0; index < numbers.length; index++) {
      const number = numbers[index] as number;
      if (rankOf(ceiling, number) < this.floor) return;
      this.keep(rankOf(pointsOf(this.viewer, traits[index] as Traits), number));
    }
  }

  /** Whether no candidate that scores `ceiling` or less could get in. */
  isClosedTo(ceiling: number): boolean {
    if (this.count >= this.depth) this.trim();
    return ceiling < pointsIn(this.floor);
  }

  /** The best first. */
  best(): Rank[] {
    this.trim();
    const ranks: Rank[] = [];
    for (let index = this.count - 1; index >= 0; index--) ranks.push(this.kept[index] as Rank);
    return ranks;
  }

  private keep(rank: Rank): void {
    if (rank < this.floor) return;
    this.kept[this.count++] = rank;
    if (this.count === this.kept.length) this.trim();
  }

  private trim(): void {
    this.kept.subarray(0, this.count).sort();
    if (this.count < this.depth) return;
    this.kept.copyWithin(0, this.count - this.depth, this.count);
    this.count = this.depth;
    this.floor = this.kept[0] as Rank;
  }
}
