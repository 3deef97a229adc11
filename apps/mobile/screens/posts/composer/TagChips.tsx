import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SuggestedTags } from '@investor-network/contract/posts';
import { INDUSTRIES, REGIONS, TOPICS, type Tags } from '@investor-network/contract/vocabulary';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { SingleChoice, type Option } from '@/components/form/ChoiceGroup';
import { FieldNote } from '@/components/form/Field';
import { layout } from '@/components/layout';
import { closeSheet, openSheet, SheetBody } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { optionsOf } from '@/i18n/vocabulary';
import { listTags, tagLabel } from '@/screens/feed/facets';

interface FacetChipProps<Id extends string> {
  facet: keyof SuggestedTags;
  options: Option<Id>[];
  value: Id | null;
  onChange: (value: Id | null) => void;
}

function FacetChip<Id extends string>({ facet, options, value, onChange }: FacetChipProps<Id>) {
  const { t } = useTranslation();
  const name = t(`posts.composer.facets.${facet}`);
  const tag = options.find((option) => option.value === value)?.label;
  const choose = (id: Id | null) => {
    closeSheet();
    onChange(id);
  };
  const none = facet !== 'industry' && (
    <Button kind="outline" label={t('posts.composer.noTag')} onPress={() => choose(null)} />
  );
  const open = () =>
    openSheet(
      name,
      <SheetBody footer={none}>
        <SingleChoice
          hideLabel
          label={name}
          options={options}
          value={value}
          onChange={choose}
          onClear={() => choose(value)}
        />
      </SheetBody>,
    );
  return (
    <Chip
      dropdown
      label={tag ?? name}
      aria-label={tag ? t('posts.composer.chosen', { facet: name, tag }) : name}
      selected={Boolean(tag)}
      onPress={open}
    />
  );
}

/** What a post adds to the tags that it inherits: a facet that its story or project fills takes no other. */
export function ownTags({ industry, region, topic }: SuggestedTags, inherited?: Tags): SuggestedTags {
  return {
    industry: inherited?.industries.length ? null : industry,
    region: inherited?.regions.length ? null : region,
    topic: inherited?.topics.length ? null : topic,
  };
}

interface TagChipsProps {
  tags: SuggestedTags;
  inherited?: Tags;
  hint?: string;
  error?: string;
  onChange: (choice: Partial<SuggestedTags>) => void;
}

export function TagChips({ tags, inherited, hint, error, onChange }: TagChipsProps) {
  const { t } = useTranslation();
  const inheritedLabels = inherited ? listTags(inherited).map(tagLabel) : [];
  return (
    <View style={layout.tight}>
      {inheritedLabels.length > 0 && (
        <Text variant="tag" tone="gold">
          {t('posts.composer.inherited', { tags: inheritedLabels.join(' · ') })}
        </Text>
      )}
      <View style={layout.wrap}>
        {!inherited?.industries.length && (
          <FacetChip
            facet="industry"
            options={optionsOf('industry', INDUSTRIES)}
            value={tags.industry}
            onChange={(industry) => onChange({ industry })}
          />
        )}
        {!inherited?.regions.length && (
          <FacetChip
            facet="region"
            options={optionsOf('region', REGIONS)}
            value={tags.region}
            onChange={(region) => onChange({ region })}
          />
        )}
        {!inherited?.topics.length && (
          <FacetChip
            facet="topic"
            options={optionsOf('topic', TOPICS)}
            value={tags.topic}
            onChange={(topic) => onChange({ topic })}
          />
        )}
      </View>
      <FieldNote hint={hint} error={error} />
    </View>
  );
}
