import {
  assistantMessageSchema,
  assistantReplySchema,
  assistantStatusSchema,
  newPromptSchema,
  threadDetailSchema,
  threadSchema,
  type AssistantMessage,
  type AssistantReply,
  type AssistantStatus,
  type NewPrompt,
  type Thread,
  type ThreadDetail,
} from '@investor-network/contract/assistant';
import { pageOf, pageQuerySchema, type Page, type PageQuery } from '@investor-network/contract/paging';
import { Body, Controller, Delete, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ContributorOnly, CurrentCaller, IdParam, Returns, type Caller } from '../common/access';
import { MINUTE } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { AssistantService } from './assistant.service';
import { Threads } from './threads';

@Controller('assistant')
export class AssistantController {
  constructor(
    private readonly assistant: AssistantService,
    private readonly threads: Threads,
  ) {}

  @Get()
  @Returns(assistantStatusSchema)
  status(@CurrentCaller() caller: Caller): Promise<AssistantStatus> {
    return this.assistant.status(caller.id);
  }

  // A confirmed address is needed, or each made-up one would bring a new quota.
  @Post('messages')
  @ContributorOnly()
  @RateLimit({ limit: 60, per: MINUTE })
  @Returns(assistantReplySchema, 201)
  ask(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newPromptSchema }) prompt: NewPrompt,
  ): Promise<AssistantReply> {
    return this.assistant.ask(caller.id, prompt);
  }

  @Get('threads')
  @Returns(pageOf(threadSchema))
  list(
    @CurrentCaller() caller: Caller,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Thread>> {
    return this.threads.list(caller.id, query);
  }

  @Get('threads/:id')
  @Returns(threadDetailSchema)
  thread(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<ThreadDetail> {
    return this.assistant.thread(caller.id, id);
  }

  @Get('threads/:id/messages')
  @Returns(pageOf(assistantMessageSchema))
  async messages(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<AssistantMessage>> {
    return this.threads.messages(await this.threads.own(caller.id, id), query);
  }

  @Delete('threads/:id')
  @HttpCode(204)
  delete(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.threads.delete(caller.id, id);
  }
}
