import { SqlMigration } from '../sql-migration';

export class Ads1799200000700 extends SqlMigration {
  protected readonly sql = `
    CREATE TABLE ads (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      position bigint GENERATED ALWAYS AS IDENTITY,
      advertiser text NOT NULL,
      headline text NOT NULL,
      text text NOT NULL,
      url text NOT NULL,
      is_running boolean NOT NULL,
      is_sample boolean NOT NULL
    );
  `;
}
