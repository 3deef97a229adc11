import { SqlMigration } from '../sql-migration';

export class NoticeFolds1799604017301 extends SqlMigration {
  protected readonly sql = `
    ALTER TABLE notices ADD COLUMN fold_key text, ADD COLUMN fold_noun text,
      ADD COLUMN fold_size integer NOT NULL DEFAULT 1;
    CREATE INDEX ON notices (member_id, fold_key, is_read, created_at, id) WHERE fold_key IS NOT NULL;
  `;
}
