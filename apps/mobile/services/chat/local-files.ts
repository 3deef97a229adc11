import { File } from 'expo-file-system';
import type { FileDetails } from '@investor-network/chat-engine/types';
import { clearPrivateFiles, newPrivateFile } from '../private-cache';

/** Files on this device, with their bytes as base64, which is how they cross to the engine. */
export const localFiles = {
  sizeOf: (uri: string) => Promise.resolve(new File(uri).size),
  read: (uri: string) => new File(uri).base64(),

  write({ name }: FileDetails, base64: string) {
    const file = newPrivateFile(name);
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  },

  remove: (uri: string) => new File(uri).parentDirectory.delete(),

  /** Removes all that `write` made, and on a phone the copies that were handed to the share sheet. */
  clear: clearPrivateFiles,
};
