import { shareAsync } from 'expo-sharing';
import { newPrivateFile } from './private-cache';

/** Hands a file to the member: the share sheet here, a download in a browser. */
export async function saveFile(name: string, content: string | Uint8Array<ArrayBuffer>, mimeType: string) {
  const file = newPrivateFile(name);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
