import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '@/components/rows';
import { useMe } from '@/context/me';
import { formatDay } from '@/services/dates';
import { DownloadRow } from './DownloadRow';

export function PrivacySettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestedAt = useMe().deletionRequestedAt;
  return (
    <>
      <DownloadRow />
      <SettingsRow
        danger={Boolean(requestedAt)}
        icon={requestedAt ? 'auto-delete' : 'delete-outline'}
        label={t(requestedAt ? 'privacy.deletion.pending' : 'privacy.deletion.title')}
        hint={requestedAt ? t('privacy.deletion.requestedOn', { day: formatDay(requestedAt) }) : undefined}
        onPress={() => navigation.navigate('Deletion')}
      />
    </>
  );
}
