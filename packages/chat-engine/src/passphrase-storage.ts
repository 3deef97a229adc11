import { deriveRecoveryKeyFromPassphrase } from 'matrix-js-sdk/lib/crypto-api/key-passphrase.js';
import { secureRandomString } from 'matrix-js-sdk/lib/randomstring.js';
import {
  SECRET_STORAGE_ALGORITHM_V1_AES,
  ServerSideSecretStorageImpl,
  type AccountDataClient,
  type SecretStorageKey,
} from 'matrix-js-sdk/lib/secret-storage.js';
import { refusal } from './errors';
import { path, type Homeserver } from './homeserver';

/** PBKDF2-SHA-512 rounds, as in matrix-js-sdk. */
const ITERATIONS = 500_000;

export type Secrets = Partial<Record<SecretStorageKey, string>>;

/** Keyboards differ in how they compose accents, and some add a space after a word. */
export const tidyPassphrase = (passphrase: string) => passphrase.normalize('NFC').trim();

/** Matrix secret storage: secrets kept in the account's data on the server, under the recovery passphrase. */
export class PassphraseStorage {
  constructor(
    private readonly server: Homeserver,
    private readonly userId: string,
  ) {}

  async exists() {
    return (await this.storage().getDefaultKeyId()) !== null;
  }

  forget() {
    return this.storage().setDefaultKeyId(null);
  }

  async write(passphrase: string, secrets: Secrets) {
    const recipe = { algorithm: 'm.pbkdf2', iterations: ITERATIONS, salt: secureRandomString(32) } as const;
    const key = await deriveRecoveryKeyFromPassphrase(passphrase, recipe.salt, recipe.iterations);
    const storage = this.storage(key);
    const { keyId } = await storage.addKey(SECRET_STORAGE_ALGORITHM_V1_AES, { key, passphrase: recipe });
    // Cut off halfway, the account has no passphrase and is asked for one, and never one that opens half.
    await this.forget();
    for (const [name, secret] of Object.entries(secrets)) {
      await storage.store(name as SecretStorageKey, secret, [keyId]);
    }
    await storage.setDefaultKeyId(keyId);
  }

  async read(passphrase: string, names: readonly SecretStorageKey[]) {
    const [, description] = (await this.storage().getKey()) ?? [];
    if (!description) throw refusal('no-passphrase');
    const { salt, iterations } = description.passphrase;
    const key = await deriveRecoveryKeyFromPassphrase(passphrase, salt, iterations);
    const storage = this.storage(key);
    if (!(await storage.checkKey(key, description))) throw refusal('wrong-passphrase');
    return Promise.all(names.map((name) => storage.get(name)));
  }

  private storage(key?: Uint8Array<ArrayBuffer>) {
    const addressOf = (type: string) => path`/user/${this.userId}/account_data/${type}`;
    const accountData = {
      getAccountDataFromServer: (type: string) => this.server.find(addressOf(type)),
      setAccountData: (type: string, body: object) => this.server.request('PUT', addressOf(type), { body }),
    };
    // Its type asks for an event emitter as well, which the class never uses.
    return new ServerSideSecretStorageImpl(accountData as unknown as AccountDataClient, {
      getSecretStorageKey: ({ keys }) => {
        const [keyId] = Object.keys(keys);
        return Promise.resolve(key && keyId ? [keyId, key] : null);
      },
    });
  }
}
