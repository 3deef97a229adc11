import { SqlMigration } from '../sql-migration';

/** PL/pgSQL keeps its plans. As an SQL function, this was planned again for every row that a trigger saw. */
export class NameKeysPlan1799633641874 extends SqlMigration {
  protected readonly sql = `
    CREATE OR REPLACE FUNCTION feed_name_keys(terms tsvector) RETURNS text[] IMMUTABLE LANGUAGE plpgsql AS $$
    BEGIN
      RETURN ARRAY(SELECT substr(term, 2) FROM unnest(tsvector_to_array(terms)) term WHERE term LIKE '@%');
    END $$;
  `;
}
