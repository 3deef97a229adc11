import { Module } from '@nestjs/common';
import { FeedModule } from '../feed/feed.module';
import { ProjectsModule } from '../projects/projects.module';
import { AssistantController } from './assistant.controller';
import { AssistantService } from './assistant.service';
import { DailyQuota } from './daily-quota';
import { LanguageModel } from './language-model';
import { NewsFinder } from './news-finder';
import { Threads } from './threads';

@Module({
  imports: [FeedModule, ProjectsModule],
  controllers: [AssistantController],
  providers: [AssistantService, DailyQuota, LanguageModel, NewsFinder, Threads],
})
export class AssistantModule {}
