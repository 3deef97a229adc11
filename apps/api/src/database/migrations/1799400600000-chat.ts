import { SqlMigration } from '../sql-migration';

export class Chat1799400600000 extends SqlMigration {
  protected readonly sql = `
    ALTER TABLE members ADD matrix_user_id text UNIQUE;

    CREATE TABLE chat_devices (
      id text PRIMARY KEY,
      member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      name text NOT NULL,
      secret_hash bytea NOT NULL,
      last_seen_at timestamptz NOT NULL
    );
    CREATE INDEX ON chat_devices (member_id);

    CREATE TABLE chat_rooms (
      id text PRIMARY KEY,
      kind text NOT NULL,
      name text,
      pair text UNIQUE,
      is_federated boolean NOT NULL
    );

    CREATE TABLE chat_links (
      member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      room_id text NOT NULL REFERENCES chat_rooms ON DELETE CASCADE,
      id uuid NOT NULL DEFAULT gen_random_uuid(),
      peer_member_id uuid REFERENCES members ON DELETE SET NULL,
      is_invitation boolean NOT NULL DEFAULT false,
      unread_count integer NOT NULL DEFAULT 0,
      read_event_id text,
      active_at timestamptz NOT NULL,
      PRIMARY KEY (member_id, room_id)
    );
    CREATE INDEX ON chat_links (member_id, active_at, id);
    CREATE INDEX ON chat_links (room_id);
    CREATE INDEX ON chat_links (peer_member_id);

    CREATE TABLE chat_remote_participants (
      room_id text NOT NULL REFERENCES chat_rooms ON DELETE CASCADE,
      user_id text NOT NULL,
      PRIMARY KEY (room_id, user_id)
    );
    CREATE INDEX ON chat_remote_participants (user_id);

    CREATE TABLE chat_handled_events (
      event_id text PRIMARY KEY,
      transaction_key text UNIQUE,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON chat_handled_events (created_at);

    CREATE TABLE chat_attachments (
      uri text PRIMARY KEY,
      room_id text NOT NULL REFERENCES chat_rooms ON DELETE CASCADE,
      owner_id uuid NOT NULL REFERENCES members ON DELETE CASCADE
    );
    CREATE INDEX ON chat_attachments (room_id);
    CREATE INDEX ON chat_attachments (owner_id);
  `;
}
