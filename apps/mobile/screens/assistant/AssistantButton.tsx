import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button';
import { openPath } from '@/navigation/open';

export function AssistantButton() {
  const { t } = useTranslation();
  return (
    <IconButton icon="auto-awesome" label={t('assistant.title')} onPress={() => openPath('/assistant')} />
  );
}
