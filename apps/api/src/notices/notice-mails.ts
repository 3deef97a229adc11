import { Injectable, type OnModuleInit } from '@nestjs/common';
import { defineJob, type Job } from '../common/jobs/definitions';
import { Jobs } from '../common/jobs/jobs';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { NOTICE_SENT, type SentNotice } from './notice-events';
import { NoticesService } from './notices.service';
import { OptionalMail } from './optional-mail';

interface QueuedMail {
  key: string;
  memberId: string;
}

const SEND = defineJob<QueuedMail>('notices.send-mail', 'outbound');
const SEND_MASS = defineJob<QueuedMail>('notices.send-mass-mail', 'mass');

/** Mails notices to those who chose that. A notice is read when its mail goes, so a withdrawn one is not sent. */
@Injectable()
export class NoticeMails implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly notices: NoticesService,
    private readonly mail: OptionalMail,
    private readonly jobs: Jobs,
    private readonly settings: Settings,
  ) {}

  onModuleInit(): void {
    for (const job of [SEND, SEND_MASS]) this.jobs.handle(job, (queued) => this.send(queued));
    this.jobs.subscribe(NOTICE_SENT.mail.few, 'mail', (sent) => this.queue(SEND, sent));
    this.jobs.subscribe(NOTICE_SENT.mail.many, 'mail', (sent) => this.queue(SEND_MASS, sent), 'mass');
  }

  private queue(job: Job<QueuedMail>, { key, memberIds }: SentNotice): Promise<void> {
    return this.database.transaction(async () => {
      for (const memberId of memberIds) await this.jobs.enqueue(job, { key, memberId });
    });
  }

  private async send({ key, memberId }: QueuedMail): Promise<void> {
    const notice = await this.notices.find(memberId, key);
    if (!notice) return;
    const text = [notice.body, notice.path && this.settings.appLink(notice.path)]
      .filter(Boolean)
      .join('\n\n');
    await this.mail.deliver(memberId, notice.kind, { subject: notice.title, text });
  }
}
