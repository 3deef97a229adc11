import { MATCH_TYPES, MATCHES_CHANGED } from '@investor-network/contract/matches';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Jobs } from '../common/jobs/jobs';
import { Sockets } from '../common/realtime/sockets';
import { SampleContent } from '../common/sample-content';
import { PROFILE_CHANGED } from '../members/member-events';
import { PROJECT_CHANGED } from '../projects/project-events';
import { Candidates } from './candidates';
import { MatchLists } from './match-lists';
import { MatchMarks } from './match-marks';
import { NightlyMatching } from './nightly-matching';

/** When matching runs. */
@Injectable()
export class MatchJobs implements OnModuleInit {
  constructor(
    private readonly jobs: Jobs,
    private readonly candidates: Candidates,
    private readonly lists: MatchLists,
    private readonly marks: MatchMarks,
    private readonly nightly: NightlyMatching,
    private readonly sockets: Sockets,
    private readonly samples: SampleContent,
  ) {}

  onModuleInit(): void {
    this.jobs.subscribe(PROFILE_CHANGED, 'matches', async ({ memberId }) => {
      await this.candidates.renew([memberId]);
      // Reading the lists ranks them, so that the member does not wait for that.
      await this.lists.of(memberId, MATCH_TYPES);
      await this.sockets.sendToMembers([memberId], MATCHES_CHANGED);
    });
    this.jobs.subscribe(PROJECT_CHANGED, 'matches', ({ ownerId }) => this.candidates.renew([ownerId]));
    this.jobs.schedule('matches.recompute', '23 2 * * *', async () => {
      await this.nightly.run();
      await this.marks.forgetEndedDismissals();
    });
    this.samples.add({ name: 'matches', order: 90, load: () => this.nightly.run() });
  }
}
