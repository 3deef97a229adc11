import { chatBlockRoutes } from '@investor-network/contract/chat-routes';
import { Controller } from '@nestjs/common';
import { HOUR } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { Route, type Input } from '../common/route';
import { RemoteBlocks } from './remote-blocks';

@Controller()
export class RemoteBlocksController {
  constructor(private readonly blocks: RemoteBlocks) {}

  @Route(chatBlockRoutes.list)
  list({ caller, query }: Input<typeof chatBlockRoutes.list>) {
    return this.blocks.list(caller.id, query);
  }

  @Route(chatBlockRoutes.block)
  @RateLimit({ limit: 120, per: HOUR })
  block({ caller, body }: Input<typeof chatBlockRoutes.block>) {
    return this.blocks.block(caller.id, body.matrixId);
  }

  @Route(chatBlockRoutes.unblock)
  unblock({ caller, params }: Input<typeof chatBlockRoutes.unblock>) {
    return this.blocks.unblock(caller.id, params.id);
  }
}
