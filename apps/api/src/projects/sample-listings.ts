import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DAY } from '../common/clock';
import { SampleContent } from '../common/sample-content';
import { SAMPLE_PEOPLE, SampleMembers } from '../members/sample-members';
import { ListingFigures } from './listing-figures';
import { Listings } from './listings';
import { ProjectEditing } from './project-editing';
import { SAMPLE_PROJECTS } from './sample-projects';

const VISITORS = 5;

/** Each sample project takes its owner's free slot. The two sample sign-ins own none, so theirs stay unspent. */
@Injectable()
export class SampleListings implements OnModuleInit {
  constructor(
    private readonly samples: SampleContent,
    private readonly people: SampleMembers,
    private readonly editing: ProjectEditing,
    private readonly listings: Listings,
    private readonly figures: ListingFigures,
  ) {}

  onModuleInit(): void {
    this.samples.add({ name: 'projects', order: 15, load: () => this.load() });
  }

  private async load(): Promise<void> {
    for (const { owner, daysAgo, ...fields } of SAMPLE_PROJECTS) {
      const ownerId = await this.people.idOf(owner);
      const id = await this.editing.create(ownerId, fields);
      await this.samples.inThePast(daysAgo * DAY, () => this.listings.publish(ownerId, id));

      const visitors = SAMPLE_PEOPLE.filter((person) => person !== owner).slice(-VISITORS);
      for (const [turn, visitor] of visitors.entries()) {
        const visitorId = await this.people.idOf(visitor);
        const visit = () => this.figures.countVisit(visitorId, id, turn === 0 ? ownerId : undefined);
        await this.samples.inThePast((daysAgo * DAY * turn) / VISITORS, visit);
      }
    }
  }
}
