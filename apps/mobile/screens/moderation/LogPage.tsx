import { t } from 'i18next';
import { View } from 'react-native';
import { moderationRoutes, type LogEntry } from '@investor-network/contract/moderation';
import { layout } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/Text';
import { usePagedRoute } from '@/hooks/use-paged-query';
import { formatDayAndTime } from '@/services/dates';
import { MODERATION_KEY } from './queries';

function LogRow({ entry }: { entry: LogEntry }) {
  const { subject, reason } = entry;
  const name = entry.isMemberDeleted ? t('moderation.log.deletedAccount') : entry.memberName;
  const details = [
    name && t('moderation.log.member', { name }),
    reason && t('moderation.log.reason', { reason }),
  ];
  return (
    // Nothing in a row can be pressed, so this is how a keyboard scrolls the log.
    <View role="article" tabIndex={0} style={[layout.listRow, layout.tight]}>
      <Text variant="caption" tone="faint">
        {formatDayAndTime(entry.at)} · {entry.moderatorName ?? t('moderation.log.deletedAccount')}
      </Text>
      <Text variant="control">{entry.action}</Text>
      {subject && <Text variant="excerpt">{subject}</Text>}
      {details.filter(Boolean).map((detail) => (
        <Text key={detail} variant="note" tone="supporting" selectable>
          {detail}
        </Text>
      ))}
    </View>
  );
}

export function LogPage() {
  const list = usePagedRoute(moderationRoutes.listLog, { queryKey: [MODERATION_KEY, 'log'] });
  return (
    <PagedList
      list={list}
      keyOf={(entry) => entry.id}
      renderItem={(entry) => <LogRow entry={entry} />}
      empty={
        <EmptyState icon="history" title={t('moderation.log.none')} message={t('moderation.log.noneHint')} />
      }
    />
  );
}
