import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { fonts, space } from '@investor-network/design-tokens';
import { Button, IconButton } from '@/components/Button';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { SettingsRow } from '@/components/rows';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { SectionLabel, Text } from '@/components/Text';
import type { ScreenProps } from '@/navigation/routes';
import { useNoticeSettings } from '@/screens/notices/use-notice-settings';
import { formatDay, formatTime } from '@/services/dates';
import { BriefRow } from './BriefRow';
import { useBrief, type LoadedBrief } from './use-brief';

const daysAgo = (instant: string) => differenceInCalendarDays(Date.now(), instant);

/** "Thursday morning". After a week, the day's name alone would mislead. */
function headingOf(madeAt: string) {
  if (daysAgo(madeAt) >= 7) return formatDay(madeAt);
  const hour = new Date(madeAt).getHours();
  const part = hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening';
  return t(`brief.heading.${part}`, { day: format(madeAt, 'EEEE') });
}

function periodOf(since: string | null) {
  if (!since) return t('brief.period.week');
  const when = (['today', 'yesterday'] as const)[daysAgo(since)] ?? 'earlier';
  return t(`brief.period.${when}`, { day: formatDay(since), time: formatTime(since) });
}

function Heading({ brief: { madeAt, since, total, items } }: { brief: LoadedBrief }) {
  return (
    <View style={[layout.gutter, layout.tight]}>
      <Text variant="title" heading={2} style={styles.heading}>
        {headingOf(madeAt)}
      </Text>
      <Text variant="note" tone="supporting">
        {t('brief.chosen', { count: total, shown: items.length, period: periodOf(since) })}
      </Text>
    </View>
  );
}

export function BriefScreen({ navigation, route }: ScreenProps<'Brief'>) {
  const { brief, list } = useBrief(Number(route.params?.number) || undefined);
  const { query: settings, isOn } = useNoticeSettings();
  const items = list.items ?? [];
  const openSettings = () => navigation.navigate('NoticeSettings');
  const offersDelivery = settings.isSuccess && !isOn('brief', 'mail') && !isOn('brief', 'push');
  const previous = brief?.previous != null && (
    <Button
      compact
      kind="quiet"
      icon="history"
      label={t('brief.previous')}
      onPress={() => navigation.push('Brief', { number: String(brief.previous) })}
    />
  );
  const end = (
    <View style={[layout.gutter, layout.stack, styles.end]}>
      {offersDelivery && <Button compact kind="outline" label={t('brief.offer')} onPress={openSettings} />}
      {previous}
    </View>
  );

  return (
    <Screen
      header={
        <Header
          title={t('brief.title')}
          actions={<IconButton icon="tune" label={t('brief.settings.open')} onPress={openSettings} />}
        />
      }
    >
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        header={brief && items.length > 0 ? <Heading brief={brief} /> : undefined}
        renderItem={(item, index) => (
          <View>
            {item.section !== items[index - 1]?.section && (
              <View style={[layout.gutter, styles.section]}>
                <SectionLabel>{t(`brief.sections.${item.section}`)}</SectionLabel>
              </View>
            )}
            <BriefRow item={item} />
            {index === items.length - 1 && end}
          </View>
        )}
        empty={
          <EmptyState icon="wb-twilight" title={t('brief.none')} message={t('brief.noneHint')}>
            <Button
              compact
              kind="outline"
              label={t('brief.follow')}
              onPress={() => navigation.navigate('Follows')}
            />
            {previous}
          </EmptyState>
        }
      />
    </Screen>
  );
}

export function BriefSettingsRow() {
  const navigation = useNavigation();
  return (
    <SettingsRow icon="wb-twilight" label={t('brief.title')} onPress={() => navigation.navigate('Brief')} />
  );
}

const styles = StyleSheet.create({
  heading: { fontFamily: fonts.serifStrong, marginTop: space.xs },
  section: { paddingTop: space.lg, paddingBottom: space.xs },
  end: { paddingVertical: space.xl },
});
