import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UploadedImage } from '@investor-network/contract/uploads';
import { colors, radii, space } from '@investor-network/design-tokens';
import { ImageViewer } from '@/components/ImageViewer';
import { layout } from '@/components/layout';
import { Touchable } from '@/components/Touchable';
import { serverUrl } from '@/services/http';

/** One image keeps its shape, within reason. Several share a row, or two rows when there are four. */
function frameOf({ width, height }: UploadedImage, count: number, isInList: boolean) {
  if (count === 1)
    return { flex: 1, aspectRatio: Math.min(3, Math.max(isInList ? 1.5 : 0.75, width / height)) };
  return count === 4 && !isInList
    ? ({ flexGrow: 1, flexBasis: '40%', aspectRatio: 4 / 3 } as const)
    : { flex: 1, aspectRatio: 1 };
}

interface PostImagesProps {
  images: UploadedImage[];
  isInList?: boolean;
  /** Fits each picture into its frame, and does not crop it. */
  isWhole?: boolean;
}

export function PostImages({ images, isInList = false, isWhole }: PostImagesProps) {
  const { t } = useTranslation();
  const [openedId, setOpenedId] = useState<string>();
  const opened = images.findIndex(({ id }) => id === openedId);
  const count = images.length;
  if (count === 0) return null;
  return (
    <View style={styles.grid}>
      {images.map((image, index) => (
        <Touchable
          key={image.id}
          aria-label={t('posts.images.open', { position: index + 1, count })}
          onPress={() => setOpenedId(image.id)}
          style={[styles.frame, frameOf(image, count, isInList)]}
        >
          <Image
            source={serverUrl(image.url)}
            contentFit={isWhole ? 'contain' : 'cover'}
            accessibilityLabel=""
            style={layout.fill}
          />
        </Touchable>
      ))}
      {opened >= 0 && <ImageViewer images={images} first={opened} onClose={() => setOpenedId(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  frame: { borderRadius: radii.box, overflow: 'hidden', backgroundColor: colors.raised },
});
