import type { FeedKind } from '@investor-network/contract/feed-filter';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { conflict } from '../common/errors';
import { Jobs } from '../common/jobs/jobs';
import { Broadcast } from '../common/realtime/broadcast';
import { Database } from '../database/database';
import { memberRowsSql } from '../members/member-sql';
import { FeedAlerts } from './feed-alerts';
import { INDEX_CHANGED } from './feed-events';
import { FeedRebuild, type Rebuilder } from './feed-rebuild';
import type { IndexItem } from './index-item';
import { indexRow, memberIdOf, UPSERT_ROWS } from './index-row';
import { PendingTerms } from './pending-terms';

/** What the feed already knows of an item that is being put. */
interface Known {
  id: string;
  memberName: string | null;
  /** These three are null for an item that is not in the feed yet. */
  kind: FeedKind | null;
  batchId: number | null;
  publishedAt: Date | null;
}

/** How features put their items into the feed. Every call joins the caller's transaction. */
@Injectable()
export class FeedIndex implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly broadcast: Broadcast,
    private readonly alerts: FeedAlerts,
    private readonly rebuild: FeedRebuild,
    private readonly pendingTerms: PendingTerms,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.schedule('feed.tidy', '10 3 * * *', () => this.tidy());
  }

  /** Says how to put these items again from their own records, as `feed reindex` does. */
  onRebuild(kind: FeedKind, rebuilder: Rebuilder): void {
    this.rebuild.register(kind, rebuilder);
  }

  /** Adds items or rewrites them. Of several with one id, the last counts. */
  async put(given: IndexItem[]): Promise<void> {
    // In the order of their ids, so that two batches that overlap cannot deadlock.
    const items = [...new Map(given.map((item) => [item.id, item])).values()].sort((one, other) =>
      one.id < other.id ? -1 : 1,
    );
    if (items.length === 0) return;
    await this.database.transaction(async () => {
      const known = await this.knownOf(items);
      const now = this.clock.now();
      const rows = [];
      const alerting = [];
      let newBatchId: number | undefined;
      for (const item of items) {
        const stored = known.get(item.id);
        // A project's id is chosen by its owner's app, and must not take over another item.
        if (stored?.kind && stored.kind !== item.kind) throw conflict('This id is already in use');
        let { batchId, publishedAt } = stored ?? {};
        const isProject = item.kind === 'project';
        if (!batchId || !publishedAt || (isProject && item.publishedAt > publishedAt)) {
          batchId = newBatchId ??= await this.openBatch(now);
          publishedAt = isProject || item.publishedAt < now ? item.publishedAt : now;
          if (isProject) alerting.push({ ...item, publishedAt });
        }
        if (item.kind === 'news' && item.isFresh) alerting.push({ ...item, publishedAt });
        // A search of Saved must not tell what else an ended project says.
        const text = isProject && item.expiresAt <= now ? item.card.title : item.text;
        rows.push(indexRow({ ...item, publishedAt, text }, batchId, stored?.memberName ?? ''));
      }
      await this.database.rows(UPSERT_ROWS, [JSON.stringify(rows)]);
      await this.alerts.raise(alerting);
      await this.broadcast.send(INDEX_CHANGED, undefined);
      this.database.afterCommit(() => this.pendingTerms.mergeSoon());
    });
  }

  /** For good, with their saves and likes. A project that has only ended stays, for those who saved it. */
  async remove(kind: FeedKind, ids: string[]): Promise<void> {
    await this.database.transaction(async () => {
      const removed = await this.database.rows<{ id: string }>(
        'DELETE FROM feed_items WHERE id = ANY($1) AND kind = $2 RETURNING id',
        [ids, kind],
      );
      if (removed.length === 0) return;
      await this.alerts.withdraw(removed.map(({ id }) => id));
      await this.broadcast.send(INDEX_CHANGED, undefined);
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

  /** Counts one more, without reading the earlier ones. */
  async addComment(postId: string, authorId: string | null): Promise<void> {
    await this.database.rows(
      `WITH post AS (UPDATE feed_items SET comment_count = comment_count + 1 WHERE id = $1 RETURNING id)
       INSERT INTO feed_commenters AS known SELECT id, $2, 1 FROM post WHERE $2::uuid IS NOT NULL
       ON CONFLICT (item_id, member_id) DO UPDATE SET comment_count = known.comment_count + 1`,
      [postId, authorId],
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

  /** Id by id, because the planner would read thousands of rows for a batch. */
  private async knownOf(items: IndexItem[]): Promise<Map<string, Known>> {
    const known = await this.database.rows<Known>(
      `SELECT given.id, kind, batch_id AS "batchId", published_at AS "publishedAt",
         (SELECT display_name FROM ${memberRowsSql} member WHERE member.id = member_id) AS "memberName"
       FROM unnest($1::uuid[], $2::uuid[]) given (id, member_id)
         LEFT JOIN LATERAL (SELECT * FROM feed_items WHERE id = given.id OFFSET 0) item ON true`,
      [items.map(({ id }) => id), items.map(memberIdOf)],
    );
    return new Map(known.map((row) => [row.id, row]));
  }

  private async openBatch(now: Date): Promise<number> {
    const sql = 'INSERT INTO feed_batches (arrived_at) VALUES ($1) RETURNING id';
    return (await this.database.one<{ id: number }>(sql, [now])).id;
  }

  /** The last batch stays, because it holds the marker. No instance reads changes that are over a day old. */
  private async tidy(): Promise<void> {
    await this.database.rows(
      `DELETE FROM feed_batches batch WHERE arrival < (SELECT max(arrival) FROM feed_batches)
         AND NOT EXISTS (SELECT FROM feed_items WHERE batch_id = batch.id)`,
    );
    await this.database.rows(`DELETE FROM feed_changes WHERE logged_at < now() - interval '2 days'`);
    await this.database.rows(
      'DELETE FROM feed_companies company WHERE NOT EXISTS (SELECT FROM feed_names WHERE key = company.key)',
    );
  }
}
