import { useIsFocused } from '@react-navigation/native';
import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { moderationRoutes, type Waiting } from '@investor-network/contract/moderation';
import { Banner } from '@/components/Banner';
import { PagedList } from '@/components/PagedList';
import { EmptyState } from '@/components/states';
import { usePagedRoute, type Paged } from '@/hooks/use-paged-query';
import { PendingDealRow } from './PendingDealRow';
import { MODERATION_KEY, useWaiting } from './queries';
import { ReportedRow } from './ReportedRow';

interface QueueProps<Item> {
  name: keyof Waiting;
  list: Paged<Item>;
  renderItem: (item: Item) => ReactElement;
}

/** It never changes by itself while it has rows, so a press cannot land on a text that was not read. */
function Queue<Item extends { id: string }>({ name, list, renderItem }: QueueProps<Item>) {
  const { t } = useTranslation();
  const isFetching = useIsFetching({ queryKey: [MODERATION_KEY] }) > 0;
  const { data: waiting, dataUpdatedAt: countedAt } = useWaiting();
  const count = waiting?.[name];
  const isFocused = useIsFocused();
  const isEmpty = list.items?.length === 0;
  const isBehind =
    !list.hasMore && list.items !== undefined && count !== undefined && count !== list.items.length;

  const reload = useEffectEvent(() => void list.refresh());
  useEffect(() => {
    if (isFocused) reload();
  }, [isFocused]);
  useEffect(() => {
    if (isEmpty && count) reload();
  }, [isEmpty, count, countedAt]);

  return (
    <>
      <PagedList
        list={list}
        keyOf={(item) => item.id}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="task-alt"
            title={t(`moderation.${name}.none`)}
            message={t(`moderation.${name}.noneHint`)}
          />
        }
      />
      {isBehind && !isEmpty && !isFetching && (
        <Banner
          message={t('moderation.changed')}
          action={{ label: t('moderation.showChanges'), onPress: list.refresh }}
        />
      )}
    </>
  );
}

export function DealQueue() {
  const list = usePagedRoute(moderationRoutes.listDeals, {
    queryKey: [MODERATION_KEY, 'deals'],
    manual: true,
  });
  return <Queue name="deals" list={list} renderItem={(deal) => <PendingDealRow deal={deal} />} />;
}

export function ReportQueue() {
  const list = usePagedRoute(moderationRoutes.listReports, {
    queryKey: [MODERATION_KEY, 'reports'],
    manual: true,
  });
  return <Queue name="reports" list={list} renderItem={(item) => <ReportedRow item={item} />} />;
}
