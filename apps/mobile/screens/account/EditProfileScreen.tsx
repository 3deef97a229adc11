import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConflictSheet } from '@/components/form/ConflictSheet';
import { FormScreen } from '@/components/form/FormScreen';
import { Header } from '@/components/Header';
import { toast } from '@/components/toast';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { ScreenProps } from '@/navigation/routes';
import { DetailFields, InterestFields, PhotoField, ProfileField, useHeldForPhoto } from './profile-fields';
import { useProfileEdit } from './use-profile-edit';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);
  const { profile, conflicts, resolve } = useProfileEdit(() => {
    toast.success(t('account.profile.saved'));
    setIsSaved(true);
  });
  const { control } = profile;

  useDiscardGuard(profile.form.formState.isDirty && !isSaved);
  // Leaves only after the render that lifts the guard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <FormScreen
      form={useHeldForPhoto(profile)}
      header={
        <>
          <Header title={t('account.profile.edit')} />
          <ConflictSheet conflicts={conflicts} onResolve={resolve} />
        </>
      }
      submitLabel={t('common.save')}
    >
      <PhotoField control={control} />
      <ProfileField control={control} name="displayName" />
      <ProfileField control={control} name="role" />
      <DetailFields control={control} />
      <InterestFields control={control} />
      <ProfileField control={control} name="goals" />
    </FormScreen>
  );
}
