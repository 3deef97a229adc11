import type { Feature } from '@/navigation/feature';
import { lazyPartsOf } from '@/navigation/lazy';

declare module '@/navigation/routes' {
  interface StackRoutes {
    Federation: undefined;
    BlockedServers: undefined;
  }
}

const lazy = lazyPartsOf('federation');

export const federation: Feature = {
  screens: {
    Federation: { component: lazy.screen('FederationScreen'), path: 'settings/federation' },
    BlockedServers: { component: lazy.screen('BlockedServersScreen'), path: 'blocked-servers' },
  },
  slots: { settingsPrivacy: lazy.slot('FederationRow'), moderatorTools: lazy.slot('BlockedServersRow') },
};
