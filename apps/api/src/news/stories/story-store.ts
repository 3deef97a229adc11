import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database } from '../../database/database';
import { FeedIndex } from '../../feed/feed-index';
import { RecentStories } from './recent-stories';
import { toIndexItem, type StoredStory } from './story';

/** The index works out a call's terms without a pause, so other requests wait that long. */
const STORIES_A_PUT = 200;

/** A report's date in the feed, as SQL. */
export const REPORT_DATE = 'least(report.published_at, report.first_seen_at)';

/** Reads stories with their reports, and keeps the feed's index equal to them. */
@Injectable()
export class StoryStore implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly feed: FeedIndex,
    private readonly recent: RecentStories,
  ) {}

  onModuleInit(): void {
    this.feed.onRebuild('news', (ids) => this.change(() => this.publish(ids)));
  }

  /** A transaction that no other change to news overlaps, so that two sources cannot both start one story. */
  change<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.database.lock('news', work);
  }

  load(ids: string[]): Promise<StoredStory[]> {
    return this.database.rows<StoredStory>(
      `SELECT story.id, placed_at AS "placedAt", corrected_tags AS "correctedTags",
         is_event_corrected AS "isEventCorrected", corrected_event AS "correctedEvent",
         json_agg(json_build_object(
           'id', report.id, 'publishedAt', ${REPORT_DATE}, 'tagging', tagging, 'facts', facts,
           'card', json_build_object(
             'source', coalesce(publisher, jsonb_build_object('id', source.id, 'name', source.name)),
             'isSample', is_sample, 'headline', headline, 'summary', summary, 'url', report.url, 'imageUrl', image_url
           )
         ) ORDER BY position) AS reports
       FROM news_stories story
       JOIN news_reports report ON report.story_id = story.id
       JOIN news_sources source ON source.id = report.source_id
       WHERE story.id = ANY($1) AND report.story_id = ANY($1)
       GROUP BY story.id`,
      [ids],
    );
  }

  /** `fresh` are those with a report that has just come in, which may alert members. */
  async publish(storyIds: string[], fresh = new Set<string>()): Promise<void> {
    const ids = [...new Set(storyIds)];
    for (let start = 0; start < ids.length; start += STORIES_A_PUT) {
      const stories = await this.load(ids.slice(start, start + STORIES_A_PUT));
      await this.feed.put(stories.map((story) => ({ ...toIndexItem(story), isFresh: fresh.has(story.id) })));
    }
  }

  /** Those that nobody saved or discussed, locked against being discussed meanwhile. */
  async dispensable(ids: string[]): Promise<string[]> {
    const undiscussed = await this.database.rows<{ id: string }>(
      'SELECT id FROM news_stories WHERE id = ANY($1) AND NOT is_discussed FOR UPDATE',
      [ids],
    );
    const saved = await this.feed.savedAmong(ids);
    return undiscussed.map(({ id }) => id).filter((id) => !saved.has(id));
  }

  async delete(ids: string[]): Promise<void> {
    await this.database.rows('DELETE FROM news_stories WHERE id = ANY($1)', [ids]);
    await this.recent.markChanged(ids);
    await this.feed.remove('news', ids);
  }
}
