import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import type { FundingEvent } from '@investor-network/contract/events';
import type { FeedNews, FeedProject } from '@investor-network/contract/feed';
import type { FineTags } from '@investor-network/contract/vocabulary';
import { space } from '@investor-network/design-tokens';
import { Text } from '@/components/Text';
import { labelOf } from '@/i18n/vocabulary';
import { openPath } from '@/navigation/open';
import { CompactItemRow } from '@/screens/feed/CompactItemRow';
import { CompactRow } from '@/screens/feed/CompactRow';
import { amountOf, eventLabel } from '@/screens/feed/events';
import { SaveButton } from '@/screens/feed/ReactionButtons';
import { openStoryMenu } from '@/screens/news/actions';
import type { SectionedItem } from './use-brief';

/** The finest tags that it has. */
const fieldOf = ({ sectors: [sector], industries: [industry] }: FineTags) =>
  sector ? labelOf('sector', sector) : industry && labelOf('industry', industry);
const locationOf = ({ countries: [country], regions: [region] }: FineTags) =>
  country ? labelOf('country', country) : region && labelOf('region', region);

const pressesOf = (story: FeedNews) => ({
  onOpen: () => openPath(`/news/${story.id}`),
  onLongPress: () => openStoryMenu(story),
});

function RoundRow({ story, event }: { story: FeedNews; event: FundingEvent }) {
  return (
    <CompactRow
      {...pressesOf(story)}
      title={event.company}
      details={[
        fieldOf(story),
        locationOf(story),
        event.round && labelOf('round', event.round),
        story.isSample && t('common.sample'),
      ]}
      trailing={
        <Text variant="control" tone="gold" style={styles.amount}>
          {amountOf(event)}
        </Text>
      }
    />
  );
}

function StoryRow({ story, view }: { story: FeedNews; view?: string }) {
  return (
    <CompactRow
      {...pressesOf(story)}
      title={story.headline}
      lead={[story.followed?.join(', '), story.event && eventLabel(story.event)]}
      details={[
        story.alsoInCount > 0 ? t('news.sources', { count: story.alsoInCount + 1 }) : story.source.name,
        view ?? (story.followed ? undefined : fieldOf(story)),
        story.isSample && t('common.sample'),
      ]}
      action={<SaveButton item={story} />}
    />
  );
}

function FitRow({ project }: { project: FeedProject }) {
  return (
    <CompactRow
      title={project.title}
      lead={[amountOf({ amount: project.amountSought, currency: project.currency })]}
      details={[
        labelOf('stage', project.stage),
        fieldOf(project),
        locationOf(project),
        project.owner.isSample && t('common.sample'),
      ]}
      onOpen={() => openPath(`/projects/${project.id}`)}
      action={<SaveButton item={project} />}
    />
  );
}

/** Each section words its rows by why they are there. */
export function BriefRow({ item }: { item: SectionedItem }) {
  if (item.kind === 'project' && item.section === 'projects' && !item.ended) return <FitRow project={item} />;
  if (item.kind !== 'news') return <CompactItemRow item={item} />;
  return item.section === 'raised' && item.event?.type === 'funding' ? (
    <RoundRow story={item} event={item.event} />
  ) : (
    <StoryRow story={item} view={item.view} />
  );
}

const styles = StyleSheet.create({ amount: { paddingHorizontal: space.md } });
