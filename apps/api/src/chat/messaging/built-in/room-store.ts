import type { Clock } from '../../../common/clock';
import { randomToken } from '../../../common/secrets';
import type { Database } from '../../../database/database';
import type { CallOf } from '../matrix-routes';
import { ROOM_ENCRYPTION, type MatrixDevice } from '../messaging-server';
import type { RoomEvent } from '../timelines';
import { MatrixError } from './matrix-error';
import { NEXT_POSITION, positionIn, tokenAt } from './stream';

/** A row of `messaging.events` as a device sees it: only the one that sent it learns its transaction id. */
export const eventSql = (row: string, deviceId: string) =>
  `${row}.event || jsonb_build_object('unsigned', CASE WHEN ${row}.device_id = ${deviceId}
     THEN jsonb_build_object('transaction_id', ${row}.transaction_id) ELSE '{}' END)`;

const notInRoom = () => new MatrixError(403, 'M_FORBIDDEN', 'You are not in this room');

export class RoomStore {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  create(roomId: string, creatorId: string, otherIds: string[]): Promise<void> {
    return this.database.transaction(async () => {
      await this.database.rows('INSERT INTO messaging.rooms VALUES ($1)', [roomId]);
      const encryption = { type: 'm.room.encryption', state_key: '', content: ROOM_ENCRYPTION };
      await this.append(roomId, { ...encryption, sender: creatorId });
      for (const userId of [creatorId, ...otherIds]) await this.setMembership(userId, roomId, 'join');
    });
  }

  /** The last to leave takes the room's history along. */
  leave(userId: string, roomId: string): Promise<void> {
    return this.database.transaction(async () => {
      if (!(await this.isJoined(userId, roomId))) return;
      await this.setMembership(userId, roomId, 'leave');
      await this.database.rows(
        `DELETE FROM messaging.rooms WHERE id = $1
         AND NOT EXISTS (SELECT FROM messaging.memberships WHERE room_id = $1 AND is_joined)`,
        [roomId],
      );
    });
  }

  async leaveAll(userId: string): Promise<void> {
    const rooms = await this.database.rows<{ id: string }>(
      'SELECT room_id AS id FROM messaging.memberships WHERE user_id = $1 AND is_joined',
      [userId],
    );
    for (const { id } of rooms) await this.leave(userId, id);
  }

  async send({ userId, deviceId }: MatrixDevice, roomId: string, transactionId: string, content: object) {
    if (!(await this.isJoined(userId, roomId))) throw notInRoom();
    const event = { type: 'm.room.encrypted', sender: userId, content };
    return (await this.append(roomId, event, { deviceId, transactionId })).id;
  }

  async history({ userId, deviceId }: MatrixDevice, { roomId, from, limit }: CallOf<'history'>['args']) {
    if (!(await this.isJoined(userId, roomId))) throw notInRoom();
    const upTo = from === undefined ? Number.MAX_SAFE_INTEGER : positionIn(from);
    const rows = await this.database.rows<{ position: number; event: RoomEvent }>(
      `SELECT position, ${eventSql('e', '$2')} AS event FROM messaging.events e
       WHERE room_id = $1 AND position <= $3 ORDER BY position DESC LIMIT $4`,
      [roomId, deviceId, upTo, limit + 1],
    );
    const older = rows[limit];
    return {
      chunk: rows.slice(0, limit).map(({ event }) => event),
      start: from ?? tokenAt(rows[0]?.position ?? 0),
      ...(older && { end: tokenAt(older.position) }),
    };
  }

  async members(userId: string, roomId: string) {
    if (!(await this.isJoined(userId, roomId))) throw notInRoom();
    const rows = await this.database.rows<{ event: RoomEvent }>(
      `SELECT DISTINCT ON (state_key) event FROM messaging.events
       WHERE room_id = $1 AND state_key <> '' ORDER BY state_key, position DESC`,
      [roomId],
    );
    return { chunk: rows.map(({ event }) => event) };
  }

  private async isJoined(userId: string, roomId: string): Promise<boolean> {
    const sql = 'SELECT FROM messaging.memberships WHERE user_id = $1 AND room_id = $2 AND is_joined';
    return (await this.database.first(sql, [userId, roomId])) !== undefined;
  }

  private async setMembership(userId: string, roomId: string, membership: 'join' | 'leave'): Promise<void> {
    const event = { type: 'm.room.member', sender: userId, state_key: userId, content: { membership } };
    const { position } = await this.append(roomId, event);
    await this.database.rows(
      `INSERT INTO messaging.memberships VALUES ($1, $2, $3, $4)
       ON CONFLICT (user_id, room_id) DO UPDATE SET is_joined = $3, position = $4`,
      [userId, roomId, membership === 'join', position],
    );
  }

  private append(
    roomId: string,
    event: Omit<RoomEvent, 'event_id'>,
    from?: { deviceId: string; transactionId: string },
  ) {
    const stamp = {
      event_id: `$${randomToken()}`,
      room_id: roomId,
      origin_server_ts: this.clock.now().getTime(),
    };
    return this.database.one<{ id: string; position: number }>(
      `WITH ${NEXT_POSITION}
       INSERT INTO messaging.events SELECT $1, position, $2, $3, $4, $5 FROM next
       ON CONFLICT (room_id, device_id, transaction_id) DO UPDATE SET device_id = excluded.device_id
       RETURNING event->>'event_id' AS id, position`,
      [roomId, { ...event, ...stamp }, event.state_key, from?.deviceId, from?.transactionId],
    );
  }
}
