import { useTranslation } from 'react-i18next';
import { authRoutes, changePasswordSchema } from '@investor-network/contract/auth';
import { FormField } from '@/components/form/controls';
import { FormScreen } from '@/components/form/FormScreen';
import { newPasswordInput } from '@/components/form/presets';
import { useApiForm } from '@/components/form/use-api-form';
import { Header } from '@/components/Header';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { refreshMe, useMe } from '@/context/me';
import type { ScreenProps } from '@/navigation/routes';
import { callWithToken } from '@/services/http';
import { exchangeTokens } from '@/services/session';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { hasPassword } = useMe();
  const change = useApiForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: hasPassword ? '' : undefined, newPassword: '' },
    async onSubmit(body) {
      await exchangeTokens((token) => callWithToken(token, authRoutes.changePassword, { body }));
      toast.success(t('account.changePassword.done'));
      navigation.goBack();
      await refreshMe();
    },
  });
  const title = t(hasPassword ? 'account.changePassword.title' : 'account.changePassword.setTitle');

  return (
    <FormScreen
      form={change}
      header={<Header title={title} />}
      submitLabel={t('account.changePassword.action')}
    >
      <Text tone="supporting">{t('account.changePassword.intro')}</Text>
      {hasPassword && (
        <FormField
          control={change.control}
          name="currentPassword"
          label={t('account.changePassword.current')}
          password
          autoComplete="current-password"
        />
      )}
      <FormField
        control={change.control}
        name="newPassword"
        {...newPasswordInput()}
        onSubmitEditing={change.submit}
      />
    </FormScreen>
  );
}
