import { useEffect, useRef } from 'react';
import { FEED_ARRIVED } from '@investor-network/contract/feed';
import { useMe } from '@/context/me';
import { useSocketEvent } from '@/hooks/use-socket-event';
import { queryClient } from '@/services/query-client';
import { FEED_KEY, FEED_NEW_KEY, FEED_VIEWS_KEY } from './keys';

function recount() {
  for (const queryKey of [FEED_NEW_KEY, FEED_VIEWS_KEY]) void queryClient.invalidateQueries({ queryKey });
}

const isForYou = (part: unknown) => (part as { scope?: string }).scope === 'for-you';

/** Keeps the pill and the views' counts current, and For you in step with the profile. */
export function useLiveUpdates() {
  useSocketEvent(FEED_ARRIVED, recount);
  // Announcements made while the socket was down are not repeated.
  useSocketEvent('ready', recount);

  const { industries, regions } = useMe();
  const interests = String([industries, regions]);
  const known = useRef(interests);
  useEffect(() => {
    if (known.current === interests) return;
    known.current = interests;
    void queryClient.resetQueries({
      queryKey: FEED_KEY,
      predicate: ({ queryKey }) => queryKey.some(isForYou),
    });
  }, [interests]);
}
