import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { criteriaSchema, investorRoutes, type Criteria } from '@investor-network/contract/investors';
import { STAGES, stageSchema } from '@investor-network/contract/vocabulary';
import { AmountField } from '@/components/form/AmountField';
import { FormMultipleChoice } from '@/components/form/controls';
import { FormScreen } from '@/components/form/FormScreen';
import { useApiForm } from '@/components/form/use-api-form';
import { Header } from '@/components/Header';
import { Point } from '@/components/Point';
import { Screen } from '@/components/Screen';
import { ErrorState, SkeletonRows } from '@/components/states';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { optionsOf } from '@/i18n/vocabulary';
import { NoticeSwitch } from '@/screens/notices/NoticeSwitch';
import { refreshProjects } from '@/screens/projects/queries';
import { call } from '@/services/api';
import { homeCurrency } from '@/services/home-currency';
import { queryClient } from '@/services/query-client';
import { criteriaQuery } from './queries';
import { readAmount, typedAmount } from './typed-amount';

const CHEQUES = ['chequeMin', 'chequeMax'] as const;

const formSchema = z
  .object({
    stages: z.array(stageSchema),
    chequeMin: z.string(),
    chequeMax: z.string(),
    currency: z.string(),
  })
  .transform((form, context): z.input<typeof criteriaSchema> => {
    const [chequeMin, chequeMax] = CHEQUES.map((name) =>
      readAmount(form[name], form.currency, name, context),
    );
    return { ...form, chequeMin, chequeMax };
  })
  .pipe(criteriaSchema);

function CriteriaForm({ stored }: { stored: Criteria | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const hasCheque = Boolean(stored?.chequeMin ?? stored?.chequeMax);
  const form = useApiForm({
    schema: formSchema,
    defaultValues: {
      stages: stored?.stages ?? [],
      chequeMin: typedAmount(stored?.chequeMin),
      chequeMax: typedAmount(stored?.chequeMax),
      currency: stored && hasCheque ? stored.currency : homeCurrency(),
    },
    async onSubmit(body) {
      const criteria = await call(investorRoutes.saveCriteria, { body });
      queryClient.setQueryData(criteriaQuery.queryKey, { criteria });
      void refreshProjects();
      toast.success(t('investors.criteria.saved'));
      setIsSaved(true);
    },
  });
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });
  const setCurrency = (code: string) => form.form.setValue('currency', code, { shouldDirty: true });

  useDiscardGuard(form.form.formState.isDirty && !isSaved);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      header={<Header title={t('investors.criteria.title')} />}
    >
      <Text tone="supporting">{t('investors.criteria.intro')}</Text>
      <FormMultipleChoice
        control={control}
        name="stages"
        label={t('investors.criteria.stages')}
        hint={t('investors.criteria.stagesHint')}
        options={optionsOf('stage', STAGES)}
      />
      {CHEQUES.map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <AmountField
              label={t(`investors.criteria.${name}`)}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
              currency={currency}
              onChangeCurrency={name === 'chequeMin' ? setCurrency : undefined}
            />
          )}
        />
      ))}
      <NoticeSwitch
        topic="fit"
        label={t('investors.criteria.notices')}
        hint={t('investors.criteria.noticesHint')}
      />
      <Point icon="lock-outline">{t('investors.criteria.privacy')}</Point>
    </FormScreen>
  );
}

export function CriteriaScreen() {
  const { t } = useTranslation();
  // The form starts from a fresh answer, or it would write back what another device has changed.
  const { data, error, isFetchedAfterMount, refetch } = useQuery(criteriaQuery);
  if (data && isFetchedAfterMount) return <CriteriaForm stored={data.criteria} />;
  return (
    <Screen header={<Header title={t('investors.criteria.title')} />}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows count={2} />}
    </Screen>
  );
}
