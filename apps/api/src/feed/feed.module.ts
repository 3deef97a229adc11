import { Module } from '@nestjs/common';
import { NoticesModule } from '../notices/notices.module';
import { FeedAlerts } from './feed-alerts';
import { FeedAnnouncer } from './feed-announcer';
import { FeedCounter } from './feed-counter';
import { FeedIndex } from './feed-index';
import { FeedMarks } from './feed-marks';
import { FeedMarksController } from './feed-marks.controller';
import { FeedMutes } from './feed-mutes';
import { FeedQueries } from './feed-queries';
import { FeedReader } from './feed-reader';
import { FeedViews } from './feed-views';
import { FeedViewsController } from './feed-views.controller';
import { FeedController } from './feed.controller';

@Module({
  imports: [NoticesModule],
  controllers: [FeedController, FeedMarksController, FeedViewsController],
  providers: [
    FeedAlerts,
    FeedAnnouncer,
    FeedCounter,
    FeedIndex,
    FeedMarks,
    FeedMutes,
    FeedQueries,
    FeedReader,
    FeedViews,
  ],
  exports: [FeedIndex, FeedMarks, FeedMutes, FeedReader],
})
export class FeedModule {}
