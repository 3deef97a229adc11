import { BRIEF_SECTION_TITLES } from '@investor-network/contract/brief';

export const brief = {
  title: 'Your brief',
  entryHint: 'The day in two minutes',
  heading: { morning: '{{day}} morning', afternoon: '{{day}} afternoon', evening: '{{day}} evening' },
  chosen_one: 'The one item {{period}}',
  chosen_other: '{{shown}} of the {{count}} items {{period}}',
  period: {
    week: 'of the last week',
    today: 'since {{time}}',
    yesterday: 'since yesterday, {{time}}',
    earlier: 'since {{day}}, {{time}}',
  },
  sections: BRIEF_SECTION_TITLES,
  none: 'Nothing new for you yet',
  noneHint: 'Your brief draws on the companies that you follow, your views and your profile.',
  follow: 'Follow a company',
  previous: 'The brief before',
  offer: 'Get it every day by mail or push',
  settings: {
    open: 'Brief settings',
    push: 'Send a push',
    mail: 'Send a mail',
    time: 'Time',
    timeHint: '{{zone}} time. Nothing is sent on a day without news.',
  },
} as const;
