import { criteriaSchema, type PassReason } from '@investor-network/contract/investors';
import type { DraftFields } from '@investor-network/contract/project-fields';
import type { ShortlistChange } from '@investor-network/contract/shortlist';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { PurchasesService } from '../billing/purchases.service';
import { DAY } from '../common/clock';
import { SampleContent } from '../common/sample-content';
import { Database } from '../database/database';
import { FeedFollows } from '../feed/feed-follows';
import { SampleMembers, type SamplePerson } from '../members/sample-members';
import { listingRowsSql } from '../projects/listing-sql';
import { ProjectEditing } from '../projects/project-editing';
import { VisitedProjects } from '../projects/visited-projects';
import { Fits } from './fits';
import { People } from './report/people';
import { Shortlist } from './shortlist';
import { Standings } from './standings';

const PROJECT: Partial<DraftFields> = {
  title: 'Heat storage for small breweries',
  oneLiner: 'Cheap wind power, stored as heat and sold as steam at 30% below gas.',
  summary:
    'Small breweries burn gas for every batch. Our sand battery charges at night and **pays back in under four years**.',
  industry: 'energy',
  sector: 'batteries',
  region: 'europe',
  country: 'DE',
  stage: 'revenue',
  needs: ['investor', 'advisor'],
  currency: 'EUR',
  amountSought: 750_000,
  amountCommitted: 300_000,
  minimumTicket: 25_000,
  traction: [
    { value: '€14K', label: 'Sales a month' },
    { value: '2', label: 'Paid pilots' },
    { value: '6', label: 'Letters of intent' },
  ],
};
const DAYS_LISTED = 11.5;

const CRITERIA: [SamplePerson, object][] = [
  ['member', { stages: ['mvp', 'revenue'], chequeMin: 10_000, chequeMax: 50_000, currency: 'EUR' }],
  ['claire', { stages: ['revenue', 'growth'], chequeMin: 50_000, chequeMax: 250_000, currency: 'EUR' }],
  ['priya', { chequeMin: 25_000, chequeMax: 100_000, currency: 'SGD' }],
];

/** By the project's owner. */
const SHORTLIST: [SamplePerson, ShortlistChange][] = [
  ['amara', { status: 'watching', note: 'Come back at 200 pharmacies.' }],
  ['ingrid', { status: 'talking' }],
  ['lukas', { status: 'invested', note: '€20K, signed last week.' }],
  ['moderator', { status: 'talking', note: 'Ask for the meter data before Thursday.' }],
];

/** Companies of the sample news. */
const FOLLOWED = ['Vestmark Wind', 'Võrk Labs', 'Sonakosh'];

const INTERESTED: [SamplePerson, note: string, amount?: number][] = [
  ['claire', '', 50_000],
  ['priya', 'Who services the units after year two?'],
];

const PASSES: [SamplePerson, PassReason][] = [
  ['owen', 'too-early'],
  ['lukas', 'ticket'],
  ['diego', 'too-early'],
  ['kenji', 'ticket'],
  ['tomas', 'too-early'],
];

/** Follows and a shortlist for the sample member, and a month under way for the sample moderator. */
@Injectable()
export class SampleInvestors implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly samples: SampleContent,
    private readonly members: SampleMembers,
    private readonly editing: ProjectEditing,
    private readonly purchases: PurchasesService,
    private readonly projects: VisitedProjects,
    private readonly fits: Fits,
    private readonly standings: Standings,
    private readonly shortlist: Shortlist,
    private readonly people: People,
    private readonly follows: FeedFollows,
  ) {}

  onModuleInit(): void {
    this.samples.add({ name: 'investors', order: 16, onlyWith: 'projects', load: () => this.load() });
  }

  private async load(): Promise<void> {
    for (const [person, criteria] of CRITERIA)
      await this.fits.saveCriteria(await this.members.idOf(person), criteriaSchema.parse(criteria));
    await this.loadMonth();

    const memberId = await this.members.idOf('member');
    for (const name of FOLLOWED) await this.follows.create(memberId, { name, aliases: [], alert: true });
    for (const [index, [owner, change]] of SHORTLIST.entries()) {
      const sql = `SELECT id FROM ${listingRowsSql} p WHERE owner_id = $1`;
      const { id } = await this.database.one<{ id: string }>(sql, [await this.members.idOf(owner)]);
      await this.samples.inThePast((5 - index / 4) * DAY, async () => {
        await this.projects.view(memberId, id);
        await this.shortlist.change(memberId, id, change);
      });
    }
  }

  private async loadMonth(): Promise<void> {
    const ownerId = await this.members.idOf('moderator');
    const id = await this.editing.create(ownerId, PROJECT);
    // Paid for, so that the free slot stays to be tried.
    const receipt = {
      store: 'local',
      productId: 'listing',
      storeTransactionId: `sample-${id}`,
      projectId: id,
    } as const;
    await this.samples.inThePast(DAYS_LISTED * DAY, () => this.purchases.receive(ownerId, receipt));

    const visit = async (
      person: SamplePerson,
      daysAgo: number,
      act: (memberId: string) => Promise<unknown>,
    ) => {
      const memberId = await this.members.idOf(person);
      await this.samples.inThePast(daysAgo * DAY, () =>
        this.projects.view(memberId, id).then(() => act(memberId)),
      );
    };
    for (const [index, [person, reason]] of PASSES.entries())
      await visit(person, 10 - 2 * index, (memberId) => this.standings.pass(memberId, id, reason));
    for (const [index, [person, note, amount]] of INTERESTED.entries())
      await visit(person, 6 - 5 * index, async (memberId) => {
        await this.shortlist.change(memberId, id, {});
        await this.standings.showInterest(memberId, id, { note, amount });
      });
    await this.people.change(ownerId, id, await this.members.idOf('claire'), {
      status: 'talking',
      note: 'Wants to see the Bamberg pilot.',
    });
  }
}
