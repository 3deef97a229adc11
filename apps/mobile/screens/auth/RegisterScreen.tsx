import { useTranslation } from 'react-i18next';
import { authRoutes, registerSchema } from '@investor-network/contract/auth';
import { Button } from '@/components/Button';
import { FormField } from '@/components/form/controls';
import { FormScreen } from '@/components/form/FormScreen';
import { emailInput, newPasswordInput } from '@/components/form/presets';
import { useApiForm } from '@/components/form/use-api-form';
import { Intro } from '@/components/Intro';
import { LegalLinks } from '@/components/LegalLinks';
import type { ScreenProps } from '@/navigation/routes';
import { callPublic } from '@/services/http';
import { signInBy } from './requests';

export function RegisterScreen({ navigation }: ScreenProps<'Register'>) {
  const { t } = useTranslation();
  const registration = useApiForm({
    schema: registerSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (body) => signInBy(callPublic(authRoutes.register, { body })),
  });
  const { control, form, submit } = registration;

  return (
    <FormScreen
      form={registration}
      submitLabel={t('account.register.action')}
      otherAction={
        <Button
          kind="quiet"
          label={t('account.register.haveAccount')}
          onPress={() => navigation.replace('SignIn')}
        />
      }
    >
      <Intro title={t('account.register.title')}>{t('account.register.intro')}</Intro>
      <FormField
        control={control}
        name="email"
        {...emailInput()}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        {...newPasswordInput()}
        label={t('account.password')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <LegalLinks note={t('privacy.accepting')} />
    </FormScreen>
  );
}
