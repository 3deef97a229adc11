import { SqlMigration } from '../sql-migration';

export class Matches1799400100000 extends SqlMigration {
  protected readonly sql = `
    -- Never updated: a member or project whose traits change gets a new row with a higher number.
    CREATE TABLE match_candidates (
      number integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      traits integer NOT NULL,
      industries integer NOT NULL,
      member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      project_id uuid UNIQUE REFERENCES projects ON DELETE CASCADE,
      target_id uuid NOT NULL UNIQUE GENERATED ALWAYS AS (coalesce(project_id, member_id)) STORED,
      target_type text NOT NULL GENERATED ALWAYS AS (
        CASE WHEN project_id IS NULL THEN 'user' ELSE 'project' END
      ) STORED
    );
    CREATE INDEX ON match_candidates (member_id);
    CREATE INDEX ON match_candidates (target_type, number) INCLUDE (traits);
    CREATE INDEX ON match_candidates (industries, target_type) INCLUDE (number, traits);

    CREATE TABLE match_lists (
      traits integer NOT NULL,
      depth integer NOT NULL,
      seen_through integer NOT NULL,
      target_type text NOT NULL,
      ranks bytea NOT NULL,
      PRIMARY KEY (traits, target_type)
    );

    CREATE TABLE match_marks (
      member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      target_member_id uuid REFERENCES members ON DELETE CASCADE,
      target_project_id uuid REFERENCES projects ON DELETE CASCADE,
      target_id uuid GENERATED ALWAYS AS (coalesce(target_project_id, target_member_id)) STORED,
      connected_at timestamptz,
      dismissed_until timestamptz,
      PRIMARY KEY (member_id, target_id)
    );
    CREATE INDEX ON match_marks (target_member_id);
    CREATE INDEX ON match_marks (target_project_id);
    CREATE INDEX ON match_marks (dismissed_until) WHERE connected_at IS NULL;
  `;
}
