import { randomUUID } from 'node:crypto';
import { serve } from '../support/loopback';
import { rss } from './feeds';

/** Settings under which an API can reach the server below, and has no other source to poll. */
export const LOOPBACK_ONLY = { ALLOWED_PRIVATE_ADDRESSES: '127.0.0.1', NEWS_DEFAULT_SOURCES: 'off' };

/** Publishers on loopback. */
export async function startSourceServer() {
  const pages = new Map();
  const server = await serve((request, response) => {
    const page = pages.get(request.url);
    page.requests.push(request.headers);
    if (typeof page.answer === 'function') return page.answer(response, request);
    response.end(Array.isArray(page.answer) ? rss(page.answer) : page.answer);
  });
  return {
    /** `answer` is RSS items, a body, or a function of the response. A test may replace it. */
    serve(answer) {
      const path = `/${randomUUID()}`;
      const page = { url: server.url + path, answer, requests: [] };
      pages.set(path, page);
      return page;
    },
    stop: server.close,
  };
}
