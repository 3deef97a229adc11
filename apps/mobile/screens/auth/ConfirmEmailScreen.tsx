import { useTranslation } from 'react-i18next';
import { authRoutes, type MailProof } from '@investor-network/contract/auth';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { Intro } from '@/components/Intro';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';
import { toast } from '@/components/toast';
import { refreshMe, useMe } from '@/context/me';
import type { ScreenProps } from '@/navigation/routes';
import { call } from '@/services/api';
import { CodeForm } from './CodeForm';
import { MailedLink, RedeemLink } from './mailed-link';

export function ConfirmEmailScreen({ route, navigation }: ScreenProps<'ConfirmEmail'>) {
  const { t } = useTranslation();
  const { email, needsEmailConfirmation } = useMe();
  const token = route.params?.token;

  async function redeem(proof: MailProof) {
    await call(authRoutes.confirm, { body: proof });
    toast.success(t('account.confirm.done'));
    navigation.goBack();
    await refreshMe();
  }

  if (token)
    return (
      <MailedLink key={token} token={token} onGiveUp={() => navigation.setParams({ token: undefined })}>
        {(owner) => (
          <RedeemLink label={t('account.confirm.action')} redeem={() => redeem({ token })}>
            <Intro title={t('account.confirm.title')}>
              {t('account.confirm.linkIntro', { email: owner })}
            </Intro>
          </RedeemLink>
        )}
      </MailedLink>
    );
  if (!needsEmailConfirmation) {
    return (
      <Screen
        scroll
        header={<Header />}
        footer={<Button label={t('common.continue')} onPress={() => navigation.goBack()} />}
      >
        <EmptyState icon="mark-email-read" title={t('account.confirm.done')} />
      </Screen>
    );
  }
  return (
    <CodeForm
      submitLabel={t('account.confirm.action')}
      redeem={(code) => redeem({ email, code })}
      resend={() => call(authRoutes.requestConfirmation)}
    >
      <Intro title={t('account.confirm.title')}>{t('account.confirm.intro', { email })}</Intro>
    </CodeForm>
  );
}
