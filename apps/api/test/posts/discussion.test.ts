import { commentSchema } from '@investor-network/contract/posts';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { Jobs } from '../../src/common/jobs/jobs';
import { AccountData } from '../../src/members/account-data';
import { CommentsService } from '../../src/posts/comments.service';
import { POST_CHANGED } from '../../src/posts/post-events';
import { Reportables } from '../../src/reports/reportables';
import { deleteAccount } from '../projects/founders';
import { readAll } from '../support/pages';
import { useTestApi } from '../support/test-api';
import { comment, idsOf, itemsOf, read, upload, write } from './writing';

const api = useTestApi();
const events = [];
beforeAll(() => api.service(Jobs).subscribe(POST_CHANGED, 'test', async (event) => void events.push(event)));

async function eventsOf({ id }) {
  await api.settle();
  return events
    .filter(({ postId }) => postId === id)
    .map(({ change, federate }) => `${change} ${federate}`)
    .sort();
}

async function discussion(fields = {}) {
  const [author, reader] = [await api.signUp(), await api.signUp({ displayName: 'Bo Berg' })];
  const image = await upload(author);
  const post = await write(author, { imageIds: [image.id], ...fields });
  return { author, reader, post, image, comments: `/posts/${post.id}/comments` };
}

const rowCount = async (member, post) => (await read(member, `/feed/items/${post.id}`)).commentCount;
const postsData = () => api.service(AccountData).parts.find(({ name }) => name === 'posts');

describe('comments', () => {
  test('tell the author once, and take the notice and the count with them', async () => {
    const { author, reader, post, comments } = await discussion();
    const form = { clientId: randomUUID(), body: '**Not** in Poland.' };
    const [reply, again] = await Promise.all([comment(reader, post, form), comment(reader, post, form)]);
    const own = await comment(author, post);
    expect(commentSchema.parse(again)).toEqual(reply);
    expect(await itemsOf(author, '/notices')).toMatchObject([
      {
        kind: 'comment',
        title: 'Bo Berg commented on your post',
        body: 'Not in Poland.',
        path: `/posts/${post.id}`,
      },
    ]);
    expect(await rowCount(reader, post)).toBe(2);
    await reader.get(`/posts/${reply.id}`).expect(404);
    await reader.post(`/posts/${reply.id}/comments`, { body: 'Nested' }).expect(404);

    await author.delete(`/posts/${reply.id}`).expect(404);
    await reader.delete(`/posts/${reply.id}`).expect(204);
    expect(await itemsOf(author, '/notices')).toEqual([]);
    expect(await itemsOf(author, comments)).toEqual([own]);
    expect(await rowCount(reader, post)).toBe(1);
  });

  test('written at once are all counted, and page once each under equal times', async () => {
    const { reader, post, comments } = await discussion();
    const written = await Promise.all(Array.from({ length: 9 }, () => comment(reader, post)));
    await api.sql('UPDATE posts SET created_at = $2 WHERE in_reply_to = $1', [post.id, api.now()]);
    expect(await rowCount(reader, post)).toBe(9);
    expect(idsOf(await readAll(reader, comments, 4))).toEqual(idsOf(written).sort().reverse());
  });

  test('that race the post’s deletion leave nothing behind', async () => {
    const { author, reader, post, comments } = await discussion();
    const send = () => reader.post(comments, { body: 'Wait' });
    const answers = await Promise.all([send(), send(), author.delete(`/posts/${post.id}`), send(), send()]);
    for (const { status } of answers) expect([201, 204, 404]).toContain(status);
    expect(await api.sql(`SELECT FROM posts WHERE in_reply_to = $1 AND body <> ''`, [post.id])).toEqual([]);
    expect(await itemsOf(author, '/notices')).toEqual([]);
  });
});

