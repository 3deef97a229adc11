import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { blockRoutes, type MemberSummary } from '@investor-network/contract/members';
import { Avatar } from '@/components/Avatar';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/Text';
import { UnblockButton } from '@/components/UnblockButton';
import { usePagedRoute } from '@/hooks/use-paged-query';
import { labelOf } from '@/i18n/vocabulary';
import { call } from '@/services/api';

function BlockedRow({ member }: { member: MemberSummary }) {
  const name = member.displayName;
  return (
    <View style={[layout.listRow, layout.row, layout.stack]}>
      <Avatar member={member} size="medium" />
      <View style={layout.fill}>
        <Text variant="control">{name}</Text>
        <Text variant="note" tone="faint">
          {labelOf('role', member.role)}
        </Text>
      </View>
      <UnblockButton name={name} unblock={() => call(blockRoutes.unblock, { params: { id: member.id } })} />
    </View>
  );
}

export function BlockedScreen() {
  const { t } = useTranslation();
  const list = usePagedRoute(blockRoutes.list, { queryKey: ['blocks'] });
  return (
    <Screen header={<Header title={t('account.blocked.title')} />}>
      <PagedList
        list={list}
        skeleton="person"
        keyOf={({ id }) => id}
        renderItem={(member) => <BlockedRow key={member.id} member={member} />}
        empty={
          <EmptyState
            icon="block"
            title={t('account.blocked.none')}
            message={t('account.blocked.noneHint')}
          />
        }
      />
    </Screen>
  );
}
