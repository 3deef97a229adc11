import { completeProjectSchema, type CompleteProject } from '@investor-network/contract/projects';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { conflict } from '../common/errors';
import { ProjectBrowsing } from './project-browsing';
import { ProjectRecords } from './project-records';
import { stateAt } from './project-state';

/** What other features may ask about a project. */
@Injectable()
export class LiveProjects {
  constructor(
    private readonly records: ProjectRecords,
    private readonly browsing: ProjectBrowsing,
    private readonly clock: Clock,
  ) {}

  async ownedBy(memberId: string, id: string): Promise<CompleteProject> {
    const project = await this.records.own(memberId, id);
    if (stateAt(project, this.clock.now()) !== 'active')
      throw conflict('This project is not live. Publish or re-list it first', 'not_live');
    return completeProjectSchema.parse(project);
  }

  /** The same, and the project then stays as it is until the caller's transaction ends. */
  hold(memberId: string, id: string): Promise<CompleteProject> {
    return this.records.inTurn(memberId, () => this.ownedBy(memberId, id));
  }

  async assertVisible(memberId: string, id: string): Promise<void> {
    if (!(await this.records.find({ id, ownerId: memberId }))) await this.browsing.find(memberId, id);
  }

  /** Counts a contact, as the project's Contact button does. */
  async contact(memberId: string, id: string): Promise<void> {
    await this.browsing.contact(memberId, id);
  }
}
