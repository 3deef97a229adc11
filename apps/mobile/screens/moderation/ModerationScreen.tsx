import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TabHeader } from '@/components/Header';
import { PageTabs } from '@/components/PageTabs';
import { SettingsRow } from '@/components/rows';
import { Screen, ScrollBody } from '@/components/Screen';
import { Slot } from '@/context/features';
import type { TabProps } from '@/navigation/routes';
import { LogPage } from './LogPage';
import { useWaiting } from './queries';
import { DealQueue, ReportQueue } from './Queue';

const PAGES = ['deals', 'reports', 'log', 'tools'] as const;

export function ModerationScreen({ route, navigation }: TabProps<'Moderation'>) {
  const { t } = useTranslation();
  const page = PAGES.find((name) => name === route.params?.page) ?? 'deals';
  const counts: Record<string, number> = useWaiting().data ?? {};
  return (
    <Screen header={<TabHeader title={t('moderation.title')} />}>
      <PageTabs
        pages={PAGES.map((value) => ({ value, label: t(`moderation.pages.${value}`), count: counts[value] }))}
        value={page}
        onChange={(chosen) => navigation.setParams({ page: chosen })}
      />
      {page === 'deals' && <DealQueue />}
      {page === 'reports' && <ReportQueue />}
      {page === 'log' && <LogPage />}
      {page === 'tools' && (
        <ScrollBody>
          <View>
            <SettingsRow
              icon="person-off"
              label={t('moderation.suspension.list')}
              hint={t('moderation.suspension.listHint')}
              onPress={() => navigation.navigate('SuspendedMembers')}
            />
            <Slot name="moderatorTools" />
          </View>
        </ScrollBody>
      )}
    </Screen>
  );
}
