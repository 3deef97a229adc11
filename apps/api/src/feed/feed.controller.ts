import {
  type FeedItem,
  feedItemSchema,
  feedPageSchema,
  type NewCount,
  newCountSchema,
} from '@investor-network/contract/feed';
import {
  type FeedCounts,
  feedCountsSchema,
  type FeedQuery,
  feedQuerySchema,
  type FilterQuery,
  filterQuerySchema,
  type NewCountQuery,
  newCountQuerySchema,
} from '@investor-network/contract/feed-filter';
import { Controller, Get, Header, Query } from '@nestjs/common';
import { type Caller, CurrentCaller, IdParam, Returns } from '../common/access';
import { notFound } from '../common/errors';
import { FeedCounter } from './feed-counter';
import { FeedReader } from './feed-reader';

@Controller('feed')
export class FeedController {
  constructor(
    private readonly reader: FeedReader,
    private readonly counter: FeedCounter,
  ) {}

  @Get()
  @Header('Content-Type', 'application/json')
  @Returns(feedPageSchema)
  page(
    @CurrentCaller() caller: Caller,
    @Query({ schema: feedQuerySchema }) query: FeedQuery,
  ): Promise<string> {
    return this.reader.page(caller.id, query);
  }

  @Get('counts')
  @Returns(feedCountsSchema)
  counts(
    @CurrentCaller() caller: Caller,
    @Query({ schema: filterQuerySchema }) query: FilterQuery,
  ): Promise<FeedCounts> {
    return this.counter.facets(caller.id, query);
  }

  @Get('new')
  @Returns(newCountSchema)
  arrivals(
    @CurrentCaller() caller: Caller,
    @Query({ schema: newCountQuerySchema }) query: NewCountQuery,
  ): Promise<NewCount> {
    return this.counter.arrivals(caller.id, query);
  }

  @Get('items/:id')
  @Returns(feedItemSchema)
  async item(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<FeedItem> {
    const item = await this.reader.item(caller.id, id);
    if (!item) throw notFound('item');
    return item;
  }
}
