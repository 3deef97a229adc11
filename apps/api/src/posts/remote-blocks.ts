import type { BlockedPerson } from '@investor-network/contract/federation';
import type { Page, PageQuery } from '@investor-network/contract/paging';
import type { RemoteActor } from '@investor-network/contract/posts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { positionOf, toPage, type Position } from '../common/paging';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { NoticesService } from '../notices/notices.service';
import { noticeKeyOf } from './comment-notices';
import { blocksRemoteSql } from './post-sql';

type Row = Position & RemoteActor;

const COLUMNS = 'id, handle, remote_url AS url, created_at AS at';
const toBlockedPerson = ({ at, ...row }: Row): BlockedPerson => ({ ...row, createdAt: at.toISOString() });

/** The people on other servers whose comments a member does not want to see. */
@Injectable()
export class RemoteBlocks implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly notices: NoticesService,
    private readonly accountData: AccountData,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.accountData.register({
      name: 'blockedOnOtherServers',
      download: (memberId) =>
        this.database.rows(`SELECT ${COLUMNS} FROM remote_blocks WHERE member_id = $1`, [memberId]),
    });
  }

  async has(memberId: string, url: string): Promise<boolean> {
    return (
      (await this.database.first(`SELECT WHERE ${blocksRemoteSql('$1', '$2')}`, [memberId, url])) !==
      undefined
    );
  }

  async urlsOf(memberId: string): Promise<Set<string>> {
    const sql = 'SELECT remote_url AS url FROM remote_blocks WHERE member_id = $1';
    return new Set((await this.database.rows<{ url: string }>(sql, [memberId])).map(({ url }) => url));
  }

  async list(memberId: string, { cursor, limit }: PageQuery): Promise<Page<BlockedPerson>> {
    const before = positionOf(cursor);
    const rows = await this.database.rows<Row>(
      `SELECT ${COLUMNS} FROM remote_blocks WHERE member_id = $1 AND (created_at, id) < ($2, $3)
       ORDER BY created_at DESC, id DESC LIMIT $4`,
      [memberId, before.at, before.id, limit + 1],
    );
    return toPage(rows, limit, (row) => row, toBlockedPerson);
  }

  /** Blocking again changes nothing. */
  async add(memberId: string, { url, handle }: RemoteActor): Promise<BlockedPerson> {
    const row = await this.database.one<Row>(
      `INSERT INTO remote_blocks (member_id, remote_url, handle, created_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT (member_id, remote_url) DO UPDATE SET handle = $3 RETURNING ${COLUMNS}`,
      [memberId, url, handle, this.clock.now()],
    );
    const comments = await this.database.rows<{ id: string }>(
      `SELECT id FROM posts WHERE remote_actor IS NOT NULL AND remote_actor ->> 'url' = $1`,
      [url],
    );
    await this.notices.withdraw(comments.map(noticeKeyOf), memberId);
    return toBlockedPerson(row);
  }

  async remove(memberId: string, id: string): Promise<void> {
    await this.database.rows('DELETE FROM remote_blocks WHERE member_id = $1 AND id = $2', [memberId, id]);
  }
}
