import type { MatchType } from '@investor-network/contract/matches';
import { PROFILE_LIMITS } from '@investor-network/contract/members';
import { INDUSTRIES } from '@investor-network/contract/vocabulary';
import { ceilingOf, FULL_POINTS, LOWEST_POINTS, pointsOf } from './formula';
import { pointsIn, rankOf, type Rank } from './ranks';
import { countBits, type Traits } from './traits';

/** Candidates as two lists of one length, the highest number first. */
export interface Group {
  numbers: number[];
  traits: Traits[];
}

/** The sets of industries whose candidates can score `ceiling` at best. */
export interface Tier {
  ceiling: number;
  industrySets: number[];
}

const setsOfUpTo = (size: number) =>
  Array.from({ length: 2 ** INDUSTRIES.length - 1 }, (_, place) => place + 1).filter(
    (set) => countBits(set) <= size,
  );

const INDUSTRY_SETS = { user: setsOfUpTo(PROFILE_LIMITS.industries.max), project: setsOfUpTo(1) };

/** The order in which to search for a viewer with these industries: the highest ceiling first. */
export function tiersFor(industries: number, type: MatchType): Tier[] {
  const tiers = new Map<number, Tier>();
  for (const set of INDUSTRY_SETS[type]) {
    const ceiling = ceilingOf(industries, set);
    const tier = tiers.get(ceiling);
    if (tier) tier.industrySets.push(set);
    else tiers.set(ceiling, { ceiling, industrySets: [set] });
  }
  return [...tiers.values()].sort((a, b) => b.ceiling - a.ceiling);
}

/** Keeps a viewer's `depth` best matches among the candidates that it is offered. */
export class Ranking {
  /** Twice the depth, so that sorting once in a while replaces a heap. */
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
    for (let place = 0; place < numbers.length; place++) {
      const number = numbers[place] as number;
      if (rankOf(ceiling, number) < this.floor) return;
      this.keep(rankOf(pointsOf(this.viewer, traits[place] as Traits), number));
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
    for (let place = this.count - 1; place >= 0; place--) ranks.push(this.kept[place] as Rank);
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
