import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/context/me';
import { Banner } from './Banner';

/** Shown for as long as the member must still confirm their address. */
export function ConfirmEmailBanner({ inset }: { inset?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useMe().needsEmailConfirmation) return null;
  const action = { label: t('account.confirm.action'), onPress: () => navigation.navigate('ConfirmEmail') };
  return <Banner inset={inset} icon="mail-outline" message={t('account.confirm.banner')} action={action} />;
}
