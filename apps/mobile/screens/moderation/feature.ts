import type { Feature } from '@/navigation/feature';
import { ModerationScreen } from './ModerationScreen';
import { QueueListener, useWaitingCount } from './queries';
import { SuspendButton } from './SuspendButton';
import { SuspendedScreen } from './SuspendedScreen';

declare module '@/navigation/routes' {
  interface TabRoutes {
    Moderation: { page?: string } | undefined;
  }
  interface StackRoutes {
    SuspendedMembers: undefined;
  }
}

export const moderation: Feature = {
  tabs: {
    Moderation: {
      component: ModerationScreen,
      path: 'moderation',
      label: 'moderation.title',
      icon: 'gavel',
      order: 5,
      isShownTo: (me) => me.isModerator,
      useBadge: useWaitingCount,
    },
  },
  screens: { SuspendedMembers: { component: SuspendedScreen, path: 'moderation/suspended' } },
  slots: { background: QueueListener, memberActions: SuspendButton },
};
