import type { RemoteActor } from '@investor-network/contract/posts';
import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database';
import { blockedSql } from '../blocked-servers';
import { Documents } from '../documents';
import { LocalActors } from '../local-actors';
import { Deliveries } from '../outbound/deliveries';
import type { Sender } from './remote-actors';

// Followers on a blocked server are kept but not counted, so that unblocking brings them back.
const FOLLOWERS = `remote_followers JOIN remote_actors ON url = remote_url
  WHERE actor_id = $1 AND NOT ${blockedSql('domains')}`;

@Injectable()
export class Followers {
  constructor(
    private readonly database: Database,
    private readonly actors: LocalActors,
    private readonly documents: Documents,
    private readonly deliveries: Deliveries,
  ) {}

  of(actorId: string): Promise<RemoteActor[]> {
    return this.database.rows(`SELECT handle, url FROM ${FOLLOWERS}`, [actorId]);
  }

  async count(actorId: string): Promise<number> {
    return (await this.database.one<{ count: number }>(`SELECT count(*) FROM ${FOLLOWERS}`, [actorId])).count;
  }

  add(actorId: string, sender: Sender, followUrl: string): Promise<void> {
    return this.actors.lock(actorId, async ({ handle, profile }) => {
      if (!profile) return;
      await this.database.rows(
        `INSERT INTO remote_followers VALUES ($1, $2, $3)
         ON CONFLICT (actor_id, remote_url) DO UPDATE SET activity_url = $3`,
        [actorId, sender.url, followUrl],
      );
      const accept = this.documents.accept(handle, { id: followUrl, actor: sender.url });
      await this.deliveries.send(actorId, [sender.inbox], accept);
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
}
