import type { BlockedPerson } from '@investor-network/contract/federation';
import { Injectable } from '@nestjs/common';
import { notFound } from '../common/errors';
import { NoticesService } from '../notices/notices.service';
import { RemoteBlocks } from '../posts/remote-blocks';
import { Followers } from './inbound/followers';
import { Likes } from './inbound/likes';
import { RemoteActors } from './inbound/remote-actors';
import { LocalActors } from './local-actors';
import { ProjectReplies, replyNoticeKeyOf } from './project-replies';

/** A member blocks one person on another server. No Block activity is sent, as ActivityPub advises. */
@Injectable()
export class PersonBlocking {
  constructor(
    private readonly blocks: RemoteBlocks,
    private readonly senders: RemoteActors,
    private readonly actors: LocalActors,
    private readonly followers: Followers,
    private readonly likes: Likes,
    private readonly replies: ProjectReplies,
    private readonly notices: NoticesService,
  ) {}

  /** Only someone whom this server already knows, so that a member cannot make us fetch an address. */
  block(memberId: string, url: string): Promise<BlockedPerson> {
    return this.senders.lock(url, async () => {
      const sender = await this.senders.stored(url);
      if (!sender) throw notFound('person');
      const blocked = await this.blocks.add(memberId, sender);
      const replies = await this.replies.find({ senderUrl: url });
      await this.notices.withdraw(replies.map(replyNoticeKeyOf), memberId);
      const actor = await this.actors.ofMember(memberId);
      if (actor) {
        await this.likes.removeFromPostsOf(actor.id, url);
        await this.followers.reject(actor.id, sender);
      }
      return blocked;
    });
  }
}
