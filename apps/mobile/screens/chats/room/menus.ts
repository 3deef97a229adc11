import { t } from 'i18next';
import { chatPath, type Chat } from '@investor-network/contract/chat';
import { chatBlockRoutes, chatRoutes } from '@investor-network/contract/chat-routes';
import type { MemberSummary } from '@investor-network/contract/members';
import { confirm, openMenu, type MenuItem } from '@/components/prompts';
import { refreshAfterBlockChange, safetyMenuItems } from '@/components/safety';
import { toast } from '@/components/toast';
import { changePagedItems } from '@/hooks/use-paged-query';
import { openPath, openTab } from '@/navigation/open';
import { call } from '@/services/api';
import { peerOf, titleOf } from '../names';
import { CHAT_LIST_KEY } from '../queries';

export async function leaveChat(roomId: string) {
  await call(chatRoutes.leave, { params: { roomId } });
  changePagedItems<Chat>(CHAT_LIST_KEY, (chat) => (chat.roomId === roomId ? null : chat));
  openTab('Chats');
}

export const leaveItem = (chat: Chat): MenuItem => ({
  label: t(`chats.leave.${chat.kind}`),
  icon: 'logout',
  danger: true,
  onPress: () =>
    confirm({
      title: t('chats.leave.title', { name: titleOf(chat) }),
      message: t('chats.leave.message'),
      confirmLabel: t('chats.leave.confirm'),
      danger: true,
      onConfirm: () => leaveChat(chat.roomId),
    }),
});

/** Moderators cannot read a chat, so its report names the member and carries the reporter's own account. */
export const safetyItemsFor = (member: MemberSummary) =>
  safetyMenuItems({ targetType: 'chat', targetId: member.id }, member);

/** The server declines their invitations, so an invitation's screen is left. */
export const remoteBlockItem = (chat: Chat, matrixId: string): MenuItem => ({
  label: t('common.safety.blockNamed', { name: matrixId }),
  icon: 'block',
  danger: true,
  onPress: () =>
    confirm({
      title: t('common.safety.blockTitle', { name: matrixId }),
      message: t('chats.blocks.effect'),
      confirmLabel: t('common.safety.block'),
      danger: true,
      async onConfirm() {
        await call(chatBlockRoutes.block, { body: { matrixId } });
        toast.success(t('common.safety.blocked', { name: matrixId }));
        if (chat.isInvitation) openTab('Chats');
        void refreshAfterBlockChange();
      },
    }),
});

/** The other member's profile, or else everyone in the room. */
export function detailsItem(chat: Chat): MenuItem {
  const peer = peerOf(chat);
  return peer
    ? {
        label: t('chats.room.viewProfile'),
        icon: 'person-outline',
        onPress: () => openPath(`/members/${peer.id}`),
      }
    : {
        label: t('chats.group.members'),
        icon: 'people-outline',
        onPress: () => openPath(`${chatPath(chat.roomId)}/members`),
      };
}

export function openRoomMenu(chat: Chat) {
  const peer = peerOf(chat);
  const [first, second] = chat.participants;
  const block = first && !first.member && !second && remoteBlockItem(chat, first.userId);
  openMenu({
    title: titleOf(chat),
    items: [detailsItem(chat), ...(peer ? safetyItemsFor(peer) : [leaveItem(chat), block])],
  });
}
