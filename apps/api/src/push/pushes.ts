import { APP_ID } from '@investor-network/contract/product';
import type { PushMessage, PushOf } from '@investor-network/contract/push';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { z } from 'zod';
import { Clock, DAY } from '../common/clock';
import { defineJob } from '../common/jobs/definitions';
import { Jobs } from '../common/jobs/jobs';
import { causeOf } from '../common/operator-error';
import { addressSetting, Settings } from '../common/settings';
import { Database } from '../database/database';
import { NOTICES_SENT } from '../notices/notices.service';
import { Devices } from './devices';
import { GatewaySender } from './gateway-sender';
import { LocalSender } from './local-sender';
import type { Device, PushSender } from './push-sender';

type Alert = Omit<PushOf<'alert'>, 'kind'>;

/** A notice is read when it is sent, so one that was withdrawn meanwhile is not pushed. */
type AlertSource = { alert: Alert } | { noticeKey: string };
type QueuedAlert = AlertSource & { deviceId: string; staleAt: number };

const SEND_ALERT = defineJob<QueuedAlert>('push.alert', 'outbound');

const pushSettings = z.object({
  PUSH_GATEWAY_URL: addressSetting.optional(),
  PUSH_APP_ID: z
    .string()
    .regex(/^[\w.-]{1,55}$/, 'must be an id such as org.example.app, of at most 55 characters')
    .default(APP_ID),
});

@Injectable()
export class Pushes implements OnModuleInit {
  private readonly logger = new Logger('Push');
  private readonly phoneSender: PushSender;

  constructor(
    private readonly devices: Devices,
    private readonly localSender: LocalSender,
    private readonly database: Database,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
    settings: Settings,
  ) {
    const { PUSH_GATEWAY_URL, PUSH_APP_ID } = settings.read(pushSettings);
    this.phoneSender = PUSH_GATEWAY_URL ? new GatewaySender(PUSH_GATEWAY_URL, PUSH_APP_ID) : localSender;
  }

  onModuleInit(): void {
    this.jobs.handle(SEND_ALERT, (queued) => this.sendAlert(queued));
    this.jobs.subscribe(NOTICES_SENT, 'push', ({ key, memberIds }) =>
      this.database.transaction(() => this.queue(memberIds, { noticeKey: key })),
    );
  }

  /** Shows on the members' phones, and opens `path` when tapped. It joins the current transaction. */
  async alert(memberIds: string[], alert: Alert): Promise<void> {
    if (memberIds.length > 0) await this.queue(memberIds, { alert });
  }

  /** Goes out at the commit, once: a ring that waited in a queue would come after the call. */
  async signalCall(memberIds: string[], message: PushOf<'ring' | 'ring-over'>): Promise<void> {
    if (memberIds.length === 0) return;
    const devices = await this.devices.of(memberIds, message.kind);
    this.database.afterCommit(() => {
      for (const device of devices)
        this.send(device, message).catch((error: unknown) =>
          this.logger.warn(`A call's push failed: ${causeOf(error)}`),
        );
    });
  }

  private async queue(memberIds: string[], source: AlertSource): Promise<void> {
    const staleAt = this.clock.fromNow(DAY).getTime();
    for (const { id } of await this.devices.of(memberIds, 'alert'))
      await this.jobs.enqueue(SEND_ALERT, { ...source, deviceId: id, staleAt });
  }

  private async sendAlert(queued: QueuedAlert): Promise<void> {
    const device = await this.devices.find(queued.deviceId);
    if (!device || this.clock.now().getTime() > queued.staleAt) return;
    const alert = 'alert' in queued ? queued.alert : await this.unreadNotice(queued.noticeKey, device);
    if (alert) await this.send(device, { kind: 'alert', ...alert });
  }

  private unreadNotice(key: string, { memberId }: Device): Promise<Alert | undefined> {
    return this.database.first<Alert>(
      `SELECT title, coalesce(path, '/notices') AS path FROM notices WHERE key = $1 AND member_id = $2 AND NOT is_read`,
      [key, memberId],
    );
  }

  private async send(device: Device, message: PushMessage): Promise<void> {
    const sender = device.platform === 'web' ? this.localSender : this.phoneSender;
    for (const token of await sender.send(device, message)) await this.devices.dropToken(device, token);
  }
}
