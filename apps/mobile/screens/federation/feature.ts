import type { Feature } from '@/navigation/feature';
import { BlockedServersScreen } from './BlockedServersScreen';
import { FederationScreen } from './FederationScreen';
import { BlockedServersRow, FederationRow } from './rows';

declare module '@/navigation/routes' {
  interface StackRoutes {
    Federation: undefined;
    BlockedServers: undefined;
  }
}

export const federation: Feature = {
  screens: {
    Federation: { component: FederationScreen, path: 'settings/federation' },
    BlockedServers: { component: BlockedServersScreen, path: 'blocked-servers' },
  },
  slots: { settingsPrivacy: FederationRow, moderatorTools: BlockedServersRow },
};
