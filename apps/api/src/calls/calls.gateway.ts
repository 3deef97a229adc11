import {
  CALL_EVENTS,
  callEntry,
  callReferenceSchema,
  callStartSchema,
  signalSchema,
  type Admission,
  type CallKey,
  type SignalEvent,
} from '@investor-network/contract/calls';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { z } from 'zod';
import { ChatDevices } from '../chat/chat-devices';
import { requireContributor } from '../common/access';
import { Sockets } from '../common/realtime/sockets';
import { parseInput } from '../common/validation';
import type { CallDevice } from './call-rules';
import { CallsService } from './calls.service';
import { CallHeartbeat } from './call-heartbeat';
import { SignalRelay } from './signal-relay';

@Injectable()
export class CallsGateway implements OnModuleInit {
  constructor(
    private readonly sockets: Sockets,
    private readonly devices: ChatDevices,
    private readonly calls: CallsService,
    private readonly signals: SignalRelay,
    private readonly heartbeat: CallHeartbeat,
  ) {}

  onModuleInit(): void {
    this.onEntryOrSignal(
      CALL_EVENTS.invite,
      callStartSchema.extend(callEntry),
      (device, { roomId, isVideo }) => this.calls.start(device, { roomId, isVideo }),
    );
    this.onEntryOrSignal(CALL_EVENTS.accept, callReferenceSchema.extend(callEntry), (device, { callId }) =>
      this.calls.accept(device, callId),
    );
    this.sockets.on(CALL_EVENTS.end, callReferenceSchema, ({ callId }, connection) =>
      this.calls.end(connection.caller.id, callId, this.devices.find(connection)?.deviceId),
    );
  }

  /** A frame with a payload is for another device. One without takes this device into a call. */
  private onEntryOrSignal<Entry extends { callKey?: CallKey }>(
    event: SignalEvent,
    entrySchema: z.ZodType<Entry>,
    enter: (device: CallDevice, entry: Entry) => Promise<Admission>,
  ): void {
    this.sockets.on(event, z.looseObject({}), async (data, connection) => {
      requireContributor(connection.caller);
      const device = this.devices.attachedTo(connection);
      if ('payload' in data) return this.signals.relay(event, device, parseInput(signalSchema, data));
      const entry = parseInput(entrySchema, data);
      const admission = await enter({ ...device, callKey: entry.callKey }, entry);
      this.heartbeat.enter(connection, admission.call.id);
      return admission;
    });
  }
}
