import type { vault as phoneVault } from './vault';

export const vault: typeof phoneVault = {
  read: (key) => Promise.resolve(localStorage.getItem(key)),
  write: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  remove: (key) => Promise.resolve(localStorage.removeItem(key)),
  watch(key, onChange) {
    const listener = (event: StorageEvent) => {
      if (event.key === key || event.key === null) onChange();
    };
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
  },
  // Browsers offer locks only over HTTPS and on localhost.
  lock: async (key, task) => (window.isSecureContext ? await navigator.locks.request(key, task) : task()),
};
