/** On a phone the databases are in the engine's web view, which deletes them when it next starts. */
export const deleteStores = (_memberId: string) => Promise.resolve();
