import { Module } from '@nestjs/common';
import { APP_INTERCEPTOR } from '@nestjs/core';
import { AuthModule } from '../auth/auth.module';
import { DealsModule } from '../deals/deals.module';
import { NoticesModule } from '../notices/notices.module';
import { ReportsModule } from '../reports/reports.module';
import { DealReview } from './deal-review';
import { LogInterceptor } from './log.interceptor';
import { ModerationLog } from './moderation-log';
import { ModerationController } from './moderation.controller';
import { ReportDecisions } from './report-decisions';
import { ReportQueue } from './report-queue';
import { SampleCases } from './sample-cases';
import { Suspensions } from './suspensions';

@Module({
  imports: [AuthModule, DealsModule, NoticesModule, ReportsModule],
  controllers: [ModerationController],
  providers: [
    DealReview,
    ModerationLog,
    ReportDecisions,
    ReportQueue,
    SampleCases,
    Suspensions,
    { provide: APP_INTERCEPTOR, useClass: LogInterceptor },
  ],
})
export class ModerationModule {}
