import type { PurchaseSource, PurchaseStatus } from '@investor-network/contract/billing';
import { publishableSchema } from '@investor-network/contract/project-fields';
import { LISTING_DAYS, PROJECTS_CHANGED } from '@investor-network/contract/projects';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { conflict } from '../common/errors';
import { Sockets } from '../common/realtime/sockets';
import { parseInput } from '../common/validation';
import { Database } from '../database/database';
import { MembersService } from '../members/members.service';
import { NoticesService } from '../notices/notices.service';
import { ListingFunds, type Payments } from '../projects/listing-funds';
import { Listings } from '../projects/listings';
import { ProjectRecords } from '../projects/project-records';
import { refuseIfRemoved } from '../projects/project-state';
import type { Project } from '../projects/project.entity';

interface Payment {
  id: string;
  store: PurchaseSource;
  memberId: string;
  projectId: string | null | undefined;
  status: PurchaseStatus;
  /** It was granted before, so being granted now means that a refund was reversed. */
  wasGranted: boolean;
  checkedAt: Date;
}

const NEWS = {
  published: ['Your payment went through', `Your project is live for ${LISTING_DAYS} days.`],
  credited: ['You have a listing credit', 'It pays for the next project that you publish or re-list.'],
  ended: ['Your payment was refunded', 'The listing that it paid for has ended.'],
  refunded: ['Your payment was refunded', 'No running listing is affected.'],
  cancelled: ['Your payment did not go through', 'You were not charged, and your project is saved.'],
} as const;

type Outcome = keyof typeof NEWS | undefined;

/** What a payment for a listing does to projects. A granted payment that starts no period is a credit. */
@Injectable()
export class ListingPayments implements Payments, OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly records: ProjectRecords,
    private readonly listings: Listings,
    private readonly funds: ListingFunds,
    private readonly members: MembersService,
    private readonly notices: NoticesService,
    private readonly sockets: Sockets,
  ) {}

  onModuleInit(): void {
    this.funds.register(this);
  }

  async creditOf(memberId: string): Promise<string | undefined> {
    const sql = 'SELECT id FROM listing_credits WHERE member_id = $1 ORDER BY created_at, id LIMIT 1';
    return (await this.database.first<{ id: string }>(sql, [memberId]))?.id;
  }

  async assign(purchaseId: string, { id, state }: Pick<Project, 'id' | 'state'>): Promise<void> {
    const kind = state === 'draft' ? 'new' : 'relist';
    await this.database.rows('UPDATE purchases SET project_id = $2, kind = $3 WHERE id = $1', [
      purchaseId,
      id,
      kind,
    ]);
  }

  async pendingAmong(projectIds: string[]): Promise<string[]> {
    const text = `SELECT project_id AS id FROM purchases WHERE project_id = ANY($1) AND status = 'pending'`;
    const rows = await this.database.rows<{ id: string }>({ name: 'pending-payments', text }, [projectIds]);
    return rows.map(({ id }) => id);
  }

  /** Refuses before the store opens, while refusing still costs nothing. Otherwise the text counts as approved. */
  async approve(project: Project, revision?: number): Promise<void> {
    refuseIfRemoved(project);
    if (!this.listings.isUnlisted(project))
      throw conflict('This project is already live', 'payment_not_needed');
    parseInput(publishableSchema, project);
    if ((await this.listings.fundingFor(project)).source !== 'payment')
      throw conflict('You can publish this project without paying', 'payment_not_needed');
    if ((await this.pendingAmong([project.id])).length > 0)
      throw conflict('A payment for this project is still waiting at the store', 'payment_pending');
    await this.listings.approve(project, revision);
  }

  /** Call it with the member's lock, when a payment is new or its status has changed. */
  async follow(payment: Payment): Promise<void> {
    const { id, memberId, projectId, status, checkedAt } = payment;
    const project = projectId ? await this.records.find({ id: projectId, ownerId: memberId }) : null;
    if (project && status === 'pending') await this.assign(id, project);
    if (project && status === 'cancelled') await this.listings.forgetApproval(project);
    await this.sockets.sendToMembers([memberId], PROJECTS_CHANGED);

    const outcome = await this.carryOut(payment, project);
    if (!outcome) return;
    const [paidTitle, body] = NEWS[outcome];
    const isRevoked = payment.store === 'operator' && status === 'refunded';
    const title = isRevoked ? 'Your listing credit was taken back' : paidTitle;
    const path = project && outcome !== 'credited' ? `/projects/${project.id}` : '/projects';
    await this.notices.send([memberId], {
      key: `purchase ${id} ${checkedAt.getTime()}`,
      kind: 'purchase',
      title,
      body,
      path,
    });
  }

  private async carryOut(payment: Payment, project: Project | null): Promise<Outcome> {
    if (payment.status === 'granted') return this.spend(payment, project);
    if (payment.status === 'refunded')
      return (await this.listings.endPaidBy(payment.memberId, payment.id)) ? 'ended' : 'refunded';
    return payment.status === 'cancelled' ? 'cancelled' : undefined;
  }

  private async spend({ id, wasGranted }: Payment, project: Project | null): Promise<Outcome> {
    // After a reversed refund, a payment whose period had run its course has nothing left to give.
    if (!(await this.database.first('SELECT FROM listing_credits WHERE id = $1', [id]))) return undefined;
    const isAwaited = project && (!wasGranted || project.endReason === 'refunded');
    if (!isAwaited || !(await this.mayPublish(project.ownerId))) return 'credited';
    return (await this.listings.startPaid(project, id)) ? 'published' : 'credited';
  }

  private async mayPublish(memberId: string): Promise<boolean> {
    const { isOnboarded, needsEmailConfirmation } = await this.members.me(memberId);
    const { isVisible } = await this.members.get(memberId);
    return isOnboarded && isVisible && !needsEmailConfirmation;
  }
}
