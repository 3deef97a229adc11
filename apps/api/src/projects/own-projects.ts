import type { Page, PageQuery } from '@investor-network/contract/paging';
import { draftFieldsOf } from '@investor-network/contract/project-fields';
import type { OwnProject } from '@investor-network/contract/projects';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { positionOf, toPage } from '../common/paging';
import { Settings } from '../common/settings';
import { Database } from '../database/database';
import { UploadsService } from '../uploads/uploads.service';
import { DeckFiles } from './decks/deck-files';
import { ListingFigures } from './listing-figures';
import { ListingFunds } from './listing-funds';
import { ProjectRecords } from './project-records';
import { stateAt } from './project-state';
import { Project } from './project.entity';
import { publicUrlOf } from './public/public-url';

/** Projects as their owner sees them, with what the latest period brought. */
@Injectable()
export class OwnProjects {
  constructor(
    private readonly database: Database,
    private readonly records: ProjectRecords,
    private readonly figures: ListingFigures,
    private readonly funds: ListingFunds,
    private readonly decks: DeckFiles,
    private readonly uploads: UploadsService,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  async get(ownerId: string, id: string): Promise<OwnProject> {
    const project = await this.records.own(ownerId, id);
    return (await this.presenterOf([project]))(project);
  }

  async list(ownerId: string, { cursor, limit }: PageQuery): Promise<Page<OwnProject>> {
    const before = positionOf(cursor);
    const text = `SELECT ${this.records.columnsSql('p')} FROM projects p
      WHERE owner_id = $1 AND (created_at, id) < ($2, $3) ORDER BY created_at DESC, id DESC LIMIT $4`;
    const projects = await this.database.rows<Project>({ name: 'own-projects', text }, [
      ownerId,
      before.at,
      before.id,
      limit + 1,
    ]);
    return toPage(
      projects,
      limit,
      ({ createdAt, id }) => ({ at: createdAt, id }),
      await this.presenterOf(projects),
    );
  }

  async all(ownerId: string): Promise<OwnProject[]> {
    const projects = await this.database.manager.findBy(Project, { ownerId });
    return projects.map(await this.presenterOf(projects));
  }

  private async presenterOf(projects: Project[]): Promise<(project: Project) => OwnProject> {
    const ids = projects.map(({ id }) => id);
    const figures = await this.figures.of(projects);
    const pending = await this.funds.payments.pendingAmong(ids);
    const decks = await this.decks.of(ids);
    return (project) => {
      const { id, ownerId, revision, removalReason, freeSlotUsed, laterChanges } = project;
      const state = stateAt(project, this.clock.now());
      return {
        ...draftFieldsOf(project),
        ...{ id, ownerId, revision, removalReason, freeSlotUsed, laterChanges, state },
        isOwn: true,
        endReason: state === project.state ? project.endReason : 'ran-out',
        publishedAt: project.publishedAt?.toISOString() ?? null,
        expiresAt: project.expiresAt?.toISOString() ?? null,
        createdAt: project.createdAt.toISOString(),
        updatedAt: project.updatedAt.toISOString(),
        publicUrl: publicUrlOf(project, this.settings.publicUrl),
        ...(state !== 'draft' && project.imageIds.length > 0 && { pictureKey: this.uploads.keyOf(ownerId) }),
        paymentPending: pending.includes(id),
        deck: decks.get(id) ?? null,
        figures: figures.get(id) ?? null,
      };
    };
  }
}
