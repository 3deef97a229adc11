import type { Page } from '@investor-network/contract/paging';
import {
  CLOSE_REASONS,
  type BrowseQuery,
  type EndReason,
  type ListedProject,
  type ProjectContact,
  type VisitedProject,
} from '@investor-network/contract/projects';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { conflict, notFound } from '../common/errors';
import { positionOf, toPage } from '../common/paging';
import { Database } from '../database/database';
import { plainWords } from '../feed/search-terms';
import { hiddenFromSql, memberSummarySql } from '../members/member-sql';
import { stateAt } from './project-state';
import { EXCERPT_LENGTH, excerptOf, matchesWordSql } from './project-text';

type Row = Omit<ListedProject, 'publishedAt' | 'expiresAt'> & { publishedAt: Date; expiresAt: Date };

/** A search first tries this many of the newest projects, among which a common word fills a page. */
const NEWEST = 1000;

/** The viewer is `$1`. */
const COLUMNS = `p.id, p.owner_id AS "ownerId", p.title, p.industry, p.region, p.stage, p.needs, p.currency, p.state,
  p.amount_sought AS "amountSought", p.published_at AS "publishedAt", p.expires_at AS "expiresAt",
  EXISTS (SELECT FROM feed_saves WHERE member_id = $1 AND item_id = p.id) AS saved,
  (SELECT ${memberSummarySql('m')} FROM members m WHERE m.id = p.owner_id) AS owner`;

const OWNER_IS_SHOWN = `p.owner_id NOT IN (${hiddenFromSql('$1')})`;

const AMONG_NEWEST = `p.published_at >= (SELECT min(published_at) FROM (
  SELECT published_at FROM projects WHERE state = 'active' AND (published_at, id) < ($3, $4)
  ORDER BY published_at DESC LIMIT ${NEWEST}) newest)`;

/** The page is chosen first, so that passing over projects reads only an index. */
const pageSql = (conditions: string[], time = 'p.published_at') =>
  `SELECT ${COLUMNS}, left(p.summary, ${EXCERPT_LENGTH + 1}) AS summary FROM (
     SELECT p.id FROM projects p WHERE ${OWNER_IS_SHOWN} AND ${conditions.join(' AND ')}
     ORDER BY ${time} DESC, p.id DESC LIMIT $5
   ) page JOIN projects p USING (id) ORDER BY p.published_at DESC, p.id DESC`;

const asListed = (row: Row): ListedProject => ({
  ...row,
  publishedAt: row.publishedAt.toISOString(),
  expiresAt: row.expiresAt.toISOString(),
});

/** Projects as other members see them. */
@Injectable()
export class ProjectBrowsing {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async list(viewerId: string, query: BrowseQuery): Promise<Page<ListedProject>> {
    const before = positionOf(query.cursor);
    const values: unknown[] = [viewerId, this.clock.now(), before.at, before.id, query.limit + 1];
    const bind = (value: unknown) => `$${values.push(value)}`;
    const conditions = [`p.state = 'active' AND p.expires_at > $2 AND (p.published_at, p.id) < ($3, $4)`];
    for (const facet of ['industry', 'region', 'stage'] as const) {
      // A list of one becomes `=`, which, unlike `= ANY`, lets an index give the order.
      if (query[facet].length > 0) conditions.push(`p.${facet} IN (${query[facet].map(bind).join()})`);
    }
    if (query.need.length > 0) conditions.push(`p.needs && ${bind(query.need)}`);
    if (query.ownerId) conditions.push(`p.owner_id = ${bind(query.ownerId)}`);
    for (const word of query.q ? plainWords(query.q).trim().split(' ') : [])
      conditions.push(word ? matchesWordSql(bind(word)) : 'false');

    let rows = await this.database.rows<Row>(
      pageSql(query.q ? [...conditions, AMONG_NEWEST] : conditions),
      values,
    );
    // PostgreSQL takes every prefix for a common one. An order that no index gives makes it use the word index.
    if (query.q && rows.length <= query.limit)
      rows = await this.database.rows<Row>(pageSql(conditions, `p.published_at + interval '0'`), values);
    return toPage(
      rows,
      query.limit,
      ({ publishedAt, id }) => ({ at: publishedAt, id }),
      (row) => asListed({ ...row, summary: excerptOf(row.summary) }),
    );
  }

  /** Live or ended. Drafts, removed projects and those of hidden or blocked members are not found. */
  async find(viewerId: string, id: string): Promise<VisitedProject> {
    const found = await this.database.first<Row & { endReason: EndReason | null }>(
      `SELECT ${COLUMNS}, p.summary, p.end_reason AS "endReason"
       FROM projects p
       WHERE p.id = $2 AND p.state IN ('active', 'expired') AND ${OWNER_IS_SHOWN}`,
      [viewerId, id],
    );
    if (!found) throw notFound('project');
    const { endReason, ...row } = found;
    return {
      ...asListed(row),
      isOwn: false,
      state: stateAt(row, this.clock.now()),
      closeReason: CLOSE_REASONS.find((reason) => reason === endReason) ?? null,
    };
  }

  async view(viewerId: string, id: string): Promise<VisitedProject> {
    const project = await this.find(viewerId, id);
    if (project.state === 'active') await this.countVisit(viewerId, id, false);
    return project;
  }

  async contact(viewerId: string, id: string): Promise<ProjectContact> {
    const { ownerId, state } = await this.find(viewerId, id);
    if (ownerId === viewerId) throw conflict('This is your own project', 'own_project');
    if (state !== 'active') throw conflict('This listing has ended', 'not_live');
    await this.countVisit(viewerId, id, true);
    return { ownerId };
  }

  private async countVisit(viewerId: string, id: string, madeContact: boolean): Promise<void> {
    await this.database.rows(
      `INSERT INTO project_visits (period_id, viewer_id, day, made_contact)
       SELECT period.id, m.id, extract(day FROM $3::timestamptz - period.started_at), $4
       FROM listing_periods period, members m
       WHERE period.project_id = $2 AND period.end_reason IS NULL AND m.id = $1 AND m.is_onboarded
       ON CONFLICT (period_id, viewer_id, day) DO UPDATE SET made_contact = true WHERE excluded.made_contact`,
      [viewerId, id, this.clock.now(), madeContact],
    );
  }
}
