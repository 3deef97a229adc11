import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useMe } from '@/context/me';
import type { SlotProps } from '@/navigation/feature';
import { askToSuspend } from './decisions';

export function SuspendButton({ member }: SlotProps['memberActions']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useMe().isModerator) return null;
  return (
    <Button
      compact
      kind="outline"
      icon="gavel"
      label={t('moderation.suspension.suspend')}
      onPress={() => askToSuspend(member, () => navigation.goBack())}
    />
  );
}
