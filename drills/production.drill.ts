import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { attachDevice, ciphertext, dataOf, encode, openDirect } from '../apps/api/test/chat/chatter';
import { upload, write } from '../apps/api/test/posts/writing';
import { FIELDS, idsAt, listFree } from '../apps/api/test/projects/founders';
import { clientAt, newEmail, PASSWORD } from '../apps/api/test/support/client';
import { runCommand } from '../apps/api/test/support/processes';
import { startDeployment, startInstance, type Deployment } from './support/deployment';
import { newMember, newVisitor } from './support/members';
import { newFolder, patiently, requirePrograms } from './support/programs';
import { startSeaweedFs } from './support/seaweedfs';

const POST_TEXT = 'Flow batteries undercut lithium in Estonia.';
const MESSAGE = ciphertext();

let site: Deployment;
let s3, startedAt, ada, ben, image, post, project, roomId;

beforeAll(async () => {
  requirePrograms('weed', 'pg_dump', 'pg_restore');
  s3 = await startSeaweedFs();
  site = await startDeployment(await s3.createBucket('uploads'));
  startedAt = Date.now();

  [ada, ben] = await Promise.all([newMember(site), newMember(site)]);
  image = await upload(ada);
  post = await write(ada, { body: POST_TEXT, imageIds: [image.id] });
  project = await listFree(ada);
  roomId = await openDirect(ada, ben);
});

const imageAt = (url: string, { id } = image) => clientAt(url).get(`/uploads/${id}`);
const signIn = (url: string, email: string, password: string) =>
  clientAt(url).post('/auth/login', { email, password });

/** Sends the path as it is written. Other clients resolve its dots first. */
async function statusOf(path: string) {
  const [response] = await once(get(site.url, { path }), 'response');
  return response.resume().statusCode;
}

test('two processes that start together run each migration once', async () => {
  const files = readdirSync(join(import.meta.dirname, '../apps/api/src/database/migrations'));
  expect(await site.sql('SELECT name FROM migrations')).toHaveLength(files.length);
});

test('both processes serve what a confirmed member uploaded, posted and published', async () => {
  expect(project.state).toBe('active');
  for (const { url } of site.instances) {
    const reader = clientAt(url, ben.accessToken);
    expect(await idsAt(reader, '/feed')).toContain(post.id);
    expect(await idsAt(reader, '/projects')).toContain(project.id);
    await imageAt(url).expect('Content-Type', 'image/jpeg').expect(200);
  }
});

test('an image is in a private bucket, and leaves it with its post', async () => {
  const doomed = await upload(ada);
  const { id } = await write(ada, { imageIds: [doomed.id] });
  const key = (await s3.keysIn('uploads')).find((name) => name.includes(doomed.id));
  await clientAt(site.env.S3_URL).get(`/${key}`).expect(403);

  await ada.delete(`/posts/${id}`).expect(204);
  await patiently(async () => expect(await s3.keysIn('uploads')).not.toContain(key));
  await imageAt(site.url, doomed).expect(404);
});

test('a message sent through the proxy reaches sockets on both processes', async () => {
  const sender = await attachDevice(site.url, ada);
  const readers = [];
  for (const { url } of site.instances) readers.push(await attachDevice(url, ben));
  await dataOf(sender.say(roomId, MESSAGE));
  for (const reader of readers) {
    await reader.next('message');
    expect(await reader.history(roomId)).toMatchObject([{ content: MESSAGE }]);
  }
});

test('the proxy carries the largest attachment both ways', async () => {
  const [path, bytes] = [`/chats/${encode(roomId)}/attachments`, randomBytes(25 * 2 ** 20)];
  const { body } = await ada.post(path).attach('file', bytes, 'file').expect(201);
  expect((await ben.get(path).query(body).expect(200)).body.equals(bytes)).toBe(true);
});

test('the proxy shows Synapse’s federation and keys, and nothing else of Matrix', async () => {
  const stranger = clientAt(site.url);
  expect((await stranger.get('/.well-known/matrix/server')).body['m.server']).toMatch(/:443$/);
  await stranger.get('/_matrix/federation/v1/version').expect(200);
  await stranger.get('/_matrix/key/v2/server').expect(200);

  for (const path of [
    '/_matrix/client/versions',
    '/_synapse/admin/v1/server_version',
    '/_matrix/federation/../client/versions',
    '/_matrix/client/v3/profile/..%2F..%2F..%2Ffederation%2Fv1',
  ])
    expect(await statusOf(path), path).toBe(404);

  for (const path of [
    '/_matrix/app/v1/transactions/1',
    '/_MATRIX/app/v1/transactions/..%2F..%2F..%2F..%2F1',
  ]) {
    const report = (url: string) => clientAt(url, site.env.SYNAPSE_HS_TOKEN).put(path, {});
    await report(site.url).expect(404);
  }
  await clientAt(site.instances[0].url, site.env.SYNAPSE_HS_TOKEN)
    .put('/_matrix/app/v1/transactions/1', {})
    .expect(200);
});

