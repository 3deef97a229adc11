import { createContext, use } from 'react';
import type { Me } from '@investor-network/contract/members';
import { ME_KEY, queryClient } from '@/services/query-client';

/** Null while nobody is signed in. */
export const MeContext = createContext<Me | null>(null);

export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('useMe() is for screens that need a signed-in member');
  return me;
}

/** Call after something that changes the member's own record, such as a purchase. */
export const refreshMe = () => queryClient.invalidateQueries({ queryKey: ME_KEY });

/** Takes the member's record from the answer to a change. */
export async function adoptMe(me: Me) {
  // A read that began before the change would bring the old record back.
  await queryClient.cancelQueries({ queryKey: ME_KEY });
  queryClient.setQueryData(ME_KEY, me);
}
