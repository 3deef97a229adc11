import type { MatrixRequest, MatrixResponse } from '@investor-network/contract/chat';
import { Injectable } from '@nestjs/common';
import { MINUTE } from '../common/clock';
import { forbidden } from '../common/errors';
import { RateLimits } from '../common/rate-limits';
import { Database } from '../database/database';
import { blockedEitherWaySql, memberRowsSql } from '../members/member-sql';
import type { AttachedDevice } from './chat-devices';
import { ChatNudges } from './chat-nudges';
import { chatClosed, ChatRooms } from './chat-rooms';
import { toCall, type MatrixCall } from './messaging/matrix-routes';
import { MessagingServer } from './messaging/messaging-server';
import { timelinesIn } from './messaging/timelines';

const WRITE_RATE = { limit: 600, per: MINUTE };

/** These may go unencrypted, so they stay among a member's own devices. */
const FOR_OWN_DEVICES = /^m\.(key\.verification\.|secret\.request|room_key_request)/;

const notYours = () => forbidden('A device can act only as itself');

/** A device's key and sync requests: what it may ask, what it may see, and who must hear of it. */
@Injectable()
export class DeviceRequests {
  constructor(
    private readonly database: Database,
    private readonly server: MessagingServer,
    private readonly rooms: ChatRooms,
    private readonly nudges: ChatNudges,
    private readonly limits: RateLimits,
  ) {}

  async answer(device: AttachedDevice, request: MatrixRequest): Promise<MatrixResponse> {
    const call = toCall(request);
    if (request.method !== 'GET') await this.limits.spend(`chat.request ${device.memberId}`, WRITE_RATE);
    await this.confine(device, call);
    const response = await this.server.request(device, call);
    await this.hideBlocked(device.memberId, timelinesIn(call, response));
    if (response.status === 200) await this.nudge(device, call);
    return response;
  }

  private async confine(device: AttachedDevice, call: MatrixCall): Promise<void> {
    switch (call.name) {
      case 'history':
      case 'members':
        await this.rooms.membershipOf(device.memberId, call.args.roomId);
        break;
      case 'readAccountData':
      case 'writeAccountData':
        if (call.args.userId !== device.userId) throw notYours();
        break;
      case 'uploadKeys': {
        const keys = call.body.device_keys;
        if (keys && (keys.user_id !== device.userId || keys.device_id !== device.deviceId)) throw notYours();
        break;
      }
      case 'uploadSigningKeys':
        if (Object.values(call.body).some((key) => key.user_id !== device.userId)) throw notYours();
        break;
      case 'claimKeys':
        call.body.one_time_keys = await this.withoutStrangers(device, call.body.one_time_keys);
        break;
      case 'sendToDevices':
        call.body.messages = FOR_OWN_DEVICES.test(call.args.type)
          ? only([device.userId], call.body.messages)
          : await this.withoutStrangers(device, call.body.messages);
        await this.refuseBlocked(device.memberId, Object.keys(call.body.messages));
    }
  }

  /**
   * Refused rather than dropped, so that the sender shares the room's key again once the block is lifted.
   * A shared group's key goes to everyone in it, since one refusal would silence the sender there.
   */
  private async refuseBlocked(memberId: string, userIds: string[]): Promise<void> {
    const blocked = await this.database.first(
      `SELECT FROM ${memberRowsSql} m WHERE matrix_user_id = ANY ($2) AND ${blockedEitherWaySql('m.id', '$1')} AND NOT EXISTS (
         SELECT FROM chat_links mine JOIN chat_links theirs USING (room_id) JOIN chat_rooms r ON r.id = room_id
         WHERE mine.member_id = $1 AND theirs.member_id = m.id AND (r.kind = 'group' OR r.is_federated))`,
      [memberId, userIds],
    );
    if (blocked) throw chatClosed();
  }

  /** Dropped rather than refused: someone who has just left a group must not hold up the keys for the rest. */
  private async withoutStrangers<Value>({ memberId, userId }: AttachedDevice, byUser: Record<string, Value>) {
    const known = await this.database.rows<{ id: string }>(
      `WITH mine AS (SELECT room_id FROM chat_links WHERE member_id = $1 AND NOT is_invitation)
       SELECT matrix_user_id AS id FROM mine JOIN chat_links USING (room_id) JOIN ${memberRowsSql} m ON m.id = member_id
       WHERE matrix_user_id = ANY ($2)
       UNION SELECT user_id FROM mine JOIN chat_remote_participants USING (room_id) WHERE user_id = ANY ($2)`,
      [memberId, Object.keys(byUser)],
    );
    return only([userId, ...known.map(({ id }) => id)], byUser);
  }

  /** A block hides messages both ways in a group, and all that someone on another server sends. */
  private async hideBlocked(memberId: string, timelines: ReturnType<typeof timelinesIn>): Promise<void> {
    if (timelines.length === 0) return;
    const senders = new Set(timelines.flatMap(({ events }) => events.map(({ sender }) => sender)));
    const hidden = await this.database.rows<{ roomId: string; userIds: string[] }>(
      `SELECT r.id AS "roomId", array_agg(blocked.user_id) AS "userIds" FROM chat_rooms r, (
         SELECT user_id FROM chat_remote_blocks WHERE member_id = $1
         UNION ALL SELECT matrix_user_id FROM ${memberRowsSql} m WHERE matrix_user_id = ANY ($3) AND ${blockedEitherWaySql('m.id', '$1')}
       ) blocked WHERE r.id = ANY ($2) AND (r.kind = 'group' OR r.is_federated) GROUP BY r.id`,
      [memberId, timelines.map(({ roomId }) => roomId), [...senders]],
    );
    const hiddenIn = new Map(hidden.map(({ roomId, userIds }) => [roomId, userIds]));
    for (const { roomId, events } of timelines) {
      const shown = events.filter(
        ({ sender, state_key }) => state_key !== undefined || !hiddenIn.get(roomId)?.includes(sender),
      );
      events.splice(0, events.length, ...shown);
    }
  }

  private async nudge({ userId }: AttachedDevice, call: MatrixCall): Promise<void> {
    switch (call.name) {
      case 'sendToDevices':
        return this.nudges.users(Object.keys(call.body.messages));
      // Their devices then see that they are short of one-time keys.
      case 'claimKeys':
        return this.nudges.users(Object.keys(call.body.one_time_keys));
      case 'writeAccountData':
        return this.nudges.users([userId]);
      case 'uploadKeys':
        return this.nudges.everyoneWith(call.body.device_keys ? [userId] : []);
      case 'uploadSigningKeys':
      case 'uploadSignatures':
        return this.nudges.everyoneWith([userId]);
    }
  }
}

function only<Value>(userIds: string[], byUser: Record<string, Value>): Record<string, Value> {
  return Object.fromEntries(Object.entries(byUser).filter(([userId]) => userIds.includes(userId)));
}
