import { SqlMigration } from '../sql-migration';

export class Push1799400700000 extends SqlMigration {
  protected readonly sql = `
    CREATE TABLE push_devices (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      sign_in_id uuid NOT NULL UNIQUE REFERENCES sign_ins ON DELETE CASCADE,
      platform text NOT NULL,
      push_token text NOT NULL UNIQUE,
      voip_token text UNIQUE,
      registered_at timestamptz NOT NULL
    );
    CREATE INDEX ON push_devices (member_id);
  `;
}
