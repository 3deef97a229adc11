import { Module } from '@nestjs/common';
import { UploadsModule } from '../uploads/uploads.module';
import { QueueWatchers } from './queue';
import { ReportPictures } from './report-pictures';
import { ReportQueue } from './report-queue';
import { Reportables } from './reportables';
import { ReportsController } from './reports.controller';
import { ReportsService } from './reports.service';

@Module({
  imports: [UploadsModule],
  controllers: [ReportsController],
  providers: [QueueWatchers, Reportables, ReportPictures, ReportQueue, ReportsService],
  exports: [QueueWatchers, Reportables, ReportQueue, ReportsService],
})
export class ReportsModule {}
