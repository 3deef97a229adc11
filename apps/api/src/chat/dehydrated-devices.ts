import type {
  DehydratedDevice,
  DehydratedInbox,
  DehydratedReplacement,
} from '@investor-network/contract/chat-dehydration';
import { Injectable } from '@nestjs/common';
import { Clock, DAY, HOUR } from '../common/clock';
import { conflict, invalid, notFound } from '../common/errors';
import { Jobs } from '../common/jobs/jobs';
import { RateLimits } from '../common/rate-limits';
import { Database } from '../database/database';
import { DELETE_DEVICE, type AttachedDevice } from './chat-devices';
import { DeviceRequests } from './device-requests';
import { MessagingServer } from './messaging/messaging-server';

const LIFE = 7 * DAY;
const REPLACEMENT_RATE = { limit: 20, per: HOUR };

const superseded = () => conflict('Another device has replaced the dehydrated device');

/**
 * Each member's one dehydrated device. To the messaging server it is an ordinary device, so Synapse needs no
 * experimental setting. Only the member's own devices can decrypt its private keys.
 */
@Injectable()
export class DehydratedDevices {
  constructor(
    private readonly database: Database,
    private readonly server: MessagingServer,
    private readonly requests: DeviceRequests,
    private readonly limits: RateLimits,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  async find(memberId: string): Promise<DehydratedDevice | null> {
    const device = await this.database.first<DehydratedDevice>(
      `SELECT device_id AS "deviceId", device_data AS data, created_at < $2 AS "isOld"
       FROM chat_dehydrated_devices WHERE member_id = $1`,
      [memberId, this.clock.fromNow(-LIFE)],
    );
    return device ?? null;
  }

  async readInbox(reader: AttachedDevice, deviceId: string, since?: string): Promise<DehydratedInbox> {
    if ((await this.find(reader.memberId))?.deviceId !== deviceId) throw superseded();
    const { status, body } = await this.requests.answer(
      { ...reader, deviceId },
      { method: 'GET', path: '/sync', query: since ? { since } : {} },
    );
    if (status !== 200) throw notFound('device');
    const batch = body as { next_batch: string; to_device?: { events?: object[] } };
    return { events: batch.to_device?.events ?? [], next: batch.next_batch };
  }

  /** The new device is published before the old one goes, so that senders always find one. */
  async replace(owner: AttachedDevice, { replaces, device }: DehydratedReplacement): Promise<void> {
    const { memberId, userId } = owner;
    const { device_id: deviceId, device_data: data, ...keys } = device;
    await this.limits.spend(`chat.dehydrate ${memberId}`, REPLACEMENT_RATE);
    if (deviceId === (await this.find(memberId))?.deviceId) throw superseded();
    await this.server.createDevice({ userId, deviceId });
    try {
      const upload = { method: 'POST', path: '/keys/upload', body: keys } as const;
      const { status } = await this.requests.answer({ ...owner, deviceId }, upload);
      if (status !== 200) throw invalid('The messaging server refused the keys of this device', 'device');
      await this.database.transaction(async () => {
        const isStored = await this.database.first(
          `INSERT INTO chat_dehydrated_devices AS kept VALUES ($1, $2, $3, $4)
           ON CONFLICT (member_id) DO UPDATE SET device_id = $2, device_data = $3, created_at = $4
           WHERE kept.device_id = $5 RETURNING member_id`,
          [memberId, deviceId, JSON.stringify(data), this.clock.now(), replaces],
        );
        if (!isStored) throw superseded();
        if (replaces) await this.jobs.enqueue(DELETE_DEVICE, { userId, deviceId: replaces });
      });
    } catch (error) {
      await this.jobs.enqueue(DELETE_DEVICE, { userId, deviceId });
      throw error;
    }
  }
}
