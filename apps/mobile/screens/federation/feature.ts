import type { Feature } from '@/navigation/feature';
import { lazyPartsOf } from '@/navigation/lazy';

declare module '@/navigation/routes' {
  interface StackRoutes {
    Federation: undefined;
    RemotePeople: undefined;
    ProjectReply: { id: string };
    BlockedServers: undefined;
  }
}

const lazy = lazyPartsOf('federation');

export const federation: Feature = {
  screens: {
    Federation: { component: lazy.screen('FederationScreen'), path: 'settings/federation' },
    RemotePeople: { component: lazy.screen('PeopleScreen'), path: 'settings/federation/people' },
    ProjectReply: { component: lazy.screen('ReplyScreen'), path: 'replies/:id' },
    BlockedServers: { component: lazy.screen('BlockedServersScreen'), path: 'blocked-servers' },
  },
  slots: { settingsPrivacy: lazy.slot('FederationRow'), moderatorTools: lazy.slot('BlockedServersRow') },
};
