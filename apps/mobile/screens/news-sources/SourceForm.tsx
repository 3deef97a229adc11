import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newsSourceFormSchema, type NewsSource } from '@investor-network/contract/news';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField, FormSwitch } from '@/components/form/controls';
import { ADDRESS_INPUT } from '@/components/form/presets';
import { useApiForm } from '@/components/form/use-api-form';
import { Header } from '@/components/Header';
import { Footer, Screen, ScrollBody } from '@/components/Screen';
import { QueryView } from '@/components/states';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { ScreenProps } from '@/navigation/routes';
import { api } from '@/services/api';
import { showChanged, sourcePath, useSource } from './queries';
import { TagChoices } from './TagChoices';

const withoutAddressSchema = newsSourceFormSchema.partial({ url: true });

function SourceForm({ source }: { source?: NewsSource }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const hasAddress = source?.url !== null;
  const { form, control, submit, error, isSubmitting } = useApiForm({
    schema: (hasAddress ? newsSourceFormSchema : withoutAddressSchema) as typeof withoutAddressSchema,
    defaultValues: {
      name: source?.name ?? '',
      url: hasAddress ? (source?.url ?? '') : undefined,
      hints: source?.hints ?? { industries: [], regions: [], topics: [] },
      isMixed: source?.isMixed ?? true,
    },
    async onSubmit(values) {
      const saving = source
        ? api.patch<NewsSource>(sourcePath(source.id), values)
        : api.post<NewsSource>('/news-sources', values);
      showChanged(await saving);
      toast.success(t('newsSources.saved'));
      setIsSaved(true);
    },
  });
  useDiscardGuard(form.formState.isDirty && !isSaved);
  // Leaves only once the guard above is off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <>
      <ScrollBody>
        <FormField control={control} name="name" label={t('newsSources.form.name')} />
        {hasAddress && (
          <FormField
            control={control}
            name="url"
            label={t('newsSources.form.url')}
            hint={t('newsSources.form.urlHint')}
            {...ADDRESS_INPUT}
          />
        )}
        <FormSwitch
          control={control}
          name="isMixed"
          label={t('newsSources.form.mixed')}
          hint={t('newsSources.form.mixedHint')}
        />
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
        <Button label={t('common.save')} busy={isSubmitting} onPress={submit} />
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
