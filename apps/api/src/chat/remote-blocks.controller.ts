import { remoteBlockSchema, remoteChatFormSchema, type RemoteBlock } from '@investor-network/contract/chat';
import { pageOf, pageQuerySchema, type Page, type PageQuery } from '@investor-network/contract/paging';
import { Body, Controller, Delete, Get, HttpCode, Post, Query } from '@nestjs/common';
import { CurrentCaller, IdParam, Returns, type Caller } from '../common/access';
import { HOUR } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { RemoteBlocks } from './remote-blocks';

@Controller('chat-blocks')
export class RemoteBlocksController {
  constructor(private readonly blocks: RemoteBlocks) {}

  @Get()
  @Returns(pageOf(remoteBlockSchema))
  list(
    @CurrentCaller() caller: Caller,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<RemoteBlock>> {
    return this.blocks.list(caller.id, query);
  }

  @Post()
  @HttpCode(204)
  @RateLimit({ limit: 120, per: HOUR })
  block(
    @CurrentCaller() caller: Caller,
    @Body({ schema: remoteChatFormSchema }) { matrixId }: { matrixId: string },
  ): Promise<void> {
    return this.blocks.block(caller.id, matrixId);
  }

  @Delete(':id')
  @HttpCode(204)
  unblock(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.blocks.unblock(caller.id, id);
  }
}
