import { SqlMigration } from '../sql-migration';

export class Projects1799000400000 extends SqlMigration {
  protected readonly sql = `
    CREATE TABLE projects (
      id uuid PRIMARY KEY,
      owner_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      state text NOT NULL DEFAULT 'draft',
      published_at timestamptz,
      expires_at timestamptz,
      industry text,
      region text,
      stage text,
      needs text[] NOT NULL DEFAULT '{}',
      amount_sought bigint,
      currency text NOT NULL,
      federate boolean NOT NULL DEFAULT false,
      free_slot_used boolean NOT NULL DEFAULT false,
      period_number integer NOT NULL DEFAULT 0,
      next_notice_days integer,
      end_reason text,
      removal_reason text,
      revision integer NOT NULL DEFAULT 1,
      created_at timestamptz NOT NULL,
      updated_at timestamptz NOT NULL,
      title text NOT NULL DEFAULT '',
      summary text NOT NULL DEFAULT '',
      words tsvector,
      CONSTRAINT complete_unless_draft CHECK (
        state = 'draft' OR num_nulls(industry, region, stage, published_at, expires_at) = 0
      )
    );
    CREATE INDEX ON projects (owner_id, created_at, id);
    CREATE INDEX ON projects (published_at, id) INCLUDE (industry, region, stage, needs, expires_at, owner_id)
      WHERE state = 'active';
    CREATE INDEX ON projects (industry, region, published_at, id) WHERE state = 'active';
    CREATE INDEX ON projects (industry, region, stage, published_at, id) INCLUDE (needs, expires_at, owner_id)
      WHERE state = 'active';
    CREATE INDEX ON projects USING gin (words) WHERE state = 'active';
    CREATE INDEX ON projects (next_notice_days, expires_at) WHERE state = 'active';

    CREATE TABLE deleted_projects (id uuid PRIMARY KEY);
    CREATE TABLE spent_free_slots (mailbox_hash text PRIMARY KEY, kept_since timestamptz NOT NULL);

    CREATE TABLE purchase_intents (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      product_id text NOT NULL,
      project_id uuid REFERENCES projects ON DELETE SET NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON purchase_intents (member_id);
    CREATE INDEX ON purchase_intents (project_id);

    CREATE TABLE purchases (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      store text NOT NULL,
      store_transaction_id text NOT NULL,
      product_id text NOT NULL,
      member_id uuid REFERENCES members ON DELETE SET NULL,
      project_id uuid REFERENCES projects ON DELETE SET NULL,
      kind text,
      status text NOT NULL,
      premium_until timestamptz,
      replaces_id text,
      granted_at timestamptz,
      checked_at timestamptz NOT NULL,
      created_at timestamptz NOT NULL,
      CONSTRAINT one_row_a_transaction UNIQUE (store, store_transaction_id)
    );
    CREATE INDEX ON purchases (member_id, created_at, id);
    CREATE INDEX ON purchases (project_id);
    CREATE INDEX ON purchases (store, replaces_id) WHERE replaces_id IS NOT NULL;

    -- A period outlives its project, so that deleting a project gives back neither the free slot nor a payment.
    CREATE TABLE listing_periods (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      project_id uuid REFERENCES projects ON DELETE SET NULL,
      number integer NOT NULL,
      purchase_id uuid REFERENCES purchases,
      started_at timestamptz NOT NULL,
      ends_at timestamptz NOT NULL,
      end_reason text,
      UNIQUE (project_id, number)
    );
    CREATE INDEX ON listing_periods (member_id);
    CREATE UNIQUE INDEX one_free_period ON listing_periods (member_id) WHERE purchase_id IS NULL;
    CREATE UNIQUE INDEX one_period_a_payment ON listing_periods (purchase_id)
      WHERE end_reason IS DISTINCT FROM 'refunded';

    CREATE VIEW listing_credits AS
      SELECT id, member_id, created_at FROM purchases
      WHERE product_id = 'listing' AND status = 'granted' AND NOT EXISTS (
        SELECT FROM listing_periods WHERE purchase_id = purchases.id AND end_reason IS DISTINCT FROM 'refunded'
      );

    CREATE TABLE project_visits (
      period_id uuid NOT NULL REFERENCES listing_periods ON DELETE CASCADE,
      viewer_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      day integer NOT NULL,
      made_contact boolean NOT NULL,
      PRIMARY KEY (period_id, viewer_id, day)
    );
    CREATE INDEX ON project_visits (viewer_id);
  `;
}
