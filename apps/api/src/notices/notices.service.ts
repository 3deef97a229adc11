import { NOTICES_CHANGED, type Notice } from '@investor-network/contract/notices';
import type { Page, PageQuery } from '@investor-network/contract/paging';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock, DAY } from '../common/clock';
import { defineEvent } from '../common/jobs/definitions';
import { Jobs } from '../common/jobs/jobs';
import { positionOf, toPage } from '../common/paging';
import { Sockets } from '../common/realtime/sockets';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { hiddenFromSql, visibleToSql } from '../members/member-sql';

export interface NewNotice extends Pick<Notice, 'kind' | 'title' | 'body' | 'path'> {
  /** Names the occasion, such as `comment <id>`. A member gets one notice for it, however often it is sent. */
  key: string;
  /** The other member whom it names or quotes. It is hidden with them, and deleted with them. */
  aboutMemberId?: string;
}

export const NOTICES_SENT = defineEvent<{ key: string; memberIds: string[] }>('notices.sent');

const NOTICE_LIFE = 180 * DAY;
const COLUMNS = 'id, kind, title, body, path, created_at AS "createdAt", is_read AS "isRead"';
const SHOWN = `member_id = $1 AND (about_member_id IS NULL
  OR about_member_id NOT IN (${hiddenFromSql('$1')}))`;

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
  send(memberIds: string[], { key, aboutMemberId, kind, title, body, path }: NewNotice): Promise<string[]> {
    return this.database.transaction(async () => {
      const sent = await this.database.rows<{ memberId: string }>(
        `INSERT INTO notices (member_id, key, about_member_id, kind, title, body, path, created_at)
         SELECT recipient.id, $2, $3, $4, $5, $6, $7, $8 FROM members recipient WHERE recipient.id = ANY($1)
           AND ($3::uuid IS NULL OR EXISTS (SELECT FROM members m WHERE m.id = $3 AND ${visibleToSql('m', 'recipient.id')}))
         ON CONFLICT DO NOTHING RETURNING member_id AS "memberId"`,
        [memberIds, key, aboutMemberId, kind, title, body, path, this.clock.now()],
      );
      const reached = sent.map(({ memberId }) => memberId);
      await this.sockets.sendToMembers(reached, NOTICES_CHANGED);
      if (reached.length > 0) await this.jobs.publish(NOTICES_SENT, { key, memberIds: reached });
      return reached;
    });
  }

  /** Takes notices back, for when what they quote is deleted or removed. */
  async withdraw(keys: string[]): Promise<void> {
    const withdrawn = await this.database.rows<{ memberId: string }>(
      'DELETE FROM notices WHERE key = ANY($1) RETURNING member_id AS "memberId"',
      [keys],
    );
    await this.sockets.sendToMembers(
      withdrawn.map(({ memberId }) => memberId),
      NOTICES_CHANGED,
    );
  }

  async list(memberId: string, { cursor, limit }: PageQuery): Promise<Page<Notice>> {
    const before = positionOf(cursor);
    const rows = await this.database.rows<Omit<Notice, 'createdAt'> & { createdAt: Date }>(
      `SELECT ${COLUMNS} FROM notices WHERE ${SHOWN} AND (created_at, id) < ($2, $3) ORDER BY created_at DESC, id DESC LIMIT $4`,
      [memberId, before.at, before.id, limit + 1],
    );
    return toPage(
      rows,
      limit,
      ({ createdAt, id }) => ({ at: createdAt, id }),
      (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
    );
  }

  countUnread(memberId: string): Promise<{ unread: number }> {
    return this.database.one(`SELECT count(*) AS unread FROM notices WHERE ${SHOWN} AND NOT is_read`, [
      memberId,
    ]);
  }

  async markRead(memberId: string, upTo: Date): Promise<void> {
    await this.database.rows(
      'UPDATE notices SET is_read = true WHERE member_id = $1 AND NOT is_read AND created_at <= $2',
      [memberId, upTo],
    );
    await this.sockets.sendToMembers([memberId], NOTICES_CHANGED);
  }
}
