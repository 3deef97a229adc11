import { postRoutes } from '@investor-network/contract/posts';
import { Module, RequestMethod, type MiddlewareConsumer, type NestModule } from '@nestjs/common';
import { FeedModule } from '../feed/feed.module';
import { NewsModule } from '../news/news.module';
import { NoticesModule } from '../notices/notices.module';
import { ProjectsModule } from '../projects/projects.module';
import { ReportsModule } from '../reports/reports.module';
import { UploadsModule } from '../uploads/uploads.module';
import { CommentNotices } from './comment-notices';
import { CommentsService } from './comments.service';
import { PostChanges } from './post-changes';
import { PostQueueMiddleware } from './post-queue.middleware';
import { PostReader } from './post-reader';
import { PostRecords } from './post-records';
import { PostUpkeep } from './post-upkeep';
import { PostsController } from './posts.controller';
import { PostsService } from './posts.service';
import { RemoteBlocks } from './remote-blocks';
import { SampleDiscussions } from './sample/sample-discussions';

@Module({
  imports: [FeedModule, NewsModule, NoticesModule, ProjectsModule, ReportsModule, UploadsModule],
  controllers: [PostsController],
  providers: [
    CommentNotices,
    CommentsService,
    PostChanges,
    PostReader,
    PostRecords,
    PostsService,
    PostUpkeep,
    RemoteBlocks,
    SampleDiscussions,
  ],
  exports: [CommentsService, PostChanges, PostRecords, RemoteBlocks],
})
export class PostsModule implements NestModule {
  configure(consumer: MiddlewareConsumer): void {
    consumer
      .apply(PostQueueMiddleware)
      .forRoutes(
        { method: RequestMethod.POST, path: postRoutes.comment.path },
        { method: RequestMethod.ALL, path: '/feed/likes/:id' },
      );
  }
}
