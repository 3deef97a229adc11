import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('uploads')
export class Upload {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid', { nullable: true }) ownerId!: string | null;
  @Column('integer') width!: number;
  @Column('integer') height!: number;
  /** A profile or a post uses it. */
  @Column('boolean', { default: false }) isClaimed!: boolean;
  /** From then on its address works only with its owner's key. */
  @Column('timestamptz', { nullable: true }) closesAt!: Date | null;
  @Column('timestamptz') createdAt!: Date;
}
