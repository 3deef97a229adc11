import { assistantRoutes } from '@investor-network/contract/assistant';
import { Controller } from '@nestjs/common';
import { MINUTE } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { Route, type Input } from '../common/route';
import { AssistantService } from './assistant.service';
import { Threads } from './threads';

@Controller()
export class AssistantController {
  constructor(
    private readonly assistant: AssistantService,
    private readonly threads: Threads,
  ) {}

  @Route(assistantRoutes.status)
  status({ caller }: Input<typeof assistantRoutes.status>) {
    return this.assistant.status(caller.id);
  }

  @Route(assistantRoutes.ask)
  @RateLimit({ limit: 60, per: MINUTE })
  ask({ caller, body }: Input<typeof assistantRoutes.ask>) {
    return this.assistant.ask(caller.id, body);
  }

  @Route(assistantRoutes.listThreads)
  list({ caller, query }: Input<typeof assistantRoutes.listThreads>) {
    return this.threads.list(caller.id, query);
  }

  @Route(assistantRoutes.readThread)
  thread({ caller, params }: Input<typeof assistantRoutes.readThread>) {
    return this.assistant.thread(caller.id, params.id);
  }

  @Route(assistantRoutes.listMessages)
  async messages({ caller, params, query }: Input<typeof assistantRoutes.listMessages>) {
    return this.threads.messages(await this.threads.own(caller.id, params.id), query);
  }

  @Route(assistantRoutes.deleteThread)
  delete({ caller, params }: Input<typeof assistantRoutes.deleteThread>) {
    return this.threads.delete(caller.id, params.id);
  }
}
