import { setHours } from 'date-fns/setHours';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { briefRoutes, type BriefSchedule } from '@investor-network/contract/brief';
import { Chip } from '@/components/Chip';
import { SettingsRow, SettingsSection, SwitchRow } from '@/components/rows';
import { Sheet } from '@/components/Sheet';
import { useMe } from '@/context/me';
import { call } from '@/services/api';
import { formatTime } from '@/services/dates';
import { useNoticeSettings } from './use-notice-settings';
import { useSetting } from './use-setting';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

/** On a day when no clocks change, so that every hour exists. */
const hourLabel = (hour: number) => formatTime(setHours(new Date(2020, 0, 15), hour));

/** "Asia/Ho_Chi_Minh" is known by its city. */
const cityOf = (zone: string) => zone.replace(/.*\//, '').replace(/_/g, ' ');

function HourRow() {
  const { t } = useTranslation();
  const { timeZone } = useMe();
  const [isChoosing, setIsChoosing] = useState(false);
  const { query, pending, change } = useSetting(
    'brief-schedule',
    (signal) => call(briefRoutes.schedule, { signal }),
    (body: BriefSchedule) => call(briefRoutes.setSchedule, { body }),
  );
  const chosen = (pending.at(-1) ?? query.data)?.hour;
  function choose(hour: number) {
    change({ hour });
    setIsChoosing(false);
  }
  return (
    <>
      <SettingsRow
        label={t('brief.settings.time')}
        hint={t('brief.settings.timeHint', { zone: cityOf(timeZone ?? 'UTC') })}
        value={chosen === undefined ? undefined : hourLabel(chosen)}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet visible={isChoosing} title={t('brief.settings.time')} onClose={() => setIsChoosing(false)}>
        <View role="radiogroup" aria-label={t('brief.settings.time')} style={styles.hours}>
          {HOURS.map((hour) => (
            <View key={hour} style={styles.hour}>
              <Chip
                role="radio"
                label={hourLabel(hour)}
                selected={hour === chosen}
                onPress={() => choose(hour)}
              />
            </View>
          ))}
        </View>
      </Sheet>
    </>
  );
}

export function BriefDelivery() {
  const { t } = useTranslation();
  const { email } = useMe();
  const { isOn, change } = useNoticeSettings();
  return (
    <SettingsSection title={t('brief.title')}>
      {(['push', 'mail'] as const).map((channel) => (
        <SwitchRow
          key={channel}
          label={t(`brief.settings.${channel}`)}
          hint={channel === 'mail' ? email : undefined}
          value={isOn('brief', channel)}
          onChange={(on) => change({ brief: { [channel]: on } })}
        />
      ))}
      <HourRow />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  hours: { flexDirection: 'row', flexWrap: 'wrap' },
  hour: { minWidth: '25%', alignItems: 'center' },
});
