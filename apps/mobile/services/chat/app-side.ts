import type { EngineHost } from '@investor-network/chat-engine/types';
import { attachmentPath, chatPath, type Attachment } from '@investor-network/contract/chat';
import { api } from '../api';
import { formFile } from '../form-file';
import { socket } from '../socket';
import { localFiles } from './local-files';
import { base64Of } from './read-blob';
import { applyUpdate } from './state';

const TRANSFER_MS = 10 * 60_000;

/** What the app does for the engine, which has no network of its own. */
export const appSide: EngineHost = {
  request: (event, data) => socket.request<unknown>(event, data),

  async upload(roomId, base64) {
    const uri = localFiles.write({ name: 'ciphertext.bin', mimeType: 'application/octet-stream' }, base64);
    try {
      const body = new FormData();
      body.append('file', await formFile(uri));
      const options = { headers: { 'Content-Type': 'multipart/form-data' }, timeout: TRANSFER_MS };
      return (await api.post<Attachment>(`${chatPath(roomId)}/attachments`, body, options)).uri;
    } finally {
      localFiles.remove(uri);
    }
  },

  download: async (roomId, uri) =>
    base64Of(
      await api.get<Blob>(attachmentPath(roomId, uri), { responseType: 'blob', timeout: TRANSFER_MS }),
    ),

  update: (update) => Promise.resolve(applyUpdate(update)),
};
