import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { PRODUCT_NAME } from '@investor-network/contract/product';
import { Badge } from '@/components/Badge';
import { StaleBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmEmailBanner } from '@/components/ConfirmEmailBanner';
import { Header } from '@/components/Header';
import { LegalLinks } from '@/components/LegalLinks';
import { SettingsRow, SettingsSection } from '@/components/rows';
import { Screen, ScrollBody } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Slot } from '@/context/features';
import { refreshMe, useMe } from '@/context/me';
import { useUnreadNotices } from '@/hooks/use-unread-notices';
import type { ScreenProps } from '@/navigation/routes';
import { Identity } from './Identity';
import { askToSignOut } from './sign-out';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const me = useMe();
  const unread = useUnreadNotices();
  return (
    <Screen header={<Header title={t('account.profile.title')} />}>
      <StaleBanner onRetry={refreshMe} />
      <ScrollBody>
        <Identity member={me} />
        <Button
          compact
          kind="outline"
          label={t('account.profile.edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ConfirmEmailBanner inset />

        <SettingsSection title={t('account.profile.activity')}>
          <SettingsRow
            icon="notifications-none"
            label={t('notices.title')}
            trailing={unread > 0 ? <Badge count={unread} /> : undefined}
            onPress={() => navigation.navigate('Notices')}
          />
          <Slot name="settingsActivity" />
        </SettingsSection>

        <SettingsSection title={t('account.profile.account')}>
          <SettingsRow icon="mail-outline" label={t('account.email')} hint={me.email} />
          <SettingsRow
            icon="lock-outline"
            label={t(me.hasPassword ? 'account.changePassword.title' : 'account.changePassword.setTitle')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <Slot name="settingsAccount" />
        </SettingsSection>

        <SettingsSection title={t('account.profile.privacy')}>
          <SettingsRow
            icon="person-outline"
            label={t('account.profile.publicView')}
            onPress={() => navigation.navigate('Member', { id: me.id })}
          />
          <SettingsRow
            icon="block"
            label={t('account.blocked.title')}
            onPress={() => navigation.navigate('Blocked')}
          />
          <Slot name="settingsPrivacy" />
        </SettingsSection>

        <Slot name="settingsSections" />
        <SettingsRow
          danger
          icon="logout"
          label={t('account.signOut.action')}
          trailing={null}
          onPress={askToSignOut}
        />
        <LegalLinks />
        <Text variant="caption" tone="faint" centered>
          {PRODUCT_NAME} {Constants.expoConfig?.version}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
