import { t } from 'i18next';
import type { Me, ProfileChange } from '@investor-network/contract/members';
import { confirm } from '@/components/prompts';
import { adoptMe } from '@/context/me';
import { api } from '@/services/api';
import { forgetSignIn } from '@/services/session';

export async function changeProfile(change: ProfileChange) {
  await adoptMe(await api.patch<Me>('/me', change));
}

export function askToSignOut() {
  confirm({
    title: t('account.signOut.title'),
    message: t('account.signOut.message'),
    confirmLabel: t('account.signOut.action'),
    async onConfirm() {
      // Signing out of this device must work offline too.
      await api.post('/auth/logout', undefined, { timeout: 5000 }).catch(() => {});
      await forgetSignIn();
    },
  });
}
