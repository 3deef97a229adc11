import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { refreshAfterBlockChange } from './safety';
import { toast } from './toast';

export function UnblockButton({ name, unblock }: { name: string; unblock: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const unblocking = useMutation({
    mutationFn: unblock,
    onSuccess() {
      toast.success(t('account.blocked.done', { name }));
      return refreshAfterBlockChange();
    },
    onError: toast.error,
  });
  return (
    <Button
      compact
      kind="outline"
      label={t('account.blocked.unblock')}
      aria-label={t('account.blocked.unblockNamed', { name })}
      busy={unblocking.isPending}
      onPress={() => unblocking.mutate()}
    />
  );
}
