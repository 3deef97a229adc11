import type { Tags } from '@investor-network/contract/vocabulary';
import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database';
import { FeedIndex } from '../../feed/feed-index';
import type { IndexedNews } from '../../feed/index-item';
import { storyTags, type ExplainedTags } from './tags';

type Card = IndexedNews['cards'][number];

interface Story extends ExplainedTags {
  id: string;
  placedAt: Date;
  /** One for each source, in the order in which they reported it. */
  cards: Card[];
}

interface StoryRow {
  id: string;
  placedAt: Date;
  correctedTags: Tags | null;
  reports: (Card & { tagging: ExplainedTags })[];
}

function toStory({ id, placedAt, correctedTags, reports }: StoryRow): Story {
  const cards = new Map<string, Card>();
  for (const { tagging, ...card } of reports) if (!cards.has(card.source.id)) cards.set(card.source.id, card);
  const taggings = reports.map((report) => report.tagging);
  return { id, placedAt, cards: [...cards.values()], ...storyTags(taggings, correctedTags) };
}

/** Assembles stories from their reports, and keeps the feed's index equal to them. */
@Injectable()
export class StoryStore {
  constructor(
    private readonly database: Database,
    private readonly feed: FeedIndex,
  ) {}

  /** A transaction that no other change to news overlaps, so that two sources cannot both start one story. */
  change<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.database.transaction(async () => {
      await this.database.rows(`SELECT pg_advisory_xact_lock(hashtext('news'))`);
      return work();
    });
  }

  async load(ids: string[]): Promise<Story[]> {
    const rows = await this.database.rows<StoryRow>(
      `SELECT story.id, story.placed_at AS "placedAt", story.corrected_tags AS "correctedTags",
         json_agg(json_build_object(
           'source', json_build_object('id', source.id, 'name', source.name), 'isSample', source.is_sample,
           'headline', report.headline, 'summary', report.summary, 'url', report.url,
           'imageUrl', report.image_url, 'tagging', report.tagging
         ) ORDER BY report.position) AS reports
       FROM news_stories story
       JOIN news_reports report ON report.story_id = story.id
       JOIN news_sources source ON source.id = report.source_id
       WHERE story.id = ANY($1) AND report.story_id = ANY($1)
       GROUP BY story.id`,
      [ids],
    );
    return rows.map(toStory);
  }

  async publish(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const items = (await this.load(ids)).map(({ placedAt, reasons, ...story }) => ({
      ...story,
      kind: 'news' as const,
      publishedAt: placedAt,
      text: story.cards.map(({ headline, summary }) => `${headline}\n${summary}`).join('\n'),
    }));
    await this.feed.put(items);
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
    await this.feed.remove('news', ids);
  }
}
