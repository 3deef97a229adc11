import { useTranslation } from 'react-i18next';
import { MAX_TAGS_PER_FACET } from '@investor-network/contract/tagging';
import { INDUSTRIES, REGIONS, TOPICS, type Tags } from '@investor-network/contract/vocabulary';
import { MultipleChoice } from '@/components/form/ChoiceGroup';
import { optionsOf } from '@/i18n/vocabulary';

export function TagChoices({ value, onChange }: { value: Tags; onChange: (tags: Tags) => void }) {
  const { t } = useTranslation();
  const facet = <Facet extends keyof Tags>(name: Facet) => ({
    label: t(`newsSources.tags.${name}`),
    value: value[name],
    onChange: (chosen: Tags[Facet]) => onChange({ ...value, [name]: chosen }),
    max: MAX_TAGS_PER_FACET,
    collapseAfter: 7,
  });
  return (
    <>
      <MultipleChoice {...facet('industries')} options={optionsOf('industry', INDUSTRIES)} />
      <MultipleChoice {...facet('regions')} options={optionsOf('region', REGIONS)} />
      <MultipleChoice {...facet('topics')} options={optionsOf('topic', TOPICS)} />
    </>
  );
}
