import {
  CHAT_EVENTS,
  CHAT_LIMITS,
  eventIdSchema,
  matrixIdSchema,
  roomIdSchema,
  type TypingNotice,
} from '@investor-network/contract/chat';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Clock } from '../common/clock';
import { Jobs } from '../common/jobs/jobs';
import { Sockets } from '../common/realtime/sockets';
import { Database } from '../database/database';
import { memberRowsSql } from '../members/member-sql';
import { ChatMessages } from './chat-messages';
import { ChatNudges } from './chat-nudges';
import { pairOf } from './chat-opening';
import { ABANDON_ROOM, blocksRemoteSql, ChatRooms } from './chat-rooms';
import { HandledEvents } from './handled-events';
import { MessagingServer } from './messaging/messaging-server';

const OPEN_INVITATIONS = 20;

const roomNameSchema = z
  .string()
  .transform((name) =>
    [...name.replace(/[\s\p{Cc}\p{Surrogate}]+/gu, ' ').trim()].slice(0, CHAT_LIMITS.groupName.max).join(''),
  )
  .catch('');

/** Strangers write these. An odd field counts as absent, so that it cannot hide a change of membership. */
const contentSchema = z.object({
  membership: z.string().catch(''),
  is_direct: z.boolean().catch(false),
  name: roomNameSchema,
});

export const remoteEventSchema = z.object({
  event_id: eventIdSchema,
  room_id: roomIdSchema,
  type: z.string(),
  sender: matrixIdSchema,
  state_key: matrixIdSchema.or(z.literal('')).optional(),
  content: contentSchema,
  unsigned: z
    .object({ invite_room_state: z.array(z.object({ type: z.string(), content: contentSchema })) })
    .catch({ invite_room_state: [] }),
});
type RemoteEvent = z.infer<typeof remoteEventSchema>;

/** Follows what people on other servers do. What members do has passed the gateway already. */
@Injectable()
export class RemoteActivity {
  constructor(
    private readonly database: Database,
    private readonly server: MessagingServer,
    private readonly rooms: ChatRooms,
    private readonly messages: ChatMessages,
    private readonly handled: HandledEvents,
    private readonly nudges: ChatNudges,
    private readonly sockets: Sockets,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  async follow(event: RemoteEvent): Promise<void> {
    if (this.server.isLocal(event.sender)) return;
    const { event_id: eventId, room_id: roomId, type, sender, state_key: stateKey } = event;
    await this.handled.once({ eventId }, async () => {
      if (type === 'm.room.encrypted')
        await this.messages.announce({ roomId, eventId, readerIds: await this.readersOf(sender, roomId) });
      else if (type === 'm.room.name' && stateKey === '') await this.rename(roomId, event.content.name);
      else if (type === 'm.room.member' && stateKey) await this.changeMembership(stateKey, event);
    });
  }

  /** Matrix lists who is typing now, so a notice about someone who has stopped is left to lapse. */
  async showTyping(roomId: string, userIds: string[]): Promise<void> {
    for (const userId of userIds.filter((id) => !this.server.isLocal(id))) {
      const notice: TypingNotice = { roomId, userId, isTyping: true };
      await this.sockets.sendToMembers(await this.readersOf(userId, roomId), CHAT_EVENTS.typing, notice);
    }
  }

  private async readersOf(sender: string, roomId: string): Promise<string[]> {
    const links = await this.database.rows<{ id: string }>(
      `SELECT m.id FROM chat_links JOIN ${memberRowsSql} m ON m.id = member_id
       WHERE room_id = $1 AND NOT is_invitation AND m.is_visible AND NOT ${blocksRemoteSql('m.id', '$2')}`,
      [roomId, sender],
    );
    return links.map(({ id }) => id);
  }

  private async rename(roomId: string, name: string): Promise<void> {
    await this.database.rows(
      `UPDATE chat_rooms SET name = coalesce(nullif($2, ''), name) WHERE id = $1 AND kind = 'group'`,
      [roomId, name],
    );
    await this.nudges.roomChanged(roomId);
  }

  private async changeMembership(userId: string, event: RemoteEvent): Promise<void> {
    const { room_id: roomId, content } = event;
    const isIn = ['join', 'invite'].includes(content.membership);
    if (this.server.isLocal(userId)) return isIn ? this.invite(userId, event) : this.expel(userId, roomId);
    if (isIn) await this.rooms.addRemoteParticipants(roomId, [userId]);
    else {
      await this.database.rows(
        `WITH gone AS (DELETE FROM chat_remote_participants WHERE room_id = $1 AND user_id = $2)
         UPDATE chat_rooms SET pair = NULL WHERE id = $1 AND $2 = ANY (string_to_array(pair, ' '))`,
        [roomId, userId],
      );
      await this.rooms.noteDeparture(roomId, userId, null);
    }
    await this.nudges.roomChanged(roomId);
  }

  private async expel(userId: string, roomId: string): Promise<void> {
    const member = await this.database.first<{ id: string }>(
      `SELECT id FROM ${memberRowsSql} m WHERE matrix_user_id = $1`,
      [userId],
    );
    if (!member) return;
    await this.rooms.unlink(member.id, roomId);
    await this.rooms.noteDeparture(roomId, userId, member.id);
  }

  private async invite(
    userId: string,
    { room_id: roomId, sender, content, unsigned }: RemoteEvent,
  ): Promise<void> {
    const stateOf = (type: string) => unsigned.invite_room_state.find((state) => state.type === type);
    const member = await this.database.first<{ id: string }>(
      `SELECT id FROM ${memberRowsSql} m WHERE matrix_user_id = $1 AND is_visible AND NOT ${blocksRemoteSql('m.id', '$2')}
         AND (SELECT count(*) FROM chat_links WHERE member_id = m.id AND is_invitation) < ${OPEN_INVITATIONS} FOR SHARE`,
      [userId, sender],
    );
    if (!member || !stateOf('m.room.encryption')) return this.jobs.enqueue(ABANDON_ROOM, { userId, roomId });

    const [kind, name, pair] = content.is_direct
      ? ['direct', null, pairOf(userId, sender)]
      : ['group', stateOf('m.room.name')?.content.name || sender, null];
    await this.database.rows(
      `INSERT INTO chat_rooms SELECT $1, $2, $3, nullif($4, (SELECT pair FROM chat_rooms WHERE pair = $4)), true
       ON CONFLICT (id) DO NOTHING`,
      [roomId, kind, name, pair],
    );
    await this.database.rows(
      `INSERT INTO chat_links (member_id, room_id, is_invitation, unread_count, active_at) VALUES ($1, $2, true, 1, $3)
       ON CONFLICT DO NOTHING`,
      [member.id, roomId, this.clock.now()],
    );
    await this.rooms.addRemoteParticipants(roomId, [sender]);
    await this.nudges.roomChanged(roomId);
  }
}
