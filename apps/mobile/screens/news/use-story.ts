import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { feedRoutes, type FeedItem, type FeedNews } from '@investor-network/contract/feed';
import type { NewsDetail } from '@investor-network/contract/news';
import { FEED_COUNTS_KEY, FEED_LISTS_KEY, STORIES_KEY } from '@/screens/feed/keys';
import { api, call } from '@/services/api';
import { dropRowIfGone, findCachedRow, patchCached } from '@/services/cached-rows';
import { queryClient } from '@/services/query-client';

export type Story = NewsDetail & Pick<FeedNews, 'sectors' | 'countries' | 'companies' | 'event'>;

/** A loaded row holds most of its story, so the screen opens at once, and also offline. */
function fromLoadedRow(id: string) {
  const { row, updatedAt } = findCachedRow<FeedItem>(FEED_LISTS_KEY, id) ?? {};
  if (row?.kind !== 'news') return undefined;
  const story: Story = { isSourceMuted: false, ...row, isSaved: row.saved, reasons: [], otherSources: [] };
  return { initialData: story, initialDataUpdatedAt: updatedAt };
}

async function readStory(id: string, signal: AbortSignal): Promise<Story> {
  const detail = await api.get<NewsDetail>(`/news/${encodeURIComponent(id)}`, { signal });
  const row = (await call(feedRoutes.item, { params: { id: detail.id }, signal })) as FeedNews;
  return { ...row, ...detail };
}

export function useStory(id = '') {
  const [start] = useState(() => fromLoadedRow(id));
  return useQuery<Story>({
    queryKey: [...STORIES_KEY, id],
    queryFn: ({ signal }) => readStory(id, signal).catch(dropRowIfGone(id)),
    enabled: id !== '',
    meta: { saved: true },
    ...start,
  });
}

export function showCorrectedTags({ id, industries, regions, topics, reasons }: NewsDetail) {
  patchCached(id, { industries, regions, topics, reasons });
  void queryClient.invalidateQueries({ queryKey: STORIES_KEY });
  for (const queryKey of [FEED_LISTS_KEY, FEED_COUNTS_KEY]) {
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
}
