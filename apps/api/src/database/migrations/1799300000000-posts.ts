import { SqlMigration } from '../sql-migration';

export class Posts1799300000000 extends SqlMigration {
  protected readonly sql = `
    CREATE TABLE posts (
      id uuid PRIMARY KEY,
      in_reply_to uuid REFERENCES posts,
      author_id uuid REFERENCES members ON DELETE SET NULL,
      client_id uuid,
      fingerprint text,
      remote_actor jsonb,
      remote_id text UNIQUE,
      body text NOT NULL,
      images jsonb NOT NULL DEFAULT '[]',
      industries text[] NOT NULL DEFAULT '{}',
      regions text[] NOT NULL DEFAULT '{}',
      topics text[] NOT NULL DEFAULT '{}',
      quoted_news jsonb,
      -- No foreign key: the updates of a deleted project must still be found, to take them out of the feed.
      project_id uuid,
      project_title text,
      federate boolean NOT NULL DEFAULT false,
      state text NOT NULL DEFAULT 'visible',
      created_at timestamptz NOT NULL,
      UNIQUE (author_id, client_id)
    );
    CREATE INDEX ON posts (in_reply_to, created_at, id) WHERE in_reply_to IS NOT NULL;
    CREATE INDEX ON posts (author_id, created_at, id) WHERE in_reply_to IS NULL AND state = 'visible';
    CREATE INDEX ON posts (project_id, created_at, id) WHERE project_id IS NOT NULL;
    CREATE INDEX ON posts ((remote_actor ->> 'url')) WHERE remote_actor IS NOT NULL;
  `;
}
