import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newPublicProfileSchema, type FederationStatus } from '@investor-network/contract/federation';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField } from '@/components/form/controls';
import { useApiForm } from '@/components/form/use-api-form';
import { openPublicProfile } from './queries';

export function HandleForm({ status, onOpened }: { status: FederationStatus; onOpened?: () => void }) {
  const { t } = useTranslation();
  const { control, submit, error, isSubmitting } = useApiForm({
    schema: newPublicProfileSchema,
    defaultValues: { handle: status.suggestedHandle ?? '' },
    onSubmit: (form) => openPublicProfile(form).then(onOpened),
  });
  const handle = useWatch({ control, name: 'handle' }).trim().toLowerCase();
  return (
    <>
      <FormField
        control={control}
        name="handle"
        label={t('federation.handle')}
        hint={t('federation.handleHint', { handle, server: status.server })}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ErrorBanner error={error} />
      <Button label={t('federation.open')} busy={isSubmitting} onPress={submit} />
    </>
  );
}
