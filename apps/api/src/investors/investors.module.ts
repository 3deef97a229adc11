import { Module } from '@nestjs/common';
import { BillingModule } from '../billing/billing.module';
import { FeedModule } from '../feed/feed.module';
import { NoticesModule } from '../notices/notices.module';
import { ProjectsModule } from '../projects/projects.module';
import { Fits } from './fits';
import { InterestNotices } from './interest-notices';
import { InvestorData } from './investor-data';
import { InvestorsController } from './investors.controller';
import { ListingAnnouncer } from './listing-announcer';
import { NewFits } from './new-fits';
import { Benchmarks } from './report/benchmarks';
import { FounderReminders } from './report/founder-reminders';
import { ListingReports } from './report/listing-reports';
import { People } from './report/people';
import { ReportController } from './report/report.controller';
import { SampleInvestors } from './sample-investors';
import { Shortlist } from './shortlist';
import { ShortlistController } from './shortlist.controller';
import { Standings } from './standings';

@Module({
  imports: [BillingModule, FeedModule, NoticesModule, ProjectsModule],
  controllers: [InvestorsController, ReportController, ShortlistController],
  providers: [
    Benchmarks,
    Fits,
    FounderReminders,
    InvestorData,
    ListingAnnouncer,
    ListingReports,
    NewFits,
    People,
    SampleInvestors,
    Shortlist,
    Standings,
    InterestNotices,
  ],
  exports: [NewFits],
})
export class InvestorsModule {}
