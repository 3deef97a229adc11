import { useNavigation, type ParamListBase } from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Platform, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '@investor-network/design-tokens';
import type { Paged } from '@/hooks/use-paged-query';
import { ErrorBanner, StaleBanner } from './Banner';
import { ScreenRefresh } from './Screen';
import { ErrorState, SkeletonRows, Spinner } from './states';
import { useListPosition, type ListPosition } from './use-list-position';

const DRAW_DISTANCE = Platform.OS === 'web' ? 500 : 250;

export interface PagedListHandle {
  /** Scrolls to the top and loads the first page again. */
  refresh: () => void;
  scrollToEnd: () => void;
}

type PassedOn =
  | 'getItemType'
  | 'extraData'
  | 'onScroll'
  | 'onViewableItemsChanged'
  | 'viewabilityConfig'
  | 'maintainVisibleContentPosition';

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, PassedOn> {
  list: Paged<Item>;
  /** Rows are recycled: keep no state in them that belongs to one item. */
  renderItem: (item: Item, index: number) => ReactElement | null;
  keyOf: (item: Item) => string;
  /** An `EmptyState`. */
  empty: ReactElement;
  /** Scrolls with the rows, and shows in every state. */
  header?: ReactElement;
  /** Keeps the reader's row in view when rows above it come or go, and when the list is shown again. */
  position?: ListPosition;
  skeleton?: 'story' | 'person';
  ref?: Ref<PagedListHandle>;
}

/** The app's list: loading, empty, error and offline states, paging and refreshing. */
export function PagedList<Item>({
  list,
  renderItem,
  keyOf,
  empty,
  header,
  skeleton,
  position,
  onScroll,
  ref,
  ...rest
}: PagedListProps<Item>) {
  const { items, error, hasFailedMore, hasMore, updatedAt, loadMore } = list;
  const rows = useRef<FlashListRef<Item>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  // Rows beyond the screen are drawn only once those on it are painted.
  const [isPainted, setIsPainted] = useState(false);
  const keys = useMemo(() => (position && items?.map(keyOf)) ?? [], [position, items, keyOf]);
  const { onLoad, noteOffset } = useListPosition(rows, keys, position);

  const refresh = () => {
    position?.set(undefined);
    rows.current?.scrollToOffset({ offset: 0, animated: false });
    setIsRefreshing(true);
    void list.refresh().finally(() => setIsRefreshing(false));
  };
  useImperativeHandle(ref, () => ({ refresh, scrollToEnd: () => rows.current?.scrollToEnd() }));
  useRefreshControls(refresh);

  const pull = <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={colors.accent} />;
  const banner = items && (
    <StaleBanner error={hasFailedMore ? null : error} updatedAt={updatedAt} onRetry={refresh} />
  );

  if (!items?.length) {
    return (
      <>
        {!error && banner}
        <ScrollView
          tabIndex={0}
          refreshControl={pull}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grow}
        >
          {header}
          {error && !isRefreshing ? (
            <ErrorState error={error} onRetry={refresh} />
          ) : items && !error ? (
            empty
          ) : (
            <SkeletonRows shape={skeleton} />
          )}
        </ScrollView>
      </>
    );
  }

  return (
    <>
      {banner}
      <FlashList
        ref={rows}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderItem(item, index)}
        ListHeaderComponent={header}
        ListFooterComponent={
          <View style={styles.end}>
            {hasFailedMore && error ? (
              <ErrorBanner error={error} onRetry={loadMore} />
            ) : (
              hasMore && <Spinner />
            )}
          </View>
        }
        drawDistance={isPainted ? DRAW_DISTANCE : 0}
        onLoad={() => {
          onLoad();
          requestAnimationFrame(() => setTimeout(() => setIsPainted(true)));
        }}
        onScroll={(event) => {
          noteOffset(event.nativeEvent.contentOffset.y);
          onScroll?.(event);
        }}
        onEndReached={loadMore}
        onEndReachedThreshold={1.5}
        refreshControl={pull}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        // Left on, FlashList would keep refreshed items out of sight above the old first row.
        maintainVisibleContentPosition={{ disabled: true }}
        {...rest}
      />
    </>
  );
}

/** Refreshes when the current tab is pressed again and, on the web, from the header's button. */
function useRefreshControls(refresh: () => void) {
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const headerButton = use(ScreenRefresh);
  const run = useEffectEvent(refresh);

  useEffect(() => navigation.addListener('tabPress', () => navigation.isFocused() && run()), [navigation]);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    headerButton.set(() => run());
    return () => headerButton.set(null);
  }, [headerButton]);
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 }, end: { padding: space.gutter } });
