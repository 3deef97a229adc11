import { Injectable } from '@nestjs/common';
import type { Job } from '../../common/jobs/definitions';
import { Jobs } from '../../common/jobs/jobs';
import { Database } from '../../database/database';
import { StoryStore } from './story-store';

/** Few enough that a poll, or anything else on the embedded database, waits only a moment for the transaction. */
const REPORTS_A_BATCH = 20;
/** The rest goes to the back of the queue, so that a large source does not keep a worker from other jobs. */
const BATCHES_A_JOB = 10;

export interface SourceWalk {
  sourceId: string;
  /** The cursor: `first_seen_at` and `position` of the last report that is done. */
  before?: [string, number];
}

export interface WalkedReport {
  id: string;
  storyId: string;
}

export type BatchWork = (reports: WalkedReport[], sourceId: string) => Promise<unknown>;

/** Works through a source's stored reports, the newest first, in short transactions that hold the news lock. */
@Injectable()
export class SourceWalker {
  constructor(
    private readonly database: Database,
    private readonly stories: StoryStore,
    private readonly jobs: Jobs,
  ) {}

  handle(job: Job<SourceWalk>, work: BatchWork): void {
    this.jobs.handle(job, async (walk) => {
      const rest = await this.walk(walk, work, BATCHES_A_JOB);
      if (rest) await this.jobs.enqueue(job, rest);
    });
  }

  /** Gives what is left to do after so many batches. */
  async walk(start: SourceWalk, work: BatchWork, batches = Infinity): Promise<SourceWalk | undefined> {
    let rest: SourceWalk | undefined = start;
    for (let done = 0; rest && done < batches; done++) rest = await this.batch(rest, work);
    return rest;
  }

  private batch({ sourceId, before = ['infinity', 0] }: SourceWalk, work: BatchWork) {
    return this.stories.change(async (): Promise<SourceWalk | undefined> => {
      const reports = await this.database.rows<WalkedReport & { seenAt: string; position: number }>(
        `SELECT id, story_id AS "storyId", first_seen_at::text AS "seenAt", position FROM news_reports
         WHERE source_id = $1 AND (first_seen_at, position) < ($2, $3) AND story_id IS NOT NULL
         ORDER BY first_seen_at DESC, position DESC LIMIT ${REPORTS_A_BATCH}`,
        [sourceId, ...before],
      );
      if (reports.length > 0) await work(reports, sourceId);
      const last = reports[REPORTS_A_BATCH - 1];
      return last && { sourceId, before: [last.seenAt, last.position] };
    });
  }
}
