import {
  CHAT_EVENTS,
  CHAT_LIMITS,
  chatPath,
  type OutgoingMessage,
  type RoomNotice,
  type TypingChange,
  type TypingNotice,
} from '@investor-network/contract/chat';
import { Injectable } from '@nestjs/common';
import { Clock, MINUTE } from '../common/clock';
import { Jobs } from '../common/jobs/jobs';
import { RateLimits } from '../common/rate-limits';
import { Sockets } from '../common/realtime/sockets';
import { Secrets } from '../common/secrets';
import { Database } from '../database/database';
import { Pushes } from '../push/pushes';
import type { AttachedDevice } from './chat-devices';
import { SUBJECT_MENTIONED } from './chat-events';
import { ChatRooms } from './chat-rooms';
import { HandledEvents } from './handled-events';
import { MessagingServer } from './messaging/messaging-server';

const MESSAGE_RATE = { limit: CHAT_LIMITS.messagesPerMinute, per: MINUTE };
const TYPING_RATE = { limit: 120, per: MINUTE };

interface Arrival {
  roomId: string;
  eventId: string;
  readerIds: string[];
  /** Unless it came from another server. */
  senderId?: string;
}

@Injectable()
export class ChatMessages {
  constructor(
    private readonly database: Database,
    private readonly server: MessagingServer,
    private readonly rooms: ChatRooms,
    private readonly handled: HandledEvents,
    private readonly sockets: Sockets,
    private readonly pushes: Pushes,
    private readonly limits: RateLimits,
    private readonly secrets: Secrets,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  /** Gives the event's id. */
  async send(device: AttachedDevice, message: OutgoingMessage): Promise<string> {
    const { roomId, transactionId, content, about } = message;
    const senderId = device.memberId;
    const transactionKey = this.secrets.keyedHash(
      'chat-message',
      `${device.deviceId} ${roomId} ${transactionId}`,
    );
    const sentBefore = await this.handled.eventIdOf(transactionKey);
    if (sentBefore) return sentBefore;
    await this.limits.spend(`chat.message ${device.memberId}`, MESSAGE_RATE);
    const { kind, others } = await this.rooms.audienceOf(device.memberId, roomId);
    const eventId = await this.server.send(device, roomId, transactionId, content);
    const readerIds = others.map(({ memberId }) => memberId);
    await this.handled.once({ eventId, transactionKey }, async () => {
      await this.announce({ roomId, eventId, readerIds, senderId });
      const [recipientId] = readerIds;
      if (about && kind === 'direct' && recipientId)
        await this.jobs.publish(SUBJECT_MENTIONED, { ...about, senderId, recipientId });
    });
    return eventId;
  }

  /** A device may have shown the message already, after a sync for another reason. Then it is not unread. */
  async announce({ roomId, eventId, readerIds, senderId }: Arrival): Promise<void> {
    const memberIds = senderId ? [senderId, ...readerIds] : readerIds;
    await this.rooms.lockRoom(roomId);
    await this.database.rows(
      `UPDATE chat_links SET active_at = $4, has_missed_call = false,
         unread_count = unread_count + (member_id = ANY ($3) AND read_event_id IS DISTINCT FROM $5)::int
       WHERE room_id = $1 AND member_id = ANY ($2)`,
      [roomId, memberIds, readerIds, this.clock.now(), eventId],
    );
    await this.sockets.sendToMembers(memberIds, CHAT_EVENTS.message, { roomId } satisfies RoomNotice);
    await this.pushes.alert(readerIds, 'message', { title: 'New message', path: chatPath(roomId) });
  }

  async setTyping({ memberId, userId }: AttachedDevice, { roomId, isTyping }: TypingChange): Promise<void> {
    await this.limits.spend(`chat.typing ${memberId}`, TYPING_RATE);
    const { others, isFederated } = await this.rooms.audienceOf(memberId, roomId);
    await this.sockets.sendToMembers(
      others.map((other) => other.memberId),
      CHAT_EVENTS.typing,
      { roomId, userId, isTyping } satisfies TypingNotice,
    );
    if (isFederated) await this.server.federation?.setTyping(userId, roomId, isTyping);
  }
}
