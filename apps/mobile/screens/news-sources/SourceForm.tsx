import { useMutation } from '@tanstack/react-query';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newsSourceFormSchema, newsSourceRoutes, type NewsSource } from '@investor-network/contract/news';
import { withParents } from '@investor-network/contract/vocabulary';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField, FormSwitch } from '@/components/form/controls';
import { ADDRESS_INPUT } from '@/components/form/presets';
import { revealFirstError } from '@/components/form/reveal-error';
import { Header } from '@/components/Header';
import { Footer, Screen, ScrollBody } from '@/components/Screen';
import { QueryView } from '@/components/states';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/navigation/routes';
import { call } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { FeedPreviewList } from './FeedPreviewList';
import { PUBLISHER_TIMEOUT, showChanged, useSource } from './queries';
import { TagChoices } from './TagChoices';
import { useSavingForm } from './use-saving-form';

const withoutAddressSchema = newsSourceFormSchema.partial({ url: true });

function SourceForm({ source }: { source?: NewsSource }) {
  const { t } = useTranslation();
  const hasAddress = source?.url !== null;
  const { form, control, submit, error, isSubmitting } = useSavingForm({
    schema: (hasAddress ? newsSourceFormSchema : withoutAddressSchema) as typeof withoutAddressSchema,
    defaultValues: {
      name: source?.name ?? '',
      url: hasAddress ? (source?.url ?? '') : undefined,
      hints: source?.hints ?? withParents({}),
      isMixed: source?.isMixed ?? true,
    },
    async save(values) {
      const saving = source
        ? call(newsSourceRoutes.change, { params: { id: source.id }, body: values })
        : call(newsSourceRoutes.add, { body: { ...values, url: values.url ?? '' } });
      showChanged(await saving);
      return t('newsSources.saved');
    },
  });
  const [url = '', isMixed] = useWatch({ control, name: ['url', 'isMixed'] });

  function refuseAddress(message: string) {
    form.setError('url', { message });
    revealFirstError();
  }
  const preview = useMutation({
    mutationFn: (address: string) =>
      call(newsSourceRoutes.preview, { query: { url: address }, timeout: PUBLISHER_TIMEOUT }),
    onSuccess({ url: feedUrl, name, listedAs }, address) {
      if (address !== form.getValues('url')) return;
      form.setValue('url', feedUrl, { shouldDirty: true });
      form.clearErrors('url');
      if (form.getValues('name').trim() === '') form.setValue('name', name, { shouldValidate: name !== '' });
      if (listedAs && feedUrl !== source?.url)
        refuseAddress(t('newsSources.preview.listed', { name: listedAs }));
    },
    onError: (failure) =>
      refuseAddress((failure instanceof ApiError && failure.fields.url) || failure.message),
  });
  const previewed = preview.data?.url === url ? preview.data : undefined;
  const needsPreview = hasAddress && url !== source?.url && !previewed;

  return (
    <>
      <ScrollBody>
        {hasAddress && (
          <FormField
            control={control}
            name="url"
            label={t('newsSources.form.url')}
            hint={t('newsSources.form.urlHint')}
            {...ADDRESS_INPUT}
          />
        )}
        <FormField control={control} name="name" label={t('newsSources.form.name')} />
        <FormSwitch
          control={control}
          name="isMixed"
          label={t('newsSources.form.mixed')}
          hint={t('newsSources.form.mixedHint')}
        />
        {previewed && <FeedPreviewList preview={previewed} isMixed={isMixed} />}
        <Text variant="note" tone="supporting">
          {t('newsSources.form.hints')}
        </Text>
        <Controller
          control={control}
          name="hints"
          render={({ field }) => <TagChoices value={field.value} onChange={field.onChange} />}
        />
      </ScrollBody>
      <Footer>
        <ErrorBanner error={error} onRetry={submit} />
        {needsPreview ? (
          <Button
            label={t('newsSources.preview.show')}
            busy={preview.isPending}
            onPress={() => preview.mutate(url)}
          />
        ) : (
          <Button label={t('common.save')} busy={isSubmitting} onPress={submit} />
        )}
        {/* A publisher may be down just now. */}
        {needsPreview && preview.isError && (
          <Button kind="quiet" label={t('newsSources.preview.skip')} busy={isSubmitting} onPress={submit} />
        )}
      </Footer>
    </>
  );
}

export function NewSourceScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('newsSources.add')} />}>
      <SourceForm />
    </Screen>
  );
}

export function EditSourceScreen({ route }: ScreenProps<'EditNewsSource'>) {
  const { t } = useTranslation();
  const query = useSource(route.params.id);
  return (
    <Screen header={<Header title={t('newsSources.edit')} />}>
      <QueryView query={query}>{(source) => <SourceForm source={source} />}</QueryView>
    </Screen>
  );
}
