import { moderationRoutes } from '@investor-network/contract/moderation';
import { Controller } from '@nestjs/common';
import { LogsItself } from '../common/audit/logged';
import { Route, type Input } from '../common/route';
import { DealReader } from '../deals/deal-reader';
import { MemberStanding } from '../members/member-standing';
import { ReportQueue } from '../reports/report-queue';
import { DealReview } from './deal-review';
import { ModerationLog } from './moderation-log';
import { ReportDecisions } from './report-decisions';
import { Suspensions } from './suspensions';

@Controller()
export class ModerationController {
  constructor(
    private readonly deals: DealReader,
    private readonly review: DealReview,
    private readonly queue: ReportQueue,
    private readonly decisions: ReportDecisions,
    private readonly suspensions: Suspensions,
    private readonly standing: MemberStanding,
    private readonly log: ModerationLog,
  ) {}

  @Route(moderationRoutes.countWaiting)
  async countWaiting({ caller }: Input<typeof moderationRoutes.countWaiting>) {
    return {
      deals: await this.deals.countAwaitingReview(caller.id),
      reports: await this.queue.countItems(caller.id),
    };
  }

  @Route(moderationRoutes.listDeals)
  async listDeals({ caller, query }: Input<typeof moderationRoutes.listDeals>) {
    return this.deals.awaitingReview(caller.id, query);
  }

  @Route(moderationRoutes.approve)
  @LogsItself()
  approve({ caller, params, body }: Input<typeof moderationRoutes.approve>) {
    return this.review.approve(caller.id, params.id, body);
  }

  @Route(moderationRoutes.reject)
  @LogsItself()
  reject({ caller, params, body }: Input<typeof moderationRoutes.reject>) {
    return this.review.reject(caller.id, params.id, body);
  }

  @Route(moderationRoutes.listReports)
  listReports({ caller, query }: Input<typeof moderationRoutes.listReports>) {
    return this.queue.list(caller.id, query);
  }

  @Route(moderationRoutes.listReportsOnItem)
  listReportsOnItem({ caller, params, query }: Input<typeof moderationRoutes.listReportsOnItem>) {
    return this.queue.listOnItem(caller.id, params.id, query);
  }

  @Route(moderationRoutes.dismiss)
  @LogsItself()
  dismiss({ caller, params, body }: Input<typeof moderationRoutes.dismiss>) {
    return this.decisions.dismiss(caller.id, params.id, body);
  }

  @Route(moderationRoutes.remove)
  @LogsItself()
  remove({ caller, params, body }: Input<typeof moderationRoutes.remove>) {
    return this.decisions.remove(caller.id, params.id, body);
  }

  @Route(moderationRoutes.listSuspensions)
  listSuspensions({ query }: Input<typeof moderationRoutes.listSuspensions>) {
    return this.standing.listSuspended(query);
  }

  @Route(moderationRoutes.suspend)
  @LogsItself()
  suspend({ caller, params, body }: Input<typeof moderationRoutes.suspend>) {
    return this.suspensions.suspend(caller.id, params.memberId, body.reason);
  }

  @Route(moderationRoutes.lift)
  @LogsItself()
  lift({ caller, params }: Input<typeof moderationRoutes.lift>) {
    return this.suspensions.lift(caller.id, params.memberId);
  }

  @Route(moderationRoutes.listLog)
  listLog({ query }: Input<typeof moderationRoutes.listLog>) {
    return this.log.list(query);
  }
}
