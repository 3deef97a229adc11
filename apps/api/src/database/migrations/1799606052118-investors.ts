import { SqlMigration } from '../sql-migration';

const TERMS = 'industry, region, sectors, countries, stages, currency, cheque_max';
const termsOf = (row: string) => TERMS.replace(/\w+/g, `${row}.$&`);

const narrowedTo = (children: string, parent: string) =>
  `ARRAY(SELECT child FROM fit_parents WHERE child = ANY (${children}) AND parent = ${parent} ORDER BY child)`;

const fitOf = (member: string) =>
  ['role', 'industries', 'regions', 'sectors', 'countries', 'suspended_at', 'deletion_requested_at']
    .map((column) => `${member}.${column}`)
    .join();

export class Investors1799606052118 extends SqlMigration {
  protected readonly sql = `
    CREATE TABLE investor_criteria (
      member_id uuid PRIMARY KEY REFERENCES members ON DELETE CASCADE,
      stages text[] NOT NULL,
      cheque_min bigint,
      cheque_max bigint,
      currency text NOT NULL
    );

    -- Each sector's industry and each country's region. The server fills it from the vocabulary.
    CREATE TABLE fit_parents (child text PRIMARY KEY, parent text NOT NULL);

    -- A row for each industry and region of each visible investor. An empty list or currency narrows nothing.
    CREATE TABLE fit_profiles (
      member_id uuid NOT NULL REFERENCES members ON DELETE CASCADE,
      joined_at timestamptz NOT NULL,
      industry text NOT NULL,
      region text NOT NULL,
      sectors text[] NOT NULL,
      countries text[] NOT NULL,
      stages text[] NOT NULL,
      currency text NOT NULL,
      cheque_max bigint NOT NULL,
      PRIMARY KEY (member_id, industry, region)
    );
    CREATE INDEX ON fit_profiles (industry, region, joined_at, member_id);

    -- How many rows of fit_profiles have the same terms, so that counting does not read every investor.
    -- Equal terms may have several rows: a writer adds one rather than wait for another's lock.
    CREATE TABLE fit_totals (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      investors integer NOT NULL,
      industry text NOT NULL,
      region text NOT NULL,
      sectors text[] NOT NULL,
      countries text[] NOT NULL,
      stages text[] NOT NULL,
      currency text NOT NULL,
      cheque_max bigint NOT NULL
    );
    CREATE INDEX ON fit_totals (${TERMS}) INCLUDE (investors);

    CREATE FUNCTION fit_count() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
      change record;
      total fit_totals;
    BEGIN
      FOR change IN
        SELECT ${TERMS}, count(*) * CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END AS investors
        FROM changed GROUP BY ${TERMS} ORDER BY ${TERMS}
      LOOP
        SELECT * INTO total FROM fit_totals WHERE (${TERMS}) = (${termsOf('change')}) LIMIT 1 FOR UPDATE SKIP LOCKED;
        IF NOT FOUND THEN
          INSERT INTO fit_totals (investors, ${TERMS}) VALUES (change.investors, ${termsOf('change')});
        ELSIF total.investors + change.investors = 0 THEN
          DELETE FROM fit_totals WHERE id = total.id;
        ELSE
          UPDATE fit_totals SET investors = investors + change.investors WHERE id = total.id;
        END IF;
      END LOOP;
      RETURN NULL;
    END $$;
    CREATE TRIGGER count_added AFTER INSERT ON fit_profiles REFERENCING NEW TABLE AS changed
      FOR EACH STATEMENT EXECUTE FUNCTION fit_count();
    CREATE TRIGGER count_removed AFTER DELETE ON fit_profiles REFERENCING OLD TABLE AS changed
      FOR EACH STATEMENT EXECUTE FUNCTION fit_count();

    CREATE FUNCTION fit_refresh(member_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
    BEGIN
      DELETE FROM fit_profiles WHERE member_id = ANY (member_ids);
      INSERT INTO fit_profiles (member_id, joined_at, ${TERMS})
      SELECT m.id, m.created_at, industry, region,
        ${narrowedTo('m.sectors', 'industry')}, ${narrowedTo('m.countries', 'region')},
        ARRAY(SELECT unnest(c.stages) ORDER BY 1),
        CASE WHEN c.cheque_max IS NULL THEN '' ELSE c.currency END, coalesce(c.cheque_max, 0)
      FROM members m LEFT JOIN investor_criteria c ON c.member_id = m.id,
        unnest(m.industries) industry, unnest(m.regions) region
      WHERE m.id = ANY (member_ids) AND m.role = 'investor' AND m.is_onboarded AND m.is_visible
      ON CONFLICT DO NOTHING;
    END $$;

    CREATE FUNCTION fit_follow_members() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      IF TG_OP = 'INSERT' THEN
        PERFORM fit_refresh(array_agg(id)) FROM added WHERE role = 'investor' HAVING count(*) > 0;
      ELSE
        PERFORM fit_refresh(ARRAY[NEW.id]);
      END IF;
      RETURN NULL;
    END $$;
    CREATE TRIGGER fit_added AFTER INSERT ON members REFERENCING NEW TABLE AS added
      FOR EACH STATEMENT EXECUTE FUNCTION fit_follow_members();
    CREATE TRIGGER fit_changed AFTER UPDATE ON members FOR EACH ROW
      WHEN ('investor' IN (OLD.role, NEW.role)
        AND (${fitOf('OLD')}, OLD.display_name IS NULL) IS DISTINCT FROM (${fitOf('NEW')}, NEW.display_name IS NULL))
      EXECUTE FUNCTION fit_follow_members();
    SELECT fit_refresh(array_agg(id)) FROM members WHERE role = 'investor';

    DROP INDEX projects_industry_region_published_at_id_idx;
    CREATE INDEX projects_by_field ON projects (industry, region, published_at, id)
      INCLUDE (sector, country, stage, needs, minimum_ticket, currency, expires_at, owner_id) WHERE state = 'active';

    -- A withdrawn interest keeps its row, emptied, to show that the founder once knew this member's name.
    CREATE TABLE project_interests (
      project_id uuid REFERENCES projects ON DELETE CASCADE,
      member_id uuid REFERENCES members ON DELETE CASCADE,
      shown_at timestamptz,
      amount bigint,
      currency text NOT NULL,
      note text NOT NULL,
      PRIMARY KEY (project_id, member_id)
    );
    CREATE INDEX ON project_interests (member_id);

    CREATE TABLE project_passes (
      project_id uuid REFERENCES projects ON DELETE CASCADE,
      member_id uuid REFERENCES members ON DELETE CASCADE,
      passed_at timestamptz NOT NULL,
      is_counted boolean NOT NULL,
      reason text,
      PRIMARY KEY (project_id, member_id)
    );
    CREATE INDEX ON project_passes (member_id, passed_at, project_id);

    -- No foreign key to projects: a note is its writer's, and stays in their download when the project is deleted.
    CREATE TABLE shortlist_notes (
      member_id uuid REFERENCES members ON DELETE CASCADE,
      project_id uuid,
      status text NOT NULL,
      note text NOT NULL,
      PRIMARY KEY (member_id, project_id)
    );

    CREATE TABLE founder_notes (
      project_id uuid REFERENCES projects ON DELETE CASCADE,
      member_id uuid REFERENCES members ON DELETE CASCADE,
      status text NOT NULL,
      note text NOT NULL,
      PRIMARY KEY (project_id, member_id)
    );
    CREATE INDEX ON founder_notes (member_id);

    -- For a sample of recent periods: the investors who had opened it by the end of each day.
    CREATE TABLE listing_benchmarks (
      project_id uuid PRIMARY KEY REFERENCES projects ON DELETE CASCADE,
      owner_id uuid NOT NULL,
      industry text NOT NULL,
      region text NOT NULL,
      opened_by_day integer[] NOT NULL
    );
    CREATE INDEX ON listing_benchmarks (industry, region);
  `;
}
