import {
  CHAT_EVENTS,
  CHAT_LIMITS,
  type Chat,
  type ChatSummary,
  type RoomNotice,
} from '@investor-network/contract/chat';
import type { Page, PageQuery } from '@investor-network/contract/paging';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { notFound } from '../common/errors';
import { positionOf, toPage, type Position } from '../common/paging';
import { Sockets } from '../common/realtime/sockets';
import { Database } from '../database/database';
import { memberRowsSql, memberSummarySql } from '../members/member-sql';
import { canSendSql, ChatRooms } from './chat-rooms';
import { MessagingServer } from './messaging/messaging-server';

type Row = Omit<Chat, 'activeAt'> & Position;

/** The count of a closed chat could be of messages that a block now hides. */
const UNREAD = `CASE WHEN l.is_invitation OR ${canSendSql('l', 'r')} THEN l.unread_count ELSE 0 END`;

const CHATS = `
  SELECT l.id, l.active_at AS at, r.id AS "roomId", kind, name, is_invitation AS "isInvitation",
    ${UNREAD} AS "unreadCount", has_missed_call AS "hasMissedCall", ${canSendSql('l', 'r')} AS "canSend",
    to_json(ARRAY(
      SELECT json_build_object('userId', m.matrix_user_id, 'member', ${memberSummarySql('m')})
      FROM chat_links other JOIN ${memberRowsSql} m ON m.id = other.member_id
      WHERE other.room_id = r.id AND m.id <> l.member_id AND m.is_visible ORDER BY m.display_name, m.id
    ) || ARRAY(
      SELECT json_build_object('userId', user_id, 'member', NULL) FROM chat_remote_participants
      WHERE r.is_federated AND room_id = r.id ORDER BY user_id LIMIT ${CHAT_LIMITS.groupSize}
    )) AS participants,
    to_json(ARRAY(
      SELECT json_build_object('userId', f.user_id, 'member', CASE WHEN m.is_visible THEN ${memberSummarySql('m')} END)
      FROM chat_former_participants f LEFT JOIN ${memberRowsSql} m ON m.id = f.member_id
      WHERE r.kind = 'group' AND f.room_id = r.id AND m.is_visible IS NOT false LIMIT ${CHAT_LIMITS.groupSize}
    )) AS "formerParticipants"
  FROM chat_links l JOIN chat_rooms r ON r.id = l.room_id WHERE l.member_id = $1`;

const PAGE = {
  name: 'chat.list',
  text: `${CHATS} AND (l.active_at, l.id) < ($2, $3) ORDER BY l.active_at DESC, l.id DESC LIMIT $4`,
};

const toChat = ({ id, at, ...chat }: Row): Chat => ({ ...chat, activeAt: at.toISOString() });

/** The Chats tab. It needs neither the messaging server nor the device's keys. */
@Injectable()
export class ChatList {
  constructor(
    private readonly database: Database,
    private readonly server: MessagingServer,
    private readonly rooms: ChatRooms,
    private readonly sockets: Sockets,
    private readonly clock: Clock,
  ) {}

  async page(memberId: string, { cursor, limit }: PageQuery): Promise<Page<Chat>> {
    const before = positionOf(cursor);
    const rows = await this.database.rows<Row>(PAGE, [memberId, before.at, before.id, limit + 1]);
    return toPage(rows, limit, (row) => row, toChat);
  }

  async one(memberId: string, roomId: string): Promise<Chat> {
    const row = await this.database.first<Row>(`${CHATS} AND l.room_id = $2`, [memberId, roomId]);
    if (!row) throw notFound('chat');
    return toChat(row);
  }

  async summary(memberId: string): Promise<ChatSummary> {
    const { unreadCount } = await this.database.one<{ unreadCount: number }>(
      `SELECT coalesce(sum(${UNREAD}), 0) AS "unreadCount" FROM chat_links l JOIN chat_rooms r ON r.id = l.room_id
       WHERE l.member_id = $1 AND l.unread_count > 0`,
      [memberId],
    );
    return { unreadCount, federates: this.server.federation !== undefined };
  }

  /** A missed call counts as unread and brings its chat to the top. It joins the current transaction. */
  async noteCall(roomId: string, { missed, joined }: Record<'missed' | 'joined', string[]>): Promise<void> {
    if (missed.length + joined.length === 0) return;
    await this.rooms.lockRoom(roomId);
    const memberIds = [...missed, ...joined];
    await this.database.rows(
      `UPDATE chat_links SET active_at = $4, has_missed_call = member_id = ANY ($3),
         unread_count = unread_count + (member_id = ANY ($3))::int
       WHERE room_id = $1 AND member_id = ANY ($2)`,
      [roomId, memberIds, missed, this.clock.now()],
    );
    await this.sockets.sendToMembers(memberIds, CHAT_EVENTS.changed, { roomId } satisfies RoomNotice);
  }

  /** Only the member's own devices learn of it. */
  async markRead(memberId: string, roomId: string, eventId?: string): Promise<void> {
    const link = await this.database.first(
      `UPDATE chat_links SET unread_count = 0, read_event_id = coalesce($3, read_event_id)
       WHERE member_id = $1 AND room_id = $2 RETURNING id`,
      [memberId, roomId, eventId],
    );
    if (!link) throw notFound('chat');
    await this.sockets.sendToMembers([memberId], CHAT_EVENTS.changed, { roomId } satisfies RoomNotice);
  }
}
