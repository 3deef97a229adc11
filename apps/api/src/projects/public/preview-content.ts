import { excerpt } from '@investor-network/contract/markdown';
import { monogramOf } from '@investor-network/contract/project-card';
import { summaryExcerpt } from '@investor-network/contract/project-excerpt';
import { PROJECT_LIMITS } from '@investor-network/contract/project-fields';
import { publicListingOf } from './public-listing';
import type { PublicProject } from './public-projects';

export const LINK_PREVIEW_SIZE = { width: 1200, height: 630 } as const;

/** Changes whenever the picture would. */
export const previewVersionOf = ({ revision, isLive }: PublicProject) =>
  `${revision}${isLive ? '' : '-ended'}`;

/** What a link's preview picture shows. It holds nothing that the page lacks. */
export function previewContentOf(project: PublicProject, logo: Buffer | undefined) {
  const { title, oneLiner, summary, filing } = publicListingOf(project);
  const pitch = oneLiner ?? excerpt(summaryExcerpt(summary), PROJECT_LIMITS.oneLiner.max);
  const words = project.isLive ? { pitch, filing } : { pitch: 'This listing has ended.', filing: '' };
  return { title, logo, monogram: monogramOf(project), ...words };
}

export type PreviewContent = ReturnType<typeof previewContentOf>;
