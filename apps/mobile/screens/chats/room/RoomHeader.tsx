import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { Chat } from '@investor-network/contract/chat';
import { colors, sizes } from '@investor-network/design-tokens';
import { IconButton } from '@/components/Button';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { labelOf } from '@/i18n/vocabulary';
import { CallButtons } from '@/screens/calls/CallButtons';
import { useTypists } from '@/services/chat/typing';
import { ChatAvatar } from '../ChatAvatar';
import { nameIn, peerOf, titleOf } from '../names';
import { detailsItem, openRoomMenu } from './menus';

function subtitleOf(chat: Chat, typists: string[]) {
  const count = typists.length;
  if (chat.kind === 'group') {
    return count > 0
      ? t('chats.room.typingNamed', { count, name: nameIn(chat, typists[0]) })
      : t('chats.group.size', { count: chat.participants.length + 1 });
  }
  if (count > 0) return t('chats.room.typing');
  const peer = peerOf(chat);
  if (peer) return labelOf('role', peer.role);
  return chat.participants.length > 0 ? t('chats.otherServer') : undefined;
}

/** The name stands at the left, which leaves room for the call buttons on a small phone. */
export function RoomHeader({ chat }: { chat: Chat }) {
  const navigation = useNavigation();
  const typists = useTypists(chat.roomId);
  const line = { numberOfLines: 1, maxFontSizeMultiplier: 1.5 };
  return (
    <View style={styles.bar}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      <Touchable
        role="link"
        onPress={detailsItem(chat).onPress}
        style={[layout.fill, layout.row, styles.identity]}
      >
        <ChatAvatar chat={chat} size="small" />
        <View style={layout.fill}>
          <Text variant="control" heading={1} {...line}>
            {titleOf(chat)}
          </Text>
          <Text variant="caption" tone={typists.length > 0 ? 'gold' : 'faint'} {...line}>
            {subtitleOf(chat, typists)}
          </Text>
        </View>
      </Touchable>
      {!peerOf(chat)?.isSample && <CallButtons chat={chat} />}
      <IconButton icon="more-vert" label={t('common.more')} onPress={() => openRoomMenu(chat)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.control,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  identity: { minHeight: sizes.target },
});
