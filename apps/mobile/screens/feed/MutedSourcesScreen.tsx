import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { feedRoutes, type MutedSources } from '@investor-network/contract/feed';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { SettingsRow } from '@/components/rows';
import { Screen } from '@/components/Screen';
import { EmptyState, QueryView } from '@/components/states';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { call } from '@/services/api';
import { FEED_MUTES_KEY } from './keys';
import { unmute } from './mutes';

type Source = MutedSources['items'][number];

function MutedRow({ source }: { source: Source }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({ mutationFn: unmute, onError: toast.error });
  return (
    <View style={[layout.listRow, layout.row, layout.stack]}>
      <Text variant="control" style={layout.fill}>
        {source.name}
      </Text>
      <Button
        compact
        kind="outline"
        label={t('feed.mutes.unmute')}
        aria-label={t('feed.mutes.unmuteNamed', { name: source.name })}
        busy={isPending}
        onPress={() => mutate(source)}
      />
    </View>
  );
}

export function MutedSourcesScreen() {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: FEED_MUTES_KEY,
    queryFn: ({ signal }) => call(feedRoutes.mutes, { signal }),
  });
  return (
    <Screen header={<Header title={t('feed.mutes.title')} />}>
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="volume-off" title={t('feed.mutes.none')} message={t('feed.mutes.noneHint')} />
          ) : (
            <ScrollView>
              {items.map((source) => (
                <MutedRow key={source.id} source={source} />
              ))}
            </ScrollView>
          )
        }
      </QueryView>
    </Screen>
  );
}

export function MutedSourcesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="volume-off"
      label={t('feed.mutes.title')}
      onPress={() => navigation.navigate('MutedSources')}
    />
  );
}
