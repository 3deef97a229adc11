import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { accountRoutes } from '@investor-network/contract/account';
import { SettingsRow } from '@/components/rows';
import { toast } from '@/components/toast';
import { call } from '@/services/api';
import { saveFile } from '@/services/save-file';

export function DownloadRow() {
  const { t } = useTranslation();
  const download = useMutation({
    mutationFn: async () =>
      saveFile(
        'my-data.json',
        JSON.stringify(await call(accountRoutes.download), null, 2),
        'application/json',
      ),
    onError: (error) => toast.error(error),
  });
  return (
    <SettingsRow
      icon="file-download"
      label={t('privacy.download')}
      value={download.isPending ? t('privacy.gathering') : undefined}
      trailing={null}
      onPress={() => download.isPending || download.mutate()}
    />
  );
}
