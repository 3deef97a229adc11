import { expect } from '@playwright/test';

/** Resolves when a socket that the page opens from now on receives this event. */
export const socketEvent = (page, name) =>
  new Promise((resolve) =>
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => JSON.parse(payload).event === name && resolve(undefined)),
    ),
  );

/** Returns a function that waits until none of the page's calls to the API is under way. */
export function watchRequests(page) {
  const underWay = new Set();
  page.on('request', (request) => request.resourceType() === 'xhr' && underWay.add(request));
  for (const end of ['requestfinished', 'requestfailed']) page.on(end, (request) => underWay.delete(request));
  return () =>
    expect
      .poll(async () => {
        // Lets the app act on what it last received.
        await page.evaluate(() => new Promise(requestIdleCallback));
        return [...underWay].map((request) => request.url());
      })
      .toEqual([]);
}
