import { t } from 'i18next';
import type { Chat } from '@investor-network/contract/chat';

/** The member on the other side of a one-to-one chat, if they are on this server. */
export const peerOf = ({ kind, participants }: Chat) =>
  (kind === 'direct' && participants[0]?.member) || null;

export function nameIn({ participants, formerParticipants = [] }: Chat, userId: string | undefined) {
  // A chat that version 0.1 saved on the device has no former participants.
  const participant = [...participants, ...formerParticipants].find((each) => each.userId === userId);
  return participant?.member?.displayName ?? participant?.userId ?? t('chats.formerMember');
}

export const titleOf = (chat: Chat) => chat.name ?? nameIn(chat, chat.participants[0]?.userId);
