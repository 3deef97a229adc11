import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import {
  CALL_EVENTS,
  type CallParticipant,
  type IceServer,
  type RelayedSignal,
  type SignalEvent,
} from '@investor-network/contract/calls';
import { ApiError } from '../api-error';
import type { CallKeys } from './call-keys';
import { PeerConnection, type Incoming, type Outgoing } from './peer-connection';
import { SignalChannel } from './signals';

const MS = { toConnect: 20_000, toRecover: 4000 };

export interface PeerView extends Incoming {
  participant: CallParticipant;
  status: 'connecting' | 'connected' | 'reconnecting' | 'unreachable';
  /** Why, where it is known: a device that is not trusted, for one. */
  problem?: string;
}

/** What a peer needs of the call that it is in. */
export interface PeerContext {
  callId: string;
  keys: CallKeys;
  iceServers(): IceServer[];
  outgoing(): Outgoing;
  peerCount(): number;
  onChange(): void;
}

/** Keeps media flowing with one participant. The side that offers starts afresh whenever it does not. */
export class Peer {
  view: PeerView;
  private connection?: PeerConnection;
  private awaitedNonce?: string;
  private timer?: ReturnType<typeof setTimeout>;
  private isClosed = false;
  private readonly queue = pLimit(1);
  private readonly signals: SignalChannel;

  constructor(
    private readonly context: PeerContext,
    participant: CallParticipant,
    readonly isOfferer: boolean,
  ) {
    this.view = { participant, status: 'connecting', isMuted: false, video: null };
    this.signals = new SignalChannel(context.keys, context.callId, participant);
    this.tryToConnect();
  }

  receive(type: SignalEvent, signal: RelayedSignal): void {
    this.attempt(async () => {
      const description = await this.signals.open(type, signal.payload);
      if (!description || this.isClosed) return;
      const { nonce, sdp } = description;
      if (type === CALL_EVENTS.invite && !this.isOfferer) {
        await this.signal(CALL_EVENTS.accept, nonce, await this.newConnection().answer(sdp));
      } else if (type === CALL_EVENTS.accept && nonce === this.awaitedNonce) {
        this.awaitedNonce = undefined;
        await this.connection?.takeAnswer(sdp);
      }
    });
  }

  /** After the camera, the mute button or the number of peers has changed. */
  resend(): void {
    if (this.view.status !== 'connected') return;
    this.attempt(async () => this.connection?.send(this.context.outgoing(), this.context.peerCount()));
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.timer);
    this.connection?.close();
  }

  private tryToConnect(): void {
    this.after(MS.toConnect, () => {
      this.show({ status: 'unreachable' });
      this.tryToConnect();
    });
    if (!this.isOfferer) return;
    this.attempt(async () => {
      const nonce = (this.awaitedNonce = randomUUID());
      await this.signal(CALL_EVENTS.invite, nonce, await this.newConnection().offer());
    });
  }

  private newConnection(): PeerConnection {
    this.connection?.close();
    this.connection = new PeerConnection(this.context.iceServers(), {
      onState: (state) => this.follow(state),
      onIncoming: (incoming) => this.show(incoming),
    });
    if (this.view.status === 'connected') this.show({ status: 'reconnecting', video: null });
    return this.connection;
  }

  private follow(state: RTCPeerConnectionState): void {
    if (state === 'connected') {
      clearTimeout(this.timer);
      this.show({ status: 'connected', problem: undefined });
      this.resend();
    } else if (this.view.status === 'connected' && (state === 'disconnected' || state === 'failed')) {
      this.show({ status: 'reconnecting' });
      this.after(MS.toRecover, () => this.tryToConnect());
    }
  }

  private signal(type: SignalEvent, nonce: string, sdp: string): Promise<void> {
    return this.signals.send(type, { nonce, sdp });
  }

  /** A failure ends only this attempt: the timer starts the next. */
  private attempt(task: () => Promise<unknown>): void {
    this.queue(async () => this.isClosed || task()).catch((error: unknown) => {
      if (error instanceof ApiError) this.show({ problem: error.message });
    });
  }

  private after(delay: number, task: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(task, delay);
  }

  private show(change: Partial<PeerView>): void {
    if (this.isClosed) return;
    this.view = { ...this.view, ...change };
    this.context.onChange();
  }
}
