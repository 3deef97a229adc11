import { SqlMigration } from '../sql-migration';

/** For the count of members who follow a project's industry and region. */
export class MemberInterests1799401200000 extends SqlMigration {
  protected readonly sql = `CREATE INDEX ON members USING gin (industries, regions) WITH (fastupdate = off);`;
}
