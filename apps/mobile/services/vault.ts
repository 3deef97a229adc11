import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, so that a call can be answered; never carried to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Small secrets. A key has only letters, digits, `.`, `-` and `_`. */
export const vault = {
  read: (key: string) => SecureStore.getItemAsync(key, OPTIONS),
  write: (key: string, value: string) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key: string) => SecureStore.deleteItemAsync(key, OPTIONS),
  /** Reports changes made by another copy of the app. A phone runs only one. */
  watch: (_key: string, _onChange: () => void) => () => {},
  /** Runs the task while no other copy of the app runs one for this key. */
  lock: <Result>(_key: string, task: () => Promise<Result>) => task(),
};
