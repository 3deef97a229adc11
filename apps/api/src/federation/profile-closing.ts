import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { MembersService } from '../members/members.service';
import { PostChanges } from '../posts/post-changes';
import { ProjectRecords } from '../projects/project-records';
import { Project } from '../projects/project.entity';
import { LocalActors } from './local-actors';
import { ProfilePublisher } from './outbound/profile-publisher';

/** Takes a member off other servers, as deleting the account does, and leaves what they wrote here. */
@Injectable()
export class ProfileClosing {
  constructor(
    private readonly database: Database,
    private readonly members: MembersService,
    private readonly actors: LocalActors,
    private readonly posts: PostChanges,
    private readonly projects: ProjectRecords,
    private readonly publisher: ProfilePublisher,
  ) {}

  /** Other servers refuse a deleted actor for good, so a later profile needs another handle. */
  close(memberId: string): Promise<void> {
    return this.projects.withOwnerLock(memberId, async () => {
      const actor = await this.actors.ofMember(memberId);
      if (!actor) return;
      // Anything left switched on would open a new profile.
      await this.posts.switchFederate({ authorId: memberId }, false);
      await this.switchProjectsOff(memberId);
      await this.members.update(memberId, { fediHandle: null });
      await this.actors.retire(actor.handle);
      await this.publisher.close(actor.id);
    });
  }

  private async switchProjectsOff(ownerId: string): Promise<void> {
    for (const project of await this.database.manager.findBy(Project, { ownerId, federate: true })) {
      if (project.state === 'removed') continue;
      await this.projects.save(project, { federate: false, revision: project.revision + 1 }, 'edited');
    }
  }
}
