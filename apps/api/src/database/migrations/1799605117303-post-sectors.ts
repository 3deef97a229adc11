import { SqlMigration } from '../sql-migration';

export class PostSectors1799605117303 extends SqlMigration {
  protected readonly sql = `
    ALTER TABLE posts ADD COLUMN sectors text[] NOT NULL DEFAULT '{}', ADD COLUMN countries text[] NOT NULL DEFAULT '{}';
  `;
}
