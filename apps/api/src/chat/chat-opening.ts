import type { GroupForm } from '@investor-network/contract/chat';
import { Injectable } from '@nestjs/common';
import { Clock, HOUR } from '../common/clock';
import { conflict, invalid, notFound } from '../common/errors';
import { Jobs } from '../common/jobs/jobs';
import { RateLimits } from '../common/rate-limits';
import { Database } from '../database/database';
import { memberRowsSql, visibleToSql } from '../members/member-sql';
import { ChatAccounts } from './chat-accounts';
import { ChatNudges } from './chat-nudges';
import { ABANDON_ROOM, blocksRemoteSql, ChatRooms } from './chat-rooms';
import { MessagingServer, type Federation } from './messaging/messaging-server';

const NEW_ROOM_RATE = { limit: 60, per: HOUR };

/** Names the one direct chat of two users. */
export const pairOf = (...userIds: [string, string]) => userIds.sort().join(' ');

/** Starts chats. Each method gives the room's id. */
@Injectable()
export class ChatOpening {
  constructor(
    private readonly database: Database,
    private readonly server: MessagingServer,
    private readonly accounts: ChatAccounts,
    private readonly rooms: ChatRooms,
    private readonly nudges: ChatNudges,
    private readonly limits: RateLimits,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  async withMember(memberId: string, otherId: string): Promise<string> {
    if (otherId === memberId) throw invalid('You cannot chat with yourself');
    if (!(await this.canInviteAll(memberId, [otherId]))) throw notFound('member');
    return this.withUser(memberId, await this.accounts.userIdOf(otherId));
  }

  async withMatrixId(memberId: string, matrixId: string): Promise<string> {
    if (!this.server.isLocal(matrixId)) {
      this.requireFederation();
      if (await this.database.first(`SELECT WHERE ${blocksRemoteSql('$1', '$2')}`, [memberId, matrixId]))
        throw invalid('You have blocked this person. Unblock them first', 'matrixId');
      return this.withUser(memberId, matrixId);
    }
    const other = await this.database.first<{ id: string }>(
      `SELECT id FROM ${memberRowsSql} m WHERE matrix_user_id = $1`,
      [matrixId],
    );
    if (!other) throw notFound('member');
    return this.withMember(memberId, other.id);
  }

  async group(memberId: string, { name, memberIds }: GroupForm): Promise<string> {
    const otherIds = memberIds.filter((id) => id !== memberId);
    if (otherIds.length === 0) throw invalid('Choose at least one other member', 'memberIds');
    if (!(await this.canInviteAll(memberId, otherIds)))
      throw invalid('One of these members does not exist or is no longer available', 'memberIds');
    const userIds: string[] = [];
    for (const id of otherIds) userIds.push(await this.accounts.userIdOf(id));
    return this.create(memberId, userIds, { name });
  }

  async acceptInvitation(memberId: string, roomId: string): Promise<string> {
    const { userId, isInvitation } = await this.rooms.membershipOf(memberId, roomId, { orInvited: true });
    if (!isInvitation) return roomId;
    const userIds = await this.requireFederation().join(userId, roomId);
    await this.database.transaction(async () => {
      await this.database.rows(
        'UPDATE chat_links SET is_invitation = false, unread_count = 0 WHERE member_id = $1 AND room_id = $2',
        [memberId, roomId],
      );
      await this.rooms.addRemoteParticipants(roomId, userIds);
      await this.nudges.roomChanged(roomId);
    });
    return roomId;
  }

  private requireFederation(): Federation {
    if (this.server.federation) return this.server.federation;
    throw conflict('This server does not connect to other Matrix servers', 'federation_unavailable');
  }

  private async canInviteAll(memberId: string, otherIds: string[]): Promise<boolean> {
    const found = await this.database.rows(
      `SELECT FROM ${memberRowsSql} m WHERE id = ANY ($2) AND is_onboarded AND ${visibleToSql('m', '$1')}`,
      [memberId, otherIds],
    );
    return found.length === otherIds.length;
  }

  private async withUser(memberId: string, otherUserId: string): Promise<string> {
    const pair = pairOf(await this.accounts.userIdOf(memberId), otherUserId);
    const room = await this.database.first<{ id: string }>('SELECT id FROM chat_rooms WHERE pair = $1', [
      pair,
    ]);
    return room ? this.acceptInvitation(memberId, room.id) : this.create(memberId, [otherUserId], { pair });
  }

  /** If both of a pair get here at once, the room that is recorded first is theirs and the other is abandoned. */
  private async create(
    memberId: string,
    otherIds: string[],
    { name, pair }: { name?: string; pair?: string },
  ) {
    await this.limits.spend(`chat.new-room ${memberId}`, NEW_ROOM_RATE);
    const creatorId = await this.accounts.userIdOf(memberId);
    const roomId = await this.server.createRoom({ creatorId, otherIds, name });
    const localIds = [creatorId, ...otherIds].filter((userId) => this.server.isLocal(userId));
    return this.database.transaction(async () => {
      const { id } = await this.database.one<{ id: string }>(
        'INSERT INTO chat_rooms VALUES ($1, $2, $3, $4, $5) ON CONFLICT (pair) DO UPDATE SET pair = $4 RETURNING id',
        [roomId, pair ? 'direct' : 'group', name, pair, localIds.length <= otherIds.length],
      );
      if (id !== roomId) {
        for (const userId of localIds) await this.jobs.enqueue(ABANDON_ROOM, { userId, roomId });
        return id;
      }
      await this.database.rows(
        `WITH joined AS (SELECT id FROM ${memberRowsSql} m WHERE matrix_user_id = ANY ($2) FOR SHARE)
         INSERT INTO chat_links (member_id, room_id, peer_member_id, active_at)
         SELECT id, $1, (SELECT peer.id FROM joined peer WHERE $3 AND peer.id <> joined.id), $4 FROM joined`,
        [roomId, localIds, pair !== undefined, this.clock.now()],
      );
      await this.rooms.addRemoteParticipants(roomId, otherIds);
      await this.nudges.roomChanged(roomId);
      return roomId;
    });
  }
}
