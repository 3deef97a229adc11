import { projectRowsSql } from './project-sql';

// What matches and investors read of listings, as in `JOIN ${listingRowsSql} p`. PostgreSQL plans each as its table.

/** Projects that have been published, in any later state. */
export const listingRowsSql = `(SELECT * FROM ${projectRowsSql} p WHERE state <> 'draft')`;

export const hasDeckSql = (projectId: string) =>
  `EXISTS (SELECT FROM project_decks WHERE project_id = ${projectId})`;

export const periodRowsSql = `(SELECT id, project_id, number, purchase_id, started_at, ends_at FROM listing_periods)`;

/** A row for each member and day of a period on which they opened the listing. Never for its owner. */
export const visitRowsSql = `(SELECT period_id, viewer_id, day, made_contact FROM project_visits)`;
