import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

// Where a phone holds a member's decrypted and downloaded files, until sign-out or the next start.

const folder = () => new Directory(Paths.cache, 'private-files');

/** An empty file in a folder of its own. The name may be another member's, so it must not lead out of that. */
export function newPrivateFile(name: string) {
  const safeName = name.replace(/[^\p{L}\p{N} ._-]/gu, '_');
  // File systems count bytes, and a letter takes up to four.
  const file = new File(folder(), randomUUID(), [...safeName].slice(-60).join('').replace(/^\.+/, '_'));
  file.create({ intermediates: true });
  return file;
}

export function clearPrivateFiles() {
  if (folder().exists) folder().delete();
}
