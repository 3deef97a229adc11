import type { Deal, DealType } from '@investor-network/contract/deals';
import type { Industry, Region } from '@investor-network/contract/vocabulary';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('deals')
export class DealRecord {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') posterId!: string;
  @Column('uuid', { nullable: true }) clientId!: string | null;
  @Column('text') type!: DealType;
  @Column('text') title!: string;
  @Column('text') description!: string;
  @Column('text') industry!: Industry;
  @Column('text') region!: Region;
  @Column('bigint', { nullable: true }) askAmount!: number | null;
  @Column('text') currency!: string;
  @Column('text') state!: Deal['state'];
  @Column('text', { nullable: true }) rejectReason!: string | null;
  @Column('integer') revision!: number;
  @Column('timestamptz') submittedAt!: Date;
  /** Set only while the stored text is one that a moderator approved. */
  @Column('timestamptz', { nullable: true }) verifiedAt!: Date | null;
  @Column('uuid', { nullable: true }) verifiedBy!: string | null;
}
