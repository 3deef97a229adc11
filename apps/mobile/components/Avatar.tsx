import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '@investor-network/design-tokens';
import { serverUrl } from '@/services/http';
import { Icon } from './Icon';
import { Text } from './Text';

const INITIAL_TYPE = { small: 'name', medium: 'control', large: 'title' } as const;

interface AvatarProps {
  member: { displayName: string | null; avatarUrl: string | null };
  size?: keyof typeof sizes.avatar;
}

/** Decoration: the name stands beside it. The initial shows until the picture has loaded. */
export function Avatar({ member: { displayName, avatarUrl }, size = 'small' }: AvatarProps) {
  const side = sizes.avatar[size];
  const [initial = ''] = displayName?.trim() ?? '';
  return (
    <View aria-hidden style={[styles.disc, { width: side, height: side }]}>
      {initial ? (
        <Text variant={INITIAL_TYPE[size]} tone="accent" maxFontSizeMultiplier={1}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" tone="accent" />
      )}
      {avatarUrl && (
        <Image
          source={serverUrl(avatarUrl)}
          recyclingKey={avatarUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radii.round,
    backgroundColor: colors.raised,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
