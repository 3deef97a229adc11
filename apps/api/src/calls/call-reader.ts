import type { Call, CallsQuery } from '@investor-network/contract/calls';
import type { Page } from '@investor-network/contract/paging';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock, DAY } from '../common/clock';
import { Jobs } from '../common/jobs/jobs';
import { positionOf, toPage } from '../common/paging';
import { Database } from '../database/database';
import { instantSql } from '../database/instant-sql';
import { AccountData } from '../members/account-data';
import { memberRowsSql, memberSummarySql, visibleToSql } from '../members/member-sql';
import { ENGAGED } from './call-store';

const HISTORY_LIFE = 365 * DAY;

/** A call for each seat `own`, as the holder of that seat sees it. */
const VIEWS = `SELECT own.member_id AS "viewerId", json_build_object(
    'id', c.id, 'roomId', c.room_id, 'revision', c.revision, 'isVideo', c.is_video, 'groupName', c.group_name,
    'isOutgoing', c.caller_id IS NOT DISTINCT FROM own.member_id, 'ownState', own.state, 'outcome', c.outcome,
    'startedAt', ${instantSql('c.started_at')}, 'answeredAt', ${instantSql('c.answered_at')}, 'endedAt', ${instantSql('c.ended_at')},
    'counterpart', (SELECT ${memberSummarySql('m')} FROM call_seats s JOIN ${memberRowsSql} m ON m.id = s.member_id
      WHERE s.call_id = c.id AND m.id <> own.member_id AND (c.group_name IS NULL OR m.id = c.caller_id)
        AND ${visibleToSql('m', 'own.member_id')} LIMIT 1),
    'participants', (SELECT coalesce(json_agg(json_build_object(
        'member', ${memberSummarySql('m')}, 'userId', s.user_id, 'deviceId', s.device_id, 'callKey', s.call_key)
        ORDER BY s.joined_revision), '[]')
      FROM call_seats s JOIN ${memberRowsSql} m ON m.id = s.member_id
      WHERE s.call_id = c.id AND s.state = 'joined' AND ${visibleToSql('m', 'own.member_id')})
  ) AS call FROM calls c JOIN call_seats own ON own.call_id = c.id`;

const HISTORY = {
  name: 'call-history',
  text: `${VIEWS} WHERE own.member_id = $1 AND c.room_id = $2 AND (c.started_at, c.id) < ($3, $4)
    ORDER BY c.started_at DESC, c.id DESC LIMIT $5`,
};

interface View {
  viewerId: string;
  call: Call;
}

@Injectable()
export class CallReader implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly accountData: AccountData,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.accountData.register({
      name: 'calls',
      download: async (memberId) =>
        (await this.select('own.member_id = $1 ORDER BY c.started_at', [memberId])).map(({ call }) => call),
    });
    this.jobs.schedule('calls.prune', '40 3 * * *', () =>
      this.database.rows('DELETE FROM calls WHERE ended_at < $1', [this.clock.fromNow(-HISTORY_LIFE)]),
    );
  }

  viewsOf(callId: string, memberIds: string[]): Promise<View[]> {
    return this.select('c.id = $1 AND own.member_id = ANY($2)', [callId, memberIds]);
  }

  async current(memberId: string): Promise<Call | null> {
    const [view] = await this.select(`own.member_id = $1 AND own.${ENGAGED}`, [memberId]);
    return view?.call ?? null;
  }

  async list(memberId: string, { roomId, cursor, limit }: CallsQuery): Promise<Page<Call>> {
    const before = positionOf(cursor);
    const views = await this.database.rows<View>(HISTORY, [
      memberId,
      roomId,
      before.at,
      before.id,
      limit + 1,
    ]);
    return toPage(
      views,
      limit,
      ({ call }) => ({ at: new Date(call.startedAt), id: call.id }),
      ({ call }) => call,
    );
  }

  private select(condition: string, values: unknown[]): Promise<View[]> {
    return this.database.rows<View>(`${VIEWS} WHERE ${condition}`, values);
  }
}
