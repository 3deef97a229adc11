import { Module } from '@nestjs/common';
import { Reportables } from './reportables';
import { ReportsController } from './reports.controller';
import { ReportsService } from './reports.service';

@Module({
  controllers: [ReportsController],
  providers: [ReportsService, Reportables],
  exports: [Reportables, ReportsService],
})
export class ReportsModule {}
