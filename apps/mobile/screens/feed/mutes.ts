import { t } from 'i18next';
import type { FeedItem, FeedNews } from '@investor-network/contract/feed';
import type { NewsDetail } from '@investor-network/contract/news';
import type { MenuItem } from '@/components/prompts';
import { toast } from '@/components/toast';
import { changePagedItems } from '@/hooks/use-paged-query';
import { api } from '@/services/api';
import { patchCached } from '@/services/cached-rows';
import { queryClient } from '@/services/query-client';
import { FEED_KEY, FEED_LISTS_KEY, STORIES_KEY } from './keys';

type Source = FeedNews['source'];

/** A story that others carry too stays, as the next source tells it. */
async function retell(id: string) {
  const { isSourceMuted, source, headline, summary, url, imageUrl } = await api.get<NewsDetail>(
    `/news/${id}`,
  );
  if (isSourceMuted) changePagedItems<FeedItem>(FEED_LISTS_KEY, (item) => (item.id === id ? null : item));
  else patchCached(id, { source, headline, summary, url, imageUrl });
}

/** Edits the loaded rows where they are, since loading the list again would let new items push it down. */
async function mute({ id, name }: Source) {
  await api.put(`/feed/mutes/${id}`);
  toast.success(t('feed.mutes.muted', { name }));
  const shared = new Set<string>();
  changePagedItems<FeedItem>(FEED_LISTS_KEY, (item) => {
    if (item.kind !== 'news' || item.source.id !== id) return item;
    if (item.alsoInCount === 0) return null;
    shared.add(item.id);
    return item;
  });
  await Promise.allSettled([...shared].map(retell));
  void queryClient.invalidateQueries({ queryKey: FEED_LISTS_KEY, refetchType: 'none' });
  void queryClient.invalidateQueries({ queryKey: STORIES_KEY });
}

export const muteMenuItem = (source: Source): MenuItem => ({
  label: t('feed.mutes.mute', { name: source.name }),
  hint: t('feed.mutes.muteHint'),
  icon: 'volume-off',
  onPress: () => mute(source).catch(toast.error),
});

export async function unmute({ id }: Source) {
  await api.delete(`/feed/mutes/${id}`);
  await Promise.all([FEED_KEY, STORIES_KEY].map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
