import type { PeriodFigures } from '@investor-network/contract/listing-figures';
import { LISTING_DAYS } from '@investor-network/contract/projects';
import type { Role } from '@investor-network/contract/vocabulary';
import { Injectable } from '@nestjs/common';
import { Clock, DAY } from '../common/clock';
import { Database } from '../database/database';
import { SAVES_SQL } from '../feed/feed-sql';
import { memberRowsSql } from '../members/member-sql';
import type { Project } from './project.entity';

interface Activity {
  id: string;
  funding: PeriodFigures['funding'];
  viewers: number;
  contacts: number;
  saves: number;
  byDay: Record<number, number> | null;
  byRole: Partial<Record<Role, number>> | null;
}

const viewersBySql = (group: string) =>
  `(SELECT json_object_agg(name, viewers) FROM (
      SELECT ${group} AS name, count(DISTINCT viewer_id) AS viewers
      FROM project_visits JOIN ${memberRowsSql} m ON m.id = viewer_id WHERE period_id = period.id GROUP BY 1) groups)`;

const ACTIVITY = `
  SELECT p.id, visits.*, ${viewersBySql('day')} AS "byDay", ${viewersBySql('m.role')} AS "byRole",
    CASE WHEN period.purchase_id IS NULL THEN 'free' ELSE 'paid' END AS funding,
    (SELECT count(*) FROM ${SAVES_SQL} saves WHERE item_id = p.id AND member_id <> p.owner_id
       AND saved_at BETWEEN p.published_at AND p.expires_at) AS saves
  FROM projects p
  LEFT JOIN listing_periods period ON period.project_id = p.id AND period.number = p.period_number,
  LATERAL (SELECT count(DISTINCT viewer_id) AS viewers, count(DISTINCT viewer_id) FILTER (WHERE made_contact) AS contacts
    FROM project_visits WHERE period_id = period.id) visits
  WHERE p.id = ANY($1)`;

function figuresOf({ publishedAt, expiresAt }: Project, activity: Activity, now: Date): PeriodFigures | null {
  if (!publishedAt || !expiresAt) return null;
  const { id, byDay, byRole, ...totals } = activity;
  const elapsed = Math.min(now.getTime(), expiresAt.getTime()) - publishedAt.getTime();
  const days = Math.min(Math.floor(Math.max(elapsed, 0) / DAY) + 1, LISTING_DAYS);
  return {
    ...totals,
    startedAt: publishedAt.toISOString(),
    endsAt: expiresAt.toISOString(),
    viewersByDay: Array.from({ length: days }, (_, day) => byDay?.[day] ?? 0),
    viewersByRole: { investor: 0, founder: 0, analyst: 0, entrepreneur: 0, ...byRole },
  };
}

/** Counts who opens and contacts a listing, and gives each period's totals. */
@Injectable()
export class ListingFigures {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** The latest period's figures, by project. A draft has none. */
  async of(projects: Project[]): Promise<Map<string, PeriodFigures | null>> {
    const rows = await this.database.rows<Activity>({ name: 'project-activity', text: ACTIVITY }, [
      projects.map(({ id }) => id),
    ]);
    const activityById = new Map(rows.map((row) => [row.id, row]));
    return new Map(
      projects.map((project) => {
        const activity = activityById.get(project.id);
        return [project.id, activity ? figuresOf(project, activity, this.clock.now()) : null];
      }),
    );
  }

  async countVisit(viewerId: string, id: string, madeContact: boolean): Promise<void> {
    await this.database.rows(
      `INSERT INTO project_visits (period_id, viewer_id, day, made_contact)
       SELECT period.id, m.id, extract(day FROM $3::timestamptz - period.started_at), $4
       FROM listing_periods period, ${memberRowsSql} m
       WHERE period.project_id = $2 AND period.end_reason IS NULL AND m.id = $1 AND m.is_onboarded
       ON CONFLICT (period_id, viewer_id, day) DO UPDATE SET made_contact = true WHERE excluded.made_contact`,
      [viewerId, id, this.clock.now(), madeContact],
    );
  }
}
