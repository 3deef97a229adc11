import { blockRoutes } from '@investor-network/contract/members';
import { Controller } from '@nestjs/common';
import { Route, type Input } from '../common/route';
import { BlocksService } from './blocks.service';

@Controller()
export class BlocksController {
  constructor(private readonly blocks: BlocksService) {}

  @Route(blockRoutes.list)
  list({ caller, query }: Input<typeof blockRoutes.list>) {
    return this.blocks.list(caller.id, query);
  }

  @Route(blockRoutes.block)
  block({ caller, params }: Input<typeof blockRoutes.block>) {
    return this.blocks.block(caller.id, params.id);
  }

  @Route(blockRoutes.unblock)
  unblock({ caller, params }: Input<typeof blockRoutes.unblock>) {
    return this.blocks.unblock(caller.id, params.id);
  }
}
