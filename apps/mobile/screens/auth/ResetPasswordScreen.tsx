import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { authRoutes, resetPasswordSchema } from '@investor-network/contract/auth';
import { Button } from '@/components/Button';
import { FormField } from '@/components/form/controls';
import { FormScreen } from '@/components/form/FormScreen';
import { mailedCodeInput, newPasswordInput } from '@/components/form/presets';
import { useApiForm } from '@/components/form/use-api-form';
import { Header } from '@/components/Header';
import { Intro } from '@/components/Intro';
import { toast } from '@/components/toast';
import type { ScreenProps } from '@/navigation/routes';
import { callPublic } from '@/services/http';
import { AskForMail, MailSentIntro, ResendButton } from './mail-steps';
import { signInBy } from './requests';

const sendMail = (email: string) => callPublic(authRoutes.requestPasswordReset, { body: { email } });

/** With the link's token, or else with the address that the code went to. */
function ChoosePassword({
  token,
  email,
  onRestart,
}: {
  token?: string;
  email?: string;
  onRestart: () => void;
}) {
  const { t } = useTranslation();
  const reset = useApiForm({
    schema: resetPasswordSchema,
    defaultValues: email ? { email, code: '', password: '' } : { token, password: '' },
    async onSubmit(body) {
      await signInBy(callPublic(authRoutes.resetPassword, { body }));
      toast.success(t('account.changePassword.done'));
    },
  });
  return (
    <FormScreen
      form={reset}
      header={<Header onBack={email ? onRestart : undefined} />}
      submitLabel={t('account.reset.action')}
      otherAction={
        email ? (
          <ResendButton resend={() => sendMail(email)} />
        ) : (
          <Button kind="outline" label={t('account.mail.newLink')} onPress={onRestart} />
        )
      }
    >
      {email ? (
        <MailSentIntro words="reset" email={email} />
      ) : (
        <Intro title={t('account.reset.chooseTitle')} />
      )}
      {email && <FormField control={reset.control} name="code" {...mailedCodeInput()} />}
      <FormField
        control={reset.control}
        name="password"
        {...newPasswordInput()}
        onSubmitEditing={reset.submit}
      />
    </FormScreen>
  );
}

export function ResetPasswordScreen({ route, navigation }: ScreenProps<'ResetPassword'>) {
  const [email, setEmail] = useState<string>();
  const token = route.params?.token;
  const restart = () => {
    setEmail(undefined);
    navigation.setParams({ token: undefined });
  };
  if (token) return <ChoosePassword key={token} token={token} onRestart={restart} />;
  return email ? (
    <ChoosePassword email={email} onRestart={restart} />
  ) : (
    <AskForMail words="reset" send={sendMail} onSent={setEmail} />
  );
}
