import type { Feature } from '@/navigation/feature';
import { lazyPartsOf } from '@/navigation/lazy';

declare module '@/navigation/routes' {
  interface StackRoutes {
    Call: undefined;
  }
}

const lazy = lazyPartsOf('calls');

export const calls: Feature = {
  screens: { Call: { component: lazy.screen('CallScreen'), path: 'call' } },
  slots: { background: lazy.slot('CallsBackground'), settingsAccount: lazy.slot('NotificationsRow') },
};
