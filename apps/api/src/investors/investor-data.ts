import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database } from '../database/database';
import { AccountData } from '../members/account-data';
import { listingRowsSql } from '../projects/listing-sql';
import { Fits } from './fits';
import { namedPeopleSql } from './report/people';

/** What a member wrote, and never what others wrote about them. Foreign keys erase it with the account. */
const PARTS = {
  interests: `SELECT project_id AS "projectId", shown_at IS NULL AS "isWithdrawn", shown_at AS "shownAt", amount, currency, note
    FROM project_interests WHERE member_id = $1`,
  passes: `SELECT project_id AS "projectId", passed_at AS "passedAt", reason FROM project_passes WHERE member_id = $1`,
  undonePasses: `SELECT project_id AS "projectId", undone_at AS "undoneAt", reason, is_kept AS "staysInTotals"
    FROM undone_passes WHERE member_id = $1`,
  shortlist: `SELECT project_id AS "projectId", status, note FROM shortlist_notes WHERE member_id = $1`,
  // The member is left out of a note once the founder may no longer see them.
  notesOnPeople: `SELECT p.id AS "projectId", status, note,
      (SELECT member_id FROM (${namedPeopleSql('p.id', '$1')}) named WHERE member_id = noted.member_id) AS "memberId"
    FROM ${listingRowsSql} p JOIN founder_notes noted ON noted.project_id = p.id WHERE p.owner_id = $1`,
};

@Injectable()
export class InvestorData implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly accountData: AccountData,
    private readonly fits: Fits,
  ) {}

  onModuleInit(): void {
    this.accountData.register({
      name: 'investorCriteria',
      download: (memberId) => this.fits.criteriaOf(memberId),
    });
    for (const [name, sql] of Object.entries(PARTS))
      this.accountData.register({ name, download: (memberId) => this.database.rows(sql, [memberId]) });
  }
}
