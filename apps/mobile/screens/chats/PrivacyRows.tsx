import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '@/components/rows';
import { useChatSummary } from './queries';

export function PrivacyRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const federates = useChatSummary()?.federates;
  return (
    <>
      {federates && (
        <SettingsRow
          icon="block"
          label={t('chats.blocks.title')}
          onPress={() => navigation.navigate('ChatBlocks')}
        />
      )}
      <SettingsRow icon="key" label={t('chats.keys.row')} onPress={() => navigation.navigate('ChatKeys')} />
    </>
  );
}
