import { useMutation } from '@tanstack/react-query';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PROFILE_LIMITS, type Me, type ProfileForm } from '@investor-network/contract/members';
import { GOALS, INDUSTRIES, REGIONS, ROLES } from '@investor-network/contract/vocabulary';
import { space } from '@investor-network/design-tokens';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { FormField, FormMultipleChoice, FormSingleChoice } from '@/components/form/controls';
import { layout } from '@/components/layout';
import { toast } from '@/components/toast';
import { useMe } from '@/context/me';
import { optionsOf } from '@/i18n/vocabulary';
import { pickImages, uploadImage } from '@/services/images';
import { changeProfile } from './requests';

export const BASIC_FIELDS = ['displayName', 'role', 'industries', 'regions', 'goals'] as const;

export type ProfileValues = Partial<ProfileForm>;

export const profileValuesOf = ({ displayName, role, goals, industries, regions }: Me): ProfileValues => ({
  displayName: displayName ?? '',
  role: role ?? undefined,
  goals,
  industries,
  regions,
});

const ROLE_ICONS = {
  investor: 'trending-up',
  founder: 'rocket-launch',
  analyst: 'insights',
  entrepreneur: 'storefront',
} as const;

interface ProfileFieldProps {
  control: Control<ProfileValues>;
  name: (typeof BASIC_FIELDS)[number];
  /** The only question on its screen, which its title already asks. */
  alone?: boolean;
  onSubmit?: () => void;
}

export function ProfileField({ control, name, alone, onSubmit }: ProfileFieldProps) {
  const { t } = useTranslation();
  const field = { control, name, label: t(`account.fields.${name}`) };
  const group = { ...field, hideLabel: alone };
  const look = alone ? 'tiles' : 'chips';
  const upTo = ({ max }: { max: number }) => ({ max, hint: t('account.fields.upTo', { count: max }) });

  switch (name) {
    case 'displayName':
      return (
        <FormField
          {...field}
          limit={PROFILE_LIMITS.displayName.max}
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={onSubmit}
        />
      );
    case 'role': {
      const options = optionsOf('role', ROLES).map((role) => ({
        ...role,
        icon: ROLE_ICONS[role.value],
        hint: t(`account.roleHints.${role.value}`),
      }));
      return <FormSingleChoice {...group} look={look} options={options} />;
    }
    case 'goals':
      return <FormMultipleChoice {...group} look={look} options={optionsOf('goal', GOALS)} />;
    case 'industries':
      return (
        <FormMultipleChoice
          {...group}
          {...upTo(PROFILE_LIMITS.industries)}
          options={optionsOf('industry', INDUSTRIES)}
        />
      );
    case 'regions':
      return (
        <FormMultipleChoice
          {...group}
          {...upTo(PROFILE_LIMITS.regions)}
          look={look}
          options={optionsOf('region', REGIONS)}
        />
      );
  }
}

/** A new photo is saved at once. */
export function PhotoField() {
  const { t } = useTranslation();
  const me = useMe();
  const choose = useMutation({
    async mutationFn() {
      const [image] = await pickImages(1);
      if (image) await changeProfile({ avatarId: (await uploadImage(image)).id });
    },
    onError: toast.error,
  });
  return (
    <View style={[layout.row, styles.photo]}>
      <Avatar member={me} size="large" />
      <View style={[layout.wrap, layout.fill]}>
        <Button
          compact
          kind="outline"
          label={t(me.avatarUrl ? 'account.photo.change' : 'account.photo.add')}
          busy={choose.isPending}
          onPress={() => choose.mutate()}
        />
        {me.avatarUrl && (
          <Button
            compact
            kind="quiet"
            label={t('account.photo.remove')}
            onPress={() => changeProfile({ avatarId: null }).catch(toast.error)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ photo: { gap: space.lg } });
