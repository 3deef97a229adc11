import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PeriodFigures } from '@investor-network/contract/listing-figures';
import { LISTING_DAYS } from '@investor-network/contract/projects';
import { ROLES } from '@investor-network/contract/vocabulary';
import { colors, space } from '@investor-network/design-tokens';
import { layout } from '@/components/layout';
import { SectionLabel, Text } from '@/components/Text';

const CHART_HEIGHT = 64;

/** Over all periods, so that a re-list does not look like a loss. */
export function Totals({ figures: latest }: { figures: PeriodFigures }) {
  const { t } = useTranslation();
  const figures = latest.allPeriods ?? latest;
  return (
    <View style={styles.totals}>
      {(['viewers', 'saves', 'contacts'] as const).map((name) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={t(`projects.figures.${name}Count`, { count: figures[name] })}
          style={[layout.panel, styles.total]}
        >
          <Text variant="figure">{figures[name].toLocaleString('en')}</Text>
          <Text variant="caption" tone="faint">
            {t(`projects.figures.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ViewersByDay({ figures: { viewersByDay, viewersByRole } }: { figures: PeriodFigures }) {
  const { t } = useTranslation();
  const most = Math.max(1, ...viewersByDay);
  const roles = ROLES.filter((role) => viewersByRole[role] > 0).map((role) =>
    t(`projects.figures.roles.${role}`, { count: viewersByRole[role] }),
  );
  if (roles.length === 0)
    return (
      <Text variant="note" tone="faint">
        {t('projects.figures.noViewers')}
      </Text>
    );
  return (
    <View style={layout.stack}>
      <View style={[layout.wrap, styles.heading]}>
        <SectionLabel>{t('projects.figures.byDay')}</SectionLabel>
        <Text variant="caption" tone="faint">
          {t('projects.figures.most', { count: most })}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('projects.figures.chart', { counts: viewersByDay.join(', ') })}
        style={styles.chart}
      >
        {Array.from({ length: LISTING_DAYS }, (_, day) => {
          const viewers = viewersByDay[day];
          const look =
            viewers === undefined
              ? styles.dayToCome
              : { height: Math.max(2, (viewers / most) * CHART_HEIGHT) };
          return <View key={day} style={[styles.day, look]} />;
        })}
      </View>
      <Text variant="caption" tone="faint">
        {roles.join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  total: { flexGrow: 1, flexBasis: 0, minWidth: 'auto', gap: 0 },
  heading: { justifyContent: 'space-between' },
  chart: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  day: { flex: 1, borderRadius: 2, backgroundColor: colors.accent },
  dayToCome: { height: 2, backgroundColor: colors.pressed },
});
