import { SqlMigration } from '../sql-migration';

const VACUUM_OFTEN = 'autovacuum_vacuum_insert_scale_factor = 0, autovacuum_vacuum_insert_threshold = 2000';

const oldTags = (list: string, letter: string) =>
  `ARRAY(SELECT '#${letter}.' || tag FROM json_array_elements_text(first -> '${list}') tag)`;

/**
 * `feed_items` keeps what cannot be worked out again, and the rest moves to `feed_index`. Stored items get the old
 * tags and word stems as terms, so that the feed serves at once. The server then rebuilds them in the background.
 */
export class FeedIndex1799604214001 extends SqlMigration {
  protected readonly sql = `
    CREATE TABLE feed_index (
      id uuid PRIMARY KEY REFERENCES feed_items ON DELETE CASCADE,
      published_at timestamptz NOT NULL,
      expires_at timestamptz,
      origin_ids uuid[] NOT NULL,
      terms tsvector NOT NULL,
      cards text[] NOT NULL
    ) WITH (${VACUUM_OFTEN});
    -- Reads test the terms of many rows and show the cards of few, so the cards leave a full row first.
    ALTER TABLE feed_index ALTER terms SET STORAGE MAIN;

    INSERT INTO feed_index
    SELECT id, published_at, expires_at, CASE WHEN source_ids = '{}' THEN ARRAY[origin_id] ELSE source_ids END,
      array_to_tsvector(
        ARRAY(SELECT word FROM unnest(tsvector_to_array(search)) word WHERE word NOT LIKE '#%')
        || ('#k.' || (first ->> 'kind'))
        || ${oldTags('industries', 'i')} || ${oldTags('regions', 'r')} || ${oldTags('topics', 't')}
      ),
      ARRAY(
        SELECT '{"sectors":[],"countries":[],' || CASE first ->> 'kind'
          WHEN 'news' THEN '"companies":[],"event":null,' WHEN 'project' THEN '"ended":false,' ELSE ''
        END || substr(card, 2)
        FROM unnest(cards) WITH ORDINALITY report (card, position) ORDER BY position
      ) || ARRAY(
        SELECT json_build_object(
          'id', id, 'kind', 'project', 'ended', true, 'title', first -> 'title', 'logoUrl', NULL, 'closeReason', NULL,
          'publishedAt', first -> 'publishedAt', 'expiresAt', first -> 'expiresAt', 'industries', '[]'::json,
          'sectors', '[]'::json, 'regions', '[]'::json, 'countries', '[]'::json, 'topics', '[]'::json
        )::text
        WHERE owner_id IS NOT NULL
      )
    FROM feed_items, LATERAL (SELECT cards[1]::json AS first OFFSET 0) parsed ORDER BY published_at;

    DROP TABLE feed_entries;
    DROP FUNCTION feed_list_item CASCADE;
    ALTER TABLE feed_items DROP origin_id, DROP is_shared;
    ALTER TABLE feed_items DROP industry_bits, DROP region_bits, DROP topic_bits, DROP expires_at, DROP source_ids,
      DROP combinations, DROP cards, DROP search;
    ALTER TABLE feed_items RENAME kind_bits TO kind;
    ALTER TABLE feed_items ALTER kind TYPE text
      USING CASE WHEN kind & 2 <> 0 THEN 'news' WHEN kind & 4 <> 0 THEN 'post' ELSE 'project' END;
    CREATE INDEX feed_items_by_batch ON feed_items (batch_id);

    -- A text index cannot give the newest matches first. So each term is indexed under the 16-day period of its
    -- item, and a page reads one period at a time. The high cost keeps the planner from working this out for each row.
    -- The space is explained in period-condition.ts.
    CREATE FUNCTION feed_period(at timestamptz) RETURNS int IMMUTABLE
      RETURN floor(date_part('epoch', at - timestamptz 'epoch') / 86400 / 16);
    CREATE FUNCTION feed_period_start(period int) RETURNS timestamptz IMMUTABLE
      RETURN to_timestamp(period::float8 * 86400 * 16);
    CREATE FUNCTION feed_terms_in(period int, terms tsvector) RETURNS tsvector IMMUTABLE COST 10000
      RETURN array_to_tsvector(ARRAY(
        SELECT period || ':' || left(term, -1) || ' ' || right(term, 1) FROM unnest(tsvector_to_array(terms)) term
      ));
    CREATE INDEX feed_index_by_term ON feed_index USING gin (feed_terms_in(feed_period(published_at), terms))
      WITH (gin_pending_list_limit = 1024);
    ALTER INDEX feed_index_by_term ALTER 1 SET STATISTICS 0;
    CREATE INDEX feed_index_by_time ON feed_index (published_at, id);
    CREATE INDEX feed_index_by_expiry ON feed_index (expires_at) INCLUDE (published_at) WHERE expires_at IS NOT NULL;
    CREATE INDEX feed_index_by_origin ON feed_index USING gin (origin_ids) WITH (fastupdate = off);

    -- The items that name each company, by date.
    CREATE TABLE feed_names (
      key text COLLATE "C",
      published_at timestamptz,
      id uuid,
      PRIMARY KEY (key, published_at, id)
    ) WITH (${VACUUM_OFTEN});
    CREATE TABLE feed_companies (key text COLLATE "C" PRIMARY KEY, name text NOT NULL);
    CREATE FUNCTION feed_name_keys(terms tsvector) RETURNS text[] IMMUTABLE
      RETURN ARRAY(SELECT substr(term, 2) FROM unnest(tsvector_to_array(terms)) term WHERE term LIKE '@%');

    -- Each instance reads from here which of the recent items that it holds in memory have changed.
    CREATE TABLE feed_changes (
      transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id(),
      item_id uuid NOT NULL,
      logged_at timestamptz NOT NULL DEFAULT now()
    );
    CREATE INDEX ON feed_changes (transaction_id);

    CREATE FUNCTION feed_note_change() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      IF TG_OP <> 'INSERT' THEN
        DELETE FROM feed_names
        WHERE key = ANY (feed_name_keys(OLD.terms)) AND published_at = OLD.published_at AND id = OLD.id;
      END IF;
      IF TG_OP <> 'DELETE' THEN
        INSERT INTO feed_names SELECT unnest(feed_name_keys(NEW.terms)), NEW.published_at, NEW.id
        ON CONFLICT DO NOTHING;
      END IF;
      INSERT INTO feed_changes (item_id) VALUES (coalesce(NEW.id, OLD.id));
      RETURN NULL;
    END $$;
    CREATE TRIGGER note_change AFTER INSERT OR UPDATE OR DELETE ON feed_index
      FOR EACH ROW EXECUTE FUNCTION feed_note_change();

    CREATE INDEX feed_mutes_by_source ON feed_mutes (source_id);

    ALTER TABLE feed_views DROP kind_bits, DROP industry_bits, DROP region_bits, DROP topic_bits, DROP words,
      ADD alert_on_news boolean NOT NULL DEFAULT true;
    UPDATE feed_views SET alert_on_news = false WHERE alert;

    CREATE TABLE feed_follows (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      name text NOT NULL,
      aliases text[] NOT NULL,
      keys text[] NOT NULL,
      alert boolean NOT NULL
    );
    CREATE INDEX feed_follows_by_member ON feed_follows (member_id);
    CREATE INDEX feed_follows_alerting ON feed_follows USING gin (keys) WITH (fastupdate = off) WHERE alert;

    -- Plans made for tables known to be empty would read them whole, however they grow.
    DO $$ BEGIN IF EXISTS (SELECT FROM feed_items) THEN ANALYZE feed_items, feed_index; END IF; END $$;
  `;
}
