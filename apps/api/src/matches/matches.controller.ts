import { matchRoutes } from '@investor-network/contract/matches';
import { Controller } from '@nestjs/common';
import { Route, type Input } from '../common/route';
import { MatchMarks } from './match-marks';
import { MatchReader } from './match-reader';

@Controller()
export class MatchesController {
  constructor(
    private readonly reader: MatchReader,
    private readonly marks: MatchMarks,
  ) {}

  @Route(matchRoutes.list)
  list({ caller, query }: Input<typeof matchRoutes.list>) {
    return this.reader.forMember(caller.id, query);
  }

  @Route(matchRoutes.listForProject)
  listForProject({ caller, params, query }: Input<typeof matchRoutes.listForProject>) {
    return this.reader.forProject(caller.id, params.id, query);
  }

  @Route(matchRoutes.connect)
  connect({ caller, params }: Input<typeof matchRoutes.connect>) {
    return this.marks.connect(caller.id, params.type, params.id);
  }

  @Route(matchRoutes.dismiss)
  dismiss({ caller, params }: Input<typeof matchRoutes.dismiss>) {
    return this.marks.dismiss(caller.id, params.type, params.id);
  }

  @Route(matchRoutes.undoDismissal)
  undoDismissal({ caller, params }: Input<typeof matchRoutes.undoDismissal>) {
    return this.marks.undoDismissal(caller.id, params.type, params.id);
  }
}
