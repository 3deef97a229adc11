import { SqlMigration } from '../sql-migration';

/** Merging a batch's words into the index together costs a fraction of adding them item by item. */
export class FeedPendingWords1799401400000 extends SqlMigration {
  protected readonly sql = `ALTER INDEX feed_items_by_word SET (fastupdate = on, gin_pending_list_limit = 1024);`;
}
