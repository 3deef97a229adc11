import type { NoticeTopic } from '@investor-network/contract/notice-settings';
import { APP_ID } from '@investor-network/contract/product';
import type { PushMessage, PushOf } from '@investor-network/contract/push';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import pLimit from 'p-limit';
import { z } from 'zod';
import { Clock, DAY } from '../common/clock';
import { defineJob, type Job } from '../common/jobs/definitions';
import { Jobs } from '../common/jobs/jobs';
import { causeOf } from '../common/operator-error';
import { addressSetting, Settings } from '../common/settings';
import { Database } from '../database/database';
import { NoticeChoices } from '../notices/notice-choices';
import { NOTICE_SENT, type SentNotice } from '../notices/notice-events';
import { NoticesService } from '../notices/notices.service';
import { Devices } from './devices';
import { GatewaySender } from './gateway-sender';
import { LocalSender } from './local-sender';
import type { Device, PushSender } from './push-sender';

type Alert = Omit<PushOf<'alert'>, 'kind'>;

/** A notice is read when it is sent, so one that was withdrawn meanwhile is not pushed. */
type AlertSource = { alert: Alert } | { noticeKey: string };
type QueuedAlert = AlertSource & { deviceId: string; staleAt: number };

const SEND_ALERT = defineJob<QueuedAlert>('push.alert', 'outbound');
const SEND_MASS_ALERT = defineJob<QueuedAlert>('push.mass-alert', 'mass');
const PARALLEL_PUSHES = 8;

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
    private readonly notices: NoticesService,
    private readonly choices: NoticeChoices,
    private readonly database: Database,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
    settings: Settings,
  ) {
    const { PUSH_GATEWAY_URL, PUSH_APP_ID } = settings.read(pushSettings);
    this.phoneSender = PUSH_GATEWAY_URL ? new GatewaySender(PUSH_GATEWAY_URL, PUSH_APP_ID) : localSender;
  }

  onModuleInit(): void {
    for (const job of [SEND_ALERT, SEND_MASS_ALERT])
      this.jobs.handle(job, (queued) => this.sendAlert(queued));
    this.jobs.subscribe(NOTICE_SENT.push.few, 'push', (sent) => this.queueNotice(SEND_ALERT, sent));
    this.jobs.subscribe(
      NOTICE_SENT.push.many,
      'push',
      (sent) => this.queueNotice(SEND_MASS_ALERT, sent),
      'mass',
    );
  }

  /** Shows on the phones of those who want the topic, and opens `path` when tapped. It joins the current transaction. */
  async alert(memberIds: string[], topic: NoticeTopic, alert: Alert): Promise<void> {
    if (memberIds.length === 0) return;
    for (const device of await this.devicesWanting(memberIds, topic))
      await this.queue(SEND_ALERT, device, { alert });
  }

  /** For a job, with an alert for each member. Only a push that fails becomes a job of its own. */
  async alertNow(alerts: Map<string, Alert>, topic: NoticeTopic): Promise<void> {
    const devices = await this.devicesWanting([...alerts.keys()], topic);
    await pLimit(PARALLEL_PUSHES).map(devices, async (device) => {
      const alert = alerts.get(device.memberId);
      if (alert)
        await this.send(device, { kind: 'alert', ...alert }).catch(() =>
          this.queue(SEND_MASS_ALERT, device, { alert }),
        );
    });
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

  private async devicesWanting(memberIds: string[], topic: NoticeTopic): Promise<Device[]> {
    return this.devices.of(await this.choices.whoWants(memberIds, topic, 'push'), 'alert');
  }

  private queueNotice(job: Job<QueuedAlert>, { key, memberIds }: SentNotice): Promise<void> {
    return this.database.transaction(async () => {
      for (const device of await this.devices.of(memberIds, 'alert'))
        await this.queue(job, device, { noticeKey: key });
    });
  }

  private queue(job: Job<QueuedAlert>, { id }: Device, source: AlertSource): Promise<void> {
    return this.jobs.enqueue(job, { ...source, deviceId: id, staleAt: this.clock.fromNow(DAY).getTime() });
  }

  private async sendAlert(queued: QueuedAlert): Promise<void> {
    const device = await this.devices.find(queued.deviceId);
    if (!device || this.clock.now().getTime() > queued.staleAt) return;
    const alert = 'alert' in queued ? queued.alert : await this.unreadNotice(queued.noticeKey, device);
    if (alert) await this.send(device, { kind: 'alert', ...alert });
  }

  private async unreadNotice(key: string, { memberId }: Device): Promise<Alert | undefined> {
    const notice = await this.notices.find(memberId, key);
    return notice && !notice.isRead ? { title: notice.title, path: notice.path ?? '/notices' } : undefined;
  }

  private async send(device: Device, message: PushMessage): Promise<void> {
    const sender = device.platform === 'web' ? this.localSender : this.phoneSender;
    for (const token of await sender.send(device, message)) await this.devices.dropToken(device, token);
  }
}
