import { SqlMigration } from '../sql-migration';

/** When a founder was told of an interest, and whether they had read that when it was withdrawn. */
export class InterestNotices1799633641872 extends SqlMigration {
  protected readonly sql = `
    ALTER TABLE project_interests ADD told_at timestamptz, ADD was_notice_read boolean NOT NULL DEFAULT false;
    UPDATE project_interests SET told_at = shown_at;
  `;
}
