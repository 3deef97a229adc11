import { SqlMigration } from '../sql-migration';

export class MemberSearch1799400650000 extends SqlMigration {
  // Accents are dropped. Punctuation divides words, or "J.Smith" would be read as one host name.
  protected readonly sql = String.raw`
    ALTER TABLE members ADD name_words tsvector GENERATED ALWAYS AS (strip(to_tsvector('simple', regexp_replace(
      regexp_replace(normalize(display_name, NFKD), '[\u0300-\u036f]', '', 'g'), '[[:punct:]\u2010-\u2027]', ' ', 'g'
    )))) STORED;
    CREATE INDEX ON members USING gin (name_words) WITH (fastupdate = off);
  `;
}
