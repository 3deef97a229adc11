import type { Database } from '../../../database/database';
import type { CallOf, SignedKey } from '../matrix-routes';
import type { MatrixDevice } from '../messaging-server';
import { NEXT_POSITION } from './stream';

const KEPT_ONE_TIME_KEYS = 500;

export const oneTimeKeyCountsSql = (userId: string, deviceId: string) =>
  `(SELECT jsonb_build_object('signed_curve25519', count(*)) FROM messaging.one_time_keys
    WHERE user_id = ${userId} AND device_id = ${deviceId})`;

interface PublishedKeys {
  id: string;
  master: SignedKey | null;
  selfSigning: SignedKey | null;
  userSigning: SignedKey | null;
  devices: Record<string, SignedKey> | null;
  added: { keyId: string; signerId: string; signatures: Record<string, string> }[] | null;
}

/** A device's key goes by the device's id, and a cross-signing key by its public half. */
function withSignatures(key: SignedKey, keyId: string | undefined, added: PublishedKeys['added']): SignedKey {
  const signatures = { ...key.signatures };
  for (const { signerId, ...entry } of added ?? []) {
    if (entry.keyId === keyId) signatures[signerId] = { ...signatures[signerId], ...entry.signatures };
  }
  return { ...key, signatures };
}

/** Public keys. Signatures are kept as given: every device checks them itself and trusts no server to. */
export class KeyStore {
  constructor(private readonly database: Database) {}

  upload({ userId, deviceId }: MatrixDevice, body: CallOf<'uploadKeys'>['body']) {
    const fallback = Object.keys(body.fallback_keys ?? {}).length > 0 ? body.fallback_keys : undefined;
    return this.database.transaction(async () => {
      if (body.device_keys) await this.markChanged(userId);
      await this.database.rows(
        `UPDATE messaging.devices SET keys = coalesce($3, keys), fallback_key = coalesce($4, fallback_key),
           is_fallback_used = is_fallback_used AND coalesce($4 = fallback_key, true)
         WHERE user_id = $1 AND device_id = $2`,
        [userId, deviceId, body.device_keys, fallback],
      );
      await this.database.rows(
        `INSERT INTO messaging.one_time_keys SELECT $1, $2, key, value FROM jsonb_each($3) ON CONFLICT DO NOTHING`,
        [userId, deviceId, body.one_time_keys],
      );
      await this.database.rows(
        `DELETE FROM messaging.one_time_keys WHERE user_id = $1 AND device_id = $2 AND serial <= (
           SELECT serial FROM messaging.one_time_keys WHERE user_id = $1 AND device_id = $2
           ORDER BY serial DESC OFFSET ${KEPT_ONE_TIME_KEYS} LIMIT 1)`,
        [userId, deviceId],
      );
      return this.database.one(`SELECT ${oneTimeKeyCountsSql('$1', '$2')} AS one_time_key_counts`, [
        userId,
        deviceId,
      ]);
    });
  }

  /** Whom a user has verified is that user's own business, as is the key that they verify with. */
  async query(viewerId: string, { device_keys: wanted }: CallOf<'queryKeys'>['body']) {
    const users = await this.database.rows<PublishedKeys>(
      `SELECT wanted.id, master_key AS master, self_signing_key AS "selfSigning",
         CASE WHEN u.id = $2 THEN user_signing_key END AS "userSigning",
         (SELECT jsonb_object_agg(device_id, keys) FROM messaging.devices WHERE user_id = u.id AND keys IS NOT NULL) AS devices,
         (SELECT jsonb_agg(jsonb_build_object('keyId', key_id, 'signerId', signer_id, 'signatures', signatures))
          FROM messaging.signatures WHERE user_id = u.id AND signer_id IN (u.id, $2)) AS added
       FROM unnest($1::text[]) wanted (id) LEFT JOIN messaging.users u USING (id)`,
      [Object.keys(wanted), viewerId],
    );
    const signingKeys = (usage: 'master' | 'selfSigning' | 'userSigning') =>
      Object.fromEntries(
        users.flatMap(({ id, added, [usage]: key }) =>
          key ? [[id, withSignatures(key, Object.values(key.keys)[0], added)]] : [],
        ),
      );
    const deviceKeys = ({ id, devices, added }: PublishedKeys) =>
      Object.fromEntries(
        Object.entries(devices ?? {})
          .filter(([deviceId]) => !wanted[id]?.length || wanted[id].includes(deviceId))
          .map(([deviceId, key]) => [deviceId, withSignatures(key, deviceId, added)]),
      );
    return {
      device_keys: Object.fromEntries(users.map((user) => [user.id, deviceKeys(user)])),
      master_keys: signingKeys('master'),
      self_signing_keys: signingKeys('selfSigning'),
      user_signing_keys: signingKeys('userSigning'),
      failures: {},
    };
  }

