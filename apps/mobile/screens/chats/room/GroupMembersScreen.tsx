import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Chat, ChatParticipant } from '@investor-network/contract/chat';
import { IconButton } from '@/components/Button';
import { Header } from '@/components/Header';
import { Intro } from '@/components/Intro';
import { MemberRow } from '@/components/MemberRow';
import { openMenu } from '@/components/prompts';
import { SettingsRow } from '@/components/rows';
import { Screen, ScrollBody } from '@/components/Screen';
import { QueryView } from '@/components/states';
import { useMe } from '@/context/me';
import type { ScreenProps } from '@/navigation/routes';
import { titleOf } from '../names';
import { openChatWith } from '../open-chat';
import { chatQuery } from '../queries';
import { leaveItem, remoteBlockItem, safetyItemsFor } from './menus';

function Participant({ chat, userId, member }: ChatParticipant & { chat: Chat }) {
  const { t } = useTranslation();
  if (!member) {
    const offerBlock = () => openMenu({ title: userId, items: [remoteBlockItem(chat, userId)] });
    return <SettingsRow icon="public" label={userId} hint={t('chats.otherServer')} onPress={offerBlock} />;
  }
  const name = member.displayName;
  const write = {
    label: t('chats.message'),
    icon: 'chat-bubble-outline',
    onPress: () => openChatWith(member.id),
  } as const;
  return (
    <MemberRow member={member}>
      <IconButton
        icon="more-horiz"
        tone="faint"
        label={t('chats.group.optionsFor', { name })}
        onPress={() => openMenu({ title: name, items: [write, ...safetyItemsFor(member)] })}
      />
    </MemberRow>
  );
}

export function GroupMembersScreen({ route }: ScreenProps<'ChatMembers'>) {
  const { t } = useTranslation();
  const me = useMe();
  const query = useQuery(chatQuery(route.params.roomId));
  return (
    <Screen header={<Header />}>
      <QueryView query={query}>
        {(chat) => (
          <ScrollBody>
            <Intro title={titleOf(chat)}>
              {t('chats.group.size', { count: chat.participants.length + 1 })}
            </Intro>
            {me.role && me.displayName && (
              <MemberRow
                member={{
                  ...me,
                  role: me.role,
                  displayName: t('chats.group.self', { name: me.displayName }),
                }}
              />
            )}
            {chat.participants.map((participant) => (
              <Participant key={participant.userId} chat={chat} {...participant} />
            ))}
            <SettingsRow {...leaveItem(chat)} trailing={null} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
