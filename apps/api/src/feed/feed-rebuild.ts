import { FEED_KINDS, type FeedKind } from '@investor-network/contract/feed-filter';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { defineJob } from '../common/jobs/definitions';
import { Jobs } from '../common/jobs/jobs';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { PROFILE_CHANGED } from '../members/member-events';
import { INDEX_VERSION } from './index-row';

/** Locks those of the records that still exist, and puts them. */
export type Rebuilder = (ids: string[]) => Promise<unknown>;

interface Listed {
  id: string;
  kind: FeedKind;
}

const REBUILD_ALL = defineJob<void>('feed.reindex', 'bulk');
const REBUILD_SOME = defineJob<{ items: Listed[] }>('feed.reindex-some', 'bulk');

/** Few enough that the locks are soon given back. */
const ITEMS_A_CALL = 100;
const BATCHES_A_READ = 200;

/** The trigger lists the names of a row that changes. This lists those of the others. */
const LIST_NAMES = `
  INSERT INTO feed_names SELECT unnest(feed_name_keys(terms)), published_at, id
  FROM (SELECT * FROM feed_index WHERE id = ANY($1) FOR SHARE SKIP LOCKED) indexed ON CONFLICT DO NOTHING`;

/** Has each feature put its items again. Dates, arrivals, saves and likes are not part of the index, so they stay. */
@Injectable()
export class FeedRebuild implements OnModuleInit {
  private readonly rebuilders = new Map<FeedKind, Rebuilder>();

  constructor(
    private readonly database: Database,
    private readonly jobs: Jobs,
    private readonly accountData: AccountData,
  ) {}

  async onModuleInit(): Promise<void> {
    this.jobs.handle(REBUILD_ALL, () => this.all());
    this.jobs.handle(REBUILD_SOME, ({ items }) => this.some(items));
    // A search finds items by their author's name, so that must follow a change and go with the account.
    this.jobs.subscribe(
      PROFILE_CHANGED,
      'feed',
      async ({ memberId }) => this.some(await this.itemsOf(memberId)),
      'bulk',
    );
    this.accountData.register({
      name: 'feedItems',
      download: (memberId) => this.itemsOf(memberId),
      erase: async (memberId) => this.jobs.enqueue(REBUILD_SOME, { items: await this.itemsOf(memberId) }),
    });
    await this.database.once(`feed index ${INDEX_VERSION}`, async () => {
      if (await this.database.first('SELECT FROM feed_items LIMIT 1'))
        await this.jobs.enqueue(REBUILD_ALL, undefined);
    });
  }

  register(kind: FeedKind, rebuilder: Rebuilder): void {
    this.rebuilders.set(kind, rebuilder);
  }

  /** The latest arrivals first, since those are read most. Gives the number of items. */
  async all(onProgress?: (done: number, total: number) => void): Promise<number> {
    const { total, last } = await this.database.one<{ total: number; last: number }>(
      'SELECT count(*) AS total, coalesce(max(batch_id), 0) AS last FROM feed_items',
    );
    let done = 0;
    for (let end = last; end > 0; end -= BATCHES_A_READ) {
      const items = await this.database.rows<Listed>(
        'SELECT id, kind FROM feed_items WHERE batch_id > $1 AND batch_id <= $2 ORDER BY batch_id DESC',
        [end - BATCHES_A_READ, end],
      );
      await this.some(items, (count) => {
        done += count;
        onProgress?.(done, total);
      });
    }
    return done;
  }

  private async some(items: Listed[], onDone?: (count: number) => void): Promise<void> {
    for (const kind of FEED_KINDS) {
      const ids = items.filter((item) => item.kind === kind).map(({ id }) => id);
      const rebuilder = this.rebuilders.get(kind);
      if (!rebuilder) throw new Error(`No feature rebuilds the feed's ${kind} items`);
      for (let start = 0; start < ids.length; start += ITEMS_A_CALL) {
        const some = ids.slice(start, start + ITEMS_A_CALL);
        await rebuilder(some);
        await this.database.rows(LIST_NAMES, [some]);
        onDone?.(some.length);
      }
    }
  }

  private itemsOf(memberId: string): Promise<Listed[]> {
    return this.database.rows('SELECT id, kind FROM feed_items WHERE author_id = $1 OR owner_id = $1', [
      memberId,
    ]);
  }
}
