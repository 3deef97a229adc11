import {
  type Likes,
  likesSchema,
  type MutedSources,
  mutedSourcesSchema,
} from '@investor-network/contract/feed';
import { Controller, Delete, Get, HttpCode, Put } from '@nestjs/common';
import { type Caller, CurrentCaller, IdParam, Returns } from '../common/access';
import { FeedMarks } from './feed-marks';
import { FeedMutes } from './feed-mutes';

@Controller('feed')
export class FeedMarksController {
  constructor(
    private readonly marks: FeedMarks,
    private readonly mutes: FeedMutes,
  ) {}

  @Put('saves/:id')
  @HttpCode(204)
  save(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.marks.save(caller.id, id);
  }

  @Delete('saves/:id')
  @HttpCode(204)
  unsave(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.marks.unsave(caller.id, id);
  }

  @Put('likes/:id')
  @Returns(likesSchema)
  like(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<Likes> {
    return this.marks.like(caller.id, id);
  }

  @Delete('likes/:id')
  @Returns(likesSchema)
  unlike(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<Likes> {
    return this.marks.unlike(caller.id, id);
  }

  @Get('mutes')
  @Returns(mutedSourcesSchema)
  async muted(@CurrentCaller() caller: Caller): Promise<MutedSources> {
    return { items: await this.mutes.list(caller.id) };
  }

  @Put('mutes/:sourceId')
  @HttpCode(204)
  mute(@CurrentCaller() caller: Caller, @IdParam('sourceId') sourceId: string): Promise<void> {
    return this.mutes.mute(caller.id, sourceId);
  }

  @Delete('mutes/:sourceId')
  @HttpCode(204)
  unmute(@CurrentCaller() caller: Caller, @IdParam('sourceId') sourceId: string): Promise<void> {
    return this.mutes.unmute(caller.id, sourceId);
  }
}
