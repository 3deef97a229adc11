import { Injectable, type OnModuleInit } from '@nestjs/common';
import { batchesOf } from '../common/batches';
import { Clock, DAY } from '../common/clock';
import { defineJob } from '../common/jobs/definitions';
import { Jobs } from '../common/jobs/jobs';
import { tryEach } from '../common/jobs/try-each';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { NoticeChoices } from '../notices/notice-choices';
import { OptionalMail } from '../notices/optional-mail';
import { Pushes } from '../push/pushes';
import { briefMail } from './brief-mail';
import { BriefSchedules, type DueGroup } from './brief-schedules';
import { BriefsService } from './briefs.service';
import { Editions, type Edition, type EditionKey } from './editions';

const SEND = {
  mail: defineJob<EditionKey[]>('briefs.mail', 'briefs'),
  push: defineJob<EditionKey[]>('briefs.push', 'briefs'),
};

/** Few enough that one step holds up no request. */
const MEMBERS_A_STEP = 50;

const pathOf = ({ number }: EditionKey) => `/feed/brief?number=${number}`;

/** Sends the brief by mail and push to those who chose that. */
@Injectable()
export class BriefSender implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly briefs: BriefsService,
    private readonly schedules: BriefSchedules,
    private readonly editions: Editions,
    private readonly choices: NoticeChoices,
    private readonly mail: OptionalMail,
    private readonly pushes: Pushes,
    private readonly jobs: Jobs,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    // Every zone's hours begin on a quarter of an hour.
    this.jobs.schedule('briefs.send', '*/15 * * * *', () => this.queueDue());
    this.jobs.handle(SEND.mail, (keys) =>
      tryEach(keys, (key) => this.sendMail(key), 'briefs were not mailed'),
    );
    this.jobs.handle(SEND.push, (keys) => this.sendPushes(keys));
  }

  private async queueDue(): Promise<void> {
    const steps = (await this.schedules.due(this.clock.now())).flatMap(({ group, memberIds }) =>
      batchesOf(memberIds, MEMBERS_A_STEP).map((batch) => ({ group, batch })),
    );
    await tryEach(steps, ({ group, batch }) => this.queue(group, batch), 'batches of briefs failed');
  }

  private async queue(group: DueGroup, memberIds: string[]): Promise<void> {
    const drafts = await this.briefs.draft(memberIds);
    await this.database.transaction(async () => {
      const now = this.clock.now();
      const claimed = new Set(await this.schedules.claim(group, memberIds, now));
      const ready = drafts.filter(({ memberId, picks }) => claimed.has(memberId) && picks.length > 0);
      const readyIds = ready.map(({ memberId }) => memberId);
      await this.editions.save(ready.map((edition) => ({ ...edition, sentAt: now })));
      await this.schedules.markSent(readyIds, now);
      for (const channel of ['push', 'mail'] as const) {
        const wanting = new Set(await this.choices.whoWants(readyIds, 'brief', channel));
        const keys = ready.flatMap(({ memberId, number }) =>
          wanting.has(memberId) ? { memberId, number } : [],
        );
        if (keys.length > 0) await this.jobs.enqueue(SEND[channel], keys);
      }
    });
  }

  /** It is marked before it goes, so a crash can lose the one mail under way and never doubles it. */
  private async sendMail(key: EditionKey): Promise<void> {
    const [edition] = await this.editions.claimDelivery([key], 'mail');
    if (!edition || this.isStale(edition)) return;
    try {
      const sections = await this.briefs.sectionsOf(edition);
      if (sections.length === 0) return;
      const mail = briefMail(sections, pathOf(key), (path) => this.settings.appLink(path));
      await this.mail.deliver(key.memberId, 'brief', mail);
    } catch (error) {
      await this.editions.undoDelivery(key, 'mail');
      throw error;
    }
  }

  /** The title names nothing in the brief, since pushes pass through Apple and Google and follows are private. */
  private async sendPushes(keys: EditionKey[]): Promise<void> {
    const editions = (await this.editions.claimDelivery(keys, 'push')).filter(
      (edition) => !this.isStale(edition),
    );
    const alerts = editions.map(
      (edition) => [edition.memberId, { title: 'Your brief is ready', path: pathOf(edition) }] as const,
    );
    await this.pushes.alertNow(new Map(alerts), 'brief');
  }

  /** After a long outage it would arrive beside the next one. */
  private isStale({ sentAt }: Edition): boolean {
    return sentAt === null || sentAt < this.clock.fromNow(-DAY / 2);
  }
}
