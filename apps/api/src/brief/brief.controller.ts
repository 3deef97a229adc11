import { briefRoutes } from '@investor-network/contract/brief';
import { Controller } from '@nestjs/common';
import { Route, type Input } from '../common/route';
import { BriefSchedules } from './brief-schedules';
import { BriefsService } from './briefs.service';

@Controller()
export class BriefController {
  constructor(
    private readonly briefs: BriefsService,
    private readonly schedules: BriefSchedules,
  ) {}

  @Route(briefRoutes.read)
  read({ caller, query }: Input<typeof briefRoutes.read>) {
    return this.briefs.read(caller.id, query.number);
  }

  @Route(briefRoutes.schedule)
  schedule({ caller }: Input<typeof briefRoutes.schedule>) {
    return this.schedules.of(caller.id);
  }

  @Route(briefRoutes.setSchedule)
  setSchedule({ caller, body }: Input<typeof briefRoutes.setSchedule>) {
    return this.schedules.set(caller.id, body);
  }
}
