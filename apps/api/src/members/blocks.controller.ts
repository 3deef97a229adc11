import { memberSummarySchema, type MemberSummary } from '@investor-network/contract/members';
import { pageOf, pageQuerySchema, type Page, type PageQuery } from '@investor-network/contract/paging';
import { Controller, Delete, Get, HttpCode, Put, Query } from '@nestjs/common';
import { CurrentCaller, IdParam, Returns, type Caller } from '../common/access';
import { BlocksService } from './blocks.service';

@Controller('blocks')
export class BlocksController {
  constructor(private readonly blocks: BlocksService) {}

  @Get()
  @Returns(pageOf(memberSummarySchema))
  list(
    @CurrentCaller() caller: Caller,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<MemberSummary>> {
    return this.blocks.list(caller.id, query);
  }

  @Put(':id')
  @HttpCode(204)
  block(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.blocks.block(caller.id, id);
  }

  @Delete(':id')
  @HttpCode(204)
  unblock(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.blocks.unblock(caller.id, id);
  }
}
