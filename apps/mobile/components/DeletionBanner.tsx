import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/context/me';
import { Banner } from './Banner';

/** Tells a member who asked for deletion why others cannot see them. */
export function DeletionBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useMe().deletionRequestedAt) return null;
  const action = { label: t('privacy.deletion.review'), onPress: () => navigation.navigate('Deletion') };
  return <Banner icon="auto-delete" tone="danger" message={t('privacy.deletion.banner')} action={action} />;
}
