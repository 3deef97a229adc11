import { expect, test } from 'vitest';
import { useTestApi } from '../support/test-api';
import { write } from './writing';

const api = useTestApi();

test('a post can be deleted with more replies than a statement takes parameters', async () => {
  const author = await api.signUp();
  const post = await write(author, { federate: true });
  await api.sql(
    `INSERT INTO posts (id, in_reply_to, remote_id, remote_actor, body, created_at)
     SELECT gen_random_uuid(), $1, 'https://social.example/' || n, '{}', 'Spam', now()
     FROM generate_series(1, 66000) n`,
    [post.id],
  );
  await author.delete(`/posts/${post.id}`).expect(204);
  expect(await api.sql(`SELECT FROM posts WHERE body <> ''`)).toEqual([]);
});
