import { Module } from '@nestjs/common';
import { ReportsModule } from '../reports/reports.module';
import { DealPosting } from './deal-posting';
import { DealReader } from './deal-reader';
import { DealRecords } from './deal-records';
import { DealRegistrations } from './deal-registrations';
import { DealsController } from './deals.controller';

@Module({
  imports: [ReportsModule],
  controllers: [DealsController],
  providers: [DealPosting, DealReader, DealRecords, DealRegistrations],
  exports: [DealPosting, DealReader, DealRecords],
})
export class DealsModule {}
