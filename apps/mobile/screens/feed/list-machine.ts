// When a feed's list loads, and what. Once open, it takes in others' new items only when the member asks.

/**
 * - `steady`: the rows stay. A reload caused by the member's own change reads the same rows again.
 * - `catching-up`: an old copy is painted while the top loads, which scrolling calls off.
 * - `refreshing`: the member asked for the top.
 */
export type Phase = 'steady' | 'catching-up' | 'refreshing';

/** What the device holds of the list as it opens. It is `changed` after a block, a post or the like. */
export type Copy = 'none' | 'current' | 'changed' | 'old';

export type ListEvent =
  | { type: 'opened'; copy: Copy; isMidList: boolean }
  | { type: 'refresh-asked' }
  | { type: 'scrolled' }
  | { type: 'top-settled' }
  | { type: 'reconnected'; hasRows: boolean; hasFailedMore: boolean }
  /** Muting or deleting took every loaded row, while more remain. */
  | { type: 'drained' };

export type Command = 'load-top' | 'read-again' | 'load-more' | 'cancel' | 'clear-error';

export function transition(phase: Phase, event: ListEvent): [Phase, Command?] {
  switch (event.type) {
    case 'opened':
      if (event.copy === 'none' || event.copy === 'current') return ['steady'];
      if (!event.isMidList) return ['catching-up', 'load-top'];
      return event.copy === 'changed' ? ['steady', 'read-again'] : ['steady'];
    case 'refresh-asked':
      return ['refreshing', 'load-top'];
    case 'scrolled':
      return phase === 'catching-up' ? ['steady', 'cancel'] : [phase];
    case 'top-settled':
      return ['steady'];
    case 'reconnected':
      if (!event.hasRows) return ['refreshing', 'load-top'];
      // The rows stay, and the pill offers what came meanwhile.
      return [phase, event.hasFailedMore ? 'load-more' : 'clear-error'];
    case 'drained':
      return [phase, 'load-more'];
  }
}
