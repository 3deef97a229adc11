import pLimit from 'p-limit';
import { draftsOf } from '../drafts';

interface Entry {
  storeTransactionId: string;
}

const queue = pLimit(1);

/** One member's transactions on this device, by id. They outlive the app's process and sign-out. */
export function storedList<Item extends Entry>(memberId: string, name: string) {
  const storage = draftsOf(memberId);
  const read = async () => (await storage.read<Item[]>(name)) ?? [];

  // Changes are queued, so that two at once cannot drop each other's entry.
  function replace(id: string, items: Item[]) {
    return queue(async () => {
      const others = (await read()).filter(({ storeTransactionId }) => storeTransactionId !== id);
      await storage.write(name, [...others, ...items]);
    });
  }

  return {
    read,
    put: (item: Item) => replace(item.storeTransactionId, [item]),
    remove: (id: string) => replace(id, []),
  };
}
