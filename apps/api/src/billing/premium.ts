import { Injectable } from '@nestjs/common';
import { conflict } from '../common/errors';
import { Database } from '../database/database';
import { MembersService } from '../members/members.service';

/** `premiumUntil` is always worked out afresh from the ledger, so the order of the stores' messages cannot skew it. */
@Injectable()
export class Premium {
  constructor(
    private readonly database: Database,
    private readonly members: MembersService,
  ) {}

  /** Refuses before the store opens. Plans are changed in the store's own settings, which need no intent. */
  async checkPayable(memberId: string): Promise<void> {
    if (this.members.isPremium(await this.members.get(memberId)))
      throw conflict('You already have Premium', 'already_premium');
    const pending = await this.database.first(
      `SELECT FROM purchases WHERE member_id = $1 AND product_id <> 'listing' AND status = 'pending'`,
      [memberId],
    );
    if (pending) throw conflict('A payment for Premium is still waiting at the store', 'payment_pending');
  }

  async recompute(memberId: string): Promise<void> {
    const { premiumUntil } = await this.database.one<{ premiumUntil: Date | null }>(
      `SELECT max(premium_until) AS "premiumUntil" FROM purchases held
       WHERE member_id = $1 AND status = 'granted' AND NOT EXISTS (
         SELECT FROM purchases WHERE store = held.store AND replaces_id = held.store_transaction_id AND granted_at IS NOT NULL)`,
      [memberId],
    );
    await this.members.update(memberId, { premiumUntil });
  }
}
