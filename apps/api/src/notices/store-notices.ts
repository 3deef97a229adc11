import { CHANNELS, type Channel } from '@investor-network/contract/notice-settings';
import type { Notice } from '@investor-network/contract/notices';
import { HOUR } from '../common/clock';
import type { Database } from '../database/database';
import { memberByIdSql, memberRowsSql, visibleToSql } from '../members/member-sql';
import { hasDeviceSql } from '../push/device-sql';
import { wantsSql } from './choice-sql';
import type { Fold, NoticeKind, Occasion } from './new-notice';

/** A stored notice, and the channels on which it is to go out. */
export type Delivery = Record<Channel, boolean> & { key: string; memberId: string };

type Recipient = Record<Channel, boolean> & {
  id: string;
  hasDevice: boolean;
  /** Notices of this kind in the last hour, counted up to the fold's `afterPerHour`. */
  recentCount: number;
  /** An unread notice of the last hour is in the fold. One that joins it is not pushed or mailed. */
  isFoldOpen: boolean;
};

/** `OFFSET 0` and `ORDER BY` make the planner look up a member's latest notices, and not read them all. */
const recipientsSql = (kind: Notice['kind']) => `
  SELECT given.id, ${CHANNELS.map((channel) => `${wantsSql('given.id', kind, channel)} AS ${channel}`).join()},
    ${hasDeviceSql('given.id')} AS "hasDevice",
    (SELECT count(*) FROM (
      SELECT FROM notices WHERE member_id = given.id AND kind = '${kind}' AND created_at > $2
      ORDER BY created_at DESC LIMIT $3
    ) recent) AS "recentCount",
    EXISTS (
      SELECT FROM notices WHERE member_id = given.id AND fold_key = $4 AND NOT is_read AND created_at > $2 OFFSET 0
    ) AS "isFoldOpen"
  FROM unnest($1::uuid[]) given (id), ${memberByIdSql('given.id')} member`;

/** The notices of one call are a millisecond apart, so that they are listed in their order. */
const INSERT = `
  INSERT INTO notices
    (id, member_id, key, about_member_id, kind, title, body, path, created_at, is_listed, fold_key, fold_noun, fold_size)
  SELECT coalesce(id, gen_random_uuid()), member_id, key, about_id, $1, title, body, path,
    $2::timestamptz - (cardinality($5::uuid[]) - rank) * interval '1 ms', is_listed, fold_key, $3, $4
  FROM unnest($5::uuid[], $6::text[], $7::uuid[], $8::text[], $9::text[]) WITH ORDINALITY occasion (id, key, about_id, body, path, rank)
    JOIN unnest($10::int[], $11::uuid[], $12::text[], $13::bool[], $14::text[]) copy (rank, member_id, title, is_listed, fold_key) USING (rank)
  WHERE about_id IS NULL OR EXISTS (SELECT FROM ${memberRowsSql} m WHERE m.id = about_id AND ${visibleToSql('m', 'member_id')})
  ON CONFLICT DO NOTHING RETURNING key, member_id AS "memberId"`;

const columnsOf = <Row>(rows: Row[], names: (keyof Row)[]) =>
  names.map((name) => rows.map((row) => row[name]));

/** Counts one more notice for the recipient, and says whether it folds and where it goes. */
function nextFor(recipient: Recipient, fold: Fold | undefined) {
  const { app, push, mail, hasDevice } = recipient;
  const isFolded = fold !== undefined && recipient.recentCount++ >= (fold.afterPerHour ?? 0);
  const isAnnounced = !(isFolded && recipient.isFoldOpen);
  recipient.isFoldOpen ||= isFolded;
  return {
    foldKey: isFolded ? fold.key : null,
    app,
    push: push && hasDevice && isAnnounced,
    mail: mail && isAnnounced,
  };
}

/** Stores a notice for each member who wants it and does not have it yet. Call it in a transaction. */
export async function storeNotices(
  database: Database,
  { kind, fold }: NoticeKind,
  occasions: Occasion[],
  now: Date,
): Promise<Delivery[]> {
  const found = await database.rows<Recipient>(recipientsSql(kind), [
    [...new Set(occasions.flatMap(({ titles }) => [...titles.keys()]))],
    new Date(now.getTime() - HOUR),
    fold?.afterPerHour ?? 0,
    fold?.key,
  ]);
  const recipients = new Map(
    found.filter(({ app, push, mail }) => app || push || mail).map((recipient) => [recipient.id, recipient]),
  );

  const copies = occasions.flatMap(({ key, titles }, index) =>
    [...titles].flatMap(([memberId, title]) => {
      const recipient = recipients.get(memberId);
      return recipient ? { rank: index + 1, key, memberId, title, ...nextFor(recipient, fold) } : [];
    }),
  );
  if (copies.length === 0) return [];
  const stored = await database.rows<{ key: string; memberId: string }>(INSERT, [
    ...[kind, now, fold?.noun, fold?.size ?? 1],
    ...columnsOf(occasions, ['id', 'key', 'aboutMemberId', 'body', 'path']),
    ...columnsOf(copies, ['rank', 'memberId', 'title', 'app', 'foldKey']),
  ]);
  const isStored = new Set(stored.map(({ key, memberId }) => memberId + key));
  return copies.filter(({ key, memberId }) => isStored.has(memberId + key));
}
