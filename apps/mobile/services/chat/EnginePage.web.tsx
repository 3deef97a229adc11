import { Asset } from 'expo-asset';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import page from '@investor-network/chat-engine/engine.html';
import { engineStatus } from './state';
import { usePageLink } from './use-page-link';

/** After a reload, the page before it may hold the lock for a moment more. */
const LOCK_GRACE_MS = 1000;

/** Two engines on one store would corrupt it. A second tab waits, and takes over when the first closes. */
function useSoleTab(memberId: string) {
  const [isSole, setIsSole] = useState(false);
  useEffect(() => {
    if (!window.isSecureContext) return engineStatus.set('insecure');
    const leaving = new AbortController();
    const { signal } = leaving;
    const grace = setTimeout(() => engineStatus.set('other-tab'), LOCK_GRACE_MS);
    const hold = () => {
      clearTimeout(grace);
      if (signal.aborted) return;
      engineStatus.set('starting');
      setIsSole(true);
      return new Promise((release) => signal.addEventListener('abort', release));
    };
    navigator.locks
      .request(`chat ${memberId}`, { signal }, hold)
      .catch(() => signal.aborted || engineStatus.set('failed'));
    return () => {
      clearTimeout(grace);
      leaving.abort();
    };
  }, [memberId]);
  return isSole;
}

function HiddenFrame({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const frame = useRef<HTMLIFrameElement>(null);
  const post = useCallback(
    (text: string) => frame.current?.contentWindow?.postMessage(text, location.origin),
    [],
  );
  const receive = usePageLink(memberId, post);

  useEffect(() => {
    const listener = ({ source, origin, data }: MessageEvent<string>) => {
      if (source === frame.current?.contentWindow && origin === location.origin) receive(data);
    };
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, [receive]);

  // A frame that could not be fetched fires `load` too.
  const checkPage = () =>
    frame.current?.contentDocument?.getElementById('wasm') ?? engineStatus.set('failed');
  return (
    <iframe
      ref={frame}
      hidden
      title={t('chatEngine.pageTitle')}
      src={Asset.fromModule(page).uri}
      onLoad={checkPage}
    />
  );
}

export function EnginePage({ memberId }: { memberId: string }) {
  return useSoleTab(memberId) ? <HiddenFrame memberId={memberId} /> : null;
}
