import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ChatRooms } from '../chat/chat-rooms';
import { Clock } from '../common/clock';
import { ApiError } from '../common/errors';
import { defineJob } from '../common/jobs/definitions';
import { Jobs } from '../common/jobs/jobs';
import { Broadcast, defineChannel } from '../common/realtime/broadcast';
import type { Connection } from '../common/realtime/connection';
import { Sockets } from '../common/realtime/sockets';
import { MembersService } from '../members/members.service';
import { CallChanges } from './call-changes';
import { canJoin, ringsUntil, seatsIn, type CallRecord, type Seat } from './call-rules';
import { CallStore } from './call-store';

const SECONDS_BETWEEN_ROUNDS = 15;
const ROUNDS_OF_GRACE = 2;

interface Round {
  callId: string;
  round: number;
}

// Stored jobs carry this name, so it stays.
const NEXT_ROUND = defineJob<Round>('calls.roll-call');
const WHO_IS_THERE = defineChannel<Round & { memberIds: string[] }>('calls.heartbeat');

/**
 * While a call lasts, a job asks every instance which participants still have a socket in it, and
 * stops the ringing on time. Being a stored job, it outlives the process that started the call.
 */
@Injectable()
export class CallHeartbeat implements OnModuleInit {
  private readonly callOf = new WeakMap<Connection, string>();

  constructor(
    private readonly store: CallStore,
    private readonly changes: CallChanges,
    private readonly rooms: ChatRooms,
    private readonly members: MembersService,
    private readonly sockets: Sockets,
    private readonly broadcast: Broadcast,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.handle(NEXT_ROUND, (round) => this.store.lock(() => this.runRound(round)));
    this.broadcast.on(WHO_IS_THERE, async ({ callId, round, memberIds }) => {
      for (const memberId of memberIds)
        if (this.connectionsIn(callId, memberId).length > 0)
          await this.store.noteHeard(callId, memberId, round);
    });
  }

  enter(connection: Connection, callId: string): void {
    this.callOf.set(connection, callId);
  }

  /** On this instance only. */
  connectionsIn(callId: string, memberId: string): Connection[] {
    return this.sockets
      .connectionsOf(memberId)
      .filter((connection) => this.callOf.get(connection) === callId);
  }

  async scheduleNext(call: CallRecord): Promise<void> {
    if (call.endedAt) return;
    const secondsOfRinging = Math.ceil((ringsUntil(call).getTime() - this.clock.now().getTime()) / 1000);
    const delaySeconds = Math.min(SECONDS_BETWEEN_ROUNDS, secondsOfRinging > 0 ? secondsOfRinging : Infinity);
    await this.jobs.enqueue(NEXT_ROUND, { callId: call.id, round: call.round }, { delaySeconds });
  }

  private async runRound({ callId, round }: Round): Promise<void> {
    const call = await this.store.find(callId);
    // A job can run twice.
    if (!call || call.endedAt || call.round !== round) return;
    const present = seatsIn(call, 'joined').sort((a, b) => (a.joinedRevision ?? 0) - (b.joinedRevision ?? 0));
    const staying: Seat[] = [];
    for (const seat of present) {
      const isSilent = round - (seat.heardRound ?? 0) >= ROUNDS_OF_GRACE;
      if (!isSilent && (await this.mayStay(seat, staying, call))) staying.push(seat);
    }
    await this.changes.apply(call, () => {
      for (const seat of present) if (!staying.includes(seat)) seat.state = 'left';
      call.round++;
    });
    const memberIds = seatsIn(call, 'joined').map(({ memberId }) => memberId);
    await this.broadcast.send(WHO_IS_THERE, { callId, round: call.round, memberIds });
    await this.scheduleNext(call);
  }

  /** False for one who is hidden or has left the group, and for the later of two with a block between them. */
  private async mayStay({ memberId }: Seat, earlier: Seat[], { roomId }: CallRecord): Promise<boolean> {
    try {
      const { others } = await this.rooms.audienceOf(memberId, roomId);
      return canJoin(earlier, others) && (await this.members.get(memberId)).isVisible;
    } catch (error) {
      if (error instanceof ApiError) return false;
      throw error;
    }
  }
}
