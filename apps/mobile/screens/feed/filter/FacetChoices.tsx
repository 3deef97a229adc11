import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROUNDS } from '@investor-network/contract/events';
import type { Facet, FeedCounts, FeedFilter } from '@investor-network/contract/feed-filter';
import { TOPICS, withParents } from '@investor-network/contract/vocabulary';
import { space } from '@investor-network/design-tokens';
import { MultipleChoice } from '@/components/form/ChoiceGroup';
import { findBranches, tagTest, wholeParents } from '@/components/tags/families';
import { TagTree } from '@/components/tags/TagTree';
import { SectionLabel } from '@/components/Text';
import { useMe } from '@/context/me';
import { optionsOf } from '@/i18n/vocabulary';
import { normalised } from '../facets';

const SHOWN_AT_FIRST = { industries: 4, regions: 3, rounds: 5 };

interface ChoicesProps {
  filter: FeedFilter;
  onChange: (filter: FeedFilter) => void;
  counts: FeedCounts | undefined;
  /** What the box to find a tag holds. */
  typed: string;
}

function Industries({ filter, onChange, counts, typed }: ChoicesProps) {
  return (
    <TagTree
      family="industry"
      value={{ parents: withParents(filter).industries, children: filter.sectors }}
      onChange={(choice) =>
        onChange({ ...filter, industries: wholeParents('industry', choice), sectors: choice.children })
      }
      counts={counts && { ...counts.industries, ...counts.sectors }}
      search={typed}
      favourites={useMe().industries}
      collapseAfter={SHOWN_AT_FIRST.industries}
    />
  );
}

function Regions({ filter, onChange, counts, typed }: ChoicesProps) {
  return (
    <TagTree
      family="region"
      value={{ parents: withParents(filter).regions, children: filter.countries }}
      onChange={(choice) =>
        onChange({ ...filter, regions: wholeParents('region', choice), countries: choice.children })
      }
      counts={counts && { ...counts.regions, ...counts.countries }}
      search={typed}
      favourites={useMe().regions}
      collapseAfter={SHOWN_AT_FIRST.regions}
    />
  );
}

function findTopics(typed: string) {
  const isFound = tagTest(typed);
  return {
    topics: optionsOf('topic', TOPICS).filter(({ value, label }) => isFound(value, label)),
    rounds: optionsOf('round', ROUNDS).filter(({ value, label }) => isFound(value, label)),
  };
}

function Topics({ filter, onChange, counts, typed }: ChoicesProps) {
  const { t } = useTranslation();
  const { topics, rounds } = findTopics(typed);
  const showsRounds = typed.trim() === '' ? filter.topics.includes('funding') : rounds.length > 0;
  return (
    <View style={styles.topics}>
      <MultipleChoice
        hideLabel
        label={t('feed.facets.topics')}
        options={topics.map((option) => ({ ...option, count: counts?.topics[option.value] }))}
        value={filter.topics}
        onChange={(ids) =>
          onChange({ ...filter, topics: ids, rounds: ids.includes('funding') ? filter.rounds : [] })
        }
      />
      {showsRounds && (
        <MultipleChoice
          label={t('feed.filter.rounds')}
          options={rounds.map((option) => ({ ...option, count: counts?.rounds[option.value] }))}
          collapseAfter={SHOWN_AT_FIRST.rounds}
          value={filter.rounds}
          onChange={(ids) => onChange(normalised({ ...filter, rounds: ids }))}
        />
      )}
    </View>
  );
}

const FACET_PARTS = {
  industries: { Choices: Industries, find: (typed: string) => findBranches('industry', typed) },
  regions: { Choices: Regions, find: (typed: string) => findBranches('region', typed) },
  topics: { Choices: Topics, find: (typed: string) => Object.values(findTopics(typed)).flat() },
};

/** One facet under its label, or nothing when none of its tags is called what was typed. */
export function FacetChoices({ facet, ...props }: ChoicesProps & { facet: Facet }) {
  const { t } = useTranslation();
  const { Choices, find } = FACET_PARTS[facet];
  if (find(props.typed).length === 0) return null;
  return (
    <View style={styles.facet}>
      <SectionLabel>{t(`feed.facets.${facet}`)}</SectionLabel>
      <Choices {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  facet: { paddingTop: space.lg, gap: space.xs },
  topics: { gap: space.md },
});
