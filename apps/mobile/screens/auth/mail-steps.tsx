import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { MAILED_CODE, mailRequestSchema } from '@investor-network/contract/auth';
import { Button } from '@/components/Button';
import { FormField } from '@/components/form/controls';
import { FormScreen } from '@/components/form/FormScreen';
import { emailInput } from '@/components/form/presets';
import { useApiForm } from '@/components/form/use-api-form';
import { Intro } from '@/components/Intro';
import { toast } from '@/components/toast';
import { typedEmail } from './requests';

type Purpose = 'magicLink' | 'reset';

interface AskForMailProps {
  words: Purpose;
  send: (email: string) => Promise<void>;
  onSent: (email: string) => void;
}

export function AskForMail({ words, send, onSent }: AskForMailProps) {
  const { t } = useTranslation();
  const request = useApiForm({
    schema: mailRequestSchema,
    defaultValues: { email: typedEmail.get() },
    async onSubmit({ email }) {
      await send(email);
      typedEmail.set(email);
      onSent(email);
    },
  });
  return (
    <FormScreen form={request} submitLabel={t(`account.${words}.send`)}>
      <Intro title={t(`account.${words}.title`)}>{t(`account.${words}.intro`)}</Intro>
      <FormField
        control={request.control}
        name="email"
        {...emailInput()}
        returnKeyType="send"
        onSubmitEditing={request.submit}
      />
    </FormScreen>
  );
}

export function MailSentIntro({ words, email }: { words: Purpose; email: string }) {
  const { t } = useTranslation();
  return (
    <Intro title={t('account.mail.sentTitle')}>
      {t(`account.${words}.sent`, { email, minutes: MAILED_CODE.minutes })}
    </Intro>
  );
}

export function ResendButton({ resend }: { resend: () => Promise<void> }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: resend,
    onSuccess: () => toast.success(t('account.mail.resent')),
    onError: toast.error,
  });
  return <Button kind="outline" label={t('account.mail.resend')} busy={isPending} onPress={() => mutate()} />;
}
