import type { Feature } from '@/navigation/feature';
import { lazyPartsOf } from '@/navigation/lazy';
import { useWaitingCount } from './queries';

declare module '@/navigation/routes' {
  interface TabRoutes {
    Moderation: { page?: string } | undefined;
  }
  interface StackRoutes {
    Reports: { id: string };
    SuspendedMembers: undefined;
  }
}

const lazy = lazyPartsOf('moderation');

export const moderation: Feature = {
  tabs: {
    Moderation: {
      component: lazy.screen('ModerationScreen'),
      path: 'moderation',
      label: 'moderation.title',
      icon: 'gavel',
      order: 5,
      isShownTo: (me) => me.isModerator,
      useBadge: useWaitingCount,
    },
  },
  screens: {
    Reports: { component: lazy.screen('ReportsScreen'), path: 'moderation/reports/:id' },
    SuspendedMembers: { component: lazy.screen('SuspendedScreen'), path: 'moderation/suspended' },
  },
  slots: {
    background: lazy.slot('QueueListener'),
    memberActions: lazy.slot('SuspendButton'),
    reportSheet: lazy.slot('ReportSheetBody'),
  },
};
