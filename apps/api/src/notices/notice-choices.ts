import {
  channelsOf,
  isOnByDefault,
  NOTICE_TOPICS,
  type Channel,
  type NoticeChange,
  type NoticeSettings,
  type NoticeTopic,
} from '@investor-network/contract/notice-settings';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { memberRowsSql } from '../members/member-sql';
import { wantsSql } from './choice-sql';

interface Choice {
  topic: NoticeTopic;
  channel: Channel;
  isOn: boolean;
}

/** Which notices reach a member, and how. Only what the member has chosen is stored; the contract has the defaults. */
@Injectable()
export class NoticeChoices implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly accountData: AccountData,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.accountData.register({ name: 'noticeSettings', download: (memberId) => this.settingsOf(memberId) });
  }

  async settingsOf(memberId: string): Promise<NoticeSettings> {
    const settings = Object.fromEntries(
      NOTICE_TOPICS.map((topic) => [
        topic,
        Object.fromEntries(channelsOf(topic).map((channel) => [channel, isOnByDefault(topic, channel)])),
      ]),
    ) as NoticeSettings;
    const choices = await this.database.rows<Choice>(
      'SELECT topic, channel, is_on AS "isOn" FROM notice_choices WHERE member_id = $1',
      [memberId],
    );
    for (const { topic, channel, isOn } of choices) settings[topic][channel] = isOn;
    return settings;
  }

  /** Does nothing for an account that is gone, whose mails may still be unsubscribed from. */
  async change(memberId: string, change: NoticeChange): Promise<void> {
    await this.database.rows(
      `INSERT INTO notice_choices AS stored (member_id, topic, channel, is_on, changed_at)
       SELECT member.id, topic.key, channel.key, channel.value::boolean, $3
       FROM ${memberRowsSql} member, jsonb_each($2) topic, jsonb_each(topic.value) channel WHERE member.id = $1
       ON CONFLICT (member_id, topic, channel) DO UPDATE SET is_on = excluded.is_on, changed_at = $3
       WHERE stored.is_on <> excluded.is_on`,
      [memberId, change, this.clock.now()],
    );
  }

  async whoWants(memberIds: string[], topic: NoticeTopic, channel: Channel): Promise<string[]> {
    const rows = await this.database.rows<{ id: string }>(
      `SELECT id FROM unnest($1::uuid[]) id WHERE ${wantsSql('id', topic, channel)}`,
      [memberIds],
    );
    return rows.map(({ id }) => id);
  }
}
