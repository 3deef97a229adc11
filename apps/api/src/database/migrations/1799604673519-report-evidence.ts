import { SqlMigration } from '../sql-migration';

export class ReportEvidence1799604673519 extends SqlMigration {
  protected readonly sql = `
    DROP INDEX reports_target_id_target_type_reporter_id_idx;
    ALTER TABLE reports
      DROP CONSTRAINT reports_owner_id_fkey,
      ADD FOREIGN KEY (owner_id) REFERENCES members ON DELETE SET NULL,
      ADD is_owner_deleted boolean NOT NULL DEFAULT false;

    CREATE TABLE report_pictures (
      target_id uuid NOT NULL,
      original_url text NOT NULL,
      copy_id uuid NOT NULL,
      PRIMARY KEY (target_id, original_url)
    );
  `;
}
