import { useState } from 'react';
import { useDraft } from '@/hooks/use-draft';

/** Compact rows or full ones, remembered on this device. */
export function useRowSize() {
  const { isLoaded, draft, save } = useDraft<boolean>('feed-compact');
  const [chosen, setChosen] = useState<boolean>();
  const isCompact = chosen ?? draft === true;
  function toggle() {
    setChosen(!isCompact);
    save(!isCompact);
  }
  return { isLoaded, isCompact, toggle };
}
