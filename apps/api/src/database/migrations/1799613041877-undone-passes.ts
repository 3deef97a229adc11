import { SqlMigration } from '../sql-migration';

/** A counted pass that was undone. It is `is_kept` in the founder's totals if its member turned to interest. */
export class UndonePasses1799613041877 extends SqlMigration {
  protected readonly sql = `
    CREATE TABLE undone_passes (
      project_id uuid REFERENCES projects ON DELETE CASCADE,
      member_id uuid REFERENCES members ON DELETE CASCADE,
      reason text,
      undone_at timestamptz NOT NULL,
      is_kept boolean NOT NULL DEFAULT false,
      PRIMARY KEY (project_id, member_id)
    );
    CREATE INDEX ON undone_passes (member_id);
  `;
}
