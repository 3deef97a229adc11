import { SqlMigration } from '../sql-migration';

export class Federation1799400800000 extends SqlMigration {
  protected readonly sql = `
    -- An actor outlives its member until the last Delete is signed and sent.
    CREATE TABLE local_actors (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      handle text NOT NULL UNIQUE,
      public_key text NOT NULL,
      private_key text NOT NULL,
      announced_profile text,
      is_closed boolean NOT NULL DEFAULT false
    );
    ALTER TABLE members ADD COLUMN fedi_handle text UNIQUE REFERENCES local_actors (handle);
    CREATE TABLE retired_handles (keyed_hash text PRIMARY KEY);

    -- No foreign key on source_id: a deleted project must still be found, to send its Delete.
    CREATE TABLE shared_notes (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      actor_id uuid NOT NULL REFERENCES local_actors ON DELETE CASCADE,
      kind text NOT NULL,
      source_id uuid NOT NULL,
      content jsonb NOT NULL,
      published_at timestamptz NOT NULL,
      updated_at timestamptz,
      UNIQUE (source_id, kind)
    );
    CREATE INDEX ON shared_notes (actor_id, published_at, id);

    CREATE TABLE reached_inboxes (
      actor_id uuid REFERENCES local_actors ON DELETE CASCADE,
      inbox text,
      PRIMARY KEY (actor_id, inbox)
    );

    CREATE TABLE deliveries (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      actor_id uuid NOT NULL REFERENCES local_actors ON DELETE CASCADE,
      inbox text NOT NULL,
      activity text NOT NULL,
      failures integer NOT NULL DEFAULT 0,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON deliveries (actor_id, inbox, id);

    CREATE TABLE remote_actors (
      url text PRIMARY KEY,
      domains text[] NOT NULL,
      handle text NOT NULL,
      inbox text NOT NULL,
      fetched_at timestamptz NOT NULL
    );

    CREATE TABLE remote_followers (
      actor_id uuid REFERENCES local_actors ON DELETE CASCADE,
      remote_url text REFERENCES remote_actors ON DELETE CASCADE,
      activity_url text NOT NULL,
      PRIMARY KEY (actor_id, remote_url)
    );
    CREATE INDEX ON remote_followers (remote_url);

    CREATE TABLE remote_likes (
      item_id uuid REFERENCES feed_items ON DELETE CASCADE,
      remote_url text REFERENCES remote_actors ON DELETE CASCADE,
      activity_url text NOT NULL,
      PRIMARY KEY (item_id, remote_url)
    );
    CREATE INDEX ON remote_likes (remote_url);
    CREATE TRIGGER count_like AFTER INSERT OR DELETE ON remote_likes
      FOR EACH ROW EXECUTE FUNCTION feed_count_like();

    CREATE TABLE remote_replies (
      url text PRIMARY KEY,
      remote_url text NOT NULL REFERENCES remote_actors ON DELETE CASCADE,
      kind text NOT NULL,
      thread_id uuid NOT NULL,
      edited_at timestamptz
    );
    CREATE INDEX ON remote_replies (remote_url);
    CREATE INDEX ON remote_replies (thread_id);

    CREATE TABLE inbox_memory (key text PRIMARY KEY, value jsonb NOT NULL, expires_at timestamptz NOT NULL);

    CREATE TABLE blocked_servers (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      domain text NOT NULL UNIQUE,
      created_at timestamptz NOT NULL
    );
  `;
}
