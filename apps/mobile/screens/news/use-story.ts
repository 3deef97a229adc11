import { useQuery, type InfiniteData } from '@tanstack/react-query';
import { useState } from 'react';
import type { FeedPage } from '@investor-network/contract/feed';
import type { NewsDetail } from '@investor-network/contract/news';
import { FEED_COUNTS_KEY, FEED_LISTS_KEY, STORIES_KEY } from '@/screens/feed/keys';
import { api } from '@/services/api';
import { patchCached } from '@/services/cached-rows';
import { queryClient } from '@/services/query-client';

/** A loaded row holds most of its story, so the screen opens at once, and also offline. */
function fromLoadedRow(id: string) {
  for (const { state } of queryClient.getQueryCache().findAll({ queryKey: FEED_LISTS_KEY })) {
    const pages = (state.data as InfiniteData<FeedPage> | undefined)?.pages ?? [];
    const row = pages.flatMap(({ items }) => items).find((item) => item.id === id);
    if (row?.kind !== 'news') continue;
    const story: NewsDetail = {
      ...row,
      isSaved: row.saved,
      isSourceMuted: false,
      reasons: [],
      otherSources: [],
    };
    return { initialData: story, initialDataUpdatedAt: state.dataUpdatedAt };
  }
}

export function useStory(id = '') {
  const [start] = useState(() => fromLoadedRow(id));
  return useQuery<NewsDetail>({
    queryKey: [...STORIES_KEY, id],
    queryFn: ({ signal }) => api.get<NewsDetail>(`/news/${encodeURIComponent(id)}`, { signal }),
    enabled: id !== '',
    meta: { saved: true },
    ...start,
  });
}

export function showCorrectedTags({ id, industries, regions, topics, reasons }: NewsDetail) {
  patchCached(id, { industries, regions, topics, reasons });
  for (const queryKey of [FEED_LISTS_KEY, FEED_COUNTS_KEY]) {
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
}
