import { CALL_EVENTS, type SeatState } from '@investor-network/contract/calls';
import { chatPath } from '@investor-network/contract/chat';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ChatList } from '../chat/chat-list';
import { Clock } from '../common/clock';
import { Broadcast, defineChannel } from '../common/realtime/broadcast';
import { Sockets } from '../common/realtime/sockets';
import { Pushes } from '../push/pushes';
import { CallReader } from './call-reader';
import { seatOf, seatsIn, settle, type CallRecord } from './call-rules';
import { CallStore } from './call-store';

const CHANGED = defineChannel<{ callId: string; memberIds: string[] }>('calls.changed');

/** Every change to a call passes here, to be settled, stored and broadcast. Use it inside `CallStore.lock`. */
@Injectable()
export class CallChanges implements OnModuleInit {
  constructor(
    private readonly store: CallStore,
    private readonly reader: CallReader,
    private readonly chats: ChatList,
    private readonly broadcast: Broadcast,
    private readonly sockets: Sockets,
    private readonly pushes: Pushes,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.broadcast.on(CHANGED, async ({ callId, memberIds }) => {
      const here = memberIds.filter((id) => this.sockets.connectionsOf(id).length > 0);
      if (here.length === 0) return;
      for (const { viewerId, call } of await this.reader.viewsOf(callId, here))
        for (const connection of this.sockets.connectionsOf(viewerId))
          connection.send({ event: CALL_EVENTS.changed, data: call });
    });
  }

  /** Without `change`, it applies only the passing of time. */
  async apply(call: CallRecord, change?: () => void): Promise<void> {
    const before = structuredClone(call);
    change?.();
    settle(call, this.clock.now());

    const moved = call.seats.filter(({ memberId, state }) => seatOf(before, memberId)?.state !== state);
    const isNews = moved.length > 0 || call.outcome !== before.outcome;
    if (isNews) call.revision++;
    if (isNews || change) await this.store.save(call);
    if (!isNews) return;

    const movedTo = (...states: SeatState[]) =>
      moved.filter(({ state }) => states.includes(state)).map(({ memberId }) => memberId);
    const stoppedRinging = seatsIn(before, 'ringing')
      .map(({ memberId }) => memberId)
      .filter((memberId) => seatOf(call, memberId)?.state !== 'ringing');
    await this.broadcast.send(CHANGED, {
      callId: call.id,
      memberIds: call.seats.map((seat) => seat.memberId),
    });
    await this.pushes.signalCall(stoppedRinging, { kind: 'ring-over', callId: call.id });
    const missed = movedTo('missed', 'busy');
    await this.chats.noteCall(call.roomId, { missed, joined: movedTo('joined') });
    await this.pushes.alert(missed, 'call', { title: 'Missed call', path: chatPath(call.roomId) });
  }
}
