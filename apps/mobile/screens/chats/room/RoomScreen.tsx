import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Chat } from '@investor-network/contract/chat';
import { Banner, StaleBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { EmptyState, ErrorState, Spinner } from '@/components/states';
import { openPath } from '@/navigation/open';
import type { ScreenProps } from '@/navigation/routes';
import { isGone } from '@/services/api-error';
import { obstacleOf, restartEngine } from '@/services/chat/engine-link';
import { useChatSession, useMessages } from '@/services/chat/hooks';
import { KeysBanner } from '../keys/banners';
import { peerOf } from '../names';
import { chatQuery } from '../queries';
import { Composer } from './Composer';
import { HoldNotices } from './HoldNotices';
import { Invitation } from './Invitation';
import { RoomHeader } from './RoomHeader';
import { Timeline } from './Timeline';

function Conversation({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const { status, keys } = useChatSession();
  const messages = useMessages(chat.roomId);
  const obstacle = obstacleOf(status);
  if (obstacle) {
    return (
      <EmptyState icon="lock-outline" title={t('chats.room.unavailable')} message={obstacle}>
        {status === 'failed' && (
          <Button compact kind="outline" label={t('common.retry')} onPress={restartEngine} />
        )}
      </EmptyState>
    );
  }
  return (
    <>
      {messages ? <Timeline chat={chat} messages={messages} /> : <Spinner />}
      {/* A first message is written before anything is asked. */}
      {(keys === 'needs-recovery' || messages?.some(({ isOwn }) => isOwn)) && <KeysBanner />}
      {chat.canSend ? (
        <>
          <HoldNotices chat={chat} />
          <Composer roomId={chat.roomId} />
        </>
      ) : (
        <Banner icon="block" tone="faint" message={t('chats.room.closed')} />
      )}
    </>
  );
}

function RoomBody({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const peer = peerOf(chat);
  if (chat.isInvitation) return <Invitation roomId={chat.roomId} />;
  if (!peer?.isSample) return <Conversation chat={chat} />;
  return (
    <EmptyState
      icon="person-off"
      title={t('chats.room.sampleTitle')}
      message={t('chats.room.sample', { name: peer.displayName })}
    >
      <Button compact label={t('chats.room.findMember')} onPress={() => openPath('/chats/new')} />
    </EmptyState>
  );
}

export function RoomScreen({ route }: ScreenProps<'ChatRoom'>) {
  const { roomId } = route.params;
  const { data: chat, error, refetch } = useQuery(chatQuery(roomId));
  if (!chat || isGone(error)) {
    return (
      <Screen header={<Header />}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Spinner />}
      </Screen>
    );
  }
  return (
    <Screen key={roomId} header={<RoomHeader chat={chat} />}>
      <StaleBanner error={error} onRetry={refetch} />
      <RoomBody chat={chat} />
    </Screen>
  );
}
