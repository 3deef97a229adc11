import { fediHandleOf } from '@investor-network/contract/federation';
import { isolated } from '@investor-network/contract/isolated';
import type { Page } from '@investor-network/contract/paging';
import { PRODUCT_NAME } from '@investor-network/contract/product';
import { uploadPath } from '@investor-network/contract/uploads';
import { colors, radii, sizes, space } from '@investor-network/design-tokens';
import { Injectable } from '@nestjs/common';
import { escapeHtml, formatDay, pagePolicy } from '../../common/html';
import { Settings } from '../../common/settings';
import { Addresses } from '../addresses';
import { ACTIVITY_JSON } from '../documents';
import type { LocalActor } from '../local-actors';
import type { SharedNote } from '../shared-notes';

const STYLE = `
  :root { color-scheme: dark; }
  body { max-width: ${sizes.column}px; margin: auto; padding: ${space.gutter}px; overflow-wrap: anywhere;
    background: ${colors.page}; color: ${colors.main}; font: 16px/1.4 system-ui, sans-serif; }
  h1, article p, article li { unicode-bidi: plaintext; }
  a { color: ${colors.link}; }
  header { display: flex; align-items: center; gap: ${space.lg}px; padding: ${space.lg}px 0; }
  header img { border-radius: 50%; object-fit: cover; }
  h1 { margin: 0; font-size: 22px; }
  h1 a { color: inherit; text-decoration: none; }
  small, footer { color: ${colors.supporting}; font: 14px/1.5 system-ui, sans-serif; }
  article, footer { border-top: 1px solid ${colors.rule}; padding: ${space.lg}px 0; }
  article { font: 18px/1.55 Georgia, serif; }
  article img { max-width: 100%; height: auto; border-radius: ${radii.box}px; }
  blockquote { margin: 0; padding-left: ${space.lg}px; border-left: 2px solid ${colors.edge}; }`;

export const PAGE_POLICY = pagePolicy(STYLE);

/** What a browser gets at the address of a public profile or note. */
@Injectable()
export class Pages {
  constructor(
    private readonly addresses: Addresses,
    private readonly settings: Settings,
  ) {}

  profile(actor: LocalActor, { items, nextCursor }: Page<SharedNote>): string {
    const notes = items.map((note) => this.article(note)).join('') || '<p>Nothing is shared yet.</p>';
    const older = nextCursor ? `<p><a href="?cursor=${nextCursor}">Older</a></p>` : '';
    return this.page(actor, this.addresses.actor(actor.handle), notes + older, '/');
  }

  note(actor: LocalActor, note: SharedNote): string {
    const appPath = note.content.inReplyTo ? '/' : `/${note.kind}s/${note.sourceId}`;
    return this.page(actor, this.addresses.note(note), this.article(note), appPath);
  }

  private article(note: SharedNote): string {
    const { html, images, inReplyTo } = note.content;
    const pictures = images.map(
      ({ url, width, height }, index) =>
        `<img src="${url}" width="${width}" height="${height}" loading="lazy" alt="Image ${index + 1} of ${images.length}">`,
    );
    const parent = inReplyTo ? ` · <a href="${inReplyTo}">In reply to a post</a>` : '';
    const day = `<a href="${this.addresses.note(note)}">${formatDay(note.publishedAt)}</a>`;
    return `<article><small>${day}${parent}</small>${html}${pictures.join('')}</article>`;
  }

  private page({ handle, profile }: LocalActor, url: string, content: string, appPath: string): string {
    const name = escapeHtml(profile?.name ?? handle);
    const fediHandle = fediHandleOf(handle, this.addresses.origin);
    const size = sizes.avatar.large;
    const picture = profile?.avatarId
      ? `<img src="${uploadPath(profile.avatarId)}" width="${size}" height="${size}" alt="">`
      : '';
    return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${isolated(name)} on ${PRODUCT_NAME}</title>
<link rel="alternate" type="${ACTIVITY_JSON}" href="${url}">
<style>${STYLE}</style>
<header>${picture}<div>
<h1><a href="${this.addresses.actor(handle)}">${name}</a></h1><small>${fediHandle}</small>
</div></header>
<main>${content}</main>
<footer>
<p>To follow or reply, search for ${fediHandle} on Mastodon or a similar server.</p>
<p><a href="${this.settings.appLink(appPath)}">Open in ${PRODUCT_NAME}</a></p>
</footer>
</html>`;
  }
}
