import type { Page } from '@investor-network/contract/paging';
import type { RemoteActor } from '@investor-network/contract/posts';
import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database';
import { RemoteBlocks } from '../../posts/remote-blocks';
import { blockedSql } from '../blocked-servers';
import { Documents } from '../documents';
import { LocalActors, type LocalActor } from '../local-actors';
import { Deliveries } from '../outbound/deliveries';
import type { Sender } from './remote-actors';

const PAGE_LENGTH = 50;

// Followers on a blocked server are kept but not counted, so that unblocking brings them back.
const FOLLOWERS = `remote_followers JOIN remote_actors ON url = remote_url
  WHERE actor_id = $1 AND NOT ${blockedSql('domains')}`;

@Injectable()
export class Followers {
  constructor(
    private readonly database: Database,
    private readonly actors: LocalActors,
    private readonly blocks: RemoteBlocks,
    private readonly documents: Documents,
    private readonly deliveries: Deliveries,
  ) {}

  of(actorId: string): Promise<RemoteActor[]> {
    return this.database.rows(`SELECT handle, url FROM ${FOLLOWERS}`, [actorId]);
  }

  async count(actorId: string): Promise<number> {
    return (await this.database.one<{ count: number }>(`SELECT count(*) FROM ${FOLLOWERS}`, [actorId])).count;
  }

  async list(actorId: string, after = ''): Promise<Page<RemoteActor>> {
    const rows = await this.database.rows<RemoteActor>(
      `SELECT handle, url FROM ${FOLLOWERS} AND remote_url > $2 ORDER BY remote_url LIMIT ${PAGE_LENGTH + 1}`,
      [actorId, after],
    );
    const items = rows.slice(0, PAGE_LENGTH);
    return { items, nextCursor: (rows.length > PAGE_LENGTH && items.at(-1)?.url) || null };
  }

  /** Accepts the follow, or rejects it if the member has blocked its sender. */
  add(actorId: string, sender: Sender, followUrl: string): Promise<void> {
    return this.actors.lock(actorId, async (actor) => {
      if (!actor.profile || !actor.memberId) return;
      if (await this.blocks.has(actor.memberId, sender.url))
        return this.answer('Reject', actor, sender, followUrl);
      await this.database.rows(
        `INSERT INTO remote_followers VALUES ($1, $2, $3)
         ON CONFLICT (actor_id, remote_url) DO UPDATE SET activity_url = $3`,
        [actorId, sender.url, followUrl],
      );
      await this.answer('Accept', actor, sender, followUrl);
    });
  }

  /** Ends a follow from our side, if there is one. */
  reject(actorId: string, sender: Sender): Promise<void> {
    return this.actors.lock(actorId, async (actor) => {
      const follow = await this.database.first<{ url: string }>(
        'DELETE FROM remote_followers WHERE actor_id = $1 AND remote_url = $2 RETURNING activity_url AS url',
        [actorId, sender.url],
      );
      if (follow) await this.answer('Reject', actor, sender, follow.url);
    });
  }

  /** By the Follow's id, or by whom it followed: some servers give the Follow a new id when they undo it. */
  async remove(senderUrl: string, followUrl?: string, handle?: string): Promise<void> {
    await this.database.rows(
      `DELETE FROM remote_followers WHERE remote_url = $1
         AND (activity_url = $2 OR actor_id = (SELECT id FROM local_actors WHERE handle = $3))`,
      [senderUrl, followUrl, handle],
    );
  }

  private answer(type: 'Accept' | 'Reject', { id, handle }: LocalActor, sender: Sender, followUrl: string) {
    const activity = this.documents.answerFollow(type, handle, { id: followUrl, actor: sender.url });
    return this.deliveries.send(id, [sender.inbox], activity);
  }
}
