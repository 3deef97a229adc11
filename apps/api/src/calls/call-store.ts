import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { CallRecord } from './call-rules';

const RECORD = `SELECT id, room_id AS "roomId", group_name AS "groupName", caller_id AS "callerId", is_video AS "isVideo",
  revision, round, started_at AS "startedAt", answered_at AS "answeredAt", ended_at AS "endedAt", outcome,
  (SELECT coalesce(json_agg(json_build_object('memberId', member_id, 'state', state, 'userId', user_id,
     'deviceId', device_id, 'joinedRevision', joined_revision, 'heardRound', heard_round, 'callKey', call_key)), '[]')
   FROM call_seats WHERE call_id = calls.id) AS seats
  FROM calls`;

export const ENGAGED = `state IN ('ringing', 'joined')`;

@Injectable()
export class CallStore {
  constructor(private readonly database: Database) {}

  /** One lock for all calls, because two members who ring each other at once must end up in one call. */
  lock<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.database.lock('calls', work);
  }

  find(id: string): Promise<CallRecord | undefined> {
    return this.database.first<CallRecord>(`${RECORD} WHERE id = $1`, [id]);
  }

  underWayIn(roomId: string): Promise<CallRecord | undefined> {
    return this.database.first<CallRecord>(`${RECORD} WHERE room_id = $1 AND ended_at IS NULL`, [roomId]);
  }

  /** The calls that ring these members, or that they are in. */
  engaging(memberIds: string[]): Promise<CallRecord[]> {
    return this.database.rows<CallRecord>(
      `${RECORD} WHERE id IN (SELECT call_id FROM call_seats WHERE member_id = ANY($1) AND ${ENGAGED})`,
      [memberIds],
    );
  }

  async save(call: CallRecord): Promise<void> {
    await this.database.rows(
      `INSERT INTO calls (id, room_id, group_name, caller_id, is_video, started_at, revision, round, answered_at, ended_at, outcome)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
       ON CONFLICT (id) DO UPDATE SET revision = $7, round = $8, answered_at = $9, ended_at = $10, outcome = $11`,
      [
        ...[call.id, call.roomId, call.groupName, call.callerId, call.isVideo, call.startedAt],
        ...[call.revision, call.round, call.answeredAt, call.endedAt, call.outcome],
      ],
    );
    await this.database.rows(
      `INSERT INTO call_seats AS kept (call_id, member_id, state, user_id, device_id, joined_revision, heard_round, call_key)
       SELECT $1, seat.* FROM json_to_recordset($2) AS seat(
         "memberId" uuid, state text, "userId" text, "deviceId" text, "joinedRevision" integer, "heardRound" integer, "callKey" json)
       ON CONFLICT (call_id, member_id) DO UPDATE SET state = excluded.state, user_id = excluded.user_id,
         device_id = excluded.device_id, joined_revision = excluded.joined_revision,
         call_key = CASE WHEN excluded.state = 'joined' THEN excluded.call_key END,
         heard_round = greatest(kept.heard_round, excluded.heard_round)`,
      [call.id, JSON.stringify(call.seats)],
    );
    if (call.endedAt) await this.database.rows('DELETE FROM call_signals WHERE call_id = $1', [call.id]);
  }

  async noteHeard(callId: string, memberId: string, round: number): Promise<void> {
    await this.database.rows(
      'UPDATE call_seats SET heard_round = greatest(heard_round, $3) WHERE call_id = $1 AND member_id = $2',
      [callId, memberId, round],
    );
  }
}
