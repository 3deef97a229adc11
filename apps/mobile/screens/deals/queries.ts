import { queryOptions } from '@tanstack/react-query';
import { dealRoutes, DEALS_CHANGED, type Deal } from '@investor-network/contract/deals';
import { useServerChange } from '@/hooks/use-socket-event';
import { call } from '@/services/api';
import { dropRow, dropRowIfGone, findCachedRow } from '@/services/cached-rows';
import { queryClient, refreshQueries } from '@/services/query-client';

const DEALS_KEY = ['deals'];
export const DEAL_LISTS_KEY = [...DEALS_KEY, 'list'];
const OWN_LIST_KEY = [...DEAL_LISTS_KEY, dealRoutes.listOwn.path];
/** A deal that waits for review is hidden from the moderator's own lists, and must stay in the queue. */
const REVIEW_QUEUE_KEY = ['moderation'];

/** Only a verified deal is listed for others. */
function dropUnlessListed(deal: Deal) {
  if (deal.state !== 'verified') dropRow(deal.id, { keepIn: [OWN_LIST_KEY, REVIEW_QUEUE_KEY] });
  return deal;
}

export const dealQuery = (id: string) =>
  queryOptions({
    queryKey: [...DEALS_KEY, 'detail', id],
    queryFn: ({ signal }) =>
      call(dealRoutes.find, { params: { id }, signal }).then(
        dropUnlessListed,
        dropRowIfGone(id, { keepIn: [REVIEW_QUEUE_KEY] }),
      ),
    // Lists hold whole deals, so one that was never opened can still be read offline.
    initialData: () => findCachedRow<Deal>(DEAL_LISTS_KEY, id)?.row,
    initialDataUpdatedAt: () => findCachedRow<Deal>(DEAL_LISTS_KEY, id)?.updatedAt,
    meta: { saved: true },
  });

export async function rereadDeal(id: string) {
  const query = dealQuery(id);
  // `fetchQuery` would join a read under way, which may predate another device's edit.
  await queryClient.cancelQueries({ queryKey: query.queryKey });
  return queryClient.fetchQuery({ ...query, staleTime: 0 });
}

export const refreshDealLists = () => refreshQueries(DEAL_LISTS_KEY);

export function showChangedDeal(deal: Deal) {
  queryClient.setQueryData(dealQuery(deal.id).queryKey, dropUnlessListed(deal));
  void refreshDealLists();
  return deal;
}

export function DealsListener() {
  useServerChange(DEALS_CHANGED, () => refreshQueries(DEALS_KEY));
  return null;
}
