import { CHAT_ERRORS, type Chat } from '@investor-network/contract/chat';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { forbidden, invalid, notFound } from '../common/errors';
import { defineJob } from '../common/jobs/definitions';
import { Jobs } from '../common/jobs/jobs';
import { Database } from '../database/database';
import { memberRowsSql, visibleToSql } from '../members/member-sql';
import { ChatNudges } from './chat-nudges';
import { MessagingServer } from './messaging/messaging-server';

export interface Audience extends Pick<Chat, 'kind' | 'name'> {
  isFederated: boolean;
  /** The other members on this server, without those who are blocked either way, suspended or leaving. */
  others: { memberId: string; userId: string }[];
}

export interface Membership {
  userId: string;
  kind: Chat['kind'];
  isFederated: boolean;
  isInvitation: boolean;
}

/** For a room that the member never got to see. */
export const ABANDON_ROOM = defineJob<{ userId: string; roomId: string }>('chat.abandon-room', 'outbound');

export const chatClosed = () => forbidden('You can no longer reach this person', CHAT_ERRORS.closed);

/** Whether a member has blocked a Matrix id on another server. */
export const blocksRemoteSql = (memberId: string, userId: string) =>
  `EXISTS (SELECT FROM chat_remote_blocks b WHERE b.member_id = ${memberId} AND b.user_id = ${userId})`;

/** The rest of a query over the members `m` whom the holder of a `chat_links` row can reach in its room. */
const reachableSql = (link: string) =>
  `FROM chat_links other JOIN ${memberRowsSql} m ON m.id = other.member_id
   WHERE other.room_id = ${link}.room_id AND m.id <> ${link}.member_id AND NOT other.is_invitation
     AND ${visibleToSql('m', `${link}.member_id`)}`;

export const canSendSql = (link: string, room: string) =>
  `(NOT ${link}.is_invitation AND (${room}.kind = 'group' OR EXISTS (SELECT ${reachableSql(link)})
    OR EXISTS (SELECT FROM chat_remote_participants p
      WHERE room_id = ${room}.id AND NOT ${blocksRemoteSql(`${link}.member_id`, 'p.user_id')})))`;

const AUDIENCE = {
  name: 'chat.audience',
  text: `SELECT kind, name, is_federated AS "isFederated", ${canSendSql('l', 'r')} AS "canSend", to_json(ARRAY(
           SELECT json_build_object('memberId', m.id, 'userId', m.matrix_user_id) ${reachableSql('l')})) AS others
         FROM chat_links l JOIN chat_rooms r ON r.id = l.room_id
         WHERE l.member_id = $1 AND l.room_id = $2 AND NOT l.is_invitation`,
};

/** Who is in which room. The links mirror the messaging server, so that no check needs to ask it. */
@Injectable()
export class ChatRooms implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly server: MessagingServer,
    private readonly nudges: ChatNudges,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    this.jobs.handle(ABANDON_ROOM, ({ userId, roomId }) => this.server.leave(userId, roomId));
  }

  /** Whom a member reaches in a room. Refuses a room that they are not in, and a direct chat that is closed. */
  async audienceOf(memberId: string, roomId: string): Promise<Audience> {
    const found = await this.database.first<Audience & { canSend: boolean }>(AUDIENCE, [memberId, roomId]);
    if (!found) throw notFound('chat');
    const { canSend, ...audience } = found;
    if (!canSend) throw chatClosed();
    return audience;
  }

  /** Also for a closed chat, whose history stays readable. */
  async membershipOf(memberId: string, roomId: string, { orInvited = false } = {}): Promise<Membership> {
    const membership = await this.database.first<Membership>(
      `SELECT m.matrix_user_id AS "userId", kind, is_federated AS "isFederated", is_invitation AS "isInvitation"
       FROM chat_links l JOIN chat_rooms r ON r.id = l.room_id JOIN ${memberRowsSql} m ON m.id = l.member_id
       WHERE l.member_id = $1 AND l.room_id = $2 AND ($3 OR NOT is_invitation)`,
      [memberId, roomId, orInvited],
    );
    if (!membership) throw notFound('chat');
    return membership;
  }

  async leave(memberId: string, roomId: string): Promise<void> {
    const { userId, kind, isFederated } = await this.membershipOf(memberId, roomId, { orInvited: true });
    const hasPeer = () =>
      this.database.first(
        `SELECT FROM chat_links JOIN ${memberRowsSql} m ON m.id = member_id WHERE room_id = $1 AND m.id <> $2 AND m.is_visible`,
        [roomId, memberId],
      );
    if (kind === 'direct' && !isFederated && (await hasPeer()))
      throw invalid('A chat with one member cannot be left. Block them to end it');
    await this.server.leave(userId, roomId);
    await this.database.transaction(async () => {
      await this.unlink(memberId, roomId);
      await this.noteDeparture(roomId, userId, memberId);
    });
  }

  /** Keeps the name on the messages of someone who has left a group. `memberId` is null on another server. */
  async noteDeparture(roomId: string, userId: string, memberId: string | null): Promise<void> {
    await this.database.rows(
      `INSERT INTO chat_former_participants SELECT id, $2, $3 FROM chat_rooms WHERE id = $1 AND kind = 'group'
       ON CONFLICT DO NOTHING`,
      [roomId, userId, memberId],
    );
  }

  /** Comes before a change to several of a room's links, or two such changes could deadlock. */
  async lockRoom(roomId: string): Promise<void> {
    await this.database.rows('SELECT FROM chat_rooms WHERE id = $1 FOR NO KEY UPDATE', [roomId]);
  }

  /** For a member whom the messaging server no longer has, or soon will not have, in the room. */
  unlink(memberId: string, roomId: string): Promise<void> {
    return this.database.transaction(async () => {
      // Also locks the room, so that of two who leave at once the second finds it empty.
      await this.database.rows('UPDATE chat_rooms SET pair = NULL WHERE id = $1', [roomId]);
      await this.database.rows('DELETE FROM chat_links WHERE member_id = $1 AND room_id = $2', [
        memberId,
        roomId,
      ]);
      await this.database.rows(
        'UPDATE chat_links SET peer_member_id = NULL WHERE room_id = $2 AND peer_member_id = $1',
        [memberId, roomId],
      );
      await this.database.rows(
        'DELETE FROM chat_rooms WHERE id = $1 AND NOT EXISTS (SELECT FROM chat_links WHERE room_id = $1)',
        [roomId],
      );
      await this.nudges.roomChanged(roomId, [memberId]);
    });
  }

  async addRemoteParticipants(roomId: string, userIds: string[]): Promise<void> {
    await this.database.rows(
      `INSERT INTO chat_remote_participants SELECT id, unnest($2::text[]) FROM chat_rooms WHERE id = $1
       ON CONFLICT DO NOTHING`,
      [roomId, userIds.filter((userId) => !this.server.isLocal(userId))],
    );
  }
}
