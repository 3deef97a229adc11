import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChatMessage } from '@investor-network/chat-engine/types';
import { colors, radii, space } from '@investor-network/design-tokens';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { LinkedText } from '@/components/RichText';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import { openPath } from '@/navigation/open';
import { discardMessage, retryMessage } from '@/services/chat/messages';
import { formatTime } from '@/services/dates';
import { Attachment } from './Attachment';
import { subjectPath, SubjectLabel } from './subject';

const DELIVERY_ICONS = {
  waiting: 'hourglass-empty',
  sending: 'schedule',
  failed: 'error-outline',
  sent: 'check',
} as const;

interface MessageProps {
  roomId: string;
  message: ChatMessage;
}

function Content({ roomId, message }: MessageProps) {
  const { t } = useTranslation();
  const { id, content } = message;
  if (content.type === 'file')
    return <Attachment key={id} roomId={roomId} message={message} file={content.file} />;
  if (content.type !== 'text') {
    return (
      <View style={layout.row}>
        <Icon
          name={content.type === 'undecryptable' ? 'lock-outline' : 'block'}
          size="small"
          tone="supporting"
        />
        <Text tone="supporting" style={layout.shrink}>
          {t(`chats.room.${content.type}`)}
        </Text>
      </View>
    );
  }
  const { about, text } = content;
  return (
    <>
      {about && (
        <Touchable role="link" onPress={() => openPath(subjectPath(about))} style={styles.subject}>
          <SubjectLabel subject={about} />
        </Touchable>
      )}
      <LinkedText text={text} linkStyle={styles.link} />
    </>
  );
}

/** A message that has not left this device can be withdrawn, and a refused one tried again. */
function UnsentActions({ message: { id, delivery, failure } }: { message: ChatMessage }) {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      {failure && (
        <Text variant="caption" tone="danger" role="alert">
          {failure}
        </Text>
      )}
      <View style={layout.row}>
        {delivery === 'failed' && (
          <Button
            compact
            kind="quiet"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => retryMessage(id).catch(toast.error)}
          />
        )}
        <Button
          compact
          kind="quiet"
          label={t('chats.delivery.discard')}
          onPress={() => discardMessage(id).catch(toast.error)}
        />
      </View>
    </View>
  );
}

export function Bubble({ roomId, message, sender }: MessageProps & { sender?: string }) {
  const { t } = useTranslation();
  const { isOwn, sentAt, delivery, isUnverified } = message;
  const state = t(`chats.delivery.${delivery}`);
  return (
    <View style={[styles.line, isOwn && styles.ownLine]}>
      <View role="article" style={[styles.bubble, isOwn ? styles.own : styles.received]}>
        {sender && (
          <Text variant="tag" tone="gold" numberOfLines={1}>
            {sender}
          </Text>
        )}
        <Content roomId={roomId} message={message} />
        {isUnverified && (
          <Text variant="caption" tone="gold">
            {t('chats.room.unverified')}
          </Text>
        )}
        <View style={styles.footnote}>
          <Text variant="caption" tone="supporting">
            {delivery === 'sent' ? formatTime(sentAt) : state}
          </Text>
          {isOwn && (
            <View {...(delivery === 'sent' && { accessible: true, role: 'img', 'aria-label': state })}>
              <Icon
                name={DELIVERY_ICONS[delivery]}
                size="small"
                tone={delivery === 'failed' ? 'danger' : 'supporting'}
              />
            </View>
          )}
        </View>
      </View>
      {(delivery === 'failed' || delivery === 'waiting') && <UnsentActions message={message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.gutter, paddingTop: 3, alignItems: 'flex-start' },
  ownLine: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: 6,
    gap: 2,
    borderRadius: radii.pill,
  },
  own: { backgroundColor: colors.tint, borderBottomRightRadius: space.xs },
  received: { backgroundColor: colors.raised, borderBottomLeftRadius: space.xs },
  subject: { marginVertical: space.xs },
  link: { textDecorationLine: 'underline' },
  footnote: { alignSelf: 'flex-end', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  actions: { maxWidth: '82%', alignItems: 'flex-end', paddingTop: 2 },
});
