import { getRandomBytes } from 'expo-crypto';
import { box, sign } from 'tweetnacl';
import { fromBase64, toBase64 } from '@investor-network/chat-engine/base64';
import { callKeyStatement, type CallKey, type CallParticipant } from '@investor-network/contract/calls';
import type { ChatDevice } from '@investor-network/contract/chat';
import { engineLink, refusalError } from '../chat/engine-link';
import { storedKeysOf } from '../chat/stored-keys';

const bytesOf = (text: string) => new TextEncoder().encode(text);
/** Matrix leaves out the padding. */
const decode = (base64: string) => fromBase64(base64.padEnd(Math.ceil(base64.length / 4) * 4, '='));

const keyPairOf = async (memberId: string) =>
  box.keyPair.fromSecretKey(decode(await storedKeysOf(memberId).callSecret()));

export const callPublicKeyOf = async (memberId: string) => toBase64((await keyPairOf(memberId)).publicKey);

function isSigned(participant: CallParticipant, { publicKey, masterKey, signature }: CallKey) {
  try {
    const statement = bytesOf(callKeyStatement(participant, publicKey));
    return sign.detached.verify(statement, decode(signature), decode(masterKey));
  } catch {
    // A key or signature of the wrong length.
    return false;
  }
}

export interface Sealer {
  seal(content: object): string;
  /** Throws unless the other device sealed it for this one. */
  open(payload: string): unknown;
}

/** Both directions of a NaCl box share one key, so the content names its sender, or it could be reflected. */
function sealerFor(sharedKey: Uint8Array, ownKey: string, theirKey: string): Sealer {
  return {
    seal(content) {
      const nonce = getRandomBytes(box.nonceLength);
      const sealed = box.after(bytesOf(JSON.stringify({ from: ownKey, content })), nonce, sharedKey);
      return toBase64(Uint8Array.from([...nonce, ...sealed]));
    },
    open(payload) {
      const bytes = decode(payload);
      const clear = box.open.after(
        bytes.subarray(box.nonceLength),
        bytes.subarray(0, box.nonceLength),
        sharedKey,
      );
      const opened =
        clear && (JSON.parse(new TextDecoder().decode(clear)) as { from: string; content: unknown });
      if (opened?.from !== theirKey) throw refusalError('untrusted-device');
      return opened.content;
    },
  };
}

/**
 * This device's keys for calls. They need no chat engine, which a locked phone cannot run: the engine has signed
 * the public key in advance, and left the master keys that the member trusts.
 */
export class CallKeys {
  private constructor(
    private readonly memberId: string,
    readonly credentials: ChatDevice,
    readonly own: CallKey,
    private readonly secretKey: Uint8Array,
  ) {}

  /** Null until the engine has signed the key. */
  static async load(memberId: string) {
    const device = await storedKeysOf(memberId).readDevice();
    if (!device) return null;
    if (!device.callKey) throw refusalError('needs-recovery');
    const { publicKey, secretKey } = await keyPairOf(memberId);
    const isCurrent = device.callKey.publicKey === toBase64(publicKey);
    return isCurrent ? new CallKeys(memberId, device.credentials, device.callKey, secretKey) : null;
  }

  /** Refuses a master key other than the trusted one. As in chat, the first one seen is trusted. */
  async assertKnown({ userId, callKey }: CallParticipant): Promise<void> {
    const { accepted, changed } = await storedKeysOf(this.memberId).identities.read();
    const isOtherKey = callKey && callKey.masterKey !== (accepted[userId] ?? callKey.masterKey);
    if (isOtherKey || changed.includes(userId)) throw refusalError('identity-changed');
  }

  async sealerWith(participant: CallParticipant): Promise<Sealer> {
    const { userId, callKey } = participant;
    if (!callKey || !isSigned(participant, callKey)) throw refusalError('untrusted-device');
    await this.trustIfNew(userId, callKey.masterKey);
    await this.assertKnown(participant);
    const sharedKey = box.before(decode(callKey.publicKey), this.secretKey);
    return sealerFor(sharedKey, this.own.publicKey, callKey.publicKey);
  }

  private trustIfNew(userId: string, masterKey: string): Promise<void> {
    return storedKeysOf(this.memberId).identities.change((identities) => {
      if (userId in identities.accepted || identities.changed.includes(userId)) return identities;
      // An engine that is not running learns of it as it starts.
      engineLink
        .get()
        ?.call('expectIdentity', userId, masterKey)
        .catch(() => {});
      return { ...identities, accepted: { ...identities.accepted, [userId]: masterKey } };
    });
  }
}
