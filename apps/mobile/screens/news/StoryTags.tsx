import { t } from 'i18next';
import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TAG_LISTS, type TagList } from '@investor-network/contract/feed-filter';
import type { TagReason } from '@investor-network/contract/tagging';
import { sizes, space } from '@investor-network/design-tokens';
import { Chip } from '@/components/Chip';
import { layout } from '@/components/layout';
import { SettingsRow } from '@/components/rows';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { facetOf, listTags, tagLabel, tagsIn } from '@/screens/feed/facets';
import { FollowChip } from '@/screens/feed/follows/FollowChip';
import { TagFilterContext } from '@/screens/feed/TagLine';
import type { Story } from './use-story';

const MOST_COMPANIES = 3;
const ICONS = { industries: 'domain', regions: 'public', topics: 'label-outline' } as const;

function explain({ basis, evidence }: TagReason) {
  const words = evidence.map((word) => t('feed.search.quoted', { words: word })).join(', ');
  return t(`news.why.${basis}`, { words });
}

function TagReasons({ story }: { story: Story }) {
  const { pick } = use(TagFilterContext);
  const tags = (Object.keys(TAG_LISTS) as TagList[]).flatMap((list) => tagsIn(story, list));
  return (
    <View>
      {tags.map((tag) => {
        const reasons = story.reasons.filter((reason) => reason.tag === tag.id);
        return (
          reasons.length > 0 && (
            <SettingsRow
              key={tag.id}
              icon={ICONS[facetOf(tag)]}
              label={tagLabel(tag)}
              hint={reasons.map(explain).join('. ')}
              onPress={() => pick(tag)}
            />
          )
        );
      })}
    </View>
  );
}

/** A story's companies to follow, and its tags, each of which opens the feed. Their causes fold away. */
export function StoryTags({ story }: { story: Story }) {
  const { pick } = use(TagFilterContext);
  const [isExplained, setIsExplained] = useState(false);
  return (
    <View>
      <View style={layout.wrap}>
        {story.companies.slice(0, MOST_COMPANIES).map((company) => (
          <FollowChip key={company.key} company={company} />
        ))}
        {listTags(story).map((tag) => (
          <Chip
            key={tag.id}
            role="button"
            label={tagLabel(tag)}
            aria-label={t('feed.row.filterBy', { tag: tagLabel(tag) })}
            onPress={() => pick(tag)}
          />
        ))}
        {story.reasons.length > 0 && (
          <Touchable
            aria-label={t('news.why.title')}
            aria-expanded={isExplained}
            onPress={() => setIsExplained(!isExplained)}
            style={styles.why}
          >
            <Text variant="note" tone="link">
              {t('news.why.ask')}
            </Text>
          </Touchable>
        )}
      </View>
      {isExplained && <TagReasons story={story} />}
    </View>
  );
}

const styles = StyleSheet.create({
  why: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    paddingHorizontal: space.xs,
    justifyContent: 'center',
  },
});
