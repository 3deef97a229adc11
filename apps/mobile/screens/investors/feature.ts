import type { Feature } from '@/navigation/feature';
import { lazyPartsOf } from '@/navigation/lazy';

declare module '@/navigation/routes' {
  interface StackRoutes {
    Criteria: undefined;
    PassedProjects: undefined;
    ListingReport: { id: string };
  }
}

const lazy = lazyPartsOf('investors');

/** Its other parts stand in the screens of Projects. */
export const investors: Feature = {
  screens: {
    Criteria: { component: lazy.screen('CriteriaScreen'), path: 'settings/investing' },
    PassedProjects: { component: lazy.screen('PassedScreen'), path: 'settings/passed' },
    ListingReport: { component: lazy.screen('ReportScreen'), path: 'projects/:id/report' },
  },
  slots: { settingsActivity: lazy.slot('InvestorSettings') },
};
