import { useTranslation } from 'react-i18next';
import type { Chat } from '@investor-network/contract/chat';
import { IconButton } from '@/components/Button';
import { joinCall } from '@/services/calls/call-manager';

/** For a room's header. Calls reach members of this server only. */
export function CallButtons({ chat: { roomId, canSend, isInvitation, participants } }: { chat: Chat }) {
  const { t } = useTranslation();
  if (!canSend || isInvitation || !participants.some(({ member }) => member)) return null;
  return (
    <>
      <IconButton icon="call" label={t('calls.voice')} onPress={() => joinCall({ roomId, isVideo: false })} />
      <IconButton
        icon="videocam"
        label={t('calls.video')}
        onPress={() => joinCall({ roomId, isVideo: true })}
      />
    </>
  );
}
