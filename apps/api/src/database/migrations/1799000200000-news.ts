import { SqlMigration } from '../sql-migration';

export class News1799000200000 extends SqlMigration {
  protected readonly sql = `
    -- A removed source keeps its row, for the saved and discussed stories that name it.
    CREATE TABLE news_sources (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      name text NOT NULL,
      url text,
      hints jsonb NOT NULL,
      is_mixed boolean NOT NULL,
      is_sample boolean NOT NULL,
      is_paused boolean NOT NULL DEFAULT false,
      is_removed boolean NOT NULL DEFAULT false,
      etag text,
      last_modified text,
      read_at timestamptz, -- when its items were last read, which a 304 is not
      last_polled_at timestamptz,
      last_success_at timestamptz,
      last_error text,
      failures_in_a_row int NOT NULL DEFAULT 0,
      next_poll_at timestamptz NOT NULL,
      claimed_until timestamptz
    );
    CREATE UNIQUE INDEX news_sources_url ON news_sources (url) WHERE NOT is_removed;
    CREATE INDEX ON news_sources (lower(name), id);

    CREATE TABLE news_stories (
      id uuid PRIMARY KEY,
      placed_at timestamptz NOT NULL,
      first_seen_at timestamptz NOT NULL,
      is_discussed boolean NOT NULL DEFAULT false,
      corrected_tags jsonb
    );
    CREATE INDEX ON news_stories (first_seen_at) WHERE NOT is_discussed;

    -- One source's telling of a story. When the story is pruned it stays, without one, while its feed lists it.
    CREATE TABLE news_reports (
      id uuid PRIMARY KEY,
      position bigint GENERATED ALWAYS AS IDENTITY,
      source_id uuid NOT NULL REFERENCES news_sources,
      story_id uuid REFERENCES news_stories ON DELETE CASCADE,
      guid text,
      url text NOT NULL,
      headline text NOT NULL,
      summary text NOT NULL,
      image_url text,
      categories text[] NOT NULL,
      tagging jsonb NOT NULL,
      published_at timestamptz,
      first_seen_at timestamptz NOT NULL,
      pruned_listed_at timestamptz
    );
    CREATE INDEX ON news_reports (story_id);
    CREATE INDEX ON news_reports (source_id, first_seen_at);

    -- Hashes of a report's link, guid and headline forms, by which arrivals find what they may match.
    -- A foreign key would double the cost of storing them. A stale key is harmless, and pruning sweeps it up.
    CREATE TABLE news_report_keys (key bigint, report_id uuid, PRIMARY KEY (key, report_id));
  `;
}
