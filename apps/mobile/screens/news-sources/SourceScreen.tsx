import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { newsSourceRoutes, type NewsSource } from '@investor-network/contract/news';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { confirm } from '@/components/prompts';
import { SettingsRow, SettingsSection, SwitchRow } from '@/components/rows';
import { Screen, ScrollBody } from '@/components/Screen';
import { QueryView } from '@/components/states';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import type { ScreenProps } from '@/navigation/routes';
import { call } from '@/services/api';
import { formatDayAndTime, longAge } from '@/services/dates';
import { PUBLISHER_TIMEOUT, refreshSourceList, showChanged, useSource } from './queries';
import { SourceHealth } from './SourceHealth';

function Polling({ source }: { source: NewsSource }) {
  const { t } = useTranslation();
  const params = { id: source.id };
  const pause = useMutation({
    mutationFn: (isPaused: boolean) => call(newsSourceRoutes.change, { params, body: { isPaused } }),
    onSuccess: showChanged,
    onError: toast.error,
  });
  const poll = useMutation({
    mutationFn: () => call(newsSourceRoutes.poll, { params, timeout: PUBLISHER_TIMEOUT }),
    onError: toast.error,
    onSuccess(polled) {
      showChanged(polled);
      if (!polled.lastError) toast.success(t('newsSources.detail.polled'));
    },
  });
  const age = (instant: string | null) => (instant ? longAge(instant) : t('newsSources.detail.never'));
  return (
    <>
      <SettingsSection title={t('newsSources.detail.polling')}>
        <SettingsRow label={t('newsSources.detail.lastPoll')} value={age(source.lastPolledAt)} />
        {source.failuresInARow > 0 && (
          <>
            <SettingsRow label={t('newsSources.detail.lastSuccess')} value={age(source.lastSuccessAt)} />
            <SettingsRow label={t('newsSources.detail.failures')} value={String(source.failuresInARow)} />
          </>
        )}
        {source.nextPollAt && (
          <SettingsRow label={t('newsSources.detail.nextPoll')} value={formatDayAndTime(source.nextPollAt)} />
        )}
        <SwitchRow
          label={t('newsSources.detail.pause')}
          hint={t('newsSources.detail.pauseHint')}
          value={source.health === 'paused'}
          disabled={pause.isPending}
          onChange={pause.mutate}
        />
      </SettingsSection>
      <Button
        kind="outline"
        icon="sync"
        label={t('newsSources.detail.poll')}
        busy={poll.isPending}
        onPress={() => poll.mutate()}
      />
    </>
  );
}

function SourceDetail({ source }: { source: NewsSource }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, url, lastError } = source;
  const remove = () =>
    confirm({
      title: t('newsSources.detail.removeTitle', { name }),
      message: t('newsSources.detail.removeMessage'),
      confirmLabel: t('newsSources.detail.remove'),
      danger: true,
      async onConfirm() {
        await call(newsSourceRoutes.remove, { params: { id } });
        refreshSourceList();
        navigation.goBack();
        toast.success(t('newsSources.detail.removed', { name }));
      },
    });
  return (
    <ScrollBody>
      <View style={layout.stack}>
        <Text variant="title" heading={2}>
          {name}
        </Text>
        {url && (
          <Text variant="note" tone="faint" selectable>
            {url}
          </Text>
        )}
        <SourceHealth source={source} />
      </View>
      {lastError && <Banner inset icon="error-outline" tone="danger" message={lastError} />}
      {url && <Polling source={source} />}
      <SettingsSection title={t('newsSources.detail.manage')}>
        <SettingsRow
          icon="edit"
          label={t('newsSources.edit')}
          onPress={() => navigation.navigate('EditNewsSource', { id })}
        />
        <SettingsRow
          danger
          icon="delete-outline"
          label={t('newsSources.detail.remove')}
          trailing={null}
          onPress={remove}
        />
      </SettingsSection>
    </ScrollBody>
  );
}

export function SourceScreen({ route }: ScreenProps<'NewsSource'>) {
  const { t } = useTranslation();
  const query = useSource(route.params.id);
  return (
    <Screen header={<Header title={t('newsSources.source')} />}>
      <QueryView query={query}>{(source) => <SourceDetail source={source} />}</QueryView>
    </Screen>
  );
}
