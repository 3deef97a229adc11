import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { t } from 'i18next';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import type { ChatMessage } from '@investor-network/chat-engine/types';
import type { Chat } from '@investor-network/contract/chat';
import { colors, radii, space } from '@investor-network/design-tokens';
import { ErrorBanner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { layout } from '@/components/layout';
import { Point } from '@/components/Point';
import { Text } from '@/components/Text';
import { CallRow } from '@/screens/calls/CallRow';
import { useRoomCalls } from '@/screens/calls/use-room-calls';
import { useRoomView } from '@/services/chat/hooks';
import { loadEarlier } from '@/services/chat/messages';
import { formatDay } from '@/services/dates';
import { nameIn } from '../names';
import { Bubble } from './Bubble';
import { timelineRows, type TimelineRow } from './timeline-rows';
import { useReadMarker } from './use-read-marker';

/** Opens at the newest row, follows new ones from there, and holds its position when earlier ones load. */
const FROM_THE_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};

const dayOf = (at: number) =>
  isToday(at) ? t('chats.room.today') : isYesterday(at) ? t('chats.room.yesterday') : formatDay(at);

const isFarFromEnd = ({ contentSize, contentOffset, layoutMeasurement: { height } }: NativeScrollEvent) =>
  contentSize.height - contentOffset.y > 1.5 * height;

function Row({ chat, row: { at, message, call, startsDay, startsRun } }: { chat: Chat; row: TimelineRow }) {
  const isNamed = message && startsRun && !message.isOwn && chat.kind === 'group';
  return (
    <View style={startsRun && styles.run}>
      {startsDay && (
        <Text variant="tag" tone="faint" heading={2} centered style={styles.day}>
          {dayOf(at)}
        </Text>
      )}
      {message ? (
        <Bubble
          roomId={chat.roomId}
          message={message}
          sender={isNamed ? nameIn(chat, message.sender) : undefined}
        />
      ) : (
        <CallRow call={call} />
      )}
    </View>
  );
}

export function Timeline({ chat, messages }: { chat: Chat; messages: ChatMessage[] }) {
  const { roomId } = chat;
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const [isFar, setIsFar] = useState(false);
  const hasEarlier = useRoomView(roomId)?.hasEarlier ?? false;
  const calls = useRoomCalls(roomId);
  const rows = useMemo(
    () => timelineRows(messages, calls.items ?? [], hasEarlier),
    [messages, calls.items, hasEarlier],
  );
  useReadMarker(chat, messages);

  const earlier = useMutation({ mutationFn: () => loadEarlier(roomId) });
  const showEarlier = () => {
    if (hasEarlier && !earlier.isPending) earlier.mutate();
    calls.loadMore();
  };

  const showNewest = () => void list.current?.scrollToEnd({ animated: false });
  const newest = messages.at(-1);
  const justWrittenId = newest?.isOwn && !newest.eventId && newest.id;
  useEffect(() => {
    if (justWrittenId) showNewest();
  }, [justWrittenId]);

  const opening = (
    <View style={styles.opening}>
      <ErrorBanner error={earlier.error} />
      {hasEarlier ? (
        <Button
          compact
          kind="quiet"
          label={t('chats.room.earlier')}
          busy={earlier.isPending}
          onPress={showEarlier}
        />
      ) : (
        <View style={layout.panel}>
          <Point icon="lock-outline" tone="gold">
            {t('chats.room.beginning')}
          </Point>
        </View>
      )}
    </View>
  );
  if (rows.length === 0) return <View style={layout.fill}>{opening}</View>;

  return (
    <View role="log" aria-live="off" aria-label={t('chats.room.messages')} style={layout.fill}>
      <FlashList
        ref={list}
        tabIndex={0}
        data={rows}
        extraData={chat}
        keyExtractor={({ key }) => key}
        getItemType={({ message }) => message?.content.type ?? 'call'}
        renderItem={({ item }) => <Row chat={chat} row={item} />}
        ListHeaderComponent={opening}
        ListFooterComponent={<View style={styles.end} />}
        maintainVisibleContentPosition={FROM_THE_END}
        onStartReached={showEarlier}
        onStartReachedThreshold={0.5}
        onScroll={({ nativeEvent }) => setIsFar(isFarFromEnd(nativeEvent))}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      />
      {isFar && (
        <IconButton
          icon="keyboard-arrow-down"
          label={t('chats.room.newest')}
          onPress={showNewest}
          style={styles.jump}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  opening: { padding: space.gutter, gap: space.sm },
  run: { paddingTop: space.sm },
  day: { paddingTop: space.xs, paddingBottom: space.md },
  end: { height: space.md },
  jump: {
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.floating,
    boxShadow: `0 2px 12px ${colors.scrim}`,
  },
});
