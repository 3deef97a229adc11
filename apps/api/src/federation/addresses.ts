import { idSchema } from '@investor-network/contract/fields';
import { Injectable } from '@nestjs/common';
import { Settings } from '../common/settings';

const OWN_PATH = /^\/users\/(?<handle>[\w.]+)(?:\/notes\/(?<noteId>[^/]+))?$/;

/** A server's name and every name above it, so that a block covers subdomains. */
export function domainsOf(url: string): string[] {
  const labels = new URL(url).hostname.replace(/\.+$/, '').split('.');
  return labels.map((_, index) => labels.slice(index).join('.'));
}

export const isSameServer = (one: string, other: string) => new URL(one).origin === new URL(other).origin;

/** What other servers know our things by. Browsers get a page at the same addresses. */
@Injectable()
export class Addresses {
  constructor(private readonly settings: Settings) {}

  get origin(): string {
    return this.settings.publicUrl;
  }

  get sharedInbox(): string {
    return `${this.origin}/inbox`;
  }

  actor(handle: string): string {
    return `${this.origin}/users/${handle}`;
  }

  key(handle: string): string {
    return `${this.actor(handle)}#main-key`;
  }

  note({ handle, id }: { handle: string; id: string }): string {
    return `${this.actor(handle)}/notes/${id}`;
  }

  /** What an address of ours names. Neither part for anyone else's. */
  parse(url: string): { handle?: string; noteId?: string } {
    const { origin, pathname } = new URL(url);
    const { handle, noteId } = (origin === this.origin ? OWN_PATH.exec(pathname)?.groups : undefined) ?? {};
    return noteId ? { noteId: idSchema.safeParse(noteId).data } : { handle };
  }
}
