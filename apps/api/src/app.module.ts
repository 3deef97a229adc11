import { Module } from '@nestjs/common';
import { AccountModule } from './account/account.module';
import { AdsModule } from './ads/ads.module';
import { AssistantModule } from './assistant/assistant.module';
import { AuthModule } from './auth/auth.module';
import { BillingModule } from './billing/billing.module';
import { GrantsModule } from './billing/grants/grants.module';
import { StoreUpdatesModule } from './billing/stores/store-updates.module';
import { BriefModule } from './brief/brief.module';
import { CallsModule } from './calls/calls.module';
import { ChatModule } from './chat/chat.module';
import { DealsModule } from './deals/deals.module';
import { FederationModule } from './federation/federation.module';
import { FeedModule } from './feed/feed.module';
import { InvestorsModule } from './investors/investors.module';
import { MatchesModule } from './matches/matches.module';
import { MembersModule } from './members/members.module';
import { ModerationModule } from './moderation/moderation.module';
import { NewsModule } from './news/news.module';
import { NoticesModule } from './notices/notices.module';
import { OperationsModule } from './operations/operations.module';
import { PostsModule } from './posts/posts.module';
import { ProjectsModule } from './projects/projects.module';
import { PushModule } from './push/push.module';
import { ReportsModule } from './reports/reports.module';
import { UploadsModule } from './uploads/uploads.module';

@Module({
  imports: [
    AccountModule,
    AdsModule,
    AssistantModule,
    AuthModule,
    BillingModule,
    BriefModule,
    CallsModule,
    ChatModule,
    DealsModule,
    FederationModule,
    FeedModule,
    GrantsModule,
    InvestorsModule,
    MatchesModule,
    MembersModule,
    ModerationModule,
    NewsModule,
    NoticesModule,
    OperationsModule,
    PostsModule,
    ProjectsModule,
    PushModule,
    ReportsModule,
    StoreUpdatesModule,
    UploadsModule,
  ],
})
export class AppModule {}
