import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@investor-network/design-tokens';
import { layout } from '@/components/layout';
import { PagedList, type PagedListHandle } from '@/components/PagedList';
import { Text } from '@/components/Text';
import { useMe } from '@/context/me';
import { useIsOnline } from '@/services/connection';
import { entriesOf, entryKey, entryType } from './entries';
import { EntryRow } from './EntryRow';
import { NewPill } from './NewPill';
import { useNewCount } from './queries';
import { requestOf, type Selection } from './selection';
import { useFeedList } from './use-feed-list';

interface FeedListProps {
  selection: Selection;
  /** The marker that the member had reached before this visit. */
  lastVisit: number | undefined;
  onShown: (marker: number) => void;
  empty: ReactElement;
}

export function FeedList({ selection, lastVisit, onShown, empty }: FeedListProps) {
  const { t } = useTranslation();
  const { id, isPremium } = useMe();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const handle = useRef<PagedListHandle>(null);
  const { list, marker, leftOff, isFromDevice, holdStill } = useFeedList(selection, lastVisit);
  const newCount = useNewCount(selection, marker, isFocused);
  const entries = useMemo(
    () => list.items && entriesOf(list.items, leftOff, { id, isPremium }),
    [list.items, leftOff, id, isPremium],
  );
  const showNew = () => navigation.navigate('NewItems', { ...requestOf(selection), since: leftOff?.marker });

  const noteShown = useEffectEvent(onShown);
  useEffect(() => {
    if (marker !== undefined && isFocused) noteShown(marker);
  }, [marker, isFocused]);

  return (
    <View style={layout.fill}>
      <NewPill count={isOnline && !list.error ? newCount : 0} onPress={() => handle.current?.refresh()} />
      <PagedList
        ref={handle}
        list={{ ...list, items: entries }}
        keyOf={entryKey}
        getItemType={entryType}
        renderItem={(entry) => <EntryRow entry={entry} onShowNew={showNew} />}
        onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && holdStill()}
        empty={empty}
        header={
          <View style={styles.top}>
            {isFromDevice && (
              <Text variant="note" tone="supporting">
                {t('feed.fromDevice')}
              </Text>
            )}
          </View>
        }
      />
    </View>
  );
}

// Leaves room for the pill above the first row.
const styles = StyleSheet.create({ top: { paddingTop: space.md, paddingHorizontal: space.gutter } });
