import { useTranslation } from 'react-i18next';
import { newsTagsFormSchema, type NewsTagsForm } from '@investor-network/contract/news';
import { MAX_TAGS_PER_FACET } from '@investor-network/contract/tagging';
import { TOPICS } from '@investor-network/contract/vocabulary';
import { MultipleChoice } from '@/components/form/ChoiceGroup';
import { TagField } from '@/components/tags/TagPicker';
import { optionsOf } from '@/i18n/vocabulary';

interface TagChoicesProps {
  value: NewsTagsForm;
  onChange: (tags: NewsTagsForm) => void;
}

/** A story with many reports may start with more tags than a correction takes, so the limits show at once. */
export function TagChoices({ value, onChange }: TagChoicesProps) {
  const { t } = useTranslation();
  const { industries, sectors = [], regions, countries = [], topics } = value;
  const issues = newsTagsFormSchema.safeParse(value).error?.issues;
  const errorIn = (...lists: unknown[]) => issues?.find(({ path }) => lists.includes(path[0]))?.message;
  return (
    <>
      <TagField
        optional
        family="industry"
        label={t('newsSources.tags.industries')}
        maxParents={MAX_TAGS_PER_FACET}
        value={{ parents: industries, children: sectors }}
        onChange={({ parents, children }) => onChange({ ...value, industries: parents, sectors: children })}
        error={errorIn('industries', 'sectors')}
      />
      <TagField
        optional
        family="region"
        label={t('newsSources.tags.regions')}
        maxParents={MAX_TAGS_PER_FACET}
        value={{ parents: regions, children: countries }}
        onChange={({ parents, children }) => onChange({ ...value, regions: parents, countries: children })}
        error={errorIn('regions', 'countries')}
      />
      <MultipleChoice
        label={t('newsSources.tags.topics')}
        options={optionsOf('topic', TOPICS)}
        max={MAX_TAGS_PER_FACET}
        value={topics}
        onChange={(chosen) => onChange({ ...value, topics: chosen })}
        error={errorIn('topics')}
      />
    </>
  );
}
