import type { MatchType } from '@investor-network/contract/matches';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { Candidates, GROUP_COLUMNS, parseGroup, type StoredGroup } from './candidates';
import { Ranking, tiersFor } from './ranking';
import { packRanks, unpackRanks, type Rank } from './ranks';
import { parseTraits, type Traits, type TraitsKey } from './traits';

/** The best candidates of one type, shared by all who have the same traits. */
export interface MatchList {
  traits: Traits;
  type: MatchType;
  /** The best first. There are fewer than `depth` only if there are no more matches. */
  ranks: Rank[];
  depth: number;
  /** Candidates up to this number were considered. */
  seenThrough: number;
}

/** A member is offered at least this many matches of each type, if there are as many. */
export const PROMISED_MATCHES = 100;
/** With room for the members and projects that a viewer does not see. */
export const USUAL_DEPTH = 120;

/** Up to this many candidates are simply all scored. Beyond it, a search by tiers is cheaper. */
const FEW_CANDIDATES = 2000;
/** Scoring fewer newcomers again at each read costs less than writing the list. */
const WORTH_SAVING = 50;

type Row = { viewer: TraitsKey; type: MatchType } & (
  { ranks: null } | { ranks: Buffer; depth: number; seenThrough: number; newcomers: StoredGroup | null }
);

const READ = {
  name: 'match-lists',
  text: `SELECT viewer.traits AS viewer, wanted.type, l.ranks, l.depth, l.seen_through AS "seenThrough",
      (SELECT to_json(found) FROM (
         SELECT ${GROUP_COLUMNS} FROM (
           SELECT number, traits FROM match_candidates WHERE target_type = l.target_type AND number > l.seen_through
           ORDER BY number LIMIT ${FEW_CANDIDATES}
         ) newer HAVING count(*) > 0
       ) found) AS newcomers
    FROM match_candidates viewer CROSS JOIN unnest($2::text[]) wanted (type)
    LEFT JOIN LATERAL (
      SELECT * FROM match_lists WHERE traits = viewer.traits AND target_type = wanted.type LIMIT 1
    ) l ON true
    WHERE viewer.target_id = $1`,
};

/**
 * A change rewrites nobody else's list. Its old candidate is gone, and its new one is merged into each list
 * when that is next read. Any version of a list is right for its `seenThrough`, so writers need no lock.
 */
@Injectable()
export class MatchLists {
  constructor(
    private readonly database: Database,
    private readonly candidates: Candidates,
  ) {}

  /** The up-to-date lists of a member or a project. There are none if that is not a candidate. */
  async of(targetId: string, types: readonly MatchType[]): Promise<MatchList[]> {
    const rows = await this.database.rows<Row>(READ, [targetId, types]);
    return Promise.all(rows.map((row) => this.caughtUp(row)));
  }

  /** Ranks afresh, and saves. */
  async search(traits: Traits, type: MatchType, depth: number): Promise<MatchList> {
    const seenThrough = await this.candidates.newestNumber();
    const ranking = new Ranking(traits, depth);
    if (seenThrough <= FEW_CANDIDATES) {
      for (const group of await this.candidates.groups(type, seenThrough)) ranking.offer(group);
    } else {
      for (const { ceiling, entries } of tiersFor(
        traits.industries,
        await this.candidates.industrySets(type),
      )) {
        if (ranking.isClosedTo(ceiling)) break;
        for (const group of await this.candidates.groups(type, seenThrough, entries))
          ranking.offer(group, ceiling);
      }
    }
    const list = { traits, type, depth, seenThrough, ranks: ranking.best() };
    await this.save([list]);
    return list;
  }

  async save(lists: MatchList[]): Promise<void> {
    const packed = lists.map(({ ranks }) => packRanks(ranks));
    let next = 1;
    // One binary value and an offset into it for each list: an array of them would travel as hexadecimal text.
    const rows = lists.map(({ traits, type, depth, seenThrough }, index) => {
      const [start, size] = [next, packed[index]?.length ?? 0];
      next += size;
      return { traits: traits.key, type, depth, seenThrough, start, size };
    });
    await this.database.rows(
      `INSERT INTO match_lists (traits, target_type, depth, seen_through, ranks)
       SELECT traits, type, depth, "seenThrough", substring($2::bytea FROM start FOR size)
       FROM json_to_recordset($1)
         AS l (traits text, type text, depth integer, "seenThrough" integer, start integer, size integer)
       ON CONFLICT (traits, target_type)
       DO UPDATE SET depth = excluded.depth, seen_through = excluded.seen_through, ranks = excluded.ranks`,
      [JSON.stringify(rows), Buffer.concat(packed)],
    );
  }

  private async caughtUp(row: Row): Promise<MatchList> {
    const [traits, type] = [parseTraits(row.viewer), row.type];
    if (!row.ranks) return this.search(traits, type, USUAL_DEPTH);
    const { depth, seenThrough, newcomers } = row;
    const stored = { traits, type, depth, seenThrough, ranks: unpackRanks(row.ranks) };
    if (!newcomers) return stored;
    if (newcomers.numbers.length === FEW_CANDIDATES) return this.search(traits, type, depth);

    const ranking = new Ranking(traits, depth, stored.ranks);
    ranking.offer(parseGroup(newcomers));
    const list = { ...stored, ranks: ranking.best(), seenThrough: Math.max(...newcomers.numbers) };
    if (newcomers.numbers.length >= WORTH_SAVING) await this.save([list]);
    return list;
  }
}
