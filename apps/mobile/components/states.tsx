import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type DimensionValue } from 'react-native';
import { colors, radii, space, type ColorName } from '@investor-network/design-tokens';
import { isGone, isUnreachable, messageOf } from '@/services/api-error';
import { StaleBanner } from './Banner';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: ColorName;
  title: string;
  message?: string;
  /** The next actions, as compact buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'accent', title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.centre}>
      <View style={styles.disc}>
        <Icon name={icon} tone={tone} />
      </View>
      <Text variant="headline" heading={2} centered>
        {title}
      </Text>
      {message && (
        <Text tone="supporting" centered style={styles.message}>
          {message}
        </Text>
      )}
      {children && <View style={[layout.wrap, styles.actions]}>{children}</View>}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const message = messageOf(error);
  if (isGone(error))
    return <EmptyState icon="search-off" title={t('common.error.goneTitle')} message={message} />;
  const isOffline = isUnreachable(error);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off' : 'error-outline'}
      tone="danger"
      title={t(isOffline ? 'common.error.unreachableTitle' : 'common.error.title')}
      message={message}
    >
      <Button compact kind="outline" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

export function Spinner() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} style={styles.spinner} />;
}

const bone = (width: DimensionValue, height: number) => <View style={[styles.bone, { width, height }]} />;

/** Placeholders in the shape of a story's row, or of a person's. */
export function SkeletonRows({ shape = 'story', count = 5 }: { shape?: 'story' | 'person'; count?: number }) {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {Array.from({ length: count }, (_, position) =>
        shape === 'story' ? (
          <View key={position} style={[layout.listRow, layout.stack]}>
            {bone('35%', 12)}
            {bone('92%', 18)}
            {bone('64%', 18)}
            {bone('84%', 12)}
            {bone('28%', 10)}
          </View>
        ) : (
          <View key={position} style={[layout.listRow, layout.row, layout.stack]}>
            {bone(40, 40)}
            <View style={[layout.fill, layout.stack]}>
              {bone('45%', 12)}
              {bone('70%', 10)}
            </View>
          </View>
        ),
      )}
    </View>
  );
}

/** One record's loading, error and offline states, around what shows it. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}) {
  const { data, error, dataUpdatedAt, refetch } = query;
  if (error && (data === undefined || isGone(error))) return <ErrorState error={error} onRetry={refetch} />;
  if (data === undefined) return <SkeletonRows count={2} />;
  return (
    <>
      <StaleBanner error={error} updatedAt={dataUpdatedAt} onRetry={refetch} />
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.xxl,
    paddingTop: space.xxxl,
    paddingBottom: 2 * space.xxxl,
  },
  disc: {
    width: 72,
    height: 72,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 300, fontSize: 15 },
  actions: { justifyContent: 'center', rowGap: space.sm, marginTop: space.sm },
  spinner: { flexGrow: 1, padding: space.xxl },
  skeleton: { flexShrink: 1, overflow: 'hidden' },
  bone: { borderRadius: radii.round, backgroundColor: colors.pressed },
});
