import { projectReplyRoutes, remotePeopleRoutes } from '@investor-network/contract/federation';
import { Controller } from '@nestjs/common';
import { HOUR } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { Route, type Input } from '../common/route';
import { RemoteBlocks } from '../posts/remote-blocks';
import { Followers } from './inbound/followers';
import { LocalActors } from './local-actors';
import { PersonBlocking } from './person-blocking';
import { ProjectAnswers } from './project-answers';

/** What a member does with people on other servers: list, block and answer them. */
@Controller()
export class RemotePeopleController {
  constructor(
    private readonly actors: LocalActors,
    private readonly followers: Followers,
    private readonly blocks: RemoteBlocks,
    private readonly blocking: PersonBlocking,
    private readonly answers: ProjectAnswers,
  ) {}

  @Route(remotePeopleRoutes.followers)
  async listFollowers({ caller, query }: Input<typeof remotePeopleRoutes.followers>) {
    const actor = await this.actors.ofMember(caller.id);
    return actor ? this.followers.list(actor.id, query.cursor) : { items: [], nextCursor: null };
  }

  @Route(remotePeopleRoutes.listBlocked)
  listBlocked({ caller, query }: Input<typeof remotePeopleRoutes.listBlocked>) {
    return this.blocks.list(caller.id, query);
  }

  @Route(remotePeopleRoutes.block)
  block({ caller, body }: Input<typeof remotePeopleRoutes.block>) {
    return this.blocking.block(caller.id, body.url);
  }

  @Route(remotePeopleRoutes.unblock)
  unblock({ caller, params }: Input<typeof remotePeopleRoutes.unblock>) {
    return this.blocks.remove(caller.id, params.id);
  }

  @Route(projectReplyRoutes.read)
  readReply({ caller, params }: Input<typeof projectReplyRoutes.read>) {
    return this.answers.read(caller.id, params.id);
  }

  @Route(projectReplyRoutes.answer)
  @RateLimit({ limit: 200, per: HOUR })
  async answer({ caller, params, body }: Input<typeof projectReplyRoutes.answer>) {
    await this.answers.answer(caller.id, params.id, body);
    return this.answers.read(caller.id, params.id);
  }

  @Route(projectReplyRoutes.deleteAnswer)
  async deleteAnswer({ caller, params }: Input<typeof projectReplyRoutes.deleteAnswer>) {
    await this.answers.deleteAnswer(caller.id, params.id, params.answerId);
    return this.answers.read(caller.id, params.id);
  }
}
