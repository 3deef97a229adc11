import { Injectable } from '@nestjs/common';
import { MembersService } from '../members/members.service';
import { PostChanges } from '../posts/post-changes';
import { ProjectEditing } from '../projects/project-editing';
import { ProjectRecords } from '../projects/project-records';
import { LocalActors } from './local-actors';
import { ProfilePublisher } from './outbound/profile-publisher';

/** Takes a member off other servers, as deleting the account does, and leaves what they wrote here. */
@Injectable()
export class ProfileClosing {
  constructor(
    private readonly members: MembersService,
    private readonly actors: LocalActors,
    private readonly posts: PostChanges,
    private readonly projects: ProjectRecords,
    private readonly editing: ProjectEditing,
    private readonly publisher: ProfilePublisher,
  ) {}

  /** Other servers refuse a deleted actor for good, so a later profile needs another handle. */
  close(memberId: string): Promise<void> {
    return this.projects.withOwnerLock(memberId, async () => {
      const actor = await this.actors.ofMember(memberId);
      if (!actor) return;
      // Anything left switched on would open a new profile.
      await this.posts.switchFederate({ authorId: memberId }, false);
      await this.editing.stopFederating(memberId);
      await this.members.update(memberId, { fediHandle: null });
      await this.actors.retire(actor.handle);
      await this.publisher.close(actor.id);
    });
  }
}
