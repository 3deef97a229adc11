import { t } from 'i18next';
import { View } from 'react-native';
import { moderationRoutes, type OpenReport } from '@investor-network/contract/moderation';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { SectionLabel } from '@/components/Text';
import { usePagedRoute } from '@/hooks/use-paged-query';
import type { ScreenProps } from '@/navigation/routes';
import { formatDayAndTime } from '@/services/dates';
import { EvidenceView, ReasonGiven } from './evidence';
import { MODERATION_KEY } from './queries';

function ReportRow({ report }: { report: OpenReport }) {
  return (
    // Nothing in a row can be pressed, so this is how a keyboard scrolls the list.
    <View role="article" tabIndex={0} style={[layout.listRow, layout.stack]}>
      <SectionLabel>{formatDayAndTime(report.at)}</SectionLabel>
      <ReasonGiven {...report} />
      {report.content && (
        <View style={layout.panel}>
          <EvidenceView content={report.content} />
        </View>
      )}
    </View>
  );
}

/** Every open report on one thing, each beside what its reporter saw. */
export function ReportsScreen({ route: { params } }: ScreenProps<'Reports'>) {
  const list = usePagedRoute(moderationRoutes.listReportsOnItem, {
    queryKey: [MODERATION_KEY, 'item', params.id],
    params: { id: params.id },
  });
  return (
    <Screen header={<Header title={t('moderation.pages.reports')} />}>
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        renderItem={(report) => <ReportRow report={report} />}
        empty={<EmptyState icon="task-alt" title={t('moderation.reports.none')} />}
      />
    </Screen>
  );
}
