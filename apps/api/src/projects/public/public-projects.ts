import { idSchema } from '@investor-network/contract/fields';
import type { MemberSummary } from '@investor-network/contract/members';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock';
import { Database } from '../../database/database';
import { memberRowsSql, memberSummarySql } from '../../members/member-sql';
import { ProjectRecords } from '../project-records';
import { stateAt } from '../project-state';
import type { Project } from '../project.entity';
import { hasPublicPage } from './public-url';

export type PublicProject = Project & { owner: MemberSummary; expiresAt: Date; isLive: boolean };

// A busy link would otherwise queue for the disk at every visit. A crash may lose the last second's count.
const COUNT_VISIT = {
  name: 'count-page-visit',
  text: `UPDATE listing_periods SET page_visits = page_visits + 1 WHERE project_id = $1 AND number = $2
         RETURNING set_config('synchronous_commit', 'off', true)`,
};

/** The projects that anyone may read. */
@Injectable()
export class PublicProjects {
  constructor(
    private readonly database: Database,
    private readonly records: ProjectRecords,
    private readonly clock: Clock,
  ) {}

  /** Nothing for a page that is off, a removed project, or an owner who is suspended or leaving. */
  async find(id: string): Promise<PublicProject | undefined> {
    if (!idSchema.safeParse(id).success) return undefined;
    const text = `SELECT ${this.records.columnsSql('p')}, ${memberSummarySql('m')} AS owner
      FROM projects p JOIN ${memberRowsSql} m ON m.id = p.owner_id WHERE p.id = $1 AND m.is_visible`;
    const row = await this.database.first<PublicProject>({ name: 'public-project', text }, [id]);
    return row && hasPublicPage(row)
      ? { ...row, isLive: stateAt(row, this.clock.now()) === 'active' }
      : undefined;
  }

  /** Only a number is kept, for each listing period. */
  async countVisit({ id, periodNumber }: PublicProject): Promise<void> {
    await this.database.rows(COUNT_VISIT, [id, periodNumber]);
  }
}
