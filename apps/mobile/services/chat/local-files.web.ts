import { fromBase64 } from '@investor-network/chat-engine/base64';
import { formFile } from '../form-file';
import { base64Of } from './read-blob';
import type { localFiles as phoneFiles } from './local-files';

/** A blob has the app's origin, so one that a browser could run as a page, such as SVG, loses its type. */
const HARMLESS_TYPE = /^(image\/(jpeg|png|gif|webp|avif)|video\/(mp4|webm|quicktime))$/;

const written = new Set<string>();

export const localFiles: typeof phoneFiles = {
  sizeOf: async (uri) => (await formFile(uri)).size,
  read: async (uri) => base64Of(await formFile(uri)),

  write({ mimeType }, base64) {
    const type = HARMLESS_TYPE.test(mimeType) ? mimeType : 'application/octet-stream';
    const uri = URL.createObjectURL(new Blob([fromBase64(base64)], { type }));
    written.add(uri);
    return uri;
  },

  remove(uri) {
    URL.revokeObjectURL(uri);
    written.delete(uri);
  },

  clear: () => written.forEach(localFiles.remove),
};
