import { viewRoutes } from '@investor-network/contract/feed-views';
import { Controller } from '@nestjs/common';
import { Route, type Input } from '../common/route';
import { FeedViews } from './feed-views';

@Controller()
export class FeedViewsController {
  constructor(private readonly views: FeedViews) {}

  @Route(viewRoutes.list)
  async list({ caller }: Input<typeof viewRoutes.list>) {
    return { items: await this.views.list(caller.id) };
  }

  @Route(viewRoutes.create)
  create({ caller, body }: Input<typeof viewRoutes.create>) {
    return this.views.create(caller.id, body);
  }

  @Route(viewRoutes.change)
  change({ caller, params, body }: Input<typeof viewRoutes.change>) {
    return this.views.change(caller.id, params.id, body);
  }

  @Route(viewRoutes.delete)
  delete({ caller, params }: Input<typeof viewRoutes.delete>) {
    return this.views.delete(caller.id, params.id);
  }
}
