import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { ALREADY_SENT } from '@investor-network/contract/posts';
import { useDraft } from '@/hooks/use-draft';
import { ApiError } from '@/services/api-error';

export type ChangeDraft<Draft> = (change: Partial<Draft> | ((draft: Draft) => Partial<Draft>)) => void;

/** `clientId` is kept with the draft, so that sending again posts once, even after the app was closed. */
type Kept<Draft> = Draft & { clientId: string };

interface Options<Draft, Result> {
  name: string;
  blank: Draft;
  isEmpty: (draft: Draft) => boolean;
  deliver: (draft: Kept<Draft>, change: ChangeDraft<Draft>) => Promise<Result>;
}

/** Writing that is saved on the device at every change, and sent only when the member says so. */
export function useSendableDraft<Draft extends object, Result>({
  name,
  blank,
  isEmpty,
  deliver,
}: Options<Draft, Result>) {
  const { isLoaded, draft: stored, save, discard } = useDraft<Kept<Draft>>(name);
  const renewed = (draft: Draft) => ({ ...draft, clientId: randomUUID() });
  const [fresh] = useState(() => renewed(blank));
  const [edited, setEdited] = useState<Kept<Draft>>();
  const draft = edited ?? stored ?? fresh;

  useEffect(() => {
    if (!edited) return;
    if (isEmpty(edited)) discard();
    else save(edited);
  }, [edited, isEmpty, save, discard]);

  const change: ChangeDraft<Draft> = (given) =>
    setEdited((current = draft) => ({
      ...current,
      ...(typeof given === 'function' ? given(current) : given),
    }));

  function clear() {
    setEdited(renewed(blank));
    // The screen may be gone by now, and its effect with it.
    discard();
  }

  const sending = useMutation({
    mutationFn: (last: Partial<Draft>) => deliver({ ...draft, ...last }, change),
    onMutate: (last) => change(last),
    onSuccess: clear,
    onError(error) {
      // The member has now been told of the earlier version, and may send this one as well.
      if (error instanceof ApiError && error.code === ALREADY_SENT)
        setEdited((current = draft) => renewed(current));
    },
  });

  return { isLoaded, draft, change, clear, sending };
}
