import { SqlMigration } from '../sql-migration';

export class Briefs1799608241577 extends SqlMigration {
  protected readonly sql = `
    ALTER TABLE notices ADD COLUMN is_listed boolean NOT NULL DEFAULT true;

    CREATE TABLE notice_choices (
      member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      topic text NOT NULL,
      channel text NOT NULL,
      is_on boolean NOT NULL,
      changed_at timestamptz NOT NULL,
      PRIMARY KEY (member_id, topic, channel)
    );

    CREATE TABLE brief_schedules (
      member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
      hour smallint CHECK (hour BETWEEN 0 AND 23),
      checked_at timestamptz,
      sent_at timestamptz
    );

    CREATE TABLE briefs (
      member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      number integer NOT NULL,
      since timestamptz,
      since_marker bigint NOT NULL,
      made_at timestamptz NOT NULL,
      marker bigint NOT NULL,
      picks jsonb NOT NULL,
      sent_at timestamptz,
      delivered_by text[] NOT NULL DEFAULT '{}',
      PRIMARY KEY (member_id, number)
    );
    CREATE INDEX ON briefs (made_at);
  `;
}
