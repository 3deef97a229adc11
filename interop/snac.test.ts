import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { ALLOW_LOOPBACK } from '../apps/api/test/federation/remote-server';
import { followerCount, publicMember } from '../apps/api/test/federation/scene';
import { comment, itemsOf, read, upload, write } from '../apps/api/test/posts/writing';
import { FIELDS, listFree } from '../apps/api/test/projects/founders';
import { useTestApi } from '../apps/api/test/support/test-api';
import { freePort } from '../apps/api/test/support/loopback';

const api = useTestApi(ALLOW_LOOPBACK);

const soon = (check) => vi.waitFor(check, { timeout: 60_000, interval: 300 });

/** snac from PATH, on loopback, with one user who acts through its own web pages. */
async function startSnac() {
  const scratch = mkdtempSync(join(tmpdir(), 'snac-'));
  const folder = join(scratch, 'data');
  const port = await freePort();
  const host = `127.0.0.1:${port}`;
  // It asks for the address, port, host name, path prefix and the administrator's email.
  execFileSync('snac', ['init', folder], { input: `127.0.0.1\n${port}\n${host}\n\n\n`, stdio: 'pipe' });
  const settings = join(folder, 'server.json');
  const onLoopback = { protocol: 'http', disable_inbox_collection: true };
  writeFileSync(settings, JSON.stringify({ ...JSON.parse(readFileSync(settings, 'utf8')), ...onLoopback }));
  const added = execFileSync('snac', ['adduser', folder, 'grace'], { encoding: 'utf8', stdio: 'pipe' });
  const authorization = `Basic ${btoa(`grace:${/password is (\S+)/.exec(added)[1]}`)}`;

  const child = spawn('snac', ['httpd', folder], { stdio: ['ignore', 'ignore', 'pipe'] });
  const exited = once(child, 'exit');
  let log = '';
  child.stderr.on('data', (text) => (log += text));
  onTestFinished(async ({ task }) => {
    if (task.result.state === 'fail') console.error(log);
    child.kill();
    await exited;
    rmSync(scratch, { recursive: true });
  });

  const admin = `http://${host}/grace/admin`;
  const page = async (name) =>
    (await fetch(`http://${host}/grace/${name}`, { headers: { authorization } })).text();
  const timeline = () => page('admin?skip=0&show=50');
  async function submit(form, fields) {
    const body = new URLSearchParams(fields);
    const headers = { authorization, 'content-type': 'application/x-www-form-urlencoded' };
    const answer = await fetch(`${admin}/${form}`, { method: 'POST', body, headers, redirect: 'manual' });
    expect(answer.status).toBe(303);
  }
  await soon(timeline);
  return { handle: `@grace@${host}`, page, timeline, submit };
}

it('snac follows a member, gets a post and a project, replies, is told of answers, and drops a deleted post', async () => {
  const snac = await startSnac();
  const member = await publicMember(api);
  const shows = (text) => soon(async () => expect(await snac.timeline()).toContain(text));

  await snac.submit('action', { action: 'Follow', actor: member.actor.id });
  await soon(async () => expect(await followerCount(member)).toBe(1));
  await api.settle();

  const image = await upload(member);
  await write(member, { body: 'Only for members' });
  const post = await write(member, {
    body: 'Storage is **cheap** now',
    federate: true,
    imageIds: [image.id],
  });
  await listFree(member, { federate: true });
  for (const text of ['Storage is <strong>cheap</strong> now', image.url, FIELDS.title]) await shows(text);
  expect(await snac.timeline()).not.toContain('Only for members');

  const { orderedItems } = await read(api.stranger, `/users/${member.handle}/outbox?page=true`);
  const note = orderedItems.find(({ object }) => object.content.includes('Storage')).object;
  await snac.submit('note', { content: 'Not in Poland & not yet', in_reply_to: note.id });
  await snac.submit('action', { action: 'Like', id: note.id });
  await soon(async () => {
    expect(await itemsOf(member, `/posts/${post.id}/comments`)).toMatchObject([
      { body: expect.stringContaining('Not in Poland & not yet'), remoteActor: { handle: snac.handle } },
    ]);
    expect((await read(member, `/posts/${post.id}`)).likeCount).toBe(1);
  });
  await comment(member, post, { body: 'Give it a year', federate: true });
  await shows('Give it a year');
  await soon(async () => expect(await snac.page('notifications')).toContain('Give it a year'));

  const listing = orderedItems.find(({ object }) => object.content.includes(FIELDS.title)).object;
  await snac.submit('note', { content: 'What is the valuation?', in_reply_to: listing.id });
  const { path } = await soon(async () => {
    const [notice] = await itemsOf(member, '/notices');
    expect(notice.kind).toBe('reply');
    return notice;
  });
  await member.post(`${path}/answers`, { body: 'Four million' }).expect(201);
  await soon(async () => expect(await snac.page('notifications')).toContain('Four million'));

  await member.delete(`/posts/${post.id}`).expect(204);
  await soon(async () => expect(await snac.timeline()).not.toMatch(/Storage is|Give it a year/));
  await shows(FIELDS.title);

  await snac.submit('action', { action: 'Unfollow', actor: member.actor.id });
  await soon(async () => expect(await followerCount(member)).toBe(0));
});
