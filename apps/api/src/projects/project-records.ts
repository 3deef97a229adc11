import { completeProjectSchema, PROJECTS_CHANGED } from '@investor-network/contract/projects';
import { Injectable } from '@nestjs/common';
import { notFound } from '../common/errors';
import { Jobs } from '../common/jobs/jobs';
import { Sockets } from '../common/realtime/sockets';
import { Database } from '../database/database';
import { FeedIndex } from '../feed/feed-index';
import { plainWords } from '../feed/search-terms';
import { MembersService } from '../members/members.service';
import { PROJECT_CHANGED, type ProjectChanged } from './project-events';
import { excerptOf, wordsSql } from './project-text';
import { Project } from './project.entity';

/** Reads and writes a project's row, and keeps the feed, the search and subscribers in step with it. */
@Injectable()
export class ProjectRecords {
  constructor(
    private readonly database: Database,
    private readonly members: MembersService,
    private readonly feed: FeedIndex,
    private readonly jobs: Jobs,
    private readonly sockets: Sockets,
  ) {}

  find(where: { id: string; ownerId?: string }): Promise<Project | null> {
    return this.database.manager.findOneBy(Project, where);
  }

  async own(ownerId: string, id: string): Promise<Project> {
    const project = await this.find({ id, ownerId });
    if (!project) throw notFound('project');
    return project;
  }

  /**
   * Every change to a member's projects, free slot or payments takes turns on that member's row.
   * One lock for all three leaves no order of locks to get wrong.
   */
  inTurn<Result>(ownerId: string, work: () => Promise<Result>): Promise<Result> {
    return this.database.transaction(async () => {
      await this.members.get(ownerId, { lock: true });
      return work();
    });
  }

  change<Result>(ownerId: string, id: string, work: (project: Project) => Promise<Result>): Promise<Result> {
    return this.inTurn(ownerId, async () => work(await this.own(ownerId, id)));
  }

  async save(project: Project, values: Partial<Project>, change: ProjectChanged['change']): Promise<void> {
    await this.database.manager.update(Project, project.id, values);
    await this.announce({ ...project, ...values }, change);
  }

  async announce(project: Project, change: ProjectChanged['change']): Promise<void> {
    const { id, ownerId, federate, publishedAt, expiresAt } = project;
    if (!publishedAt || !expiresAt) return;
    if (change === 'removed' || change === 'deleted') await this.feed.remove('project', [id]);
    else await this.index(project, publishedAt, expiresAt);
    await this.jobs.publish(PROJECT_CHANGED, { projectId: id, ownerId, change, federate });
    await this.sockets.sendToMembers([ownerId], PROJECTS_CHANGED);
  }

  private async index(project: Project, publishedAt: Date, expiresAt: Date): Promise<void> {
    const { id, ownerId } = project;
    const { industry, region, federate, ...card } = completeProjectSchema.parse(project);
    const text = `${card.title}\n${card.summary}`;
    await this.database.rows(`UPDATE projects SET words = ${wordsSql('$2')} WHERE id = $1`, [
      id,
      plainWords(text),
    ]);
    await this.feed.put([
      {
        kind: 'project',
        id,
        ownerId,
        publishedAt,
        expiresAt,
        industries: [industry],
        regions: [region],
        topics: [card.needs.includes('investor') ? 'funding' : 'partnerships'],
        text,
        card: { ...card, summary: excerptOf(card.summary) },
      },
    ]);
  }
}
