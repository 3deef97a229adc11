import {
  completeProjectSchema,
  LISTING_DAYS,
  SMALLEST_AUDIENCE,
  type CloseReason,
  type EndReason,
  type PublishOffer,
} from '@investor-network/contract/projects';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { ApiError, conflict } from '../common/errors';
import { parseInput } from '../common/validation';
import { Database } from '../database/database';
import { FreeSlots } from './free-slots';
import { ProjectRecords } from './project-records';
import { listingEnd, NOTICE_DAYS, stateAfter, stateAt } from './project-state';
import type { Project } from './project.entity';

type Funding = { source: 'free' | 'payment'; purchaseId: null } | { source: 'credit'; purchaseId: string };

export function refuseIfRemoved({ state }: Project): void {
  if (state === 'removed') throw conflict('A moderator removed this project', 'project_removed');
}

/** Starts and ends listing periods. Methods that take a `Project` run in its owner's turn. */
@Injectable()
export class Listings {
  constructor(
    private readonly database: Database,
    private readonly records: ProjectRecords,
    private readonly freeSlots: FreeSlots,
    private readonly clock: Clock,
  ) {}

  async offer(ownerId: string, id: string): Promise<PublishOffer> {
    const project = await this.records.own(ownerId, id);
    refuseIfRemoved(project);
    const { members, investors } = await this.database.one<{ members: number; investors: number }>(
      `SELECT count(*) AS members, count(*) FILTER (WHERE role = 'investor') AS investors FROM members
       WHERE is_visible AND id <> $1 AND industries @> ARRAY[$2] AND regions @> ARRAY[$3]`,
      [ownerId, project.industry, project.region],
    );
    const unlessSmall = (count: number) => (count < SMALLEST_AUDIENCE ? null : count);
    return {
      funding: (await this.fundingFor(project)).source,
      endsAt: listingEnd(this.clock.now()).toISOString(),
      followers: { members: unlessSmall(members), investors: unlessSmall(investors) },
    };
  }

  publish(ownerId: string, id: string): Promise<void> {
    return this.records.change(ownerId, id, async (project) => {
      refuseIfRemoved(project);
      if (!this.isUnlisted(project)) return;
      parseInput(completeProjectSchema, project);
      const { source, purchaseId } = await this.fundingFor(project);
      if (source === 'payment')
        throw new ApiError(
          402,
          'payment_required',
          `Listing this project for ${LISTING_DAYS} days needs a one-time payment`,
        );
      await this.start(project, purchaseId);
    });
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
    const credit = await this.database.first<{ id: string }>(
      'SELECT id FROM listing_credits WHERE member_id = $1 ORDER BY created_at, id LIMIT 1',
      [ownerId],
    );
    return credit ? { source: 'credit', purchaseId: credit.id } : { source: 'payment', purchaseId: null };
  }

  /** Without a purchase it spends the free slot. Unique indexes refuse a second use of either. */
  async start(project: Project, purchaseId: string | null): Promise<void> {
    const { id, ownerId } = project;
    await this.endPeriod(project, 'ran-out');
    const publishedAt = this.clock.now();
    const period = {
      publishedAt,
      expiresAt: listingEnd(publishedAt),
      periodNumber: project.periodNumber + 1,
    };
    await this.database.rows(
      `INSERT INTO listing_periods (member_id, project_id, number, purchase_id, started_at, ends_at)
       VALUES ($1, $2, $3, $4, $5, $6)`,
      [ownerId, id, period.periodNumber, purchaseId, publishedAt, period.expiresAt],
    );
    if (purchaseId) await this.assignPurchase(purchaseId, project);
    else await this.freeSlots.spend(ownerId);
    const freeSlotUsed = project.freeSlotUsed || !purchaseId;
    await this.records.save(
      project,
      { ...period, state: 'active', endReason: null, nextNoticeDays: NOTICE_DAYS[0], freeSlotUsed },
      'published',
    );
  }

  async assignPurchase(purchaseId: string, { id, state }: Project): Promise<void> {
    await this.database.rows('UPDATE purchases SET project_id = $2, kind = $3 WHERE id = $1', [
      purchaseId,
      id,
      state === 'draft' ? 'new' : 'relist',
    ]);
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
