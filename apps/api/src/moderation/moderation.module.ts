import { Global, Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { AuditLog } from '../common/audit/audit-log';
import { DealsModule } from '../deals/deals.module';
import { NoticesModule } from '../notices/notices.module';
import { ReportsModule } from '../reports/reports.module';
import { DealReview } from './deal-review';
import { ModerationLog } from './moderation-log';
import { ModerationController } from './moderation.controller';
import { ReportDecisions } from './report-decisions';
import { SampleCases } from './sample-cases';
import { Suspensions } from './suspensions';

@Global()
@Module({
  imports: [AuthModule, DealsModule, NoticesModule, ReportsModule],
  controllers: [ModerationController],
  providers: [
    DealReview,
    ModerationLog,
    ReportDecisions,
    SampleCases,
    Suspensions,
    { provide: AuditLog, useExisting: ModerationLog },
  ],
  exports: [AuditLog, ModerationLog],
})
export class ModerationModule {}
