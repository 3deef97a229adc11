import type { NewsEvent } from '@investor-network/contract/events';
import type { NewsTagsForm } from '@investor-network/contract/news';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { conflict, invalid, notFound } from '../../common/errors';
import { Database } from '../../database/database';
import { companyKey } from '../../facts/company-key';
import { RecentStories } from './recent-stories';
import { partiesOf } from './story';
import { REPORT_DATE, StoryStore } from './story-store';

/** A moderator's corrections belong to the story. Polls and re-tagging only write reports, so they leave them alone. */
@Injectable()
export class Corrections {
  constructor(
    private readonly database: Database,
    private readonly stories: StoryStore,
    private readonly recent: RecentStories,
  ) {}

  setTags(id: string, tags: NewsTagsForm): Promise<void> {
    return this.update(id, 'corrected_tags = $2', tags);
  }

  async setEvent(id: string, event: NewsEvent | null): Promise<void> {
    if (event && !partiesOf(event).every(companyKey))
      throw invalid('A company’s name needs a letter or a digit', 'event');
    await this.update(id, 'is_event_corrected = true, corrected_event = $2', event);
  }

  /** A stored report never changes its story by itself, so the two stay apart. The new one alerts nobody. */
  split(id: string, reportIds: string[]): Promise<void> {
    return this.stories.change(async () => {
      const [story] = await this.stories.load([id]);
      if (!story) throw notFound('news item');
      const all = story.reports.map((report) => report.id);
      const chosen = all.filter((reportId) => reportIds.includes(reportId));
      if (chosen.length < reportIds.length)
        throw conflict('A chosen report is no longer part of this story. Open the story again');
      if (chosen.length === all.length) throw invalid('Leave at least one report in the story', 'reportIds');

      const leaving = chosen[0] === all[0] ? all.filter((reportId) => !chosen.includes(reportId)) : chosen;
      const newId = randomUUID();
      await this.database.rows(
        `INSERT INTO news_stories (id, placed_at, first_seen_at)
         SELECT $1, min(${REPORT_DATE}), min(first_seen_at) FROM news_reports report WHERE id = ANY($2)`,
        [newId, leaving],
      );
      await this.database.rows('UPDATE news_reports SET story_id = $1 WHERE id = ANY($2)', [newId, leaving]);
      await this.recent.markChanged([id, newId]);
      await this.stories.publish([id, newId]);
    });
  }

  private update(id: string, assignments: string, value: object | null): Promise<void> {
    return this.stories.change(async () => {
      await this.database.rows(`UPDATE news_stories SET ${assignments} WHERE id = $1`, [id, value]);
      await this.stories.publish([id]);
    });
  }
}
