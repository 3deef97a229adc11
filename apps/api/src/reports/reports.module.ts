import { Module } from '@nestjs/common';
import { QueueWatchers } from './queue';
import { Reportables } from './reportables';
import { ReportsController } from './reports.controller';
import { ReportsService } from './reports.service';

@Module({
  controllers: [ReportsController],
  providers: [QueueWatchers, Reportables, ReportsService],
  exports: [QueueWatchers, Reportables, ReportsService],
})
export class ReportsModule {}
