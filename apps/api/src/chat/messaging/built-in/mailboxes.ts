import type { Database } from '../../../database/database';
import type { CallOf } from '../matrix-routes';
import { SYNC_TIMELINE_LENGTH, type MatrixDevice } from '../messaging-server';
import type { RoomEvent } from '../timelines';
import { oneTimeKeyCountsSql } from './key-store';
import { eventSql } from './room-store';
import { NEXT_POSITION, positionIn, tokenAt } from './stream';

const REMEMBERED_TRANSACTIONS = 100;

interface RoomNews {
  id: string;
  isJoined: boolean;
  /** Newest first, with one more than a timeline holds if there are more. */
  newest: { position: number; event: RoomEvent }[];
  state: { position: number; event: RoomEvent }[];
}

interface News {
  position: number;
  rooms: RoomNews[];
  deviceMessages: object[];
  accountData: object[];
  changedUsers: string[];
  keyCounts: object;
  hasFallbackKey: boolean | null;
}

const listSql = (select: string) => `to_jsonb(ARRAY(${select}))`;

// One statement, so that everything is read at one position. $3 is what the device already has.
const NEWS = {
  name: 'messaging.sync',
  text: `
    WITH delivered AS (
      DELETE FROM messaging.device_messages WHERE user_id = $1 AND device_id = $2 AND position <= $3
    ), mine AS (SELECT * FROM messaging.memberships WHERE user_id = $1)
    SELECT position,
      ${listSql(`
        SELECT jsonb_build_object('id', room_id, 'isJoined', is_joined, 'newest', newest, 'state', ${listSql(`
          SELECT jsonb_build_object('position', position, 'event', event) FROM messaging.events
          WHERE room_id = mine.room_id AND state_key IS NOT NULL AND position > $3 AND position <= up_to ORDER BY position`)})
        FROM mine, LATERAL (SELECT CASE WHEN is_joined THEN stream.position ELSE mine.position END AS up_to) bound,
        LATERAL (SELECT jsonb_agg(latest ORDER BY position DESC) AS newest FROM (
          SELECT position, ${eventSql('e', '$2')} AS event FROM messaging.events e
          WHERE room_id = mine.room_id AND position > $3 AND position <= up_to
          ORDER BY position DESC LIMIT ${SYNC_TIMELINE_LENGTH + 1}) latest) timeline
        WHERE newest IS NOT NULL AND (is_joined OR $3 > 0)`)} AS rooms,
      ${listSql(`
        SELECT event FROM messaging.device_messages
        WHERE user_id = $1 AND device_id = $2 AND position > $3 ORDER BY position`)} AS "deviceMessages",
      ${listSql(`
        SELECT jsonb_build_object('type', type, 'content', content) FROM messaging.account_data
        WHERE user_id = $1 AND position > $3`)} AS "accountData",
      ARRAY(
        SELECT id FROM messaging.users WHERE id = $1 AND $3 > 0 AND keys_changed_at > $3
        UNION SELECT u.id FROM mine JOIN messaging.memberships theirs USING (room_id)
        JOIN messaging.users u ON u.id = theirs.user_id
        WHERE $3 > 0 AND mine.is_joined AND theirs.is_joined AND greatest(keys_changed_at, mine.position, theirs.position) > $3
      ) AS "changedUsers",
      ${oneTimeKeyCountsSql('$1', '$2')} AS "keyCounts",
      (SELECT fallback_key IS NOT NULL AND NOT is_fallback_used FROM messaging.devices
       WHERE user_id = $1 AND device_id = $2) AS "hasFallbackKey"
    FROM messaging.stream`,
};

function toSyncedRoom({ newest, state }: RoomNews) {
  const shown = newest.slice(0, SYNC_TIMELINE_LENGTH).reverse();
  const start = shown[0]?.position ?? 0;
  const before = state.filter(({ position }) => position < start);
  return {
    state: { events: [...new Map(before.map(({ event }) => [event.state_key, event])).values()] },
    timeline: {
      events: shown.map(({ event }) => event),
      limited: newest.length > shown.length,
      prev_batch: tokenAt(start - 1),
    },
  };
}

/** What waits for each device. A device message stays until a sync starts from a token that is past it. */
export class Mailboxes {
  constructor(private readonly database: Database) {}

  async sync({ userId, deviceId }: MatrixDevice, since: string | undefined) {
    const news = await this.database.one<News>(NEWS, [userId, deviceId, since ? positionIn(since) : 0]);
    const rooms = (isJoined: boolean) =>
      Object.fromEntries(
        news.rooms.filter((room) => room.isJoined === isJoined).map((room) => [room.id, toSyncedRoom(room)]),
      );
    return {
      next_batch: tokenAt(news.position),
      rooms: { join: rooms(true), leave: rooms(false) },
      to_device: { events: news.deviceMessages },
      account_data: { events: news.accountData },
      device_lists: { changed: news.changedUsers, left: [] },
      device_one_time_keys_count: news.keyCounts,
      device_unused_fallback_key_types: news.hasFallbackKey ? ['signed_curve25519'] : [],
    };
  }

  send({ userId, deviceId }: MatrixDevice, { args, body }: CallOf<'sendToDevices'>): Promise<object> {
    return this.database.transaction(async () => {
      const { position } = await this.database.one<{ position: number }>(`WITH ${NEXT_POSITION} TABLE next`);
      await this.database.rows(
        `WITH first_time AS (
           UPDATE messaging.devices SET recent_transactions = ($3::text || recent_transactions)[:${REMEMBERED_TRANSACTIONS}]
           WHERE user_id = $1 AND device_id = $2 AND $3 <> ALL (recent_transactions) RETURNING 1
         )
         INSERT INTO messaging.device_messages
         SELECT d.user_id, d.device_id, $4, jsonb_build_object('sender', $1::text, 'type', $5::text, 'content', content)
         FROM first_time, jsonb_each($6) users JOIN messaging.devices d ON d.user_id = users.key,
           coalesce(users.value->d.device_id, users.value->'*') content
         WHERE content IS NOT NULL`,
        [userId, deviceId, args.transactionId, position, args.type, body.messages],
      );
      return {};
    });
  }
}
