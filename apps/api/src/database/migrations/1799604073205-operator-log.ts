import { SqlMigration } from '../sql-migration';

/** Tells an entry made by a command from one whose moderator has been deleted. */
export class OperatorLog1799604073205 extends SqlMigration {
  protected readonly sql = `ALTER TABLE moderation_log ADD is_by_operator boolean NOT NULL DEFAULT false;`;
}