  /** Each one-time key is given out once, oldest first. When none is left, the fallback key is. */
  async claim({ one_time_keys: wanted }: CallOf<'claimKeys'>['body']) {
    const rows = await this.database.rows<{ userId: string; keys: object }>(
      `WITH wanted AS (
         SELECT users.key AS user_id, jsonb_object_keys(users.value) AS device_id FROM jsonb_each($1) users
       ), claimed AS (
         DELETE FROM messaging.one_time_keys WHERE (user_id, device_id, key_id) IN (
           SELECT w.user_id, w.device_id, oldest.key_id FROM wanted w, LATERAL (
             SELECT key_id FROM messaging.one_time_keys k WHERE (k.user_id, k.device_id) = (w.user_id, w.device_id)
             ORDER BY serial LIMIT 1 FOR UPDATE SKIP LOCKED) oldest)
         RETURNING user_id, device_id, jsonb_build_object(key_id, key) AS key
       ), fallen_back AS (
         UPDATE messaging.devices SET is_fallback_used = true WHERE fallback_key IS NOT NULL
           AND (user_id, device_id) IN (TABLE wanted EXCEPT SELECT user_id, device_id FROM claimed)
         RETURNING user_id, device_id, fallback_key
       )
       SELECT user_id AS "userId", jsonb_object_agg(device_id, key) AS keys
       FROM (TABLE claimed UNION ALL TABLE fallen_back) given GROUP BY user_id`,
      [wanted],
    );
    return {
      one_time_keys: Object.fromEntries(rows.map(({ userId, keys }) => [userId, keys])),
      failures: {},
    };
  }

  uploadSigningKeys(userId: string, keys: CallOf<'uploadSigningKeys'>['body']) {
    return this.database.transaction(async () => {
      await this.markChanged(userId);
      await this.database.rows(
        `UPDATE messaging.users SET master_key = coalesce($2, master_key),
           self_signing_key = coalesce($3, self_signing_key), user_signing_key = coalesce($4, user_signing_key)
         WHERE id = $1`,
        [userId, keys.master_key, keys.self_signing_key, keys.user_signing_key],
      );
      return {};
    });
  }

  uploadSignatures(signerId: string, signed: CallOf<'uploadSignatures'>['body']) {
    return this.database.transaction(async () => {
      await this.markChanged(signerId);
      await this.database.rows(
        `INSERT INTO messaging.signatures AS s
         SELECT u.id, keys.key, $1, keys.value->'signatures'->$1::text
         FROM jsonb_each($2) users JOIN messaging.users u ON u.id = users.key, jsonb_each(users.value) keys
         WHERE keys.value->'signatures' ? $1::text
         ON CONFLICT (user_id, key_id, signer_id) DO UPDATE SET signatures = s.signatures || excluded.signatures`,
        [signerId, signed],
      );
      return { failures: {} };
    });
  }

  /** Comes first in its transaction, so that all writers take the stream's lock before any other. */
  async markChanged(userId: string): Promise<void> {
    await this.database.rows(
      `WITH ${NEXT_POSITION} UPDATE messaging.users SET keys_changed_at = next.position FROM next WHERE id = $1`,
      [userId],
    );
  }
}
