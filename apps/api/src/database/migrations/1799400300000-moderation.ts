import { SqlMigration } from '../sql-migration';

export class Moderation1799400300000 extends SqlMigration {
  protected readonly sql = `
    CREATE TABLE moderation_log (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      created_at timestamptz NOT NULL,
      moderator_id uuid REFERENCES members ON DELETE SET NULL,
      action text NOT NULL,
      subject text,
      member_id uuid REFERENCES members ON DELETE SET NULL,
      is_member_deleted boolean NOT NULL DEFAULT false,
      reason text
    );
    CREATE INDEX ON moderation_log (created_at, id);
    CREATE INDEX ON moderation_log (moderator_id);
    CREATE INDEX ON moderation_log (member_id);

    ALTER TABLE members ADD suspension_reason text;
    CREATE INDEX ON members (suspended_at, id) WHERE suspended_at IS NOT NULL;
    CREATE INDEX ON members (id) WHERE is_moderator;

    ALTER TABLE reports ADD owner_id uuid REFERENCES members ON DELETE CASCADE, ADD content jsonb;
    CREATE INDEX ON reports (owner_id);
    CREATE INDEX ON reports (target_id, target_type, created_at, id) WHERE state = 'open';
    UPDATE reports r SET owner_id = coalesce(
      (SELECT id FROM members WHERE id = r.target_id),
      (SELECT author_id FROM posts WHERE id = r.target_id),
      (SELECT owner_id FROM projects WHERE id = r.target_id)
    );
  `;
}
