import { hiddenFromSql } from '../members/member-sql';

// An item's origins are its author or owner, or a story's sources. It shows while the reader wants one of them.

export const mutedBySql = (memberId: string) =>
  `SELECT source_id FROM feed_mutes WHERE member_id = ${memberId}`;

export const unwantedBySql = (memberId: string) =>
  `${hiddenFromSql(memberId)} UNION ALL ${mutedBySql(memberId)}`;

/** The latest arrival. Whatever comes later is new to someone who holds it. */
export const MARKER_SQL = '(SELECT coalesce(max(arrival), 0) FROM feed_batches)';
