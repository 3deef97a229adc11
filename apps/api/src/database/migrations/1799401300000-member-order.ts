import { SqlMigration } from '../sql-migration';

/** For a short search of names, which tries the newest members first. */
export class MemberOrder1799401300000 extends SqlMigration {
  protected readonly sql = `CREATE INDEX ON members (created_at, id);`;
}
