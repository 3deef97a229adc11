import { reportFormSchema, type ReportForm } from '@investor-network/contract/safety';
import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { CurrentCaller, type Caller } from '../common/access';
import { HOUR } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { ReportsService } from './reports.service';

@Controller('reports')
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Post()
  @HttpCode(204)
  @RateLimit({ limit: 60, per: HOUR })
  file(
    @CurrentCaller() caller: Caller,
    @Body({ schema: reportFormSchema }) report: ReportForm,
  ): Promise<void> {
    return this.reports.file(caller.id, report);
  }
}
