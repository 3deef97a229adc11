import { NOTICES_CHANGED, type Notice } from '@investor-network/contract/notices';
import type { Page, PageQuery } from '@investor-network/contract/paging';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock, DAY, HOUR } from '../common/clock';
import { defineEvent } from '../common/jobs/definitions';
import { Jobs } from '../common/jobs/jobs';
import { positionOf, toPage } from '../common/paging';
import { Sockets } from '../common/realtime/sockets';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { hiddenFromSql, memberRowsSql, visibleToSql } from '../members/member-sql';

export interface NewNotice extends Pick<Notice, 'kind' | 'body' | 'path'> {
  title: string | ((memberId: string) => string);
  /** Names the occasion, such as `comment <id>`. A member gets one notice for it, however often it is sent. */
  key: string;
  /** The other member whom it names or quotes. It is hidden with them, and deleted with them. */
  aboutMemberId?: string;
  fold?: Fold;
  /** For a notice to one member, whose id must be known beforehand. */
  id?: string;
}

/**
 * A member's unread notices with one fold key show as one, and so do their read ones: the newest, under a title such
 * as "12 comments on your post". Each is still stored, so withdrawing or hiding one corrects the number and the text.
 */
export interface Fold {
  /** Such as `post <id>`. */
  key: string;
  /** The plural that follows the number in the title. */
  noun: string;
  /** How many things this notice adds to the number. 1 unless given. */
  size?: number;
  /** This many notices of the kind within an hour stay apart, and only further ones fold. */
  afterPerHour?: number;
}

export const NOTICES_SENT = defineEvent<{ key: string; memberIds: string[] }>('notices.sent');

const NOTICE_LIFE = 180 * DAY;
/** A notice is not pushed if it joins an unread one that is younger than this. */
const FOLD_QUIET = HOUR;
const COLUMNS = 'id, kind, title, body, path, created_at AS "createdAt", is_read AS "isRead"';
const SHOWN = `member_id = $1 AND (about_member_id IS NULL
  OR about_member_id NOT IN (${hiddenFromSql('$1')}))`;
const SAME_FOLD = `notices WHERE ${SHOWN} AND fold_key = n.fold_key AND is_read = n.is_read`;
const PAGE = `SELECT n.id, kind, body, path, created_at AS "createdAt", is_read AS "isRead", coalesce(
    (SELECT sum(fold_size) || ' ' || n.fold_noun FROM ${SAME_FOLD} HAVING count(*) > 1), title) AS title
  FROM (
    SELECT * FROM notices n WHERE ${SHOWN} AND (created_at, id) < ($2, $3)
      AND (fold_key IS NULL OR id = (SELECT id FROM ${SAME_FOLD} ORDER BY created_at DESC, id DESC LIMIT 1))
    ORDER BY created_at DESC, id DESC LIMIT $4
  ) n ORDER BY created_at DESC, id DESC`;

const memberIdsOf = (rows: { memberId: string }[]) => [...new Set(rows.map(({ memberId }) => memberId))];

@Injectable()
export class NoticesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly sockets: Sockets,
    private readonly accountData: AccountData,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.accountData.register({
      name: 'notices',
      download: (memberId) => this.database.rows(`SELECT ${COLUMNS} FROM notices WHERE ${SHOWN}`, [memberId]),
    });
    this.jobs.schedule('notices.prune', '30 3 * * *', () =>
      this.database.rows('DELETE FROM notices WHERE created_at < $1', [this.clock.fromNow(-NOTICE_LIFE)]),
    );
  }

  /** Gives the ids of the members who had not had it yet. */
  send(memberIds: string[], notice: NewNotice): Promise<string[]> {
    const { id, key, aboutMemberId, kind, title, body, path, fold } = notice;
    const titles = memberIds.map(typeof title === 'string' ? () => title : title);
    return this.database.transaction(async () => {
      const sent = await this.database.rows<{ memberId: string; isQuiet: boolean }>(
        `INSERT INTO notices AS n
           (id, member_id, key, about_member_id, kind, title, body, path, created_at, fold_key, fold_noun, fold_size)
         SELECT coalesce($9, gen_random_uuid()), recipient.id, $2, $3, $4, given.title, $6, $7, $8,
           CASE WHEN $14 = (SELECT count(*) FROM (
             SELECT FROM notices WHERE member_id = recipient.id AND kind = $4 AND created_at > $13 LIMIT $14
           ) recent) THEN $10 END, $11, $12
         FROM unnest($1::uuid[], $5::text[]) given (id, title) JOIN ${memberRowsSql} recipient USING (id) WHERE ($3::uuid IS NULL
           OR EXISTS (SELECT FROM ${memberRowsSql} m WHERE m.id = $3 AND ${visibleToSql('m', 'recipient.id')}))
         ON CONFLICT DO NOTHING RETURNING member_id AS "memberId", EXISTS (
           SELECT FROM notices WHERE member_id = n.member_id AND fold_key = n.fold_key AND NOT is_read AND created_at > $13
         ) AS "isQuiet"`,
        // prettier-ignore
        [memberIds, key, aboutMemberId, kind, titles, body, path, this.clock.now(), id,
          fold?.key, fold?.noun, fold?.size ?? 1, this.clock.fromNow(-FOLD_QUIET), fold?.afterPerHour ?? 0],
      );
      await this.tellApps(sent);
      const pushed = memberIdsOf(sent.filter(({ isQuiet }) => !isQuiet));
      if (pushed.length > 0) await this.jobs.publish(NOTICES_SENT, { key, memberIds: pushed });
      return memberIdsOf(sent);
    });
  }

  /** Takes notices back, from everyone or from one member, for when what they quote is deleted or removed. */
  async withdraw(keys: string[], memberId?: string): Promise<void> {
    const sql = `DELETE FROM notices WHERE key = ANY($1) AND member_id = coalesce($2, member_id)
      RETURNING member_id AS "memberId"`;
    await this.tellApps(await this.database.rows(sql, [keys, memberId]));
  }

  /** For when what a notice quotes is edited. */
  async changeBody(key: string, body: string): Promise<void> {
    const sql = 'UPDATE notices SET body = $2 WHERE key = $1 RETURNING member_id AS "memberId"';
    await this.tellApps(await this.database.rows(sql, [key, body]));
  }

  async list(memberId: string, { cursor, limit }: PageQuery): Promise<Page<Notice>> {
    const before = positionOf(cursor);
    const rows = await this.database.rows<Omit<Notice, 'createdAt'> & { createdAt: Date }>(PAGE, [
      memberId,
      before.at,
      before.id,
      limit + 1,
    ]);
    return toPage(
      rows,
      limit,
      ({ createdAt, id }) => ({ at: createdAt, id }),
      (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
    );
  }

  countUnread(memberId: string): Promise<{ unread: number }> {
    return this.database.one(
      `SELECT count(DISTINCT coalesce(fold_key, id::text)) AS unread FROM notices WHERE ${SHOWN} AND NOT is_read`,
      [memberId],
    );
  }

  async markRead(memberId: string, upTo: Date): Promise<void> {
    await this.database.rows(
      'UPDATE notices SET is_read = true WHERE member_id = $1 AND NOT is_read AND created_at <= $2',
      [memberId, upTo],
    );
    await this.sockets.sendToMembers([memberId], NOTICES_CHANGED);
  }

  private tellApps(changed: { memberId: string }[]) {
    return this.sockets.sendToMembers(memberIdsOf(changed), NOTICES_CHANGED);
  }
}
