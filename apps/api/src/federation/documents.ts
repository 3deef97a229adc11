import type { RemoteActor } from '@investor-network/contract/posts';
import { PRODUCT_NAME } from '@investor-network/contract/product';
import { uploadPath } from '@investor-network/contract/uploads';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { Addresses } from './addresses';
import { SERVER_HANDLE, type LocalActor } from './local-actors';
import type { SharedNote } from './shared-notes';

export const ACTIVITY_STREAMS = 'https://www.w3.org/ns/activitystreams';
export const SECURITY = 'https://w3id.org/security/v1';
export const EVERYONE = `${ACTIVITY_STREAMS}#Public`;
export const ACTIVITY_JSON = 'application/activity+json';
/** What ActivityPub allows a document to be sent as. */
export const ACTIVITY_TYPES = [ACTIVITY_JSON, 'application/ld+json'];

const CONTEXT = [
  ACTIVITY_STREAMS,
  SECURITY,
  {
    manuallyApprovesFollowers: 'as:manuallyApprovesFollowers',
    toot: 'http://joinmastodon.org/ns#',
    suspended: 'toot:suspended',
  },
];

export const withContext = (document: object) => ({ '@context': CONTEXT, ...document });

/** Everything that we tell other servers. Written as plain JSON, because most of them read it as that. */
@Injectable()
export class Documents {
  constructor(private readonly addresses: Addresses) {}

  /** Mastodon hides a `suspended` actor's posts, and shows them again when that is lifted. */
  actor({ handle, publicKey, profile }: LocalActor) {
    const id = this.addresses.actor(handle);
    return {
      id,
      url: id,
      preferredUsername: handle,
      inbox: `${id}/inbox`,
      outbox: `${id}/outbox`,
      endpoints: { sharedInbox: this.addresses.sharedInbox },
      publicKey: { id: this.addresses.key(handle), owner: id, publicKeyPem: publicKey },
      ...(handle === SERVER_HANDLE
        ? { type: 'Application', name: PRODUCT_NAME }
        : {
            type: 'Person',
            followers: `${id}/followers`,
            manuallyApprovesFollowers: false,
            suspended: !profile,
            name: profile?.name,
            icon: profile?.avatarId ? this.image(uploadPath(profile.avatarId)) : undefined,
          }),
    };
  }

  note(note: SharedNote) {
    const id = this.addresses.note(note);
    const { html, images, inReplyTo, answersUrl, mentions } = note.content;
    return {
      id,
      url: id,
      type: 'Note',
      attributedTo: this.addresses.actor(note.handle),
      ...this.audience(note.handle, mentions),
      inReplyTo: answersUrl ?? inReplyTo,
      // Mastodon notifies those who have a Mention. Being in `cc` alone only gives them access.
      tag: mentions?.map(({ url, handle }) => ({ type: 'Mention', href: url, name: handle })),
      content: html,
      attachment: images.map(({ url, width, height }) => ({ ...this.image(url), width, height })),
      published: note.publishedAt,
      updated: note.updatedAt ?? undefined,
    };
  }

  create(note: SharedNote) {
    return {
      ...this.carrying('Create', note),
      id: `${this.addresses.note(note)}#create`,
      published: note.publishedAt,
    };
  }

  update(note: SharedNote) {
    return this.carrying('Update', note);
  }

  deleteNote(note: SharedNote) {
    return this.activity('Delete', note.handle, { id: this.addresses.note(note), type: 'Tombstone' });
  }

  /** A Reject also ends a follow that was accepted. */
  answerFollow(type: 'Accept' | 'Reject', handle: string, follow: { id: string; actor: string }) {
    const object = {
      id: follow.id,
      type: 'Follow',
      actor: follow.actor,
      object: this.addresses.actor(handle),
    };
    return { ...this.activity(type, handle, object), to: [follow.actor], cc: undefined };
  }

  activity(
    type: 'Create' | 'Update' | 'Delete' | 'Accept' | 'Reject',
    handle: string,
    object: object | string,
  ) {
    const actor = this.addresses.actor(handle);
    return { id: `${actor}#${randomUUID()}`, type, actor, ...this.audience(handle), object };
  }

  private carrying(type: 'Create' | 'Update', note: SharedNote) {
    return {
      ...this.activity(type, note.handle, this.note(note)),
      ...this.audience(note.handle, note.content.mentions),
    };
  }

  private audience(handle: string, mentions: RemoteActor[] = []) {
    return {
      to: [EVERYONE],
      cc: [`${this.addresses.actor(handle)}/followers`, ...mentions.map(({ url }) => url)],
    };
  }

  private image(path: string) {
    return { type: 'Image', mediaType: 'image/jpeg', url: this.addresses.origin + path };
  }
}
