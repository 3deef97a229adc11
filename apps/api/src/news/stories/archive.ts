import type { Tags } from '@investor-network/contract/vocabulary';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { isDeepStrictEqual } from 'node:util';
import { Clock, DAY } from '../../common/clock';
import { defineJob } from '../../common/jobs/definitions';
import { Jobs } from '../../common/jobs/jobs';
import { Settings } from '../../common/settings';
import { Database } from '../../database/database';
import { TAGGER_VERSION } from '../../tagging/tag-text';
import { newsSettings } from '../news-settings';
import { StoryStore } from './story-store';
import { assess, type ExplainedTags } from './tags';

export const SOURCE_EDITED = defineJob<{ sourceId: string }>('news.source-edited');
export const SOURCE_REMOVED = defineJob<{ sourceId: string }>('news.source-removed');
const RETAG = defineJob<void>('news.retag', 'scheduled');

const BATCH = 500;

interface TaggedReport {
  id: string;
  storyId: string;
  headline: string;
  summary: string;
  categories: string[];
  tagging: ExplainedTags;
  hints: Tags;
  isMixed: boolean;
}

/** Work on news that is already stored: pruning, re-tagging, and following a source's edit or removal. */
@Injectable()
export class Archive implements OnModuleInit {
  private readonly keepFor: number;

  constructor(
    private readonly database: Database,
    private readonly stories: StoryStore,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
    settings: Settings,
  ) {
    this.keepFor = settings.read(newsSettings).NEWS_KEEP_DAYS * DAY;
  }

  async onModuleInit(): Promise<void> {
    this.jobs.schedule('news.prune', '23 3 * * *', () => this.prune());
    this.jobs.handle(RETAG, () => this.retagAll());
    this.jobs.handle(SOURCE_REMOVED, ({ sourceId }) => this.withdraw(sourceId));
    this.jobs.handle(SOURCE_EDITED, async ({ sourceId }) =>
      this.inBatches(await this.storiesOf(sourceId), async (ids) => {
        await this.retag(ids);
        await this.stories.publish(ids);
      }),
    );
    await this.database.once(`news tagger ${TAGGER_VERSION}`, () => this.jobs.enqueue(RETAG, undefined));
  }

  async retagAll(): Promise<{ stories: number; changed: number }> {
    const all = await this.ids('SELECT id FROM news_stories');
    let changed = 0;
    await this.inBatches(all, async (ids) => {
      const retagged = await this.retag(ids);
      await this.stories.publish(retagged);
      changed += retagged.length;
    });
    return { stories: all.length, changed };
  }

  /** Gives the stories that have a changed report. Corrections belong to the story, so they are not touched. */
  private async retag(storyIds: string[]): Promise<string[]> {
    const reports = await this.database.rows<TaggedReport>(
      `SELECT report.id, story_id AS "storyId", headline, summary, categories, tagging, hints, is_mixed AS "isMixed"
       FROM news_reports report JOIN news_sources source ON source.id = source_id WHERE story_id = ANY($1)`,
      [storyIds],
    );
    const changed = reports.flatMap(({ id, storyId, ...report }) => {
      const { tagging } = assess(report, report);
      return isDeepStrictEqual(tagging, report.tagging) ? [] : { id, storyId, tagging };
    });
    await this.database.rows(
      `UPDATE news_reports report SET tagging = fresh.tagging
       FROM json_to_recordset($1) AS fresh (id uuid, tagging jsonb) WHERE report.id = fresh.id`,
      [JSON.stringify(changed)],
    );
    return [...new Set(changed.map((report) => report.storyId))];
  }

  private async prune(): Promise<void> {
    const old = await this.ids('SELECT id FROM news_stories WHERE first_seen_at < $1 AND NOT is_discussed', [
      this.clock.fromNow(-this.keepFor),
    ]);
    await this.inBatches(old, async (ids) => {
      const doomed = await this.stories.dispensable(ids);
      await this.database.rows(
        `UPDATE news_reports SET story_id = NULL, pruned_listed_at = $2, summary = '', image_url = NULL,
           categories = '{}', tagging = '{}' WHERE story_id = ANY($1)`,
        [doomed, this.clock.now()],
      );
      await this.stories.delete(doomed);
    });
    // Measured on the source's own readings, so that a long pause or outage forgets nothing.
    await this.database.rows(
      `DELETE FROM news_reports USING news_sources source WHERE story_id IS NULL AND source.id = source_id
       AND (source.is_removed OR pruned_listed_at < source.read_at - interval '30 days')`,
    );
    await this.database.rows(
      'DELETE FROM news_report_keys WHERE NOT EXISTS (SELECT FROM news_reports WHERE id = report_id)',
    );
  }

  /** Other sources go on telling a shared story. One that only this source told goes, unless it is kept. */
  private async withdraw(sourceId: string): Promise<void> {
    await this.inBatches(await this.storiesOf(sourceId), async (ids) => {
      if (!(await this.database.first('SELECT FROM news_sources WHERE id = $1 AND is_removed', [sourceId])))
        return;
      const shared = await this.ids(
        `DELETE FROM news_reports report WHERE source_id = $1 AND story_id = ANY($2)
         AND EXISTS (SELECT FROM news_reports WHERE story_id = report.story_id AND source_id <> $1)
         RETURNING story_id AS id`,
        [sourceId, ids],
      );
      await this.stories.publish(shared);
      await this.stories.delete(await this.stories.dispensable(ids.filter((id) => !shared.includes(id))));
    });
  }

  private storiesOf(sourceId: string): Promise<string[]> {
    return this.ids(
      'SELECT DISTINCT story_id AS id FROM news_reports WHERE source_id = $1 AND story_id IS NOT NULL',
      [sourceId],
    );
  }

  private async ids(sql: string, values?: unknown[]): Promise<string[]> {
    return (await this.database.rows<{ id: string }>(sql, values)).map((row) => row.id);
  }

  /** Short transactions, so that polls and readers get their turn. */
  private async inBatches(ids: string[], work: (batch: string[]) => Promise<void>): Promise<void> {
    for (let start = 0; start < ids.length; start += BATCH) {
      await this.stories.change(() => work(ids.slice(start, start + BATCH)));
    }
  }
}
