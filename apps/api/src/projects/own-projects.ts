import type { Page, PageQuery } from '@investor-network/contract/paging';
import { LISTING_DAYS, type OwnProject, type PeriodFigures } from '@investor-network/contract/projects';
import type { Role } from '@investor-network/contract/vocabulary';
import { Injectable } from '@nestjs/common';
import { Clock, DAY } from '../common/clock';
import { positionOf, toPage } from '../common/paging';
import { Database } from '../database/database';
import { ProjectRecords } from './project-records';
import { stateAt } from './project-state';
import { Project } from './project.entity';

interface Activity {
  id: string;
  paymentPending: boolean;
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
      FROM project_visits JOIN members m ON m.id = viewer_id WHERE period_id = period.id GROUP BY 1) groups)`;

const ACTIVITY = `
  SELECT p.id, visits.*, ${viewersBySql('day')} AS "byDay", ${viewersBySql('m.role')} AS "byRole",
    CASE WHEN period.purchase_id IS NULL THEN 'free' ELSE 'paid' END AS funding,
    EXISTS (SELECT FROM purchases WHERE project_id = p.id AND status = 'pending') AS "paymentPending",
    (SELECT count(*) FROM feed_saves WHERE item_id = p.id AND member_id <> p.owner_id
       AND saved_at BETWEEN p.published_at AND p.expires_at) AS saves
  FROM projects p
  LEFT JOIN listing_periods period ON period.project_id = p.id AND period.number = p.period_number,
  LATERAL (SELECT count(DISTINCT viewer_id) AS viewers, count(DISTINCT viewer_id) FILTER (WHERE made_contact) AS contacts
    FROM project_visits WHERE period_id = period.id) visits
  WHERE p.id = ANY($1)`;

function figuresOf({ publishedAt, expiresAt }: Project, activity: Activity, now: Date): PeriodFigures | null {
  if (!publishedAt || !expiresAt) return null;
  const { id, paymentPending, byDay, byRole, ...totals } = activity;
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

function asOwn(project: Project, activity: Activity | undefined, now: Date): OwnProject {
  const { periodNumber, nextNoticeDays, ...shown } = project;
  const state = stateAt(project, now);
  return {
    ...shown,
    isOwn: true,
    state,
    endReason: state === project.state ? project.endReason : 'ran-out',
    publishedAt: project.publishedAt?.toISOString() ?? null,
    expiresAt: project.expiresAt?.toISOString() ?? null,
    createdAt: project.createdAt.toISOString(),
    updatedAt: project.updatedAt.toISOString(),
    paymentPending: activity?.paymentPending ?? false,
    figures: activity ? figuresOf(project, activity, now) : null,
  };
}

/** Projects as their owner sees them, with what the latest period brought. */
@Injectable()
export class OwnProjects {
  constructor(
    private readonly database: Database,
    private readonly records: ProjectRecords,
    private readonly clock: Clock,
  ) {}

  async get(ownerId: string, id: string): Promise<OwnProject> {
    const project = await this.records.own(ownerId, id);
    return (await this.presenterOf([project]))(project);
  }

  async list(ownerId: string, { cursor, limit }: PageQuery): Promise<Page<OwnProject>> {
    const before = positionOf(cursor);
    // In plain SQL, because making entities of a page costs more than reading it.
    const { columns } = this.database.manager.dataSource.getMetadata(Project);
    const text = `SELECT ${columns.map((column) => `${column.databaseName} AS "${column.propertyName}"`).join()}
      FROM projects WHERE owner_id = $1 AND (created_at, id) < ($2, $3) ORDER BY created_at DESC, id DESC LIMIT $4`;
    const projects = await this.database.rows<Project>({ name: 'own-projects', text }, [
      ownerId,
      before.at,
      before.id,
      limit + 1,
    ]);
    return toPage(
      projects,
      limit,
      ({ createdAt, id }) => ({ at: createdAt, id }),
      await this.presenterOf(projects),
    );
  }

  async all(ownerId: string): Promise<OwnProject[]> {
    const projects = await this.database.manager.findBy(Project, { ownerId });
    return projects.map(await this.presenterOf(projects));
  }

  private async presenterOf(projects: Project[]): Promise<(project: Project) => OwnProject> {
    const rows = await this.database.rows<Activity>({ name: 'project-activity', text: ACTIVITY }, [
      projects.map(({ id }) => id),
    ]);
    const activity = new Map(rows.map((row) => [row.id, row]));
    return (project) => asOwn(project, activity.get(project.id), this.clock.now());
  }
}