test('guesses at one mailbox’s password are counted across processes', async () => {
  const { email } = await newMember(site);
  const attempt = (url: string, password: string) =>
    signIn(url, email, password).set('X-Forwarded-For', '203.0.113.1');
  for (let guess = 0; guess < 10; guess++)
    await attempt(site.instances[guess % 2].url, 'a wrong guess').expect(401);
  for (const { url } of site.instances) await attempt(url, PASSWORD).expect(429);
});

test('a client is limited by its own address, whatever its headers claim', async () => {
  const { email } = await newMember(site);
  const attempt = (visitor, claimed: string) =>
    signIn(site.url, email, 'a wrong guess')
      .agent(visitor)
      .set({ 'X-Forwarded-For': claimed, 'X-Real-IP': claimed, Forwarded: `for=${claimed}` });
  const [forger, bystander] = [newVisitor(), newVisitor()];
  for (let count = 0; count < 10; count++) await attempt(forger, `203.0.113.${count}`).expect(401);
  await attempt(forger, bystander.options.localAddress).expect(429);
  await attempt(bystander, forger.options.localAddress).expect(401);
});

test('metrics need their token, and the proxy does not serve them', async () => {
  const { METRICS_TOKEN } = site.env;
  await clientAt(site.url, METRICS_TOKEN).get('/metrics').expect(404);
  for (const { url } of site.instances) {
    await clientAt(url).get('/metrics').expect(401);
    await clientAt(url, ada.accessToken).get('/metrics').expect(401);
    const { text } = await clientAt(url, METRICS_TOKEN).get('/metrics').expect(200);
    expect(text).toContain('route="/uploads/:id"');
    expect(text).not.toContain(image.id);
  }
});

test('a backup of the running site restores into a new database and bucket', async () => {
  const folder = join(newFolder(), 'backup');
  const operate = async (command: string, env) =>
    expect(await runCommand([command, folder], { ...env, DATA_DIR: newFolder() })).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('1 files'),
    });
  await operate('backup', site.env);
  const DATABASE_URL = await site.postgres.createDatabase('restored');
  const env = { ...site.env, ...(await s3.createBucket('restored')), DATABASE_URL };
  await operate('restore', env);

  const { url, stop } = await startInstance(env);
  const { body: tokens } = await signIn(url, ben.email, PASSWORD).expect(200);
  const restored = clientAt(url, tokens.accessToken);
  expect(await idsAt(restored, '/feed')).toContain(post.id);
  expect(await idsAt(restored, '/projects')).toContain(project.id);
  expect((await imageAt(url).expect(200)).body).toEqual((await imageAt(site.url)).body);
  expect(await (await attachDevice(url, tokens)).history(roomId)).toHaveLength(1);
  await write(restored, { imageIds: [(await upload(restored)).id] });
  await stop();
});

test('a job that is scheduled for every minute runs once a minute', async () => {
  const runs = await patiently(async () => {
    const found = await site.sql(
      `SELECT created_on FROM pgboss.job
       WHERE name = 'scheduled' AND data->>'job' = 'stores.ask-due' AND state = 'completed' ORDER BY 1`,
    );
    expect(found.length).toBeGreaterThanOrEqual(3);
    return found;
  });
  const minuteOf = (time) => Math.floor(time / 60_000);
  const begun = Math.min(startedAt, runs[0].created_on);
  expect(runs.length).toBeLessThanOrEqual(minuteOf(runs.at(-1).created_on) - minuteOf(begun) + 1);
});

// Last, because it stops the API.
test('no log holds a secret, a token, an address or a member’s words', async () => {
  const [unknownEmail, link] = [newEmail(), `/app/confirm-email?token=${ada.mailedToken}`];
  await signIn(site.url, unknownEmail, PASSWORD).expect(401);
  await clientAt(site.url).post('/auth/register', { email: ada.email, password: PASSWORD }).expect(409);
  await ada.get('/feed').query({ q: 'Estonia' }).expect(200);
  await ada.get(link);
  const ended = await Promise.all(site.instances.map((instance) => instance.stop()));
  expect(ended).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
  // The proxy logs only what fails.
  await ada.get(link).agent(newVisitor()).expect(502);
  await patiently(() => expect(site.caddy.log()).toContain('"status":502'));

  const apiLog = ended.map(({ stdout, stderr }) => stdout + stderr).join('');
  expect(apiLog).toContain('/auth/login');
  const logs = {
    api: apiLog,
    caddy: site.caddy.log(),
    synapse: site.synapse.log(),
    postgres: site.postgres.log(),
  };
  const { SECRET, METRICS_TOKEN, S3_SECRET_KEY, SYNAPSE_AS_TOKEN, SYNAPSE_HS_TOKEN } = site.env;
  const hidden = [
    ...[SECRET, METRICS_TOKEN, S3_SECRET_KEY, SYNAPSE_AS_TOKEN, SYNAPSE_HS_TOKEN],
    ...Object.values(site.postgres.passwords),
    ...[PASSWORD, ada.accessToken, ada.refreshToken, ada.mailedToken],
    ...['@members.example', '127.0.1.', '203.0.113.'],
    ...['Estonia', FIELDS.title, MESSAGE.ciphertext],
  ];
  for (const [name, log] of Object.entries(logs)) {
    const leaks = log.split('\n').filter((line) => hidden.some((text) => line.includes(text)));
    expect(leaks, name).toEqual([]);
  }
});
