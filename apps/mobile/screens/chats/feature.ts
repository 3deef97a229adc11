import type { Feature } from '@/navigation/feature';
import { ChatsBackground } from './ChatsBackground';
import { ChatsScreen } from './ChatsScreen';
import { KeysScreen } from './keys/KeysScreen';
import { PassphraseScreen, ResetKeysScreen } from './keys/PassphraseScreens';
import { RecoveryScreen } from './keys/RecoveryScreen';
import type { SubjectParams } from './open-chat';
import { PrivacyRows } from './PrivacyRows';
import { useUnreadMessages } from './queries';
import { RemoteBlocksScreen } from './RemoteBlocksScreen';
import { GroupMembersScreen } from './room/GroupMembersScreen';
import { RoomScreen } from './room/RoomScreen';
import { ChatWithScreen, MessageButton } from './start/ChatWithScreen';
import { NewChatScreen } from './start/NewChatScreen';
import { NewGroupScreen } from './start/NewGroupScreen';
import { RemoteChatScreen } from './start/RemoteChatScreen';

declare module '@/navigation/routes' {
  interface TabRoutes {
    Chats: undefined;
  }
  interface StackRoutes {
    ChatRoom: { roomId: string } & SubjectParams;
    ChatMembers: { roomId: string };
    ChatWith: { memberId: string } & SubjectParams;
    NewChat: undefined;
    NewGroup: undefined;
    RemoteChat: undefined;
    ChatBlocks: undefined;
    ChatKeys: undefined;
    ChatPassphrase: undefined;
    ChatRecovery: undefined;
    ChatReset: undefined;
  }
}

export const chats: Feature = {
  tabs: {
    Chats: {
      component: ChatsScreen,
      path: 'chats',
      label: 'chats.title',
      icon: 'chat-bubble-outline',
      order: 4,
      useBadge: useUnreadMessages,
    },
  },
  screens: {
    ChatRoom: { component: RoomScreen, path: 'chats/:roomId' },
    ChatMembers: { component: GroupMembersScreen, path: 'chats/:roomId/members' },
    ChatWith: { component: ChatWithScreen, path: 'chats/with/:memberId' },
    NewChat: { component: NewChatScreen, path: 'chats/new' },
    NewGroup: { component: NewGroupScreen, path: 'chats/new/group' },
    RemoteChat: { component: RemoteChatScreen, path: 'chats/new/remote' },
    ChatBlocks: { component: RemoteBlocksScreen, path: 'settings/chat/blocks' },
    ChatKeys: { component: KeysScreen, path: 'settings/chat' },
    ChatPassphrase: { component: PassphraseScreen, path: 'settings/chat/passphrase' },
    ChatRecovery: { component: RecoveryScreen, path: 'settings/chat/recovery' },
    ChatReset: { component: ResetKeysScreen, path: 'settings/chat/reset' },
  },
  slots: { background: ChatsBackground, memberActions: MessageButton, settingsPrivacy: PrivacyRows },
};
