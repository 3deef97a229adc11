import type { MatrixResponse } from '@investor-network/contract/chat';
import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import type { Clock } from '../../../common/clock';
import { conflict } from '../../../common/errors';
import type { FileStore } from '../../../common/file-store';
import { randomToken } from '../../../common/secrets';
import type { Database } from '../../../database/database';
import type { MatrixCall } from '../matrix-routes';
import { MessagingServer, type MatrixDevice, type NewRoom } from '../messaging-server';
import { BackupStore } from './backup-store';
import { KeyStore } from './key-store';
import { Mailboxes } from './mailboxes';
import { MatrixError } from './matrix-error';
import { RoomStore } from './room-store';

const SERVER_NAME = 'built-in.localhost';
const MEDIA_PREFIX = `mxc://${SERVER_NAME}/`;

const fileKey = (mediaId: string) => `chat/${mediaId}`;

/** As much of a Matrix server as the app uses, so that local mode needs nothing installed. */
export class BuiltInServer extends MessagingServer {
  readonly serverName = SERVER_NAME;
  readonly federation = undefined;

  private readonly rooms: RoomStore;
  private readonly keys: KeyStore;
  private readonly backups: BackupStore;
  private readonly mailboxes: Mailboxes;

  constructor(
    private readonly database: Database,
    private readonly files: FileStore,
    clock: Clock,
  ) {
    super();
    this.rooms = new RoomStore(database, clock);
    this.keys = new KeyStore(database);
    this.backups = new BackupStore(database);
    this.mailboxes = new Mailboxes(database);
  }

  async createUser(userId: string): Promise<void> {
    await this.database.rows('INSERT INTO messaging.users VALUES ($1)', [userId]);
  }

  async deleteUser(userId: string): Promise<void> {
    await this.rooms.leaveAll(userId);
    const media = await this.database.rows<{ id: string }>(
      'SELECT id FROM messaging.media WHERE user_id = $1',
      [userId],
    );
    for (const { id } of media) await this.files.remove(fileKey(id));
    await this.database.rows('DELETE FROM messaging.users WHERE id = $1', [userId]);
  }

  async createDevice({ userId, deviceId }: MatrixDevice): Promise<void> {
    const isNew = await this.database.first(
      'INSERT INTO messaging.devices VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING device_id',
      [userId, deviceId],
    );
    if (!isNew) throw conflict('A device with this id exists already');
  }

  deleteDevice({ userId, deviceId }: MatrixDevice): Promise<void> {
    return this.database.transaction(async () => {
      await this.keys.markChanged(userId);
      await this.database.rows(
        `WITH unsigned AS (DELETE FROM messaging.signatures WHERE user_id = $1 AND key_id = $2)
         DELETE FROM messaging.devices WHERE user_id = $1 AND device_id = $2`,
        [userId, deviceId],
      );
    });
  }

  async createRoom({ creatorId, otherIds }: NewRoom): Promise<string> {
    const roomId = `!${randomToken()}:${SERVER_NAME}`;
    await this.rooms.create(roomId, creatorId, otherIds);
    return roomId;
  }

  leave(userId: string, roomId: string): Promise<void> {
    return this.rooms.leave(userId, roomId);
  }

  send(device: MatrixDevice, roomId: string, transactionId: string, content: object): Promise<string> {
    return this.rooms.send(device, roomId, transactionId, content);
  }

  async request(device: MatrixDevice, call: MatrixCall): Promise<MatrixResponse> {
    try {
      return { status: 200, body: await this.answer(device, call) };
    } catch (error) {
      if (!(error instanceof MatrixError)) throw error;
      return { status: error.statusCode, body: { errcode: error.code, error: error.message } };
    }
  }

  async upload(userId: string, ciphertext: Buffer): Promise<string> {
    const id = randomUUID();
    await this.database.rows('INSERT INTO messaging.media VALUES ($1, $2)', [id, userId]);
    await this.files.put(fileKey(id), ciphertext);
    return MEDIA_PREFIX + id;
  }

  async download(_userId: string, uri: string): Promise<Readable | undefined> {
    return uri.startsWith(MEDIA_PREFIX)
      ? this.files.read(fileKey(uri.slice(MEDIA_PREFIX.length)))
      : undefined;
  }

  private answer(device: MatrixDevice, call: MatrixCall): Promise<object> {
    const { userId } = device;
    switch (call.name) {
      case 'sync':
        return this.mailboxes.sync(device, call.args.since);
      case 'sendToDevices':
        return this.mailboxes.send(device, call);
      case 'history':
        return this.rooms.history(device, call.args);
      case 'members':
        return this.rooms.members(userId, call.args.roomId);
      case 'uploadKeys':
        return this.keys.upload(device, call.body);
      case 'queryKeys':
        return this.keys.query(userId, call.body);
      case 'claimKeys':
        return this.keys.claim(call.body);
      case 'uploadSigningKeys':
        return this.keys.uploadSigningKeys(userId, call.body);
      case 'uploadSignatures':
        return this.keys.uploadSignatures(userId, call.body);
      case 'readAccountData':
        return this.backups.readAccountData(userId, call.args.type);
      case 'writeAccountData':
        return this.backups.writeAccountData(userId, call.args.type, call.body);
      case 'createBackup':
        return this.backups.create(userId, call.body);
      case 'readLatestBackup':
        return this.backups.read(userId);
      case 'readBackup':
        return this.backups.read(userId, call.args.version);
      case 'updateBackup':
        return this.backups.update(userId, call.args.version, call.body);
      case 'deleteBackup':
        return this.backups.remove(userId, call.args.version);
      case 'backUpKeys':
        return this.backups.addKeys(userId, call.args.version, call.body);
      case 'restoreKeys':
        return this.backups.allKeys(userId, call.args.version);
      case 'restoreRoomKeys':
        return this.backups.roomKeys(userId, call.args.version, call.args.roomId);
      case 'restoreKey':
        return this.backups.key(userId, call.args);
    }
  }
}
