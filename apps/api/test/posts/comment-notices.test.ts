import { beforeAll, expect, test } from 'vitest';
import { HOUR } from '../../src/common/clock';
import { Jobs } from '../../src/common/jobs/jobs';
import { NOTICE_SENT } from '../../src/notices/notice-events';
import { NoticesService } from '../../src/notices/notices.service';
import { COMMENTS_FOLLOWED } from '../../src/posts/comment-notices';
import { addDevice } from '../push/gateway';
import { readAll } from '../support/pages';
import { useTestApi } from '../support/test-api';
import { comment, itemsOf, read, write } from './writing';

const api = useTestApi();
const pushed = [];
beforeAll(() =>
  api
    .service(Jobs)
    .subscribe(NOTICE_SENT.push.few, 'test', async ({ memberIds }) => void pushed.push(...memberIds)),
);

const noticesOf = async (member) =>
  (await itemsOf(member, '/notices')).map(({ title, body }) => `${title}: ${body}`);
const markRead = (member) => member.post('/notices/read', { upTo: api.now().toISOString() }).expect(204);

async function pushesTo({ id }) {
  await api.settle();
  return pushed.filter((memberId) => memberId === id).length;
}

async function discussion() {
  const [author, bo, cy] = await Promise.all(
    ['Ada', 'Bo Berg', 'Cy Cole'].map((displayName) => api.signUp({ displayName })),
  );
  for (const member of [author, bo, cy]) await addDevice(member, 'web');
  const post = await write(author);
  return { author, bo, cy, say: (member, body) => comment(member, post, { body }) };
}

test('an answer reaches those who commented, unless they cannot see it', async () => {
  const { author, bo, cy, say } = await discussion();
  await say(bo, 'Why?');
  await say(cy, 'How?');
  await author.put(`/blocks/${cy.id}`).expect(204);
  await say(author, 'Because');
  expect(await noticesOf(bo)).toEqual(['2 comments on a post that you answered: Because']);
  expect(await noticesOf(cy)).toEqual([]);
});

test('comments fold into one notice and one push, which follow deletions and blocks', async () => {
  const { author, bo, cy, say } = await discussion();
  await say(bo, 'One');
  await say(cy, 'Two');
  const last = await say(bo, 'Three');
  expect(await noticesOf(author)).toEqual(['3 comments on your post: Three']);
  expect(await read(author, '/notices/unread')).toEqual({ unread: 1 });
  expect(await pushesTo(author)).toBe(1);

  await bo.delete(`/posts/${last.id}`).expect(204);
  expect(await noticesOf(author)).toEqual(['2 comments on your post: Two']);
  await author.put(`/blocks/${cy.id}`).expect(204);
  expect(await noticesOf(author)).toEqual(['Bo Berg commented on your post: One']);

  await markRead(author);
  await say(bo, 'Four');
  expect(await noticesOf(author)).toEqual([
    'Bo Berg commented on your post: Four',
    'Bo Berg commented on your post: One',
  ]);
  expect(await pushesTo(author)).toBe(2);
  api.travel(HOUR);
  await say(bo, 'Five');
  expect(await pushesTo(author)).toBe(3);
});

test('a commenter hears of a bounded number of later comments', async () => {
  const { author, bo, say } = await discussion();
  await say(bo, 'Why?');
  for (let count = 1; count <= COMMENTS_FOLLOWED + 1; count++) await say(author, `Reason ${count}`);
  expect(await noticesOf(bo)).toEqual([
    `${COMMENTS_FOLLOWED} comments on a post that you answered: Reason ${COMMENTS_FOLLOWED}`,
  ]);
});

test('folds add up their sizes, and page once each among other notices', async () => {
  const member = await api.signUp();
  for (const [index, name] of ['a', 'b', 'a', null, 'b', 'a'].entries()) {
    api.travel(1);
    const fold = name ? { key: name, noun: `in ${name}`, size: 2 } : undefined;
    await api
      .service(NoticesService)
      .send([member.id], { key: `${index}`, kind: 'alert', title: 'Alone', body: '', path: null, fold });
  }
  expect((await readAll(member, '/notices', 1)).map(({ title }) => title)).toEqual([
    '6 in a',
    '4 in b',
    'Alone',
  ]);
});
