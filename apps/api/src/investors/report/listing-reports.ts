import { PASS_REASONS, type PassReason } from '@investor-network/contract/investors';
import {
  REPORT_STEPS,
  type Forecast,
  type ListingReport,
  type Tally,
} from '@investor-network/contract/listing-report';
import { PAGE_SIZE } from '@investor-network/contract/paging';
import { Injectable } from '@nestjs/common';
import { Clock, DAY } from '../../common/clock';
import { notFound } from '../../common/errors';
import { Database } from '../../database/database';
import { nextStepFor, type Situation } from './next-step';
import { People } from './people';
import { FORECAST, REPORT } from './report-sql';

type Span = 'thisPeriod' | 'allPeriods';

interface Row
  extends
    Omit<Situation, 'savers' | 'hasRecentUpdate' | 'passes'>,
    Pick<ListingReport, 'title' | 'fit' | 'similarOpened'> {
  number: number;
  day: number;
  isPaid: boolean;
  startedAt: Date;
  endsAt: Date;
  steps: ({ areInvestors: boolean } & Record<Span, Tally['investors']>)[] | null;
  passes: Partial<Record<PassReason, number>> | null;
  periodVisits: number;
  allVisits: number;
  updatedAt: Date | null;
}

const UPDATE_EVERY = 7 * DAY;
/** From this share of fitting investors on, the founder is told that another period will add little. */
const NEARLY_ALL = 0.8;

const zeroFor = <Key extends string>(keys: readonly Key[]) =>
  Object.fromEntries(keys.map((key) => [key, 0])) as Record<Key, number>;

function tallyOf({ steps }: Row, span: Span, publicVisits: number): Tally {
  const of = (areInvestors: boolean) =>
    steps?.find((group) => group.areInvestors === areInvestors)?.[span] ?? zeroFor(REPORT_STEPS);
  return { investors: of(true), others: of(false), publicVisits };
}

/** What a listing has brought its owner, counted afresh at each read. */
@Injectable()
export class ListingReports {
  constructor(
    private readonly database: Database,
    private readonly people: People,
    private readonly clock: Clock,
  ) {}

  async report(ownerId: string, projectId: string): Promise<ListingReport> {
    const row = await this.database.first<Row>(REPORT, [ownerId, projectId, this.clock.now()]);
    if (!row) throw notFound('listing');
    const { title, fit, similarOpened, number, day, isLive, updatedAt } = row;
    const people = await this.people.page(ownerId, projectId, { limit: PAGE_SIZE.usual, cursor: undefined });
    const allPeriods = tallyOf(row, 'allPeriods', row.allVisits);
    const passes = row.passes && { ...zeroFor(PASS_REASONS), ...row.passes };
    return {
      title,
      period: {
        number,
        day,
        isLive,
        funding: row.isPaid ? 'paid' : 'free',
        startedAt: row.startedAt.toISOString(),
        endsAt: row.endsAt.toISOString(),
      },
      fit,
      thisPeriod: tallyOf(row, 'thisPeriod', row.periodVisits),
      allPeriods,
      similarOpened,
      people: people.items,
      peopleCursor: people.nextCursor,
      passes,
      nextStep: nextStepFor({
        ...row,
        passes,
        savers: allPeriods.investors.saved + allPeriods.others.saved,
        hasRecentUpdate: updatedAt !== null && updatedAt > this.clock.fromNow(-UPDATE_EVERY),
      }),
    };
  }

  async forecast(ownerId: string, projectId: string): Promise<Forecast> {
    const row = await this.database.first<{ fit: number | null; opened: number; joinedSince: number }>(
      FORECAST,
      [ownerId, projectId],
    );
    if (!row) throw notFound('listing');
    const { fit, opened, joinedSince } = row;
    if (fit === null) return { audience: null };
    return {
      audience: { fit, notOpened: fit - opened, joinedSince, nearlyAllHaveSeen: opened >= NEARLY_ALL * fit },
    };
  }
}
