import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@investor-network/contract/members';
import { Button } from '@/components/Button';
import { ConfirmEmailBanner } from '@/components/ConfirmEmailBanner';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ErrorState, Spinner } from '@/components/states';
import type { ScreenProps } from '@/navigation/routes';
import { enterRoom, openChatWith } from '../open-chat';
import { openDirectChat } from '../queries';

/** Finds or makes the room with a member, and gives way to it. */
export function ChatWithScreen({ route }: ScreenProps<'ChatWith'>) {
  const { memberId, project, deal } = route.params;
  const isFocused = useIsFocused();
  const { mutate, data: chat, error } = useMutation({ mutationFn: openDirectChat });
  useEffect(() => mutate(memberId), [mutate, memberId]);
  useEffect(() => {
    if (chat && isFocused) enterRoom(chat, { ...(project && { project }), ...(deal && { deal }) });
  }, [chat, isFocused, project, deal]);
  return (
    <Screen header={<Header />}>
      <ConfirmEmailBanner />
      {error ? <ErrorState error={error} onRetry={() => mutate(memberId)} /> : <Spinner />}
    </Screen>
  );
}

export function MessageButton({ member }: { member: Profile }) {
  const { t } = useTranslation();
  return (
    <Button
      compact
      icon="chat-bubble-outline"
      label={t('chats.message')}
      onPress={() => openChatWith(member.id)}
    />
  );
}
