import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SuggestedTags } from '@investor-network/contract/posts';
import { TOPICS, type Tags, type Topic } from '@investor-network/contract/vocabulary';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { SingleChoice } from '@/components/form/ChoiceGroup';
import { FieldNote } from '@/components/form/Field';
import { layout } from '@/components/layout';
import { closeSheet, openSheet, SheetBody } from '@/components/Sheet';
import { TagField } from '@/components/tags/TagPicker';
import { Text } from '@/components/Text';
import { labelOf, optionsOf } from '@/i18n/vocabulary';
import { listTags, tagLabel } from '@/screens/feed/facets';

const listOf = <Id,>(id: Id | null) => (id ? [id] : []);

function TopicChip({ value, onChange }: { value: Topic | null; onChange: (value: Topic | null) => void }) {
  const { t } = useTranslation();
  const name = t('posts.composer.facets.topic');
  const tag = value && labelOf('topic', value);
  const choose = (id: Topic | null) => {
    closeSheet();
    onChange(id);
  };
  const open = () =>
    openSheet(
      name,
      <SheetBody
        footer={<Button kind="outline" label={t('posts.composer.noTag')} onPress={() => choose(null)} />}
      >
        <SingleChoice
          hideLabel
          label={name}
          options={optionsOf('topic', TOPICS)}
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
          <TagField
            single
            hideLabel
            family="industry"
            label={t('posts.composer.facets.industry')}
            value={{ parents: listOf(tags.industry), children: listOf(tags.sector) }}
            onChange={({ parents: [industry = null], children: [sector = null] }) =>
              onChange({ industry, sector })
            }
          />
        )}
        {!inherited?.regions.length && (
          <TagField
            single
            optional
            hideLabel
            family="region"
            label={t('posts.composer.facets.region')}
            value={{ parents: listOf(tags.region), children: listOf(tags.country) }}
            onChange={({ parents: [region = null], children: [country = null] }) =>
              onChange({ region, country })
            }
          />
        )}
        {!inherited?.topics.length && (
          <TopicChip value={tags.topic} onChange={(topic) => onChange({ topic })} />
        )}
      </View>
      <FieldNote hint={hint} error={error} />
    </View>
  );
}
