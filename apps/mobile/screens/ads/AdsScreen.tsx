import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Header } from '@/components/Header';
import { SettingsRow } from '@/components/rows';
import { Screen, ScrollBody } from '@/components/Screen';
import { EmptyState, QueryView } from '@/components/states';
import { useAllAds } from './queries';

export function AdsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAllAds();
  const add = () => navigation.navigate('NewAd');
  return (
    <Screen
      header={
        <Header
          title={t('ads.title')}
          actions={query.data?.length ? <IconButton icon="add" label={t('ads.add')} onPress={add} /> : null}
        />
      }
    >
      <QueryView query={query}>
        {(ads) =>
          ads.length === 0 ? (
            <EmptyState icon="campaign" title={t('ads.none')} message={t('ads.noneHint')}>
              <Button compact label={t('ads.add')} onPress={add} />
            </EmptyState>
          ) : (
            <ScrollBody>
              <View>
                {ads.map(({ id, headline, advertiser, isRunning, isSample }) => (
                  <SettingsRow
                    key={id}
                    label={headline}
                    hint={isSample ? `${advertiser} · ${t('common.sample')}` : advertiser}
                    value={t(isRunning ? 'ads.running' : 'ads.paused')}
                    onPress={() => navigation.navigate('EditAd', { id })}
                  />
                ))}
              </View>
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}

export function AdsTool() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="campaign"
      label={t('ads.title')}
      hint={t('ads.hint')}
      onPress={() => navigation.navigate('Ads')}
    />
  );
}