describe('safety', () => {
  test('only its author deletes a post, and its text, images and comments go', async () => {
    const { author, reader, post, image, comments } = await discussion({ federate: true });
    const reply = await comment(reader, post, { federate: true });
    await reader.delete(`/posts/${post.id}`).expect(404);
    for (let times = 0; times < 2; times++) await author.delete(`/posts/${post.id}`).expect(204);
    for (const gone of [post, reply]) expect(await eventsOf(gone)).toEqual(['created true', 'deleted true']);
    for (const path of [`/posts/${post.id}`, comments, `/feed/items/${post.id}`, image.url])
      await reader.get(path).expect(404);
    expect(await api.sql('SELECT body FROM posts WHERE id = $1', [post.id])).toEqual([{ body: '' }]);
  });

  test.each([
    ['blocks the reader', (hidden, viewer) => hidden.put(`/blocks/${viewer.id}`)],
    ['is blocked', (hidden, viewer) => viewer.put(`/blocks/${hidden.id}`)],
    ['is suspended', ({ id }) => api.sql('UPDATE members SET suspended_at = now() WHERE id = $1', [id])],
    [
      'is leaving',
      ({ id }) => api.sql('UPDATE members SET deletion_requested_at = now() WHERE id = $1', [id]),
    ],
  ])('a member who %s is seen nowhere', async (_, hide) => {
    const { author, reader, post, comments } = await discussion();
    const readersPost = await write(reader);
    await comment(author, readersPost);
    await hide(author, reader);
    await reader.get(`/posts/${post.id}`).expect(404);
    await reader.get(comments).expect(404);
    await reader.post(comments, { body: 'Hello?' }).expect(404);
    for (const path of [`/posts?authorId=${author.id}`, `/posts/${readersPost.id}/comments`, '/notices'])
      expect(await itemsOf(reader, path)).toEqual([]);
    expect((await read(reader, `/posts/${readersPost.id}`)).commentCount).toBe(0);
    expect(await rowCount(reader, readersPost)).toBe(0);
  });

  test("a row's count leaves out only the comments that its reader cannot see", async () => {
    const { author, reader, post } = await discussion();
    const heckler = await api.signUp();
    const heckles = [await comment(heckler, post), await comment(heckler, post)];
    await comment(author, post);
    await reader.put(`/blocks/${heckler.id}`).expect(204);
    const counts = async () => [await rowCount(reader, post), await rowCount(author, post)];
    expect(await counts()).toEqual([1, 3]);
    for (const [at, { id }] of heckles.entries()) {
      await heckler.delete(`/posts/${id}`).expect(204);
      expect(await counts()).toEqual([1, 2 - at]);
    }
  });

  test('posts and comments can be reported and removed', async () => {
    const { author, reader, post, image } = await discussion();
    const reply = await comment(reader, post);
    const reportable = api.service(Reportables).of('post');
    await author.post('/reports', { targetType: 'post', targetId: reply.id, reason: 'Spam' }).expect(204);
    expect(await reportable.describe(reply.id)).toMatchObject({
      ownerId: reader.id,
      text: reply.body,
      path: `/posts/${post.id}`,
    });
    await reportable.remove(reply.id, 'Spam');
    expect(await rowCount(author, post)).toBe(0);
    expect(await itemsOf(author, '/notices')).toEqual([]);

    expect((await reportable.describe(post.id)).imageUrls).toEqual([image.url]);
    await reportable.remove(post.id, 'Spam');
    expect(await eventsOf(post)).toEqual(['created false', 'removed false']);
    expect(await reportable.describe(post.id)).toBeUndefined();
    for (const path of [`/posts/${post.id}`, image.url]) await author.get(path).expect(404);
    expect(await postsData().download(author.id)).toMatchObject([{ body: post.body, state: 'removed' }]);
  });
});

describe('deleting an account', () => {
  test('leaves its words without a name, images or public copies', async () => {
    const { author, reader, post, image, comments } = await discussion({ federate: true });
    await comment(author, post);
    expect(await postsData().download(author.id)).toMatchObject([
      { images: [image] },
      { inReplyTo: post.id },
    ]);
    await deleteAccount(api, author, false);
    expect(await eventsOf(post)).toEqual(['created true', 'federate-changed false']);
    expect(await read(reader, `/posts/${post.id}`)).toMatchObject({
      body: post.body,
      author: null,
      images: [],
      federate: false,
    });
    expect(await itemsOf(reader, comments)).toMatchObject([{ author: null, body: 'Not in Poland.' }]);
    await reader.get(image.url).expect(404);
    await comment(reader, post);
  });

  test.each(['asks', 'is suspended'])('erases them if the member %s', async (why) => {
    const { author, reader, post } = await discussion();
    const readersPost = await write(reader);
    await comment(author, readersPost);
    if (why !== 'asks') await api.sql('UPDATE members SET suspended_at = now() WHERE id = $1', [author.id]);
    await deleteAccount(api, author, why === 'asks');
    await reader.get(`/posts/${post.id}`).expect(404);
    expect(await rowCount(reader, readersPost)).toBe(0);
  });
});

describe('federation', () => {
  test('a comment is public only by its own switch, and only while its post is', async () => {
    const { author, reader, post, comments } = await discussion({ federate: true });
    const [quiet, loud] = [await comment(reader, post), await comment(reader, post, { federate: true })];
    await reader.patch(`/posts/${post.id}`, { federate: false }).expect(404);
    for (let times = 0; times < 2; times++)
      await author.patch(`/posts/${post.id}`, { federate: false }).expect(204);
    expect(await eventsOf(quiet)).toEqual(['created false']);
    for (const off of [post, loud])
      expect(await eventsOf(off)).toEqual(['created true', 'federate-changed false']);
    await reader.post(comments, { body: 'Hi', federate: true }).expect(400);
    await reader.patch(`/posts/${loud.id}`, { federate: true }).expect(400);

    await author.patch(`/posts/${post.id}`, { federate: true }).expect(204);
    expect(await itemsOf(reader, comments)).toMatchObject([{ federate: false }, { federate: false }]);
  });

  test('a remote reply is stored once, under a public post only, and stays removed', async () => {
    const { author, post, comments } = await discussion({ federate: true });
    const remoteActor = { handle: '@ada@social.example', url: 'https://social.example/@ada' };
    const receive = ({ id }) =>
      api
        .service(CommentsService)
        .receive(id, { remoteId: 'https://social.example/1', remoteActor, body: 'Hello' });
    expect(await receive(await write(author))).toBeUndefined();
    const [reply] = (await Promise.all([receive(post), receive(post)])).filter(Boolean);
    expect(await itemsOf(author, comments)).toMatchObject([{ author: null, remoteActor, body: 'Hello' }]);
    expect(await itemsOf(author, '/notices')).toMatchObject([
      { title: '@ada@social.example commented on your post' },
    ]);

    await api.service(Reportables).of('post').remove(reply.id, 'Spam');
    await receive(post);
    expect(await itemsOf(author, comments)).toEqual([]);
    expect(await eventsOf(reply)).toEqual([]);
  });
});
