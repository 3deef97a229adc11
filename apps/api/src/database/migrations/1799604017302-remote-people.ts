import { SqlMigration } from '../sql-migration';

export class RemotePeople1799604017302 extends SqlMigration {
  protected readonly sql = `
    CREATE TABLE remote_blocks (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      remote_url text NOT NULL,
      handle text NOT NULL,
      created_at timestamptz NOT NULL,
      UNIQUE (member_id, remote_url)
    );

    -- A reply to a project keeps its text here. It takes its notice's id, by which reports already name it.
    ALTER TABLE remote_replies ADD COLUMN id uuid UNIQUE, ADD COLUMN body text, ADD COLUMN created_at timestamptz;
    UPDATE remote_replies r SET id = n.id, body = n.body, created_at = n.created_at
    FROM notices n WHERE n.kind = 'reply' AND n.key = 'remote reply ' || r.url;
    UPDATE notices SET path = '/replies/' || id WHERE id IN (SELECT id FROM remote_replies);
  `;
}
