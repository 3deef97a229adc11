import { CALL_LIMITS, type Admission, type CallStart } from '@investor-network/contract/calls';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { ChatRooms } from '../chat/chat-rooms';
import { Clock, MINUTE } from '../common/clock';
import { conflict, forbidden, notFound } from '../common/errors';
import { RateLimits } from '../common/rate-limits';
import { MembersService } from '../members/members.service';
import { Pushes } from '../push/pushes';
import { CallChanges } from './call-changes';
import { CallReader } from './call-reader';
import {
  callElsewhere,
  canJoin,
  join,
  leave,
  ringsUntil,
  seatOf,
  seatsIn,
  type CallDevice,
  type CallRecord,
} from './call-rules';
import { CallStore } from './call-store';
import { CallHeartbeat } from './call-heartbeat';
import { Turn } from './turn';

type Audience = Awaited<ReturnType<ChatRooms['audienceOf']>>;

const idsOf = (members: { memberId: string }[]) => members.map(({ memberId }) => memberId);

@Injectable()
export class CallsService {
  constructor(
    private readonly store: CallStore,
    private readonly changes: CallChanges,
    private readonly reader: CallReader,
    private readonly heartbeat: CallHeartbeat,
    private readonly rooms: ChatRooms,
    private readonly members: MembersService,
    private readonly pushes: Pushes,
    private readonly turn: Turn,
    private readonly limits: RateLimits,
    private readonly clock: Clock,
  ) {}

  /** A room has one call at a time, so this joins the one that is under way. */
  async start(device: CallDevice, request: CallStart): Promise<Admission> {
    await this.limits.spend(`call start ${device.memberId}`, {
      limit: CALL_LIMITS.startsPerMinute,
      per: MINUTE,
    });
    const audience = await this.rooms.audienceOf(device.memberId, request.roomId);
    if (audience.others.length === 0)
      throw conflict(
        'There is nobody to call here. Calls reach members of this server only',
        'nobody_to_call',
      );
    return this.store.lock(async () => {
      const underWay = await this.store.underWayIn(request.roomId);
      if (underWay) await this.changes.apply(underWay);
      return underWay && !underWay.endedAt
        ? this.admit(device, underWay, audience)
        : this.ring(device, request, audience);
    });
  }

  accept(device: CallDevice, callId: string): Promise<Admission> {
    return this.withCall(callId, device.memberId, async (call) =>
      this.admit(device, call, await this.rooms.audienceOf(device.memberId, call.roomId)),
    );
  }

  end(memberId: string, callId: string, deviceId?: string): Promise<void> {
    return this.withCall(callId, memberId, (call) =>
      this.changes.apply(call, () => leave(call, memberId, deviceId)),
    );
  }

  private async withCall<Result>(
    callId: string,
    memberId: string,
    work: (call: CallRecord) => Promise<Result>,
  ): Promise<Result> {
    await this.limits.spend(`call reply ${memberId}`, { limit: CALL_LIMITS.repliesPerMinute, per: MINUTE });
    return this.store.lock(async () => {
      const call = await this.store.find(callId);
      if (!call || !seatOf(call, memberId)) throw notFound('call');
      await this.changes.apply(call);
      return work(call);
    });
  }

  private async admit(device: CallDevice, call: CallRecord, { others }: Audience): Promise<Admission> {
    const isNew = seatOf(call, device.memberId)?.state !== 'joined';
    if (isNew && !canJoin(seatsIn(call, 'joined'), others)) throw forbidden('You cannot join this call');
    await this.leaveOtherCall(device, call.id);
    await this.changes.apply(call, () => join(call, device, this.clock.now()));
    return this.admissionOf(device, call);
  }

  private async ring(device: CallDevice, request: CallStart, audience: Audience): Promise<Admission> {
    const call: CallRecord = {
      ...request,
      id: randomUUID(),
      groupName: audience.kind === 'group' ? (audience.name ?? '') : null,
      callerId: device.memberId,
      revision: 0,
      round: 0,
      startedAt: this.clock.now(),
      answeredAt: null,
      endedAt: null,
      outcome: null,
      seats: [],
    };
    await this.leaveOtherCall(device, call.id);
    const invited = idsOf(audience.others);
    const theirCalls = await this.store.engaging(invited);
    const busy = new Set(theirCalls.flatMap((other) => idsOf(seatsIn(other, 'ringing', 'joined'))));
    await this.changes.apply(call, () => {
      call.seats = invited.map((memberId) => ({ memberId, state: busy.has(memberId) ? 'busy' : 'ringing' }));
      join(call, device, call.startedAt);
    });
    await this.heartbeat.scheduleNext(call);
    await this.pushes.signalCall(idsOf(seatsIn(call, 'ringing')), {
      kind: 'ring',
      callId: call.id,
      callerName: (await this.members.get(device.memberId)).displayName ?? '',
      groupName: call.groupName ?? undefined,
      isVideo: call.isVideo,
      ringsUntil: ringsUntil(call).toISOString(),
    });
    return this.admissionOf(device, call);
  }

  /** A device that turns to a new call has left its last one, perhaps by crashing. */
  private async leaveOtherCall({ memberId, deviceId }: CallDevice, callId: string): Promise<void> {
    const [other] = await this.store.engaging([memberId]);
    if (!other || other.id === callId) return;
    await this.changes.apply(other, () => leave(other, memberId, deviceId));
    if (seatOf(other, memberId)?.state === 'joined') throw callElsewhere();
  }

  private async admissionOf({ memberId }: CallDevice, { id }: CallRecord): Promise<Admission> {
    const [view] = await this.reader.viewsOf(id, [memberId]);
    if (!view) throw notFound('call');
    return { call: view.call, iceServers: view.call.endedAt ? [] : this.turn.serversFor(memberId) };
  }
}
