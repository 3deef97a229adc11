import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FeedFilter } from '@investor-network/contract/feed-filter';
import { IconButton } from '@/components/Button';
import { TabHeader } from '@/components/Header';
import { PageTabs } from '@/components/PageTabs';
import { Screen } from '@/components/Screen';
import { SearchBar } from '@/components/SearchBar';
import { openSheet } from '@/components/Sheet';
import { ErrorState, SkeletonRows } from '@/components/states';
import { useListPositions } from '@/components/use-list-position';
import { useMe } from '@/context/me';
import { useDraft } from '@/hooks/use-draft';
import { lazyPartsOf } from '@/navigation/lazy';
import { EmptyFeed } from './EmptyFeed';
import { isAskedFor, withTags, type Tag } from './facets';
import { FeedList } from './FeedList';
import { FilterBar } from './FilterBar';
import { SearchOffers } from './SearchOffers';
import { FIXED_PAGES, isFixedPage, requestOf, selectionOf, wholeFilter } from './selection';
import { openSelection, TagFilterContext } from './TagLine';
import { REMEMBERED, useFeedLocation, type Remembered } from './use-feed-location';
import { useFeedUpkeep } from './use-feed-upkeep';
import { useRowSize } from './use-row-size';
import { useVisit } from './use-visit';
import { useViews } from './views';

const ViewList = lazyPartsOf('feed').slot('ViewList');

interface FeedProps {
  memory: ReturnType<typeof useDraft<Remembered>>;
  visit: ReturnType<typeof useVisit>;
  rowSize: ReturnType<typeof useRowSize>;
}

function Feed({ memory, visit, rowSize }: FeedProps) {
  const { t } = useTranslation();
  const me = useMe();
  const { location, goTo, openPage } = useFeedLocation(memory.draft, memory.save);
  const views = useViews();
  const selection = useMemo(() => selectionOf(location, views.data ?? []), [location, views.data]);
  const { page, filter, view } = selection;
  const { search } = location.filter;
  const listName = JSON.stringify([view?.id, requestOf(selection)]);
  const positionIn = useListPositions();
  const [hasAskedToSearch, setHasAskedToSearch] = useState(false);
  const isSearching = hasAskedToSearch || search !== '';
  useFeedUpkeep();
  useEffect(() => openSelection.set(selection), [selection]);

  // A view that was deleted, or another member's from a link, leads to All.
  const isViewUnknown = !isFixedPage(location.page) && !view;
  const isViewGone = isViewUnknown && views.isSuccess && !views.isFetching;
  const leaveView = useEffectEvent(() => openPage('all'));
  useEffect(() => {
    if (isViewGone) leaveView();
  }, [isViewGone]);

  /** Changing a view's filter leaves the view as it was saved. */
  const setFilter = (next: FeedFilter) => goTo({ page, filter: next });

  function setSearch(words: string, staysOpen = true) {
    setHasAskedToSearch(staysOpen);
    goTo({ ...location, filter: { ...location.filter, search: words } });
  }

  // A new value would draw every row's tags again.
  const tagFilter = useMemo(() => {
    const whole = wholeFilter({ page, filter }, me);
    return {
      isMatch: (tag: Tag) => isAskedFor(whole, tag),
      pick: (tag: Tag) => goTo({ page, filter: withTags(filter, [tag]) }),
    };
  }, [page, filter, me, goTo]);

  return (
    <Screen
      header={
        <TabHeader
          title={t('feed.title')}
          actions={
            <IconButton
              icon={isSearching ? 'close' : 'search'}
              label={t(isSearching ? 'feed.search.close' : 'feed.search.open')}
              onPress={() => setSearch('', !isSearching)}
            />
          }
        />
      }
    >
      <PageTabs
        pages={FIXED_PAGES.map((value) => ({ value, label: t(`feed.pages.${value}`) }))}
        value={page}
        onChange={openPage}
      />
      {isSearching && <SearchBar label={t('feed.search.field')} search={search} onSearch={setSearch} />}
      <FilterBar
        selection={selection}
        views={views.data ?? []}
        onOpenViews={() => openSheet(t('feed.views.title'), <ViewList selection={selection} />)}
        rowSize={rowSize}
      />
      {search !== '' && <SearchOffers search={search} selection={selection} onChoose={goTo} />}
      {isViewUnknown ? (
        views.error ? (
          <ErrorState error={views.error} onRetry={views.refetch} />
        ) : (
          <SkeletonRows />
        )
      ) : (
        <TagFilterContext value={tagFilter}>
          <FeedList
            key={listName}
            selection={selection}
            isCompact={rowSize.isCompact}
            position={positionIn(listName)}
            lastVisit={visit.lastVisit}
            onShown={(marker) => visit.noteShown(marker, search ? undefined : view)}
            empty={<EmptyFeed selection={selection} onFilter={setFilter} onBrowse={() => openPage('all')} />}
          />
        </TagFilterContext>
      )}
    </Screen>
  );
}

/** Waits for what the device remembers, so that the first list asked for is the right one. */
export function FeedScreen() {
  const stored = { memory: useDraft<Remembered>(REMEMBERED), visit: useVisit(), rowSize: useRowSize() };
  return Object.values(stored).every(({ isLoaded }) => isLoaded) ? <Feed {...stored} /> : null;
}
