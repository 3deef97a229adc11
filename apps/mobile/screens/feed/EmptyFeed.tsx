import { t } from 'i18next';
import {
  COUNTED_DAYS,
  NO_FILTER,
  withoutPart,
  type FeedCounts,
  type FeedFilter,
} from '@investor-network/contract/feed-filter';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { EmptyState } from '@/components/states';
import { openPath } from '@/navigation/open';
import { labelsOf, listTags } from './facets';
import { useCounts } from './use-counts';
import { useFollows } from './follows/queries';
import type { FixedPage, Selection } from './selection';

type Part = NonNullable<FeedCounts['bestRemoval']>['part'];

interface EmptyFeedProps {
  selection: Selection;
  onFilter: (filter: FeedFilter) => void;
  onBrowse: () => void;
}

/** "IPO" for one choice, and "topics" for several. */
function nameOf(part: Part, filter: FeedFilter) {
  const [only, ...others] = part === 'search' ? [] : labelsOf(filter, part);
  return only && others.length === 0 ? only : t(`feed.empty.parts.${part}`);
}

function NoMatches({ selection, onFilter }: EmptyFeedProps) {
  const { filter, page } = selection;
  const { data, isLoading } = useCounts(selection);
  const best = data?.bestRemoval;
  const part = best ? nameOf(best.part, filter) : '';
  const without = page === 'saved' ? 'feed.empty.withoutSaved' : 'feed.empty.without';
  const advice = best ? t(without, { part, count: best.count, days: COUNTED_DAYS }) : t('feed.empty.widen');
  return (
    <EmptyState icon="filter-alt-off" title={t('feed.empty.title')} message={isLoading ? ' ' : advice}>
      {best && (
        <Button
          compact
          label={t('feed.empty.remove', { part })}
          onPress={() => onFilter(withoutPart(filter, best.part))}
        />
      )}
      <Button compact kind="outline" label={t('feed.empty.reset')} onPress={() => onFilter(NO_FILTER)} />
    </EmptyState>
  );
}

const UNFILTERED: Record<Exclude<FixedPage, 'following'>, { icon: IconName; path?: string }> = {
  all: { icon: 'article', path: '/posts/new' },
  'for-you': { icon: 'interests', path: '/settings/profile' },
  community: { icon: 'forum', path: '/posts/new' },
  saved: { icon: 'bookmark-border' },
};

function NoFollowedNews() {
  const state = useFollows().data?.length ? 'quiet' : 'none';
  return (
    <EmptyState
      icon="domain"
      title={t(`feed.empty.following.${state}.title`)}
      message={t(`feed.empty.following.${state}.message`)}
    >
      <Button compact label={t('feed.follows.add')} onPress={() => openPath('/feed/follows')} />
    </EmptyState>
  );
}

export function EmptyFeed(props: EmptyFeedProps) {
  const { filter, page } = props.selection;
  if (listTags(filter).length > 0 || filter.search !== '') return <NoMatches {...props} />;
  if (page === 'following') return <NoFollowedNews />;
  const { icon, path } = UNFILTERED[page];
  return (
    <EmptyState icon={icon} title={t(`feed.empty.${page}.title`)} message={t(`feed.empty.${page}.message`)}>
      <Button
        compact
        label={t(`feed.empty.${page}.action`)}
        onPress={path ? () => openPath(path) : props.onBrowse}
      />
      {page === 'for-you' && (
        <Button compact kind="outline" label={t('feed.empty.seeAll')} onPress={props.onBrowse} />
      )}
    </EmptyState>
  );
}
