import { useTranslation } from 'react-i18next';
import { dealRoutes } from '@investor-network/contract/deals';
import { Button, IconButton } from '@/components/Button';
import { TabHeader } from '@/components/Header';
import { PagedList } from '@/components/PagedList';
import { PageTabs } from '@/components/PageTabs';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { usePagedRoute } from '@/hooks/use-paged-query';
import { useRefreshOnReturn } from '@/hooks/use-refresh-on-return';
import type { TabProps } from '@/navigation/routes';
import { listParam } from '@/screens/projects/browse/browse-filter';
import { chosenIn, DealFilters } from './DealFilters';
import { DealRow } from './DealRow';
import { DEAL_LISTS_KEY, refreshDealLists } from './queries';

const PAGES = ['browse', 'mine'] as const;

export function DealsScreen({ route, navigation }: TabProps<'Deals'>) {
  const { t } = useTranslation();
  const { page, ...filter } = route.params ?? {};
  const isMine = page === 'mine';
  const { types, industries } = chosenIn(isMine ? {} : filter);
  const query = { type: listParam(types), industry: listParam(industries) };
  const source = isMine ? dealRoutes.listOwn : dealRoutes.listVerified;
  const list = usePagedRoute(source, { queryKey: [...DEAL_LISTS_KEY, source.path], query, saved: true });
  useRefreshOnReturn(refreshDealLists);
  const submit = { label: t('deals.submit'), onPress: () => navigation.navigate('NewDeal') };

  const empty =
    query.type || query.industry ? (
      <EmptyState icon="filter-alt-off" title={t('deals.list.noMatch')}>
        <Button
          compact
          label={t('deals.list.reset')}
          onPress={() => navigation.setParams({ type: undefined, industry: undefined })}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon="handshake"
        title={t(isMine ? 'deals.list.noneMine' : 'deals.list.none')}
        message={t(isMine ? 'deals.list.noneMineHint' : 'deals.list.noneHint')}
      >
        <Button compact {...submit} />
      </EmptyState>
    );
  return (
    <Screen
      header={<TabHeader title={t('deals.title')} actions={<IconButton icon="post-add" {...submit} />} />}
    >
      <PageTabs
        pages={PAGES.map((value) => ({ value, label: t(`deals.pages.${value}`) }))}
        value={isMine ? 'mine' : 'browse'}
        onChange={(chosen) => navigation.setParams({ page: chosen })}
      />
      {!isMine && <DealFilters filter={filter} onChange={(change) => navigation.setParams(change)} />}
      <PagedList
        key={JSON.stringify([source.path, query])}
        list={list}
        keyOf={(deal) => deal.id}
        renderItem={(deal) => <DealRow deal={deal} />}
        empty={empty}
      />
    </Screen>
  );
}
