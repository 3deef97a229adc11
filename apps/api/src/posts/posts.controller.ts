import { feedPostSchema, type FeedPost } from '@investor-network/contract/feed';
import { pageOf, pageQuerySchema, type Page, type PageQuery } from '@investor-network/contract/paging';
import {
  commentSchema,
  federateChangeSchema,
  newCommentSchema,
  newPostSchema,
  postListQuerySchema,
  postSchema,
  suggestedTagsSchema,
  suggestionRequestSchema,
  type Comment,
  type FederateChange,
  type NewComment,
  type NewPost,
  type Post as WholePost,
  type PostListQuery,
  type SuggestedTags,
  type SuggestionRequest,
} from '@investor-network/contract/posts';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import {
  ContributorOnly,
  CurrentCaller,
  IdParam,
  requireContributor,
  Returns,
  type Caller,
} from '../common/access';
import { HOUR } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { CommentsService } from './comments.service';
import { PostChanges } from './post-changes';
import { PostReader } from './post-reader';
import { PostsService, suggestTags } from './posts.service';

@Controller('posts')
export class PostsController {
  constructor(
    private readonly posts: PostsService,
    private readonly comments: CommentsService,
    private readonly changes: PostChanges,
    private readonly reader: PostReader,
  ) {}

  @Post()
  @ContributorOnly()
  @RateLimit({ limit: 60, per: HOUR })
  @Returns(postSchema, 201)
  async create(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newPostSchema }) form: NewPost,
  ): Promise<WholePost> {
    const { id } = await this.posts.create(caller.id, form);
    return this.reader.post(caller.id, id);
  }

  @Get()
  @Returns(pageOf(feedPostSchema))
  list(
    @CurrentCaller() caller: Caller,
    @Query({ schema: postListQuerySchema }) query: PostListQuery,
  ): Promise<Page<FeedPost>> {
    return this.reader.posts(caller.id, query);
  }

  @Post('suggestions')
  @HttpCode(200)
  @Returns(suggestedTagsSchema)
  suggest(@Body({ schema: suggestionRequestSchema }) { body }: SuggestionRequest): SuggestedTags {
    return suggestTags(body);
  }

  @Get(':id')
  @Returns(postSchema)
  read(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<WholePost> {
    return this.reader.post(caller.id, id);
  }

  @Patch(':id')
  @HttpCode(204)
  setFederate(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: federateChangeSchema }) { federate }: FederateChange,
  ): Promise<void> {
    if (federate) requireContributor(caller);
    return this.changes.setFederate(caller.id, id, federate);
  }

  @Delete(':id')
  @HttpCode(204)
  delete(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.changes.delete(caller.id, id);
  }

  @Get(':id/comments')
  @Returns(pageOf(commentSchema))
  listComments(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Comment>> {
    return this.reader.comments(caller.id, id, query);
  }

  @Post(':id/comments')
  @ContributorOnly()
  @RateLimit({ limit: 200, per: HOUR })
  @Returns(commentSchema, 201)
  async comment(
    @CurrentCaller() caller: Caller,
    @IdParam() postId: string,
    @Body({ schema: newCommentSchema }) form: NewComment,
  ): Promise<Comment> {
    const { id } = await this.comments.create(caller.id, postId, form);
    return this.reader.comment(caller.id, id);
  }
}
