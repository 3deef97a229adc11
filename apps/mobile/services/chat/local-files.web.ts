import { formFile } from '../form-file';
import { base64Of } from './base64';
import type { localFiles as phoneFiles } from './local-files';

/** A blob has the app's origin, so one that a browser could run as a page, such as SVG, loses its type. */
const HARMLESS_TYPE = /^(image\/(jpeg|png|gif|webp|avif)|video\/(mp4|webm|quicktime))$/;

const written = new Set<string>();

export const localFiles: typeof phoneFiles = {
  sizeOf: async (uri) => (await formFile(uri)).size,
  read: async (uri) => base64Of(await formFile(uri)),

  write({ mimeType }, base64) {
    const text = atob(base64);
    const bytes = new Uint8Array(text.length).map((_, index) => text.charCodeAt(index));
    const type = HARMLESS_TYPE.test(mimeType) ? mimeType : 'application/octet-stream';
    const uri = URL.createObjectURL(new Blob([bytes], { type }));
    written.add(uri);
    return uri;
  },

  remove(uri) {
    URL.revokeObjectURL(uri);
    written.delete(uri);
  },

  clear: () => written.forEach(localFiles.remove),
};
