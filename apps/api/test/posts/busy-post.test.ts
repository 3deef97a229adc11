import { expect, test, vi } from 'vitest';
import { CommentsService } from '../../src/posts/comments.service';
import { LONGEST_WAIT, MOST_WAITING } from '../../src/posts/post-queue.middleware';
import { PostReader } from '../../src/posts/post-reader';
import { eventually } from '../support/client';
import { useTestApi } from '../support/test-api';
import { comment, itemsOf, read, write } from './writing';

const api = useTestApi();

const send = (member, method, path, signal?) =>
  fetch(api.url + path, {
    method,
    signal,
    headers: { authorization: `Bearer ${member.accessToken}`, 'content-type': 'application/json' },
    body: JSON.stringify({ body: 'Me too' }),
  });

/** Starts a comment that stays at the head of the post's queue until the result is called. */
async function stallOn(post, member) {
  const comments = api.service(CommentsService);
  let resume;
  const stalled = vi.spyOn(comments, 'create').mockImplementationOnce(async (...given) => {
    await new Promise((resolve) => (resume = resolve));
    stalled.mockRestore();
    return comments.create(...given);
  });
  const answer = comment(member, post);
  await eventually(() => expect(resume).toBeDefined());
  return () => (resume(), answer);
}

/** Fills the queue, and gives the requests once five have been refused. */
async function overfill(request) {
  const refused = [];
  const answers = Array.from({ length: MOST_WAITING + 5 }, (_, index) =>
    request(index).then((answer) => (answer.status === 429 && refused.push(answer), answer)),
  );
  await eventually(() => expect(refused).toHaveLength(5));
  return { refused, answers };
}

test('a crowd on one post is served or refused at once, and other posts are not held up', async () => {
  const member = await api.signUp();
  const [post, other] = [await write(member), await write(member)];
  const resume = await stallOn(post, member);
  const { refused, answers } = await overfill((index) =>
    index % 10
      ? send(member, 'PUT', `/feed/likes/${post.id}`)
      : send(member, 'POST', `/posts/${post.id}/comments`),
  );
  expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await refused[0].json()).message).toMatch(/^Many people are reacting/);
  await comment(member, other);
  await read(member, `/posts/${post.id}/comments`);

  await resume();
  const statuses = (await Promise.all(answers)).map(({ status }) => status);
  expect(statuses.filter((status) => status < 300)).toHaveLength(MOST_WAITING);
  expect(await read(member, `/posts/${post.id}`)).toMatchObject({
    commentCount: 1 + statuses.filter((status) => status === 201).length,
    likeCount: 1,
  });
});

test('nothing is stored for those who gave up waiting', async () => {
  const member = await api.signUp();
  const post = await write(member);
  const resume = await stallOn(post, member);
  const leaving = new AbortController();
  const path = `/posts/${post.id}/comments`;
  await overfill(() => send(member, 'POST', path, leaving.signal).catch((error) => error));
  leaving.abort();
  await read(member, path);
  await resume();
  await comment(member, post);
  expect(await itemsOf(member, path)).toHaveLength(2);
});

test('those whose turn comes too late are refused, and nothing is stored for them', async () => {
  const member = await api.signUp();
  const post = await write(member);
  const resume = await stallOn(post, member);
  const path = `/posts/${post.id}/comments`;
  const { answers } = await overfill(() => send(member, 'POST', path));
  api.travel(LONGEST_WAIT);
  await resume();
  const late = await Promise.all(answers);
  expect(late.filter(({ status, headers }) => status !== 429 || !headers.has('retry-after'))).toEqual([]);
  await comment(member, post);
  expect(await itemsOf(member, path)).toHaveLength(2);
});

test('nothing is stored when the answer cannot be read', async () => {
  const member = await api.signUp();
  const post = await write(member);
  vi.spyOn(api.service(PostReader), 'comment').mockRejectedValueOnce(new Error('The database is busy'));
  await member.post(`/posts/${post.id}/comments`, { body: 'Lost' }).expect(500);
  expect(await itemsOf(member, `/posts/${post.id}/comments`)).toEqual([]);
});
