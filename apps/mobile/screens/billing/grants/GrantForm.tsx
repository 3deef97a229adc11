import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { productIdSchema } from '@investor-network/contract/billing';
import { GRANT_REFERENCE_LENGTH, grantRoutes, newGrantSchema } from '@investor-network/contract/grants';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField, FormSingleChoice } from '@/components/form/controls';
import { emailInput } from '@/components/form/presets';
import { useApiForm } from '@/components/form/use-api-form';
import { closeSheet, SheetBody } from '@/components/Sheet';
import { toast } from '@/components/toast';
import { call } from '@/services/api';
import { refreshGrants } from '../queries';

export function GrantForm() {
  const { t } = useTranslation();
  // One key for every try, so that a lost answer cannot lead to a second grant.
  const [key] = useState(randomUUID);
  const { control, submit, error, isSubmitting } = useApiForm({
    schema: newGrantSchema,
    defaultValues: { email: '', productId: 'listing', reference: '' },
    async onSubmit(grant) {
      await call(grantRoutes.grant, { body: { ...grant, key } });
      closeSheet();
      toast.success(t('billing.grants.done', { email: grant.email }));
      await refreshGrants();
    },
  });
  return (
    <SheetBody
      footer={
        <>
          <ErrorBanner error={error} onRetry={submit} />
          <Button label={t('billing.grants.grant')} busy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormField
        control={control}
        name="email"
        {...emailInput()}
        label={t('billing.grants.email')}
        autoComplete="off"
      />
      <FormSingleChoice
        control={control}
        name="productId"
        label={t('billing.grants.what')}
        options={productIdSchema.options.map((value) => ({
          value,
          label: t(`billing.grants.products.${value}`),
        }))}
      />
      <FormField
        control={control}
        name="reference"
        label={t('billing.grants.reference')}
        hint={t('billing.grants.referenceHint')}
        limit={GRANT_REFERENCE_LENGTH}
      />
    </SheetBody>
  );
}
