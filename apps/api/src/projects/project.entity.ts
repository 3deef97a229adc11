import type { DraftFields, Instrument } from '@investor-network/contract/project-fields';
import type { EndReason, ProjectState } from '@investor-network/contract/projects';
import type { Country, Industry, Need, Region, Sector, Stage } from '@investor-network/contract/vocabulary';
import { Column, Entity, PrimaryColumn } from 'typeorm';

// Declared as `bigint`, TypeORM would hand an amount over as text.
const AmountColumn = () => Column('double precision', { nullable: true });

@Entity('projects')
export class Project implements DraftFields {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') ownerId!: string;

  @Column('text') title!: string;
  @Column('text', { nullable: true }) oneLiner!: string | null;
  @Column('text') summary!: string;
  @Column('uuid', { nullable: true }) logoId!: string | null;
  @Column('uuid', { array: true }) imageIds!: string[];
  @Column('text', { nullable: true }) industry!: Industry | null;
  @Column('text', { nullable: true }) sector!: Sector | null;
  @Column('text', { nullable: true }) region!: Region | null;
  @Column('text', { nullable: true }) country!: Country | null;
  @Column('text', { nullable: true }) stage!: Stage | null;
  @Column('text', { array: true }) needs!: Need[];
  @AmountColumn() amountSought!: number | null;
  @AmountColumn() minimumTicket!: number | null;
  @AmountColumn() amountCommitted!: number | null;
  @Column('text') currency!: string;
  @Column('text', { nullable: true }) instrument!: Instrument | null;
  @Column('jsonb') traction!: DraftFields['traction'];
  @Column('jsonb') team!: DraftFields['team'];
  @Column('text', { nullable: true }) website!: string | null;
  @Column('text', { array: true }) links!: string[];
  @Column('text') deckAccess!: DraftFields['deckAccess'];
  @Column('boolean') isPublic!: boolean;
  @Column('boolean') federate!: boolean;

  /** The fields as they were when the owner agreed to pay, until a listing starts. */
  @Column('jsonb', { nullable: true }) approved!: DraftFields | null;
  /** What the owner changed after that, and so was not published. */
  @Column('jsonb', { nullable: true }) laterChanges!: Partial<DraftFields> | null;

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
  /** Counts changes to the owner's fields only, so that a change of state never makes an edit conflict. */
  @Column('integer') revision!: number;
  @Column('timestamptz') createdAt!: Date;
  @Column('timestamptz') updatedAt!: Date;
}
