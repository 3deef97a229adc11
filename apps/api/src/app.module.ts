import { Module } from '@nestjs/common';
import { AdsModule } from './ads/ads.module';
import { AuthModule } from './auth/auth.module';
import { BillingModule } from './billing/billing.module';
import { StoreUpdatesModule } from './billing/stores/store-updates.module';
import { FeedModule } from './feed/feed.module';
import { MembersModule } from './members/members.module';
import { NewsModule } from './news/news.module';
import { NoticesModule } from './notices/notices.module';
import { PostsModule } from './posts/posts.module';
import { ProjectsModule } from './projects/projects.module';
import { ReportsModule } from './reports/reports.module';
import { UploadsModule } from './uploads/uploads.module';

@Module({
  imports: [
    AdsModule,
    AuthModule,
    BillingModule,
    FeedModule,
    MembersModule,
    NewsModule,
    NoticesModule,
    PostsModule,
    ProjectsModule,
    ReportsModule,
    StoreUpdatesModule,
    UploadsModule,
  ],
})
export class AppModule {}
