import { t } from 'i18next';
import type { ProjectCard } from '@investor-network/contract/project-card';
import { formatCompactAmount } from '@investor-network/contract/money';
import type { Tags } from '@investor-network/contract/vocabulary';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { labelOf } from '@/i18n/vocabulary';
import { openPath } from '@/navigation/open';
import { Byline, FeedRow, RowText } from '@/screens/feed/FeedRow';
import { SaveButton } from '@/screens/feed/ReactionButtons';
import { TagLine } from '@/screens/feed/TagLine';

const DAY_MS = 24 * 60 * 60 * 1000;

/** "26 days left". Rounded, so that a device whose clock is a little behind never says 31. */
export function timeLeft(expiresAt: string) {
  const days = (Date.parse(expiresAt) - Date.now()) / DAY_MS;
  if (days <= 0) return t('feed.project.ended');
  return days < 1 ? t('feed.project.lastDay') : t('feed.project.daysLeft', { count: Math.round(days) });
}

/** "Seeks co-founder, advisor" */
export function seekingOf(needs: ProjectCard['needs']) {
  const sought = needs.map((need) => labelOf('need', need).toLowerCase()).join(', ');
  return sought && t('feed.project.seeks', { needs: sought });
}

/** "MVP · Seeks investor · €750K" */
function termsOf({ stage, needs, amountSought, currency }: ProjectCard) {
  return [
    labelOf('stage', stage),
    seekingOf(needs),
    amountSought && currency && formatCompactAmount(amountSought, currency),
  ]
    .filter(Boolean)
    .join(' · ');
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
      <RowText title={project.title} summary={project.summary} />
      <Text variant="label">{termsOf(project)}</Text>
    </FeedRow>
  );
}
