import { t } from 'i18next';
import type { ArgumentsOf, Bridge, ResultOf } from '@investor-network/chat-engine/bridge';
import { failureOf, type Refusal } from '@investor-network/chat-engine/errors';
import { ENGINE_LIMITS, type EngineCommands } from '@investor-network/chat-engine/types';
import { CHAT_LIMITS } from '@investor-network/contract/chat';
import { ApiError } from '../api-error';
import { createStore } from '../store';
import { engineStatus, type EngineStatus } from './state';

/** The started engine. The host sets it before it reports `running`. */
export const engineLink = createStore<Bridge<EngineCommands> | null>(null);
/** Something waits for the engine, so it should start now. */
export const engineIsWanted = createStore(false);
/** Changing it replaces the engine's page with a new one. */
export const pageLoads = createStore(0);
export const reloadEnginePage = () => pageLoads.set(pageLoads.get() + 1);

/** With no screen mounted, nothing starts the engine. */
const START_MS = 90_000;

const readable = (code: string, message: string) => new ApiError({ statusCode: 400, code, message });

export function refusalError(code: Refusal) {
  const limits = { ...ENGINE_LIMITS, megabytes: CHAT_LIMITS.attachmentBytes / 1024 ** 2 };
  const defaultValue = t('common.error.unexpected');
  return readable(code, t(`chatEngine.refusal.${code}`, { ...limits, defaultValue }));
}

/** Why chat cannot be used here, ready to show. Null while it starts or runs. */
export const obstacleOf = (status: EngineStatus) =>
  status === 'starting' || status === 'running' ? null : t(`chatEngine.unavailable.${status}`);

function whenStarted() {
  engineIsWanted.set(true);
  return new Promise<Bridge<EngineCommands>>((resolve, reject) => {
    const check = (status = engineStatus.get()) => {
      const link = engineLink.get();
      if (status === 'starting') return;
      clearTimeout(deadline);
      unsubscribe();
      if (link) resolve(link);
      else reject(readable(status, obstacleOf(status) ?? t('common.error.unexpected')));
    };
    const deadline = setTimeout(check, START_MS, 'failed');
    const unsubscribe = engineStatus.subscribe(check);
    check();
  });
}

/** One of the engine's commands as a function. It starts the engine if need be, and throws ApiErrors. */
export const command =
  <Name extends keyof EngineCommands>(name: Name) =>
  async (...args: ArgumentsOf<EngineCommands[Name]>): Promise<ResultOf<EngineCommands[Name]>> => {
    const link = await whenStarted();
    return link.call(name, ...args).catch((error: unknown) => {
      const { status, code, message } = failureOf(error);
      throw status === null
        ? refusalError(code as Refusal)
        : new ApiError({ statusCode: status, code, message });
    });
  };

/** After `failed`. */
export const restartEngine = () => engineStatus.set('starting');
