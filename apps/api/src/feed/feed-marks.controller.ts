import { feedRoutes } from '@investor-network/contract/feed';
import { Controller } from '@nestjs/common';
import { Route, type Input } from '../common/route';
import { FeedMarks } from './feed-marks';
import { FeedMutes } from './feed-mutes';

@Controller()
export class FeedMarksController {
  constructor(
    private readonly marks: FeedMarks,
    private readonly mutes: FeedMutes,
  ) {}

  @Route(feedRoutes.save)
  save({ caller, params }: Input<typeof feedRoutes.save>) {
    return this.marks.save(caller.id, params.id);
  }

  @Route(feedRoutes.unsave)
  unsave({ caller, params }: Input<typeof feedRoutes.unsave>) {
    return this.marks.unsave(caller.id, params.id);
  }

  @Route(feedRoutes.like)
  like({ caller, params }: Input<typeof feedRoutes.like>) {
    return this.marks.like(caller.id, params.id);
  }

  @Route(feedRoutes.unlike)
  unlike({ caller, params }: Input<typeof feedRoutes.unlike>) {
    return this.marks.unlike(caller.id, params.id);
  }

  @Route(feedRoutes.mutes)
  async muted({ caller }: Input<typeof feedRoutes.mutes>) {
    return { items: await this.mutes.list(caller.id) };
  }

  @Route(feedRoutes.mute)
  mute({ caller, params }: Input<typeof feedRoutes.mute>) {
    return this.mutes.mute(caller.id, params.sourceId);
  }

  @Route(feedRoutes.unmute)
  unmute({ caller, params }: Input<typeof feedRoutes.unmute>) {
    return this.mutes.unmute(caller.id, params.sourceId);
  }
}
