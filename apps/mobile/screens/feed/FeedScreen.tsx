import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FeedFilter } from '@investor-network/contract/feed-filter';
import { IconButton } from '@/components/Button';
import { TabHeader } from '@/components/Header';
import { PageTabs } from '@/components/PageTabs';
import { Screen } from '@/components/Screen';
import { SearchBar } from '@/components/SearchBar';
import { ErrorState, SkeletonRows } from '@/components/states';
import { useMe } from '@/context/me';
import { useDraft } from '@/hooks/use-draft';
import { EmptyFeed } from './EmptyFeed';
import { hasTag, type Tag } from './facets';
import { FeedList } from './FeedList';
import { FilterBar } from './FilterBar';
import { FilterSheet } from './FilterSheet';
import { useViews } from './queries';
import { isFixedPage, requestOf, selectionOf, wholeFilter, type FixedPage } from './selection';
import { TagFilterContext } from './TagLine';
import { useLiveUpdates } from './use-live-updates';
import { usePlace, type Remembered } from './use-place';
import { useVisit } from './use-visit';
import { editView } from './ViewForm';

interface FeedProps {
  memory: ReturnType<typeof useDraft<Remembered>>;
  visit: ReturnType<typeof useVisit>;
}

function Feed({ memory, visit }: FeedProps) {
  const { t } = useTranslation();
  const me = useMe();
  const { place, goTo, openPage } = usePlace(memory.draft, memory.save);
  const views = useViews(useIsFocused());
  const selection = useMemo(() => selectionOf(place, views.data ?? []), [place, views.data]);
  const { page, filter, view } = selection;
  const [isFiltering, setIsFiltering] = useState(false);
  const [hasAskedToSearch, setHasAskedToSearch] = useState(false);
  const isSearching = hasAskedToSearch || place.filter.search !== '';
  useLiveUpdates();

  // A view that was deleted, or another member's from a link, leads to All.
  const isViewUnknown = !isFixedPage(place.page) && !view;
  const isViewGone = isViewUnknown && views.isSuccess && !views.isFetching;
  const leaveView = useEffectEvent(() => openPage('all'));
  useEffect(() => {
    if (isViewGone) leaveView();
  }, [isViewGone]);

  /** Changing a view's filter leaves the view as it was saved. */
  function setFilter(next: FeedFilter) {
    setIsFiltering(false);
    if (next !== filter) goTo({ page, filter: next });
  }
  const setSearch = (search: string) => goTo({ ...place, filter: { ...place.filter, search } });
  function toggleSearch() {
    setHasAskedToSearch(!isSearching);
    if (isSearching) setSearch('');
  }

  const whole = wholeFilter(selection, me);
  const tagFilter = {
    isMatch: (tag: Tag) => hasTag(whole, tag),
    pick: ({ facet, id }: Tag) => setFilter({ ...filter, [facet]: [id] }),
  };
  const fixed = (value: FixedPage) => ({ value, label: t(`feed.pages.${value}`) });
  const named = (views.data ?? []).map(({ id, name, newCount }) => ({
    value: id,
    label: name,
    count: newCount,
  }));

  return (
    <Screen
      header={
        <TabHeader
          title={t('feed.title')}
          actions={
            <IconButton
              icon={isSearching ? 'close' : 'search'}
              label={t(isSearching ? 'feed.search.close' : 'feed.search.open')}
              onPress={toggleSearch}
            />
          }
        />
      }
    >
      <PageTabs
        pages={[fixed('all'), fixed('for-you'), fixed('community'), ...named, fixed('saved')]}
        value={place.page}
        onChange={openPage}
      />
      {isSearching && (
        <SearchBar
          label={t('feed.search.field')}
          search={place.filter.search}
          onSearch={(search) => {
            setHasAskedToSearch(true);
            setSearch(search);
          }}
        />
      )}
      <FilterBar
        selection={selection}
        onOpenFilter={() => setIsFiltering(true)}
        onEditView={view && (() => editView(view))}
      />
      {isViewUnknown ? (
        views.error ? (
          <ErrorState error={views.error} onRetry={views.refetch} />
        ) : (
          <SkeletonRows />
        )
      ) : (
        <TagFilterContext value={tagFilter}>
          <FeedList
            key={JSON.stringify([view?.id, requestOf(selection)])}
            selection={selection}
            lastVisit={visit.lastVisit}
            onShown={(marker) => visit.noteShown(marker, place.filter.search ? undefined : view)}
            empty={<EmptyFeed selection={selection} onFilter={setFilter} onBrowse={() => openPage('all')} />}
          />
        </TagFilterContext>
      )}
      {isFiltering && (
        <FilterSheet
          selection={selection}
          onApply={setFilter}
          onClose={() => setIsFiltering(false)}
          onViewSaved={({ id }) => {
            setIsFiltering(false);
            setHasAskedToSearch(false);
            openPage(id, '');
          }}
        />
      )}
    </Screen>
  );
}

/** Waits for what the device remembers, so that the first list asked for is the right one. */
export function FeedScreen() {
  const memory = useDraft<Remembered>('feed-place');
  const visit = useVisit();
  return memory.isLoaded && visit.isLoaded ? <Feed memory={memory} visit={visit} /> : null;
}
