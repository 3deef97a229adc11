import type { RelayedSignal, Signal, SignalEvent } from '@investor-network/contract/calls';
import type { ServerFrame } from '@investor-network/contract/socket';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { notFound } from '../common/errors';
import { Broadcast, defineChannel } from '../common/realtime/broadcast';
import { Database } from '../database/database';
import { blockedEitherWaySql } from '../members/member-sql';
import type { CallDevice } from './call-rules';
import { CallHeartbeat } from './call-heartbeat';

const SIGNAL_WAITS = defineChannel<{ id: string; callId: string; memberId: string }>('calls.signal');

/** Carries encrypted offers and answers between two devices of a call. */
@Injectable()
export class SignalRelay implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly broadcast: Broadcast,
    private readonly heartbeat: CallHeartbeat,
  ) {}

  onModuleInit(): void {
    this.broadcast.on(SIGNAL_WAITS, async ({ id, callId, memberId }) => {
      const connections = this.heartbeat.connectionsIn(callId, memberId);
      if (connections.length === 0) return;
      const signal = await this.database.first<{ frame: ServerFrame }>(
        'SELECT frame FROM call_signals WHERE id = $1',
        [id],
      );
      if (signal) for (const connection of connections) connection.send(signal.frame);
    });
  }

  /** A signal is too large to broadcast, so it waits in a table, where the next for that pair replaces it. */
  async relay(
    event: SignalEvent,
    sender: CallDevice,
    { callId, toDeviceId, payload }: Signal,
  ): Promise<void> {
    const { memberId, userId, deviceId } = sender;
    const data: RelayedSignal = { callId, from: { userId, deviceId }, payload };
    const stored = await this.database.first<{ id: string; memberId: string }>(
      `INSERT INTO call_signals (call_id, from_member_id, to_member_id, id, frame)
       SELECT call_id, own.member_id, target.member_id, $5, $6 FROM call_seats own JOIN call_seats target USING (call_id)
       WHERE call_id = $1 AND own.member_id = $2 AND own.device_id = $3 AND own.state = 'joined'
         AND target.member_id <> $2 AND target.device_id = $4 AND target.state = 'joined'
         AND NOT ${blockedEitherWaySql('own.member_id', 'target.member_id')}
       ON CONFLICT (call_id, from_member_id, to_member_id) DO UPDATE SET id = $5, frame = $6
       RETURNING id, to_member_id AS "memberId"`,
      [callId, memberId, deviceId, toDeviceId, randomUUID(), JSON.stringify({ event, data })],
    );
    if (!stored) throw notFound('participant');
    await this.broadcast.send(SIGNAL_WAITS, { ...stored, callId });
  }
}
