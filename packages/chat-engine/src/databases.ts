/** An account's databases in IndexedDB. Stored keys are found by these names, so they must never change. */
export const databaseNames = (account: string) => ({
  records: `chat-records ${account}`,
  files: `chat-files ${account}`,
  /** Followed by a device id. */
  keysPrefix: `chat-keys ${account} `,
});

/** A database that is still open goes when it closes. */
export async function deleteKeyStores(account: string) {
  for (const { name } of await indexedDB.databases()) {
    if (name?.startsWith(databaseNames(account).keysPrefix)) indexedDB.deleteDatabase(name);
  }
}

export async function deleteAllStores(account: string) {
  const { records, files } = databaseNames(account);
  for (const name of [records, files]) indexedDB.deleteDatabase(name);
  await deleteKeyStores(account);
}
