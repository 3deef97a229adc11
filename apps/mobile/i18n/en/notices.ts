import { NOTICE_TOPIC_NAMES } from '@investor-network/contract/notice-settings';

export const notices = {
  title: 'Notices',
  unread: 'New',
  none: 'No notices yet',
  noneHint: 'Comments on your posts, alerts and news of your listings arrive here.',
  settings: {
    title: 'Notice settings',
    groups: {
      news: 'News and projects',
      founding: 'Your listings',
      talk: 'Conversations',
      account: 'Your account',
      device: 'This device',
    },
    channels: { app: 'In the app', push: 'Push', mail: 'Mail' },
    always: 'Always in the app',
    choice: '{{topic}}: {{channel}}',
    topics: NOTICE_TOPIC_NAMES,
    hints: {
      alert: 'Turn them on for each company and view.',
      fit: 'Without a notice, you find them in your brief.',
      shortlist: 'Updates, the last days and a re-listing.',
      deck: 'Someone asks for your deck, or lets you read theirs.',
      interest: 'An investor tells you that they are interested.',
      listing: 'A week before, a day before, and when it has ended.',
      comment: 'On your posts, and on those that you commented on.',
      reply: 'To a project that you share publicly.',
      message: 'A push never holds the message.',
      call: 'Calls ring whatever you choose here.',
      purchase: 'Credits, premium and refunds.',
      moderation: 'About what you published.',
    },
    noPushHere: 'A browser gets no pushes. They go to the app on your phone.',
    alwaysMailed: 'Sign-in codes, and mail about suspending or deleting your account, are always sent.',
  },
} as const;
