import type { Database } from '../../../database/database';
import type { CallOf } from '../matrix-routes';
import { badParameter, MatrixError, missing } from './matrix-error';
import { NEXT_POSITION } from './stream';

type Backup = CallOf<'createBackup'>['body'];
type Sessions = Record<string, object>;

/** Matrix keeps the better of two copies: a verified one, then the one that reads further back, then the less forwarded. */
const rankSql = (key: string) =>
  `(NOT (${key}->'is_verified')::boolean, (${key}->'first_message_index')::int, (${key}->'forwarded_count')::int)`;

/** What lets a new device recover: secret storage and backed-up room keys, both encrypted by the devices. */
export class BackupStore {
  constructor(private readonly database: Database) {}

  async readAccountData(userId: string, type: string): Promise<object> {
    const row = await this.database.first<{ content: object }>(
      'SELECT content FROM messaging.account_data WHERE user_id = $1 AND type = $2',
      [userId, type],
    );
    if (!row) throw missing('account data');
    return row.content;
  }

  async writeAccountData(userId: string, type: string, content: object): Promise<object> {
    await this.database.rows(
      `WITH ${NEXT_POSITION} INSERT INTO messaging.account_data SELECT $1, $2, $3, position FROM next
       ON CONFLICT (user_id, type) DO UPDATE SET content = excluded.content, position = excluded.position`,
      [userId, type, content],
    );
    return {};
  }

  create(userId: string, { algorithm, auth_data }: Backup) {
    return this.database.one(
      `WITH counted AS (UPDATE messaging.users SET last_backup_version = last_backup_version + 1 WHERE id = $1 RETURNING *)
       INSERT INTO messaging.backups SELECT id, last_backup_version, $2, $3 FROM counted RETURNING version::text`,
      [userId, algorithm, auth_data],
    );
  }

  /** The latest, unless a version is named. */
  async read(userId: string, version?: string) {
    const backup = await this.database.first<Backup & { version: string; etag: string; count: number }>(
      `SELECT algorithm, auth_data, version::text, etag::text,
         (SELECT count(*) FROM messaging.backup_keys k WHERE k.user_id = $1 AND k.version = b.version)
       FROM messaging.backups b WHERE user_id = $1 AND version = coalesce($2, version) ORDER BY b.version DESC LIMIT 1`,
      [userId, version],
    );
    if (!backup) throw missing('backup');
    return backup;
  }

  async update(userId: string, version: string, { algorithm, auth_data }: Backup): Promise<object> {
    if ((await this.read(userId, version)).algorithm !== algorithm)
      throw badParameter('The algorithm cannot change');
    await this.database.rows(
      'UPDATE messaging.backups SET auth_data = $3 WHERE user_id = $1 AND version = $2',
      [userId, version, auth_data],
    );
    return {};
  }

  async remove(userId: string, version: string): Promise<object> {
    await this.read(userId, version);
    await this.database.rows('DELETE FROM messaging.backups WHERE user_id = $1 AND version = $2', [
      userId,
      version,
    ]);
    return {};
  }

  async addKeys(userId: string, version: string, { rooms }: CallOf<'backUpKeys'>['body']) {
    if ((await this.read(userId)).version !== version) {
      await this.read(userId, version);
      throw new MatrixError(403, 'M_WRONG_ROOM_KEYS_VERSION', 'A newer backup has replaced this one');
    }
    await this.database.rows(
      `WITH stored AS (
         INSERT INTO messaging.backup_keys AS k SELECT $1, $2, rooms.key, sessions.key, sessions.value
         FROM jsonb_each($3) rooms, jsonb_each(rooms.value->'sessions') sessions
         ON CONFLICT (user_id, version, room_id, session_id) DO UPDATE SET key = excluded.key
         WHERE ${rankSql('excluded.key')} < ${rankSql('k.key')} RETURNING 1
       )
       UPDATE messaging.backups SET etag = etag + 1 WHERE user_id = $1 AND version = $2 AND EXISTS (TABLE stored)`,
      [userId, version, rooms],
    );
    const { etag, count } = await this.read(userId, version);
    return { etag, count };
  }

  async allKeys(userId: string, version: string) {
    const rows = await this.keys(userId, version);
    return { rooms: Object.fromEntries(rows.map(({ roomId, sessions }) => [roomId, { sessions }])) };
  }

  async roomKeys(userId: string, version: string, roomId: string) {
    const [room] = await this.keys(userId, version, roomId);
    return { sessions: room?.sessions ?? {} };
  }

  async key(userId: string, { version, roomId, sessionId }: CallOf<'restoreKey'>['args']): Promise<object> {
    const [room] = await this.keys(userId, version, roomId, sessionId);
    const key = room?.sessions[sessionId];
    if (!key) throw missing('key');
    return key;
  }

  private async keys(userId: string, version: string, roomId?: string, sessionId?: string) {
    await this.read(userId, version);
    return this.database.rows<{ roomId: string; sessions: Sessions }>(
      `SELECT room_id AS "roomId", jsonb_object_agg(session_id, key) AS sessions FROM messaging.backup_keys
       WHERE user_id = $1 AND version = $2 AND ($3::text IS NULL OR room_id = $3) AND ($4::text IS NULL OR session_id = $4)
       GROUP BY room_id`,
      [userId, version, roomId, sessionId],
    );
  }
}
