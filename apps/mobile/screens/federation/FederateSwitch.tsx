import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '@/components/Banner';
import { SwitchRow } from '@/components/rows';
import { closeSheet, openSheet, SheetBody } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useMe } from '@/context/me';
import { HandleForm } from './HandleForm';
import { futureHandleNote, useFederationStatus } from './queries';

function FutureHandle() {
  const { t } = useTranslation();
  const { data: status, error, refetch } = useFederationStatus();
  if (!status) return <ErrorBanner error={error} onRetry={refetch} />;
  const message = futureHandleNote(status);
  const choose = () =>
    openSheet(
      t('federation.yourHandle'),
      <SheetBody>
        <Text tone="supporting">{t('federation.choosing')}</Text>
        <HandleForm status={status} onOpened={closeSheet} />
      </SheetBody>,
    );
  if (!message) return null;
  return (
    <Banner
      inset
      icon="alternate-email"
      message={message}
      action={{ label: t('federation.change'), onPress: choose }}
    />
  );
}

/** The switch that makes a thing public. The first such thing fixes the member's handle, so this shows it first. */
export function FederateSwitch(props: ComponentProps<typeof SwitchRow>) {
  const { fediHandle } = useMe();
  return (
    <>
      <SwitchRow {...props} />
      {props.value && !fediHandle && <FutureHandle />}
    </>
  );
}
