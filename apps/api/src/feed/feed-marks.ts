import type { Likes } from '@investor-network/contract/feed';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { notFound } from '../common/errors';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { FeedReader } from './feed-reader';

// Selecting the item under a lock turns a removal that races the insert into nothing to do.
const STILL_THERE = 'FROM feed_items WHERE id = $2 FOR KEY SHARE ON CONFLICT DO NOTHING';

/** Saves and likes. Each call can be repeated. */
@Injectable()
export class FeedMarks implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly reader: FeedReader,
    private readonly accountData: AccountData,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    const download = (sql: string) => (memberId: string) => this.database.rows(sql, [memberId]);
    this.accountData.register({
      name: 'saves',
      download: download(
        `SELECT id, kind, cards[1]::json ->> 'url' AS url, saved_at AS "savedAt"
         FROM feed_saves JOIN feed_items ON id = item_id LEFT JOIN feed_index USING (id) WHERE member_id = $1 ORDER BY saved_at`,
      ),
    });
    this.accountData.register({
      name: 'likes',
      download: download('SELECT item_id AS "postId" FROM feed_likes WHERE member_id = $1'),
    });
  }

  async save(memberId: string, id: string): Promise<void> {
    if (!(await this.reader.item(memberId, id, { withEnded: true }))) throw notFound('item');
    await this.database.rows(`INSERT INTO feed_saves SELECT $1, id, $3 ${STILL_THERE}`, [
      memberId,
      id,
      this.clock.now(),
    ]);
  }

  async unsave(memberId: string, id: string): Promise<void> {
    await this.database.rows('DELETE FROM feed_saves WHERE member_id = $1 AND item_id = $2', [memberId, id]);
  }

  async like(memberId: string, postId: string): Promise<Likes> {
    await this.likesOf(memberId, postId);
    await this.database.rows(`INSERT INTO feed_likes SELECT $1, id ${STILL_THERE}`, [memberId, postId]);
    return this.likesOf(memberId, postId);
  }

  async unlike(memberId: string, postId: string): Promise<Likes> {
    await this.database.rows('DELETE FROM feed_likes WHERE member_id = $1 AND item_id = $2', [
      memberId,
      postId,
    ]);
    return this.likesOf(memberId, postId);
  }

  private async likesOf(memberId: string, postId: string): Promise<Likes> {
    const item = await this.reader.item(memberId, postId);
    if (item?.kind !== 'post') throw notFound('post');
    return { liked: item.liked, likeCount: item.likeCount };
  }
}
