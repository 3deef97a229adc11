import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database';
import type { Story } from '../../facts/story-matcher';
import type { Entry } from '../reading/read-feed';
import type { StoredFacts, StoredTagging } from './assess';
import { guidKey, lookupKeys, type Arrival } from './identity';
import type { Publisher } from './publishers';

export interface KnownReport extends Omit<Entry, 'publisher'> {
  id: string;
  sourceId: string;
  publisher: string | null;
  /** Null once pruned, as is `placedAt`. */
  storyId: string | null;
  placedAt: Date | null;
}

export interface ReportToSave {
  id: string;
  storyId: string;
  arrival: Arrival;
  publisher: Publisher | null;
  tagging: StoredTagging;
  facts: StoredFacts;
}

interface ReadingToSave {
  newStories: Story[];
  reports: ReportToSave[];
  stillListed: string[];
}

/** The statements of ingestion, which are the same few however many items a feed has. */
@Injectable()
export class ReportRecords {
  constructor(private readonly database: Database) {}

  /** Those with an arrival's link or guid. Key by key, because for a long list the planner would read the whole table. */
  relatedTo(sourceId: string, arrivals: Arrival[]): Promise<KnownReport[]> {
    return this.database.rows<KnownReport>(
      `SELECT report.id, source_id AS "sourceId", story_id AS "storyId", guid, url, headline, summary, categories,
         image_url AS "imageUrl", published_at AS "publishedAt", publisher ->> 'name' AS publisher,
         (SELECT placed_at FROM news_stories WHERE id = story_id) AS "placedAt"
       FROM news_reports report
       WHERE report.id = ANY(ARRAY(
         SELECT report_id FROM unnest($1::bigint[]) wanted,
           LATERAL (SELECT report_id FROM news_report_keys WHERE key = wanted OFFSET 0) found
       ))
       ORDER BY position DESC`,
      [arrivals.flatMap((arrival) => lookupKeys(sourceId, arrival))],
    );
  }

  async save(
    sourceId: string,
    { newStories, reports, stillListed }: ReadingToSave,
    now: Date,
  ): Promise<void> {
    await this.database.rows(
      `WITH listed AS (UPDATE news_reports SET pruned_listed_at = $2 WHERE id = ANY($3))
       UPDATE news_sources SET read_at = $2 WHERE id = $1`,
      [sourceId, now, stillListed],
    );
    if (reports.length === 0) return;

    await this.database.rows(
      `INSERT INTO news_stories (id, placed_at, first_seen_at)
       SELECT id, "placedAt", $2 FROM json_to_recordset($1) AS story (id uuid, "placedAt" timestamptz)`,
      [JSON.stringify(newStories), now],
    );
    const rows = reports.map(({ id, storyId, arrival, publisher, tagging, facts }) => ({
      ...arrival,
      id,
      storyId,
      publisher,
      tagging,
      facts,
    }));
    await this.database.rows(
      `INSERT INTO news_reports (id, story_id, guid, url, headline, summary, image_url, categories, publisher,
         tagging, facts, published_at, source_id, first_seen_at)
       SELECT *, $2, $3 FROM json_to_recordset($1) AS report (id uuid, "storyId" uuid, guid text, url text,
         headline text, summary text, "imageUrl" text, categories text[], publisher jsonb, tagging jsonb,
         facts jsonb, "publishedAt" timestamptz)
       ON CONFLICT (id) DO UPDATE SET guid = excluded.guid, url = excluded.url, headline = excluded.headline,
         summary = excluded.summary, image_url = excluded.image_url, categories = excluded.categories,
         publisher = excluded.publisher, tagging = excluded.tagging, facts = excluded.facts`,
      [JSON.stringify(rows), sourceId, now],
    );
    await this.saveKeys(sourceId, reports);
  }

  /** A guid leads only to its latest report. In a feed that numbers its guids, it would lead to more with each poll. */
  private async saveKeys(sourceId: string, reports: ReportToSave[]): Promise<void> {
    const guidKeys = reports.flatMap(({ arrival: { guid } }) => (guid ? guidKey(sourceId, guid) : []));
    if (guidKeys.length > 0)
      await this.database.rows('DELETE FROM news_report_keys WHERE key = ANY($1)', [guidKeys]);
    const keys = reports.flatMap(({ id, arrival }) =>
      lookupKeys(sourceId, arrival).map((key) => ({ key, id })),
    );
    await this.database.rows(
      'INSERT INTO news_report_keys SELECT * FROM unnest($1::bigint[], $2::uuid[]) ON CONFLICT DO NOTHING',
      [keys.map(({ key }) => key), keys.map(({ id }) => id)],
    );
  }
}
