import { feedRoutes } from '@investor-network/contract/feed';
import { Controller } from '@nestjs/common';
import { notFound } from '../common/errors';
import { Route, type Input } from '../common/route';
import { FeedCounter } from './counts/feed-counter';
import { FeedReader } from './feed-reader';

@Controller()
export class FeedController {
  constructor(
    private readonly reader: FeedReader,
    private readonly counter: FeedCounter,
  ) {}

  @Route(feedRoutes.page)
  page({ caller, query }: Input<typeof feedRoutes.page>) {
    return this.reader.page(caller.id, query);
  }

  @Route(feedRoutes.counts)
  counts({ caller, query }: Input<typeof feedRoutes.counts>) {
    return this.counter.facets(caller.id, query);
  }

  @Route(feedRoutes.newCount)
  newCount({ caller, query }: Input<typeof feedRoutes.newCount>) {
    return this.counter.newCount(caller.id, query);
  }

  @Route(feedRoutes.item)
  async item({ caller, params }: Input<typeof feedRoutes.item>) {
    const item = await this.reader.item(caller.id, params.id);
    if (!item) throw notFound('item');
    return item;
  }
}
