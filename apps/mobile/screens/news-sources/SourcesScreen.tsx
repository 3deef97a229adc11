import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { newsSourceRoutes, type NewsSource } from '@investor-network/contract/news';
import { SampleMarker } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { PageTabs } from '@/components/PageTabs';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePagedRoute } from '@/hooks/use-paged-query';
import { OpmlImportButton } from './OpmlImportButton';
import { SOURCE_LIST_KEY } from './queries';
import { SourceHealth } from './SourceHealth';

function SourceRow({ source }: { source: NewsSource }) {
  const navigation = useNavigation();
  return (
    <Touchable
      feedback="highlight"
      onPress={() => navigation.navigate('NewsSource', { id: source.id })}
      style={[layout.listRow, layout.tight]}
    >
      <View style={layout.row}>
        <Text variant="header" style={layout.shrink}>
          {source.name}
        </Text>
        {source.isSample && <SampleMarker />}
      </View>
      <SourceHealth source={source} />
      {source.health === 'failing' && (
        <Text variant="note" tone="danger" numberOfLines={2}>
          {source.lastError}
        </Text>
      )}
    </Touchable>
  );
}

export function SourcesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [show, setShow] = useState<'all' | 'failing'>('all');
  const list = usePagedRoute(newsSourceRoutes.list, { queryKey: SOURCE_LIST_KEY, query: { show } });
  return (
    <Screen
      header={<Header title={t('newsSources.title')} />}
      footer={
        <View style={layout.row}>
          <OpmlImportButton />
          <Button
            label={t('newsSources.add')}
            onPress={() => navigation.navigate('NewNewsSource')}
            style={layout.fill}
          />
        </View>
      }
    >
      <PageTabs
        pages={[
          { value: 'all', label: t('newsSources.all') },
          { value: 'failing', label: t('newsSources.failing') },
        ]}
        value={show}
        onChange={setShow}
      />
      <PagedList
        key={show}
        list={list}
        keyOf={(source) => source.id}
        renderItem={(source) => <SourceRow source={source} />}
        empty={
          show === 'all' ? (
            <EmptyState icon="rss-feed" title={t('newsSources.none')} message={t('newsSources.noneHint')} />
          ) : (
            <EmptyState icon="check" title={t('newsSources.noneFailing')} />
          )
        }
      />
    </Screen>
  );
}
