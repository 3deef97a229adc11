import { use } from 'react';
import { useTranslation } from 'react-i18next';
import type { MailProof } from '@investor-network/contract/auth';
import { Header } from '@/components/Header';
import { Intro } from '@/components/Intro';
import { Screen } from '@/components/Screen';
import { toast } from '@/components/toast';
import { MeContext, refreshMe } from '@/context/me';
import type { ScreenProps } from '@/navigation/routes';
import { api } from '@/services/api';
import { CodeForm } from './CodeForm';
import { RedeemLink } from './mail-steps';

export function ConfirmEmailScreen({ route, navigation }: ScreenProps<'ConfirmEmail'>) {
  const { t } = useTranslation();
  const me = use(MeContext);
  const token = route.params?.token;

  async function redeem(proof: MailProof) {
    await api.post('/auth/confirmation/redeem', proof);
    toast.success(t('account.confirm.done'));
    navigation.goBack();
    await refreshMe();
  }

  if (token)
    return (
      <RedeemLink
        key={token}
        redeem={() => redeem({ token })}
        onGiveUp={() => navigation.setParams({ token: undefined })}
      />
    );
  if (!me?.needsEmailConfirmation) {
    return (
      <Screen scroll header={<Header />}>
        {me ? (
          <Intro title={t('account.confirm.done')} />
        ) : (
          <Intro title={t('account.confirm.title')}>{t('account.confirm.noLink')}</Intro>
        )}
      </Screen>
    );
  }
  const { email } = me;
  return (
    <CodeForm
      submitLabel={t('account.confirm.action')}
      redeem={(code) => redeem({ email, code })}
      resend={() => api.post('/auth/confirmation')}
    >
      <Intro title={t('account.confirm.title')}>{t('account.confirm.intro', { email })}</Intro>
    </CodeForm>
  );
}
