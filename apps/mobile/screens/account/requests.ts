import { t } from 'i18next';
import type { Me, ProfileChange } from '@investor-network/contract/members';
import { confirm } from '@/components/prompts';
import { api } from '@/services/api';
import { ME_KEY, queryClient } from '@/services/query-client';
import { forgetSignIn } from '@/services/session';

export async function changeProfile(change: ProfileChange) {
  const me = await api.patch<Me>('/me', change);
  // A read that began before the change would bring the old profile back.
  await queryClient.cancelQueries({ queryKey: ME_KEY });
  queryClient.setQueryData(ME_KEY, me);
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
