import type { EndReason, ProjectState } from '@investor-network/contract/projects';
import type { Industry, Need, Region, Stage } from '@investor-network/contract/vocabulary';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('projects')
export class Project {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') ownerId!: string;
  @Column('text') title!: string;
  @Column('text') summary!: string;
  @Column('text', { nullable: true }) industry!: Industry | null;
  @Column('text', { nullable: true }) region!: Region | null;
  @Column('text', { nullable: true }) stage!: Stage | null;
  @Column('text', { array: true }) needs!: Need[];
  // Declared as `bigint`, TypeORM would hand it over as text.
  @Column('double precision', { nullable: true }) amountSought!: number | null;
  @Column('text') currency!: string;
  @Column('boolean') federate!: boolean;
  /** As last recorded. `stateAt` gives the present one. */
  @Column('text') state!: ProjectState;
  @Column('timestamptz', { nullable: true }) publishedAt!: Date | null;
  @Column('timestamptz', { nullable: true }) expiresAt!: Date | null;
  @Column('boolean') freeSlotUsed!: boolean;
  /** Which of its listing periods is the latest. A draft has had none. */
  @Column('integer') periodNumber!: number;
  /** How many days before the end the owner is told next. */
  @Column('integer', { nullable: true }) nextNoticeDays!: number | null;
  @Column('text', { nullable: true }) endReason!: EndReason | null;
  @Column('text', { nullable: true }) removalReason!: string | null;
  /** Counts the owner's edits only, so that a change of state never makes an edit conflict. */
  @Column('integer') revision!: number;
  @Column('timestamptz') createdAt!: Date;
  @Column('timestamptz') updatedAt!: Date;
}
