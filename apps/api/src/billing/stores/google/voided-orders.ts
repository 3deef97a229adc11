import { Injectable } from '@nestjs/common';
import { Database } from '../../../database/database';

/** Google's refunds, kept because Google itself lists them for only 30 days. */
@Injectable()
export class VoidedOrders {
  constructor(private readonly database: Database) {}

  /** Any order of the token, unless one is named. */
  async has(token: string, orderId?: string): Promise<boolean> {
    const sql =
      'SELECT FROM google_voided_orders WHERE purchase_token = $1 AND order_id = coalesce($2, order_id)';
    return (await this.database.rows(sql, [token, orderId ?? null])).length > 0;
  }

  /** Returns the tokens of the orders that were not known. */
  async add(orders: { purchaseToken: string; orderId: string }[]): Promise<string[]> {
    const added = await this.database.rows<{ token: string }>(
      `INSERT INTO google_voided_orders SELECT * FROM unnest($1::text[], $2::text[])
       ON CONFLICT DO NOTHING RETURNING purchase_token AS token`,
      [orders.map(({ purchaseToken }) => purchaseToken), orders.map(({ orderId }) => orderId)],
    );
    return added.map(({ token }) => token);
  }
}
