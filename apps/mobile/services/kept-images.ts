import { Directory, File, Paths } from 'expo-file-system';

// The picker leaves images in the cache, which the system may empty. A draft's go among the app's documents.
const folder = () => new Directory(Paths.document, 'draft-images');
const fileOf = (key: string) => new File(folder(), `${key}.jpg`);

export async function keepImage(key: string, uri: string): Promise<void> {
  folder().create({ idempotent: true });
  await new File(uri).move(fileOf(key));
}

/** Null if the image is no longer there. */
export function keptImageUri(key: string): Promise<string | null> {
  const file = fileOf(key);
  return Promise.resolve(file.exists ? file.uri : null);
}

export async function dropImage(key: string): Promise<void> {
  if (await keptImageUri(key)) fileOf(key).delete();
}

export function keptImageKeys(): Promise<string[]> {
  const files = folder().exists ? folder().list() : [];
  return Promise.resolve(files.map(({ name }) => name.replace(/\.jpg$/, '')));
}
