import type { Country, Goal, Industry, Region, Role, Sector } from '@investor-network/contract/vocabulary';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

const DERIVED = { type: 'boolean', insert: false, update: false } as const;

@Entity('members')
export class Member {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') email!: string;
  @Column('timestamptz', { nullable: true }) emailConfirmedAt!: Date | null;
  @Column('text', { nullable: true }) passwordHash!: string | null;
  @Column('text', { nullable: true }) displayName!: string | null;
  @Column('text', { nullable: true }) role!: Role | null;
  @Column('text', { array: true }) industries!: Industry[];
  @Column('text', { array: true }) regions!: Region[];
  @Column('text', { array: true }) goals!: Goal[];
  /** Each narrows one of `industries`. */
  @Column('text', { array: true }) sectors!: Sector[];
  /** Each narrows one of `regions`. */
  @Column('text', { array: true }) countries!: Country[];
  @Column('text', { nullable: true }) firm!: string | null;
  @Column('text', { nullable: true }) about!: string | null;
  @Column('text', { array: true }) links!: string[];
  /** An IANA name, from the device used last. Null counts as UTC. */
  @Column('text', { nullable: true }) timeZone!: string | null;
  @Column('uuid', { nullable: true }) avatarId!: string | null;
  /** The member's own part of it. Null until something of theirs is public. */
  @Column('text', { nullable: true }) fediHandle!: string | null;
  /** Given when the member first needs it for a chat. */
  @Column('text', { nullable: true }) matrixUserId!: string | null;
  @Column('boolean') isModerator!: boolean;
  @Column('boolean') isSample!: boolean;
  @Column('boolean') freeSlotUsed!: boolean;
  @Column('timestamptz', { nullable: true }) premiumUntil!: Date | null;
  @Column('timestamptz', { nullable: true }) suspendedAt!: Date | null;
  @Column('text', { nullable: true }) suspensionReason!: string | null;
  @Column('timestamptz', { nullable: true }) deletionRequestedAt!: Date | null;
  /** Whether deleting the account also erases its posts. */
  @Column('boolean') erasesPosts!: boolean;
  @Column('timestamptz') createdAt!: Date;
  @Column(DERIVED) readonly isOnboarded!: boolean;
  /** Neither suspended nor about to be deleted. */
  @Column(DERIVED) readonly isVisible!: boolean;
}
