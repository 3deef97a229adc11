import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useEffect, useMemo, useRef, useState } from 'react';
import { ALREADY_SENT } from '@investor-network/contract/posts';
import { toast } from '@/components/toast';
import { useMe } from '@/context/me';
import { ApiError } from '@/services/api-error';
import { draftsOf } from '@/services/drafts';
import { createStore, useStore } from '@/services/store';

export type ChangeDraft<Draft> = (change: Partial<Draft> | ((draft: Draft) => Partial<Draft>)) => void;

/** `clientId` is kept with the draft, so that sending again posts once, even after the app was closed. */
type Kept<Draft> = Draft & { clientId: string };

/** Each draft has a storage key of its own, so that sending one never clears another of the same name. */
interface Entry<Draft> {
  key: string;
  draft: Kept<Draft>;
  /** It was found on the device, and not started on this screen. */
  isRestored: boolean;
}

interface Options<Draft, Result> {
  name: string;
  blank: Draft;
  isEmpty: (draft: Draft) => boolean;
  deliver: (draft: Kept<Draft>, change: ChangeDraft<Draft>) => Promise<Result>;
}

/** The drafts that some screen is sending. They stay on the device, and no other screen opens them. */
const beingSent = createStore<{ memberId: string; key: string; draft: unknown }[]>([]);

const isKeyOf = (name: string, key: string) => key === name || key.startsWith(`${name} #`);

async function newestUnsent<Draft>(memberId: string, name: string): Promise<Entry<Draft> | undefined> {
  const drafts = draftsOf(memberId);
  const key = (await drafts.names())
    .filter((key) => isKeyOf(name, key) && !beingSent.get().some((sent) => sent.key === key))
    .sort()
    .pop();
  const draft = key && (await drafts.read<Kept<Draft>>(key));
  return key && draft ? { key, draft, isRestored: true } : undefined;
}

/** Writing that is saved on the device at every change, and sent only when the member says so. */
export function useSendableDraft<Draft extends object, Result>({
  name,
  blank,
  isEmpty,
  deliver,
}: Options<Draft, Result>) {
  const { id: memberId } = useMe();
  const drafts = useMemo(() => draftsOf(memberId), [memberId]);
  const allBeingSent = useStore(beingSent);
  const [shown, setShown] = useState<{ name: string; entry?: Entry<Draft> }>();
  // A delivery goes on after its screen has closed, so it works on this and not on React's state.
  const latest = useRef<{ name: string; entry?: Entry<Draft>; isClosed?: boolean }>({ name });

  function show(entry: Entry<Draft> | undefined) {
    latest.current.entry = entry;
    setShown({ name: latest.current.name, entry });
  }

  useEffect(() => {
    latest.current = { name };
    const opened = latest.current;
    return () => void (opened.isClosed = true);
  }, [name]);

  // Also after each delivery, so that a draft that failed elsewhere returns to an empty screen.
  useEffect(() => {
    let isCurrent = true;
    void newestUnsent<Draft>(memberId, name).then((found) => {
      if (!isCurrent) return;
      latest.current.entry ??= found;
      setShown({ name, entry: latest.current.entry });
    }, toast.error);
    return () => void (isCurrent = false);
  }, [memberId, name, allBeingSent]);

  function keep(entry: Entry<Draft>) {
    const saving = isEmpty(entry.draft) ? drafts.remove(entry.key) : drafts.write(entry.key, entry.draft);
    saving.catch(toast.error);
  }

  function changed(entry: Entry<Draft> | undefined, given: Parameters<ChangeDraft<Draft>>[0]): Entry<Draft> {
    const clientId = randomUUID();
    const { key, draft, isRestored } = entry ?? {
      key: `${name} #${Date.now()} ${clientId}`,
      draft: { ...blank, clientId },
      isRestored: false,
    };
    const next = { ...draft, ...(typeof given === 'function' ? given(draft) : given) };
    return { key, draft: next, isRestored: isRestored && !isEmpty(next) };
  }

  function applyChange(given: Parameters<ChangeDraft<Draft>>[0]): Entry<Draft> {
    const entry = changed(latest.current.entry, given);
    keep(entry);
    show(entry);
    return entry;
  }
  const change: ChangeDraft<Draft> = applyChange;

  function clear() {
    const { entry } = latest.current;
    if (entry) drafts.remove(entry.key).catch(toast.error);
    show(undefined);
  }

  async function send(last: Partial<Draft>): Promise<Result> {
    const screen = latest.current;
    const { key, draft } = applyChange(last);
    const changeSent: ChangeDraft<Draft> = (given) => {
      if (screen.entry?.key !== key) return;
      keep((screen.entry = changed(screen.entry, given)));
      if (!screen.isClosed) show(screen.entry);
    };
    beingSent.set([...beingSent.get(), { memberId, key, draft }]);
    try {
      const result = await deliver(draft, changeSent);
      await drafts.remove(key).catch(toast.error);
      if (!screen.isClosed && screen.entry?.key === key) show(undefined);
      return result;
    } catch (error) {
      // The member has now been told of the earlier version, and may send this one as well.
      if (error instanceof ApiError && error.code === ALREADY_SENT)
        changeSent((sent) => ({ ...sent, clientId: randomUUID() }));
      if (screen.isClosed) toast.info(t('drafts.notSent'));
      throw error;
    } finally {
      beingSent.set(beingSent.get().filter((sent) => sent.key !== key));
    }
  }

  const isLoaded = shown?.name === name;
  const entry = isLoaded ? shown.entry : undefined;
  const draft: Draft = entry?.draft ?? blank;
  return {
    isLoaded,
    draft,
    /** Say so with `RestoredNotice`. */
    isRestored: entry?.isRestored ?? false,
    /** A draft of this name that a screen, since closed, is still sending. */
    sentEarlier: allBeingSent.find(
      (sent) => sent.memberId === memberId && isKeyOf(name, sent.key) && sent.key !== entry?.key,
    )?.draft as Draft | undefined,
    change,
    clear,
    sending: useMutation({ mutationFn: send }),
  };
}
