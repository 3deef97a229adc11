import type { NewsDetail } from '@investor-network/contract/news';
import type { Tags } from '@investor-network/contract/vocabulary';
import { Injectable } from '@nestjs/common';
import { notFound } from '../../common/errors';
import { Database } from '../../database/database';
import { FeedMutes } from '../../feed/feed-mutes';
import { savedBySql } from '../../feed/feed-sql';
import { StoryStore } from './story-store';

@Injectable()
export class NewsStories {
  constructor(
    private readonly database: Database,
    private readonly store: StoryStore,
    private readonly mutes: FeedMutes,
  ) {}

  async detail(memberId: string, id: string): Promise<NewsDetail> {
    const muted = new Set(await this.mutes.sourceIds(memberId));
    const { card, others, placedAt, sectors, countries, ...story } = await this.toldWithout(muted, id);
    const save = await this.database.first(`SELECT WHERE ${savedBySql('$1', '$2')}`, [memberId, id]);
    return {
      ...story,
      ...card,
      publishedAt: placedAt.toISOString(),
      otherSources: others.map(({ source, headline, url }) => ({ source, headline, url })),
      isSaved: save !== undefined,
      isSourceMuted: muted.has(card.source.id),
    };
  }

  /** What a post shows and inherits of the story that it discusses: the report that its author sees. */
  async quote(memberId: string, id: string) {
    const muted = new Set(await this.mutes.sourceIds(memberId));
    const { card, industries, sectors, regions, countries, topics } = await this.toldWithout(muted, id);
    const { headline, summary, url, imageUrl, source } = card;
    return {
      id,
      headline,
      summary,
      url,
      imageUrl,
      sourceName: source.name,
      tags: { industries, sectors, regions, countries, topics },
    };
  }

  /** Such a story is never pruned. */
  async markDiscussed(id: string): Promise<void> {
    await this.database.rows('UPDATE news_stories SET is_discussed = true WHERE id = $1', [id]);
  }

  correctTags(id: string, tags: Tags): Promise<void> {
    return this.store.change(async () => {
      await this.database.rows('UPDATE news_stories SET corrected_tags = $2 WHERE id = $1', [id, tags]);
      await this.store.publish([id]);
    });
  }

  private async toldWithout(mutedSources: Set<string>, id: string) {
    const [story] = await this.store.load([id]);
    if (!story?.cards[0]) throw notFound('news item');
    const { cards, reports, ...rest } = story;
    const [card = story.cards[0], ...others] = cards.filter(({ source }) => !mutedSources.has(source.id));
    return { ...rest, card, others };
  }
}
