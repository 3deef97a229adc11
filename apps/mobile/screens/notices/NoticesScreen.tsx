import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { noticeRoutes, NOTICES_CHANGED, type Notice } from '@investor-network/contract/notices';
import { space } from '@investor-network/design-tokens';
import { Marker } from '@/components/Badge';
import { IconButton } from '@/components/Button';
import { Header } from '@/components/Header';
import { Icon, type IconName } from '@/components/Icon';
import { layout } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePagedRoute } from '@/hooks/use-paged-query';
import { useServerChange } from '@/hooks/use-socket-event';
import { NOTICES_KEY } from '@/hooks/use-unread-notices';
import { openPath } from '@/navigation/open';
import type { ScreenProps } from '@/navigation/routes';
import { NotificationsOffer } from '@/screens/calls/notification-settings';
import { call } from '@/services/api';
import { shortAge } from '@/services/dates';
import { refreshQueries } from '@/services/query-client';

const ICONS: Record<Notice['kind'], IconName> = {
  comment: 'chat-bubble-outline',
  reply: 'public',
  alert: 'notifications-none',
  listing: 'rocket-launch',
  deck: 'description',
  interest: 'waving-hand',
  fit: 'check-circle',
  shortlist: 'bookmark-border',
  purchase: 'receipt-long',
  moderation: 'gavel',
};

const refreshNotices = () => void refreshQueries(NOTICES_KEY);

/** Keeps the list and the unread dot current. */
export function NoticesListener() {
  useServerChange(NOTICES_CHANGED, refreshNotices);
  return null;
}

function NoticeRow({
  notice: { kind, title, body, path, createdAt },
  isNew,
}: {
  notice: Notice;
  isNew: boolean;
}) {
  const { t } = useTranslation();
  const content = (
    <>
      <Icon name={ICONS[kind]} size="medium" tone={isNew ? 'gold' : 'accent'} />
      <View style={[layout.fill, layout.tight]}>
        <Text variant="tab">{title}</Text>
        {body !== '' && (
          <Text variant="note" tone="supporting">
            {body}
          </Text>
        )}
      </View>
      <View style={[layout.tight, styles.when]}>
        <Text variant="caption" tone="faint">
          {shortAge(createdAt)}
        </Text>
        {isNew && <Marker label={t('notices.unread')} tone="gold" />}
      </View>
    </>
  );
  const style = [layout.listRow, styles.row];
  if (!path) return <View style={style}>{content}</View>;
  return (
    <Touchable feedback="highlight" onPress={() => openPath(path)} style={style}>
      {content}
    </Touchable>
  );
}

/** Marks the shown notices as read, and remembers which were new on this visit. */
function useNewNotices(notices: readonly Notice[] | undefined) {
  const isFocused = useIsFocused();
  const [newIds, setNewIds] = useState<string[]>([]);
  const { mutate: markRead } = useMutation({
    mutationFn: (upTo: string) => call(noticeRoutes.markRead, { body: { upTo } }),
    onMutate: () =>
      setNewIds([...newIds, ...(notices ?? []).flatMap(({ id, isRead }) => (isRead ? [] : id))]),
    onSuccess: refreshNotices,
  });
  const newestUnread = notices?.find(({ isRead }) => !isRead)?.createdAt;
  useEffect(() => {
    if (isFocused && newestUnread) markRead(newestUnread);
  }, [isFocused, newestUnread, markRead]);
  return newIds;
}

export function NoticesScreen({ navigation }: ScreenProps<'Notices'>) {
  const { t } = useTranslation();
  const list = usePagedRoute(noticeRoutes.list, { queryKey: NOTICES_KEY, saved: true });
  const newIds = useNewNotices(list.items);
  return (
    <Screen
      header={
        <Header
          title={t('notices.title')}
          actions={
            <IconButton
              icon="tune"
              label={t('notices.settings.title')}
              onPress={() => navigation.navigate('NoticeSettings')}
            />
          }
        />
      }
    >
      <NotificationsOffer />
      <PagedList
        list={list}
        skeleton="person"
        keyOf={({ id }) => id}
        renderItem={(notice) => (
          <NoticeRow notice={notice} isNew={!notice.isRead || newIds.includes(notice.id)} />
        )}
        empty={
          <EmptyState icon="notifications-none" title={t('notices.none')} message={t('notices.noneHint')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  when: { alignItems: 'flex-end' },
});
