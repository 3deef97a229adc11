import type { Feature } from '@/navigation/feature';
import { lazyPartsOf } from '@/navigation/lazy';
import { BriefEntry } from './BriefEntry';

declare module '@/navigation/routes' {
  interface StackRoutes {
    /** Today's, unless `number` names an earlier one. */
    Brief: { number?: string } | undefined;
  }
}

const lazy = lazyPartsOf('brief');

export const brief: Feature = {
  screens: { Brief: { component: lazy.screen('BriefScreen'), path: 'feed/brief' } },
  slots: { forYouTop: BriefEntry, settingsActivity: lazy.slot('BriefSettingsRow') },
};
