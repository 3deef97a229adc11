import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { profileFormSchema } from '@investor-network/contract/members';
import { FormScreen } from '@/components/form/FormScreen';
import { useApiForm } from '@/components/form/use-api-form';
import { Header } from '@/components/Header';
import { toast } from '@/components/toast';
import { useMe } from '@/context/me';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { ScreenProps } from '@/navigation/routes';
import {
  BASIC_FIELDS,
  PhotoField,
  ProfileField,
  profileValuesOf,
  type ProfileValues,
} from './profile-fields';
import { changeProfile } from './requests';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);
  const profile = useApiForm<ProfileValues, ProfileValues>({
    schema: profileFormSchema.partial(),
    defaultValues: profileValuesOf(useMe()),
    async onSubmit(values) {
      await changeProfile(values);
      toast.success(t('account.profile.saved'));
      setIsSaved(true);
    },
  });

  useDiscardGuard(profile.form.formState.isDirty && !isSaved);
  // Leaves only after the render that lifts the guard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <FormScreen
      form={profile}
      header={<Header title={t('account.profile.edit')} />}
      submitLabel={t('common.save')}
    >
      <PhotoField />
      {BASIC_FIELDS.map((name) => (
        <ProfileField key={name} control={profile.control} name={name} />
      ))}
    </FormScreen>
  );
}
