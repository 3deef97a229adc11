import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AD_LIMITS, adFormSchema, adRoutes, type Ad } from '@investor-network/contract/ads';
import { IconButton } from '@/components/Button';
import { FormField, FormSwitch } from '@/components/form/controls';
import { FormScreen } from '@/components/form/FormScreen';
import { ADDRESS_INPUT } from '@/components/form/presets';
import { useApiForm } from '@/components/form/use-api-form';
import { Header } from '@/components/Header';
import { confirm } from '@/components/prompts';
import { Screen } from '@/components/Screen';
import { QueryView } from '@/components/states';
import { SectionLabel } from '@/components/Text';
import { toast } from '@/components/toast';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { ScreenProps } from '@/navigation/routes';
import { call } from '@/services/api';
import { AdCard, hostOf } from './AdRow';
import { refreshAds } from './queries';

function AdForm({ ad }: { ad?: Ad }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [clientId] = useState(randomUUID);
  const [isDone, setIsDone] = useState(false);
  async function finish(request: Promise<unknown>) {
    await request;
    await refreshAds();
    setIsDone(true);
  }

  const sending = useApiForm({
    schema: adFormSchema,
    defaultValues: { advertiser: '', headline: '', text: '', url: '', isRunning: true, ...ad },
    async onSubmit(values) {
      await finish(
        ad
          ? call(adRoutes.update, { params: ad, body: values })
          : call(adRoutes.create, { body: { ...values, clientId } }),
      );
      toast.success(t('ads.saved'));
    },
  });
  const { form, control } = sending;
  const { advertiser = '', headline = '', text = '', url = '' } = useWatch({ control });

  useDiscardGuard(form.formState.isDirty && !isDone);
  // Leaves only once the guard above is off.
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  const askToDelete = ({ id }: Ad) =>
    confirm({
      title: t('ads.deleteTitle'),
      message: t('ads.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
      onConfirm: () => finish(call(adRoutes.delete, { params: { id } })),
    });

  return (
    <FormScreen
      form={sending}
      submitLabel={t('common.save')}
      header={
        <Header
          title={t(ad ? 'ads.edit' : 'ads.add')}
          actions={
            ad && <IconButton icon="delete-outline" label={t('ads.delete')} onPress={() => askToDelete(ad)} />
          }
        />
      }
    >
      {(['advertiser', 'headline', 'text'] as const).map((name) => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={t(`ads.form.${name}`)}
          limit={AD_LIMITS[name].max}
          multiline={name === 'text'}
        />
      ))}
      <FormField control={control} name="url" label={t('ads.form.url')} {...ADDRESS_INPUT} />
      <FormSwitch
        control={control}
        name="isRunning"
        label={t('ads.form.running')}
        hint={t('ads.form.runningHint')}
      />
      {headline !== '' && (
        <>
          <SectionLabel>{t('ads.form.preview')}</SectionLabel>
          <AdCard ad={{ advertiser, headline, text }} destination={hostOf(url.trim())} />
        </>
      )}
    </FormScreen>
  );
}

export const NewAdScreen = () => <AdForm />;

export function EditAdScreen({ route: { params } }: ScreenProps<'EditAd'>) {
  const { t } = useTranslation();
  // Read afresh each time: the form takes its values only once.
  const query = useQuery({
    queryKey: ['ad', params.id],
    queryFn: ({ signal }) => call(adRoutes.find, { params, signal }),
    gcTime: 0,
  });
  if (query.data) return <AdForm key={params.id} ad={query.data} />;
  return (
    <Screen header={<Header title={t('ads.edit')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
