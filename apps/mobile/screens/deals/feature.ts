import type { Feature } from '@/navigation/feature';
import type { DealFilter } from './DealFilters';
import { EditDealScreen, NewDealScreen } from './DealFormScreen';
import { DealScreen } from './DealScreen';
import { DealsScreen } from './DealsScreen';
import { DealsListener } from './queries';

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

export const deals: Feature = {
  tabs: {
    Deals: { component: DealsScreen, path: 'deals', label: 'deals.title', icon: 'handshake', order: 3 },
  },
  screens: {
    NewDeal: { component: NewDealScreen, path: 'deals/new' },
    Deal: { component: DealScreen, path: 'deals/:id' },
    EditDeal: { component: EditDealScreen, path: 'deals/:id/edit' },
  },
  compose: [{ label: 'deals.submit', hint: 'deals.composeHint', icon: 'handshake', path: '/deals/new' }],
  slots: { background: DealsListener },
};
