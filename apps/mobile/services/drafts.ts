import AsyncStorage from '@react-native-async-storage/async-storage';
import { API_URL } from '@/constants/server';

/** One member's own values on this device. They outlive sign-out and are no part of the saved copy. */
export function draftsOf(memberId: string) {
  const keyOf = (name: string) => `draft ${API_URL} ${memberId} ${name}`;
  return {
    /** Null when there is none, or when it cannot be read. */
    async read<Value>(name: string): Promise<Value | null> {
      try {
        return JSON.parse((await AsyncStorage.getItem(keyOf(name))) ?? 'null') as Value | null;
      } catch {
        return null;
      }
    },
    write: (name: string, value: unknown) => AsyncStorage.setItem(keyOf(name), JSON.stringify(value)),
    remove: (name: string) => AsyncStorage.removeItem(keyOf(name)),
  };
}
