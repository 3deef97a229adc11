import { createContext, Fragment, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FACETS } from '@investor-network/contract/feed-filter';
import { sizes, space } from '@investor-network/design-tokens';
import { isLargeText } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openTab } from '@/navigation/open';
import { haptics } from '@/services/haptics';
import { createStore } from '@/services/store';
import { facetOf, listTags, tagLabel, withTags, type Tag, type TagLists } from './facets';
import { linkOf } from './location';
import { EVERYTHING } from './selection';

interface TagFilter {
  isMatch: (tag: Tag) => boolean;
  pick: (tag: Tag) => void;
}

/** What the Feed tab shows, for the screens that cover it. */
export const openSelection = createStore(EVERYTHING);

/** The other facets stay. Of the pages only For you does, since it stands for facets too. */
function openFeedWith(tag: Tag) {
  const { page, filter } = openSelection.get();
  const narrowed = withTags({ ...filter, search: '' }, [tag]);
  openTab('Feed', linkOf({ page: page === 'for-you' ? page : 'all', filter: narrowed }));
}

/** The feed supplies its filter. Elsewhere, industry and region are gold and a tag opens the feed. */
export const TagFilterContext = createContext<TagFilter>({
  isMatch: (tag) => facetOf(tag) !== 'topics',
  pick: openFeedWith,
});

/** About what fits one line of a small phone. */
const LINE_CHARACTERS = 44;

/** One tag of each facet, a matching one first, then as many others as fit. */
function tagsToShow(tags: TagLists, isMatch: TagFilter['isMatch']) {
  const all = listTags(tags);
  const ranked = [...all.filter(isMatch), ...all.filter((tag) => !isMatch(tag))];
  const shown = FACETS.flatMap((facet) => ranked.find((tag) => facetOf(tag) === facet) ?? []);
  for (const tag of ranked) {
    const fits = [...shown, tag].map(tagLabel).join(' · ').length <= LINE_CHARACTERS;
    if (fits && !shown.includes(tag)) shown.push(tag);
  }
  return all.filter((tag) => shown.includes(tag));
}

/** "Energy · Europe · Markets" on one line, 44 px high. */
export function TagLine({ tags }: { tags: TagLists }) {
  const { t } = useTranslation();
  const { isMatch, pick } = use(TagFilterContext);
  return (
    <View style={styles.line}>
      {tagsToShow(tags, isMatch).map((tag, position) => (
        <Fragment key={position}>
          {position > 0 && (
            <Text aria-hidden variant="tag" tone="faint">
              ·
            </Text>
          )}
          <Touchable
            aria-label={t('feed.row.filterBy', { tag: tagLabel(tag) })}
            hitSlop={space.xs}
            onPress={() => {
              haptics.light();
              pick(tag);
            }}
            style={styles.tag}
          >
            <Text variant="tag" tone={isMatch(tag) ? 'gold' : 'faint'} numberOfLines={1}>
              {tagLabel(tag)}
            </Text>
          </Touchable>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexShrink: 1,
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -space.xs,
  },
  tag: { flexShrink: 1, minHeight: sizes.target, paddingHorizontal: space.xs, justifyContent: 'center' },
});
