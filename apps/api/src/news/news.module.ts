import { Module } from '@nestjs/common';
import { FeedModule } from '../feed/feed.module';
import { FeedFetcher } from './polling/feed-fetcher';
import { Poller } from './polling/poller';
import { SampleNews } from './sample/sample-news';
import { FeedPreviews } from './sources/feed-previews';
import { SourceHealth } from './sources/source-health';
import { Sources } from './sources/sources';
import { SourcesController } from './sources/sources.controller';
import { Corrections } from './stories/corrections';
import { Ingestion } from './stories/ingestion';
import { NewsStories } from './stories/news-stories';
import { Pruning } from './stories/pruning';
import { RecentStories } from './stories/recent-stories';
import { ReportRecords } from './stories/report-records';
import { Retagging } from './stories/retagging';
import { SourceWalker } from './stories/source-walker';
import { StoriesController } from './stories/stories.controller';
import { StoryStore } from './stories/story-store';

@Module({
  imports: [FeedModule],
  controllers: [StoriesController, SourcesController],
  providers: [
    Corrections,
    FeedFetcher,
    FeedPreviews,
    Ingestion,
    NewsStories,
    Poller,
    Pruning,
    RecentStories,
    ReportRecords,
    Retagging,
    SampleNews,
    SourceHealth,
    Sources,
    SourceWalker,
    StoryStore,
  ],
  exports: [NewsStories],
})
export class NewsModule {}
