import type { Feature } from '@/navigation/feature';
import { lazyPartsOf } from '@/navigation/lazy';

declare module '@/navigation/routes' {
  interface StackRoutes {
    Premium: undefined;
    Grants: undefined;
  }
}

const lazy = lazyPartsOf('billing');

export const billing: Feature = {
  screens: {
    Premium: { component: lazy.screen('PremiumScreen'), path: 'premium' },
    Grants: { component: lazy.screen('GrantsScreen'), path: 'moderation/grants' },
  },
  slots: {
    background: lazy.slot('PaymentSync'),
    settingsSections: lazy.slot('PremiumSettings'),
    moderatorTools: lazy.slot('GrantsTool'),
  },
};
