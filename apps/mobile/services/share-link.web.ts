import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { toast } from '@/components/toast';

export async function shareLink(url: string) {
  if (await setStringAsync(url)) toast.success(t('common.linkCopied'));
  else toast.info(url);
}
