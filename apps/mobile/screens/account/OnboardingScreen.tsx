import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { profileFormSchema, type Me } from '@investor-network/contract/members';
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
import { openPath } from '@/navigation/open';
import { PhotoField, ProfileField, profileValuesOf, type ProfileValues } from './profile-fields';
import { changeProfile } from './requests';
import { askToSignOut } from './sign-out';

// Each step is saved as it is left. The profile is complete, and the app opens, once it has regions.
const STEPS = ['displayName', 'role', 'goals', 'industries', 'regions'] as const;

/** The first step without an answer. Goals are optional, so a later answer means that they were skipped. */
const resumeAt = (me: Me) =>
  STEPS.findIndex((name) => !me[name]?.length && !(name === 'goals' && me.industries.length > 0));

export function OnboardingScreen() {
  const me = useMe();
  const [chosen, setChosen] = useState<number>();
  // Until the member moves, it follows the profile, which may first come from an older saved copy.
  const position = chosen ?? resumeAt(me);
  return <Step key={position} position={position} onMove={setChosen} />;
}

function Step({ position, onMove }: { position: number; onMove: (position: number) => void }) {
  const { t } = useTranslation();
  const name = STEPS[position] ?? STEPS[0];
  const isLast = position === STEPS.length - 1;
  const step = useApiForm<ProfileValues, ProfileValues>({
    schema: profileFormSchema.pick({ [name]: true } as Record<typeof name, true>),
    defaultValues: profileValuesOf(useMe()),
    async onSubmit(answer) {
      await changeProfile(answer);
      if (!isLast) onMove(position + 1);
    },
  });

  return (
    <FormScreen
      form={step}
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
      {name === 'displayName' && <PhotoField />}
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
