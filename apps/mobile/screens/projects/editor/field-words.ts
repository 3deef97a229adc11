import { t } from 'i18next';
import type { FieldName } from '@investor-network/contract/project-fields';
import { labelOf } from '@/i18n/vocabulary';
import type { ProjectForm } from './project-form';

export const fieldLabel = (name: FieldName) => t(`projects.fields.${name}`);

export const fieldLabels = (names: FieldName[]) => names.map(fieldLabel).join(', ');

/** A field's value in words, or nothing if it is empty. */
export function fieldInWords(form: ProjectForm, name: FieldName): string {
  const { industry, sector, region, country, stage, instrument, imageIds } = form;
  const onOrOff = (isOn: boolean) => t(isOn ? 'projects.editor.on' : 'projects.editor.off');
  const words: Record<FieldName, string | null> = {
    ...form,
    industry: industry && labelOf('industry', industry),
    sector: sector && labelOf('sector', sector),
    region: region && labelOf('region', region),
    country: country && labelOf('country', country),
    stage: stage && labelOf('stage', stage),
    needs: form.needs.map((need) => labelOf('need', need)).join(', '),
    instrument: instrument && t(`projects.instruments.${instrument}`),
    logoId: form.logoId && t('projects.editor.aLogo'),
    imageIds: imageIds.length > 0 ? t('projects.editor.pictureCount', { count: imageIds.length }) : null,
    traction: form.traction.map(({ value, label }) => `${value} ${label}`).join('\n'),
    team: form.team.map(({ name, role }) => [name, role].filter(Boolean).join(', ')).join('\n'),
    links: form.links.join('\n'),
    deckAccess: t(`projects.deck.access.${form.deckAccess}`),
    isPublic: onOrOff(form.isPublic),
    federate: onOrOff(form.federate),
  };
  return words[name] ?? '';
}
