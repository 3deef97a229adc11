import { SqlMigration } from '../sql-migration';

// Index-only scans skip the table only for vacuumed rows, and the newest rows are the ones that are read.
const VACUUM_OFTEN = 'autovacuum_vacuum_insert_scale_factor = 0, autovacuum_vacuum_insert_threshold = 2000';
const FILTERED_BY = 'kind_bits, industry_bits, region_bits, topic_bits, is_shared, origin_id, expires_at';

export class Feed1799200000200 extends SqlMigration {
  protected readonly sql = `
    CREATE TABLE feed_batches (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      arrival bigint UNIQUE,
      arrived_at timestamptz NOT NULL
    );
    CREATE INDEX feed_batches_by_time ON feed_batches (arrived_at) INCLUDE (arrival);
    CREATE SEQUENCE feed_arrivals OWNED BY feed_batches.arrival;

    -- Runs at commit, under a lock that only the commit's end releases. So arrivals become visible in the
    -- order of their numbers, and writers wait for each other only while they commit.
    CREATE FUNCTION feed_number_batch() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      PERFORM pg_advisory_xact_lock(hashtext('feed_arrivals'));
      UPDATE feed_batches SET arrival = nextval('feed_arrivals') WHERE id = NEW.id;
      RETURN NULL;
    END $$;
    CREATE CONSTRAINT TRIGGER number_at_commit AFTER INSERT ON feed_batches
      DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION feed_number_batch();

    CREATE TABLE feed_items (
      id uuid PRIMARY KEY,
      batch_id bigint NOT NULL REFERENCES feed_batches,
      published_at timestamptz NOT NULL,
      kind_bits int NOT NULL,
      industry_bits int NOT NULL,
      region_bits int NOT NULL,
      topic_bits int NOT NULL,
      like_count int NOT NULL DEFAULT 0,
      comment_count int NOT NULL DEFAULT 0,
      origin_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(author_id, owner_id, source_ids[1], id)) STORED,
      is_shared boolean NOT NULL GENERATED ALWAYS AS (cardinality(source_ids) > 1) STORED,
      expires_at timestamptz,
      author_id uuid REFERENCES members ON DELETE SET NULL,
      owner_id uuid REFERENCES members ON DELETE CASCADE,
      source_ids uuid[] NOT NULL,
      combinations int[] NOT NULL,
      cards text[] NOT NULL,
      search tsvector NOT NULL
    ) WITH (${VACUUM_OFTEN});
    CREATE INDEX feed_items_by_time ON feed_items (published_at, id) INCLUDE (${FILTERED_BY});
    CREATE INDEX feed_items_by_batch ON feed_items (batch_id) INCLUDE (published_at, id, ${FILTERED_BY});
    CREATE INDEX feed_items_by_word ON feed_items USING gin (search) WITH (fastupdate = off);
    CREATE INDEX feed_items_by_source ON feed_items USING gin (source_ids) WITH (fastupdate = off);
    CREATE INDEX feed_items_by_author ON feed_items (author_id) WHERE author_id IS NOT NULL;
    CREATE INDEX feed_items_by_owner ON feed_items (owner_id) WHERE owner_id IS NOT NULL;
    CREATE INDEX feed_hidden_members ON members (id) WHERE NOT is_visible;

    CREATE TABLE feed_entries (
      combination int,
      published_at timestamptz,
      id uuid,
      origin_id uuid NOT NULL,
      kind_bits smallint NOT NULL,
      is_shared boolean NOT NULL,
      expires_at timestamptz,
      PRIMARY KEY (combination, published_at, id) INCLUDE (origin_id, kind_bits, is_shared, expires_at)
    ) WITH (${VACUUM_OFTEN});

    CREATE FUNCTION feed_list_item() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      IF TG_OP <> 'INSERT' THEN
        DELETE FROM feed_entries
        WHERE combination = ANY (OLD.combinations) AND published_at = OLD.published_at AND id = OLD.id;
      END IF;
      IF TG_OP <> 'DELETE' THEN
        INSERT INTO feed_entries
        SELECT unnest(NEW.combinations), NEW.published_at, NEW.id, NEW.origin_id, NEW.kind_bits, NEW.is_shared,
          NEW.expires_at;
      END IF;
      RETURN NULL;
    END $$;
    CREATE TRIGGER list_item AFTER INSERT OR DELETE ON feed_items
      FOR EACH ROW EXECUTE FUNCTION feed_list_item();
    CREATE TRIGGER relist_item AFTER UPDATE ON feed_items FOR EACH ROW
      WHEN ((OLD.combinations, OLD.published_at, OLD.origin_id, OLD.is_shared, OLD.expires_at)
        IS DISTINCT FROM (NEW.combinations, NEW.published_at, NEW.origin_id, NEW.is_shared, NEW.expires_at))
      EXECUTE FUNCTION feed_list_item();

    CREATE TABLE feed_saves (
      member_id uuid REFERENCES members ON DELETE CASCADE,
      item_id uuid REFERENCES feed_items ON DELETE CASCADE,
      saved_at timestamptz NOT NULL,
      PRIMARY KEY (item_id, member_id)
    );
    CREATE INDEX feed_saves_by_member ON feed_saves (member_id, saved_at, item_id);

    CREATE TABLE feed_likes (
      member_id uuid REFERENCES members ON DELETE CASCADE,
      item_id uuid REFERENCES feed_items ON DELETE CASCADE,
      PRIMARY KEY (item_id, member_id)
    );
    CREATE INDEX feed_likes_by_member ON feed_likes (member_id);

    -- A trigger, so that the count also follows the likes that go with a deleted account.
    CREATE FUNCTION feed_count_like() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE feed_items SET like_count = like_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
      WHERE id = coalesce(NEW.item_id, OLD.item_id);
      RETURN NULL;
    END $$;
    CREATE TRIGGER count_like AFTER INSERT OR DELETE ON feed_likes
      FOR EACH ROW EXECUTE FUNCTION feed_count_like();

    CREATE TABLE feed_mutes (
      member_id uuid REFERENCES members ON DELETE CASCADE,
      source_id uuid,
      source_name text NOT NULL,
      PRIMARY KEY (member_id, source_id)
    );

    CREATE TABLE feed_views (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      position bigint GENERATED ALWAYS AS IDENTITY,
      member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      name text NOT NULL,
      filter json NOT NULL,
      kind_bits int NOT NULL,
      industry_bits int NOT NULL,
      region_bits int NOT NULL,
      topic_bits int NOT NULL,
      words text NOT NULL,
      alert boolean NOT NULL,
      seen_marker bigint NOT NULL
    );
    CREATE UNIQUE INDEX feed_views_by_name ON feed_views (member_id, lower(name));
  `;
}
