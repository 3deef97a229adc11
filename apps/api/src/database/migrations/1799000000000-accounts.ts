import { SqlMigration } from '../sql-migration';

export class Accounts1799000000000 extends SqlMigration {
  protected readonly sql = `
    CREATE TABLE installation (
      is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
      mode text NOT NULL
    );
    CREATE TABLE done_once (name text PRIMARY KEY);
    CREATE UNLOGGED TABLE rate_windows (key text PRIMARY KEY, hits integer NOT NULL, ends_at timestamptz NOT NULL);

    CREATE TABLE members (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE,
      email_confirmed_at timestamptz,
      password_hash text,
      display_name text,
      role text,
      industries text[] NOT NULL DEFAULT '{}',
      regions text[] NOT NULL DEFAULT '{}',
      goals text[] NOT NULL DEFAULT '{}',
      avatar_id uuid,
      is_moderator boolean NOT NULL DEFAULT false,
      is_sample boolean NOT NULL DEFAULT false,
      free_slot_used boolean NOT NULL DEFAULT false,
      premium_until timestamptz,
      suspended_at timestamptz,
      deletion_requested_at timestamptz,
      created_at timestamptz NOT NULL,
      is_onboarded boolean NOT NULL GENERATED ALWAYS AS (
        display_name IS NOT NULL AND role IS NOT NULL AND cardinality(industries) > 0 AND cardinality(regions) > 0
      ) STORED,
      is_visible boolean NOT NULL GENERATED ALWAYS AS (suspended_at IS NULL AND deletion_requested_at IS NULL) STORED
    );

    CREATE TABLE sign_ins (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      refresh_hash text NOT NULL UNIQUE,
      previous_refresh_hash text UNIQUE,
      refreshed_at timestamptz NOT NULL
    );
    CREATE INDEX ON sign_ins (member_id);

    CREATE TABLE mailed_codes (
      email text NOT NULL,
      purpose text NOT NULL,
      token_hash text NOT NULL UNIQUE,
      code_hash text NOT NULL,
      attempts integer NOT NULL,
      expires_at timestamptz NOT NULL,
      PRIMARY KEY (email, purpose)
    );

    CREATE TABLE uploads (
      id uuid PRIMARY KEY,
      owner_id uuid REFERENCES members ON DELETE SET NULL,
      width integer NOT NULL,
      height integer NOT NULL,
      is_claimed boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON uploads (owner_id);
    CREATE INDEX ON uploads (created_at) WHERE NOT is_claimed;

    CREATE TABLE blocks (
      blocker_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      blocked_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      created_at timestamptz NOT NULL,
      PRIMARY KEY (blocker_id, blocked_id)
    );
    CREATE INDEX ON blocks (blocked_id, blocker_id);

    CREATE TABLE reports (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      reporter_id uuid REFERENCES members ON DELETE SET NULL,
      target_type text NOT NULL,
      target_id uuid NOT NULL,
      reason text NOT NULL,
      state text NOT NULL DEFAULT 'open',
      created_at timestamptz NOT NULL
    );
    CREATE UNIQUE INDEX ON reports (target_id, target_type, reporter_id) WHERE state = 'open';
    CREATE INDEX ON reports (created_at, id) WHERE state = 'open';
    CREATE INDEX ON reports (reporter_id);

    CREATE TABLE notices (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      key text NOT NULL,
      about_member_id uuid REFERENCES members ON DELETE CASCADE,
      kind text NOT NULL,
      title text NOT NULL,
      body text NOT NULL,
      path text,
      is_read boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL,
      UNIQUE (key, member_id)
    );
    CREATE INDEX ON notices (member_id, created_at, id);
    CREATE INDEX ON notices (member_id) WHERE NOT is_read;
    CREATE INDEX ON notices (about_member_id);
  `;
}
