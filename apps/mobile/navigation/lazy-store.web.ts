import { hasLazyParts } from '@/hooks/use-has-lazy-parts';
import { unreachableError } from '@/services/api-error';
import { createStore } from '@/services/store';
import type { LazyState } from './lazy-store';

export const lazyState = createStore<LazyState>({});

export function loadLazyParts() {
  if (lazyState.get().parts) return;
  import('./lazy-parts').then(
    (parts) => {
      lazyState.set({ parts });
      hasLazyParts.set(true);
    },
    () => lazyState.set({ error: unreachableError() }),
  );
}
