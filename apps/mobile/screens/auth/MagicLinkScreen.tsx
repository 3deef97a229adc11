import { t } from 'i18next';
import { useState } from 'react';
import { authRoutes, type MailProof } from '@investor-network/contract/auth';
import { Header } from '@/components/Header';
import { Intro } from '@/components/Intro';
import { toast } from '@/components/toast';
import type { ScreenProps } from '@/navigation/routes';
import { callPublic } from '@/services/http';
import { CodeForm } from './CodeForm';
import { AskForMail, MailSentIntro } from './mail-steps';
import { MailedLink, RedeemLink } from './mailed-link';
import { signInBy } from './requests';

const sendMail = (email: string) => callPublic(authRoutes.requestMagicLink, { body: { email } });

async function redeem(proof: MailProof) {
  const { earlierAccessEnded } = await signInBy(callPublic(authRoutes.redeemMagicLink, { body: proof }));
  if (earlierAccessEnded) toast.info(t('account.magicLink.earlierAccessEnded'));
}

export function MagicLinkScreen({ route, navigation }: ScreenProps<'MagicLink'>) {
  const [email, setEmail] = useState<string>();
  const token = route.params?.token;

  if (token)
    return (
      <MailedLink
        key={token}
        signsIn
        token={token}
        onGiveUp={() => navigation.setParams({ token: undefined })}
      >
        {(owner) => (
          <RedeemLink label={t('account.signIn.action')} redeem={() => redeem({ token })}>
            <Intro title={t('account.magicLink.linkTitle')}>
              {t('account.magicLink.linkIntro', { email: owner })}
            </Intro>
          </RedeemLink>
        )}
      </MailedLink>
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
