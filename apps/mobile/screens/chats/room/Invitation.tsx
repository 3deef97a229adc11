import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { chatRoutes } from '@investor-network/contract/chat-routes';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/states';
import { toast } from '@/components/toast';
import { call } from '@/services/api';
import { showChangedChat } from '../queries';
import { leaveChat } from './menus';

export function Invitation({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const accepting = useMutation({
    mutationFn: () => call(chatRoutes.join, { params: { roomId } }),
    onSuccess: showChangedChat,
    onError: toast.error,
  });
  const declining = useMutation({ mutationFn: () => leaveChat(roomId), onError: toast.error });
  return (
    <EmptyState icon="public" title={t('chats.invitation.title')} message={t('chats.invitation.message')}>
      <Button
        compact
        label={t('chats.invitation.accept')}
        busy={accepting.isPending}
        onPress={() => accepting.mutate()}
      />
      <Button
        compact
        kind="outline"
        label={t('chats.invitation.decline')}
        busy={declining.isPending}
        onPress={() => declining.mutate()}
      />
    </EmptyState>
  );
}
