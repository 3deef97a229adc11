import type { NewsDetail } from '@investor-network/contract/news';
import { Injectable } from '@nestjs/common';
import { notFound } from '../../common/errors';
import { Database } from '../../database/database';
import { FeedMutes } from '../../feed/feed-mutes';
import { savedBySql } from '../../feed/feed-sql';
import { reasonsFor, summarise } from './story';
import { StoryStore } from './story-store';

@Injectable()
export class NewsStories {
  constructor(
    private readonly database: Database,
    private readonly store: StoryStore,
    private readonly mutes: FeedMutes,
  ) {}

  async detail(memberId: string, id: string): Promise<NewsDetail> {
    const { story, card, others, isSourceMuted } = await this.asSeenBy(memberId, id);
    const { tags, ...facts } = summarise(story);
    const save = await this.database.first(`SELECT WHERE ${savedBySql('$1', '$2')}`, [memberId, id]);
    return {
      id: story.id,
      ...card,
      publishedAt: story.placedAt.toISOString(),
      ...tags,
      reasons: reasonsFor(tags, story),
      ...facts,
      otherSources: others.map(({ card: { source, headline, url }, ...report }) => ({
        id: report.id,
        source,
        headline,
        url,
        publishedAt: new Date(report.publishedAt).toISOString(),
      })),
      isSaved: save !== undefined,
      isSourceMuted,
    };
  }

  /** What a post shows and inherits of the story that it discusses: the report that its author sees. */
  async quote(memberId: string, id: string) {
    const { story, card } = await this.asSeenBy(memberId, id);
    const { headline, summary, url, imageUrl, source } = card;
    return { id, headline, summary, url, imageUrl, sourceName: source.name, tags: summarise(story).tags };
  }

  /** Such a story is never pruned. */
  async markDiscussed(id: string): Promise<void> {
    await this.database.rows('UPDATE news_stories SET is_discussed = true WHERE id = $1', [id]);
  }

  /** Without the reports of muted sources, unless that leaves none. */
  private async asSeenBy(memberId: string, id: string) {
    const muted = new Set(await this.mutes.sourceIds(memberId));
    const [story] = await this.store.load([id]);
    const reports = story?.reports ?? [];
    const wanted = reports.filter(({ card }) => !muted.has(card.source.id));
    const isSourceMuted = wanted.length === 0;
    const [shown, ...others] = isSourceMuted ? reports : wanted;
    if (!story || !shown) throw notFound('news item');
    return { story, card: shown.card, others, isSourceMuted };
  }
}
