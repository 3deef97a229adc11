import { openPath } from '@/navigation/open';

/** Opens the one-to-one room with a member. `about` is the project or deal that the conversation names. */
export function openChatWith(memberId: string, about?: { kind: 'project' | 'deal'; id: string }) {
  openPath(`/chats/with/${memberId}${about ? `?${about.kind}=${about.id}` : ''}`);
}
