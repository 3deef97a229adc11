import { useMutation, useQuery } from '@tanstack/react-query';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { authRoutes } from '@investor-network/contract/auth';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { Header } from '@/components/Header';
import { Intro } from '@/components/Intro';
import { Screen } from '@/components/Screen';
import { EmptyState, ErrorState, Spinner } from '@/components/states';
import { MeContext } from '@/context/me';
import { navigationRef } from '@/navigation/open';
import { hasStatus } from '@/services/api-error';
import { callPublic } from '@/services/http';

interface MailedLinkProps {
  token: string;
  /** Using the link signs in to its account, so a member of another account is asked first. */
  signsIn?: boolean;
  onGiveUp: () => void;
  /** What to offer for a link that still works, given the address that it was sent to. */
  children: (email: string) => ReactNode;
}

/** Opening a link only asks whose it is. Mail scanners open links and run their scripts, so using it takes a press. */
export function MailedLink({ token, signsIn, onGiveUp, children }: MailedLinkProps) {
  const { t } = useTranslation();
  const current = use(MeContext)?.email;
  const [maySwitch, setMaySwitch] = useState(false);
  const { data, error, refetch } = useQuery({
    queryKey: ['mailed-link', token],
    queryFn: ({ signal }) => callPublic(authRoutes.inspectLink, { body: { token }, signal }),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (!data) {
    return (
      <Screen header={<Header />}>
        {hasStatus(error, 400) ? (
          <EmptyState icon="link-off" tone="danger" title={t('account.mail.badLink')} message={error.message}>
            <Button compact label={t('account.mail.newLink')} onPress={onGiveUp} />
          </EmptyState>
        ) : error ? (
          <ErrorState error={error} onRetry={() => void refetch()} />
        ) : (
          <Spinner />
        )}
      </Screen>
    );
  }
  if (!signsIn || !current || current === data.email || maySwitch) return children(data.email);
  const choices = (
    <>
      <Button label={t('account.mail.switch')} onPress={() => setMaySwitch(true)} />
      <Button kind="outline" label={t('account.mail.stay')} onPress={() => navigationRef.goBack()} />
    </>
  );
  return (
    <Screen scroll header={<Header />} footer={choices}>
      <Intro title={t('account.mail.switchTitle')}>
        {t('account.mail.switchIntro', { current, ...data })}
      </Intro>
    </Screen>
  );
}

interface RedeemProps {
  label: string;
  /** Leaves the screen when it succeeds. */
  redeem: () => Promise<unknown>;
  children: ReactNode;
}

/** An intro and the button that uses the link. */
export function RedeemLink({ label, redeem, children }: RedeemProps) {
  const { mutate, error, isPending } = useMutation({ mutationFn: redeem });
  return (
    <FormScreen form={{ submit: () => mutate(), error, isSubmitting: isPending }} submitLabel={label}>
      {children}
    </FormScreen>
  );
}
