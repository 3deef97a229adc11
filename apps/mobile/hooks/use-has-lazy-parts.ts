import { Platform } from 'react-native';
import { createStore, useStore } from '@/services/store';

// Apart from the parts themselves, which a phone's screens could not import without a cycle.
export const hasLazyParts = createStore(Platform.OS !== 'web');

/** False only on the web, until the first screen is drawn and the rest has loaded. What can wait, waits for it. */
export const useHasLazyParts = () => useStore(hasLazyParts);
