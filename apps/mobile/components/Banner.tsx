import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, type ColorName } from '@investor-network/design-tokens';
import { isUnreachable, messageOf } from '@/services/api-error';
import { useIsOnline } from '@/services/connection';
import { longAge } from '@/services/dates';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { isLargeText, layout } from './layout';
import { Text } from './Text';

interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: ColorName;
  action?: { label: string; onPress: () => unknown };
  /** Rounded, for use within a screen's padding. Otherwise it runs from edge to edge. */
  inset?: boolean;
}

export function Banner({ message, icon = 'info-outline', tone = 'gold', action, inset }: BannerProps) {
  return (
    <View role="alert" style={[styles.banner, inset && styles.inset, action && styles.withAction]}>
      <Icon name={icon} size="medium" tone={tone} />
      <View style={[layout.fill, layout.rowOrStack]}>
        <Text variant="note" style={[!isLargeText && layout.fill, styles.message]}>
          {message}
        </Text>
        {action && <Button compact kind="plain" {...action} style={isLargeText && styles.actionBelow} />}
      </View>
    </View>
  );
}

/** A failed action, beside its form. Offers to retry when the server was not reached. Nothing without an error. */
export function ErrorBanner({ error, onRetry }: { error: unknown; onRetry?: () => unknown }) {
  const { t } = useTranslation();
  if (!error) return null;
  const isOffline = isUnreachable(error);
  return (
    <Banner
      inset
      tone="danger"
      icon={isOffline ? 'cloud-off' : 'error-outline'}
      message={messageOf(error)}
      action={isOffline && onRetry ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}

interface StaleBannerProps {
  error?: unknown;
  /** When the content beneath it was fetched. */
  updatedAt?: number;
  onRetry: () => unknown;
}

/** Says that the content beneath may be out of date, and why. Nothing while all is well. */
export function StaleBanner({ error, updatedAt, onRetry }: StaleBannerProps) {
  const { t } = useTranslation();
  const isOffline = !useIsOnline() || isUnreachable(error);
  const action = { label: t('common.retry'), onPress: onRetry };
  if (isOffline) {
    const message = updatedAt ? t('common.offlineSaved', { age: longAge(updatedAt) }) : t('common.offline');
    return <Banner icon="cloud-off" message={message} action={action} />;
  }
  return error ? (
    <Banner icon="error-outline" tone="danger" message={messageOf(error)} action={action} />
  ) : null;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.target,
    paddingHorizontal: space.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    backgroundColor: colors.raised,
  },
  inset: { borderRadius: radii.box },
  withAction: { paddingRight: space.sm },
  actionBelow: { alignSelf: 'flex-end', marginTop: -space.md },
  message: { paddingVertical: space.md },
});
