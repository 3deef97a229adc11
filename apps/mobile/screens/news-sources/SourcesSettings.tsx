import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SettingsRow, SettingsSection } from '@/components/rows';
import { useMe } from '@/context/me';

export function SourcesSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useMe().isModerator) return null;
  return (
    <SettingsSection title={t('newsSources.section')}>
      <SettingsRow
        icon="rss-feed"
        label={t('newsSources.title')}
        hint={t('newsSources.hint')}
        onPress={() => navigation.navigate('NewsSources')}
      />
    </SettingsSection>
  );
}
