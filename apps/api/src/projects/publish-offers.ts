import type { PublishOffer } from '@investor-network/contract/listing-figures';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { fitCountSql } from '../investors/investor-sql';
import { Listings } from './listings';
import { ProjectRecords } from './project-records';
import { listingEnd, refuseIfRemoved } from './project-state';

const FIT = { name: 'offer-fit', text: `SELECT ${fitCountSql('p')} AS fit FROM projects p WHERE id = $1` };

/** What publishing would cost, and whom it would reach. */
@Injectable()
export class PublishOffers {
  constructor(
    private readonly database: Database,
    private readonly records: ProjectRecords,
    private readonly listings: Listings,
    private readonly clock: Clock,
  ) {}

  async of(ownerId: string, id: string): Promise<PublishOffer> {
    const project = await this.records.own(ownerId, id);
    refuseIfRemoved(project);
    return {
      funding: (await this.listings.fundingFor(project)).source,
      endsAt: listingEnd(this.clock.now()).toISOString(),
      fit: (await this.database.one<{ fit: number | null }>(FIT, [id])).fit,
    };
  }
}
