import { queryOptions, type InfiniteData } from '@tanstack/react-query';
import { dealRoutes, DEALS_CHANGED, type Deal } from '@investor-network/contract/deals';
import type { Page } from '@investor-network/contract/paging';
import { useSocketEvent } from '@/hooks/use-socket-event';
import { call } from '@/services/api';
import { queryClient } from '@/services/query-client';

const DEALS_KEY = ['deals'];
export const DEAL_LISTS_KEY = [...DEALS_KEY, 'list'];

/** Lists hold whole deals, so one that was never opened can still be read offline. */
function findInLists(id: string) {
  for (const { state } of queryClient.getQueryCache().findAll({ queryKey: DEAL_LISTS_KEY })) {
    const pages = (state.data as InfiniteData<Page<Deal>> | undefined)?.pages;
    const deal = pages?.flatMap(({ items }) => items).find((item) => item.id === id);
    if (deal) return { deal, updatedAt: state.dataUpdatedAt };
  }
  return undefined;
}

export const dealQuery = (id: string) =>
  queryOptions({
    queryKey: [...DEALS_KEY, 'detail', id],
    queryFn: ({ signal }) => call(dealRoutes.find, { params: { id }, signal }),
    initialData: () => findInLists(id)?.deal,
    initialDataUpdatedAt: () => findInLists(id)?.updatedAt,
    meta: { saved: true },
  });

export const refreshDealLists = () => queryClient.invalidateQueries({ queryKey: DEAL_LISTS_KEY });

export function showChangedDeal(deal: Deal) {
  queryClient.setQueryData(dealQuery(deal.id).queryKey, deal);
  void refreshDealLists();
}

export function DealsListener() {
  useSocketEvent(DEALS_CHANGED, () => void queryClient.invalidateQueries({ queryKey: DEALS_KEY }));
  return null;
}
