import { t } from 'i18next';
import { remotePeopleRoutes } from '@investor-network/contract/federation';
import type { RemoteActor } from '@investor-network/contract/posts';
import { confirm, type MenuItem } from '@/components/prompts';
import { refreshAfterBlockChange } from '@/components/safety';
import { toast } from '@/components/toast';
import { call } from '@/services/api';

export function askToBlockPerson({ handle: name, url }: RemoteActor, onBlocked?: () => void) {
  confirm({
    title: t('common.safety.blockTitle', { name }),
    message: t('federation.people.blockMessage'),
    confirmLabel: t('common.safety.block'),
    danger: true,
    async onConfirm() {
      await call(remotePeopleRoutes.block, { body: { url } });
      toast.success(t('common.safety.blocked', { name }));
      onBlocked?.();
      void refreshAfterBlockChange();
    },
  });
}

export const blockPersonItem = (person: RemoteActor, onBlocked?: () => void): MenuItem => ({
  label: t('common.safety.blockNamed', { name: person.handle }),
  icon: 'block',
  danger: true,
  onPress: () => askToBlockPerson(person, onBlocked),
});
