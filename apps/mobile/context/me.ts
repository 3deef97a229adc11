import { queryOptions } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { memberRoutes, type Me } from '@investor-network/contract/members';
import { call } from '@/services/api';
import { APP_STARTED_AT, ME_KEY, queryClient, refreshQueries } from '@/services/query-client';

export const meQuery = queryOptions({
  queryKey: ME_KEY,
  queryFn: ({ signal }) => call(memberRoutes.me, { signal }),
  refetchOnMount: ({ state }) => state.dataUpdatedAt < APP_STARTED_AT,
  meta: { saved: true },
});

/** Null while nobody is signed in. */
export const MeContext = createContext<Me | null>(null);

export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('useMe() is for screens that need a signed-in member');
  return me;
}

/** Call after something that changes the member's own record, such as a purchase. */
export const refreshMe = () => refreshQueries(ME_KEY);

/** Takes the member's record from the answer to a change. */
export async function adoptMe(me: Me) {
  // A read that began before the change would bring the old record back.
  await queryClient.cancelQueries({ queryKey: ME_KEY });
  queryClient.setQueryData(ME_KEY, me);
}
