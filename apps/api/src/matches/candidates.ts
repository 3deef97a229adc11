import type { MatchType } from '@investor-network/contract/matches';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { memberRowsSql } from '../members/member-sql';
import { listingRowsSql } from '../projects/listing-sql';
import type { Group } from './ranking';
import {
  parseSet,
  parseTraits,
  traitsKeyOf,
  type IdSet,
  type Interests,
  type SetKey,
  type TraitsKey,
} from './traits';

interface Target extends Interests {
  id: string;
  memberId: string;
  projectId: string | null;
}

/** Makes a `StoredGroup` of rows of `match_candidates`. */
export const GROUP_COLUMNS = `json_agg(number ORDER BY number DESC) AS numbers,
  json_agg(traits ORDER BY number DESC) AS traits`;

export interface StoredGroup {
  numbers: number[];
  traits: TraitsKey[];
}

export const parseGroup = ({ numbers, traits }: StoredGroup): Group => ({
  numbers,
  traits: traits.map(parseTraits),
});

/** Steps through the index from one set to the next, where DISTINCT would read every candidate. */
const INDUSTRY_SETS = `WITH RECURSIVE sets (key) AS (
    SELECT min(industries) FROM match_candidates WHERE target_type = $1
    UNION ALL
    SELECT (SELECT min(industries) FROM match_candidates WHERE target_type = $1 AND industries > key)
    FROM sets WHERE key IS NOT NULL
  ) SELECT key FROM sets WHERE key IS NOT NULL`;

/**
 * Every member with a profile and every active project, numbered in the order in which they got their traits.
 * Who is hidden from whom is decided when reading, so lifting a block or a suspension needs no work here.
 */
@Injectable()
export class Candidates {
  constructor(private readonly database: Database) {}

  /** Brings these members and their projects up to date. */
  async renew(memberIds: string[]): Promise<void> {
    const found = await this.differences(memberIds);
    if (found.outdated.length + found.missing.length === 0) return;

    // Numbers must be committed in order: whoever sees one takes it that all lower ones are there.
    await this.database.lock('match_candidates', async () => {
      // Projects change and go while their owner's row is locked, so they now stand still too.
      await this.database.rows(`SELECT FROM ${memberRowsSql} m WHERE id = ANY($1) FOR SHARE`, [memberIds]);
      const { outdated, missing } = await this.differences(memberIds);
      await this.database.rows('DELETE FROM match_candidates WHERE number = ANY($1)', [outdated]);
      await this.database.rows(
        `INSERT INTO match_candidates (member_id, project_id, traits)
         SELECT * FROM unnest($1::uuid[], $2::uuid[], $3::text[])`,
        [
          missing.map(({ memberId }) => memberId),
          missing.map(({ projectId }) => projectId),
          missing.map(traitsKeyOf),
        ],
      );
    });
  }

  async newestNumber(): Promise<number> {
    const sql = 'SELECT coalesce(max(number), 0) AS number FROM match_candidates';
    return (await this.database.one<{ number: number }>(sql)).number;
  }

  /** The sets of industries that candidates have. */
  async industrySets(type: MatchType): Promise<{ key: SetKey; industries: IdSet }[]> {
    const rows = await this.database.rows<{ key: SetKey }>(INDUSTRY_SETS, [type]);
    return rows.map(({ key }) => ({ key, industries: parseSet(key) }));
  }

  /** Those up to a number: all of them, or those with one of some sets of industries. A group for each set. */
  async groups(type: MatchType, through: number, sets?: { key: SetKey }[]) {
    const rows = await this.database.rows<StoredGroup & { industries: SetKey }>(
      `SELECT industries, ${GROUP_COLUMNS} FROM match_candidates
       WHERE target_type = $1 AND number <= $2 AND ($3::text[] IS NULL OR industries = ANY($3))
       GROUP BY industries`,
      [type, through, sets?.map(({ key }) => key)],
    );
    return rows.map((row) => ({ ...parseGroup(row), industries: parseSet(row.industries) }));
  }

  private async differences(memberIds: string[]) {
    const targets = await this.database.rows<Target>(
      `SELECT id, id AS "memberId", NULL::uuid AS "projectId", role, industries, regions, goals AS needs
       FROM ${memberRowsSql} m WHERE id = ANY($1) AND is_onboarded
       UNION ALL
       SELECT p.id, m.id, p.id, m.role, ARRAY[p.industry], ARRAY[p.region], p.needs
       FROM ${listingRowsSql} p JOIN ${memberRowsSql} m ON m.id = p.owner_id
       WHERE p.owner_id = ANY($1) AND p.state = 'active' AND m.is_onboarded`,
      [memberIds],
    );
    const stored = await this.database.rows<{ id: string; number: number; traits: TraitsKey }>(
      'SELECT target_id AS id, number, traits FROM match_candidates WHERE member_id = ANY($1)',
      [memberIds],
    );
    const present = new Map(targets.map((target) => [target.id, traitsKeyOf(target)]));
    const kept = new Map(stored.map(({ id, traits }) => [id, traits]));
    return {
      outdated: stored.filter(({ id, traits }) => present.get(id) !== traits).map(({ number }) => number),
      missing: targets.filter(({ id }) => present.get(id) !== kept.get(id)),
    };
  }
}
