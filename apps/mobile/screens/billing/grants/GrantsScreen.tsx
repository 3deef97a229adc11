import { t } from 'i18next';
import { View } from 'react-native';
import { grantRoutes, type Grant } from '@investor-network/contract/grants';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { confirm } from '@/components/prompts';
import { SettingsRow } from '@/components/rows';
import { Screen } from '@/components/Screen';
import { openSheet } from '@/components/Sheet';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/Text';
import { usePagedRoute } from '@/hooks/use-paged-query';
import { openPath } from '@/navigation/open';
import { call } from '@/services/api';
import { formatDay } from '@/services/dates';
import { GRANTS_KEY, refreshGrants } from '../queries';
import { GrantForm } from './GrantForm';

function stateOf({ state, premiumUntil }: Grant) {
  if (state !== 'revoked' && premiumUntil) return t('billing.grants.until', { day: formatDay(premiumUntil) });
  return t(`billing.grants.states.${state}`);
}

function GrantRow({ grant }: { grant: Grant }) {
  const { id, productId, state, createdAt } = grant;
  const name = grant.memberName ?? t('billing.grants.noName');
  const product = t(`billing.grants.products.${productId}`);
  const askToRevoke = () =>
    confirm({
      title: t('billing.grants.revokeNamed', { name }),
      message: t(productId === 'listing' ? 'billing.grants.revokeListing' : 'billing.grants.revokePremium'),
      confirmLabel: t('billing.grants.revoke'),
      danger: true,
      onConfirm: () => call(grantRoutes.revoke, { params: { id } }).then(refreshGrants),
    });
  return (
    <View role="article" style={[layout.listRow, layout.rowOrStack]}>
      <View style={layout.fill}>
        <Text variant="name">{name}</Text>
        <Text variant="caption" tone="faint">
          {[product, formatDay(createdAt), stateOf(grant)].join(' · ')}
        </Text>
      </View>
      {state !== 'revoked' && (
        <Button
          compact
          kind="outline"
          label={t('billing.grants.revoke')}
          aria-label={t('billing.grants.revokeNamed', { name })}
          onPress={askToRevoke}
        />
      )}
    </View>
  );
}

export function GrantsScreen() {
  const list = usePagedRoute(grantRoutes.list, { queryKey: GRANTS_KEY });
  const add = t('billing.grants.add');
  return (
    <Screen
      header={<Header title={t('billing.grants.title')} />}
      footer={<Button label={add} onPress={() => openSheet(add, <GrantForm />)} />}
    >
      <PagedList
        list={list}
        skeleton="person"
        keyOf={({ id }) => id}
        renderItem={(grant) => <GrantRow grant={grant} />}
        empty={
          <EmptyState icon="redeem" title={t('billing.grants.none')} message={t('billing.grants.hint')} />
        }
      />
    </Screen>
  );
}

export function GrantsTool() {
  return (
    <SettingsRow
      icon="redeem"
      label={t('billing.grants.title')}
      hint={t('billing.grants.hint')}
      onPress={() => openPath('/moderation/grants')}
    />
  );
}
