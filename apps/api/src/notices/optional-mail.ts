import {
  NOTICE_TOPIC_NAMES,
  NOTICE_TOPICS,
  type NoticeTopic,
} from '@investor-network/contract/notice-settings';
import { Injectable } from '@nestjs/common';
import { timingSafeEqual } from 'node:crypto';
import { Mailer, type Mail } from '../common/mail/mailer';
import { Secrets } from '../common/secrets';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { memberRowsSql } from '../members/member-sql';
import { MembersService } from '../members/members.service';
import { wantsSql } from './choice-sql';

export const UNSUBSCRIBE_PATH = '/unsubscribe';
export const NOTICE_SETTINGS_PATH = '/settings/notices';

/** Mail that a member can turn off. Each says how, and offers RFC 8058's one-click unsubscribe. */
@Injectable()
export class OptionalMail {
  constructor(
    private readonly database: Database,
    private readonly members: MembersService,
    private readonly mailer: Mailer,
    private readonly secrets: Secrets,
    private readonly settings: Settings,
  ) {}

  /** Sends at once, if the member still wants it and has confirmed the address. Only for a job. */
  async deliver(memberId: string, topic: NoticeTopic, { subject, text }: Omit<Mail, 'to'>): Promise<void> {
    const isWanted = await this.database.first(
      `SELECT FROM ${memberRowsSql} m WHERE id = $1 AND is_visible AND ${wantsSql('m.id', topic, 'mail')}`,
      [memberId],
    );
    const member = isWanted && (await this.members.get(memberId));
    if (!member || this.members.needsEmailConfirmation(member)) return;
    const unsubscribeUrl = `${this.settings.publicUrl}${UNSUBSCRIBE_PATH}?token=${this.tokenOf(memberId, topic)}`;
    const footer = [
      `Stop mail about “${NOTICE_TOPIC_NAMES[topic]}”: ${unsubscribeUrl}`,
      `Choose what reaches you: ${this.settings.appLink(NOTICE_SETTINGS_PATH)}`,
    ].join('\n');
    await this.mailer.deliver({
      to: member.email,
      subject,
      text: `${text}\n\n-- \n${footer}`,
      unsubscribeUrl,
    });
  }

  /** Whose mail about what a token stops, or nothing if it is not one of ours. */
  readToken(token: string): { memberId: string; topic: NoticeTopic } | undefined {
    const [memberId = '', topicName] = token.split('.');
    const topic = NOTICE_TOPICS.find((name) => name === topicName);
    if (!topic) return undefined;
    const [given, expected] = [Buffer.from(token), Buffer.from(this.tokenOf(memberId, topic))];
    return given.length === expected.length && timingSafeEqual(given, expected)
      ? { memberId, topic }
      : undefined;
  }

  /** It never expires, so that an old mail can still stop new ones. */
  tokenOf(memberId: string, topic: NoticeTopic): string {
    const subject = `${memberId}.${topic}`;
    return `${subject}.${this.secrets.keyedHash('unsubscribe', subject)}`;
  }
}
