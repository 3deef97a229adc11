import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { feedRoutes } from '@investor-network/contract/feed';
import { space } from '@investor-network/design-tokens';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { usePagedRoute } from '@/hooks/use-paged-query';
import type { ScreenProps } from '@/navigation/routes';
import { CompactItemRow } from '../CompactItemRow';
import { FEED_LISTS_KEY } from '../keys';
import { FollowChip } from './FollowChip';

/** Everything in the feed that names one company, followed or not. */
export function CompanyScreen({ route: { params: company } }: ScreenProps<'Company'>) {
  const { t } = useTranslation();
  const list = usePagedRoute(feedRoutes.page, { queryKey: FEED_LISTS_KEY, query: { company: company.name } });
  return (
    <Screen header={<Header title={company.name} />}>
      <View style={[layout.wrap, styles.bar]}>
        <FollowChip company={company} />
      </View>
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        renderItem={(item) => <CompactItemRow item={item} />}
        empty={
          <EmptyState icon="domain" title={t('feed.follows.noNews')} message={t('feed.follows.noNewsHint')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: space.gutter, paddingBottom: space.sm } });
