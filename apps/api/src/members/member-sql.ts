import { uploadPath } from '@investor-network/contract/uploads';

/**
 * What other features may read of members: `JOIN ${memberRowsSql} m`. It lacks the address and the password's hash,
 * and PostgreSQL plans it as the table itself.
 */
export const memberRowsSql = `(SELECT id, display_name, role, industries, regions, goals, avatar_id, fedi_handle,
  matrix_user_id, is_moderator, is_sample, free_slot_used, premium_until, suspended_at, deletion_requested_at,
  created_at, is_onboarded, is_visible, sectors, countries, firm, about, links, time_zone, email_confirmed_at FROM members)`;

// Each takes SQL (an alias, a column or a placeholder), never a member's input.

/** `JOIN ${memberByIdSql('…')} m ON …` looks each one up. For a few hundred, PostgreSQL may otherwise read them all. */
export const memberByIdSql = (id: string) =>
  `LATERAL (SELECT * FROM ${memberRowsSql} m WHERE m.id = ${id} LIMIT 1)`;

/** A `MemberSummary` as JSON, from a row of `members`. */
export const memberSummarySql = (member: string) =>
  `json_build_object('id', ${member}.id, 'displayName', ${member}.display_name, 'role', ${member}.role,
    'avatarUrl', '${uploadPath('')}' || ${member}.avatar_id, 'isSample', ${member}.is_sample)`;

/** Whether either of two members has blocked the other. */
export const blockedEitherWaySql = (oneId: string, otherId: string) =>
  `EXISTS (SELECT FROM blocks WHERE (blocker_id, blocked_id) IN ((${oneId}, ${otherId}), (${otherId}, ${oneId})))`;

/** Whether a row of `members` and the viewer may deal with each other: chat, call, match or notify. */
export const visibleToSql = (member: string, viewerId: string) =>
  `(${member}.is_visible AND NOT ${blockedEitherWaySql(`${member}.id`, viewerId)})`;

/** A row of `blocks` that hides its blocker. One against a moderator ends contact, but hides nothing from review. */
const HIDES_BLOCKER = 'NOT (SELECT is_moderator FROM members WHERE id = blocked_id)';

/** Whether the viewer may read a row of `members`, and so what that member published. */
export const readableBySql = (member: string, viewerId: string) =>
  `(${member}.is_visible AND NOT EXISTS (SELECT FROM blocks
    WHERE (blocker_id, blocked_id) IN ((${member}.id, ${viewerId}), (${viewerId}, ${member}.id))
      AND (blocker_id = ${viewerId} OR ${HIDES_BLOCKER})))`;

/** The ids of the members whom nobody may read. */
export const INVISIBLE_SQL = 'SELECT id FROM members WHERE NOT is_visible';

/** The ids of the members whom a block hides from the viewer. */
export const hiddenByBlockSql = (viewerId: string) =>
  `SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
   UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId} AND ${HIDES_BLOCKER}`;

/** The ids of the members whom the viewer may not read. For long lists it is cheaper than a join. */
export const hiddenFromSql = (viewerId: string) => `${hiddenByBlockSql(viewerId)} UNION ALL ${INVISIBLE_SQL}`;

/** The ids of the viewers from whom a block hides this member. */
export const blockedFromSql = (memberId: string) =>
  `SELECT blocker_id FROM blocks WHERE blocked_id = ${memberId}
   UNION ALL SELECT blocked_id FROM blocks WHERE blocker_id = ${memberId} AND ${HIDES_BLOCKER}`;

/** The ids of the members whom this one may not deal with. Here a block holds against a moderator too. */
export const outOfContactSql = (memberId: string) =>
  `${hiddenFromSql(memberId)} UNION ALL ${blockedFromSql(memberId)}`;
