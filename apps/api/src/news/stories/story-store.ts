import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database } from '../../database/database';
import { readFacts } from '../../facts/read-facts';
import { FeedIndex } from '../../feed/feed-index';
import type { IndexedNews } from '../../feed/index-item';
import { storyTags, type ExplainedTags, type StoredTags } from './tags';

type Card = IndexedNews['cards'][number];

interface Story extends ExplainedTags {
  id: string;
  placedAt: Date;
  /** One for each source, in the order in which they reported it. */
  cards: Card[];
  /** All of them, a source's later ones too. */
  reports: Card[];
}

interface StoryRow {
  id: string;
  placedAt: Date;
  correctedTags: StoredTags | null;
  reports: (Card & { tagging: ExplainedTags })[];
}

function toStory({ id, placedAt, correctedTags, reports }: StoryRow): Story {
  const cards = new Map<string, Card>();
  for (const { tagging, ...card } of reports) if (!cards.has(card.source.id)) cards.set(card.source.id, card);
  const taggings = reports.map((report) => report.tagging);
  return { id, placedAt, cards: [...cards.values()], reports, ...storyTags(taggings, correctedTags) };
}

function toItem({ placedAt, reasons, reports, ...story }: Story): IndexedNews {
  const facts = reports.map(readFacts);
  const companies = facts.flatMap((found) => found.companies);
  return {
    ...story,
    kind: 'news',
    publishedAt: placedAt,
    text: reports.map(({ headline, summary }) => `${headline}\n${summary}`).join('\n'),
    companies: companies.filter(
      ({ key }, index) => companies.findIndex((other) => other.key === key) === index,
    ),
    nameKeys: facts.flatMap(({ nameKeys }) => nameKeys),
    event: facts.find(({ event }) => event)?.event ?? null,
  };
}

/** Assembles stories from their reports, and keeps the feed's index equal to them. */
@Injectable()
export class StoryStore implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly feed: FeedIndex,
  ) {}

  onModuleInit(): void {
    this.feed.onRebuild('news', (ids) => this.change(() => this.publish(ids)));
  }

  /** A transaction that no other change to news overlaps, so that two sources cannot both start one story. */
  change<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.database.lock('news', work);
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

  /** `fresh` are those with a report that has just come in, which may alert members. */
  async publish(ids: string[], fresh: string[] = []): Promise<void> {
    if (ids.length === 0) return;
    const freshIds = new Set(fresh);
    await this.feed.put(
      (await this.load(ids)).map((story) => ({ ...toItem(story), isFresh: freshIds.has(story.id) })),
    );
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
