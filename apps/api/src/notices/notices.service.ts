import { CHANNELS } from '@investor-network/contract/notice-settings';
import { NOTICES_CHANGED, type Notice } from '@investor-network/contract/notices';
import type { Page, PageQuery } from '@investor-network/contract/paging';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { batchesOf } from '../common/batches';
import { Clock, DAY, HOUR } from '../common/clock';
import { Jobs } from '../common/jobs/jobs';
import { positionOf, toPage } from '../common/paging';
import { Sockets } from '../common/realtime/sockets';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { hiddenFromSql, memberRowsSql, visibleToSql } from '../members/member-sql';
import { hasDeviceSql } from '../push/device-sql';
import { wantsSql } from './choice-sql';
import { FEW_MEMBERS, NOTICE_SENT } from './notice-events';

export interface NewNotice extends Pick<Notice, 'kind' | 'body' | 'path'> {
  title: string | ((memberId: string) => string);
  /** Names the occasion, such as `comment <id>`. A member gets one notice for it, however often it is sent. */
  key: string;
  /** The other member whom it names or quotes. It is hidden with them, and deleted with them. */
  aboutMemberId?: string;
  fold?: Fold;
  /** For a notice to one member, whose id must be known beforehand. */
  id?: string;
  /** Only listed: it is neither pushed nor mailed. */
  isSilent?: boolean;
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

type StoredNotice = Omit<Notice, 'createdAt'> & { createdAt: Date };

interface Recipient {
  memberId: string;
  app: boolean;
  push: boolean;
  mail: boolean;
  isQuiet: boolean;
}

const NOTICE_LIFE = 180 * DAY;
const MEMBERS_A_JOB = 50;
/** A notice is not pushed or mailed if it joins an unread one that is younger than this. */
const FOLD_QUIET = HOUR;
const COLUMNS = 'id, kind, title, body, path, created_at AS "createdAt", is_read AS "isRead"';
const VISIBLE = `member_id = $1 AND (about_member_id IS NULL
  OR about_member_id NOT IN (${hiddenFromSql('$1')}))`;
/** One that is wanted only by push or mail is stored too, so that it is sent once and can be withdrawn. */
const SHOWN = `${VISIBLE} AND is_listed`;
const SAME_FOLD = `notices WHERE ${SHOWN} AND fold_key = n.fold_key AND is_read = n.is_read`;
const PAGE = `SELECT n.id, kind, body, path, created_at AS "createdAt", is_read AS "isRead", coalesce(
    (SELECT sum(fold_size) || ' ' || n.fold_noun FROM ${SAME_FOLD} HAVING count(*) > 1), title) AS title
  FROM (
    SELECT * FROM notices n WHERE ${SHOWN} AND (created_at, id) < ($2, $3)
      AND (fold_key IS NULL OR id = (SELECT id FROM ${SAME_FOLD} ORDER BY created_at DESC, id DESC LIMIT 1))
    ORDER BY created_at DESC, id DESC LIMIT $4
  ) n ORDER BY created_at DESC, id DESC`;

/**
 * `$14` is a fold's `afterPerHour`, and `$13` the time an hour ago. `OFFSET 0` and `ORDER BY` make the planner look up
 * each recipient, where it would read all members and all of a member's notices.
 */
const insertSql = (kind: Notice['kind']) => `
  WITH recipient AS MATERIALIZED (
    SELECT id, title, ${CHANNELS.map((channel) => `${wantsSql('given.id', kind, channel)} AS ${channel}`).join()}
    FROM unnest($1::uuid[], $5::text[]) given (id, title),
      LATERAL (SELECT FROM ${memberRowsSql} member WHERE member.id = given.id OFFSET 0) member
    WHERE $3::uuid IS NULL OR EXISTS (SELECT FROM ${memberRowsSql} m WHERE m.id = $3 AND ${visibleToSql('m', 'given.id')})
  ), stored AS (
    INSERT INTO notices AS n
      (id, member_id, key, about_member_id, kind, title, body, path, created_at, is_listed, fold_key, fold_noun, fold_size)
    SELECT coalesce($9, gen_random_uuid()), id, $2, $3, $4, title, $6, $7, $8, app,
      CASE WHEN $14 = (SELECT count(*) FROM (
        SELECT FROM notices WHERE member_id = recipient.id AND kind = $4 AND created_at > $13
        ORDER BY created_at DESC LIMIT $14
      ) recent) THEN $10 END, $11, $12
    FROM recipient WHERE app OR push OR mail
    ON CONFLICT DO NOTHING RETURNING member_id AS id, EXISTS (
      SELECT FROM notices WHERE member_id = n.member_id AND fold_key = n.fold_key AND NOT is_read AND created_at > $13
    ) AS "isQuiet"
  )
  SELECT id AS "memberId", app, push AND ${hasDeviceSql('stored.id')} AS push, mail, "isQuiet"
  FROM stored JOIN recipient USING (id)`;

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
      download: (memberId) =>
        this.database.rows(`SELECT ${COLUMNS} FROM notices WHERE ${VISIBLE}`, [memberId]),
    });
    this.jobs.schedule('notices.prune', '30 3 * * *', () =>
      this.database.rows('DELETE FROM notices WHERE created_at < $1', [this.clock.fromNow(-NOTICE_LIFE)]),
    );
  }

  /** Reaches each member as their settings say. Gives the ids of those whom it reached for the first time. */
  send(memberIds: string[], notice: NewNotice): Promise<string[]> {
    const { id, key, aboutMemberId, kind, title, body, path, fold } = notice;
    const titles = memberIds.map(typeof title === 'string' ? () => title : title);
    return this.database.transaction(async () => {
      const sent = await this.database.rows<Recipient>(
        insertSql(kind),
        // prettier-ignore
        [memberIds, key, aboutMemberId, kind, titles, body, path, this.clock.now(), id,
          fold?.key, fold?.noun, fold?.size ?? 1, this.clock.fromNow(-FOLD_QUIET), fold?.afterPerHour ?? 0],
      );
      await this.tellApps(sent.filter(({ app }) => app));
      if (!notice.isSilent)
        for (const channel of ['push', 'mail'] as const) await this.passOn(channel, key, sent);
      return memberIdsOf(sent);
    });
  }

  /** Nothing once it is withdrawn, or hidden with the member whom it is about. */
  find(memberId: string, key: string): Promise<StoredNotice | undefined> {
    return this.database.first(`SELECT ${COLUMNS} FROM notices WHERE ${VISIBLE} AND key = $2`, [
      memberId,
      key,
    ]);
  }

  /** Takes notices back, from everyone or from one member, for when what they quote is deleted or removed. */
  async withdraw(keys: string[], memberId?: string): Promise<void> {
    const sql = `DELETE FROM notices WHERE key = ANY($1) AND member_id = coalesce($2, member_id)
      RETURNING member_id AS "memberId"`;
    await this.tellApps(await this.database.rows(sql, [keys, memberId]));
  }

  /** Takes back every notice that leads to one of a member's things, whatever its key. */
  async withdrawAbout(memberId: string, path: string): Promise<void> {
    const sql =
      'DELETE FROM notices WHERE about_member_id = $1 AND path = $2 RETURNING member_id AS "memberId"';
    await this.tellApps(await this.database.rows(sql, [memberId, path]));
  }

  /** For when what a notice quotes is edited. */
  async changeBody(key: string, body: string): Promise<void> {
    const sql = 'UPDATE notices SET body = $2 WHERE key = $1 RETURNING member_id AS "memberId"';
    await this.tellApps(await this.database.rows(sql, [key, body]));
  }

  async list(memberId: string, { cursor, limit }: PageQuery): Promise<Page<Notice>> {
    const before = positionOf(cursor);
    const rows = await this.database.rows<StoredNotice>(PAGE, [memberId, before.at, before.id, limit + 1]);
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

  private async passOn(channel: keyof typeof NOTICE_SENT, key: string, sent: Recipient[]): Promise<void> {
    const wanting = memberIdsOf(sent.filter((recipient) => recipient[channel] && !recipient.isQuiet));
    const event = NOTICE_SENT[channel][wanting.length > FEW_MEMBERS ? 'many' : 'few'];
    for (const memberIds of batchesOf(wanting, MEMBERS_A_JOB))
      await this.jobs.publish(event, { key, memberIds });
  }

  private tellApps(changed: { memberId: string }[]) {
    return this.sockets.sendToMembers(memberIdsOf(changed), NOTICES_CHANGED);
  }
}
