import { useEffect, useRef } from 'react';
import type { FeedScope } from '@investor-network/contract/feed-filter';
import { useMe } from '@/context/me';
import { onRowDropped } from '@/services/cached-rows';
import { queryClient } from '@/services/query-client';
import { FEED_COUNTS_KEY, FEED_LISTS_KEY, FEED_NEW_KEY } from './keys';
import { uncountRow } from './pages';

/** Starts a page's lists and counts afresh, once what the page stands for has changed. */
export function resetScope(scope: FeedScope) {
  for (const key of [FEED_LISTS_KEY, FEED_COUNTS_KEY]) {
    void queryClient.resetQueries({ queryKey: [...key, { scope }] });
  }
}

/** Keeps For you in step with the profile, and the counts of new items with rows that are gone. */
export function useFeedUpkeep() {
  const { id: memberId, industries, sectors, regions, countries } = useMe();

  useEffect(
    () =>
      onRowDropped((id) => {
        uncountRow(id, memberId);
        // eslint-disable-next-line no-restricted-properties -- A mute drops many rows at once, which share one count.
        void queryClient.invalidateQueries({ queryKey: FEED_NEW_KEY }, { cancelRefetch: false });
      }),
    [memberId],
  );

  const interests = String([industries, sectors, regions, countries]);
  const known = useRef(interests);
  useEffect(() => {
    if (known.current !== interests) resetScope('for-you');
    known.current = interests;
  }, [interests]);
}
