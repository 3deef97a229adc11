import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/Button';
import { TabHeader } from '@/components/Header';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import type { TabProps } from '@/navigation/routes';
import { NotificationsOffer } from '@/screens/calls/notification-settings';
import { ChatRow } from './ChatRow';
import { KeysBanner, ObstacleBanner } from './keys/banners';
import { useChatList } from './queries';

export function ChatsScreen({ navigation }: TabProps<'Chats'>) {
  const { t } = useTranslation();
  const list = useChatList();
  const start = { label: t('chats.start.title'), onPress: () => navigation.navigate('NewChat') };
  return (
    <Screen
      header={<TabHeader title={t('chats.title')} actions={<IconButton icon="edit-square" {...start} />} />}
    >
      <ObstacleBanner />
      {Boolean(list.items?.length) && <KeysBanner />}
      <PagedList
        list={list}
        skeleton="person"
        header={<NotificationsOffer />}
        keyOf={({ roomId }) => roomId}
        renderItem={(chat) => <ChatRow chat={chat} />}
        empty={
          <EmptyState icon="chat-bubble-outline" title={t('chats.none')} message={t('chats.noneHint')}>
            <Button compact {...start} label={t('chats.room.findMember')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
