import type { Criteria, Fit, FitPart } from '@investor-network/contract/investors';
import { COUNTRIES, industryOf, regionOf, SECTORS } from '@investor-network/contract/vocabulary';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { MembersService } from '../members/members.service';
import { listingRowsSql } from '../projects/listing-sql';
import { isLiveSql } from '../projects/project-sql';
import { narrowingsSql, sameFieldSql } from './investor-sql';

type Narrowings = Record<keyof ReturnType<typeof narrowingsSql>, boolean | null>;

const FIT = {
  name: 'fit-of-project',
  text: `SELECT ${Object.entries(narrowingsSql('terms', 'p'))
    .map(([part, sql]) => `${sql} AS ${part}`)
    .join()}
    FROM ${listingRowsSql} p JOIN fit_profiles terms ON terms.member_id = $1 AND ${sameFieldSql('terms', 'p')}
    WHERE p.id = $2 AND ${isLiveSql('p', '$3')}`,
};

/** An investor's stages and cheque, and how a project measures up. Triggers keep `fit_profiles` and its totals. */
@Injectable()
export class Fits implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly members: MembersService,
    private readonly clock: Clock,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.database.rows(
      'INSERT INTO fit_parents SELECT * FROM unnest($1::text[], $2::text[]) ON CONFLICT DO NOTHING',
      [
        [...SECTORS, ...COUNTRIES],
        [...SECTORS.map(industryOf), ...COUNTRIES.map(regionOf)],
      ],
    );
  }

  async criteriaOf(memberId: string): Promise<Criteria | null> {
    const found = await this.database.first<Criteria>(
      `SELECT stages, cheque_min AS "chequeMin", cheque_max AS "chequeMax", currency
       FROM investor_criteria WHERE member_id = $1`,
      [memberId],
    );
    return found ?? null;
  }

  saveCriteria(memberId: string, criteria: Criteria): Promise<Criteria> {
    const { stages, chequeMin, chequeMax, currency } = criteria;
    return this.database.transaction(async () => {
      // A change to the profile rewrites the same rows, under this lock.
      await this.members.get(memberId, { lock: true });
      await this.database.rows(
        `INSERT INTO investor_criteria VALUES ($1, $2, $3, $4, $5) ON CONFLICT (member_id)
         DO UPDATE SET stages = $2, cheque_min = $3, cheque_max = $4, currency = $5`,
        [memberId, stages, chequeMin, chequeMax, currency],
      );
      await this.database.rows('SELECT fit_refresh($1)', [[memberId]]);
      return criteria;
    });
  }

  async fitOf(memberId: string, projectId: string): Promise<Fit | null> {
    const found = await this.database.first<Narrowings>(FIT, [memberId, projectId, this.clock.now()]);
    if (!found) return null;
    const { sector, country, stage, cheque } = found;
    const parts: [FitPart, boolean | null][] = [
      sector === null ? ['industry', true] : ['sector', sector],
      country === null ? ['region', true] : ['country', country],
      ['stage', stage],
      ['cheque', cheque],
    ];
    const thatAre = (wanted: boolean) => parts.filter(([, isMet]) => isMet === wanted).map(([part]) => part);
    return { met: thatAre(true), missed: thatAre(false) };
  }
}
