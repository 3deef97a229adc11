import { SqlMigration } from '../sql-migration';

export class Stores1799000450000 extends SqlMigration {
  protected readonly sql = `
    CREATE TABLE store_watches (
      store text NOT NULL,
      store_transaction_id text NOT NULL,
      product_id text NOT NULL,
      member_id uuid REFERENCES members ON DELETE CASCADE,
      is_confirmed boolean NOT NULL,
      ask_at timestamptz,
      give_up_at timestamptz NOT NULL,
      PRIMARY KEY (store, store_transaction_id)
    );
    CREATE INDEX store_watches_due ON store_watches (ask_at) WHERE ask_at IS NOT NULL;
    CREATE INDEX store_watches_member ON store_watches (member_id);

    CREATE TABLE apple_notifications (id uuid PRIMARY KEY, received_at timestamptz NOT NULL);

    CREATE TABLE google_voided_orders (
      purchase_token text NOT NULL,
      order_id text NOT NULL,
      PRIMARY KEY (purchase_token, order_id)
    );
  `;
}
