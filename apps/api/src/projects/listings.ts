import type { CloseReason } from '@investor-network/contract/project-card';
import { draftFieldsOf, publishableSchema } from '@investor-network/contract/project-fields';
import { LISTING_DAYS, type EndReason } from '@investor-network/contract/projects';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { ApiError, conflict } from '../common/errors';
import { parseInput } from '../common/validation';
import { Database } from '../database/database';
import { approvedVersionOf } from './approved-version';
import { FreeSlots } from './free-slots';
import { ListingFunds } from './listing-funds';
import { ProjectRecords } from './project-records';
import {
  listingEnd,
  NOTICE_DAYS,
  refuseIfOutdated,
  refuseIfRemoved,
  stateAfter,
  stateAt,
} from './project-state';
import type { Project } from './project.entity';

type Funding = { source: 'free' | 'payment'; purchaseId: null } | { source: 'credit'; purchaseId: string };

/** Starts and ends listing periods. Methods that take a `Project` need its owner's lock. */
@Injectable()
export class Listings {
  constructor(
    private readonly database: Database,
    private readonly records: ProjectRecords,
    private readonly freeSlots: FreeSlots,
    private readonly funds: ListingFunds,
    private readonly clock: Clock,
  ) {}

  publish(ownerId: string, id: string, revision?: number): Promise<void> {
    return this.records.change(ownerId, id, async (project) => {
      refuseIfRemoved(project);
      refuseIfOutdated(project, revision);
      if (!this.isUnlisted(project)) return;
      parseInput(publishableSchema, project);
      await this.freeSlots.withMailboxLock(ownerId, async () => {
        const { source, purchaseId } = await this.fundingFor(project);
        if (source === 'payment')
          throw new ApiError(
            402,
            'payment_required',
            `Listing this project for ${LISTING_DAYS} days needs a one-time payment`,
          );
        await this.start(project, purchaseId);
      });
    });
  }

  /** Keeps the text that the owner agrees to pay for, so that a payment which clears later publishes just that. */
  async approve(project: Project, revision?: number): Promise<void> {
    refuseIfOutdated(project, revision);
    await this.records.write(project, { approved: draftFieldsOf(project) });
  }

  /** Call it before an edit. A pending payment that came without an intent approved the text as it still is. */
  async approvalOf(project: Project): Promise<Project['approved']> {
    if (project.approved || !this.isUnlisted(project)) return project.approved;
    return (await this.funds.payments.pendingAmong([project.id])).length > 0 ? draftFieldsOf(project) : null;
  }

  forgetApproval(project: Project): Promise<void> {
    return this.records.write(project, { approved: null });
  }

  /** Publishes the approved text, or else the present one. False if the project cannot go live. */
  async startPaid(project: Project, purchaseId: string): Promise<boolean> {
    const { fields, laterChanges } = approvedVersionOf(project);
    if (!this.isUnlisted(project) || !publishableSchema.safeParse(fields).success) return false;
    const putBack = laterChanges && { ...fields, laterChanges, revision: project.revision + 1 };
    await this.start(project, purchaseId, { ...putBack });
    return true;
  }

  /** Ends the running period that a refunded payment paid for. False if there is none. */
  async endPaidBy(memberId: string, purchaseId: string): Promise<boolean> {
    const running = await this.database.first<{ projectId: string }>(
      'SELECT project_id AS "projectId" FROM listing_periods WHERE member_id = $1 AND purchase_id = $2 AND end_reason IS NULL',
      [memberId, purchaseId],
    );
    if (running) await this.end(await this.records.own(memberId, running.projectId), 'refunded');
    return running !== undefined;
  }

  close(ownerId: string, id: string, reason: CloseReason): Promise<void> {
    return this.records.change(ownerId, id, async (project) => {
      refuseIfRemoved(project);
      if (project.state === 'draft') throw conflict('A draft has no listing to close', 'not_live');
      await this.end(project, reason);
    });
  }

  async remove(id: string, removalReason: string): Promise<void> {
    const found = await this.records.find({ id });
    if (!found) return;
    await this.records.change(found.ownerId, id, async (project) => {
      const state = stateAfter('remove', project.state);
      if (!state) return;
      const ending = await this.endPeriod(project, 'removed');
      await this.records.save(project, { ...ending, state, removalReason }, 'removed');
    });
  }

  /** A draft, or a listing that is over. */
  isUnlisted(project: Project): boolean {
    return stateAfter('publish', stateAt(project, this.clock.now())) !== null;
  }

  /** The free slot goes first, and only to a draft: a re-list is always paid for. */
  async fundingFor({ ownerId, state }: Project): Promise<Funding> {
    if (state === 'draft' && (await this.freeSlots.isUnspent(ownerId)))
      return { source: 'free', purchaseId: null };
    const purchaseId = await this.funds.payments.creditOf(ownerId);
    return purchaseId ? { source: 'credit', purchaseId } : { source: 'payment', purchaseId: null };
  }

  /** Without a purchase it spends the free slot. Unique indexes refuse a second use of either. */
  private async start(project: Project, purchaseId: string | null, fields?: Partial<Project>): Promise<void> {
    const { id, ownerId } = project;
    await this.endPeriod(project, 'ran-out');
    const publishedAt = this.clock.now();
    const period = {
      publishedAt,
      expiresAt: listingEnd(publishedAt),
      periodNumber: project.periodNumber + 1,
    };
    if (purchaseId) await this.funds.payments.assign(purchaseId, project);
    const freeMailbox = purchaseId ? null : await this.freeSlots.spend(ownerId);
    await this.database.rows(
      `INSERT INTO listing_periods (member_id, project_id, number, purchase_id, free_mailbox, started_at, ends_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      [ownerId, id, period.periodNumber, purchaseId, freeMailbox, publishedAt, period.expiresAt],
    );
    await this.records.save(
      project,
      {
        ...fields,
        ...period,
        state: 'active',
        approved: null,
        endReason: null,
        nextNoticeDays: NOTICE_DAYS[0],
        freeSlotUsed: project.freeSlotUsed || !purchaseId,
      },
      'published',
    );
  }

  async end(project: Project, reason: EndReason): Promise<void> {
    const state = stateAfter('end', project.state);
    if (state)
      await this.records.save(project, { ...(await this.endPeriod(project, reason)), state }, 'ended');
  }

  /** Closes the open period's record, if there is one. One whose time is already up ran out, whatever ends it. */
  async endPeriod(project: Project, reason: EndReason): Promise<Partial<Project>> {
    if (project.state !== 'active') return {};
    const now = this.clock.now();
    const ending: Partial<Project> =
      stateAt(project, now) === 'active'
        ? { expiresAt: now, endReason: reason }
        : { expiresAt: project.expiresAt, endReason: 'ran-out' };
    await this.database.rows(
      'UPDATE listing_periods SET ends_at = $3, end_reason = $4 WHERE project_id = $1 AND number = $2',
      [project.id, project.periodNumber, ending.expiresAt, ending.endReason],
    );
    return ending;
  }
}
