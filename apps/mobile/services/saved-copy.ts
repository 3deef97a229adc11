import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { API_URL } from '@/constants/server';
import { ME_KEY, queryClient } from './query-client';
import { SAVED_COPY_VERSION, upgraded } from './saved-copy-upgrade';

const KEY = 'saved-copy';
// Android cannot read back a value over about 2 MB, and a character takes up to three bytes.
const LIMITS = { characters: 500_000, pages: 3, days: 30 };

type SavedQuery = PersistedClient['clientState']['queries'][number];

function firstPages(data: unknown) {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, LIMITS.pages), pageParams: pageParams.slice(0, LIMITS.pages) };
}

/** The last good result, without the failure of any later fetch. */
function lastResult({ state, promise, ...query }: SavedQuery): SavedQuery {
  const data = firstPages(state.data);
  return { ...query, state: { ...state, data, status: 'success', error: null, fetchFailureReason: null } };
}

const priority = ({ queryKey, state }: SavedQuery) =>
  String(queryKey) === String(ME_KEY) ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;

/** Keeps the member's own record, then the newest results that fit. */
function serialize(client: PersistedClient) {
  let room = LIMITS.characters;
  const queries = client.clientState.queries
    .map(lastResult)
    .sort((a, b) => priority(b) - priority(a))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...client, version: SAVED_COPY_VERSION, clientState: { mutations: [], queries } });
}

function deserialize(text: string) {
  const client = JSON.parse(text) as PersistedClient & { version?: number };
  if (client.version === SAVED_COPY_VERSION) return client;
  for (const { state } of client.clientState.queries) state.data = upgraded(state.data);
  return client;
}

let stopSaving = () => {};

/** Loads this member's saved results and keeps saving them. Another's copy, or an unreadable one, is dropped. */
export async function openSavedCopy(memberId: string) {
  let isOpen = true;
  const persister = createAsyncStoragePersister({
    key: KEY,
    serialize,
    deserialize,
    throttleTime: 500,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // A throttled write can come due after sign-out.
      setItem: (key, value) => isOpen && AsyncStorage.setItem(key, value),
    },
  });
  const options = { queryClient, persister, buster: `${API_URL} ${memberId}` };
  await persistQueryClientRestore({ ...options, maxAge: LIMITS.days * 24 * 60 * 60 * 1000 }).catch(() => {});
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.saved === true && state.data !== undefined,
    },
  });
  stopSaving = () => {
    isOpen = false;
    unsubscribe();
  };
}

export async function wipeSavedCopy() {
  stopSaving();
  queryClient.clear();
  await AsyncStorage.removeItem(KEY);
}
