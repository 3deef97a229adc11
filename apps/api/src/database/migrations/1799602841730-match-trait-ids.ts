import { SqlMigration } from '../sql-migration';

// The vocabularies in the order that the bits had.
const ROLES = 'investor,founder,analyst,entrepreneur';
const REGIONS = 'europe,north-america,latin-america,asia-pacific,middle-east,africa,global';
const INDUSTRIES = [
  'energy,climate,technology,financial-services,healthcare,real-estate,consumer-retail,industrials,transport',
  'agriculture-food,materials-mining,media-telecom,education,travel-hospitality',
].join();

const idsFromBit = (first: number, vocabulary: string) =>
  `(SELECT coalesce(string_agg(id, ',' ORDER BY id COLLATE "C"), '')
    FROM unnest('{${vocabulary}}'::text[]) WITH ORDINALITY listed (id, position)
    WHERE (bits >> (${first} + position - 1)::integer) & 1 = 1)`;

/** Traits become ids in place of bits. Candidates keep their numbers, and lists are ranked again when read. */
export class MatchTraitIds1799602841730 extends SqlMigration {
  protected readonly sql = `
    CREATE FUNCTION match_trait_ids(bits integer) RETURNS text LANGUAGE sql IMMUTABLE AS $$
      SELECT concat_ws('|', ${idsFromBit(15, INDUSTRIES)}, ${idsFromBit(8, REGIONS)},
        ${idsFromBit(0, ROLES)}, ${idsFromBit(4, ROLES)})
    $$;
    ALTER TABLE match_candidates DROP industries, ALTER traits TYPE text COLLATE "C" USING match_trait_ids(traits);
    ALTER TABLE match_candidates
      ADD industries text COLLATE "C" NOT NULL GENERATED ALWAYS AS (split_part(traits, '|', 1)) STORED;
    CREATE INDEX ON match_candidates (target_type, industries) INCLUDE (number, traits);
    DROP FUNCTION match_trait_ids;

    TRUNCATE match_lists;
    ALTER TABLE match_lists ALTER traits TYPE text COLLATE "C";
  `;
}
