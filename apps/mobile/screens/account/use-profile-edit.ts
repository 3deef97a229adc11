import { t } from 'i18next';
import { useState } from 'react';
import { memberRoutes } from '@investor-network/contract/members';
import type { Conflict } from '@/components/form/ConflictSheet';
import { useApiForm } from '@/components/form/use-api-form';
import { useMe } from '@/context/me';
import { call } from '@/services/api';
import { changedFields, mergeFields, pickFields } from '@/services/merge-fields';
import {
  changeOf,
  profileValuesOf,
  profileValuesSchema,
  wordsOf,
  type ProfileFieldName,
  type ProfileValues,
} from './profile-values';
import { changeProfile } from './requests';

interface Disagreement {
  conflicts: Conflict<ProfileFieldName>[];
  theirs: ProfileValues;
}

/** Saves only the fields changed here, and asks about those that another device changed too. */
export function useProfileEdit(onSaved: () => void) {
  const me = useMe();
  const [base, setBase] = useState(() => profileValuesOf(me));
  const [disagreement, setDisagreement] = useState<Disagreement>();

  const profile = useApiForm<ProfileValues, ProfileValues>({
    schema: profileValuesSchema,
    defaultValues: base,
    async onSubmit(ours) {
      const theirs = profileValuesOf(await call(memberRoutes.me));
      const { merged, conflicts, base: nextBase } = mergeFields(base, ours, theirs);
      if (conflicts.length === 0) {
        await changeProfile(changeOf(pickFields(merged, changedFields(theirs, merged))));
        return onSaved();
      }
      setBase(nextBase);
      profile.form.reset(merged, { keepDefaultValues: true });
      setDisagreement({
        theirs,
        conflicts: conflicts.map((name) => ({
          name,
          label: t(`account.fields.${name}`),
          ours: wordsOf(ours)[name].join(', '),
          theirs: wordsOf(theirs)[name].join(', '),
        })),
      });
    },
  });

  function resolve(takeTheirs: ProfileFieldName[]) {
    if (!disagreement) return;
    const { theirs } = disagreement;
    const values = { ...profile.form.getValues(), ...pickFields(theirs, takeTheirs) };
    profile.form.reset(values, { keepDefaultValues: true });
    setBase(theirs);
    setDisagreement(undefined);
  }

  return { profile, conflicts: disagreement?.conflicts ?? [], resolve };
}
