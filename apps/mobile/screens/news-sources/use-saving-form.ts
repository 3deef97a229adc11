import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useApiForm } from '@/components/form/use-api-form';
import { toast } from '@/components/toast';
import { useDiscardGuard } from '@/hooks/use-discard-guard';

type Options<Input extends FieldValues, Output extends FieldValues> = Omit<
  Parameters<typeof useApiForm<Input, Output>>[0],
  'onSubmit'
> & {
  /** Gives the words that confirm it. */
  save: (values: Output) => Promise<string>;
};

/** A screen's form, which asks before its changes are dropped and goes back once they are saved. */
export function useSavingForm<Input extends FieldValues, Output extends FieldValues>({
  save,
  ...options
}: Options<Input, Output>) {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const apiForm = useApiForm({
    ...options,
    async onSubmit(values) {
      toast.success(await save(values));
      setIsSaved(true);
    },
  });
  useDiscardGuard(apiForm.form.formState.isDirty && !isSaved);
  // Leaves only once the guard above is off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
  return apiForm;
}
