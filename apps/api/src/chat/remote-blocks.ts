import type { RemoteBlock } from '@investor-network/contract/chat';
import type { Page, PageQuery } from '@investor-network/contract/paging';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { invalid } from '../common/errors';
import { Jobs } from '../common/jobs/jobs';
import { positionOf, toPage, type Position } from '../common/paging';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { MembersService } from '../members/members.service';
import { ABANDON_ROOM, ChatRooms } from './chat-rooms';
import { MessagingServer } from './messaging/messaging-server';

/** A member's blocks of people on other Matrix servers, who are not told. `blocksRemoteSql` enforces them. */
@Injectable()
export class RemoteBlocks implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly server: MessagingServer,
    private readonly rooms: ChatRooms,
    private readonly members: MembersService,
    private readonly accountData: AccountData,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.accountData.register({
      name: 'chatBlocks',
      download: (memberId) =>
        this.database.rows(
          'SELECT user_id AS "matrixId", created_at AS "createdAt" FROM chat_remote_blocks WHERE member_id = $1',
          [memberId],
        ),
    });
  }

  /** Also declines their open invitations. Blocking again changes nothing. */
  block(memberId: string, matrixId: string): Promise<void> {
    if (this.server.isLocal(matrixId)) throw invalid('Block a member from their profile', 'matrixId');
    return this.database.transaction(async () => {
      const { matrixUserId: userId } = await this.members.get(memberId);
      await this.database.rows(
        'INSERT INTO chat_remote_blocks (member_id, user_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
        [memberId, matrixId, this.clock.now()],
      );
      if (!userId) return;
      const invitations = await this.database.rows<{ roomId: string }>(
        `SELECT room_id AS "roomId" FROM chat_links JOIN chat_remote_participants USING (room_id)
         WHERE member_id = $1 AND is_invitation AND user_id = $2 ORDER BY room_id`,
        [memberId, matrixId],
      );
      for (const { roomId } of invitations) {
        await this.rooms.unlink(memberId, roomId);
        await this.jobs.enqueue(ABANDON_ROOM, { userId, roomId });
      }
    });
  }

  async unblock(memberId: string, id: string): Promise<void> {
    await this.database.rows('DELETE FROM chat_remote_blocks WHERE member_id = $1 AND id = $2', [
      memberId,
      id,
    ]);
  }

  async list(memberId: string, { cursor, limit }: PageQuery): Promise<Page<RemoteBlock>> {
    const before = positionOf(cursor);
    const rows = await this.database.rows<RemoteBlock & Position>(
      `SELECT id, user_id AS "matrixId", created_at AS at FROM chat_remote_blocks
       WHERE member_id = $1 AND (created_at, id) < ($2, $3) ORDER BY created_at DESC, id DESC LIMIT $4`,
      [memberId, before.at, before.id, limit + 1],
    );
    return toPage(
      rows,
      limit,
      (row) => row,
      ({ id, matrixId }) => ({ id, matrixId }),
    );
  }
}
