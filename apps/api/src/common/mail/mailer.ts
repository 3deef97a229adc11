import { PRODUCT_NAME } from '@investor-network/contract/product';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import { defineJob } from '../jobs/definitions';
import { Jobs } from '../jobs/jobs';
import { causeOf } from '../operator-error';
import { Settings } from '../settings';

/** Mail is plain text, so nothing that a member wrote can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** A POST to it must stop such mail, and a GET must not. */
  unsubscribeUrl?: string;
}

/** RFC 8058. The address stays on its header's line, since some mail apps miss a folded one. */
const unsubscribeHeaders = (url: string) => ({
  'List-Unsubscribe': { prepared: true, value: `<${url}>` },
  'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
});

const SEND_MAIL = defineJob<Mail>('mail.send', 'outbound');

@Injectable()
export class Mailer implements OnModuleInit {
  private readonly logger = new Logger('Mail');

  constructor(
    private readonly settings: Settings,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    this.jobs.handle(SEND_MAIL, (mail) => this.deliver(mail));
  }

  /** Sends after the current transaction commits, with retries. */
  enqueue(mail: Mail): Promise<void> {
    return this.jobs.enqueue(SEND_MAIL, mail);
  }

  /** Sends at once. Only for a job, and never inside a transaction. */
  async deliver(mail: Mail): Promise<void> {
    const { SMTP_URL, MAIL_FROM = 'mail@localhost' } = this.settings.core;
    if (!SMTP_URL) return this.writeToOutbox(mail);
    const { to, subject, text, unsubscribeUrl } = mail;
    await createTransport(SMTP_URL)
      .sendMail({
        from: MAIL_FROM.includes('<') ? MAIL_FROM : { name: PRODUCT_NAME, address: MAIL_FROM },
        to: { name: '', address: to },
        subject,
        text,
        headers: unsubscribeUrl ? unsubscribeHeaders(unsubscribeUrl) : undefined,
      })
      .catch((error: unknown) => {
        // A refusal repeats the recipient, and a job's failure is logged.
        throw new Error(causeOf(error).replace(/[^\s<>]*@[^\s<>]*/g, 'address'));
      });
  }

  private async writeToOutbox(mail: Mail): Promise<void> {
    const outbox = join(this.settings.dataDir, 'outbox');
    const name = `${Date.now()}-${randomUUID()}.json`;
    const draft = join(this.settings.dataDir, name);
    await mkdir(outbox, { recursive: true });
    await writeFile(draft, JSON.stringify(mail, null, 2));
    await rename(draft, join(outbox, name));
    this.logger.log(`To ${mail.to}: ${mail.subject}. ${mail.text.replace(/\s+/g, ' ')}`);
  }
}
