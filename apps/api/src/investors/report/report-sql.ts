import { SMALLEST_GROUP } from '@investor-network/contract/investors';
import { REPORT_STEPS } from '@investor-network/contract/listing-report';
import { LISTING_DAYS } from '@investor-network/contract/projects';
import { SAVES_SQL } from '../../feed/feed-sql';
import { memberByIdSql, outOfContactSql } from '../../members/member-sql';
import { projectUpdateRowsSql } from '../../posts/post-sql';
import { hasDeckSql, listingRowsSql, periodRowsSql, visitRowsSql } from '../../projects/listing-sql';
import { deckReadersSql, isLiveSql, pageVisitsSql } from '../../projects/project-sql';
import { fitCountSql, fitsMemberSql, fitsSql } from '../investor-sql';
import { namedPeopleSql } from './people';

// `$1` is the owner, `$2` the project's id, `$3` the present time, and `p` the project's row. Subqueries take ids from
// `p`: given the parameters, PostgreSQL would plan the statement anew each time, which costs as much as running it.

const VISITS = `${periodRowsSql} period JOIN ${visitRowsSql} visit ON visit.period_id = period.id WHERE period.project_id = p.id`;

/** Steps that name nobody. Blocks leave them alone: a count that fell with a block would name the blocked member. */
const UNNAMED_ACTS = `
  SELECT viewer_id AS member_id, 'opened' AS step, period.number = p.period_number AS is_current FROM ${VISITS}
  UNION ALL
  SELECT member_id, 'saved', saved_at >= p.published_at FROM ${SAVES_SQL} save WHERE item_id = p.id`;

const NAMED_ACTS = `
  SELECT member_id, 'readDeck', last_read_at >= p.published_at FROM ${deckReadersSql} reader WHERE project_id = p.id AND read_count > 0
  UNION ALL
  SELECT member_id, 'interested', shown_at >= p.published_at FROM project_interests WHERE project_id = p.id AND shown_at IS NOT NULL
  UNION ALL
  SELECT viewer_id, 'contacted', period.number = p.period_number FROM ${VISITS} AND made_contact`;

const forEachStep = (sqlOf: (step: string) => string) => REPORT_STEPS.map(sqlOf).join();

/** For each member, a step is null if never taken, and true if taken in the latest period. */
const STEPS_BY_MEMBER = `
  SELECT member_id, ${forEachStep((step) => `bool_or(is_current) FILTER (WHERE step = '${step}') AS "${step}"`)}
  FROM (${UNNAMED_ACTS} UNION ALL SELECT * FROM (${NAMED_ACTS}) named WHERE member_id NOT IN (${outOfContactSql('p.owner_id')})) acts
  WHERE member_id <> p.owner_id GROUP BY member_id`;

const STEP_COUNTS = `
  SELECT m.role = 'investor' AS "areInvestors",
    json_build_object(${forEachStep((step) => `'${step}', count(*) FILTER (WHERE "${step}")`)}) AS "thisPeriod",
    json_build_object(${forEachStep((step) => `'${step}', count("${step}")`)}) AS "allPeriods"
  FROM (${STEPS_BY_MEMBER}) steps JOIN ${memberByIdSql('member_id')} m ON m.is_visible GROUP BY 1`;

const KEPT_PASSES = 'undone_passes WHERE project_id = p.id AND is_kept';

/** One for each member. A pass that was kept when its member turned to interest stands for any later one. */
const COUNTED_PASSES = `
  SELECT member_id, reason FROM ${KEPT_PASSES}
  UNION ALL
  SELECT member_id, reason FROM project_passes
  WHERE project_id = p.id AND is_counted AND member_id NOT IN (SELECT member_id FROM ${KEPT_PASSES})`;

const PASS_COUNTS = `
  SELECT coalesce(reason, 'other') AS reason, count(*) FROM (${COUNTED_PASSES}) pass
  JOIN ${memberByIdSql('member_id')} m ON m.is_visible GROUP BY 1`;

const DAY = `least(${LISTING_DAYS}, 1 + greatest(0, extract(day FROM least($3, p.expires_at) - p.published_at)))::integer`;

export const REPORT = {
  name: 'listing-report',
  text: `SELECT p.title, p.period_number AS number, p.published_at AS "startedAt", p.expires_at AS "endsAt", ${DAY} AS day,
      ${isLiveSql('p', '$3')} AS "isLive", p.state = 'removed' AS "isRemoved", p.end_reason AS "endReason",
      coalesce(p.one_liner, '') <> '' AS "hasOneLiner", ${hasDeckSql('p.id')} AS "hasDeck", p.minimum_ticket IS NOT NULL AS "hasTicket",
      EXISTS (SELECT FROM ${periodRowsSql} period WHERE project_id = p.id AND number = p.period_number AND purchase_id IS NOT NULL) AS "isPaid",
      ${fitCountSql('p')} AS fit,
      (SELECT json_agg(counts) FROM (${STEP_COUNTS}) counts) AS steps,
      (SELECT json_object_agg(reason, count) FROM (${PASS_COUNTS}) counts HAVING sum(count) >= ${SMALLEST_GROUP}) AS passes,
      (SELECT percentile_disc(0.5) WITHIN GROUP (ORDER BY opened_by_day[${DAY}]) FROM listing_benchmarks other
       WHERE other.industry = p.industry AND other.region = p.region AND other.owner_id <> p.owner_id
       HAVING count(opened_by_day[${DAY}]) >= ${SMALLEST_GROUP}) AS "similarOpened",
      (SELECT max(created_at) FROM ${projectUpdateRowsSql} post WHERE project_id = p.id) AS "updatedAt",
      page.*, people.*
    FROM ${listingRowsSql} p,
      LATERAL (
        SELECT coalesce(sum(visits), 0)::integer AS "allVisits",
          coalesce(sum(visits) FILTER (WHERE period_number = p.period_number), 0)::integer AS "periodVisits"
        FROM ${pageVisitsSql} counted WHERE project_id = p.id
      ) page,
      LATERAL (SELECT count(*) FILTER (WHERE awaits_deck) AS "deckRequests",
         count(*) FILTER (WHERE coalesce(status, 'new') = 'new') AS "newPeople"
       FROM (${namedPeopleSql('p.id', 'p.owner_id')}) named
       LEFT JOIN founder_notes noted ON noted.project_id = p.id AND noted.member_id = named.member_id) people
    WHERE p.id = $2 AND p.owner_id = $1`,
};

export const FORECAST = `
  SELECT ${fitCountSql('p')} AS fit,
    (SELECT count(DISTINCT viewer_id) FROM ${VISITS} AND ${fitsMemberSql('viewer_id', 'p')}) AS opened,
    (SELECT count(*) FROM fit_profiles terms
     WHERE ${fitsSql('terms', 'p')} AND joined_at > p.published_at AND member_id <> p.owner_id) AS "joinedSince"
  FROM ${listingRowsSql} p WHERE p.id = $2 AND p.owner_id = $1`;
