import type { CallParticipant, RelayedSignal, SignalEvent } from '@investor-network/contract/calls';
import { Peer, type PeerContext, type PeerView } from './peer';

const keyOf = ({ userId, deviceId }: RelayedSignal['from']) => `${userId} ${deviceId}`;

/** A connection to each other participant, and to nobody else: whoever gets media is on the screen. */
export class Mesh {
  private readonly peers = new Map<string, Peer>();
  /** An offer can overtake the news that its sender has joined. */
  private readonly early = new Map<string, [SignalEvent, RelayedSignal]>();
  private readonly context: PeerContext;

  constructor(context: Omit<PeerContext, 'peerCount'>) {
    this.context = { ...context, peerCount: () => this.peers.size };
  }

  get views(): PeerView[] {
    return [...this.peers.values()].map(({ view }) => view);
  }

  /** `participants` is in the order of joining, and has this device in it. */
  update(participants: CallParticipant[]): void {
    const ownKey = keyOf(this.context.keys.credentials);
    const ownPosition = participants.findIndex((participant) => keyOf(participant) === ownKey);
    const wanted = participants
      .map((participant, position) => ({
        participant,
        key: keyOf(participant),
        isOfferer: ownPosition > position,
      }))
      .filter(({ key }) => key !== ownKey);

    for (const [key, peer] of this.peers) {
      if (wanted.some((other) => other.key === key && other.isOfferer === peer.isOfferer)) continue;
      peer.close();
      this.peers.delete(key);
    }
    for (const { participant, key, isOfferer } of wanted) {
      if (!this.peers.has(key)) this.peers.set(key, new Peer(this.context, participant, isOfferer));
      const waiting = this.early.get(key);
      this.early.delete(key);
      if (waiting) this.receive(...waiting);
    }
    this.resend();
    this.context.onChange();
  }

  receive(type: SignalEvent, signal: RelayedSignal): void {
    if (signal.callId !== this.context.callId) return;
    const key = keyOf(signal.from);
    const peer = this.peers.get(key);
    if (peer) peer.receive(type, signal);
    else this.early.set(key, [type, signal]);
  }

  resend(): void {
    this.peers.forEach((peer) => peer.resend());
  }

  close(): void {
    this.peers.forEach((peer) => peer.close());
    this.peers.clear();
  }
}
