import { t } from 'i18next';

const KILOBYTE = 1024;

export function formatSize(bytes: number) {
  const kilobytes = Math.ceil(bytes / KILOBYTE);
  if (kilobytes < KILOBYTE) return t('chats.files.kilobytes', { size: kilobytes });
  return t('chats.files.megabytes', { size: Math.round((10 * kilobytes) / KILOBYTE) / 10 });
}
