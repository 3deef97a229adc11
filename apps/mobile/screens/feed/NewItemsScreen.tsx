import { useTranslation } from 'react-i18next';
import { feedRoutes } from '@investor-network/contract/feed';
import { Header } from '@/components/Header';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { usePagedRoute } from '@/hooks/use-paged-query';
import type { ScreenProps } from '@/navigation/routes';
import { ItemRow } from './EntryRow';
import { FEED_LISTS_KEY } from './keys';

/** Only what arrived after a marker, so that an item with an earlier date need not be hunted for. */
export function NewItemsScreen({ route }: ScreenProps<'NewItems'>) {
  const { t } = useTranslation();
  const list = usePagedRoute(feedRoutes.page, {
    queryKey: FEED_LISTS_KEY,
    query: route.params,
    manual: true,
  });
  return (
    <Screen header={<Header title={t('feed.new.title')} />}>
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={(item) => <ItemRow item={item} />}
        empty={<EmptyState icon="article" title={t('feed.new.none')} message={t('feed.new.noneHint')} />}
      />
    </Screen>
  );
}
