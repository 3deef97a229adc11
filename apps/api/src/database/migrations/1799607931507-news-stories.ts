import { SqlMigration } from '../sql-migration';

/** Stored reports start without facts. The server reads them again in the background, since the tagger changed. */
export class NewsStories1799607931507 extends SqlMigration {
  protected readonly sql = `
    ALTER TABLE news_reports
      ADD publisher jsonb, -- the id and name of whose item it is, when its source passes on others' items
      ADD facts jsonb NOT NULL DEFAULT '{"companies": [], "nameKeys": [], "event": null}';
    DROP INDEX news_reports_source_id_first_seen_at_idx;
    CREATE INDEX news_reports_by_source ON news_reports (source_id, first_seen_at, position);

    ALTER TABLE news_stories ADD is_event_corrected boolean NOT NULL DEFAULT false, ADD corrected_event jsonb;
    DROP INDEX news_stories_first_seen_at_idx;
    CREATE INDEX news_stories_by_arrival ON news_stories (first_seen_at);

    -- Each instance reads from here which of the stories that it holds in memory have changed.
    CREATE TABLE news_changes (id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY, story_ids uuid[] NOT NULL);
  `;
}
