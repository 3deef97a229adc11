import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import { authRoutes } from '@investor-network/contract/auth';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SwitchRow } from '@/components/rows';
import { closeSheet, openSheet, SheetBody } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { openPath } from '@/navigation/open';
import { call } from '@/services/api';
import { eraseMember } from '@/services/chat/erase';
import { findErasingRisk, type ErasingRisk } from '@/services/chat/erasing-risk';
import { forgetSignIn, signedInMemberId } from '@/services/session';

async function signOut(memberId: string, { keep }: { keep: boolean }) {
  // Signing out of this device must work offline too.
  await call(authRoutes.logout, { timeout: 5000 }).catch(() => {});
  closeSheet();
  await forgetSignIn();
  if (!keep) await eraseMember(memberId);
}

function setPassphrase() {
  closeSheet();
  openPath('/settings/chat/passphrase');
}

function SignOut({ memberId }: { memberId: string }) {
  const [keep, setKeep] = useState(false);
  const [found, setFound] = useState<ErasingRisk | null>(null);
  const risk = keep ? null : found;
  const leaving = useMutation({ mutationFn: () => signOut(memberId, { keep }) });
  const checking = useMutation({ mutationFn: () => findErasingRisk(memberId), onSuccess: setFound });
  const isBusy = checking.isPending || leaving.isPending;

  function goOn() {
    if (keep || risk) leaving.mutate();
    // This callback is dropped if the sheet was closed meanwhile.
    else checking.mutate(undefined, { onSuccess: (risk) => risk ?? leaving.mutate() });
  }

  return (
    <SheetBody
      footer={
        <>
          {risk === 'no-passphrase' && (
            <Button label={t('chats.passphrase.setTitle')} onPress={setPassphrase} />
          )}
          <Button
            kind={risk ? 'danger' : 'primary'}
            label={t(risk ? 'account.signOut.anyway' : 'account.signOut.action')}
            busy={isBusy}
            onPress={goOn}
          />
          <Button kind="outline" label={t('common.cancel')} onPress={closeSheet} />
        </>
      }
    >
      <Text tone="supporting">{t(keep ? 'account.signOut.kept' : 'account.signOut.message')}</Text>
      <SwitchRow
        label={t('account.signOut.keep')}
        hint={t('account.signOut.keepHint')}
        value={keep}
        disabled={isBusy}
        onChange={setKeep}
      />
      {risk && <Banner inset icon="warning-amber" message={t(`account.signOut.risk.${risk}`)} />}
      <ErrorBanner error={checking.error ?? leaving.error} />
    </SheetBody>
  );
}

export function askToSignOut() {
  const memberId = signedInMemberId.get();
  if (memberId) openSheet(t('account.signOut.title'), <SignOut memberId={memberId} />);
}
