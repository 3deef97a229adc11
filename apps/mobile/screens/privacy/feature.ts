import type { LegalName } from '@investor-network/contract/account';
import type { Feature } from '@/navigation/feature';
import { lazyPartsOf } from '@/navigation/lazy';

declare module '@/navigation/routes' {
  interface StackRoutes {
    Deletion: undefined;
    Legal: { name: LegalName };
  }
}

const lazy = lazyPartsOf('privacy');

export const privacy: Feature = {
  screens: {
    Deletion: { component: lazy.screen('DeletionScreen'), path: 'settings/delete', audience: 'signedIn' },
    Legal: { component: lazy.screen('LegalScreen'), path: 'legal/:name', audience: 'anyone' },
  },
  slots: { settingsPrivacy: lazy.slot('PrivacySettings') },
};
