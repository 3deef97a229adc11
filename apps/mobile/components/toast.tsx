import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colors, radii, sizes, space, type ColorName } from '@investor-network/design-tokens';
import { messageOf } from '@/services/api-error';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

const MS_TO_READ_A_CHARACTER = 70;

function show(type: keyof typeof LOOKS, text1: string) {
  Toast.show({ type, text1, visibilityTime: 2000 + text1.length * MS_TO_READ_A_CHARACTER });
  AccessibilityInfo.announceForAccessibility(text1);
}

export const toast = {
  success: (message: string) => show('success', message),
  info: (message: string) => show('info', message),
  /** Takes a message or a caught error. */
  error: (problem: unknown) => show('error', typeof problem === 'string' ? problem : messageOf(problem)),
};

const look = (icon: IconName, tone: ColorName) =>
  function Notice({ text1, isVisible }: ToastConfigParams<unknown>) {
    if (!isVisible) return null;
    return (
      <View role="status" style={styles.toast}>
        <Icon name={icon} size="medium" tone={tone} />
        <Text variant="label" style={layout.shrink}>
          {text1}
        </Text>
      </View>
    );
  };

const LOOKS = {
  success: look('check-circle', 'success'),
  info: look('info-outline', 'accent'),
  error: look('error-outline', 'danger'),
};

/** Toasts come just under the header, so that they never cover Back. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast config={LOOKS} topOffset={top + sizes.control} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.floating,
    boxShadow: `0 4px 24px ${colors.scrim}`,
  },
});
