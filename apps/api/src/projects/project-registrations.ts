import { deckRoutes } from '@investor-network/contract/decks';
import { fillPath } from '@investor-network/contract/route';
import { keyedUploadPath, uploadPath } from '@investor-network/contract/uploads';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { Reportables } from '../reports/reportables';
import { FreeSlots } from './free-slots';
import { Listings } from './listings';
import { OwnProjects } from './own-projects';
import { ProjectEditing } from './project-editing';
import { picturesIn, ProjectRecords } from './project-records';
import { stateAfter } from './project-state';
import { writtenTextOf } from './project-text';

/** Projects' part in moderation, and in downloading and deleting an account. */
@Injectable()
export class ProjectRegistrations implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly records: ProjectRecords,
    private readonly editing: ProjectEditing,
    private readonly listings: Listings,
    private readonly ownProjects: OwnProjects,
    private readonly freeSlots: FreeSlots,
    private readonly reportables: Reportables,
    private readonly accountData: AccountData,
  ) {}

  onModuleInit(): void {
    this.reportables.register('project', {
      describe: async (id) => {
        const project = await this.records.find({ id });
        if (!project || !stateAfter('remove', project.state)) return undefined;
        return {
          ownerId: project.ownerId,
          title: project.title,
          text: writtenTextOf(project),
          imageUrls: picturesIn(project).map(uploadPath),
          path: `/projects/${id}`,
        };
      },
      remove: (id, reason) => this.listings.remove(id, reason),
    });
    this.accountData.register({
      name: 'projects',
      download: async (memberId) =>
        (await this.ownProjects.all(memberId)).map((project) => ({
          ...project,
          pictureUrls: picturesIn(project).map((id) => keyedUploadPath(id, project.pictureKey)),
          deckUrl: project.deck && fillPath(deckRoutes.read.path, { id: project.id }),
        })),
      erase: async (memberId) => {
        await this.freeSlots.rememberMailbox(memberId);
        for (const { id } of await this.ownProjects.all(memberId)) await this.editing.delete(memberId, id);
      },
    });
    this.accountData.register({
      name: 'projectVisits',
      download: (memberId) =>
        this.database.rows(
          `SELECT project_id AS "projectId", (started_at + day * interval '24 hours')::date AS day, made_contact AS "madeContact"
           FROM project_visits JOIN listing_periods period ON period.id = period_id WHERE viewer_id = $1`,
          [memberId],
        ),
    });
  }
}
