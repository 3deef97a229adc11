import { reportRoutes } from '@investor-network/contract/safety';
import { Controller } from '@nestjs/common';
import { HOUR } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { Route, type Input } from '../common/route';
import { ReportsService } from './reports.service';

@Controller()
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Route(reportRoutes.file)
  @RateLimit({ limit: 60, per: HOUR })
  file({ caller, body }: Input<typeof reportRoutes.file>) {
    return this.reports.file(caller.id, body);
  }
}
