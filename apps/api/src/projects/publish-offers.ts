import { SMALLEST_AUDIENCE, type PublishOffer } from '@investor-network/contract/listing-figures';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { fitCountSql } from '../investors/investor-sql';
import { memberRowsSql } from '../members/member-sql';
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
    const { members, investors } = await this.database.one<{ members: number; investors: number }>(
      `SELECT count(*) AS members, count(*) FILTER (WHERE role = 'investor') AS investors FROM ${memberRowsSql} m
       WHERE is_visible AND id <> $1 AND industries @> ARRAY[$2] AND regions @> ARRAY[$3]`,
      [ownerId, project.industry, project.region],
    );
    const unlessSmall = (count: number) => (count < SMALLEST_AUDIENCE ? null : count);
    return {
      funding: (await this.listings.fundingFor(project)).source,
      endsAt: listingEnd(this.clock.now()).toISOString(),
      fit: (await this.database.one<{ fit: number | null }>(FIT, [id])).fit,
      followers: { members: unlessSmall(members), investors: unlessSmall(investors) },
    };
  }
}
