import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Me } from '@investor-network/contract/members';
import { industrySchema, regionSchema } from '@investor-network/contract/vocabulary';
import { colors, radii, space } from '@investor-network/design-tokens';
import { IconButton } from '@/components/Button';
import { DeletionBanner } from '@/components/DeletionBanner';
import { FormScreen } from '@/components/form/FormScreen';
import { useApiForm } from '@/components/form/use-api-form';
import { Header } from '@/components/Header';
import { Intro } from '@/components/Intro';
import { layout } from '@/components/layout';
import { openMenu, type MenuItem } from '@/components/prompts';
import { useMe } from '@/context/me';
import { heldLink, invitationIn } from '@/navigation/held-link';
import { openPath } from '@/navigation/open';
import { useStore } from '@/services/store';
import { PhotoField, ProfileField, useHeldForPhoto } from './profile-fields';
import { changeOf, profileValuesOf, profileValuesSchema, type ProfileValues } from './profile-values';
import { changeProfile } from './requests';
import { askToSignOut } from './sign-out';

// Each step is saved as it is left. The profile is complete, and the app opens, once it has regions.
const STEPS = ['displayName', 'role', 'goals', 'industries', 'regions'] as const;

/** What a profile needs at least. */
const ESSENTIALS = { displayName: true, role: true, industries: true, regions: true } as const;

const DOUBLE_TAP_MS = 500;

/** The first step without an answer. Goals are optional, so a later answer means that they were skipped. */
const resumeAt = (me: Me) =>
  STEPS.findIndex((name) => !me[name]?.length && !(name === 'goals' && me.industries.length > 0));

export function OnboardingScreen() {
  const me = useMe();
  const invitation = invitationIn(useStore(heldLink));
  const [chosen, setChosen] = useState<number>();
  // Until the member moves, it follows the profile, which may first come from an older saved copy.
  const position = chosen ?? resumeAt(me);
  if (invitation) return <Essentials invitation={invitation} />;
  return <Step key={position} position={position} onMove={setChosen} />;
}

/** One page for someone on the way to a founder. It starts from that project's industry and region. */
function Essentials({ invitation }: { invitation: URLSearchParams }) {
  const { t } = useTranslation();
  const me = useMe();
  const industries = industrySchema.array().catch([]).parse(invitation.getAll('industry'));
  const regions = regionSchema.array().catch([]).parse(invitation.getAll('region'));
  const collapsedIf = (suggested: string[]) => (suggested.length > 0 ? 0 : undefined);
  const essentials = useApiForm<ProfileValues, ProfileValues>({
    schema: profileValuesSchema.pick(ESSENTIALS),
    defaultValues: {
      ...profileValuesOf(me),
      industries: me.industries.length > 0 ? me.industries : industries,
      regions: me.regions.length > 0 ? me.regions : regions,
    },
    onSubmit: changeProfile,
  });
  return (
    <FormScreen
      form={essentials}
      submitLabel={t('account.onboarding.finish')}
      header={<Header actions={<WaysOut />} />}
    >
      <DeletionBanner />
      <Intro title={t('account.onboarding.essentials.title')}>
        {t('account.onboarding.essentials.intro')}
      </Intro>
      <ProfileField control={essentials.control} name="displayName" />
      <ProfileField control={essentials.control} name="role" />
      <ProfileField control={essentials.control} name="industries" collapseAfter={collapsedIf(industries)} />
      <ProfileField control={essentials.control} name="regions" collapseAfter={collapsedIf(regions)} />
    </FormScreen>
  );
}

function Step({ position, onMove }: { position: number; onMove: (position: number) => void }) {
  const { t } = useTranslation();
  const name = STEPS[position] ?? STEPS[0];
  const isLast = position === STEPS.length - 1;
  const step = useApiForm<ProfileValues, ProfileValues>({
    schema: profileValuesSchema.pick({ [name]: true, photo: true } as Record<typeof name | 'photo', true>),
    defaultValues: profileValuesOf(useMe()),
    async onSubmit(answer) {
      onMove(position);
      // The step stays for a moment, so that a double tap cannot answer the next one too.
      await Promise.all([
        changeProfile(changeOf(answer)),
        new Promise((done) => setTimeout(done, DOUBLE_TAP_MS)),
      ]);
      if (!isLast) onMove(position + 1);
    },
  });

  return (
    <FormScreen
      form={useHeldForPhoto(step)}
      submitLabel={t(isLast ? 'account.onboarding.finish' : 'common.continue')}
      header={
        <Header
          onBack={position > 0 ? () => onMove(position - 1) : undefined}
          middle={<Dots position={position} />}
          actions={<WaysOut />}
        />
      }
    >
      <DeletionBanner />
      <Intro title={t(`account.onboarding.${name}.title`)}>{t(`account.onboarding.${name}.intro`)}</Intro>
      {name === 'displayName' && <PhotoField control={step.control} />}
      <ProfileField alone control={step.control} name={name} onSubmit={step.submit} />
    </FormScreen>
  );
}

function WaysOut() {
  const { t } = useTranslation();
  const { email } = useMe();
  const items: MenuItem[] = [
    { label: t('account.signOut.action'), icon: 'logout', onPress: askToSignOut },
    {
      label: t('privacy.deletion.title'),
      icon: 'delete-outline',
      danger: true,
      onPress: () => openPath('/settings/delete'),
    },
  ];
  return (
    <IconButton
      icon="more-horiz"
      label={t('common.more')}
      onPress={() => openMenu({ title: email, items })}
    />
  );
}

function Dots({ position }: { position: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('account.onboarding.progress', { step: position + 1, steps: STEPS.length })}
      style={layout.row}
    >
      {STEPS.map((name, other) => (
        <View
          key={name}
          style={[styles.dot, other <= position && styles.reached, other === position && styles.current]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: space.sm, height: space.sm, borderRadius: radii.round, backgroundColor: colors.pressed },
  reached: { backgroundColor: colors.accent },
  current: { width: space.xxl },
});
