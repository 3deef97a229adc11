import { Image } from 'expo-image';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { colors, radii } from '@investor-network/design-tokens';
import { serverUrl } from '@/services/http';

/** A release build may not load `http:` at all. A browser makes the same change by itself. */
const sourceOf = (url: string) => serverUrl(Platform.OS === 'web' ? url : url.replace(/^http:/i, 'https:'));

/** Publishers move their pictures, so one that does not load leaves no empty frame. */
export function StoryImage({ url }: { url: string }) {
  const [brokenUrl, setBrokenUrl] = useState<string>();
  if (url === brokenUrl) return null;
  return (
    <Image
      source={sourceOf(url)}
      accessibilityLabel=""
      onError={() => setBrokenUrl(url)}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.box, backgroundColor: colors.raised },
});
