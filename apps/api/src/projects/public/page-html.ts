import { isolated } from '@investor-network/contract/isolated';
import { linkLabel } from '@investor-network/contract/links';
import { LABELS } from '@investor-network/contract/labels';
import { excerpt, plainText } from '@investor-network/contract/markdown';
import type { MemberSummary } from '@investor-network/contract/members';
import { PRODUCT_NAME } from '@investor-network/contract/product';
import {
  CLOSE_REASON_LABELS,
  endedCardOf,
  monogramOf,
  SUMMARY_FORMAT,
} from '@investor-network/contract/project-card';
import { summaryExcerpt } from '@investor-network/contract/project-excerpt';
import { teamWith } from '@investor-network/contract/projects';
import { escapeHtml as text, formatDay, markdownHtml, paragraphHtml } from '../../common/html';
import type { Settings } from '../../common/settings';
import { PAGE_STYLE } from './page-style';
import { LINK_PREVIEW_SIZE, previewVersionOf } from './preview-content';
import { publicListingOf, type PublicListing } from './public-listing';
import type { PublicProject } from './public-projects';
import { publicPathOf } from './public-url';

// Everything that a member wrote goes through `text` or `markdownHtml`.

type Site = Pick<Settings, 'publicUrl' | 'appLink'>;

const MOST_BYTES = 40_000;

const LOCK_ICON =
  '<svg width="20" height="20" viewBox="0 0 20 20" fill="none" stroke="currentColor" stroke-width="1.5" aria-hidden="true"><rect x="4" y="8.5" width="12" height="9" rx="1.5"/><path d="M6.5 8.5V6a3.5 3.5 0 0 1 7 0v2.5M10 12v2"/></svg>';

const section = (title: string, content: string) =>
  content && `<section><h2>${title}</h2>${content}</section>`;

const tiles = (kind: string, items: string[]) =>
  items.length > 0
    ? `<ul class="tiles">${items.map((item) => `<li class="${kind}">${item}</li>`).join('')}</ul>`
    : '';

function heading(project: { id: string; title: string; logoUrl: string | null }, note = ''): string {
  const { letter, color } = monogramOf(project);
  const logo = project.logoUrl
    ? `<img class="logo" src="${project.logoUrl}" alt="">`
    : `<div class="logo on-${color}" aria-hidden="true">${text(letter)}</div>`;
  return `<div class="row">${logo}<div><h1>${text(project.title)}</h1><small>${text(note)}</small></div></div>`;
}

function person(name: string, role: string, avatarUrl?: string | null): string {
  const [initial = ''] = name;
  const avatar = avatarUrl
    ? `<img class="avatar" src="${avatarUrl}" alt="">`
    : `<div class="avatar" aria-hidden="true">${text(initial.toUpperCase())}</div>`;
  return `<div class="row">${avatar}<div><b>${text(name)}</b><small>${text(role)}</small></div></div>`;
}

function teamHtml(owner: MemberSummary, team: PublicListing['team']): string {
  const { ownerRole, others } = teamWith(owner.displayName, team);
  return [
    person(owner.displayName, ownerRole || LABELS.role[owner.role], owner.avatarUrl),
    ...others.map(({ name, role }) => person(name, role)),
  ].join('');
}

interface Page {
  title: string;
  head?: string;
  content: string[];
  action: { label: string; href: string };
}

