import { SqlMigration } from '../sql-migration';

/** Search narrows by one word for each combination of tags. Those of any kind are the keys under 2^15. */
export class FeedCombinationWords1799400900200 extends SqlMigration {
  protected readonly sql = `
    UPDATE feed_items SET search = search || array_to_tsvector(
      ARRAY(SELECT '#c' || key FROM unnest(combinations) key WHERE key BETWEEN 1 AND 32767)
    );
  `;
}
