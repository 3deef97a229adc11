import type { Feature } from '@/navigation/feature';
import { lazyPartsOf } from '@/navigation/lazy';
import type { SubjectParams } from './open-chat';
import { useUnreadMessages } from './queries';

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

const lazy = lazyPartsOf('chats');

export const chats: Feature = {
  tabs: {
    Chats: {
      component: lazy.screen('ChatsScreen'),
      path: 'chats',
      label: 'chats.title',
      icon: 'chat-bubble-outline',
      order: 4,
      useBadge: useUnreadMessages,
    },
  },
  screens: {
    ChatRoom: { component: lazy.screen('RoomScreen'), path: 'chats/:roomId' },
    ChatMembers: { component: lazy.screen('GroupMembersScreen'), path: 'chats/:roomId/members' },
    ChatWith: { component: lazy.screen('ChatWithScreen'), path: 'chats/with/:memberId' },
    NewChat: { component: lazy.screen('NewChatScreen'), path: 'chats/new' },
    NewGroup: { component: lazy.screen('NewGroupScreen'), path: 'chats/new/group' },
    RemoteChat: { component: lazy.screen('RemoteChatScreen'), path: 'chats/new/remote' },
    ChatBlocks: { component: lazy.screen('RemoteBlocksScreen'), path: 'settings/chat/blocks' },
    ChatKeys: { component: lazy.screen('KeysScreen'), path: 'settings/chat' },
    ChatPassphrase: { component: lazy.screen('PassphraseScreen'), path: 'settings/chat/passphrase' },
    ChatRecovery: { component: lazy.screen('RecoveryScreen'), path: 'settings/chat/recovery' },
    ChatReset: { component: lazy.screen('ResetKeysScreen'), path: 'settings/chat/reset' },
  },
  slots: {
    background: lazy.slot('ChatsBackground'),
    memberActions: lazy.slot('MessageButton'),
    settingsPrivacy: lazy.slot('PrivacyRows'),
  },
};
