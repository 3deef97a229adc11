import { Module } from '@nestjs/common';
import { FeedModule } from '../feed/feed.module';
import { InvestorsModule } from '../investors/investors.module';
import { NoticesModule } from '../notices/notices.module';
import { PushModule } from '../push/push.module';
import { BriefSchedules } from './brief-schedules';
import { BriefSender } from './brief-sender';
import { BriefController } from './brief.controller';
import { BriefsService } from './briefs.service';
import { Editions } from './editions';
import { Readers } from './readers';

@Module({
  imports: [FeedModule, InvestorsModule, NoticesModule, PushModule],
  controllers: [BriefController],
  providers: [BriefSchedules, BriefSender, BriefsService, Editions, Readers],
})
export class BriefModule {}
