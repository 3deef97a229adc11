import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { DECK_BYTES, deckRoutes } from '@investor-network/contract/decks';
import { tooLargeMessage } from '@investor-network/contract/route';
import { call } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { formFile } from '@/services/form-file';
import { saveFile } from '@/services/save-file';
import { createStore } from '@/services/store';
import { refreshProject } from '../queries';

const PDF = 'application/pdf';
/** 20 MB over a weak mobile connection. */
const TRANSFER_TIME = 10 * 60 * 1000;

export interface DeckUpload {
  file: DocumentPickerAsset;
  /** From 0 to 1. */
  progress: number;
  /** The file stays chosen after a failure, so that it can be sent again. */
  error?: unknown;
  cancel: () => void;
}

/** By project. They go on, and keep their failure, when the editor is closed. */
export const deckUploads = createStore<Record<string, DeckUpload | undefined>>({});

export async function chooseDeck(): Promise<DocumentPickerAsset | undefined> {
  return (await getDocumentAsync({ type: PDF, base64: false })).assets?.[0];
}

/** `prepare` makes sure that the server has the project. */
export async function uploadDeck(id: string, file: DocumentPickerAsset, prepare: () => Promise<unknown>) {
  const request = new AbortController();
  const show = (upload: Pick<DeckUpload, 'progress' | 'error'> | undefined) => {
    if (!request.signal.aborted)
      deckUploads.set({ ...deckUploads.get(), [id]: upload && { ...upload, file, cancel } });
  };
  function cancel() {
    show(undefined);
    request.abort();
  }

  show({ progress: 0 });
  try {
    if ((file.size ?? 0) > DECK_BYTES) {
      const message = tooLargeMessage(deckRoutes.upload.upload);
      throw new ApiError({ statusCode: 413, code: 'payload_too_large', message });
    }
    await prepare();
    const body = new FormData();
    body.append('file', await formFile(file.uri, file.name));
    await call(deckRoutes.upload, {
      params: { id },
      body,
      signal: request.signal,
      timeout: TRANSFER_TIME,
      onUploadProgress: ({ progress = 0 }) => show({ progress }),
    });
    await refreshProject(id);
    show(undefined);
  } catch (error) {
    show({ progress: 0, error });
  }
}

/** Hands the deck to the member: a download in a browser, and the share sheet with its viewers on a phone. */
export async function saveDeck(
  route: typeof deckRoutes.read | typeof deckRoutes.review,
  id: string,
  name: string,
  onProgress?: (share: number) => void,
): Promise<void> {
  const content = await call(route, {
    params: { id },
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIME,
    onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  await saveFile(name, new Uint8Array(content as ArrayBuffer), PDF);
}
