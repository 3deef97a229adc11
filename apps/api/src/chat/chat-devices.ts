import {
  CHAT_ERRORS,
  CHAT_EVENTS,
  CHAT_LIMITS,
  type ChatDevice,
  type deviceAttachmentSchema,
  type ListedDevice,
} from '@investor-network/contract/chat';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { createHash, randomBytes } from 'node:crypto';
import type { z } from 'zod';
import { requireContributor } from '../common/access';
import { Clock, HOUR } from '../common/clock';
import { conflict, forbidden, notFound } from '../common/errors';
import { defineJob } from '../common/jobs/definitions';
import { Jobs } from '../common/jobs/jobs';
import { RateLimits } from '../common/rate-limits';
import { Broadcast, defineChannel } from '../common/realtime/broadcast';
import type { Connection } from '../common/realtime/connection';
import { Sockets } from '../common/realtime/sockets';
import { randomToken } from '../common/secrets';
import { Database } from '../database/database';
import { ChatAccounts } from './chat-accounts';
import { ChatNudges } from './chat-nudges';
import { MessagingServer, type MatrixDevice } from './messaging/messaging-server';

export interface AttachedDevice extends MatrixDevice {
  memberId: string;
}

type Credentials = Omit<ChatDevice, 'userId'>;

const DEVICE_REMOVED = defineChannel<{ memberId: string; deviceId: string }>('chat.device-removed');
const DELETE_DEVICE = defineJob<MatrixDevice>('chat.delete-device', 'outbound');
const NEW_DEVICE_RATE = { limit: 20, per: HOUR };

/** Not keyed, so that a change of the server's secret costs no device its keys. */
const hashOf = (secret: string) => createHash('sha256').update(secret).digest();

const removed = () => forbidden('This device was removed from your chats', CHAT_ERRORS.deviceRemoved);

/** A member's chat devices, and which of them each socket is. */
@Injectable()
export class ChatDevices implements OnModuleInit {
  private readonly attached = new WeakMap<Connection, AttachedDevice | 'removed'>();

  constructor(
    private readonly database: Database,
    private readonly server: MessagingServer,
    private readonly accounts: ChatAccounts,
    private readonly nudges: ChatNudges,
    private readonly sockets: Sockets,
    private readonly broadcast: Broadcast,
    private readonly limits: RateLimits,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.handle(DELETE_DEVICE, async (device) => {
      await this.server.deleteDevice(device);
      await this.nudges.everyoneWith([device.userId]);
    });
    this.broadcast.on(DEVICE_REMOVED, ({ memberId, deviceId }) => {
      for (const connection of this.sockets.connectionsOf(memberId)) {
        if (this.find(connection)?.deviceId !== deviceId) continue;
        this.attached.set(connection, 'removed');
        connection.send({ event: CHAT_EVENTS.sync });
      }
    });
  }

  find(connection: Connection): AttachedDevice | undefined {
    const device = this.attached.get(connection);
    return device === 'removed' ? undefined : device;
  }

  attachedTo(connection: Connection): AttachedDevice {
    const device = this.attached.get(connection);
    if (device === 'removed') throw removed();
    if (!device) throw conflict(`Send ${CHAT_EVENTS.attach} first`, CHAT_ERRORS.notAttached);
    return device;
  }

  async attach(
    connection: Connection,
    { credentials, name }: z.output<typeof deviceAttachmentSchema>,
  ): Promise<ChatDevice> {
    const { id: memberId, isOnboarded } = connection.caller;
    // Keys are made before the address is confirmed, so that messages sent meanwhile can be read.
    if (!isOnboarded) requireContributor(connection.caller);
    if (credentials) await this.requireOwn(memberId, credentials);
    const userId = await this.accounts.userIdOf(memberId);
    const { deviceId, secret } = credentials ?? (await this.create(memberId, userId, name));
    // Before the last check, so that a removal during it finds this socket.
    this.attached.set(connection, { memberId, userId, deviceId });
    const exists = await this.database.first(
      'UPDATE chat_devices SET last_seen_at = $3 WHERE id = $1 AND member_id = $2 RETURNING id',
      [deviceId, memberId, this.clock.now()],
    );
    if (!exists) this.attached.set(connection, 'removed');
    this.attachedTo(connection);
    return { userId, deviceId, secret };
  }

  /** The most recently used first. */
  async list(memberId: string): Promise<ListedDevice[]> {
    const rows = await this.database.rows<{ deviceId: string; name: string; at: Date }>(
      'SELECT id AS "deviceId", name, last_seen_at AS at FROM chat_devices WHERE member_id = $1 ORDER BY 3 DESC, 1',
      [memberId],
    );
    return rows.map(({ at, ...device }) => ({ ...device, lastSeenAt: at.toISOString() }));
  }

  async remove(memberId: string, deviceId: string): Promise<void> {
    if ((await this.drop(memberId, [deviceId])) === 0) throw notFound('device');
  }

  async keepNewest(memberId: string, count: number): Promise<void> {
    const older = (await this.list(memberId)).slice(count).map(({ deviceId }) => deviceId);
    if (older.length > 0) await this.drop(memberId, older);
  }

  private drop(memberId: string, deviceIds: string[]): Promise<number> {
    return this.database.transaction(async () => {
      const devices = await this.database.rows<MatrixDevice>(
        `DELETE FROM chat_devices d USING members m WHERE m.id = $1 AND d.member_id = m.id AND d.id = ANY ($2)
         RETURNING m.matrix_user_id AS "userId", d.id AS "deviceId"`,
        [memberId, deviceIds],
      );
      for (const device of devices) {
        await this.jobs.enqueue(DELETE_DEVICE, device);
        await this.broadcast.send(DEVICE_REMOVED, { memberId, deviceId: device.deviceId });
      }
      return devices.length;
    });
  }

  private async create(memberId: string, userId: string, name: string): Promise<Credentials> {
    await this.limits.spend(`chat.new-device ${memberId}`, NEW_DEVICE_RATE);
    const [deviceId, secret] = [randomBytes(8).toString('hex').toUpperCase(), randomToken()];
    await this.server.createDevice({ userId, deviceId });
    await this.database.rows(
      'INSERT INTO chat_devices SELECT $1, id, $3, $4, $5 FROM members WHERE matrix_user_id = $2 FOR SHARE',
      [deviceId, userId, name, hashOf(secret), this.clock.now()],
    );
    await this.keepNewest(memberId, CHAT_LIMITS.devices);
    return { deviceId, secret };
  }

  private async requireOwn(memberId: string, { deviceId, secret }: Credentials): Promise<void> {
    const sql = 'SELECT FROM chat_devices WHERE id = $1 AND member_id = $2 AND secret_hash = $3';
    if (!(await this.database.first(sql, [deviceId, memberId, hashOf(secret)]))) throw removed();
  }
}
