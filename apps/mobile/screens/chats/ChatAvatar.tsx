import type { Chat } from '@investor-network/contract/chat';
import { Avatar } from '@/components/Avatar';
import { peerOf } from './names';

export function ChatAvatar({ chat, size }: { chat: Chat; size: 'small' | 'medium' }) {
  return <Avatar size={size} member={peerOf(chat) ?? { displayName: chat.name, avatarUrl: null }} />;
}
