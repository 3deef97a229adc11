import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField } from '@/components/form/controls';
import { useApiForm } from '@/components/form/use-api-form';
import { Header } from '@/components/Header';
import { Intro } from '@/components/Intro';
import { Screen } from '@/components/Screen';
import { toast } from '@/components/toast';
import type { ScreenProps } from '@/navigation/routes';
import { useChatSession } from '@/services/chat/hooks';
import { recoverKeys, requestVerification } from '@/services/chat/keys';
import { ObstacleBanner } from './banners';

function PassphraseForm() {
  const { t } = useTranslation();
  const { control, submit, error, isSubmitting } = useApiForm({
    schema: z.object({ passphrase: z.string().min(1, t('chats.recovery.required')) }),
    defaultValues: { passphrase: '' },
    async onSubmit({ passphrase }) {
      await recoverKeys(passphrase);
      toast.success(t('chats.recovery.done'));
    },
  });
  return (
    <>
      <FormField
        control={control}
        name="passphrase"
        label={t('chats.passphrase.field')}
        password
        autoComplete="off"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} onRetry={submit} />
      <Button label={t('chats.recovery.action')} busy={isSubmitting} onPress={submit} />
    </>
  );
}

/** It closes once the keys are here, whichever way they came. */
export function RecoveryScreen({ navigation }: ScreenProps<'ChatRecovery'>) {
  const { t } = useTranslation();
  const { keys, hasPassphrase } = useChatSession();
  const asking = useMutation({ mutationFn: () => requestVerification() });
  const isOver = useIsFocused() && (keys === 'ready' || keys === 'needs-passphrase');
  useEffect(() => {
    if (isOver) navigation.goBack();
  }, [isOver, navigation]);

  const mayHavePassphrase = hasPassphrase || keys === 'unknown';
  return (
    <Screen scroll header={<Header />}>
      <Intro title={t('chats.recovery.title')}>
        {t(mayHavePassphrase ? 'chats.recovery.intro' : 'chats.recovery.withoutPassphrase')}
      </Intro>
      <ObstacleBanner inset />
      {mayHavePassphrase && <PassphraseForm />}
      <Button
        kind={mayHavePassphrase ? 'outline' : 'primary'}
        label={t('chats.recovery.verify')}
        busy={asking.isPending}
        onPress={() => asking.mutate()}
      />
      <ErrorBanner error={asking.error} />
      <Button
        kind="quiet"
        label={t(mayHavePassphrase ? 'chats.recovery.lost' : 'chats.recovery.noDevice')}
        onPress={() => navigation.navigate('ChatReset')}
      />
    </Screen>
  );
}
