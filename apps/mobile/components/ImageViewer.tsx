import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { UploadedImage } from '@investor-network/contract/uploads';
import { colors, sizes, space } from '@investor-network/design-tokens';
import { serverUrl } from '@/services/http';
import { IconButton } from './Button';
import { layout } from './layout';
import { Text } from './Text';

interface ImageViewerProps {
  images: Pick<UploadedImage, 'id' | 'url'>[];
  first: number;
  onClose: () => void;
}

/** Whole images, a page each. */
export function ImageViewer({ images, first, onClose }: ImageViewerProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const pages = useRef<ScrollView>(null);
  const [shown, setShown] = useState(first);
  const count = images.length;
  const turnTo = (page: number) => pages.current?.scrollTo({ x: page * width, animated: false });

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('posts.images.viewer')}
      onRequestClose={onClose}
    >
      <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.bar}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          ref={pages}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onContentSizeChange={() => turnTo(shown)}
          onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {images.map(({ id, url }, index) => (
            <ScrollView key={id} maximumZoomScale={4} style={{ width }} contentContainerStyle={layout.fill}>
              <Image
                source={serverUrl(url)}
                contentFit="contain"
                accessibilityLabel={t('posts.images.one', { position: index + 1, count })}
                style={layout.fill}
              />
            </ScrollView>
          ))}
        </ScrollView>
        <View style={[styles.bar, styles.pager]}>
          {count > 1 && (
            <>
              <IconButton
                icon="chevron-left"
                label={t('posts.images.previous')}
                disabled={shown <= 0}
                onPress={() => turnTo(shown - 1)}
              />
              <Text variant="label" tone="supporting" aria-live="polite">
                {t('posts.images.one', { position: shown + 1, count })}
              </Text>
              <IconButton
                icon="chevron-right"
                label={t('posts.images.next')}
                disabled={shown >= count - 1}
                onPress={() => turnTo(shown + 1)}
              />
            </>
          )}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { minHeight: sizes.control, paddingHorizontal: 6, flexDirection: 'row', alignItems: 'center' },
  pager: { justifyContent: 'center', gap: space.lg },
});
