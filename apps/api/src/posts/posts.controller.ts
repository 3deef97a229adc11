import { postRoutes } from '@investor-network/contract/posts';
import { Controller } from '@nestjs/common';
import { requireContributor } from '../common/access';
import { HOUR } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { Route, type Input } from '../common/route';
import { CommentsService } from './comments.service';
import { PostChanges } from './post-changes';
import { PostReader } from './post-reader';
import { PostsService, suggestTags } from './posts.service';

@Controller()
export class PostsController {
  constructor(
    private readonly posts: PostsService,
    private readonly comments: CommentsService,
    private readonly changes: PostChanges,
    private readonly reader: PostReader,
  ) {}

  @Route(postRoutes.create)
  @RateLimit({ limit: 60, per: HOUR })
  create({ caller, body }: Input<typeof postRoutes.create>) {
    return this.posts.create(caller.id, body);
  }

  @Route(postRoutes.list)
  list({ caller, query }: Input<typeof postRoutes.list>) {
    return this.reader.posts(caller.id, query);
  }

  @Route(postRoutes.suggestTags)
  suggest({ body }: Input<typeof postRoutes.suggestTags>) {
    return suggestTags(body.body);
  }

  @Route(postRoutes.read)
  read({ caller, params }: Input<typeof postRoutes.read>) {
    return this.reader.post(caller.id, params.id);
  }

  @Route(postRoutes.setFederate)
  setFederate({ caller, params, body }: Input<typeof postRoutes.setFederate>) {
    if (body.federate) requireContributor(caller);
    return this.changes.setFederate(caller.id, params.id, body.federate);
  }

  @Route(postRoutes.delete)
  delete({ caller, params }: Input<typeof postRoutes.delete>) {
    return this.changes.delete(caller.id, params.id);
  }

  @Route(postRoutes.listComments)
  listComments({ caller, params, query }: Input<typeof postRoutes.listComments>) {
    return this.reader.comments(caller.id, params.id, query);
  }

  @Route(postRoutes.comment)
  @RateLimit({ limit: 200, per: HOUR })
  comment({ caller, params, body }: Input<typeof postRoutes.comment>) {
    return this.comments.create(caller.id, params.id, body);
  }
}
