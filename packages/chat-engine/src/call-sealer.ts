import { DecryptedToDeviceEvent } from '@matrix-org/matrix-sdk-crypto-wasm';
import { refusal } from './errors';
import type { Homeserver } from './homeserver';
import type { Machine } from './machine';
import type { OwnKeys } from './own-keys';
import type { DeviceAddress } from './types';

const EVENT_TYPE = 'org.investornetwork.call';

/** Encrypts call signalling from one device to another with Olm, so that no room key has to arrive first. */
export class CallSealer {
  constructor(
    private readonly machine: Machine,
    private readonly server: Homeserver,
    private readonly keys: OwnKeys,
  ) {}

  async assertCanCall(roomId: string) {
    const everyone = (await this.server.participantsOf(roomId)).map(({ userId }) => userId);
    this.keys.assertHere();
    await this.machine.refresh(everyone);
    if (everyone.some((userId) => this.machine.changedIdentities.has(userId)))
      throw refusal('identity-changed');
  }

  async seal(to: DeviceAddress, content: object) {
    const device = await this.trustedDevice(to);
    await this.machine.openSessions([to.userId]);
    return device.encryptToDeviceEvent(EVENT_TYPE, { json: JSON.stringify(content) });
  }

  async open(from: DeviceAddress, sealed: string) {
    const device = await this.trustedDevice(from);
    const content = JSON.parse(sealed) as unknown;
    const [event] = await this.machine.receive([{ type: 'm.room.encrypted', sender: from.userId, content }]);
    if (
      !(event instanceof DecryptedToDeviceEvent) ||
      event.encryptionInfo.senderCurve25519Key !== device.curve25519Key?.toBase64()
    ) {
      throw refusal('untrusted-device');
    }
    const clear = JSON.parse(event.rawEvent) as { type: string; content: { json: string } };
    if (clear.type !== EVENT_TYPE) throw refusal('untrusted-device');
    return JSON.parse(clear.content.json) as unknown;
  }

  private async trustedDevice(address: DeviceAddress) {
    this.keys.assertHere();
    let device = await this.machine.device(address);
    if (!device?.isCrossSignedByOwner()) {
      await this.machine.refresh([address.userId]);
      device = await this.machine.device(address);
    }
    await this.machine.noteIdentities([address.userId]);
    if (this.machine.changedIdentities.has(address.userId)) throw refusal('identity-changed');
    if (!device?.isCrossSignedByOwner()) throw refusal('untrusted-device');
    return device;
  }
}
