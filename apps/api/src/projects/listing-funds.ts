import { Injectable } from '@nestjs/common';
import type { Project } from './project.entity';

/** What projects need to know of payments. */
export interface Payments {
  /** The member's oldest granted payment that funds no listing period. */
  creditOf(memberId: string): Promise<string | undefined>;
  /** Records which project a payment is for. The project is as it was before the payment. */
  assign(purchaseId: string, project: Pick<Project, 'id' | 'state'>): Promise<void>;
  /** Those of the projects for which a payment still waits at the store. */
  pendingAmong(projectIds: string[]): Promise<string[]>;
}

/** Billing registers itself here, so that projects never import it. */
@Injectable()
export class ListingFunds {
  private registered?: Payments;

  register(payments: Payments): void {
    this.registered = payments;
  }

  get payments(): Payments {
    if (!this.registered) throw new Error('Billing has not registered its payments');
    return this.registered;
  }
}
