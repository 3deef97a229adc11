import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { noticeRoutes } from '@investor-network/contract/notices';
import { usePagedRoute } from '@/hooks/use-paged-query';
import { dropRow, patchCached } from '@/services/cached-rows';
import { queryClient, refreshQueries } from '@/services/query-client';
import { signIn } from '@/services/session';
import { TOKENS } from './support/app';
import { refusal, server } from './support/server';

const queryKey = ['paged'];
const PAGES = {
  top: { items: [{ id: 'a', isRead: false }, { id: 'b' }], nextCursor: 'second' },
  second: { items: [{ id: 'c' }], nextCursor: 'third' },
  third: { items: [{ id: 'd' }], nextCursor: null },
};

const step = (action = () => {}) =>
  act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(10);
  });

/** A list with its first page. Later requests wait for `answerAll`, which also answers those that follow. */
async function openList() {
  const waiting = [];
  server.routes['GET /notices'] = ({ params }) =>
    new Promise((resolve) => waiting.push(() => resolve(PAGES[params.cursor ?? 'top'])));
  async function answerAll() {
    while (waiting.length > 0) await step(waiting.shift());
  }
  await signIn(TOKENS);
  const { result } = renderHook(() => usePagedRoute(noticeRoutes.list, { queryKey }), {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });
  await step();
  await answerAll();
  return { result, answerAll, ids: () => result.current.items.map(({ id }) => id).join('') };
}

const reload = () => void refreshQueries(queryKey);
const callOff = () => void queryClient.cancelQueries({ queryKey });

test.each([
  ['during a reload', (more) => [reload, more]],
  ['just before a reload', (more) => [more, reload]],
  ['during a reload that is called off', (more) => [reload, more, callOff]],
])('the next page, asked for once %s, arrives, and no other', async (_, stepsAround) => {
  const { result, answerAll, ids } = await openList();
  for (const action of stepsAround(() => result.current.loadMore())) await step(action);
  await answerAll();
  expect(ids()).toBe('abc');
});

test('a refresh ends with the first page, whatever was asked for before', async () => {
  const { result, answerAll, ids } = await openList();
  for (const answerFirst of [false, true]) {
    await step(() => result.current.loadMore());
    if (answerFirst) await answerAll();
    await step(() => void result.current.refresh());
    await answerAll();
    expect(ids()).toBe('ab');
  }
});

test('a refused page is asked for again only by the member', async () => {
  const { result } = await openList();
  server.routes['GET /notices'] = () => Promise.reject(refusal(503, 'Try later'));
  for (const requests of [2, 3]) {
    await step(() => result.current.loadMore());
    await step();
    expect(result.current.hasFailedMore).toBe(true);
    expect(server.requestsTo('GET /notices')).toHaveLength(requests);
  }
});

test('rows changed or dropped while the next page loads stay so', async () => {
  const { result, answerAll } = await openList();
  await step(() => result.current.loadMore());
  await step(() => patchCached('a', { isRead: true }));
  await step(() => dropRow('b'));
  await answerAll();
  expect(result.current.items).toEqual([{ id: 'a', isRead: true }, { id: 'c' }]);
});
