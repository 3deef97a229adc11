/** An `OfferedDeck` as JSON, from a row of `projects`. Null without a deck. A withdrawal outranks being open to all. */
export const offeredDeckSql = (project: string, viewerId: string) =>
  `(SELECT json_build_object('bytes', deck.bytes, 'status', CASE
      WHEN reader.decision IS NOT NULL THEN reader.decision
      WHEN ${project}.deck_access = 'members' THEN 'open'
      WHEN reader.asked_at IS NOT NULL THEN 'asked'
      ELSE 'locked' END)
    FROM project_decks deck
    LEFT JOIN deck_readers reader ON reader.project_id = deck.project_id AND reader.member_id = ${viewerId}
    WHERE deck.project_id = ${project}.id)`;
