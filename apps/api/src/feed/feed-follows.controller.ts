import { followRoutes } from '@investor-network/contract/feed-follows';
import { Controller } from '@nestjs/common';
import { Route, type Input } from '../common/route';
import { FeedFollows } from './feed-follows';

@Controller()
export class FeedFollowsController {
  constructor(private readonly follows: FeedFollows) {}

  @Route(followRoutes.list)
  async list({ caller }: Input<typeof followRoutes.list>) {
    return { items: await this.follows.list(caller.id) };
  }

  @Route(followRoutes.create)
  create({ caller, body }: Input<typeof followRoutes.create>) {
    return this.follows.create(caller.id, body);
  }

  @Route(followRoutes.change)
  change({ caller, params, body }: Input<typeof followRoutes.change>) {
    return this.follows.change(caller.id, params.id, body);
  }

  @Route(followRoutes.delete)
  delete({ caller, params }: Input<typeof followRoutes.delete>) {
    return this.follows.delete(caller.id, params.id);
  }

  @Route(followRoutes.companies)
  async companies({ query }: Input<typeof followRoutes.companies>) {
    return { items: await this.follows.suggest(query.q) };
  }
}
