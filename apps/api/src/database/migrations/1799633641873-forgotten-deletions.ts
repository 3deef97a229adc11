import { SqlMigration } from '../sql-migration';

/** What is left of deleted drafts and posts has an end. */
export class ForgottenDeletions1799633641873 extends SqlMigration {
  protected readonly sql = `
    ALTER TABLE deleted_projects ADD kept_until timestamptz;
    CREATE INDEX ON deleted_projects (kept_until) WHERE kept_until IS NOT NULL;
    CREATE INDEX ON posts (created_at) WHERE state = 'deleted';
  `;
}
