import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { listingRowsSql } from '../projects/listing-sql';
import { isLiveSql } from '../projects/project-sql';
import { eachFittingSql, passedBySql } from './investor-sql';

const newestWhere = (fits: string) =>
  `SELECT p.id, p.published_at FROM ${listingRowsSql} p
   WHERE ${fits} AND ${isLiveSql('p', '$2')} AND p.id NOT IN (${passedBySql('investor.id')})
   ORDER BY p.published_at DESC, p.id DESC LIMIT $3`;

const NEWEST_FITS = `SELECT investor.id, to_json(ARRAY(
    SELECT id FROM (${eachFittingSql('investor.id', 'p', newestWhere)}) fit ORDER BY published_at DESC, id DESC LIMIT $3
  )) AS "projectIds" FROM unnest($1::uuid[]) investor (id)`;

/** For the brief. */
@Injectable()
export class NewFits {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** For each member, the ids of the newest live projects that fit and were not passed on. Blocks are not applied. */
  async of(memberIds: string[], limit: number): Promise<Map<string, string[]>> {
    const rows = await this.database.rows<{ id: string; projectIds: string[] }>(NEWEST_FITS, [
      memberIds,
      this.clock.now(),
      limit,
    ]);
    return new Map(rows.map(({ id, projectIds }) => [id, projectIds]));
  }
}
