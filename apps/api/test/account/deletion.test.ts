import { expect, test } from 'vitest';
import { DAY, HOUR } from '../../src/common/clock';
import { comment, idsOf, itemsOf, read, upload, write } from '../posts/writing';
import { listFree } from '../projects/founders';
import { PASSWORD } from '../support/client';
import { useTestApi } from '../support/test-api';

const api = useTestApi();

async function afterTheWait() {
  api.travel(14 * DAY);
  await api.runJob('accounts.delete');
}

test('a request hides the member at once, keeps its first date, and is mailed once', async () => {
  const [leaver, other] = [await api.signUp(), await api.signUp()];
  const post = await write(leaver);
  const project = await listFree(leaver);

  const { body: me } = await leaver.delete('/me').expect(200);
  expect(Math.abs(Date.parse(me.deletionRequestedAt) - api.now().getTime())).toBeLessThan(HOUR);
  for (const path of [`/members/${leaver.id}`, `/posts/${post.id}`, `/projects/${project.id}`])
    await other.get(path).expect(404);
  expect(idsOf(await itemsOf(other, '/feed'))).not.toContain(post.id);
  const refused = await leaver.post('/posts', { body: 'One more thing.', industry: 'energy' }).expect(403);
  expect(refused.body.code).toBe('deletion_pending');

  api.travel(DAY);
  expect((await leaver.delete('/me').expect(200)).body.deletionRequestedAt).toBe(me.deletionRequestedAt);
  const mail = await api.mailTo(leaver.email);
  expect(mail.map(({ text }) => text)).toEqual([expect.stringContaining('/app/settings/delete')]);
});

test('cancelling within 14 days brings everything back, and forgets the wish to erase posts', async () => {
  const [member, other] = [await api.signUp(), await api.signUp()];
  const post = await write(member);
  await member.delete('/me?erasePosts=true').expect(200);
  api.travel(14 * DAY - HOUR);
  await api.runJob('accounts.delete');

  expect((await member.delete('/me/deletion').expect(200)).body.deletionRequestedAt).toBeNull();
  await afterTheWait();
  expect((await read(other, `/posts/${post.id}`)).author.id).toBe(member.id);

  await member.delete('/me').expect(200);
  await afterTheWait();
  expect((await read(other, `/posts/${post.id}`)).author).toBeNull();
});

test('the job ends access, and erases posts only for those who asked', async () => {
  const [keeper, eraser, other] = [await api.signUp(), await api.signUp(), await api.signUp()];
  const [kept, erased] = [await write(keeper), await write(eraser)];
  await comment(eraser, kept);
  const socket = await api.openSocket(keeper);
  await keeper.delete('/me').expect(200);
  await eraser.delete('/me?erasePosts=true').expect(200);
  await afterTheWait();

  await socket.closed;
  await keeper.get('/me').expect(401);
  await api.stranger.post('/auth/login', { email: keeper.email, password: PASSWORD }).expect(401);
  expect(await read(other, `/posts/${kept.id}`)).toMatchObject({ author: null, body: kept.body });
  expect(await itemsOf(other, `/posts/${kept.id}/comments`)).toEqual([]);
  await other.get(`/posts/${erased.id}`).expect(404);
});

test('an account that cannot be deleted fails the job, and the others still go', async () => {
  const [stuck, free] = [await api.signUp(), await api.signUp()];
  const image = await upload(stuck);
  await api.sql('CREATE TABLE obstacle (member_id uuid REFERENCES members)');
  await api.sql('INSERT INTO obstacle VALUES ($1)', [stuck.id]);
  for (const member of [stuck, free]) await member.delete('/me').expect(200);

  await expect(afterTheWait()).rejects.toThrow('1 of 2 accounts were not deleted');
  await free.get('/me').expect(401);
  await stuck.get(image.url).expect(200);

  await api.sql('DROP TABLE obstacle');
  await api.runJob('accounts.delete');
  await stuck.get('/me').expect(401);
});

test('the operator serves a member who cannot sign in', async () => {
  const member = await api.signUp();
  const post = await write(member);
  await api.sql('UPDATE members SET suspended_at = now() WHERE id = $1', [member.id]);

  const { stdout } = await api.command('accounts', 'download', ` ${member.email.toUpperCase()}`);
  expect(JSON.parse(stdout)).toMatchObject({ account: { email: member.email }, posts: [{ id: post.id }] });

  expect((await api.command('accounts', 'delete', member.email)).exitCode).toBe(0);
  await afterTheWait();
  expect((await api.command('accounts', 'download', member.email)).stderr).toContain('No member has');
});
