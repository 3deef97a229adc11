import { SqlMigration } from '../sql-migration';

export class Deals1799400200000 extends SqlMigration {
  protected readonly sql = `
    CREATE TABLE deals (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      poster_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      client_id uuid,
      type text NOT NULL,
      title text NOT NULL,
      description text NOT NULL,
      industry text NOT NULL,
      region text NOT NULL,
      ask_amount bigint,
      currency text NOT NULL,
      state text NOT NULL DEFAULT 'pending',
      reject_reason text,
      revision integer NOT NULL DEFAULT 1,
      submitted_at timestamptz NOT NULL,
      verified_at timestamptz,
      verified_by uuid REFERENCES members ON DELETE SET NULL CHECK (verified_by <> poster_id),
      UNIQUE (poster_id, client_id),
      CHECK (state = 'closed' OR (state = 'verified') = (verified_at IS NOT NULL))
    );
    CREATE INDEX ON deals (verified_at, id) WHERE state = 'verified';
    CREATE INDEX ON deals (type, verified_at, id) WHERE state = 'verified';
    CREATE INDEX ON deals (industry, verified_at, id) WHERE state = 'verified';
    CREATE INDEX ON deals (submitted_at, id) WHERE state = 'pending';
    CREATE INDEX ON deals (poster_id, submitted_at, id);
    CREATE INDEX ON deals (verified_by);
  `;
}
