import { SqlMigration } from '../sql-migration';

/** The publish offer, which this index served, now counts from `fit_totals`. */
export class UnusedMemberInterests1799611027409 extends SqlMigration {
  protected readonly sql = `DROP INDEX members_industries_regions_idx;`;
}
