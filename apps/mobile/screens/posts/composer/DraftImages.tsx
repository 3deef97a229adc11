import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '@investor-network/design-tokens';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Touchable } from '@/components/Touchable';
import { keptImageUri } from '@/services/kept-images';
import type { DraftImage } from './post-draft';

function Thumbnail({ image: { key }, label }: { image: DraftImage; label: string }) {
  const { data: uri } = useQuery({
    queryKey: ['draft-image', key],
    queryFn: () => keptImageUri(key),
    staleTime: Infinity,
  });
  return <Image source={uri} accessibilityLabel={label} style={styles.image} />;
}

interface DraftImagesProps {
  images: DraftImage[];
  onRemove?: (image: DraftImage) => void;
}

export function DraftImages({ images, onRemove }: DraftImagesProps) {
  const { t } = useTranslation();
  if (images.length === 0) return null;
  return (
    <View style={layout.row}>
      {images.map((image, index) => (
        <View key={image.key} style={styles.frame}>
          <Thumbnail
            image={image}
            label={t('posts.images.one', { position: index + 1, count: images.length })}
          />
          {onRemove && (
            <Touchable
              aria-label={t('posts.composer.removeImage', { position: index + 1 })}
              onPress={() => onRemove(image)}
              style={styles.remove}
            >
              <View style={styles.disc}>
                <Icon name="close" size="small" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    maxWidth: 112,
    aspectRatio: 1,
    borderRadius: radii.box,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  // The ground that the server gives a transparent picture.
  image: { flex: 1, backgroundColor: 'white' },
  remove: {
    position: 'absolute',
    right: 0,
    width: sizes.target,
    height: sizes.target,
    padding: space.xs,
    alignItems: 'flex-end',
  },
  disc: { padding: space.xs, borderRadius: radii.round, backgroundColor: colors.scrim },
});
