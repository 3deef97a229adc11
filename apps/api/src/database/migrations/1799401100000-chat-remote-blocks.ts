import { SqlMigration } from '../sql-migration';

export class ChatRemoteBlocks1799401100000 extends SqlMigration {
  protected readonly sql = `
    CREATE TABLE chat_remote_blocks (
      member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      user_id text NOT NULL,
      id uuid NOT NULL DEFAULT gen_random_uuid(),
      created_at timestamptz NOT NULL,
      PRIMARY KEY (member_id, user_id)
    );
  `;
}
