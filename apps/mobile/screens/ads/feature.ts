import type { Feature } from '@/navigation/feature';
import { lazyPartsOf } from '@/navigation/lazy';

declare module '@/navigation/routes' {
  interface StackRoutes {
    Ads: undefined;
    NewAd: undefined;
    EditAd: { id: string };
  }
}

const lazy = lazyPartsOf('ads');

export const ads: Feature = {
  screens: {
    Ads: { component: lazy.screen('AdsScreen'), path: 'ads' },
    NewAd: { component: lazy.screen('NewAdScreen'), path: 'ads/new' },
    EditAd: { component: lazy.screen('EditAdScreen'), path: 'ads/:id' },
  },
  slots: { background: lazy.slot('AdsWatcher'), moderatorTools: lazy.slot('AdsTool') },
};
