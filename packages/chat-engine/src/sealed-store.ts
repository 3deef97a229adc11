import { clear, createStore, delMany, entries, get, keys, set, setMany, type UseStore } from 'idb-keyval';
import type { AESEncryptedSecretStoragePayload as Sealed } from 'matrix-js-sdk/lib/@types/AESEncryptedSecretStoragePayload.js';
import decrypt from 'matrix-js-sdk/lib/utils/decryptAESSecretStorageItem.js';
import encrypt from 'matrix-js-sdk/lib/utils/encryptAESSecretStorageItem.js';
import { databaseNames } from './databases';

/** One account's records in IndexedDB, encrypted with its store key, and its unsent files' ciphertext. */
export class SealedStore {
  private readonly records: UseStore;
  private readonly files: UseStore;
  private found = new Map<string, unknown>();

  constructor(
    readonly account: string,
    readonly key: Uint8Array<ArrayBuffer>,
  ) {
    this.records = createStore(databaseNames(account).records, 'records');
    this.files = createStore(databaseNames(account).files, 'files');
  }

  /** Records that the key does not open can never be read again, so they are erased. */
  async load() {
    const opened = (await entries<string, Sealed>(this.records)).map(
      async ([name, sealed]) => [name, JSON.parse(await decrypt(sealed, this.key, name)) as unknown] as const,
    );
    const records = await Promise.all(opened).catch(() => null);
    if (records) this.found = new Map(records);
    else await Promise.all([clear(this.records), clear(this.files)]);
  }

  /** The system closes all of a page's connections together, as iOS does when it ends its storage process. */
  onClosed(listener: () => void) {
    return this.records('readonly', ({ transaction }) => transaction.db.addEventListener('close', listener));
  }

  /** The records that `load` found whose names start so. */
  loaded<Value>(prefix: string) {
    return [...this.found].filter(([name]) => name.startsWith(prefix)).map(([, value]) => value as Value);
  }

  /** Saves all of them or none. */
  async save(records: Record<string, unknown>) {
    const sealed = Object.entries(records).map(async ([name, value]): Promise<[string, Sealed]> => [
      name,
      await encrypt(JSON.stringify(value), this.key, name),
    ]);
    await setMany(await Promise.all(sealed), this.records);
  }

  saveFile(name: string, ciphertext: Uint8Array) {
    return set(name, ciphertext, this.files);
  }

  readFile(name: string) {
    return get<Uint8Array>(name, this.files);
  }

  /** Removes the records and the files of these names. */
  async remove(names: string[]) {
    if (names.length > 0) await Promise.all([delMany(names, this.records), delMany(names, this.files)]);
  }

  async removeAllBut(prefix: string) {
    this.found.clear();
    await this.remove((await keys<string>(this.records)).filter((name) => !name.startsWith(prefix)));
  }
}
