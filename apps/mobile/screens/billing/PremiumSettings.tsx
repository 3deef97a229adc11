import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SettingsRow, SettingsSection } from '@/components/rows';
import { useMe } from '@/context/me';
import { formatDay } from '@/services/dates';
import { useRestore } from './use-restore';

export function PremiumSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPremium, premiumUntil } = useMe();
  const restore = useRestore();
  return (
    <SettingsSection title={t('billing.settings.title')}>
      <SettingsRow
        icon="workspace-premium"
        label={t(isPremium ? 'billing.premium.title' : 'billing.premium.go')}
        hint={
          isPremium && premiumUntil
            ? t('billing.premium.activeUntil', { day: formatDay(premiumUntil) })
            : t('billing.settings.free')
        }
        onPress={() => navigation.navigate('Premium')}
      />
      <SettingsRow
        icon="restore"
        label={t('billing.restore.action')}
        value={restore.isPending ? t('billing.restore.busy') : undefined}
        trailing={null}
        onPress={() => restore.isPending || restore.mutate()}
      />
    </SettingsSection>
  );
}
