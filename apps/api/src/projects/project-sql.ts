import { CLOSE_REASONS } from '@investor-network/contract/project-card';
import { uploadPath } from '@investor-network/contract/uploads';

// How other features read projects. Each takes SQL (an alias, a column or a placeholder), never a member's input.

/** `JOIN ${projectRowsSql} p`. It lacks what only the owner may see, and PostgreSQL plans it as the table itself. */
export const projectRowsSql = `(SELECT id, owner_id, state, published_at, expires_at, end_reason, period_number, title,
  one_liner, excerpt, logo_id, industry, sector, region, country, stage, needs, amount_sought, amount_committed,
  minimum_ticket, currency, federate, is_public, created_at FROM projects)`;

export const isLiveSql = (project: string, now: string) =>
  `(${project}.state = 'active' AND ${project}.expires_at > ${now})`;

const titleAndLogo = (project: string) =>
  `'title', ${project}.title, 'logoUrl', '${uploadPath('')}' || ${project}.logo_id`;

/** A live project's `ProjectCard`, as the arguments of `json_build_object`. */
export const cardFieldsSql = (project: string) =>
  `${titleAndLogo(project)}, 'oneLiner', ${project}.one_liner, 'summary', ${project}.excerpt,
   'stage', ${project}.stage, 'needs', ${project}.needs, 'currency', ${project}.currency,
   'amountSought', ${project}.amount_sought, 'amountCommitted', ${project}.amount_committed`;

const endedCard = (project: string) =>
  `${titleAndLogo(project)}, 'closeReason',
   CASE WHEN ${project}.end_reason IN ('${CLOSE_REASONS.join("', '")}') THEN ${project}.end_reason END`;

/** A `ProjectCard` as JSON. Only for a live project. */
export const projectCardSql = (project: string) => `json_build_object(${cardFieldsSql(project)})`;

/** A `ShownCard` as JSON, for a live or ended project. */
export const shownCardSql = (project: string, now: string) =>
  `CASE WHEN ${isLiveSql(project, now)} THEN json_build_object('ended', false, ${cardFieldsSql(project)})
   ELSE json_build_object('ended', true, ${endedCard(project)}) END`;

export const projectExistsSql = (id: string) => `EXISTS (SELECT FROM projects WHERE projects.id = ${id})`;

/** Null if the project is gone or removed. */
export const projectTitleSql = (id: string) =>
  `(SELECT title FROM projects WHERE projects.id = ${id} AND projects.state <> 'removed')`;

/** The `id`, `owner_id` and `created_at` of the projects whose federation switch is on. */
export const federatedProjectsSql = `(SELECT id, owner_id, created_at FROM projects WHERE federate AND state <> 'removed')`;

/** Visits to the public page, as `project_id`, `period_number` and `visits`. */
export const pageVisitsSql = `(SELECT project_id, number AS period_number, page_visits AS visits FROM listing_periods)`;

/**
 * The members who asked for a deck, read it or were decided on. `status` is `asked`, `allowed`, `withdrawn`, or
 * `opened` for one who read a deck that was open to all. Only those with `is_named` chose to be known to the owner.
 */
export const deckReadersSql = `(SELECT project_id, member_id, asked_at, read_count, first_read_at, last_read_at,
  coalesce(decision, CASE WHEN asked_at IS NULL THEN 'opened' ELSE 'asked' END) AS status,
  asked_at IS NOT NULL OR read_count > 0 AS is_named FROM deck_readers)`;
