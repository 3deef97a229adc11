import type { MemberSummary } from '@investor-network/contract/members';
import type { Page, PageQuery } from '@investor-network/contract/paging';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { invalid, notFound } from '../common/errors';
import { positionOf, toPage } from '../common/paging';
import { Broadcast } from '../common/realtime/broadcast';
import { Database } from '../database/database';
import { AccountData } from './account-data';
import { BLOCK_CHANGED } from './member-events';
import { memberSummarySql } from './member-sql';

@Injectable()
export class BlocksService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly accountData: AccountData,
    private readonly broadcast: Broadcast,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.accountData.register({
      name: 'blocks',
      download: (memberId) =>
        this.database.rows(
          'SELECT blocked_id AS "memberId", created_at AS "createdAt" FROM blocks WHERE blocker_id = $1',
          [memberId],
        ),
    });
  }

  async block(blockerId: string, blockedId: string): Promise<void> {
    if (blockerId === blockedId) throw invalid('You cannot block yourself');
    const block = await this.database.first(
      `INSERT INTO blocks SELECT $1, id, $3 FROM members WHERE id = $2 AND is_onboarded
       ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET created_at = blocks.created_at RETURNING blocked_id`,
      [blockerId, blockedId, this.clock.now()],
    );
    if (!block) throw notFound('member');
    await this.broadcast.send(BLOCK_CHANGED, { memberIds: [blockerId, blockedId] });
  }

  async unblock(blockerId: string, blockedId: string): Promise<void> {
    await this.database.rows('DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [
      blockerId,
      blockedId,
    ]);
    await this.broadcast.send(BLOCK_CHANGED, { memberIds: [blockerId, blockedId] });
  }

  async list(blockerId: string, { cursor, limit }: PageQuery): Promise<Page<MemberSummary>> {
    const before = positionOf(cursor);
    const rows = await this.database.rows<{ at: Date; id: string; member: MemberSummary }>(
      `SELECT b.created_at AS at, m.id, ${memberSummarySql('m')} AS member
       FROM blocks b JOIN members m ON m.id = b.blocked_id
       WHERE b.blocker_id = $1 AND (b.created_at, m.id) < ($2, $3) ORDER BY 1 DESC, 2 DESC LIMIT $4`,
      [blockerId, before.at, before.id, limit + 1],
    );
    return toPage(
      rows,
      limit,
      (row) => row,
      (row) => row.member,
    );
  }
}
