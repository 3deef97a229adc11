import { t } from 'i18next';
import type { Chat } from '@investor-network/contract/chat';

/** The member on the other side of a one-to-one chat, if they are on this server. */
export const peerOf = ({ kind, participants }: Chat) =>
  (kind === 'direct' && participants[0]?.member) || null;

export function nameIn({ participants }: Chat, userId: string | undefined) {
  const participant = participants.find((each) => each.userId === userId);
  return participant?.member?.displayName ?? participant?.userId ?? t('chats.formerMember');
}

export const titleOf = (chat: Chat) => chat.name ?? nameIn(chat, chat.participants[0]?.userId);
