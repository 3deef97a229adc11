import {
  type FeedView,
  feedViewSchema,
  feedViewsSchema,
  type ViewChange,
  viewChangeSchema,
  type ViewForm,
  viewFormSchema,
} from '@investor-network/contract/feed-views';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post } from '@nestjs/common';
import { type Caller, CurrentCaller, IdParam, Returns } from '../common/access';
import { FeedViews } from './feed-views';

@Controller('feed/views')
export class FeedViewsController {
  constructor(private readonly views: FeedViews) {}

  @Get()
  @Returns(feedViewsSchema)
  async list(@CurrentCaller() caller: Caller): Promise<{ items: FeedView[] }> {
    return { items: await this.views.list(caller.id) };
  }

  @Post()
  @Returns(feedViewSchema, 201)
  create(
    @CurrentCaller() caller: Caller,
    @Body({ schema: viewFormSchema }) form: ViewForm,
  ): Promise<FeedView> {
    return this.views.create(caller.id, form);
  }

  @Patch(':id')
  @Returns(feedViewSchema)
  change(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: viewChangeSchema }) change: ViewChange,
  ): Promise<FeedView> {
    return this.views.change(caller.id, id, change);
  }

  @Delete(':id')
  @HttpCode(204)
  delete(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.views.delete(caller.id, id);
  }
}
