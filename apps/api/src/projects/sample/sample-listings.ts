import { Injectable, type OnModuleInit } from '@nestjs/common';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY } from '../../common/clock';
import { ImageProcess } from '../../common/image-process';
import { SampleContent } from '../../common/sample-content';
import { SAMPLE_PEOPLE, SampleMembers } from '../../members/sample-members';
import { drawChart } from '../../posts/sample/draw-chart';
import { UploadsService } from '../../uploads/uploads.service';
import { DeckFiles } from '../decks/deck-files';
import { ListingFigures } from '../listing-figures';
import { Listings } from '../listings';
import { ProjectEditing } from '../project-editing';
import type drawSampleLogo from './draw-sample-logo.worker';
import { SAMPLE_DETAILS } from './sample-details';
import { SAMPLE_PROJECTS } from './sample-projects';
import { writeDeck } from './write-deck';

const VISITORS = 5;

/** Each sample project takes its owner's free slot. The two sample sign-ins own none, so theirs stay unspent. */
@Injectable()
export class SampleListings implements OnModuleInit {
  constructor(
    private readonly samples: SampleContent,
    private readonly people: SampleMembers,
    private readonly editing: ProjectEditing,
    private readonly listings: Listings,
    private readonly uploads: UploadsService,
    private readonly images: ImageProcess,
    private readonly decks: DeckFiles,
    private readonly figures: ListingFigures,
  ) {}

  onModuleInit(): void {
    this.samples.add({ name: 'projects', order: 15, load: () => this.load() });
  }

  private async load(): Promise<void> {
    for (const [position, { owner, daysAgo, ...fields }] of SAMPLE_PROJECTS.entries()) {
      const ownerId = await this.people.idOf(owner);
      const { chart, ...details } = SAMPLE_DETAILS[owner] ?? {};
      const store = async (picture: Buffer) => (await this.uploads.store(ownerId, picture)).id;
      const id = await this.editing.create(ownerId, {
        ...fields,
        ...details,
        website: `https://${owner}.example/`,
        // Some have none, to show what stands in for a logo.
        logoId: fields.amountSought
          ? await store(await this.images.run<typeof drawSampleLogo>('draw-sample-logo', position))
          : null,
        imageIds: chart ? [await store(await drawChart(chart))] : [],
      });
      if (fields.amountSought) await this.addDeck(ownerId, id, fields);
      await this.samples.inThePast(daysAgo * DAY, () => this.listings.publish(ownerId, id));

      const visitors = SAMPLE_PEOPLE.filter((person) => person !== owner).slice(-VISITORS);
      for (const [index, visitor] of visitors.entries()) {
        const visitorId = await this.people.idOf(visitor);
        const visit = () => this.figures.countVisit(visitorId, id, index === 0 ? ownerId : undefined);
        await this.samples.inThePast((daysAgo * DAY * index) / VISITORS, visit);
      }
    }
  }

  private async addDeck(
    ownerId: string,
    id: string,
    pitch: { title: string; summary: string },
  ): Promise<void> {
    const folder = await mkdtemp(join(tmpdir(), 'sample-deck-'));
    const [path, content] = [join(folder, 'deck.pdf'), writeDeck(pitch)];
    try {
      await writeFile(path, content);
      await this.decks.replace(ownerId, id, { path, name: 'Sample deck.pdf', bytes: content.length });
    } finally {
      await rm(folder, { recursive: true });
    }
  }
}
