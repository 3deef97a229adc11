import { SqlMigration } from '../sql-migration';

/** The built-in messaging server's own schema. It refers to no other table, and stays empty beside Synapse. */
export class BuiltInMessaging1799400600100 extends SqlMigration {
  protected readonly sql = `
    CREATE SCHEMA messaging;

    CREATE TABLE messaging.stream (position bigint NOT NULL);
    INSERT INTO messaging.stream VALUES (0);

    CREATE TABLE messaging.users (
      id text PRIMARY KEY,
      keys_changed_at bigint NOT NULL DEFAULT 0,
      last_backup_version integer NOT NULL DEFAULT 0,
      master_key jsonb,
      self_signing_key jsonb,
      user_signing_key jsonb
    );

    CREATE TABLE messaging.devices (
      user_id text NOT NULL REFERENCES messaging.users ON DELETE CASCADE,
      device_id text NOT NULL,
      keys jsonb,
      fallback_key jsonb,
      is_fallback_used boolean NOT NULL DEFAULT false,
      recent_transactions text[] NOT NULL DEFAULT '{}',
      PRIMARY KEY (user_id, device_id)
    );

    CREATE TABLE messaging.one_time_keys (
      user_id text NOT NULL,
      device_id text NOT NULL,
      key_id text NOT NULL,
      key jsonb NOT NULL,
      serial bigint GENERATED ALWAYS AS IDENTITY,
      PRIMARY KEY (user_id, device_id, key_id),
      FOREIGN KEY (user_id, device_id) REFERENCES messaging.devices ON DELETE CASCADE
    );

    CREATE TABLE messaging.signatures (
      user_id text NOT NULL REFERENCES messaging.users ON DELETE CASCADE,
      key_id text NOT NULL,
      signer_id text NOT NULL REFERENCES messaging.users ON DELETE CASCADE,
      signatures jsonb NOT NULL,
      PRIMARY KEY (user_id, key_id, signer_id)
    );
    CREATE INDEX ON messaging.signatures (signer_id);

    CREATE TABLE messaging.device_messages (
      user_id text NOT NULL,
      device_id text NOT NULL,
      position bigint NOT NULL,
      event jsonb NOT NULL,
      PRIMARY KEY (user_id, device_id, position),
      FOREIGN KEY (user_id, device_id) REFERENCES messaging.devices ON DELETE CASCADE
    );

    CREATE TABLE messaging.account_data (
      user_id text NOT NULL REFERENCES messaging.users ON DELETE CASCADE,
      type text NOT NULL,
      content jsonb NOT NULL,
      position bigint NOT NULL,
      PRIMARY KEY (user_id, type)
    );

    CREATE TABLE messaging.backups (
      user_id text NOT NULL REFERENCES messaging.users ON DELETE CASCADE,
      version integer NOT NULL,
      algorithm text NOT NULL,
      auth_data jsonb NOT NULL,
      etag integer NOT NULL DEFAULT 0,
      PRIMARY KEY (user_id, version)
    );

    CREATE TABLE messaging.backup_keys (
      user_id text NOT NULL,
      version integer NOT NULL,
      room_id text NOT NULL,
      session_id text NOT NULL,
      key jsonb NOT NULL,
      PRIMARY KEY (user_id, version, room_id, session_id),
      FOREIGN KEY (user_id, version) REFERENCES messaging.backups ON DELETE CASCADE
    );

    CREATE TABLE messaging.rooms (id text PRIMARY KEY);

    CREATE TABLE messaging.memberships (
      user_id text NOT NULL REFERENCES messaging.users ON DELETE CASCADE,
      room_id text NOT NULL REFERENCES messaging.rooms ON DELETE CASCADE,
      is_joined boolean NOT NULL,
      position bigint NOT NULL,
      PRIMARY KEY (user_id, room_id)
    );
    CREATE INDEX ON messaging.memberships (room_id);

    CREATE TABLE messaging.events (
      room_id text NOT NULL REFERENCES messaging.rooms ON DELETE CASCADE,
      position bigint NOT NULL,
      event jsonb NOT NULL,
      state_key text,
      device_id text,
      transaction_id text,
      PRIMARY KEY (room_id, position),
      UNIQUE (room_id, device_id, transaction_id)
    );
    CREATE INDEX ON messaging.events (room_id, position) WHERE state_key IS NOT NULL;

    CREATE TABLE messaging.media (
      id uuid PRIMARY KEY,
      user_id text NOT NULL REFERENCES messaging.users ON DELETE CASCADE
    );
    CREATE INDEX ON messaging.media (user_id);
  `;
}
