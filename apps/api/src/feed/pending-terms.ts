import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { Database } from '../database/database';

/** A round of polls puts many small batches, and merging them together takes half the work. */
export const MERGE_AFTER_MS = 1000;

/** PostgreSQL keeps new terms in a list beside the index. Pages find them there too, only more slowly. */
@Injectable()
export class PendingTerms implements OnModuleDestroy {
  private timer?: NodeJS.Timeout;

  constructor(private readonly database: Database) {}

  mergeSoon(): void {
    this.timer ??= setTimeout(() => void this.merge(), MERGE_AFTER_MS).unref();
  }

  async onModuleDestroy(): Promise<void> {
    if (this.timer) await this.merge();
  }

  /** The next one makes up for a failure. */
  private async merge(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    await this.database.rows(`SELECT gin_clean_pending_list('feed_index_by_term')`).catch(() => undefined);
  }
}
