import { t } from 'i18next';
import { View } from 'react-native';
import { moderationRoutes, type Suspension } from '@investor-network/contract/moderation';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { confirm } from '@/components/prompts';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/Text';
import { usePagedRoute } from '@/hooks/use-paged-query';
import { call } from '@/services/api';
import { formatDay } from '@/services/dates';
import { decide } from './decisions';
import { MODERATION_KEY } from './queries';

function SuspensionRow({ suspension: { member, reason, suspendedAt } }: { suspension: Suspension }) {
  const name = member.displayName;
  const askToLift = () =>
    confirm({
      title: t('moderation.suspension.liftTitle'),
      message: t('moderation.suspension.liftMessage', { name }),
      confirmLabel: t('moderation.suspension.lift'),
      onConfirm: () =>
        decide(
          call(moderationRoutes.lift, { params: { memberId: member.id } }),
          t('moderation.suspension.lifted', { name }),
        ),
    });
  return (
    <View role="article" style={layout.listRow}>
      <View style={[layout.row, layout.stack]}>
        <Avatar member={member} size="medium" />
        <View style={layout.fill}>
          <Text variant="name">{name}</Text>
          <Text variant="caption" tone="faint">
            {t('moderation.suspension.since', { day: formatDay(suspendedAt) })}
          </Text>
        </View>
        <Button
          compact
          kind="outline"
          label={t('moderation.suspension.lift')}
          aria-label={t('moderation.suspension.liftLabel', { name })}
          onPress={askToLift}
        />
      </View>
      <Text variant="note" tone="supporting" selectable>
        {reason}
      </Text>
    </View>
  );
}

export function SuspendedScreen() {
  const list = usePagedRoute(moderationRoutes.listSuspensions, {
    queryKey: [MODERATION_KEY, 'suspensions'],
  });
  return (
    <Screen header={<Header title={t('moderation.suspension.list')} />}>
      <PagedList
        list={list}
        skeleton="person"
        keyOf={({ member }) => member.id}
        renderItem={(suspension) => <SuspensionRow suspension={suspension} />}
        empty={
          <EmptyState
            icon="person-off"
            title={t('moderation.suspension.none')}
            message={t('moderation.suspension.noneHint')}
          />
        }
      />
    </Screen>
  );
}
