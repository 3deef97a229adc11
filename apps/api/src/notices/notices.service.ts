import { NOTICES_CHANGED, type Notice } from '@investor-network/contract/notices';
import type { Page, PageQuery } from '@investor-network/contract/paging';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { batchesOf } from '../common/batches';
import { Clock, DAY } from '../common/clock';
import { Jobs } from '../common/jobs/jobs';
import { positionOf, toPage } from '../common/paging';
import { Sockets } from '../common/realtime/sockets';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { hiddenFromSql } from '../members/member-sql';
import type { NewNotice, NoticeKind, Occasion } from './new-notice';
import { FEW_MEMBERS, NOTICE_SENT } from './notice-events';
import { storeNotices, type Delivery } from './store-notices';

type StoredNotice = Omit<Notice, 'createdAt'> & { createdAt: Date };

const NOTICE_LIFE = 180 * DAY;
const MEMBERS_A_JOB = 50;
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
    const { title } = notice;
    const titles = new Map(memberIds.map((id) => [id, typeof title === 'string' ? title : title(id)]));
    return this.sendAll(notice, [{ ...notice, titles }]);
  }

  /** The same for several occasions, oldest first, at little more than the cost of one. */
  sendAll(kind: NoticeKind, occasions: Occasion[]): Promise<string[]> {
    return this.database.transaction(async () => {
      const stored = await storeNotices(this.database, kind, occasions, this.clock.now());
      await this.tellApps(stored.filter(({ app }) => app));
      if (!kind.isSilent) for (const channel of ['push', 'mail'] as const) await this.passOn(channel, stored);
      return memberIdsOf(stored);
    });
  }

  /** Who already has a notice with one of these keys. */
  recipientsOf(keys: string[]): Promise<{ key: string; memberIds: string[] }[]> {
    return this.database.rows(
      'SELECT key, json_agg(member_id) AS "memberIds" FROM notices WHERE key = ANY($1) GROUP BY key',
      [keys],
    );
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

  private async passOn(channel: keyof typeof NOTICE_SENT, stored: Delivery[]): Promise<void> {
    const wanted = stored.filter((delivery) => delivery[channel]);
    const event = NOTICE_SENT[channel][wanted.length > FEW_MEMBERS ? 'many' : 'few'];
    for (const key of new Set(wanted.map((delivery) => delivery.key))) {
      const wanting = memberIdsOf(wanted.filter((delivery) => delivery.key === key));
      for (const memberIds of batchesOf(wanting, MEMBERS_A_JOB))
        await this.jobs.publish(event, { key, memberIds });
    }
  }

  private tellApps(changed: { memberId: string }[]) {
    return this.sockets.sendToMembers(memberIdsOf(changed), NOTICES_CHANGED);
  }
}
