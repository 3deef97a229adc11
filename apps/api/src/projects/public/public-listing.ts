import { LABELS } from '@investor-network/contract/labels';
import { SUMMARY_FORMAT } from '@investor-network/contract/project-card';
import { filingOf, listingOf } from '@investor-network/contract/projects';
import { formatDay, markdownHtml, paragraphHtml } from '../../common/html';
import type { Project } from '../project.entity';

/** All that people outside the network get of a live listing. It lacks the amounts, the round's terms and the deck. */
export function publicListingOf(project: Project) {
  const listing = listingOf(project);
  const { title, oneLiner, summary, logoUrl, imageUrls, traction, team, website, links } = listing;
  return {
    ...{ title, oneLiner, summary, logoUrl, imageUrls, traction, team },
    filing: filingOf(listing),
    needs: listing.needs.map((need) => LABELS.need[need]),
    links: [...new Set([website ?? [], links].flat())],
  };
}

export type PublicListing = ReturnType<typeof publicListingOf>;

/** A live listing as the body of a note for other servers, after its title. */
export function listingNoteHtml(project: Project, expiresAt: Date, pageUrl: string): string {
  const { oneLiner, summary, filing, needs, traction } = publicListingOf(project);
  const facts = [
    filing,
    ...traction.map(({ value, label }) => `${label}: ${value}`),
    needs.length > 0 && `Looking for: ${needs.join(', ')}`,
    `Listed until ${formatDay(expiresAt)}`,
  ];
  return [
    oneLiner && paragraphHtml({ text: oneLiner }),
    markdownHtml(summary, SUMMARY_FORMAT),
    paragraphHtml({ text: facts.filter(Boolean).join('\n') }),
    paragraphHtml({ text: pageUrl, href: pageUrl }),
  ].join('');
}
