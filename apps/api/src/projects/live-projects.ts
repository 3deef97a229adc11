import { publishableSchema, type PublishableFields } from '@investor-network/contract/project-fields';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { conflict, notFound } from '../common/errors';
import { Database } from '../database/database';
import { ProjectRecords } from './project-records';
import { stateAt } from './project-state';
import type { Project } from './project.entity';
import { VisitedProjects } from './visited-projects';

type Standing = Parameters<typeof stateAt>[0];

const STANDING = {
  name: 'project-standing',
  text: 'SELECT state, expires_at AS "expiresAt" FROM projects WHERE id = $1 AND owner_id = $2',
};

/** What other features may ask about a project. */
@Injectable()
export class LiveProjects {
  constructor(
    private readonly database: Database,
    private readonly records: ProjectRecords,
    private readonly visited: VisitedProjects,
    private readonly clock: Clock,
  ) {}

  /** Inside a transaction, the project then stays as it is until that ends. */
  ownedBy(memberId: string, id: string): Promise<PublishableFields & { id: string }> {
    return this.records.change(memberId, id, (project) => {
      this.refuseUnlessLive(project);
      return Promise.resolve({ ...publishableSchema.parse(project), id });
    });
  }

  /** The same refusals for a read, which needs neither the lock nor the project. */
  async assertOwnedBy(memberId: string, id: string): Promise<void> {
    const project = await this.database.first<Standing>(STANDING, [id, memberId]);
    if (!project) throw notFound('project');
    this.refuseUnlessLive(project);
  }

  async assertVisible(memberId: string, id: string): Promise<void> {
    if (!(await this.records.find({ id, ownerId: memberId }))) await this.visited.find(memberId, id);
  }

  /** The whole project, for its owner or while it is live. An ended one is refused, like a hidden one. */
  async readableBy(memberId: string, id: string): Promise<Project> {
    const project = await this.records.find({ id });
    if (!project) throw notFound('project');
    if (project.ownerId !== memberId) await this.visited.findLive(memberId, id);
    return project;
  }

  private refuseUnlessLive(project: Standing): void {
    if (stateAt(project, this.clock.now()) !== 'active')
      throw conflict('This project is not live. Publish or re-list it first', 'not_live');
  }
}
