import { t } from 'i18next';
import { use, useState } from 'react';
import { authRoutes, type MailProof } from '@investor-network/contract/auth';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { Intro } from '@/components/Intro';
import { Screen } from '@/components/Screen';
import { toast } from '@/components/toast';
import { MeContext } from '@/context/me';
import type { ScreenProps } from '@/navigation/routes';
import { callPublic } from '@/services/http';
import { CodeForm } from './CodeForm';
import { AskForMail, MailSentIntro, RedeemLink } from './mail-steps';
import { signInBy } from './requests';

const sendMail = (email: string) => callPublic(authRoutes.requestMagicLink, { body: { email } });

async function redeem(proof: MailProof) {
  const { earlierAccessEnded } = await signInBy(callPublic(authRoutes.redeemMagicLink, { body: proof }));
  if (earlierAccessEnded) toast.info(t('account.magicLink.earlierAccessEnded'));
}

export function MagicLinkScreen({ route, navigation }: ScreenProps<'MagicLink'>) {
  const me = use(MeContext);
  const [email, setEmail] = useState<string>();
  const [mayChangeAccount, setMayChangeAccount] = useState(false);
  const token = route.params?.token;

  // Somebody else's link must not move a member into another account unnoticed.
  if (token && me && !mayChangeAccount) {
    return (
      <Screen
        scroll
        header={<Header />}
        footer={<Button label={t('common.continue')} onPress={() => setMayChangeAccount(true)} />}
      >
        <Intro title={t('account.magicLink.switchTitle')}>
          {t('account.magicLink.switchIntro', { email: me.email })}
        </Intro>
      </Screen>
    );
  }
  if (token)
    return (
      <RedeemLink
        key={token}
        redeem={() => redeem({ token })}
        onGiveUp={() => navigation.setParams({ token: undefined })}
      />
    );
  if (!email) return <AskForMail words="magicLink" send={sendMail} onSent={setEmail} />;
  return (
    <CodeForm
      header={<Header onBack={() => setEmail(undefined)} />}
      submitLabel={t('account.signIn.action')}
      redeem={(code) => redeem({ email, code })}
      resend={() => sendMail(email)}
    >
      <MailSentIntro words="magicLink" email={email} />
    </CodeForm>
  );
}
