import { newsRoutes, type NewsDetail } from '@investor-network/contract/news';
import { Controller } from '@nestjs/common';
import { Logged } from '../../common/audit/logged';
import { Route, type Input } from '../../common/route';
import { Corrections } from './corrections';
import { NewsStories } from './news-stories';

const headlineOf = ({ headline }: NewsDetail) => headline;

@Controller()
export class StoriesController {
  constructor(
    private readonly stories: NewsStories,
    private readonly corrections: Corrections,
  ) {}

  @Route(newsRoutes.read)
  read({ caller, params }: Input<typeof newsRoutes.read>) {
    return this.stories.detail(caller.id, params.id);
  }

  @Route(newsRoutes.correctTags)
  @Logged('Corrected a story’s tags', headlineOf)
  async correctTags({ caller, params: { id }, body }: Input<typeof newsRoutes.correctTags>) {
    await this.corrections.setTags(id, body);
    return this.stories.detail(caller.id, id);
  }

  @Route(newsRoutes.correctEvent)
  @Logged('Corrected a story’s event', headlineOf)
  async correctEvent({ caller, params: { id }, body }: Input<typeof newsRoutes.correctEvent>) {
    await this.corrections.setEvent(id, body.event);
    return this.stories.detail(caller.id, id);
  }

  @Route(newsRoutes.split)
  @Logged('Split a story', headlineOf)
  async split({ caller, params: { id }, body }: Input<typeof newsRoutes.split>) {
    await this.corrections.split(id, body.reportIds);
    return this.stories.detail(caller.id, id);
  }
}
