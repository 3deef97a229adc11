import type { ProductId, Purchase, PurchaseSource, PurchaseStatus } from '@investor-network/contract/billing';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

/** One payment for a listing, or one subscription through all its renewals. Rows are never deleted. */
@Entity('purchases')
export class LedgerEntry {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') store!: PurchaseSource;
  @Column('text') storeTransactionId!: string;
  @Column('text') productId!: ProductId;
  /** Null once the account is deleted. */
  @Column('uuid', { nullable: true }) memberId!: string | null;
  @Column('uuid', { nullable: true }) projectId!: string | null;
  @Column('text', { nullable: true }) kind!: Purchase['kind'];
  @Column('text') status!: PurchaseStatus;
  @Column('timestamptz', { nullable: true }) premiumUntil!: Date | null;
  /** The store's id of a subscription that this one took over. */
  @Column('text', { nullable: true }) replacesId!: string | null;
  /** When it was first granted. */
  @Column('timestamptz', { nullable: true }) grantedAt!: Date | null;
  /** When the store said what is recorded here. */
  @Column('timestamptz') checkedAt!: Date;
  @Column('timestamptz') createdAt!: Date;
}
