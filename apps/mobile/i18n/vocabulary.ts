import { t } from 'i18next';
import type { LABELS } from '@investor-network/contract/labels';

type Facet = keyof typeof LABELS;
type IdOf<Name extends Facet> = keyof (typeof LABELS)[Name] & string;

export function labelOf<Name extends Facet>(facet: Name, id: IdOf<Name>): string {
  return t(`labels.${facet}.${id}` as 'labels.role.investor');
}

/** Ids as the options of a choice group: `optionsOf('industry', INDUSTRIES)`. */
export function optionsOf<Name extends Facet, Id extends IdOf<Name>>(facet: Name, ids: readonly Id[]) {
  return ids.map((value) => ({ value, label: labelOf(facet, value) }));
}
