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
import { MailedLink } from './mailed-link';
import { signInBy } from './requests';

const sendMail = (email: string) => callPublic(authRoutes.requestPasswordReset, { body: { email } });

/** With the link's token, or else with the code that went to the address. */
function ChoosePassword({
  token,
  email,
  onRestart,
}: {
  token?: string;
  email: string;
  onRestart: () => void;
}) {
  const { t } = useTranslation();
  const reset = useApiForm({
    schema: resetPasswordSchema,
    defaultValues: token ? { token, password: '' } : { email, code: '', password: '' },
    async onSubmit(body) {
      await signInBy(callPublic(authRoutes.resetPassword, { body }));
      toast.success(t('account.changePassword.done'));
    },
  });
  return (
    <FormScreen
      form={reset}
      header={<Header onBack={token ? undefined : onRestart} />}
      submitLabel={t('account.reset.action')}
      otherAction={
        !token ? (
          <ResendButton resend={() => sendMail(email)} />
        ) : (
          <Button kind="outline" label={t('account.mail.newLink')} onPress={onRestart} />
        )
      }
    >
      {!token ? (
        <MailSentIntro words="reset" email={email} />
      ) : (
        <Intro title={t('account.reset.chooseTitle')}>{t('account.reset.chooseIntro', { email })}</Intro>
      )}
      {!token && <FormField control={reset.control} name="code" {...mailedCodeInput()} />}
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
  if (token)
    return (
      <MailedLink key={token} signsIn token={token} onGiveUp={restart}>
        {(owner) => <ChoosePassword token={token} email={owner} onRestart={restart} />}
      </MailedLink>
    );
  return email ? (
    <ChoosePassword email={email} onRestart={restart} />
  ) : (
    <AskForMail words="reset" send={sendMail} onSent={setEmail} />
  );
}
