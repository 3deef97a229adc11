import { focusManager, useIsFetching } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMe } from '@/context/me';
import { useSocketEvent } from '@/hooks/use-socket-event';
import { useStore } from '../store';
import { engineIsWanted, pageLoads, restartEngine } from './engine-link';
import { EnginePage } from './EnginePage';
import { localFiles } from './local-files';
import { engineStatus } from './state';

const QUIET_MS = 2000;

/** Asks for the engine once the first screen has loaded and been drawn. */
function AfterFirstScreen() {
  const isLoading = useIsFetching() > 0;
  useEffect(() => {
    if (isLoading) return;
    const timer = setTimeout(() => engineIsWanted.set(true), QUIET_MS);
    return () => clearTimeout(timer);
  }, [isLoading]);
  return null;
}

/** Runs the chat engine for the signed-in member. It belongs in the `background` slot. */
export function ChatEngineHost() {
  const { id } = useMe();
  const isWanted = useStore(engineIsWanted);
  const pageLoad = useStore(pageLoads);
  const hasFailed = useStore(engineStatus) === 'failed';

  useSocketEvent('ready', () => hasFailed && restartEngine());
  useEffect(
    () => focusManager.subscribe((isInFront) => isInFront && hasFailed && restartEngine()),
    [hasFailed],
  );
  useEffect(() => {
    // Decrypted files are left behind when the app is killed.
    localFiles.clear();
    return () => {
      localFiles.clear();
      engineIsWanted.set(false);
      // Commands that still wait must fail, or they would run as the next member.
      engineStatus.set('failed');
      restartEngine();
    };
  }, []);

  if (!isWanted) return <AfterFirstScreen />;
  return hasFailed ? null : <EnginePage key={pageLoad} memberId={id} />;
}
