import { generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { box } from 'tweetnacl';
import { callKeyStatement } from '@investor-network/contract/calls';
import { callPublicKeyOf } from '@/services/calls/call-keys';
import { storedKeysOf } from '@/services/chat/stored-keys';

const encode = (bytes) => Buffer.from(bytes).toString('base64');
const decode = (base64) => Uint8Array.from(Buffer.from(base64, 'base64'));
const unpadded = (bytes) => encode(bytes).replace(/=+$/, '');

/** Signs as the engine does, with a new master key. */
function signedKey(device, publicKey) {
  const master = generateKeyPairSync('ed25519');
  const signature = sign(null, Buffer.from(callKeyStatement(device, publicKey)), master.privateKey);
  const masterKey = master.publicKey.export({ type: 'spki', format: 'der' }).subarray(-32);
  return { publicKey, masterKey: unpadded(masterKey), signature: unpadded(signature) };
}

/** Leaves on the phone what the engine left when it last ran, and gives that device as a participant. */
export async function storeOwnKeys(member) {
  const device = { userId: '@ada', deviceId: 'ADA' };
  const callKey = signedKey(device, await callPublicKeyOf(member.id));
  await storedKeysOf(member.id).saveDevice({ credentials: { ...device, secret: 'secret' }, callKey });
  return { member, ...device, callKey };
}

/** Another participant, with the other end of the sealing. */
export function newCaller(name) {
  const device = { userId: `@${name}`, deviceId: name.toUpperCase() };
  const { publicKey, secretKey } = box.keyPair.fromSecretKey(Uint8Array.from(randomBytes(32)));
  const callKey = signedKey(device, encode(publicKey));
  return {
    participant: { member: { id: name, displayName: name, avatarUrl: null }, ...device, callKey },
    seal(to, content) {
      const nonce = Uint8Array.from(randomBytes(box.nonceLength));
      const clear = Uint8Array.from(Buffer.from(JSON.stringify({ from: callKey.publicKey, content })));
      return encode([...nonce, ...box(clear, nonce, decode(to.callKey.publicKey), secretKey)]);
    },
    open(from, payload) {
      const [nonce, sealed] = [
        decode(payload).slice(0, box.nonceLength),
        decode(payload).slice(box.nonceLength),
      ];
      const clear = box.open(sealed, nonce, decode(from.callKey.publicKey), secretKey);
      return JSON.parse(Buffer.from(clear).toString()).content;
    },
  };
}
