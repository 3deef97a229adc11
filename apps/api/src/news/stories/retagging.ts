import { Injectable, type OnModuleInit } from '@nestjs/common';
import { isDeepStrictEqual } from 'node:util';
import { inSlices } from '../../common/in-slices';
import { defineJob } from '../../common/jobs/definitions';
import { Jobs } from '../../common/jobs/jobs';
import { Database } from '../../database/database';
import { TAGGER_VERSION } from '../../facts/version';
import type { Entry } from '../reading/read-feed';
import { assess, type Curation, type StoredFacts, type StoredTagging } from './assess';
import { SourceWalker, type SourceWalk, type WalkedReport } from './source-walker';
import { StoryStore } from './story-store';

export const SOURCE_EDITED = defineJob<SourceWalk>('news.source-edited', 'bulk');
const RETAG_ALL = defineJob<void>('news.retag', 'bulk');
const RETAG_SOURCE = defineJob<SourceWalk>('news.retag-source', 'bulk');

interface TaggedReport extends WalkedReport, Curation, Pick<Entry, 'headline' | 'summary' | 'categories'> {
  tagging: StoredTagging;
  facts: StoredFacts;
}

/** Reads stored reports again for their tags, companies and events. It never moves a report to another story. */
@Injectable()
export class Retagging implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly stories: StoryStore,
    private readonly walker: SourceWalker,
    private readonly jobs: Jobs,
  ) {}

  async onModuleInit(): Promise<void> {
    this.walker.handle(SOURCE_EDITED, async (reports) => {
      await this.reassess(reports);
      // The source's name is on every card, whether or not the tags changed.
      await this.stories.publish(reports.map(({ storyId }) => storyId));
    });
    this.walker.handle(RETAG_SOURCE, (reports) => this.retag(reports));
    // The sources' jobs alternate, so the latest news of all of them is done first.
    this.jobs.handle(RETAG_ALL, async () => {
      for (const walk of await this.sourcesWithNews()) await this.jobs.enqueue(RETAG_SOURCE, walk);
    });
    await this.database.once(`news tagger ${TAGGER_VERSION}`, async () => {
      if (await this.database.first('SELECT FROM news_stories LIMIT 1'))
        await this.jobs.enqueue(RETAG_ALL, undefined);
    });
  }

  async retagAll(): Promise<{ stories: number; changed: number }> {
    const changed = new Set<string>();
    for (const walk of await this.sourcesWithNews()) {
      await this.walker.walk(walk, async (reports) => {
        for (const id of await this.retag(reports)) changed.add(id);
      });
    }
    const { count } = await this.database.one<{ count: number }>('SELECT count(*) FROM news_stories');
    return { stories: count, changed: changed.size };
  }

  private sourcesWithNews(): Promise<SourceWalk[]> {
    return this.database.rows(
      `SELECT id AS "sourceId" FROM news_sources source
       WHERE EXISTS (SELECT FROM news_reports WHERE source_id = source.id)`,
    );
  }

  private async retag(reports: WalkedReport[]): Promise<string[]> {
    const storyIds = await this.reassess(reports);
    await this.stories.publish(storyIds);
    return storyIds;
  }

  /** Gives the stories of the reports that changed. */
  private async reassess(reports: WalkedReport[]): Promise<string[]> {
    const stored = await this.database.rows<TaggedReport>(
      `SELECT report.id, story_id AS "storyId", headline, summary, categories, tagging, facts, hints,
         is_mixed AS "isMixed"
       FROM news_reports report JOIN news_sources source ON source.id = source_id WHERE report.id = ANY($1)`,
      [reports.map(({ id }) => id)],
    );
    const changed: Pick<TaggedReport, 'id' | 'storyId' | 'tagging' | 'facts'>[] = [];
    await inSlices(stored, (report) => {
      const { tagging, facts } = assess(report, report);
      if (!isDeepStrictEqual([tagging, facts], [report.tagging, report.facts]))
        changed.push({ id: report.id, storyId: report.storyId, tagging, facts });
    });
    await this.database.rows(
      `UPDATE news_reports report SET tagging = fresh.tagging, facts = fresh.facts
       FROM json_to_recordset($1) AS fresh (id uuid, tagging jsonb, facts jsonb) WHERE report.id = fresh.id`,
      [JSON.stringify(changed)],
    );
    return changed.map(({ storyId }) => storyId);
  }
}
