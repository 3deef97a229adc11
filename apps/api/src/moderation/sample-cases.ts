import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DAY, HOUR } from '../common/clock';
import { SampleContent } from '../common/sample-content';
import { DealPosting } from '../deals/deal-posting';
import { SAMPLE_DEALS } from '../deals/sample-deals';
import { SampleMembers } from '../members/sample-members';
import { ReportsService } from '../reports/reports.service';
import { DealReview } from './deal-review';

/** The sample deals go through review like any other, which also gives the queue and the log their samples. */
@Injectable()
export class SampleCases implements OnModuleInit {
  constructor(
    private readonly samples: SampleContent,
    private readonly people: SampleMembers,
    private readonly posting: DealPosting,
    private readonly review: DealReview,
    private readonly reports: ReportsService,
  ) {}

  onModuleInit(): void {
    this.samples.add({ name: 'deals', order: 40, load: () => this.load() });
  }

  private async load(): Promise<void> {
    const moderatorId = await this.people.idOf('moderator');
    for (const { poster, daysAgo, isPending, report, ...form } of SAMPLE_DEALS) {
      const targetId = await this.samples.inThePast(daysAgo * DAY, async () => {
        const id = await this.posting.submit(await this.people.idOf(poster), form);
        if (!isPending) await this.review.approve(moderatorId, id, { revision: 1 });
        return id;
      });
      if (!report) continue;
      const reporterId = await this.people.idOf(report.by);
      await this.samples.inThePast(3 * HOUR, () =>
        this.reports.file(reporterId, { targetType: 'deal', targetId, reason: report.reason }),
      );
    }
  }
}
