import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database';
import { lockedItemSql } from '../../feed/feed-sql';
import { Deliveries } from '../outbound/deliveries';
import type { SharedNote } from '../shared-notes';
import type { Sender } from './remote-actors';

/** A trigger adds these to the post's count of likes. Comments and projects have none. */
@Injectable()
export class Likes {
  constructor(
    private readonly database: Database,
    private readonly deliveries: Deliveries,
  ) {}

  async add(note: SharedNote, sender: Sender, likeUrl: string): Promise<void> {
    await this.deliveries.noteReached(note.actorId, [sender.inbox]);
    if (note.kind !== 'post') return;
    await this.database.rows(
      `INSERT INTO remote_likes SELECT id, $2, $3 FROM ${lockedItemSql('$1')} item
       ON CONFLICT (item_id, remote_url) DO UPDATE SET activity_url = $3`,
      [note.sourceId, sender.url, likeUrl],
    );
  }

  async removeFromPostsOf(actorId: string, senderUrl: string): Promise<void> {
    await this.database.rows(
      `DELETE FROM remote_likes WHERE remote_url = $2
         AND item_id IN (SELECT source_id FROM shared_notes WHERE actor_id = $1)`,
      [actorId, senderUrl],
    );
  }

  /** By the Like's id, or by what it liked. */
  async remove(senderUrl: string, likeUrl?: string, noteId?: string): Promise<void> {
    await this.database.rows(
      `DELETE FROM remote_likes WHERE remote_url = $1
         AND (activity_url = $2 OR item_id = (SELECT source_id FROM shared_notes WHERE id = $3))`,
      [senderUrl, likeUrl, noteId],
    );
  }
}