const page = (site: Site, { title, head = '', content, action }: Page) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<title>${text(isolated(title))} · ${PRODUCT_NAME}</title>
${head}
<style>${PAGE_STYLE}</style>
</head>
<body>
<header><a href="${site.appLink('/')}">${PRODUCT_NAME}</a></header>
<main>${content.join('')}</main>
<footer><a href="${text(action.href)}">${text(action.label)}</a></footer>
</body>
</html>`;

function previewTags(site: Site, project: PublicProject, description: string): string {
  const url = site.publicUrl + publicPathOf(project.id);
  const properties = {
    'og:type': 'website',
    'og:site_name': PRODUCT_NAME,
    'og:url': url,
    'og:title': project.title,
    'og:description': description,
    'og:image': `${url}/card.jpg?v=${previewVersionOf(project)}`,
    'og:image:type': 'image/jpeg',
    'og:image:width': String(LINK_PREVIEW_SIZE.width),
    'og:image:height': String(LINK_PREVIEW_SIZE.height),
    'og:image:alt': project.title,
  };
  return [
    `<meta name="description" content="${text(description)}">`,
    ...Object.entries(properties).map(
      ([name, value]) => `<meta property="${name}" content="${text(value)}">`,
    ),
    '<meta name="twitter:card" content="summary_large_image">',
  ].join('\n');
}

const browseAction = (site: Site) => ({ label: 'See live projects', href: site.appLink('/projects') });

function linkHtml(link: string, isPlain: boolean): string {
  const label = text(excerpt(linkLabel(link), 60));
  return isPlain
    ? `<p class="row">${label}</p>`
    : `<a class="row" href="${text(link)}" rel="nofollow noopener noreferrer ugc">${label}</a>`;
}

function livePage(site: Site, project: PublicProject, plainParts: ('summary' | 'links')[]): string {
  const { id, owner, industry, region } = project;
  const listing = publicListingOf(project);
  const { title, oneLiner, summary, imageUrls } = listing;
  const figures = listing.traction.map(
    ({ value, label }) => `<b>${text(value)}</b><small>${text(label)}</small>`,
  );
  const pictures = imageUrls.map(
    (url, index) =>
      `<a href="${url}"><img src="${url}" loading="lazy" alt="Picture ${index + 1} of ${imageUrls.length}"></a>`,
  );
  const links = listing.links.map((link) => linkHtml(link, plainParts.includes('links')));
  const about = plainParts.includes('summary')
    ? paragraphHtml({ text: plainText(summary, SUMMARY_FORMAT) })
    : markdownHtml(summary, SUMMARY_FORMAT);
  return page(site, {
    title,
    head: previewTags(site, project, oneLiner ?? summaryExcerpt(summary)),
    content: [
      heading({ ...listing, id }, listing.filing),
      oneLiner ? `<p class="prose">${text(oneLiner)}</p>` : '',
      section('Traction, as the founder reports it', tiles('figure', figures)),
      section('Looking for', tiles('chip', listing.needs)),
      section('Team', teamHtml(owner, listing.team)),
      section('About', `<div class="prose">${about}</div>`),
      tiles('picture', pictures),
      section('Links', links.join('')),
      `<p class="row note">${LOCK_ICON}The round’s terms and the deck are for members.</p>`,
      `<small>${owner.isSample ? 'A sample listing. ' : ''}Written by the founder and not checked by us. Not an offer of securities.
<a href="${site.appLink(`/projects/${id}?report=1`)}">Report this page</a>.</small>`,
    ],
    action: {
      label: `Get in touch with ${isolated(owner.displayName)}`,
      // Onboarding starts from the project's industry and region.
      href: site.appLink(`/projects/${id}?contact=1&industry=${industry}&region=${region}`),
    },
  });
}

/** Markup can be many times its text, so a page that would be too heavy gives up some of it, and none of the words. */
function lightLivePage(site: Site, project: PublicProject): string {
  const ifLight = (html: string) => (Buffer.byteLength(html) < MOST_BYTES ? html : undefined);
  return (
    ifLight(livePage(site, project, [])) ??
    ifLight(livePage(site, project, ['summary'])) ??
    livePage(site, project, ['summary', 'links'])
  );
}

function endedPage(site: Site, project: PublicProject): string {
  const card = endedCardOf(project);
  const day = formatDay(project.expiresAt);
  const ending =
    card.closeReason && card.closeReason !== 'other'
      ? `The owner closed this listing on ${day}: ${CLOSE_REASON_LABELS[card.closeReason]}.`
      : `This listing ended on ${day}.`;
  return page(site, {
    title: card.title,
    head: previewTags(site, project, ending),
    content: [
      heading({ ...card, id: project.id }),
      `<p class="note">${ending}</p>`,
      teamHtml(project.owner, []),
    ],
    action: browseAction(site),
  });
}

export const projectPage = (site: Site, project: PublicProject) =>
  project.isLive ? lightLivePage(site, project) : endedPage(site, project);

/** The same whether the project is private, removed or never was, so that the page tells nothing of it. */
export const missingPage = (site: Site) =>
  page(site, {
    title: 'Not available',
    content: [
      '<h1>This page is not available</h1>',
      '<p>Its owner may have turned it off, or the link may be cut short.</p>',
    ],
    action: browseAction(site),
  });
