import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { compactDecrypt } from 'jose/jwe/compact/decrypt';
import { CompactEncrypt } from 'jose/jwe/compact/encrypt';
import { generateKeyPair } from 'node:crypto';
import { promisify } from 'node:util';
import { Secrets } from '../common/secrets';
import { Database } from '../database/database';

export interface Signer {
  handle: string;
  /** PKCS #8, as PEM. */
  privateKey: string;
}

export interface StoredKeys {
  publicKey: string;
  encryptedKey: string;
}

/** Actors' private keys, stored as JWE under a key from the server's secret. A copy of the database cannot sign. */
@Injectable()
export class SigningKeys implements OnModuleInit {
  private readonly logger = new Logger('Federation');

  constructor(
    private readonly database: Database,
    private readonly secrets: Secrets,
  ) {}

  /** Encrypts keys that were stored in the clear. A migration cannot, because it does not have the secret. */
  async onModuleInit(): Promise<void> {
    const clear = await this.database.rows<{ id: string; pem: string }>(
      `SELECT id, private_key AS pem FROM local_actors WHERE private_key LIKE '-----BEGIN%'`,
    );
    for (const { id, pem } of clear) {
      const sql = 'UPDATE local_actors SET private_key = $3 WHERE id = $1 AND private_key = $2';
      await this.database.rows(sql, [id, pem, await this.encrypt(pem)]);
    }
  }

  async make(): Promise<StoredKeys> {
    const { publicKey, privateKey } = await promisify(generateKeyPair)('rsa', {
      modulusLength: 2048,
      publicKeyEncoding: { type: 'spki', format: 'pem' },
      privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
    });
    return { publicKey, encryptedKey: await this.encrypt(privateKey) };
  }

  /**
   * Nothing if there is no such actor. A key that was encrypted under another secret is replaced: other servers
   * fetch the actor again when a signature does not fit the key that they know.
   */
  async signer(handle: string): Promise<Signer | undefined> {
    const stored = await this.database.first<{ key: string }>(
      'SELECT private_key AS key FROM local_actors WHERE handle = $1',
      [handle],
    );
    if (!stored) return undefined;
    const opened = await compactDecrypt(stored.key, this.storageKey).catch(() => undefined);
    if (opened) return { handle, privateKey: Buffer.from(opened.plaintext).toString() };

    this.logger.warn('A signing key was stored under another SECRET, and is replaced by a new one');
    const { publicKey, encryptedKey } = await this.make();
    await this.database.rows(
      'UPDATE local_actors SET public_key = $3, private_key = $4 WHERE handle = $1 AND private_key = $2',
      [handle, stored.key, publicKey, encryptedKey],
    );
    return this.signer(handle);
  }

  private encrypt(pem: string): Promise<string> {
    return new CompactEncrypt(Buffer.from(pem))
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .encrypt(this.storageKey);
  }

  private get storageKey() {
    return this.secrets.key('federation-signing-keys');
  }
}
