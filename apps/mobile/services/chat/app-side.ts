import type { EngineHost } from '@investor-network/chat-engine/types';
import { chatRoutes } from '@investor-network/contract/chat-routes';
import { call } from '../api';
import { formFile } from '../form-file';
import { signedInMemberId } from '../session';
import { socket } from '../socket';
import { reloadEnginePage } from './engine-link';
import { localFiles } from './local-files';
import { base64Of } from './read-blob';
import { applyUpdate } from './state';
import { storedKeysOf } from './stored-keys';

const TRANSFER_MS = 10 * 60_000;

/** What the app does for the engine, which has no network of its own. */
export const appSideFor = (memberId: string): EngineHost => ({
  request: (event, data) => socket.request<unknown>(event, data),

  async upload(roomId, base64) {
    const uri = localFiles.write({ name: 'ciphertext.bin', mimeType: 'application/octet-stream' }, base64);
    try {
      const body = new FormData();
      body.append('file', await formFile(uri));
      return (await call(chatRoutes.upload, { params: { roomId }, body, timeout: TRANSFER_MS })).uri;
    } finally {
      localFiles.remove(uri);
    }
  },

  async download(roomId, uri) {
    const request = { params: { roomId }, query: { uri }, timeout: TRANSFER_MS };
    return base64Of((await call(chatRoutes.download, { ...request, responseType: 'blob' })) as Blob);
  },

  async update(update) {
    // A page that outlives a sign-out by a moment must not write back what was erased.
    if (signedInMemberId.get() === null) return;
    const stored = storedKeysOf(memberId);
    switch (update.type) {
      case 'device':
        return void (await stored.saveDevice({ credentials: update.credentials, callKey: update.callKey }));
      case 'identities':
        // A changed key keeps its old entry until the member accepts the new one.
        return stored.identities.change(({ accepted }) => ({
          accepted: { ...accepted, ...update.accepted },
          changed: update.changed,
        }));
      case 'storage-closed':
        return reloadEnginePage();
      default:
        return applyUpdate(update);
    }
  },
});
