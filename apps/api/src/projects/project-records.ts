import { endedCardOf } from '@investor-network/contract/project-card';
import { cardOf } from '@investor-network/contract/project-excerpt';
import { publishableSchema, type DraftFields } from '@investor-network/contract/project-fields';
import { PROJECT_EDITED, PROJECTS_CHANGED, type ProjectEdited } from '@investor-network/contract/projects';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { notFound } from '../common/errors';
import { Jobs } from '../common/jobs/jobs';
import { Sockets } from '../common/realtime/sockets';
import { Database } from '../database/database';
import { FeedIndex } from '../feed/feed-index';
import { MembersService } from '../members/members.service';
import { searchVectorOf } from '../search/text-search';
import { UploadsService } from '../uploads/uploads.service';
import { PROJECT_CHANGED, type ProjectChanged } from './project-events';
import { stateAt } from './project-state';
import { searchedTextOf } from './project-text';
import { Project } from './project.entity';

export const picturesIn = (fields: Partial<DraftFields> | null | undefined): string[] =>
  [fields?.logoId ?? [], fields?.imageIds ?? []].flat();

/** A picture is kept while any version of the project shows it. */
const picturesOf = (project: Partial<Project>) => [
  ...new Set([project, project.approved, project.laterChanges].flatMap(picturesIn)),
];

/** Reads and writes a project's row, and keeps its pictures, the feed, the search and subscribers in step with it. */
@Injectable()
export class ProjectRecords implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly members: MembersService,
    private readonly uploads: UploadsService,
    private readonly feed: FeedIndex,
    private readonly jobs: Jobs,
    private readonly sockets: Sockets,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.feed.onRebuild('project', async (ids) => {
      for (const id of ids) await this.indexAgain(id);
    });
  }

  /** Every column, for plain SQL on a busy path: making entities costs more than reading the rows. */
  columnsSql(project: string): string {
    const { columns } = this.database.manager.dataSource.getMetadata(Project);
    return columns.map((column) => `${project}.${column.databaseName} AS "${column.propertyName}"`).join();
  }

  find(where: { id: string; ownerId?: string }): Promise<Project | null> {
    return this.database.manager.findOneBy(Project, where);
  }

  async own(ownerId: string, id: string): Promise<Project> {
    const project = await this.find({ id, ownerId });
    if (!project) throw notFound('project');
    return project;
  }

  /**
   * Every change to a member's projects, free slot or payments locks that member's row.
   * One lock for all three leaves no order of locks to get wrong.
   */
  withOwnerLock<Result>(ownerId: string, work: () => Promise<Result>): Promise<Result> {
    return this.database.transaction(async () => {
      await this.members.get(ownerId, { lock: true });
      return work();
    });
  }

  change<Result>(ownerId: string, id: string, work: (project: Project) => Promise<Result>): Promise<Result> {
    return this.withOwnerLock(ownerId, async () => work(await this.own(ownerId, id)));
  }

  async insert(draft: Partial<Project> & Pick<Project, 'id' | 'ownerId'>): Promise<void> {
    await this.uploads.claim(draft.ownerId, picturesOf(draft));
    await this.database.manager.insert(Project, draft);
    await this.tellOfEdit({ ...draft, revision: 1 });
  }

  /** For what nobody else sees. Otherwise use `save`. */
  async write(project: Project, values: Partial<Project>): Promise<void> {
    const [before, after] = [picturesOf(project), picturesOf({ ...project, ...values })];
    const [added, dropped] = [
      after.filter((id) => !before.includes(id)),
      before.filter((id) => !after.includes(id)),
    ];
    await this.uploads.claim(project.ownerId, added);
    if (dropped.length > 0) await this.uploads.discard(dropped);
    await this.database.manager.update(Project, project.id, values);
  }

  async save(project: Project, values: Partial<Project>, change: ProjectChanged['change']): Promise<void> {
    await this.write(project, values);
    await this.announce({ ...project, ...values }, change);
  }

  async delete(project: Project): Promise<void> {
    await this.uploads.discard(picturesOf(project));
    await this.database.manager.delete(Project, project.id);
    await this.announce(project, 'deleted');
  }

  private async announce(project: Project, change: ProjectChanged['change']): Promise<void> {
    const { id, ownerId, federate, publishedAt, expiresAt } = project;
    if (change === 'edited') await this.tellOfEdit(project);
    else await this.sockets.sendToMembers([ownerId], PROJECTS_CHANGED);
    if (!publishedAt || !expiresAt) return;
    await this.uploads.closeAt(project.imageIds, expiresAt);
    if (project.logoId) await this.uploads.closeAt([project.logoId], null);
    if (change === 'removed' || change === 'deleted') await this.feed.remove('project', [id]);
    else await this.index(project, publishedAt, expiresAt);
    await this.jobs.publish(PROJECT_CHANGED, { projectId: id, ownerId, change, federate });
  }

  private tellOfEdit({ id, ownerId, revision }: ProjectEdited & { ownerId: string }): Promise<void> {
    return this.sockets.sendToMembers([ownerId], PROJECT_EDITED, { id, revision } satisfies ProjectEdited);
  }

  private async indexAgain(id: string): Promise<void> {
    const ownerId = (await this.find({ id }))?.ownerId;
    if (!ownerId) return;
    await this.withOwnerLock(ownerId, async () => {
      const project = await this.find({ id, ownerId });
      if (project?.publishedAt && project.expiresAt && project.state !== 'removed')
        await this.index(project, project.publishedAt, project.expiresAt);
    });
  }

  private async index(project: Project, publishedAt: Date, expiresAt: Date): Promise<void> {
    const { id, ownerId } = project;
    const fields = publishableSchema.parse(project);
    const { industry, sector, region, country, needs } = fields;
    const card = cardOf(fields);
    // Saved keeps ended listings, and its search must not give away what they no longer show.
    const text = stateAt(project, this.clock.now()) === 'active' ? searchedTextOf(fields) : fields.title;
    const { displayName } = await this.members.get(ownerId);
    await this.database.rows('UPDATE projects SET excerpt = $2, words = $3 WHERE id = $1', [
      id,
      card.summary,
      searchVectorOf([text, displayName].join('\n')),
    ]);
    await this.feed.put([
      {
        kind: 'project',
        id,
        ownerId,
        publishedAt,
        expiresAt,
        text,
        card,
        endedCard: endedCardOf(project),
        industries: [industry],
        sectors: sector ? [sector] : [],
        regions: [region],
        countries: country ? [country] : [],
        topics: [needs.includes('investor') ? 'funding' : 'partnerships'],
      },
    ]);
  }
}
