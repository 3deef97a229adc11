import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { obstacleOf, restartEngine } from '@/services/chat/engine-link';
import { useChatSession } from '@/services/chat/hooks';

/** Why encryption is not running, as in a second browser tab. */
export function ObstacleBanner({ inset }: { inset?: boolean }) {
  const { t } = useTranslation();
  const { status } = useChatSession();
  const obstacle = obstacleOf(status);
  if (!obstacle) return null;
  const action = status === 'failed' ? { label: t('common.retry'), onPress: restartEngine } : undefined;
  return <Banner inset={inset} message={obstacle} action={action} />;
}

/** The step that this device's keys still need. */
export function KeysBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { keys } = useChatSession();
  if (keys === 'needs-passphrase') {
    const action = { label: t('chats.keys.set'), onPress: () => navigation.navigate('ChatPassphrase') };
    return <Banner icon="key" message={t('chats.keys.needsPassphrase')} action={action} />;
  }
  if (keys !== 'needs-recovery') return null;
  const action = { label: t('chats.keys.recover'), onPress: () => navigation.navigate('ChatRecovery') };
  return <Banner icon="lock-outline" message={t('chats.keys.needsRecovery')} action={action} />;
}
