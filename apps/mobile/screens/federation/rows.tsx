import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '@/components/rows';
import { useMe } from '@/context/me';

export function FederationRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="public"
      label={t('federation.title')}
      hint={useMe().fediHandle ?? t('federation.notPublic')}
      onPress={() => navigation.navigate('Federation')}
    />
  );
}

export function BlockedServersRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="public-off"
      label={t('federation.servers.title')}
      hint={t('federation.servers.hint')}
      onPress={() => navigation.navigate('BlockedServers')}
    />
  );
}
