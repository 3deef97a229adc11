import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useController, type Control, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PROFILE_LIMITS } from '@investor-network/contract/members';
import { GOALS, INDUSTRIES, REGIONS, ROLES } from '@investor-network/contract/vocabulary';
import { space } from '@investor-network/design-tokens';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { FormField, FormMultipleChoice, FormSingleChoice } from '@/components/form/controls';
import { LinksField } from '@/components/form/LinksField';
import { layout } from '@/components/layout';
import { TagField } from '@/components/tags/TagPicker';
import { toast } from '@/components/toast';
import { useMe } from '@/context/me';
import { optionsOf } from '@/i18n/vocabulary';
import { pickImages, uploadImage, type LocalImage } from '@/services/images';
import type { ProfileValues } from './profile-values';

const PHOTO_UPLOAD = ['photo-upload'];

const ROLE_ICONS = {
  investor: 'trending-up',
  founder: 'rocket-launch',
  analyst: 'insights',
  entrepreneur: 'storefront',
} as const;

interface ProfileFieldProps {
  control: Control<ProfileValues>;
  name: 'displayName' | 'role' | 'goals' | 'industries' | 'regions';
  /** The only question on its screen, which its title already asks. */
  alone?: boolean;
  collapseAfter?: number;
  onSubmit?: () => void;
}

export function ProfileField({ control, name, alone, collapseAfter, onSubmit }: ProfileFieldProps) {
  const { t } = useTranslation();
  const field = { control, name, label: t(`account.fields.${name}`) };
  const group = { ...field, hideLabel: alone, collapseAfter };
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

type Bound = Pick<ProfileFieldProps, 'control'>;

/** Industries and regions, each of which can be narrowed. */
export function InterestFields({ control }: Bound) {
  const { t } = useTranslation();
  const industries = useController({ control, name: 'industries' });
  const sectors = useController({ control, name: 'sectors' }).field;
  const regions = useController({ control, name: 'regions' });
  const countries = useController({ control, name: 'countries' }).field;
  return (
    <>
      <TagField
        family="industry"
        label={t('account.fields.industries')}
        hint={t('account.fields.industriesHint', { count: PROFILE_LIMITS.industries.max })}
        error={industries.fieldState.error?.message}
        maxParents={PROFILE_LIMITS.industries.max}
        value={{ parents: industries.field.value ?? [], children: sectors.value ?? [] }}
        onChange={({ parents, children }) => {
          industries.field.onChange(parents);
          sectors.onChange(children);
        }}
      />
      <TagField
        family="region"
        label={t('account.fields.regions')}
        hint={t('account.fields.regionsHint', { count: PROFILE_LIMITS.regions.max })}
        error={regions.fieldState.error?.message}
        maxParents={PROFILE_LIMITS.regions.max}
        value={{ parents: regions.field.value ?? [], children: countries.value ?? [] }}
        onChange={({ parents, children }) => {
          regions.field.onChange(parents);
          countries.onChange(children);
        }}
      />
    </>
  );
}

/** What a member may say about themselves. */
export function DetailFields({ control }: Bound) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'links' });
  const errors = fieldState.error as (FieldError & Partial<FieldError[]>) | undefined;
  return (
    <>
      <FormField
        control={control}
        name="firm"
        label={t('account.fields.firm')}
        limit={PROFILE_LIMITS.firm.max}
        autoComplete="organization"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="about"
        multiline
        label={t('account.fields.about')}
        hint={t('account.fields.aboutHint')}
        limit={PROFILE_LIMITS.about.max}
      />
      <LinksField
        value={field.value ?? []}
        onChange={field.onChange}
        max={PROFILE_LIMITS.links.max}
        errorAt={(position) => errors?.[position]?.message ?? (position === 0 ? errors?.message : undefined)}
      />
    </>
  );
}

/** A chosen photo is uploaded at once, and becomes the profile's when the form is saved. */
export function PhotoField({ control }: Bound) {
  const { t } = useTranslation();
  const { displayName } = useMe();
  const { value: photo, onChange } = useController({ control, name: 'photo' }).field;
  const upload = useMutation({
    mutationKey: PHOTO_UPLOAD,
    mutationFn: (image: LocalImage) => uploadImage(image),
    onSuccess: (uploaded) => onChange(uploaded),
    onError: toast.error,
  });
  const choose = () => pickImages(1).then(([image]) => image && upload.mutate(image), toast.error);
  return (
    <View style={[layout.row, styles.photo]}>
      <Avatar member={{ displayName, avatarUrl: photo?.url ?? null }} size="large" />
      <View style={[layout.wrap, layout.fill]}>
        <Button
          compact
          kind="outline"
          label={t(photo ? 'account.photo.change' : 'account.photo.add')}
          busy={upload.isPending}
          onPress={() => void choose()}
        />
        {photo && (
          <Button compact kind="quiet" label={t('account.photo.remove')} onPress={() => onChange(null)} />
        )}
      </View>
    </View>
  );
}

/** Holds a form's button while a photo is on its way, so that saving cannot leave it behind. */
export function useHeldForPhoto<Form extends { isSubmitting: boolean }>(form: Form): Form {
  const isUploading = useIsMutating({ mutationKey: PHOTO_UPLOAD }) > 0;
  return isUploading ? { ...form, isSubmitting: true, submit: () => {} } : form;
}

const styles = StyleSheet.create({ photo: { gap: space.lg } });
