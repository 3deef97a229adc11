import { ApiError, unreachableError } from '@/services/api-error';
import { dropRow, dropRowIfGone, findCachedRow, rowsOf } from '@/services/cached-rows';
import { queryClient } from '@/services/query-client';

const page = (...ids) => ({ items: ids.map((id) => ({ id })), nextCursor: null });
const idsIn = (queryKey) => rowsOf(queryClient.getQueryData(queryKey)).map(({ id }) => id);

beforeEach(() => {
  queryClient.setQueryData(
    ['paged'],
    { pages: [page('a'), page('b', 'c')], pageParams: [null, 'x'] },
    { updatedAt: 1 },
  );
  queryClient.setQueryData(['plain'], page('b', 'd'), { updatedAt: 2 });
  queryClient.setQueryData(['count'], 3);
});
afterEach(() => queryClient.clear());

test('a dropped row leaves every list but those that keep it, and no list gets younger', () => {
  dropRow('b', { keepIn: [['plain']] });
  expect([idsIn(['paged']), idsIn(['plain'])]).toEqual([
    ['a', 'c'],
    ['b', 'd'],
  ]);
  expect(findCachedRow([], 'c')).toEqual({ row: { id: 'c' }, updatedAt: 1 });
  dropRow('b');
  expect(findCachedRow([], 'b')).toBeUndefined();
  expect(queryClient.getQueryData(['count'])).toBe(3);
});

test('only an answer that the thing is gone drops its row', async () => {
  const fail = (error) => expect(Promise.reject(error).catch(dropRowIfGone('d'))).rejects.toBe(error);
  await fail(unreachableError());
  expect(idsIn(['plain'])).toEqual(['b', 'd']);
  await fail(new ApiError({ statusCode: 404, code: 'not_found', message: 'Gone' }));
  expect(idsIn(['plain'])).toEqual(['b']);
});
