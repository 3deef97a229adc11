import { SqlMigration } from '../sql-migration';

export class Listings1799603871634 extends SqlMigration {
  protected readonly sql = String.raw`
    ALTER TABLE projects
      ADD one_liner text,
      ADD logo_id uuid,
      ADD image_ids uuid[] NOT NULL DEFAULT '{}',
      ADD sector text,
      ADD country text,
      ADD instrument text,
      ADD minimum_ticket bigint,
      ADD amount_committed bigint,
      ADD traction jsonb NOT NULL DEFAULT '[]',
      ADD team jsonb NOT NULL DEFAULT '[]',
      ADD website text,
      ADD links text[] NOT NULL DEFAULT '{}',
      ADD deck_access text NOT NULL DEFAULT 'on-request',
      ADD is_public boolean NOT NULL DEFAULT false,
      ADD approved jsonb,
      ADD later_changes jsonb,
      ADD excerpt text NOT NULL DEFAULT '';

    UPDATE projects SET excerpt = CASE WHEN length(line) <= 280 THEN line
        ELSE regexp_replace(left(line, 280), '\s\S{0,30}$|.$', '') || '…' END
      FROM (SELECT id, regexp_replace(summary, '\s+', ' ', 'g') AS line FROM projects WHERE state <> 'draft') flat
      WHERE flat.id = projects.id;

    DROP INDEX projects_published_at_id_industry_region_stage_needs_expire_idx;
    CREATE INDEX projects_newest ON projects (published_at, id)
      INCLUDE (industry, sector, region, country, stage, needs, minimum_ticket, currency, expires_at, owner_id)
      WHERE state = 'active';
    CREATE INDEX projects_by_sector ON projects (sector, published_at, id)
      INCLUDE (region, country, stage, needs, minimum_ticket, currency, expires_at, owner_id)
      WHERE state = 'active' AND sector IS NOT NULL;
    CREATE INDEX projects_by_country ON projects (country, published_at, id)
      INCLUDE (industry, sector, stage, needs, minimum_ticket, currency, expires_at, owner_id)
      WHERE state = 'active' AND country IS NOT NULL;

    -- Where several accounts on one mailbox have had a free listing, all keep it, and the first holds the mailbox.
    ALTER TABLE listing_periods ADD free_mailbox text, ADD page_visits integer NOT NULL DEFAULT 0;
    UPDATE listing_periods SET free_mailbox = first.mailbox FROM (
      SELECT DISTINCT ON (mailbox) period.id, mailbox
      FROM listing_periods period
      JOIN members ON members.id = period.member_id,
      regexp_replace(email, '\+.*@', '@') untagged,
      LATERAL (SELECT CASE WHEN untagged ~ '@(gmail|googlemail)\.com$'
        THEN replace(split_part(untagged, '@', 1), '.', '') || '@gmail.com' ELSE untagged END AS mailbox) named
      WHERE period.purchase_id IS NULL ORDER BY mailbox, period.started_at
    ) first WHERE first.id = listing_periods.id;
    CREATE UNIQUE INDEX one_free_period_a_mailbox ON listing_periods (free_mailbox) WHERE free_mailbox IS NOT NULL;

    CREATE TABLE project_decks (
      project_id uuid PRIMARY KEY REFERENCES projects ON DELETE CASCADE,
      file_id uuid NOT NULL UNIQUE,
      name text NOT NULL,
      bytes integer NOT NULL,
      uploaded_at timestamptz NOT NULL
    );

    CREATE TABLE deck_readers (
      project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
      member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      decision text CHECK (decision IN ('allowed', 'withdrawn')),
      asked_at timestamptz,
      read_count integer NOT NULL DEFAULT 0,
      first_read_at timestamptz,
      last_read_at timestamptz,
      PRIMARY KEY (project_id, member_id)
    );
    CREATE INDEX ON deck_readers (member_id);

    CREATE TABLE link_previews (
      project_id uuid PRIMARY KEY REFERENCES projects ON DELETE CASCADE,
      version text NOT NULL,
      image bytea NOT NULL
    );
  `;
}
