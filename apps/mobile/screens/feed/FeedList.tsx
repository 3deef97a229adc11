import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@investor-network/design-tokens';
import { layout } from '@/components/layout';
import { PagedList, type PagedListHandle } from '@/components/PagedList';
import { Text } from '@/components/Text';
import type { ListPosition } from '@/components/use-list-position';
import { Slot } from '@/context/features';
import { useMe } from '@/context/me';
import { useIsOnline } from '@/services/connection';
import { entriesOf, entryKey, entryType } from './entries';
import { EntryRow } from './EntryRow';
import { NewPill } from './NewPill';
import { requestOf, type Selection } from './selection';
import { useFeedList } from './use-feed-list';
import { useLiveCounts } from './use-live-counts';

interface FeedListProps {
  selection: Selection;
  isCompact: boolean;
  /** Where the member last was in this list. */
  position: ListPosition;
  /** The marker that the member had reached before this visit. */
  lastVisit: number | undefined;
  onShown: (marker: number) => void;
  empty: ReactElement;
}

export function FeedList({ selection, isCompact, position, lastVisit, onShown, empty }: FeedListProps) {
  const { t } = useTranslation();
  const { id, isPremium } = useMe();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const handle = useRef<PagedListHandle>(null);
  const request = requestOf(selection);
  const { list, firstPage, isFromDevice, onScrolled } = useFeedList(selection, {
    lastVisit,
    isMidList: position.get() !== undefined,
  });
  const { marker, leftOff } = firstPage ?? {};
  const newCount = useLiveCounts(request, marker);
  const entries = useMemo(
    () => list.items && entriesOf(list.items, leftOff, { id, isPremium }),
    [list.items, leftOff, id, isPremium],
  );
  const showNew = () => navigation.navigate('NewItems', { ...request, since: String(leftOff?.marker) });

  const noteShown = useEffectEvent(onShown);
  useEffect(() => {
    if (marker !== undefined && isFocused) noteShown(marker);
  }, [marker, isFocused]);

  return (
    <View style={layout.fill}>
      <NewPill count={isOnline && !list.error ? newCount : 0} onPress={() => handle.current?.refresh()} />
      <PagedList
        key={String(isCompact)}
        ref={handle}
        list={{ ...list, items: entries }}
        position={position}
        keyOf={entryKey}
        getItemType={entryType}
        renderItem={(entry) => <EntryRow entry={entry} isCompact={isCompact} onShowNew={showNew} />}
        onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && onScrolled()}
        empty={empty}
        header={
          <View style={!isCompact && styles.roomForPill}>
            {selection.page === 'for-you' && <Slot name="forYouTop" />}
            {isFromDevice && (
              <Text variant="note" tone="supporting" style={layout.gutter}>
                {t('feed.fromDevice')}
              </Text>
            )}
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ roomForPill: { paddingTop: space.md } });
