import { SqlMigration } from '../sql-migration';

export class Profiles1799603841207 extends SqlMigration {
  protected readonly sql = `
    ALTER TABLE members
      ADD sectors text[] NOT NULL DEFAULT '{}',
      ADD countries text[] NOT NULL DEFAULT '{}',
      ADD firm text,
      ADD about text,
      ADD links text[] NOT NULL DEFAULT '{}',
      ADD time_zone text;
  `;
}
