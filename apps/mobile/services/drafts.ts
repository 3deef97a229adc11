import AsyncStorage from '@react-native-async-storage/async-storage';
import { API_URL } from '@/constants/server';
import { dropImage, keptImageKeys } from './kept-images';

/** How often each member's drafts were all removed since the app started. */
const removals = new Map<string, number>();

/** One member's own values on this device. They are no part of the saved copy. */
export function draftsOf(memberId: string) {
  const prefix = `draft ${API_URL} ${memberId} `;
  const keys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const removalsAtStart = removals.get(memberId);
  const wereRemoved = () => removals.get(memberId) !== removalsAtStart;
  return {
    /** Null when there is none, or when it cannot be read. */
    async read<Value>(name: string): Promise<Value | null> {
      try {
        return JSON.parse((await AsyncStorage.getItem(prefix + name)) ?? 'null') as Value | null;
      } catch {
        return null;
      }
    },
    async write(name: string, value: unknown): Promise<void> {
      if (!wereRemoved()) await AsyncStorage.setItem(prefix + name, JSON.stringify(value));
    },
    remove: (name: string) => AsyncStorage.removeItem(prefix + name),
    names: async () => (await keys()).map((key) => key.slice(prefix.length)),
    /** With their pictures. Work that began earlier, such as a slow save, can write nothing back afterwards. */
    async removeAll(): Promise<void> {
      removals.set(memberId, (removals.get(memberId) ?? 0) + 1);
      const drafts = await AsyncStorage.multiGet(await keys());
      await AsyncStorage.multiRemove(drafts.map(([key]) => key));
      // All members' pictures are kept together, and a draft names its own by their random keys.
      for (const picture of await keptImageKeys())
        if (drafts.some(([, draft]) => draft?.includes(picture))) await dropImage(picture);
    },
    wereRemoved,
  };
}
