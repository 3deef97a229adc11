import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { authRoutes, loginSchema } from '@investor-network/contract/auth';
import { space } from '@investor-network/design-tokens';
import { Button } from '@/components/Button';
import { FormField } from '@/components/form/controls';
import { FormScreen } from '@/components/form/FormScreen';
import { emailInput } from '@/components/form/presets';
import { useApiForm } from '@/components/form/use-api-form';
import { Intro } from '@/components/Intro';
import type { ScreenProps } from '@/navigation/routes';
import { callPublic } from '@/services/http';
import { signInBy, typedEmail } from './requests';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const login = useApiForm({
    schema: loginSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (body) => signInBy(callPublic(authRoutes.login, { body })),
  });
  const continueByMail = (screen: 'MagicLink' | 'ResetPassword') => {
    typedEmail.set(login.form.getValues('email'));
    navigation.navigate(screen);
  };

  return (
    <FormScreen
      form={login}
      submitLabel={t('account.signIn.action')}
      otherAction={
        <Button
          kind="outline"
          label={t('account.signIn.byMail')}
          onPress={() => continueByMail('MagicLink')}
        />
      }
    >
      <Intro title={t('account.signIn.title')} />
      <FormField
        control={login.control}
        name="email"
        {...emailInput()}
        returnKeyType="next"
        onSubmitEditing={() => login.form.setFocus('password')}
      />
      <FormField
        control={login.control}
        name="password"
        label={t('account.password')}
        password
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={login.submit}
      />
      <Button
        compact
        kind="quiet"
        label={t('account.signIn.forgot')}
        onPress={() => continueByMail('ResetPassword')}
        style={styles.forgot}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ forgot: { alignSelf: 'flex-start', margin: -space.sm } });
