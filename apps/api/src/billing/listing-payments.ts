import type { PurchaseStatus } from '@investor-network/contract/billing';
import { completeProjectSchema, LISTING_DAYS, PROJECTS_CHANGED } from '@investor-network/contract/projects';
import { Injectable } from '@nestjs/common';
import { conflict } from '../common/errors';
import { Sockets } from '../common/realtime/sockets';
import { parseInput } from '../common/validation';
import { Database } from '../database/database';
import { MembersService } from '../members/members.service';
import { NoticesService } from '../notices/notices.service';
import { Listings, refuseIfRemoved } from '../projects/listings';
import { ProjectRecords } from '../projects/project-records';
import type { Project } from '../projects/project.entity';
import { LedgerEntry } from './purchase.entity';

interface Payment {
  id: string;
  memberId: string;
  projectId: string | null | undefined;
  status: PurchaseStatus;
  /** It was granted before, so being granted now means that a refund was reversed. */
  wasGranted: boolean;
  checkedAt: Date;
}

const NEWS = {
  published: ['Your payment went through', `Your project is live for ${LISTING_DAYS} days.`],
  credited: [
    'You have a listing credit',
    'Your payment published nothing yet. It pays for the next project that you publish or re-list.',
  ],
  ended: ['Your payment was refunded', 'The listing that it paid for has ended.'],
  refunded: ['Your payment was refunded', 'No running listing is affected.'],
  cancelled: ['Your payment did not go through', 'You were not charged, and your project is saved.'],
} as const;

type Outcome = keyof typeof NEWS | undefined;

/** What a payment for a listing does to projects. A granted payment that starts no period is a credit. */
@Injectable()
export class ListingPayments {
  constructor(
    private readonly database: Database,
    private readonly records: ProjectRecords,
    private readonly listings: Listings,
    private readonly members: MembersService,
    private readonly notices: NoticesService,
    private readonly sockets: Sockets,
  ) {}

  /** Refuses before the store opens, while refusing still costs nothing. */
  async checkPayable(project: Project): Promise<void> {
    refuseIfRemoved(project);
    if (!this.listings.isUnlisted(project))
      throw conflict('This project is already live', 'payment_not_needed');
    parseInput(completeProjectSchema, project);
    if ((await this.listings.fundingFor(project)).source !== 'payment')
      throw conflict('You can publish this project without paying', 'payment_not_needed');
    if (await this.database.manager.existsBy(LedgerEntry, { projectId: project.id, status: 'pending' }))
      throw conflict('A payment for this project is still waiting at the store', 'payment_pending');
  }

  /** Call it in the member's turn, when a payment is new or its status has changed. */
  async follow(payment: Payment): Promise<void> {
    const { id, memberId, projectId, status, checkedAt } = payment;
    const project = projectId ? await this.records.find({ id: projectId, ownerId: memberId }) : null;
    if (project && status === 'pending') await this.listings.assignPurchase(id, project);
    await this.sockets.sendToMembers([memberId], PROJECTS_CHANGED);

    const outcome = await this.carryOut(payment, project);
    if (!outcome) return;
    const [title, body] = NEWS[outcome];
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
    if (payment.status === 'refunded') return this.takeBack(payment);
    return payment.status === 'cancelled' ? 'cancelled' : undefined;
  }

  private async spend({ id, wasGranted }: Payment, project: Project | null): Promise<Outcome> {
    // After a reversed refund, a payment whose period had run its course has nothing left to give.
    if (!(await this.database.first('SELECT FROM listing_credits WHERE id = $1', [id]))) return undefined;
    const isAwaited = project && (!wasGranted || project.endReason === 'refunded');
    if (!isAwaited || !(await this.canGoLive(project))) return 'credited';
    await this.listings.start(project, id);
    return 'published';
  }

  private async takeBack({ id, memberId }: Payment): Promise<Outcome> {
    const running = await this.database.first<{ projectId: string }>(
      'SELECT project_id AS "projectId" FROM listing_periods WHERE member_id = $1 AND purchase_id = $2 AND end_reason IS NULL',
      [memberId, id],
    );
    if (!running) return 'refunded';
    await this.listings.end(await this.records.own(memberId, running.projectId), 'refunded');
    return 'ended';
  }

  private async canGoLive(project: Project): Promise<boolean> {
    const { isOnboarded, needsEmailConfirmation } = await this.members.me(project.ownerId);
    const { isVisible } = await this.members.get(project.ownerId);
    const mayPublish = isOnboarded && isVisible && !needsEmailConfirmation;
    return (
      mayPublish && this.listings.isUnlisted(project) && completeProjectSchema.safeParse(project).success
    );
  }
}
