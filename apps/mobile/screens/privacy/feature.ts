import type { LegalName } from '@investor-network/contract/account';
import type { Feature } from '@/navigation/feature';
import { DeletionScreen } from './DeletionScreen';
import { LegalScreen } from './LegalScreen';
import { PrivacySettings } from './PrivacySettings';

declare module '@/navigation/routes' {
  interface StackRoutes {
    Deletion: undefined;
    Legal: { name: LegalName };
  }
}

export const privacy: Feature = {
  screens: {
    Deletion: { component: DeletionScreen, path: 'settings/delete', audience: 'signedIn' },
    Legal: { component: LegalScreen, path: 'legal/:name', audience: 'anyone' },
  },
  slots: { settingsPrivacy: PrivacySettings },
};
