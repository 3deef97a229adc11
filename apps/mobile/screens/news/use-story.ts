import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { FeedItem } from '@investor-network/contract/feed';
import { newsRoutes, type NewsDetail } from '@investor-network/contract/news';
import { FEED_COUNTS_KEY, FEED_LISTS_KEY, STORIES_KEY } from '@/screens/feed/keys';
import { call } from '@/services/api';
import { dropRowIfGone, findCachedRow, patchCached } from '@/services/cached-rows';
import { queryClient, refreshQueries } from '@/services/query-client';

export type Story = NewsDetail;

/** A loaded row holds most of its story, so the screen opens at once, and also offline. */
function fromLoadedRow(id: string) {
  const { row, updatedAt } = findCachedRow<FeedItem>(FEED_LISTS_KEY, id) ?? {};
  if (row?.kind !== 'news') return undefined;
  const story: Story = { isSourceMuted: false, ...row, isSaved: row.saved, reasons: [], otherSources: [] };
  return { initialData: story, initialDataUpdatedAt: updatedAt };
}

export function useStory(id = '') {
  const [start] = useState(() => fromLoadedRow(id));
  return useQuery<Story>({
    queryKey: [...STORIES_KEY, id],
    queryFn: ({ signal }) => call(newsRoutes.read, { params: { id }, signal }).catch(dropRowIfGone(id)),
    enabled: id !== '',
    meta: { saved: true },
    ...start,
  });
}

/** Shows the answer to a moderator's correction in the story and in its rows. */
export function showCorrected(story: Story) {
  const { id, industries, sectors, regions, countries, topics, companies, event, source, otherSources } =
    story;
  const sources = new Set([source.id, ...otherSources.map((report) => report.source.id)]);
  const alsoInCount = sources.size - 1;
  patchCached(id, { industries, sectors, regions, countries, topics, companies, event, alsoInCount });
  queryClient.setQueryData([...STORIES_KEY, id], story);
  for (const queryKey of [FEED_LISTS_KEY, FEED_COUNTS_KEY]) {
    void refreshQueries(queryKey, 'none');
  }
}
