import { t } from 'i18next';
import { View } from 'react-native';
import type { ChatMessage, MessageContent, RoomView } from '@investor-network/chat-engine/types';
import { chatPath, type Chat } from '@investor-network/contract/chat';
import { Badge, SampleMarker } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openPath } from '@/navigation/open';
import { useRoomView } from '@/services/chat/hooks';
import { shortAge } from '@/services/dates';
import { ChatAvatar } from './ChatAvatar';
import { nameIn, peerOf, titleOf } from './names';

const PREVIEW_LENGTH = 160;

function gistOf(content: MessageContent) {
  if (content.type === 'text') return content.text.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ');
  if (content.type !== 'file') return t(`chats.room.${content.type}`);
  const { kind, name } = content.file;
  return kind === 'file' ? name : t(`chats.preview.${kind}`);
}

function speakerOf(chat: Chat, { delivery, isOwn, sender }: ChatMessage) {
  if (delivery !== 'sent') return t(`chats.delivery.${delivery}`);
  if (isOwn) return t('chats.you');
  return chat.kind === 'group' ? nameIn(chat, sender) : undefined;
}

function previewOf(chat: Chat, view: RoomView | undefined) {
  if (chat.isInvitation) return t('chats.invitation.preview');
  if (chat.hasMissedCall) return t('chats.preview.missedCall');
  if (!view?.lastMessage)
    return t(view && !view.hasEarlier ? 'chats.preview.empty' : 'chats.preview.encrypted');
  const [name, text] = [speakerOf(chat, view.lastMessage), gistOf(view.lastMessage.content)];
  return name ? t('chats.preview.from', { name, text }) : text;
}

export function ChatRow({ chat }: { chat: Chat }) {
  const { roomId, unreadCount: count } = chat;
  const view = useRoomView(roomId);
  const isAlarming = view?.lastMessage?.delivery === 'failed' || (chat.hasMissedCall && count > 0);
  return (
    <Touchable
      role="link"
      feedback="highlight"
      onPress={() => openPath(chatPath(roomId))}
      style={[layout.listRow, layout.row, layout.stack]}
    >
      <ChatAvatar chat={chat} size="medium" />
      <View style={layout.fill}>
        <View style={layout.row}>
          <View style={[layout.fill, layout.row]}>
            <Text variant="control" numberOfLines={1} style={layout.shrink}>
              {titleOf(chat)}
            </Text>
            {chat.kind === 'group' && <Icon name="group" size="small" tone="faint" />}
            {peerOf(chat)?.isSample && <SampleMarker />}
          </View>
          <Text variant="caption" tone={count > 0 ? 'gold' : 'faint'}>
            {shortAge(chat.activeAt)}
          </Text>
        </View>
        <View style={layout.row}>
          <Text
            variant={count > 0 ? 'label' : 'note'}
            tone={isAlarming ? 'danger' : count > 0 ? 'main' : 'supporting'}
            numberOfLines={1}
            style={layout.fill}
          >
            {previewOf(chat, view)}
          </Text>
          {count > 0 && (
            <View role="img" aria-label={t('chats.unread', { count })}>
              <Badge count={count} />
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}
