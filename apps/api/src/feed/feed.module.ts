import { Module } from '@nestjs/common';
import { NoticesModule } from '../notices/notices.module';
import { AlertingViews } from './alerting-views';
import { Arrivals } from './counts/arrivals';
import { FeedCounter } from './counts/feed-counter';
import { LiveCountsGateway } from './counts/live-counts.gateway';
import { RecentItems } from './counts/recent-items';
import { FeedAlerts } from './feed-alerts';
import { FeedFollows } from './feed-follows';
import { FeedFollowsController } from './feed-follows.controller';
import { FeedIndex } from './feed-index';
import { FeedMarks } from './feed-marks';
import { FeedMarksController } from './feed-marks.controller';
import { FeedMutes } from './feed-mutes';
import { FeedReader } from './feed-reader';
import { FeedRebuild } from './feed-rebuild';
import { FeedScopes } from './feed-scopes';
import { FeedViews } from './feed-views';
import { FeedViewsController } from './feed-views.controller';
import { FeedController } from './feed.controller';
import { PendingTerms } from './pending-terms';

const EXPORTED = [Arrivals, FeedFollows, FeedIndex, FeedMarks, FeedMutes, FeedReader, FeedScopes, FeedViews];

@Module({
  imports: [NoticesModule],
  controllers: [FeedController, FeedFollowsController, FeedMarksController, FeedViewsController],
  providers: [
    ...EXPORTED,
    AlertingViews,
    FeedAlerts,
    FeedCounter,
    FeedRebuild,
    LiveCountsGateway,
    PendingTerms,
    RecentItems,
  ],
  exports: EXPORTED,
})
export class FeedModule {}
