import {
  signalContentSchema,
  type RelayedSignal,
  type Signal,
  type SignalContent,
  type SignalEvent,
} from '@investor-network/contract/calls';
import { openFromDevice, sealForDevice } from '../chat/call-crypto';
import { socket } from '../socket';

// Generous, because two devices' clocks judge it. A sealed text opens only once in any case.
const LIFE = 60 * 60_000;

export type Description = Pick<SignalContent, 'nonce' | 'sdp'>;

/**
 * A description holds the fingerprint of the key that encrypts the media. Sealing it for one device is what
 * keeps the server from stepping in between.
 */
export async function sendSignal(
  type: SignalEvent,
  callId: string,
  { userId, deviceId }: RelayedSignal['from'],
  description: Description,
) {
  const routing = { callId, toDeviceId: deviceId };
  const content: SignalContent = { ...routing, ...description, type, expiresAt: Date.now() + LIFE };
  const payload = await sealForDevice({ userId, deviceId }, content);
  await socket.request(type, { ...routing, payload } satisfies Signal);
}

/** Undefined when what was sealed does not match how it arrived, or is too old. */
export async function openSignal(
  type: SignalEvent,
  { callId, from, payload }: RelayedSignal,
  ownDeviceId: string,
): Promise<Description | undefined> {
  const { data } = signalContentSchema.safeParse(await openFromDevice(from, payload));
  const isMeant = data?.type === type && data.callId === callId && data.toDeviceId === ownDeviceId;
  return isMeant && data.expiresAt > Date.now() ? data : undefined;
}
