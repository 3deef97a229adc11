import { SqlMigration } from '../sql-migration';

export class Assistant1799400400000 extends SqlMigration {
  protected readonly sql = `
    CREATE TABLE assistant_threads (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      project_id uuid REFERENCES projects ON DELETE SET NULL,
      title text NOT NULL,
      job text NOT NULL,
      updated_at timestamptz NOT NULL
    );
    CREATE INDEX ON assistant_threads (member_id, updated_at, id);
    CREATE INDEX ON assistant_threads (project_id) WHERE project_id IS NOT NULL;

    CREATE TABLE assistant_messages (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      thread_id uuid NOT NULL REFERENCES assistant_threads ON DELETE CASCADE,
      request_key text NOT NULL,
      role text NOT NULL,
      content text NOT NULL,
      sources jsonb NOT NULL DEFAULT '[]',
      created_at timestamptz NOT NULL,
      UNIQUE (request_key, role)
    );
    CREATE INDEX ON assistant_messages (thread_id, created_at, id);

    -- Apart from the messages, so that deleting a conversation gives no quota back.
    CREATE TABLE assistant_requests (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      day date NOT NULL,
      request_key text NOT NULL,
      -- Null once answered.
      held_until timestamptz
    );
    CREATE INDEX ON assistant_requests (member_id, day);
  `;
}
