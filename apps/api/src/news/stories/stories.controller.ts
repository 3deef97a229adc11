import { newsDetailSchema, newsTagsFormSchema, type NewsDetail } from '@investor-network/contract/news';
import type { Tags } from '@investor-network/contract/vocabulary';
import { Body, Controller, Get, Put } from '@nestjs/common';
import { CurrentCaller, IdParam, Returns, type Caller } from '../../common/access';
import { Logged } from '../../common/audit/logged';
import { ModeratorOnly } from '../../common/audit/moderator-only';
import { NewsStories } from './news-stories';

@Controller('news')
export class StoriesController {
  constructor(private readonly stories: NewsStories) {}

  @Get(':id')
  @Returns(newsDetailSchema)
  get(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<NewsDetail> {
    return this.stories.detail(caller.id, id);
  }

  @Put(':id/tags')
  @ModeratorOnly()
  @Logged('Corrected a story’s tags', ({ headline }: NewsDetail) => headline)
  @Returns(newsDetailSchema)
  async correctTags(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: newsTagsFormSchema }) tags: Tags,
  ): Promise<NewsDetail> {
    await this.stories.correctTags(id, tags);
    return this.stories.detail(caller.id, id);
  }
}
