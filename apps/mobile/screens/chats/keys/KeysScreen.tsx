import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { ListedDevice } from '@investor-network/contract/chat';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { confirm } from '@/components/prompts';
import { SettingsRow, SettingsSection } from '@/components/rows';
import { Screen, ScrollBody } from '@/components/Screen';
import { QueryView, SkeletonRows } from '@/components/states';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { askToSignOut } from '@/screens/account/sign-out';
import { useChatSession } from '@/services/chat/hooks';
import { listChatDevices, removeChatDevice } from '@/services/chat/keys';
import { longAge } from '@/services/dates';
import { refreshQueries } from '@/services/query-client';
import { ObstacleBanner } from './banners';

const DEVICES_KEY = ['chat-devices'];

const NEXT_STEPS = {
  'needs-passphrase': { label: 'chats.passphrase.setTitle', screen: 'ChatPassphrase' },
  'needs-recovery': { label: 'chats.recovery.title', screen: 'ChatRecovery' },
  ready: { label: 'chats.passphrase.changeTitle', screen: 'ChatPassphrase' },
} as const;

function DeviceRow({ device: { deviceId, name, lastSeenAt } }: { device: ListedDevice }) {
  const { t } = useTranslation();
  const { status, device: own, hasPassphrase } = useChatSession();
  const isOwn = deviceId === own?.deviceId;
  const detail = isOwn
    ? t('chats.devices.current')
    : t('chats.devices.lastSeen', { age: longAge(lastSeenAt) });
  const askToRemove = () =>
    confirm({
      title: t('chats.devices.removeTitle', { name }),
      message: t(hasPassphrase ? 'chats.devices.warning' : 'chats.devices.warningWithoutPassphrase'),
      confirmLabel: t('chats.devices.remove'),
      danger: true,
      async onConfirm() {
        await removeChatDevice(deviceId);
        await refreshQueries(DEVICES_KEY);
        toast.success(t('chats.devices.removed'));
      },
    });
  return (
    <SettingsRow
      icon="devices"
      label={name}
      hint={detail}
      trailing={
        <Button
          compact
          kind="outline"
          label={t('chats.devices.remove')}
          aria-label={t('chats.devices.removeNamed', { name, detail })}
          // Until then it is not known which device this is, nor which warning is due.
          disabled={status !== 'running' || !own}
          onPress={isOwn ? askToSignOut : askToRemove}
        />
      }
    />
  );
}

export function KeysScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, keys, device } = useChatSession();
  const devices = useQuery({ queryKey: [...DEVICES_KEY, device?.deviceId], queryFn: listChatDevices });
  const next = keys !== 'unknown' && NEXT_STEPS[keys];
  return (
    <Screen header={<Header title={t('chats.keys.title')} />}>
      <ObstacleBanner />
      <QueryView query={devices}>
        {(listed) => (
          <ScrollBody>
            {next && (
              <SettingsSection title={t('chats.keys.section')}>
                <SettingsRow
                  icon="key"
                  label={t(next.label)}
                  onPress={() => navigation.navigate(next.screen)}
                />
              </SettingsSection>
            )}
            <SettingsSection title={t('chats.devices.title')}>
              {listed.length === 0 && status === 'starting' && <SkeletonRows shape="person" count={1} />}
              {listed.map((each) => (
                <DeviceRow key={each.deviceId} device={each} />
              ))}
            </SettingsSection>
            <Text variant="note" tone="faint">
              {t('chats.devices.note')}
            </Text>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
