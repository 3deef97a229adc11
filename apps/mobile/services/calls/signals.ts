import {
  signalContentSchema,
  type CallParticipant,
  type Signal,
  type SignalContent,
  type SignalEvent,
} from '@investor-network/contract/calls';
import { socket } from '../socket';
import type { CallKeys, Sealer } from './call-keys';

// Generous, because two devices' clocks judge it. A signal is taken only once in any case.
const LIFE = 60 * 60_000;

export type Description = Pick<SignalContent, 'nonce' | 'sdp'>;

/**
 * The offers and answers between this device and one other. A description holds the fingerprint of the key that
 * encrypts the media, so sealing it is what keeps the server from stepping in between.
 */
export class SignalChannel {
  private sealer?: Sealer;
  private readonly takenNonces = new Set<string>();

  constructor(
    private readonly keys: CallKeys,
    private readonly callId: string,
    private readonly participant: CallParticipant,
  ) {}

  async send(type: SignalEvent, description: Description): Promise<void> {
    const routing = { callId: this.callId, toDeviceId: this.participant.deviceId };
    const content: SignalContent = { ...routing, ...description, type, expiresAt: Date.now() + LIFE };
    const payload = (await this.trustedSealer()).seal(content);
    await socket.request(type, { ...routing, payload } satisfies Signal);
  }

  /** Undefined when what was sealed does not match how it arrived, or is too old, or came before. */
  async open(type: SignalEvent, payload: string): Promise<Description | undefined> {
    const { data } = signalContentSchema.safeParse((await this.trustedSealer()).open(payload));
    const isMeant =
      data?.type === type &&
      data.callId === this.callId &&
      data.toDeviceId === this.keys.credentials.deviceId;
    if (!isMeant || data.expiresAt <= Date.now() || this.takenNonces.has(data.nonce)) return undefined;
    this.takenNonces.add(data.nonce);
    return data;
  }

  private async trustedSealer(): Promise<Sealer> {
    return (this.sealer ??= await this.keys.sealerWith(this.participant));
  }
}
