import { dealSchema, type Deal } from '@investor-network/contract/deals';
import {
  approvalSchema,
  dismissalSchema,
  logEntrySchema,
  rejectionSchema,
  removalSchema,
  reportedItemSchema,
  suspensionFormSchema,
  suspensionSchema,
  waitingSchema,
  type Approval,
  type Dismissal,
  type LogEntry,
  type Rejection,
  type Removal,
  type ReportedItem,
  type Suspension,
  type SuspensionForm,
  type Waiting,
} from '@investor-network/contract/moderation';
import { pageOf, pageQuerySchema, type Page, type PageQuery } from '@investor-network/contract/paging';
import { Body, Controller, Delete, Get, HttpCode, Post, Query } from '@nestjs/common';
import { CurrentCaller, IdParam, Returns, type Caller } from '../common/access';
import { DealReader } from '../deals/deal-reader';
import { DealReview } from './deal-review';
import { LogsItself } from '../common/audit/logged';
import { ModeratorOnly } from '../common/audit/moderator-only';
import { ModerationLog } from './moderation-log';
import { ReportDecisions } from './report-decisions';
import { ReportQueue } from './report-queue';
import { Suspensions } from './suspensions';

const Paging = () => Query({ schema: pageQuerySchema });

@Controller('moderation')
@ModeratorOnly()
export class ModerationController {
  constructor(
    private readonly deals: DealReader,
    private readonly review: DealReview,
    private readonly queue: ReportQueue,
    private readonly decisions: ReportDecisions,
    private readonly suspensions: Suspensions,
    private readonly log: ModerationLog,
  ) {}

  @Get('waiting')
  @Returns(waitingSchema)
  countWaiting(@CurrentCaller() caller: Caller): Promise<Waiting> {
    return this.queue.countWaiting(caller.id);
  }

  @Get('deals')
  @Returns(pageOf(dealSchema))
  listDeals(@CurrentCaller() caller: Caller, @Paging() query: PageQuery): Promise<Page<Deal>> {
    return this.deals.awaitingReview(caller.id, query);
  }

  @Post('deals/:id/approve')
  @LogsItself()
  @HttpCode(204)
  approve(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: approvalSchema }) approval: Approval,
  ): Promise<void> {
    return this.review.approve(caller.id, id, approval);
  }

  @Post('deals/:id/reject')
  @LogsItself()
  @HttpCode(204)
  reject(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: rejectionSchema }) rejection: Rejection,
  ): Promise<void> {
    return this.review.reject(caller.id, id, rejection);
  }

  @Get('reports')
  @Returns(pageOf(reportedItemSchema))
  listReports(@CurrentCaller() caller: Caller, @Paging() query: PageQuery): Promise<Page<ReportedItem>> {
    return this.queue.list(caller.id, query);
  }

  @Post('reports/:id/dismiss')
  @LogsItself()
  @HttpCode(204)
  dismiss(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: dismissalSchema }) dismissal: Dismissal,
  ): Promise<void> {
    return this.decisions.dismiss(caller.id, id, dismissal);
  }

  @Post('reports/:id/remove')
  @LogsItself()
  @HttpCode(204)
  remove(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: removalSchema }) removal: Removal,
  ): Promise<void> {
    return this.decisions.remove(caller.id, id, removal);
  }

  @Get('suspensions')
  @Returns(pageOf(suspensionSchema))
  listSuspensions(@Paging() query: PageQuery): Promise<Page<Suspension>> {
    return this.suspensions.list(query);
  }

  @Post('suspensions/:memberId')
  @LogsItself()
  @HttpCode(204)
  suspend(
    @CurrentCaller() caller: Caller,
    @IdParam('memberId') memberId: string,
    @Body({ schema: suspensionFormSchema }) { reason }: SuspensionForm,
  ): Promise<void> {
    return this.suspensions.suspend(caller.id, memberId, reason);
  }

  @Delete('suspensions/:memberId')
  @LogsItself()
  @HttpCode(204)
  lift(@CurrentCaller() caller: Caller, @IdParam('memberId') memberId: string): Promise<void> {
    return this.suspensions.lift(caller.id, memberId);
  }

  @Get('log')
  @Returns(pageOf(logEntrySchema))
  listLog(@Paging() query: PageQuery): Promise<Page<LogEntry>> {
    return this.log.list(query);
  }
}
