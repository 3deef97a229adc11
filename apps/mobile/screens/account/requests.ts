import { t } from 'i18next';
import { authRoutes } from '@investor-network/contract/auth';
import { memberRoutes, type ProfileChange } from '@investor-network/contract/members';
import { confirm } from '@/components/prompts';
import { adoptMe } from '@/context/me';
import { call } from '@/services/api';
import { forgetSignIn } from '@/services/session';

export async function changeProfile(change: ProfileChange) {
  await adoptMe(await call(memberRoutes.changeProfile, { body: change }));
}

export function askToSignOut() {
  confirm({
    title: t('account.signOut.title'),
    message: t('account.signOut.message'),
    confirmLabel: t('account.signOut.action'),
    async onConfirm() {
      // Signing out of this device must work offline too.
      await call(authRoutes.logout, { timeout: 5000 }).catch(() => {});
      await forgetSignIn();
    },
  });
}
