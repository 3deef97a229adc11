import { t } from 'i18next';
import { feedRoutes, type FeedItem, type FeedNews } from '@investor-network/contract/feed';
import type { MenuItem } from '@/components/prompts';
import { toast } from '@/components/toast';
import { call } from '@/services/api';
import { dropRow, patchCached, rowsOf } from '@/services/cached-rows';
import { refreshQueries } from '@/services/query-client';
import { FEED_BRIEF_KEY, FEED_KEY, FEED_LISTS_KEY, SAVED_LISTS_KEY, STORIES_KEY } from './keys';
import { loadedLists, withoutRepeats } from './pages';

type Source = FeedNews['source'];

/** A story that others carry too stays, as the next source tells it. Saved keeps every story. */
async function retellOrDrop({ id, alsoInCount }: FeedNews) {
  const story = alsoInCount > 0 && (await call(feedRoutes.item, { params: { id } }));
  if (story && story.kind === 'news' && !story.isSourceMuted) {
    const { source, headline, summary, url, imageUrl } = story;
    patchCached(id, { source, headline, summary, url, imageUrl, alsoInCount: story.alsoInCount });
  } else dropRow(id, { keepIn: [SAVED_LISTS_KEY] });
}

/** Edits the loaded rows where they are, since loading the list again would let new items push it down. */
async function mute({ id, name }: Source) {
  await call(feedRoutes.mute, { params: { sourceId: id } });
  toast.success(t('feed.mutes.muted', { name }));
  const rows = withoutRepeats(loadedLists().flatMap(({ state }) => rowsOf<FeedItem>(state.data)));
  const stories = rows.filter((row) => row.kind === 'news').filter(({ source }) => source.id === id);
  await Promise.allSettled(stories.map(retellOrDrop));
  void refreshQueries(FEED_LISTS_KEY, 'none');
  for (const queryKey of [STORIES_KEY, FEED_BRIEF_KEY]) void refreshQueries(queryKey);
}

export const muteMenuItem = (source: Source): MenuItem => ({
  label: t('feed.mutes.mute', { name: source.name }),
  hint: t('feed.mutes.muteHint'),
  icon: 'volume-off',
  onPress: () => mute(source).catch(toast.error),
});

export async function unmute({ id }: Source) {
  await call(feedRoutes.unmute, { params: { sourceId: id } });
  await Promise.all([FEED_KEY, STORIES_KEY].map((queryKey) => refreshQueries(queryKey)));
}
