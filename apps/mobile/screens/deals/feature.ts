import type { Feature } from '@/navigation/feature';
import { lazyPartsOf } from '@/navigation/lazy';
import type { DealFilter } from './DealFilters';

declare module '@/navigation/routes' {
  interface TabRoutes {
    Deals: ({ page?: string } & DealFilter) | undefined;
  }
  interface StackRoutes {
    NewDeal: undefined;
    Deal: { id: string };
    EditDeal: { id: string };
  }
}

const lazy = lazyPartsOf('deals');

export const deals: Feature = {
  tabs: {
    Deals: {
      component: lazy.screen('DealsScreen'),
      path: 'deals',
      label: 'deals.title',
      icon: 'handshake',
      order: 3,
    },
  },
  screens: {
    NewDeal: { component: lazy.screen('NewDealScreen'), path: 'deals/new' },
    Deal: { component: lazy.screen('DealScreen'), path: 'deals/:id' },
    EditDeal: { component: lazy.screen('EditDealScreen'), path: 'deals/:id/edit' },
  },
  compose: [{ label: 'deals.submit', hint: 'deals.composeHint', icon: 'handshake', path: '/deals/new' }],
  slots: { background: lazy.slot('DealsListener') },
};
