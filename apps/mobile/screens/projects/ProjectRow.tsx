import { t } from 'i18next';
import { View } from 'react-native';
import { formatCompactAmount } from '@investor-network/contract/money';
import type { ProjectCard } from '@investor-network/contract/project-card';
import type { Listing } from '@investor-network/contract/projects';
import { withParents, type Tags } from '@investor-network/contract/vocabulary';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { labelOf } from '@/i18n/vocabulary';
import { openPath } from '@/navigation/open';
import { Byline, FeedRow } from '@/screens/feed/FeedRow';
import { SaveButton } from '@/screens/feed/ReactionButtons';
import { TagLine } from '@/screens/feed/TagLine';
import { ProjectLogo } from './ProjectLogo';

const DAY_MS = 24 * 60 * 60 * 1000;

/** "26 days left". Rounded, so that a device whose clock is a little behind never says 31. */
export function timeLeft(expiresAt: string) {
  const days = (Date.parse(expiresAt) - Date.now()) / DAY_MS;
  if (days <= 0) return t('feed.project.ended');
  return days < 1 ? t('feed.project.lastDay') : t('feed.project.daysLeft', { count: Math.round(days) });
}

export const tagsOf = ({
  industry,
  sector,
  region,
  country,
}: Pick<Listing, 'industry' | 'sector' | 'region' | 'country'>) =>
  withParents({
    industries: industry ? [industry] : [],
    sectors: sector ? [sector] : [],
    regions: region ? [region] : [],
    countries: country ? [country] : [],
  });

/** "40% committed". Rounded down, so that only a full round reads as full. */
export function committedShare({
  amountSought,
  amountCommitted,
}: Pick<ProjectCard, 'amountSought' | 'amountCommitted'>) {
  if (!amountSought || !amountCommitted) return null;
  if (amountCommitted > amountSought) return t('projects.listing.oversubscribed');
  return t('projects.listing.committedShare', {
    percent: Math.floor((100 * amountCommitted) / amountSought) || '<1',
  });
}

/** "40% committed · MVP · Seeks co-founder, advisor" */
function termsOf(card: ProjectCard) {
  // Beside an amount, that an investor is sought goes without saying.
  const sought = card.needs
    .filter((need) => need !== 'investor' || !card.amountSought)
    .map((need) => labelOf('need', need).toLowerCase())
    .join(', ');
  return [
    committedShare(card),
    labelOf('stage', card.stage),
    sought && t('feed.project.seeks', { needs: sought }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** What a live project leads with in any list: its logo, its amount and its one-liner. */
export function ProjectSummary({ project }: { project: ProjectCard & { id: string } }) {
  const { title, oneLiner, summary, amountSought, currency } = project;
  return (
    <>
      <View style={[layout.row, layout.stack]}>
        <ProjectLogo project={project} size="medium" />
        <View style={layout.fill}>
          <Text variant="header" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="note" tone="supporting">
            {amountSought && currency ? (
              <>
                <Text variant="name" tone="gold">
                  {formatCompactAmount(amountSought, currency)}
                </Text>
                {' · '}
              </>
            ) : null}
            {termsOf(project)}
          </Text>
        </View>
      </View>
      <Text variant="excerpt" tone="supporting" numberOfLines={3}>
        {oneLiner ?? summary}
      </Text>
    </>
  );
}

interface ProjectRowProps {
  project: ProjectCard & { id: string; expiresAt: string; saved: boolean; owner?: { isSample: boolean } };
  tags: Tags;
  isPreview?: boolean;
}

export function ProjectRow({ project, tags, isPreview }: ProjectRowProps) {
  return (
    <FeedRow
      head={
        <>
          <Icon name="rocket-launch" size="small" tone="gold" />
          <Byline
            name={t('feed.project.kind')}
            tone="gold"
            details={[timeLeft(project.expiresAt)]}
            isSample={project.owner?.isSample}
          />
        </>
      }
      headAction={!isPreview && <SaveButton item={project} />}
      onOpen={isPreview ? undefined : () => openPath(`/projects/${project.id}`)}
      foot={<TagLine tags={tags} />}
    >
      <ProjectSummary project={project} />
    </FeedRow>
  );
}
