import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a file to the member: the share sheet here, a download in a browser. */
export async function saveFile(name: string, content: string | Uint8Array<ArrayBuffer>, mimeType: string) {
  // The name may come from another member, and must not lead out of the folder.
  const file = new File(Paths.cache, name.replace(/[^\p{L}\p{N} ._-]|^\.+/gu, '_'));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
