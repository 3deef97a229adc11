import { useCallback, useEffect, useMemo, useState } from 'react';
import { toast } from '@/components/toast';
import { useMe } from '@/context/me';
import { draftsOf } from '@/services/drafts';

/** A value kept on this device for the signed-in member. `draft` is what was there when the screen opened. */
export function useDraft<Value>(name: string) {
  const { id } = useMe();
  const drafts = useMemo(() => draftsOf(id), [id]);
  const [found, setFound] = useState<{ name: string; draft: Value | null }>();

  useEffect(() => {
    void drafts.read<Value>(name).then((draft) => setFound({ name, draft }));
  }, [drafts, name]);

  const isLoaded = found?.name === name;
  return {
    isLoaded,
    draft: isLoaded ? found.draft : null,
    save: useCallback((value: Value) => void drafts.write(name, value).catch(toast.error), [drafts, name]),
    discard: useCallback(() => void drafts.remove(name).catch(toast.error), [drafts, name]),
  };
}
