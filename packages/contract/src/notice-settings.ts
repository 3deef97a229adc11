import { z } from 'zod';
import type { Notice } from './notices';
import { route } from './route';

export const CHANNELS = ['app', 'push', 'mail'] as const;
export type Channel = (typeof CHANNELS)[number];

/** `on` and `off` are defaults. `always` cannot be turned off, and a channel that is left out does not apply. */
type Rules = Partial<Record<Channel, 'on' | 'off' | 'always'>>;

const USUAL = { app: 'on', push: 'on', mail: 'off' } as const;
const MUST_LEARN = { ...USUAL, app: 'always' } as const;

/** Every kind of notice, and what reaches a member without being in the list of notices. */
const RULES = {
  brief: { push: 'off', mail: 'off' },
  alert: USUAL,
  fit: { app: 'off', push: 'off', mail: 'off' },
  shortlist: USUAL,
  deck: USUAL,
  interest: USUAL,
  listing: { ...USUAL, mail: 'on' },
  comment: USUAL,
  // The notice is the only place where such a reply can be read.
  reply: MUST_LEARN,
  message: { push: 'on' },
  call: { push: 'on' },
  purchase: MUST_LEARN,
  moderation: MUST_LEARN,
} satisfies Record<Notice['kind'] | 'brief' | 'message' | 'call', Rules>;

export type NoticeTopic = keyof typeof RULES;
export const NOTICE_RULES: Record<NoticeTopic, Rules> = RULES;
export const NOTICE_TOPICS = Object.keys(RULES) as [NoticeTopic, ...NoticeTopic[]];

export const channelsOf = (topic: NoticeTopic) => CHANNELS.filter((channel) => NOTICE_RULES[topic][channel]);

export const isOnByDefault = (topic: NoticeTopic, channel: Channel) =>
  (NOTICE_RULES[topic][channel] ?? 'off') !== 'off';

/** English names, for the settings and for the mails' way out. */
export const NOTICE_TOPIC_NAMES = {
  brief: 'Your brief',
  alert: 'Alerts of follows and views',
  fit: 'New listings that fit you',
  shortlist: 'Projects on your shortlist',
  deck: 'Deck requests',
  interest: 'Interest in your projects',
  listing: 'The end of your listings',
  comment: 'Comments',
  reply: 'Replies from other servers',
  message: 'Chat messages',
  call: 'Missed calls',
  purchase: 'Payments',
  moderation: 'Moderators’ decisions',
} as const satisfies Record<NoticeTopic, string>;

const topicSchema = z.enum(NOTICE_TOPICS);
const switchesSchema = z.partialRecord(z.enum(CHANNELS), z.boolean('A choice is true or false'));

/** Each topic has the channels that apply to it. */
export const noticeSettingsSchema = z.record(topicSchema, switchesSchema);

/** What is left out stays as it is. */
export const noticeChangeSchema = z
  .partialRecord(topicSchema, switchesSchema)
  .superRefine((change, context) => {
    for (const topic of NOTICE_TOPICS) {
      for (const channel of CHANNELS) {
        const [rule, isOn] = [NOTICE_RULES[topic][channel], change[topic]?.[channel]];
        const refuse = (why: string) =>
          context.addIssue({
            code: 'custom',
            path: [topic, channel],
            message: `“${NOTICE_TOPIC_NAMES[topic]}” ${why}`,
          });
        if (isOn !== undefined && !rule) refuse(`can only come by ${channelsOf(topic).join(' or ')}`);
        if (isOn === false && rule === 'always') refuse('cannot be turned off in the app');
      }
    }
  });

const settings = { path: '/me/notice-settings', answer: noticeSettingsSchema } as const;

export const noticeSettingsRoutes = {
  read: route({ ...settings, method: 'GET' }),
  change: route({ ...settings, method: 'PATCH', body: noticeChangeSchema }),
};

export type NoticeSettings = z.infer<typeof noticeSettingsSchema>;
export type NoticeChange = z.infer<typeof noticeChangeSchema>;
