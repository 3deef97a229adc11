import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock, DAY } from '../../common/clock';
import { defineJob } from '../../common/jobs/definitions';
import { Jobs } from '../../common/jobs/jobs';
import { Settings } from '../../common/settings';
import { Database } from '../../database/database';
import { newsSettings } from '../news-settings';
import { RecentStories } from './recent-stories';
import { SourceWalker, type SourceWalk, type WalkedReport } from './source-walker';
import { StoryStore } from './story-store';

export const SOURCE_REMOVED = defineJob<SourceWalk>('news.source-removed', 'bulk');

/** Short transactions, so that polls and readers wait little. */
const STORIES_A_BATCH = 200;

/** Deletes old stories, and the news of removed sources. */
@Injectable()
export class Pruning implements OnModuleInit {
  private readonly keepFor: number;

  constructor(
    private readonly database: Database,
    private readonly stories: StoryStore,
    private readonly recent: RecentStories,
    private readonly walker: SourceWalker,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
    settings: Settings,
  ) {
    this.keepFor = settings.read(newsSettings).NEWS_KEEP_DAYS * DAY;
  }

  onModuleInit(): void {
    this.jobs.schedule('news.prune', '23 3 * * *', () => this.prune());
    this.walker.handle(SOURCE_REMOVED, (reports, sourceId) => this.withdraw(reports, sourceId));
  }

  private async prune(): Promise<void> {
    const old = await this.ids('SELECT id FROM news_stories WHERE first_seen_at < $1 AND NOT is_discussed', [
      this.clock.fromNow(-this.keepFor),
    ]);
    for (let start = 0; start < old.length; start += STORIES_A_BATCH) {
      await this.stories.change(() => this.pruneStories(old.slice(start, start + STORIES_A_BATCH)));
    }
    // Measured on the source's own readings, so that a long pause or outage forgets nothing.
    await this.database.rows(
      `DELETE FROM news_reports USING news_sources source WHERE story_id IS NULL AND source.id = source_id
       AND (source.is_removed OR pruned_listed_at < source.read_at - interval '30 days')`,
    );
    await this.database.rows(
      'DELETE FROM news_report_keys WHERE NOT EXISTS (SELECT FROM news_reports WHERE id = report_id)',
    );
  }

  /** What identifies their reports stays, so that a feed which still lists one does not bring it back. */
  private async pruneStories(ids: string[]): Promise<void> {
    const unwanted = await this.stories.dispensable(ids);
    await this.database.rows(
      `UPDATE news_reports SET story_id = NULL, pruned_listed_at = $2, summary = '', image_url = NULL,
         categories = '{}', tagging = '{}', facts = '{}' WHERE story_id = ANY($1)`,
      [unwanted, this.clock.now()],
    );
    await this.stories.delete(unwanted);
  }

  /** A story that other sources report stays without this one. Any other goes, unless it is saved or discussed. */
  private async withdraw(reports: WalkedReport[], sourceId: string): Promise<void> {
    if (!(await this.database.first('SELECT FROM news_sources WHERE id = $1 AND is_removed', [sourceId])))
      return;
    const ids = reports.map(({ storyId }) => storyId);
    const shared = await this.ids(
      `DELETE FROM news_reports report WHERE source_id = $1 AND story_id = ANY($2)
       AND EXISTS (SELECT FROM news_reports WHERE story_id = report.story_id AND source_id <> $1)
       RETURNING story_id AS id`,
      [sourceId, ids],
    );
    await this.recent.markChanged(shared);
    await this.stories.publish(shared);
    await this.stories.delete(await this.stories.dispensable(ids.filter((id) => !shared.includes(id))));
  }

  private async ids(sql: string, values: unknown[]): Promise<string[]> {
    return (await this.database.rows<{ id: string }>(sql, values)).map((row) => row.id);
  }
}
