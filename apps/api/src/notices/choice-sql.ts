import { isOnByDefault, type Channel, type NoticeTopic } from '@investor-network/contract/notice-settings';

// How other features read members' notice settings. `memberId` is SQL (a column or a placeholder), never input.

/** Whether a member wants a topic on a channel, by choice or by default. */
export const wantsSql = (memberId: string, topic: NoticeTopic, channel: Channel) =>
  `coalesce((SELECT is_on FROM notice_choices
    WHERE member_id = ${memberId} AND topic = '${topic}' AND channel = '${channel}'), ${isOnByDefault(topic, channel)})`;

/** For a topic that is off by default: a row of `member_id` and `changed_at` for each channel that was turned on. */
export const optInsSql = (topic: 'brief' | 'fit') =>
  `(SELECT member_id, changed_at FROM notice_choices WHERE topic = '${topic}' AND is_on)`;
