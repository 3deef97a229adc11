import { causeOf } from '../operator-error';

/** For a job's sweep: an item that fails does not keep the others waiting, and fails the job at the end. */
export async function tryEach<Item>(
  items: Item[],
  work: (item: Item) => Promise<void>,
  failedWords: string,
): Promise<void> {
  const failures: unknown[] = [];
  for (const item of items) await work(item).catch((error) => failures.push(error));
  if (failures.length > 0)
    throw new Error(`${failures.length} of ${items.length} ${failedWords}: ${causeOf(failures[0])}`);
}
