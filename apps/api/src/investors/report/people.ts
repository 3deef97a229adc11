import type { Interest } from '@investor-network/contract/investors';
import type { Person, PersonChange } from '@investor-network/contract/listing-report';
import type { Page, PageQuery } from '@investor-network/contract/paging';
import { Injectable } from '@nestjs/common';
import { notFound } from '../../common/errors';
import { positionOf, toPage } from '../../common/paging';
import { Database } from '../../database/database';
import { memberRowsSql, memberSummarySql, outOfContactSql } from '../../members/member-sql';
import { listingRowsSql } from '../../projects/listing-sql';
import { deckReadersSql } from '../../projects/project-sql';

interface Row extends Omit<Person, 'interest' | 'namedAt'> {
  interest: Omit<Interest, 'at'> | null;
  interestAt: Date | null;
  namedAt: Date;
}

/**
 * The only source of names in the report: members who chose to be named to this founder, and whom the founder may
 * still see. It gives `member_id`, `named_at` and `awaits_deck`.
 */
export const namedPeopleSql = (projectId: string, ownerId: string) =>
  `SELECT member_id, max(at) AS named_at, bool_or(awaits_deck) AS awaits_deck FROM (
     SELECT member_id, shown_at AS at, false AS awaits_deck FROM project_interests WHERE project_id = ${projectId}
     UNION ALL
     SELECT member_id, coalesce(asked_at, first_read_at), status = 'asked'
     FROM ${deckReadersSql} reader WHERE project_id = ${projectId} AND is_named
   ) acts WHERE at IS NOT NULL AND member_id NOT IN (${outOfContactSql(ownerId)}) GROUP BY member_id`;

/** `$1` is the owner and `$2` the project. */
const peopleSql = (
  choice: string,
) => `SELECT ${memberSummarySql('m')} AS member, m.firm, named_at AS "namedAt", interest.shown_at AS "interestAt",
      CASE WHEN interest.shown_at IS NOT NULL THEN
        json_build_object('note', interest.note, 'amount', interest.amount, 'currency', interest.currency) END AS interest,
      (SELECT json_build_object('min', cheque_min, 'max', cheque_max, 'currency', currency) FROM investor_criteria
       WHERE member_id = m.id AND m.role = 'investor' AND coalesce(cheque_min, cheque_max) IS NOT NULL) AS cheque,
      (SELECT json_build_object('state', reader.status, 'reads', read_count) FROM ${deckReadersSql} reader
       WHERE project_id = $2 AND member_id = m.id AND is_named) AS deck,
      coalesce(noted.status, 'new') AS status, coalesce(noted.note, '') AS note
    FROM (SELECT * FROM (${namedPeopleSql('$2', '$1')}) named WHERE ${choice}) page JOIN ${memberRowsSql} m ON m.id = page.member_id
    LEFT JOIN project_interests interest ON interest.project_id = $2 AND interest.member_id = m.id
    LEFT JOIN founder_notes noted ON noted.project_id = $2 AND noted.member_id = m.id
    ORDER BY named_at DESC, m.id DESC`;

const PAGE = {
  name: 'report-people',
  text: peopleSql('(named_at, member_id) < ($3, $4) ORDER BY named_at DESC, member_id DESC LIMIT $5'),
};

const asPerson = ({ interest, interestAt, namedAt, ...person }: Row): Person => ({
  ...person,
  interest: interest && interestAt && { ...interest, at: interestAt.toISOString() },
  namedAt: namedAt.toISOString(),
});

/** The people who named themselves to a founder, with the founder's private status and note on each. */
@Injectable()
export class People {
  constructor(private readonly database: Database) {}

  async list(ownerId: string, projectId: string, query: PageQuery): Promise<Page<Person>> {
    await this.assertOwner(ownerId, projectId);
    return this.page(ownerId, projectId, query);
  }

  /** For a caller who has checked that the project is this member's. */
  async page(ownerId: string, projectId: string, { cursor, limit }: PageQuery): Promise<Page<Person>> {
    const before = positionOf(cursor);
    const rows = await this.database.rows<Row>(PAGE, [ownerId, projectId, before.at, before.id, limit + 1]);
    return toPage(rows, limit, ({ namedAt, member }) => ({ at: namedAt, id: member.id }), asPerson);
  }

  /** Anyone who is not named gets the same refusal, so that trying ids tells nothing. */
  async get(ownerId: string, projectId: string, memberId: string): Promise<Person> {
    await this.assertOwner(ownerId, projectId);
    const row = await this.database.first<Row>(peopleSql('member_id = $3'), [ownerId, projectId, memberId]);
    if (!row) throw notFound('person');
    return asPerson(row);
  }

  async change(
    ownerId: string,
    projectId: string,
    memberId: string,
    { status, note }: PersonChange,
  ): Promise<void> {
    await this.assertOwner(ownerId, projectId);
    const changed = await this.database.first(
      `INSERT INTO founder_notes AS stored
       SELECT $2, member_id, coalesce($4, 'new'), coalesce($5, '') FROM (${namedPeopleSql('$2', '$1')}) named WHERE member_id = $3
       ON CONFLICT (project_id, member_id) DO UPDATE SET status = coalesce($4, stored.status), note = coalesce($5, stored.note)
       RETURNING member_id`,
      [ownerId, projectId, memberId, status, note],
    );
    if (!changed) throw notFound('person');
  }

  private async assertOwner(ownerId: string, projectId: string): Promise<void> {
    const sql = `SELECT FROM ${listingRowsSql} p WHERE id = $2 AND owner_id = $1`;
    if (!(await this.database.first(sql, [ownerId, projectId]))) throw notFound('listing');
  }
}
