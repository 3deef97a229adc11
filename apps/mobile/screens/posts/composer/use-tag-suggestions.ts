import { useEffect, useEffectEvent } from 'react';
import { POST_LIMITS, postRoutes, type SuggestedTags } from '@investor-network/contract/posts';
import { call } from '@/services/api';
import { useIsOnline } from '@/services/connection';

const PAUSE = 600;

/** Asks the server once typing pauses, and on coming back online. Suggestions only help, so a failure is ignored. */
export function useTagSuggestions(text: string, onSuggested: (tags: SuggestedTags) => void) {
  const body = text.trim().slice(0, POST_LIMITS.body.max);
  const isOnline = useIsOnline();
  const suggest = useEffectEvent(onSuggested);
  useEffect(() => {
    if (body === '' || !isOnline) return;
    const request = new AbortController();
    const timer = setTimeout(() => {
      call(postRoutes.suggestTags, { body: { body }, signal: request.signal }).then(suggest, () => undefined);
    }, PAUSE);
    return () => {
      clearTimeout(timer);
      request.abort();
    };
  }, [body, isOnline]);
}
