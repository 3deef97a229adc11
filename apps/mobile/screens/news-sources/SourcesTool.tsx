import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '@/components/rows';

export function SourcesTool() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsRow
      icon="rss-feed"
      label={t('newsSources.title')}
      hint={t('newsSources.hint')}
      onPress={() => navigation.navigate('NewsSources')}
    />
  );
}
