import { Module } from '@nestjs/common';
import { FeedModule } from '../feed/feed.module';
import { Poller } from './polling/poller';
import { SampleNews } from './sample/sample-news';
import { SourceHealth } from './sources/source-health';
import { Sources } from './sources/sources';
import { SourcesController } from './sources/sources.controller';
import { Archive } from './stories/archive';
import { Ingestion } from './stories/ingestion';
import { NewsStories } from './stories/news-stories';
import { StoriesController } from './stories/stories.controller';
import { StoryStore } from './stories/story-store';

@Module({
  imports: [FeedModule],
  controllers: [StoriesController, SourcesController],
  providers: [Archive, Ingestion, NewsStories, Poller, SampleNews, SourceHealth, Sources, StoryStore],
  exports: [NewsStories],
})
export class NewsModule {}
