import { blockedEitherWaySql } from '../../members/member-sql';

/**
 * An `OfferedDeck` as JSON, from a row of `projects`. A withdrawal outranks being open to all.
 * Null without a deck, and across a block, which hides it even from a moderator who still sees the project.
 */
export const offeredDeckSql = (project: string, viewerId: string) =>
  `(SELECT json_build_object('bytes', deck.bytes, 'status', CASE
      WHEN reader.decision IS NOT NULL THEN reader.decision
      WHEN ${project}.deck_access = 'members' THEN 'open'
      WHEN reader.asked_at IS NOT NULL THEN 'asked'
      ELSE 'locked' END)
    FROM project_decks deck
    LEFT JOIN deck_readers reader ON reader.project_id = deck.project_id AND reader.member_id = ${viewerId}
    WHERE deck.project_id = ${project}.id AND NOT ${blockedEitherWaySql(`${project}.owner_id`, viewerId)})`;
