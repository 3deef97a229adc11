import type { PeriodFigures } from '@investor-network/contract/listing-figures';
import { LISTING_DAYS } from '@investor-network/contract/projects';
import type { Role } from '@investor-network/contract/vocabulary';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { SUBJECT_MENTIONED } from '../chat/chat-events';
import { Clock, DAY } from '../common/clock';
import { Jobs } from '../common/jobs/jobs';
import { Database } from '../database/database';
import { SAVES_SQL } from '../feed/feed-sql';
import { memberByIdSql, memberRowsSql, outOfContactSql } from '../members/member-sql';
import type { Project } from './project.entity';

interface Activity {
  id: string;
  funding: PeriodFigures['funding'];
  viewers: number;
  contacts: number;
  saves: number;
  allPeriods: PeriodFigures['allPeriods'] | null;
  byDay: Record<number, number> | null;
  byRole: Partial<Record<Role, number>> | null;
}

const VISITS = `project_visits JOIN ${memberByIdSql('viewer_id')} m ON m.is_visible`;
/** A block ends a contact. It leaves the viewers alone, since a count that fell with it would name one. */
const VISITORS = `count(DISTINCT viewer_id) AS viewers,
  count(DISTINCT viewer_id) FILTER (WHERE made_contact AND viewer_id NOT IN (${outOfContactSql('p.owner_id')})) AS contacts`;
const SAVES = `SELECT count(*) FROM ${SAVES_SQL} saves JOIN ${memberByIdSql('member_id')} m ON m.is_visible
  WHERE item_id = p.id AND member_id <> p.owner_id`;

const viewersBySql = (group: string) =>
  `(SELECT json_object_agg(name, viewers) FROM (
      SELECT ${group} AS name, count(DISTINCT viewer_id) AS viewers FROM ${VISITS} WHERE period_id = period.id GROUP BY 1) groups)`;

const ALL_PERIODS = `(SELECT to_json(totals) FROM (
  SELECT ${VISITORS}, (${SAVES}) AS saves FROM ${VISITS}
  WHERE period_id IN (SELECT id FROM listing_periods WHERE project_id = p.id)) totals)`;

const ACTIVITY = `
  SELECT p.id, visits.*, ${viewersBySql('day')} AS "byDay", ${viewersBySql('m.role')} AS "byRole",
    CASE WHEN period.purchase_id IS NULL THEN 'free' ELSE 'paid' END AS funding,
    (${SAVES} AND saved_at >= p.published_at) AS saves,
    CASE WHEN p.period_number > 1 THEN ${ALL_PERIODS} END AS "allPeriods"
  FROM projects p
  LEFT JOIN listing_periods period ON period.project_id = p.id AND period.number = p.period_number,
  LATERAL (SELECT ${VISITORS} FROM ${VISITS} WHERE period_id = period.id) visits
  WHERE p.id = ANY($1)`;

function figuresOf({ publishedAt, expiresAt }: Project, activity: Activity, now: Date): PeriodFigures | null {
  if (!publishedAt || !expiresAt) return null;
  const { id, byDay, byRole, allPeriods, ...totals } = activity;
  const elapsed = Math.min(now.getTime(), expiresAt.getTime()) - publishedAt.getTime();
  const days = Math.min(Math.floor(Math.max(elapsed, 0) / DAY) + 1, LISTING_DAYS);
  return {
    ...totals,
    ...(allPeriods && { allPeriods }),
    startedAt: publishedAt.toISOString(),
    endsAt: expiresAt.toISOString(),
    viewersByDay: Array.from({ length: days }, (_, day) => byDay?.[day] ?? 0),
    viewersByRole: { investor: 0, founder: 0, analyst: 0, entrepreneur: 0, ...byRole },
  };
}

/** Counts who opens and contacts a listing, and gives each period's totals. */
@Injectable()
export class ListingFigures implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.subscribe(SUBJECT_MENTIONED, 'listing-figures', async ({ kind, id, senderId, recipientId }) => {
      if (kind === 'project') await this.countVisit(senderId, id, recipientId);
    });
  }

  /** The latest period's figures, by project. A draft has none. */
  async of(projects: Project[]): Promise<Map<string, PeriodFigures | null>> {
    const ids = projects.filter(({ publishedAt }) => publishedAt).map(({ id }) => id);
    if (ids.length === 0) return new Map();
    const rows = await this.database.rows<Activity>({ name: 'project-activity', text: ACTIVITY }, [ids]);
    const activityById = new Map(rows.map((row) => [row.id, row]));
    return new Map(
      projects.map((project) => {
        const activity = activityById.get(project.id);
        return [project.id, activity ? figuresOf(project, activity, this.clock.now()) : null];
      }),
    );
  }

  /** With `wroteTo`, the visitor sent a message about the listing, which counts only if it went to the owner. */
  async countVisit(viewerId: string, id: string, wroteTo?: string): Promise<void> {
    await this.database.rows(
      `INSERT INTO project_visits (period_id, viewer_id, day, made_contact)
       SELECT period.id, m.id, extract(day FROM $3::timestamptz - period.started_at), $4::uuid IS NOT NULL
       FROM listing_periods period, ${memberRowsSql} m
       WHERE period.project_id = $2 AND period.end_reason IS NULL AND period.ends_at > $3
         AND period.member_id = coalesce($4, period.member_id) AND m.id = $1 AND m.is_onboarded
       ON CONFLICT (period_id, viewer_id, day) DO UPDATE SET made_contact = true WHERE excluded.made_contact`,
      [viewerId, id, this.clock.now(), wroteTo],
    );
  }
}
