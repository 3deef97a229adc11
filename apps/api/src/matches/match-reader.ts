import { MATCH_TYPES, type Match, type MatchQuery } from '@investor-network/contract/matches';
import type { Page, PageQuery } from '@investor-network/contract/paging';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { invalidCursor } from '../common/paging';
import { Database } from '../database/database';
import { passedBySql } from '../investors/investor-sql';
import { memberRowsSql, memberSummarySql, visibleToSql } from '../members/member-sql';
import { listingRowsSql } from '../projects/listing-sql';
import { LiveProjects } from '../projects/live-projects';
import { isLiveSql, projectCardSql } from '../projects/project-sql';
import { Candidates } from './candidates';
import { FULL_POINTS, pointsOf, reasonsOf } from './formula';
import { MatchLists, PROMISED_MATCHES, type MatchList } from './match-lists';
import { numberIn, rankOf, type Rank } from './ranks';
import { parseTraits, type TraitsKey } from './traits';

type Row = Omit<Match, 'score' | 'reasons'> & { number: number; traits: TraitsKey };

/**
 * The first `$4` of the candidates `$2` that the member `$1` may see at the time `$3`.
 * The inner limit makes it look them up one by one, and so stop when it has enough.
 */
const shownSql = (columns: string) =>
  `SELECT shown.* FROM unnest($2::integer[]) WITH ORDINALITY ranked (number, position), LATERAL (
     SELECT ${columns} FROM match_candidates c
     JOIN ${memberRowsSql} m ON m.id = c.member_id
     LEFT JOIN ${listingRowsSql} p ON p.id = c.project_id
     LEFT JOIN match_marks mark ON mark.member_id = $1 AND mark.target_id = c.target_id
     WHERE c.number = ranked.number AND m.id <> $1 AND ${visibleToSql('m', '$1')}
       AND (c.project_id IS NULL OR ${isLiveSql('p', '$3')} AND p.id NOT IN (${passedBySql('$1')}))
       AND (mark.dismissed_until IS NULL OR mark.dismissed_until <= $3)
     LIMIT 1
   ) shown ORDER BY position LIMIT $4`;

const PAGE = {
  name: 'match-page',
  text: shownSql(`c.number, c.traits, c.target_type AS "targetType", c.target_id AS "targetId",
    CASE WHEN mark.connected_at IS NULL THEN 'new' ELSE 'connected' END AS state, ${memberSummarySql('m')} AS member,
    CASE WHEN p.id IS NOT NULL THEN ${projectCardSql('p')} END AS project`),
};
const COUNT = `SELECT count(*) FROM (${shownSql('c.number')}) shown`;

/** A cursor holds the last rank given, and how many matches were given in all. */
function parseCursor(cursor: string | undefined): { before: Rank; given: number } {
  if (cursor === undefined) return { before: Infinity, given: 0 };
  const [, rank, given] = /^(\d{1,15})_(\d{1,9})$/.exec(cursor) ?? [];
  if (!rank || !given) throw invalidCursor();
  return { before: Number(rank), given: Number(given) };
}

/** Pages of stored lists, without what the member may not or does not want to see. */
@Injectable()
export class MatchReader {
  constructor(
    private readonly database: Database,
    private readonly candidates: Candidates,
    private readonly lists: MatchLists,
    private readonly projects: LiveProjects,
    private readonly clock: Clock,
  ) {}

  async forMember(memberId: string, { type, ...query }: MatchQuery): Promise<Page<Match>> {
    return this.page(memberId, await this.listsOf(memberId, memberId, type ? [type] : MATCH_TYPES), query);
  }

  /** The members who match a live project, for its owner. */
  async forProject(ownerId: string, projectId: string, query: PageQuery): Promise<Page<Match>> {
    await this.projects.assertOwnedBy(ownerId, projectId);
    return this.page(ownerId, await this.listsOf(ownerId, projectId, ['user']), query);
  }

  /** Straight after onboarding or publishing, the job that enrols the member or the project may not have run yet. */
  private async listsOf(memberId: string, ...wanted: Parameters<MatchLists['of']>): Promise<MatchList[]> {
    const lists = await this.lists.of(...wanted);
    if (lists.length > 0) return lists;
    await this.candidates.renew([memberId]);
    return this.lists.of(...wanted);
  }

  private async page(memberId: string, lists: MatchList[], query: PageQuery): Promise<Page<Match>> {
    const { cursor, limit } = query;
    const { before, given } = parseCursor(cursor);
    const viewer = lists[0]?.traits;
    if (viewer === undefined) return { items: [], nextCursor: null };

    const ranks = lists.flatMap((list) => list.ranks.filter((rank) => rank < before)).sort((a, b) => b - a);
    const stored = await this.database.rows<Row>(PAGE, this.valuesFor(memberId, ranks, limit + 1));
    const rows = stored.map((row) => ({ ...row, traits: parseTraits(row.traits) }));
    const rankOfRow = ({ traits, number }: (typeof rows)[number]) => rankOf(pointsOf(viewer, traits), number);
    const beyond = rows[limit];

    // A list that is cut off within this page, before the promised number was given, may be too short.
    const end = beyond ? rankOfRow(beyond) : 0;
    for (const list of lists) {
      const cutAt = list.ranks[list.depth - 1];
      if (cutAt === undefined || cutAt > before || cutAt <= end) continue;
      if (given + rows.filter((row) => rankOfRow(row) >= cutAt).length >= PROMISED_MATCHES) continue;
      // Counted, because a cursor is the caller's word and must not make a shared list grow.
      if (await this.hasEnough(memberId, list)) continue;
      const deeper = await this.lists.search(viewer, list.type, 2 * list.depth);
      return this.page(memberId, lists.with(lists.indexOf(list), deeper), query);
    }

    const last = beyond && rows[limit - 1];
    return {
      items: rows.slice(0, limit).map(({ targetType, targetId, traits, state, member, project }) => ({
        targetType,
        targetId,
        score: pointsOf(viewer, traits) / FULL_POINTS,
        reasons: reasonsOf(viewer, traits),
        state,
        member,
        project,
      })),
      nextCursor: last ? `${rankOfRow(last)}_${given + limit}` : null,
    };
  }

  private async hasEnough(memberId: string, { ranks }: MatchList): Promise<boolean> {
    const values = this.valuesFor(memberId, ranks, PROMISED_MATCHES);
    return (await this.database.one<{ count: number }>(COUNT, values)).count === PROMISED_MATCHES;
  }

  private valuesFor(memberId: string, ranks: Rank[], limit: number) {
    return [memberId, `{${ranks.map(numberIn).join()}}`, this.clock.now(), limit];
  }
}
