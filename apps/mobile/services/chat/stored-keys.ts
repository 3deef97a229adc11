import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytesAsync } from 'expo-crypto';
import pLimit from 'p-limit';
import { toBase64 } from '@investor-network/chat-engine/base64';
import type { CallKey } from '@investor-network/contract/calls';
import type { ChatDevice } from '@investor-network/contract/chat';
import { API_URL } from '@/constants/server';
import { vault } from '../vault';

// What the app keeps of each member's chat outside the engine's web view, where a locked phone can read it.

export interface StoredDevice {
  credentials: ChatDevice;
  /** Null while this device lacks the member's keys. */
  callKey: CallKey | null;
}

export interface Identities {
  /** Master keys by user id. */
  accepted: Record<string, string>;
  /** Those whose new keys the member has yet to accept. */
  changed: string[];
}

const SECRET = /^[A-Za-z\d+/]{43}=$/;

/** Reads wait for the writes that were asked for before them. */
const queue = pLimit(1);

function jsonItem<Value>(key: string, initial: Value) {
  const read = async () =>
    (JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Value | null) ?? initial;
  return {
    read: () => queue(read),
    change: (change: (value: Value) => Value) =>
      queue(async () => AsyncStorage.setItem(key, JSON.stringify(change(await read())))),
    remove: () => queue(() => AsyncStorage.removeItem(key)),
  };
}

function memberList(name: string) {
  const { read, change } = jsonItem<string[]>(`chat ${name} ${API_URL}`, []);
  return {
    read,
    add: (memberId: string) => change((ids) => [...new Set([...ids, memberId])]),
    remove: (memberIds: string[]) => change((ids) => ids.filter((id) => !memberIds.includes(id))),
  };
}

/** The members who have a chat device here, signed in or not. */
export const membersWithDevices = memberList('members');
/** The members whose keys were destroyed, and whose unreadable databases the engine has yet to delete. */
export const erasedMembers = memberList('erased');

/** 32 random bytes, as base64. A damaged one is replaced. */
const secretNamed = (name: string) =>
  queue(async () => {
    const stored = await vault.read(name);
    if (stored && SECRET.test(stored)) return stored;
    const made = toBase64(await getRandomBytesAsync(32));
    await vault.write(name, made);
    return made;
  });

export function storedKeysOf(memberId: string) {
  const names = {
    storeKey: `chat-store.${memberId}`,
    callSecret: `call-secret.${memberId}`,
    device: `chat-device.${memberId}`,
  };
  const identities = jsonItem<Identities>(`chat identities ${memberId}`, { accepted: {}, changed: [] });
  return {
    identities,
    exist: () => queue(async () => (await vault.read(names.storeKey)) !== null),
    storeKey: () => secretNamed(names.storeKey),
    callSecret: () => secretNamed(names.callSecret),

    readDevice: () =>
      queue(async () => JSON.parse((await vault.read(names.device)) ?? 'null') as StoredDevice | null),
    saveDevice: (device: StoredDevice) =>
      Promise.all([
        membersWithDevices.add(memberId),
        queue(() => vault.write(names.device, JSON.stringify(device))),
      ]),

    async destroy() {
      await erasedMembers.add(memberId);
      await queue(() => Promise.all(Object.values(names).map((name) => vault.remove(name))));
      await identities.remove();
      await membersWithDevices.remove([memberId]);
    },
  };
}
