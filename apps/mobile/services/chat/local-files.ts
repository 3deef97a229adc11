import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileDetails } from '@investor-network/chat-engine/types';

const folder = () => new Directory(Paths.cache, 'chat-files');

/** Files on this device, with their bytes as base64, which is how they cross to the engine. */
export const localFiles = {
  sizeOf: (uri: string) => Promise.resolve(new File(uri).size),
  read: (uri: string) => new File(uri).base64(),

  write({ name }: FileDetails, base64: string) {
    // The name is the sender's, so it must not lead out of the folder.
    const file = new File(folder(), randomUUID(), name.replace(/^\.+|[^\w. -]/g, '_').slice(-100));
    file.create({ intermediates: true });
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  },

  remove: (uri: string) => new File(uri).parentDirectory.delete(),

  /** Removes all that `write` made. */
  clear() {
    if (folder().exists) folder().delete();
  },
};
