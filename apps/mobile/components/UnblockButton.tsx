import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '@/services/api';
import { Button } from './Button';
import { refreshAfterBlockChange } from './safety';
import { toast } from './toast';

/** `path` is the block's own, in the API. */
export function UnblockButton({ name, path }: { name: string; path: string }) {
  const { t } = useTranslation();
  const unblock = useMutation({
    mutationFn: () => api.delete(path),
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
      busy={unblock.isPending}
      onPress={() => unblock.mutate()}
    />
  );
}
