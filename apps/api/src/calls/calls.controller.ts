import {
  callSchema,
  callsQuerySchema,
  currentCallSchema,
  type Call,
  type CallsQuery,
  type CurrentCall,
} from '@investor-network/contract/calls';
import { pageOf, type Page } from '@investor-network/contract/paging';
import { Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { CurrentCaller, IdParam, Returns, type Caller } from '../common/access';
import { CallReader } from './call-reader';
import { CallsService } from './calls.service';

@Controller('calls')
export class CallsController {
  constructor(
    private readonly reader: CallReader,
    private readonly calls: CallsService,
  ) {}

  @Get()
  @Returns(pageOf(callSchema))
  list(
    @CurrentCaller() caller: Caller,
    @Query({ schema: callsQuerySchema }) query: CallsQuery,
  ): Promise<Page<Call>> {
    return this.reader.list(caller.id, query);
  }

  @Get('current')
  @Returns(currentCallSchema)
  async current(@CurrentCaller() caller: Caller): Promise<CurrentCall> {
    return { call: await this.reader.current(caller.id) };
  }

  /** For a phone that a push has woken, which has no socket. */
  @Post(':id/decline')
  @HttpCode(204)
  decline(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.calls.end(caller.id, id);
  }
}
