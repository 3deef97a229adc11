import { del, get, keys, set } from 'idb-keyval';

// A blob's address dies with the page, and localStorage is too small for images.
const PREFIX = 'draft-image ';
const entryOf = (key: string) => PREFIX + key;

export async function keepImage(key: string, uri: string): Promise<void> {
  await set(entryOf(key), await (await fetch(uri)).blob());
}

export async function keptImageUri(key: string): Promise<string | null> {
  const image = await get<Blob>(entryOf(key));
  return image ? URL.createObjectURL(image) : null;
}

export const dropImage = (key: string): Promise<void> => del(entryOf(key));

export async function keptImageKeys(): Promise<string[]> {
  return (await keys<string>()).flatMap((entry) =>
    entry.startsWith(PREFIX) ? entry.slice(PREFIX.length) : [],
  );
}
