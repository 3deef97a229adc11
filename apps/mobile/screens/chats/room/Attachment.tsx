import { useMutation, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fromBase64 } from '@investor-network/chat-engine/base64';
import type { ChatMessage, MessageFile } from '@investor-network/chat-engine/types';
import { colors, radii, space } from '@investor-network/design-tokens';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ImageViewer } from '@/components/ImageViewer';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import { messageOf } from '@/services/api-error';
import { command } from '@/services/chat/engine-link';
import { openFile } from '@/services/chat/messages';
import { saveFile } from '@/services/save-file';
import { formatSize } from '@/services/file-size';
import { PICTURE_GROUND } from './files';

/** Videos, and pictures larger than this, are fetched only when pressed. */
const UNASKED_BYTES = 2 * 1024 ** 2;
/** Anything else, such as SVG, is only offered for saving. */
const SHOWN_TYPE = /^(image\/(jpeg|png|gif|webp|avif)|video\/(mp4|webm|quicktime))$/;

interface AttachmentProps {
  roomId: string;
  message: ChatMessage;
  file: MessageFile;
}

const shapeOf = ({ width, height }: MessageFile) => ({
  aspectRatio: width && height ? Math.min(2, Math.max(0.75, width / height)) : 4 / 3,
});

function Video({ uri, file }: { uri: string; file: MessageFile }) {
  const player = useVideoPlayer(uri);
  return <VideoView player={player} playsInline aria-label={file.name} style={styles.video} />;
}

function Picture({ uri, file }: { uri: string; file: MessageFile }) {
  const { t } = useTranslation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('chats.files.view', { name: file.name })}
        onPress={() => setIsEnlarged(true)}
        style={layout.fill}
      >
        <Image source={uri} cachePolicy="memory" accessibilityLabel="" style={styles.picture} />
      </Touchable>
      {isEnlarged && (
        <ImageViewer images={[{ id: uri, url: uri }]} first={0} onClose={() => setIsEnlarged(false)} />
      )}
    </>
  );
}

/** Its frame has its final size from the start, so that the list does not jump. */
function Media({ roomId, message, file }: AttachmentProps) {
  const { t } = useTranslation();
  const isVideo = file.kind === 'video';
  const {
    data: uri,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['chat-file', roomId, message.id],
    queryFn: () => openFile(roomId, message),
    enabled: !isVideo && (file.size ?? Infinity) <= UNASKED_BYTES,
    staleTime: 'static',
  });
  const Shown = isVideo ? Video : Picture;
  return (
    <View style={[styles.frame, shapeOf(file)]}>
      {uri ? (
        <Shown uri={uri} file={file} />
      ) : (
        <Touchable disabled={isFetching} onPress={() => void refetch()} style={styles.placeholder}>
          {isFetching ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Icon name={error ? 'refresh' : isVideo ? 'play-circle-outline' : 'image'} />
          )}
          <Text variant="caption" tone="supporting" centered>
            {error ? messageOf(error) : t(isVideo ? 'chats.files.loadVideo' : 'chats.files.loadPhoto')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function Attachment({ roomId, message, file }: AttachmentProps) {
  const { t } = useTranslation();
  const { kind, name, mimeType, size } = file;
  const saving = useMutation({
    mutationFn: async () =>
      saveFile(name, fromBase64(await command('readFile')(roomId, message.id)), mimeType),
    onError: toast.error,
  });
  return (
    <>
      {kind !== 'file' && SHOWN_TYPE.test(mimeType) && (
        <Media roomId={roomId} message={message} file={file} />
      )}
      <View style={[layout.row, styles.details]}>
        {kind === 'file' && <Icon name="description" tone="supporting" />}
        <View style={layout.fill}>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          {size !== undefined && (
            <Text variant="caption" tone="supporting">
              {formatSize(size)}
            </Text>
          )}
        </View>
        <IconButton
          icon={saving.isPending ? 'downloading' : 'file-download'}
          size="medium"
          tone="supporting"
          label={t('chats.files.save', { name })}
          disabled={saving.isPending}
          onPress={() => saving.mutate()}
        />
      </View>
    </>
  );
}

const WIDTH = 232;

const styles = StyleSheet.create({
  frame: {
    width: WIDTH,
    maxWidth: '100%',
    marginTop: space.xs,
    borderRadius: radii.box,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
  picture: { flex: 1, backgroundColor: PICTURE_GROUND },
  video: { width: '100%', height: '100%' },
  placeholder: { flex: 1, padding: space.sm, gap: space.xs, alignItems: 'center', justifyContent: 'center' },
  details: { width: WIDTH, maxWidth: '100%' },
});
