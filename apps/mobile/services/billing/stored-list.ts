import { draftsOf } from '../drafts';

interface Entry {
  storeTransactionId: string;
}

let lastChange: Promise<unknown> = Promise.resolve();

/** One member's transactions on this device, by id. They outlive the app's process and sign-out. */
export function storedList<Item extends Entry>(memberId: string, name: string) {
  const storage = draftsOf(memberId);
  const read = async () => (await storage.read<Item[]>(name)) ?? [];

  // Changes take turns, so that two at once cannot drop each other's entry.
  function replace(id: string, items: Item[]) {
    const change = lastChange.then(async () => {
      const others = (await read()).filter(({ storeTransactionId }) => storeTransactionId !== id);
      await storage.write(name, [...others, ...items]);
    });
    lastChange = change.catch(() => {});
    return change;
  }

  return {
    read,
    put: (item: Item) => replace(item.storeTransactionId, [item]),
    remove: (id: string) => replace(id, []),
  };
}
