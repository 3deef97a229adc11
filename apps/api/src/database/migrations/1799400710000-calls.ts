import { SqlMigration } from '../sql-migration';

export class Calls1799400710000 extends SqlMigration {
  protected readonly sql = `
    CREATE TABLE calls (
      id uuid PRIMARY KEY,
      room_id text NOT NULL,
      group_name text,
      caller_id uuid REFERENCES members ON DELETE SET NULL,
      is_video boolean NOT NULL,
      revision integer NOT NULL DEFAULT 1,
      round integer NOT NULL DEFAULT 0,
      started_at timestamptz NOT NULL,
      answered_at timestamptz,
      ended_at timestamptz,
      outcome text
    );
    CREATE UNIQUE INDEX ON calls (room_id) WHERE ended_at IS NULL;
    CREATE INDEX ON calls (room_id, started_at, id);
    CREATE INDEX ON calls (caller_id);

    CREATE TABLE call_seats (
      call_id uuid NOT NULL REFERENCES calls ON DELETE CASCADE,
      member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      state text NOT NULL,
      user_id text,
      device_id text,
      joined_revision integer,
      heard_round integer,
      PRIMARY KEY (call_id, member_id)
    );
    CREATE INDEX ON call_seats (member_id);
    CREATE UNIQUE INDEX ON call_seats (member_id) WHERE state IN ('ringing', 'joined');

    CREATE UNLOGGED TABLE call_signals (
      call_id uuid NOT NULL REFERENCES calls ON DELETE CASCADE,
      from_member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      to_member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      id uuid NOT NULL UNIQUE,
      frame json NOT NULL,
      PRIMARY KEY (call_id, from_member_id, to_member_id)
    );
  `;
}
