import { generateKeyPairSync, sign } from 'node:crypto';
import { randomBase64 } from './chatter';

const unpadded = (bytes: Buffer) => bytes.toString('base64').replaceAll('=', '');

const canonicalJson = (value) =>
  JSON.stringify(value, (_, inner) =>
    inner?.constructor === Object
      ? Object.fromEntries(Object.entries(inner).sort(([a], [b]) => (a < b ? -1 : 1)))
      : inner,
  );

/** Signs as Matrix does, because Synapse checks cross-signing signatures. */
function newSigner(userId: string, keyName?: string) {
  const pair = generateKeyPairSync('ed25519');
  const publicKey = unpadded(pair.publicKey.export({ type: 'spki', format: 'der' }).subarray(-32));
  const keyId = `ed25519:${keyName ?? publicKey}`;
  return {
    publicKey,
    keyId,
    sign({ signatures = {}, ...signed }) {
      const signature = unpadded(sign(null, Buffer.from(canonicalJson(signed)), pair.privateKey));
      return {
        ...signed,
        signatures: { ...signatures, [userId]: { ...signatures[userId], [keyId]: signature } },
      };
    },
  };
}

export function deviceKeysOf({ userId, deviceId }) {
  const signer = newSigner(userId, deviceId);
  return signer.sign({
    user_id: userId,
    device_id: deviceId,
    algorithms: ['m.olm.v1.curve25519-aes-sha2', 'm.megolm.v1.aes-sha2'],
    keys: { [signer.keyId]: signer.publicKey, [`curve25519:${deviceId}`]: randomBase64() },
  });
}

export function signingKey({ userId }, usage: string) {
  const signer = newSigner(userId);
  return { ...signer, keys: { user_id: userId, usage: [usage], keys: { [signer.keyId]: signer.publicKey } } };
}

export const oneTimeKeys = (count: number) =>
  Object.fromEntries(
    Array.from({ length: count }, () => [
      `signed_curve25519:${randomBase64(6)}`,
      { key: randomBase64(), signatures: {} },
    ]),
  );
