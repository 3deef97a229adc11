import { useEffect, useState } from 'react';
import { POST_LIMITS, type SuggestedTags } from '@investor-network/contract/posts';
import { api } from '@/services/api';

const NONE: SuggestedTags = { industry: null, region: null, topic: null };
const PAUSE = 600;

/** Asks the server once typing pauses. Suggestions only help, so a failure leaves the last ones. */
export function useSuggestedTags(text: string): SuggestedTags {
  const [suggested, setSuggested] = useState(NONE);
  const body = text.trim().slice(0, POST_LIMITS.body.max);
  useEffect(() => {
    if (body === '') return;
    const request = new AbortController();
    const timer = setTimeout(() => {
      api
        .post<SuggestedTags>('/posts/suggestions', { body }, { signal: request.signal })
        .then(setSuggested, () => undefined);
    }, PAUSE);
    return () => {
      clearTimeout(timer);
      request.abort();
    };
  }, [body]);
  return body === '' ? NONE : suggested;
}
