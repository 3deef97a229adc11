import { t } from 'i18next';
import { z } from 'zod';
import { linkLabel } from '@investor-network/contract/links';
import { profileFormSchema, type Me, type ProfileChange } from '@investor-network/contract/members';
import { labelOf } from '@/i18n/vocabulary';

/** The photo is a field like any other, so that it changes only on saving. A new one has its upload's id. */
export const profileValuesSchema = profileFormSchema.extend({
  photo: z.object({ url: z.string(), id: z.string().optional() }).nullable(),
});

export type ProfileValues = Partial<z.output<typeof profileValuesSchema>>;
export type ProfileFieldName = keyof ProfileValues;

export const profileValuesOf = (me: Me): ProfileValues => ({
  photo: me.avatarUrl ? { url: me.avatarUrl } : null,
  displayName: me.displayName ?? '',
  role: me.role ?? undefined,
  firm: me.firm,
  about: me.about,
  links: me.links,
  industries: me.industries,
  sectors: me.sectors,
  regions: me.regions,
  countries: me.countries,
  goals: me.goals,
});

/** A photo without an id is the stored one, which needs no sending. */
export const changeOf = ({ photo, ...fields }: ProfileValues): ProfileChange => ({
  ...fields,
  avatarId: photo === null ? null : photo?.id,
});

/** Each field's value as a list of words. */
export const wordsOf = (values: ProfileValues): Record<ProfileFieldName, string[]> => ({
  photo: values.photo ? [t('account.photo.new')] : [],
  displayName: values.displayName ? [values.displayName] : [],
  role: values.role ? [labelOf('role', values.role)] : [],
  firm: values.firm ? [values.firm] : [],
  about: values.about ? [values.about] : [],
  links: values.links?.map(linkLabel) ?? [],
  industries: values.industries?.map((id) => labelOf('industry', id)) ?? [],
  sectors: values.sectors?.map((id) => labelOf('sector', id)) ?? [],
  regions: values.regions?.map((id) => labelOf('region', id)) ?? [],
  countries: values.countries?.map((id) => labelOf('country', id)) ?? [],
  goals: values.goals?.map((id) => labelOf('goal', id)) ?? [],
});
