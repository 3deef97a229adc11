import type { FeedKind } from '@investor-network/contract/feed-filter';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { conflict } from '../common/errors';
import { Jobs } from '../common/jobs/jobs';
import { Database } from '../database/database';
import { FeedAlerts } from './feed-alerts';
import { FeedAnnouncer } from './feed-announcer';
import type { IndexItem } from './index-item';
import { indexRow, UPSERT_ROWS } from './index-row';
import { bitOfKind } from './tag-bits';

/** How features put their items into the feed. Every call joins the caller's transaction. */
@Injectable()
export class FeedIndex implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly announcer: FeedAnnouncer,
    private readonly alerts: FeedAlerts,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.schedule('feed.tidy', '10 3 * * *', () => this.tidy());
  }

  /** Adds items or rewrites them. Of several with one id, the last counts. */
  async put(given: IndexItem[]): Promise<void> {
    // In the order of their ids, so that two batches that overlap cannot deadlock.
    const items = [...new Map(given.map((item) => [item.id, item])).values()].sort((one, other) =>
      one.id < other.id ? -1 : 1,
    );
    if (items.length === 0) return;
    await this.database.transaction(async () => {
      const stored = await this.storedPlaces(items);
      const now = this.clock.now();
      const rows = [];
      let batchId: number | undefined;
      for (const item of items) {
        const known = stored.get(item.id);
        // A project's id is chosen by its owner's app, and must not take over another item.
        if (known && !(known.kindBits & bitOfKind(item.kind))) throw conflict('This id is already in use');
        let place = known?.place;
        const isProject = item.kind === 'project';
        if (!place || (isProject && item.publishedAt > place.publishedAt)) {
          batchId ??= await this.openBatch(now);
          place = { batchId, publishedAt: isProject || item.publishedAt < now ? item.publishedAt : now };
          if (isProject) await this.alerts.raise(item.id);
        }
        rows.push(indexRow({ ...item, publishedAt: place.publishedAt }, place.batchId));
      }
      await this.database.rows(UPSERT_ROWS, [JSON.stringify(rows)]);
      this.database.afterCommit(() => this.mergePendingWords());
    });
  }

  /** For good, with their saves and likes. A project that has only expired stays, and is hidden on reading. */
  async remove(kind: FeedKind, ids: string[]): Promise<void> {
    await this.database.transaction(async () => {
      const removed = await this.database.rows<{ id: string }>(
        'DELETE FROM feed_items WHERE id = ANY($1) AND kind_bits & $2 <> 0 RETURNING id',
        [ids, bitOfKind(kind)],
      );
      if (kind === 'project') for (const { id } of removed) await this.alerts.withdraw(id);
    });
  }

  /** By author, so that a reader's count can leave out those hidden from them. Null stands for all who are not members. */
  async setCommentCounts(
    postId: string,
    counts: { authorId: string | null; count: number }[],
  ): Promise<void> {
    await this.database.rows(
      `WITH given AS (
         SELECT * FROM unnest($2::uuid[], $3::int[]) given (member_id, comment_count)
       ), post AS (
         UPDATE feed_items SET comment_count = (SELECT coalesce(sum(comment_count), 0) FROM given)
         WHERE id = $1 RETURNING id
       ), gone AS (
         DELETE FROM feed_commenters known
         WHERE item_id = $1 AND NOT EXISTS (SELECT FROM given WHERE member_id = known.member_id)
       )
       INSERT INTO feed_commenters
       SELECT * FROM post, given WHERE member_id IS NOT NULL EXCEPT SELECT * FROM feed_commenters WHERE item_id = $1
       ON CONFLICT (item_id, member_id) DO UPDATE SET comment_count = excluded.comment_count`,
      [postId, counts.map(({ authorId }) => authorId), counts.map(({ count }) => count)],
    );
  }

  /** Only the ids that someone has saved are in the map. */
  async saveCounts(ids: string[]): Promise<Map<string, number>> {
    const counts = await this.database.rows<{ id: string; count: number }>(
      'SELECT item_id AS id, count(*) FROM feed_saves WHERE item_id = ANY($1) GROUP BY 1',
      [ids],
    );
    return new Map(counts.map(({ id, count }) => [id, count]));
  }

  async savedAmong(ids: string[]): Promise<Set<string>> {
    return new Set((await this.saveCounts(ids)).keys());
  }

  /** Searches find pending words too, only more slowly, so nothing waits. The next put makes up for a failure. */
  private mergePendingWords(): void {
    this.database.rows(`SELECT gin_clean_pending_list('feed_items_by_word')`).catch(() => undefined);
  }

  private async storedPlaces(items: IndexItem[]) {
    const stored = await this.database.rows<{
      id: string;
      publishedAt: Date;
      batchId: number;
      kindBits: number;
    }>(
      `SELECT id, published_at AS "publishedAt", batch_id AS "batchId", kind_bits AS "kindBits"
       FROM feed_items WHERE id = ANY($1)`,
      [items.map(({ id }) => id)],
    );
    return new Map(stored.map(({ id, kindBits, ...place }) => [id, { kindBits, place }]));
  }

  private async openBatch(now: Date): Promise<number> {
    await this.announcer.announce();
    const sql = 'INSERT INTO feed_batches (arrived_at) VALUES ($1) RETURNING id';
    return (await this.database.one<{ id: number }>(sql, [now])).id;
  }

  /** Spares reads from skipping over expired projects, and drops emptied batches. The last one holds the marker. */
  private async tidy(): Promise<void> {
    await this.database.rows(
      `UPDATE feed_items SET combinations = '{}'
       WHERE owner_id IS NOT NULL AND expires_at <= $1 AND combinations <> '{}'`,
      [this.clock.now()],
    );
    await this.database.rows(
      `DELETE FROM feed_batches batch WHERE arrival < (SELECT max(arrival) FROM feed_batches)
         AND NOT EXISTS (SELECT FROM feed_items WHERE batch_id = batch.id)`,
    );
  }
}
