import { MATCH_TYPES, type MatchType } from '@investor-network/contract/matches';
import { Injectable } from '@nestjs/common';
import { inSlices } from '../common/in-slices';
import { Database } from '../database/database';
import { memberRowsSql } from '../members/member-sql';
import { Candidates } from './candidates';
import { MatchLists, USUAL_DEPTH, type MatchList } from './match-lists';
import { Ranking, tiersFor, type Group } from './ranking';
import { type IdSet, type Traits, type TraitsKey } from './traits';

// Small steps, between which requests get the event loop and the embedded database's one connection.
const MEMBERS_A_STEP = 500;
const SETS_A_STEP = 20;
const VIEWERS_A_STEP = 100;

const AFTER_EVERY_KEY = '~';
const NO_ID = '00000000-0000-0000-0000-000000000000';

type IndustryGroup = Group & { industries: IdSet };

function* inSteps<Item>(items: Item[], size: number): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** Gives a function that ranks these candidates for any viewer with these industries. */
function rankerFor(industries: IdSet, candidates: IndustryGroup[]) {
  const tiers = tiersFor(industries, candidates);
  return (viewer: Traits) => {
    const ranking = new Ranking(viewer, USUAL_DEPTH);
    for (const { ceiling, entries } of tiers) {
      if (ranking.isClosedTo(ceiling)) break;
      for (const group of entries) ranking.offer(group, ceiling);
    }
    return ranking.best();
  };
}

/** Ranks every list afresh, with all candidates in memory. */
@Injectable()
export class NightlyMatching {
  constructor(
    private readonly database: Database,
    private readonly candidates: Candidates,
    private readonly lists: MatchLists,
  ) {}

  async run(): Promise<void> {
    await this.renewCandidates();
    const seenThrough = await this.candidates.newestNumber();
    const candidates = {
      user: await this.load('user', seenThrough),
      project: await this.load('project', seenThrough),
    };
    // Members with the same traits share a list. In order of traits, those with the same industries are together.
    const byKey = new Map(
      candidates.user.flatMap(({ traits }) => traits.map((each) => [each.key, each] as const)),
    );
    const viewers = [...byKey.values()].sort((a, b) => (a.key < b.key ? -1 : 1));

    for (const type of MATCH_TYPES) {
      let ranker: { industries: IdSet; rank: ReturnType<typeof rankerFor> } | undefined;
      const listFor = (traits: Traits): MatchList => {
        const { industries } = traits;
        if (ranker?.industries !== industries)
          ranker = { industries, rank: rankerFor(industries, candidates[type]) };
        return { traits, type, depth: USUAL_DEPTH, seenThrough, ranks: ranker.rank(traits) };
      };
      for (const step of inSteps(viewers, VIEWERS_A_STEP)) {
        const lists: MatchList[] = [];
        await inSlices(step, (traits) => lists.push(listFor(traits)));
        await this.lists.save(lists);
      }
    }
    await this.dropListsExcept(viewers.map(({ key }) => key));
  }

  private async renewCandidates(): Promise<void> {
    for (let after: string | undefined = NO_ID; after;) {
      const members: { id: string }[] = await this.database.rows(
        `SELECT id FROM ${memberRowsSql} m WHERE id > $1 ORDER BY id LIMIT $2`,
        [after, MEMBERS_A_STEP],
      );
      await this.candidates.renew(members.map(({ id }) => id));
      after = members.at(-1)?.id;
    }
  }

  private async load(type: MatchType, through: number): Promise<IndustryGroup[]> {
    const groups: IndustryGroup[] = [];
    for (const sets of inSteps(await this.candidates.industrySets(type), SETS_A_STEP))
      groups.push(...(await this.candidates.groups(type, through, sets)));
    return groups;
  }

  /** A list that was made meanwhile may go too. It is made again when it is read. */
  private async dropListsExcept(viewers: TraitsKey[]): Promise<void> {
    let after = '';
    for (const step of inSteps([...viewers, AFTER_EVERY_KEY], MEMBERS_A_STEP)) {
      const last = step.at(-1) ?? after;
      await this.database.rows(
        'DELETE FROM match_lists WHERE traits > $1 AND traits <= $2 AND traits <> ALL($3)',
        [after, last, step],
      );
      after = last;
    }
  }
}
