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
import { SignInsService } from '../auth/sign-ins.service';
import { requireContributor, type Caller } from '../common/access';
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
import { memberRowsSql } from '../members/member-sql';
import { ChatAccounts } from './chat-accounts';
import { ChatNudges } from './chat-nudges';
import { MessagingServer, type MatrixDevice } from './messaging/messaging-server';

export interface AttachedDevice extends MatrixDevice {
  memberId: string;
}

type Credentials = Omit<ChatDevice, 'userId'>;

const DEVICE_REMOVED = defineChannel<{ memberId: string; deviceId: string }>('chat.device-removed');
export const DELETE_DEVICE = defineJob<MatrixDevice>('chat.delete-device', 'outbound');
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
    private readonly signIns: SignInsService,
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
    const { id: memberId, isOnboarded, signInId } = connection.caller;
    // Keys are made before the address is confirmed, so that messages sent meanwhile can be read.
    if (!isOnboarded) requireContributor(connection.caller);
    if (credentials && (await this.ownerOf(credentials)) !== memberId) throw removed();
    // A removed device hears of it just before its socket closes, and must not come back as a new one.
    if (!credentials && !(await this.signIns.callerOf(signInId))) throw removed();
    const userId = await this.accounts.userIdOf(memberId);
    const { deviceId, secret } = credentials ?? (await this.create(memberId, userId, name));
    // Before the last check, so that a removal during it finds this socket.
    this.attached.set(connection, { memberId, userId, deviceId });
    const exists = await this.database.first(
      'UPDATE chat_devices SET last_seen_at = $3, sign_in_id = $4 WHERE id = $1 AND member_id = $2 RETURNING id',
      [deviceId, memberId, this.clock.now(), signInId],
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

  /** Signs the device out too, unless it shares the caller's sign-in. */
  remove({ id: memberId, signInId: ownSignInId }: Caller, deviceId: string): Promise<void> {
    return this.database.transaction(async () => {
      const [device] = await this.drop(memberId, [deviceId]);
      if (!device) throw notFound('device');
      const { signInId } = device;
      if (signInId === null) await this.endUnknownSignIns(memberId, ownSignInId);
      else if (signInId !== ownSignInId) await this.signIns.end({ id: memberId, signInId });
    });
  }

  async retire(credentials: Credentials): Promise<void> {
    const memberId = await this.ownerOf(credentials);
    if (memberId) await this.drop(memberId, [credentials.deviceId]);
  }

  async ownerOf({ deviceId, secret }: Credentials): Promise<string | undefined> {
    const sql = 'SELECT member_id AS id FROM chat_devices WHERE id = $1 AND secret_hash = $2';
    return (await this.database.first<{ id: string }>(sql, [deviceId, hashOf(secret)]))?.id;
  }

  async keepNewest(memberId: string, count: number): Promise<void> {
    const older = (await this.list(memberId)).slice(count).map(({ deviceId }) => deviceId);
    if (older.length > 0) await this.drop(memberId, older);
  }

  private drop(memberId: string, deviceIds: string[]) {
    return this.database.transaction(async () => {
      const devices = await this.database.rows<MatrixDevice & { signInId: string | null }>(
        `DELETE FROM chat_devices d USING ${memberRowsSql} m WHERE m.id = $1 AND d.member_id = m.id AND d.id = ANY ($2)
         RETURNING m.matrix_user_id AS "userId", d.id AS "deviceId", d.sign_in_id AS "signInId"`,
        [memberId, deviceIds],
      );
      for (const { userId, deviceId } of devices) {
        await this.jobs.enqueue(DELETE_DEVICE, { userId, deviceId });
        await this.broadcast.send(DEVICE_REMOVED, { memberId, deviceId });
      }
      return devices;
    });
  }

  private async create(memberId: string, userId: string, name: string): Promise<Credentials> {
    await this.limits.spend(`chat.new-device ${memberId}`, NEW_DEVICE_RATE);
    const [deviceId, secret] = [randomBytes(8).toString('hex').toUpperCase(), randomToken()];
    await this.server.createDevice({ userId, deviceId });
    await this.database.rows(
      `INSERT INTO chat_devices SELECT $1, id, $3, $4, $5 FROM ${memberRowsSql} m WHERE matrix_user_id = $2 FOR SHARE`,
      [deviceId, userId, name, hashOf(secret), this.clock.now()],
    );
    await this.keepNewest(memberId, CHAT_LIMITS.devices);
    return { deviceId, secret };
  }

  /** A device that last connected to version 0.1 has no recorded sign-in, so it could hold any of these. */
  private async endUnknownSignIns(memberId: string, ownSignInId: string): Promise<void> {
    const known = await this.database.rows<{ id: string }>(
      'SELECT sign_in_id AS id FROM chat_devices WHERE member_id = $1 AND sign_in_id IS NOT NULL',
      [memberId],
    );
    await this.signIns.endAllBut(memberId, [ownSignInId, ...known.map(({ id }) => id)]);
  }
}
