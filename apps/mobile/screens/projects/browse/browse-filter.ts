import { t } from 'i18next';
import { INDUSTRIES, NEEDS, REGIONS, STAGES } from '@investor-network/contract/vocabulary';
import type { Option } from '@/components/form/ChoiceGroup';
import { optionsOf } from '@/i18n/vocabulary';

export type BrowseFacet = 'industry' | 'region' | 'stage' | 'need';

/** As in the link and the request: `industry=energy,climate`. */
export type BrowseFilter = Partial<Record<BrowseFacet | 'q', string>>;

export const NO_FILTER: BrowseFilter = {
  industry: undefined,
  region: undefined,
  stage: undefined,
  need: undefined,
};

/** Each facet with its chosen options. Ids in a link that the app does not know are left out. */
export function facetsOf(filter: BrowseFilter) {
  const facets: { name: BrowseFacet; label: string; options: Option<string>[] }[] = [
    { name: 'industry', label: t('projects.fields.industry'), options: optionsOf('industry', INDUSTRIES) },
    { name: 'region', label: t('projects.fields.region'), options: optionsOf('region', REGIONS) },
    { name: 'stage', label: t('projects.fields.stage'), options: optionsOf('stage', STAGES) },
    { name: 'need', label: t('projects.browse.need'), options: optionsOf('need', NEEDS) },
  ];
  return facets.map((facet) => {
    const chosen = facet.options.filter(({ value }) => filter[facet.name]?.split(',').includes(value));
    return { ...facet, chosen, ids: chosen.map(({ value }) => value) };
  });
}

export const listParam = (ids: string[]) => ids.join(',') || undefined;
