import { PREMIUM_DAYS, type ProductId } from '@investor-network/contract/billing';
import type { Grant, NewGrant } from '@investor-network/contract/grants';
import type { Page, PageQuery } from '@investor-network/contract/paging';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { AuditLog } from '../../common/audit/audit-log';
import { Clock, DAY } from '../../common/clock';
import { conflict, forbidden, invalid, notFound } from '../../common/errors';
import { positionOf, toPage } from '../../common/paging';
import { Database } from '../../database/database';
import { memberRowsSql } from '../../members/member-sql';
import { MembersService } from '../../members/members.service';
import { NoticesService } from '../../notices/notices.service';
import { factOf, Ledger } from '../ledger';
import { LedgerEntry } from '../purchase.entity';

type Row = Omit<Grant, 'premiumUntil' | 'createdAt'> & { premiumUntil: Date | null; createdAt: Date };

const GRANTS = `
  SELECT id, product_id AS "productId", premium_until AS "premiumUntil", created_at AS "createdAt",
    (SELECT display_name FROM ${memberRowsSql} m WHERE m.id = member_id) AS "memberName",
    CASE WHEN status <> 'granted' THEN 'revoked'
      WHEN EXISTS (SELECT FROM listing_credits credit WHERE credit.id = purchases.id) THEN 'unspent'
      ELSE 'spent' END AS state
  FROM purchases WHERE store = 'operator'`;

export const GOODS: Record<ProductId, string> = {
  listing: 'a listing credit',
  premium_monthly: 'a month of Premium',
  premium_yearly: 'a year of Premium',
};

const asGrant = (row: Row): Grant => ({
  ...row,
  premiumUntil: row.premiumUntil?.toISOString() ?? null,
  createdAt: row.createdAt.toISOString(),
});

/**
 * Purchases that were paid for outside the stores. They go through the ledger like any other.
 * A null `moderatorId` stands for the operator's command line.
 */
@Injectable()
export class Grants {
  constructor(
    private readonly database: Database,
    private readonly ledger: Ledger,
    private readonly members: MembersService,
    private readonly notices: NoticesService,
    private readonly log: AuditLog,
    private readonly clock: Clock,
  ) {}

  grant(
    moderatorId: string | null,
    { key = randomUUID(), email, productId, reference }: NewGrant,
  ): Promise<Grant> {
    return this.database.lock('grants', async () => {
      const member = await this.members.findByEmail(email);
      if (!member) throw invalid(`No member has registered with the address ${email}`, 'email');
      const memberId = member.id;
      if (memberId === moderatorId) throw forbidden('Another moderator must grant this to you', 'own_grant');

      const transaction = { store: 'operator', storeTransactionId: key } as const;
      const known = await this.database.manager.findOneBy(LedgerEntry, transaction);
      if (known && (known.memberId !== memberId || known.productId !== productId))
        throw conflict('This key was used for another grant', 'key_taken');
      if (known) return this.get(known.id);

      // A period of premium begins when the premium that the member has ends.
      const checkedAt = this.clock.now();
      const start = Math.max(checkedAt.getTime(), member.premiumUntil?.getTime() ?? 0);
      const premiumUntil = productId === 'listing' ? null : new Date(start + PREMIUM_DAYS[productId] * DAY);
      const fact = factOf({ ...transaction, productId, premiumUntil }, { state: 'purchased', checkedAt });
      const id = await this.ledger.apply(fact, memberId);

      await this.log.record(moderatorId, {
        action: `Granted ${GOODS[productId]}`,
        memberId,
        reason: reference || undefined,
      });
      if (premiumUntil)
        await this.tell(memberId, `grant ${id}`, `You were given ${GOODS[productId]}`, 'It does not renew.');
      return this.get(id);
    });
  }

  /** As a refund does: a listing that it pays for ends, and unused premium is taken back. */
  revoke(moderatorId: string | null, id: string): Promise<void> {
    return this.database.lock('grants', async () => {
      const entry = await this.database.manager.findOneBy(LedgerEntry, { id, store: 'operator' });
      if (!entry?.memberId) throw notFound('grant');
      if (entry.status !== 'granted') return;
      const { memberId, productId, premiumUntil } = entry;

      if (productId !== 'listing' && premiumUntil) {
        const left = Math.max(0, premiumUntil.getTime() - this.clock.now().getTime());
        await this.bringForward(memberId, premiumUntil, Math.min(left, PREMIUM_DAYS[productId] * DAY));
        await this.tell(
          memberId,
          `revoked ${id}`,
          'A period of Premium was taken back',
          'See how long Premium now lasts.',
        );
      }
      const checkedAt = new Date(entry.checkedAt.getTime() + 1);
      await this.ledger.apply(factOf(entry, { state: 'refunded', checkedAt }), memberId);
      await this.log.record(moderatorId, { action: `Revoked ${GOODS[productId]}`, memberId });
    });
  }

  async list({ cursor, limit }: PageQuery): Promise<Page<Grant>> {
    const before = positionOf(cursor);
    const rows = await this.database.rows<Row>(
      `${GRANTS} AND (created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC LIMIT $3`,
      [before.at, before.id, limit + 1],
    );
    return toPage(rows, limit, ({ createdAt, id }) => ({ at: createdAt, id }), asGrant);
  }

  private async get(id: string): Promise<Grant> {
    return asGrant(await this.database.one<Row>(`${GRANTS} AND id = $1`, [id]));
  }

  /** Later periods move up into a revoked one's time, or they would go on covering it. */
  private async bringForward(memberId: string, after: Date, milliseconds: number): Promise<void> {
    await this.database.rows(
      `UPDATE purchases SET premium_until = premium_until - $3::bigint * interval '1 millisecond'
       WHERE member_id = $1 AND store = 'operator' AND status = 'granted' AND premium_until > $2`,
      [memberId, after, milliseconds],
    );
  }

  private async tell(memberId: string, key: string, title: string, body: string): Promise<void> {
    await this.notices.send([memberId], { key, kind: 'purchase', title, body, path: '/premium' });
  }
}
