import { callRoutes } from '@investor-network/contract/calls';
import { Controller } from '@nestjs/common';
import { Route, type Input } from '../common/route';
import { CallReader } from './call-reader';
import { CallsService } from './calls.service';

@Controller()
export class CallsController {
  constructor(
    private readonly reader: CallReader,
    private readonly calls: CallsService,
  ) {}

  @Route(callRoutes.list)
  list({ caller, query }: Input<typeof callRoutes.list>) {
    return this.reader.list(caller.id, query);
  }

  @Route(callRoutes.current)
  async current({ caller }: Input<typeof callRoutes.current>) {
    return { call: await this.reader.current(caller.id) };
  }

  @Route(callRoutes.decline)
  decline({ caller, params }: Input<typeof callRoutes.decline>) {
    return this.calls.end(caller.id, params.id);
  }
}
