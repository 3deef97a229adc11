import { useMutation } from '@tanstack/react-query';
import { addHours } from 'date-fns/addHours';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { accountRoutes, DELETION_WAIT_DAYS } from '@investor-network/contract/account';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { Point } from '@/components/Point';
import { confirm } from '@/components/prompts';
import { SwitchRow } from '@/components/rows';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { adoptMe, useMe } from '@/context/me';
import { call } from '@/services/api';
import { formatDay } from '@/services/dates';
import { DownloadRow } from './DownloadRow';

const days = DELETION_WAIT_DAYS;

function Consequences() {
  const { t } = useTranslation();
  const { isPremium } = useMe();
  return (
    <>
      <View style={layout.stack}>
        <Point icon="visibility-off">{t('privacy.deletion.hidden', { days })}</Point>
        <Point icon="delete-outline">{t('privacy.deletion.goes')}</Point>
        {!isPremium && <Point icon="info-outline">{t('privacy.deletion.subscription')}</Point>}
      </View>
      {isPremium && <Banner inset message={t('privacy.deletion.subscription')} />}
    </>
  );
}

function Request() {
  const { t } = useTranslation();
  const [erasePosts, setErasePosts] = useState(false);
  const ask = () =>
    confirm({
      title: t('privacy.deletion.question'),
      message: t('privacy.deletion.hidden', { days }),
      confirmLabel: t('privacy.deletion.confirm'),
      danger: true,
      onConfirm: async () =>
        adoptMe(await call(accountRoutes.requestDeletion, { query: { erasePosts: String(erasePosts) } })),
    });
  return (
    <Screen
      scroll
      header={<Header title={t('privacy.deletion.title')} />}
      footer={<Button kind="danger" label={t('privacy.deletion.request')} onPress={ask} />}
    >
      <Consequences />
      <View>
        <SwitchRow
          icon="forum"
          label={t('privacy.deletion.erasePosts')}
          hint={t('privacy.deletion.erasePostsHint')}
          value={erasePosts}
          onChange={setErasePosts}
        />
        <DownloadRow />
      </View>
    </Screen>
  );
}

function Pending({ requestedAt }: { requestedAt: string }) {
  const { t } = useTranslation();
  const cancel = useMutation({
    mutationFn: async () => adoptMe(await call(accountRoutes.cancelDeletion)),
    onSuccess: () => toast.success(t('privacy.deletion.cancelled')),
  });
  const deletedAt = addHours(requestedAt, 24 * days).toISOString();
  const footer = (
    <>
      <ErrorBanner error={cancel.error} />
      <Button label={t('privacy.deletion.cancel')} busy={cancel.isPending} onPress={() => cancel.mutate()} />
    </>
  );
  return (
    <Screen scroll header={<Header title={t('privacy.deletion.title')} />} footer={footer}>
      <View role="status" style={layout.panel}>
        <Text variant="headline" tone="danger" heading={2}>
          {t('privacy.deletion.pending')}
        </Text>
        <Text tone="supporting">
          {t('privacy.deletion.dates', { requested: formatDay(requestedAt), deleted: formatDay(deletedAt) })}
        </Text>
      </View>
      <Consequences />
      <DownloadRow />
    </Screen>
  );
}

export function DeletionScreen() {
  const requestedAt = useMe().deletionRequestedAt;
  return requestedAt ? <Pending requestedAt={requestedAt} /> : <Request />;
}
