import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Chat } from '@investor-network/contract/chat';
import { Banner } from '@/components/Banner';
import { confirm } from '@/components/prompts';
import { toast } from '@/components/toast';
import { useRoomView } from '@/services/chat/hooks';
import { acceptIdentity } from '@/services/chat/keys';
import { sendWithoutWaiting } from '@/services/chat/messages';
import { nameIn } from '../names';
import { refreshChats } from '../queries';

const NAMES_SHOWN = 3;

/** What the other side's keys hold back, and the way to go on. */
export function HoldNotices({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const view = useRoomView(chat.roomId);

  // Nobody is told of a block against them, so a refusal may be the first sign that the chat has closed.
  const failedId = view?.lastMessage?.delivery === 'failed' && view.lastMessage.id;
  useEffect(() => {
    if (failedId) void refreshChats();
  }, [failedId]);

  const [changed] = view?.changedIdentities ?? [];
  if (changed) {
    return (
      <Banner
        icon="gpp-maybe"
        message={t('chats.room.identityChanged', { name: nameIn(chat, changed) })}
        action={{
          label: t('chats.room.acceptIdentity'),
          onPress: () => acceptIdentity(changed).catch(toast.error),
        }}
      />
    );
  }

  if (view?.hold?.reason !== 'no-keys') return null;
  const { userIds } = view.hold;
  const named = userIds
    .slice(0, NAMES_SHOWN)
    .map((userId) => nameIn(chat, userId))
    .join(', ');
  const count = userIds.length - NAMES_SHOWN;
  const names = count > 0 ? t('chats.room.andOthers', { names: named, count }) : named;
  const label = t('chats.room.sendAnyway');
  const askToSend = () =>
    confirm({
      title: t('chats.room.sendAnywayTitle'),
      message: t('chats.room.sendAnywayMessage', { names }),
      confirmLabel: label,
      onConfirm: () => sendWithoutWaiting(chat.roomId),
    });
  const canSomeoneRead = userIds.length < chat.participants.length;
  return (
    <Banner
      icon="hourglass-empty"
      message={t('chats.room.noKeys', { names })}
      action={canSomeoneRead ? { label, onPress: askToSend } : undefined}
    />
  );
}
