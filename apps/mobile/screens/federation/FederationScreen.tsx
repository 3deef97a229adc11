import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FederationStatus } from '@investor-network/contract/federation';
import { Header } from '@/components/Header';
import { layout } from '@/components/layout';
import { Point } from '@/components/Point';
import { confirm } from '@/components/prompts';
import { SettingsRow } from '@/components/rows';
import { Screen, ScrollBody } from '@/components/Screen';
import { QueryView } from '@/components/states';
import { SectionLabel, Text } from '@/components/Text';
import { openPath } from '@/navigation/open';
import { openExternalLink, share } from '@/services/links';
import { HandleForm } from './HandleForm';
import { closePublicProfile, useFederationStatus } from './queries';

function WhatIsPublic({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <View style={layout.stack}>
      <SectionLabel>{title}</SectionLabel>
      <Point icon="person-outline">{t('federation.public.identity')}</Point>
      <Point icon="people-outline">{t('federation.public.count')}</Point>
      <Point icon="public">{t('federation.public.shared')}</Point>
      <SectionLabel>{t('federation.private.title')}</SectionLabel>
      <Point icon="lock-outline">{t('federation.private.profile')}</Point>
      <Point icon="lock-outline">{t('federation.private.rest')}</Point>
      <Text variant="note" tone="faint">
        {t('federation.copies')}
      </Text>
    </View>
  );
}

function Invitation({ status }: { status: FederationStatus }) {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <Text tone="supporting">
        {t('federation.intro')} {t('federation.nothingYet')}
      </Text>
      <WhatIsPublic title={t('federation.public.futureTitle')} />
      <HandleForm status={status} />
      <PeopleRow />
    </ScrollBody>
  );
}

function PeopleRow() {
  const { t } = useTranslation();
  return (
    <SettingsRow
      icon="people-outline"
      label={t('federation.people.title')}
      hint={t('federation.people.hint')}
      onPress={() => openPath('/settings/federation/people')}
    />
  );
}

function PublicProfile({ fediHandle, url, followerCount }: NonNullable<FederationStatus['profile']>) {
  const { t } = useTranslation();
  const askToClose = () =>
    confirm({
      title: t('federation.close.title'),
      message: t('federation.close.message', { fediHandle }),
      confirmLabel: t('federation.close.confirm'),
      danger: true,
      onConfirm: closePublicProfile,
    });
  return (
    <ScrollBody>
      <Text tone="supporting">{t('federation.intro')}</Text>
      <View style={[layout.panel, layout.tight]}>
        <SectionLabel>{t('federation.yourHandle')}</SectionLabel>
        <Text variant="header" selectable>
          {fediHandle}
        </Text>
        <Text variant="note" tone="supporting">
          {t('federation.followers', { count: followerCount })}
        </Text>
      </View>
      <View>
        <PeopleRow />
        <SettingsRow
          icon="open-in-new"
          label={t('federation.viewPage')}
          trailing={null}
          onPress={() => openExternalLink(url)}
        />
        <SettingsRow
          icon="ios-share"
          label={t('federation.sharePage')}
          trailing={null}
          onPress={() => share(url, fediHandle)}
        />
      </View>
      <WhatIsPublic title={t('federation.public.title')} />
      <SettingsRow
        icon="public-off"
        label={t('federation.close.row')}
        danger
        trailing={null}
        onPress={askToClose}
      />
    </ScrollBody>
  );
}

export function FederationScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('federation.title')} />}>
      <QueryView query={useFederationStatus()}>
        {(status) =>
          status.profile ? <PublicProfile {...status.profile} /> : <Invitation status={status} />
        }
      </QueryView>
    </Screen>
  );
}
