import { SMALLEST_GROUP } from '@investor-network/contract/investors';

// The rule of fit, and what other features read of it. Each takes SQL (an alias, a column or a placeholder), never
// a member's input. `terms` is a row of `fit_profiles` or `fit_totals`, and `project` a row of `projects`.

const amongSql = (value: string, list: string) =>
  `CASE WHEN cardinality(${list}) > 0 THEN ${value} = ANY (${list}) END`;

/** The parts that narrow an industry and region. Each is true or false, or null where either side left it out. */
export const narrowingsSql = (terms: string, project: string) => ({
  stage: amongSql(`${project}.stage`, `${terms}.stages`),
  sector: amongSql(`${project}.sector`, `${terms}.sectors`),
  country: amongSql(`${project}.country`, `${terms}.countries`),
  cheque: `CASE WHEN ${terms}.currency = ${project}.currency THEN ${project}.minimum_ticket <= ${terms}.cheque_max END`,
});

export const sameFieldSql = (terms: string, project: string) =>
  `${terms}.industry = ${project}.industry AND ${terms}.region = ${project}.region`;

export const fitsSql = (terms: string, project: string) =>
  [
    sameFieldSql(terms, project),
    ...Object.values(narrowingsSql(terms, project)).map((part) => `(${part}) IS NOT FALSE`),
  ].join(' AND ');

export const fitsMemberSql = (memberId: string, project: string) =>
  `EXISTS (SELECT FROM fit_profiles terms WHERE terms.member_id = ${memberId} AND ${fitsSql('terms', project)})`;

/**
 * The rows of `select` for others' projects that fit a member. It runs once for each of the member's industries and
 * regions, so that an index can give its order, and gets the condition that it must add.
 */
export const eachFittingSql = (memberId: string, project: string, select: (condition: string) => string) =>
  `SELECT fitting.* FROM fit_profiles terms,
     LATERAL (${select(`${fitsSql('terms', project)} AND ${project}.owner_id <> ${memberId}`)}) fitting
   WHERE terms.member_id = ${memberId}`;

/**
 * How many investors other than its owner a project fits, or null for a small group.
 * Blocks do not lower it, or a founder could learn an investor's terms by blocking them.
 */
export const fitCountSql = (project: string) =>
  `(SELECT fit FROM (
      SELECT sum(investors) - ${fitsMemberSql(`${project}.owner_id`, project)}::integer AS fit
      FROM fit_totals total WHERE ${fitsSql('total', project)}
    ) counted WHERE fit >= ${SMALLEST_GROUP})`;

/** The ids of the projects that a member has passed on. */
export const passedBySql = (memberId: string) =>
  `SELECT project_id FROM project_passes WHERE member_id = ${memberId}`;
