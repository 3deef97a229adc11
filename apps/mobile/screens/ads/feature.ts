import type { Feature } from '@/navigation/feature';
import { EditAdScreen, NewAdScreen } from './AdFormScreen';
import { AdsScreen, AdsTool } from './AdsScreen';
import { AdsWatcher } from './AdsWatcher';

declare module '@/navigation/routes' {
  interface StackRoutes {
    Ads: undefined;
    NewAd: undefined;
    EditAd: { id: string };
  }
}

export const ads: Feature = {
  screens: {
    Ads: { component: AdsScreen, path: 'ads' },
    NewAd: { component: NewAdScreen, path: 'ads/new' },
    EditAd: { component: EditAdScreen, path: 'ads/:id' },
  },
  slots: { background: AdsWatcher, moderatorTools: AdsTool },
};
