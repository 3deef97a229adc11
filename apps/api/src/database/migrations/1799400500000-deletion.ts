import { SqlMigration } from '../sql-migration';

export class Deletion1799400500000 extends SqlMigration {
  protected readonly sql = `
    ALTER TABLE members ADD COLUMN erases_posts boolean NOT NULL DEFAULT false;
    CREATE INDEX ON members (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;
  `;
}
