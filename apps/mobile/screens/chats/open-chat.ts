import { StackActions } from '@react-navigation/native';
import type { Subject } from '@investor-network/chat-engine/types';
import type { Chat } from '@investor-network/contract/chat';
import { navigationRef, openPath } from '@/navigation/open';
import { showChangedChat } from './queries';

/** In a room's link, the id of what the next message is about. */
export type SubjectParams = Partial<Record<Subject['kind'], string>>;

/** Opens the one-to-one room with a member. `about` is the project or deal that the conversation names. */
export function openChatWith(memberId: string, about?: Pick<Subject, 'kind' | 'id'>) {
  openPath(`/chats/with/${memberId}${about ? `?${about.kind}=${about.id}` : ''}`);
}

/** Shows a room in place of the present screen, or of a room beneath it. */
export function enterRoom(chat: Chat, subject?: SubjectParams) {
  showChangedChat(chat);
  navigationRef.dispatch(StackActions.popTo('ChatRoom', { roomId: chat.roomId, ...subject }));
}

/** The same, closing the screens that chose the chat, so that Back leads to the list. */
export function enterNewRoom(chat: Chat) {
  navigationRef.dispatch(StackActions.popTo('NewChat'));
  enterRoom(chat);
}
