import { beforeAll, expect, test } from 'vitest';
import { attachDevice, dataOf, encode, openDirect } from '../apps/api/test/chat/chatter';
import { upload, write } from '../apps/api/test/posts/writing';
import { listFree } from '../apps/api/test/projects/founders';
import { queryAt } from '../apps/api/test/support/environments';
import { runCommand } from '../apps/api/test/support/processes';
import { tracesOf } from '../apps/api/test/support/traces';
import { startDeployment, type Deployment } from './support/deployment';
import { newMember } from './support/members';
import { newFolder, patiently, requirePrograms } from './support/programs';
import { startSeaweedFs } from './support/seaweedfs';

const NAME = 'Philippa Vantongeren';
const PDF = Buffer.from('%PDF-1.7\nOur plan\n%%EOF\n');

let site: Deployment;
let s3;

beforeAll(async () => {
  requirePrograms('weed');
  s3 = await startSeaweedFs();
  site = await startDeployment(await s3.createBucket('uploads'));
});

const tablesThatHold = (databaseUrl: string, texts: string[]) =>
  tracesOf(
    { sql: (text, values) => queryAt(databaseUrl, text, values), env: { DATA_DIR: newFolder() } },
    texts,
  );

test('a deleted account leaves PostgreSQL, the bucket and Synapse', async () => {
  const [leaver, friend] = await Promise.all([newMember(site), newMember(site)]);
  await leaver.patch('/me', { displayName: NAME, avatarId: (await upload(leaver)).id }).expect(200);
  await write(leaver, { imageIds: [(await upload(leaver)).id] });
  const project = await listFree(leaver);
  await leaver.put(`/projects/${project.id}/deck`).attach('file', PDF, 'plan.pdf').expect(200);
  const roomId = await openDirect(leaver, friend);
  const device = await attachDevice(site.url, leaver);
  await dataOf(device.say(roomId));
  await leaver
    .post(`/chats/${encode(roomId)}/attachments`)
    .attach('file', Buffer.from('sealed'), 'a')
    .expect(201);
  const friendsImage = await upload(friend);

  const names = [leaver.id, leaver.email, NAME];
  const inSynapse = (sql: string) => queryAt(site.postgres.synapseUrl, sql, [device.userId]);
  expect(await tablesThatHold(site.postgres.apiUrl, names)).toContain(`public.members: ${leaver.email}`);
  expect(await s3.keysIn('uploads')).toHaveLength(4);
  expect(await inSynapse('SELECT FROM devices WHERE user_id = $1')).not.toEqual([]);

  await leaver.delete('/me', { erasePosts: true }).expect(({ ok }) => expect(ok).toBe(true));
  await site.sql(`UPDATE members SET deletion_requested_at = now() - interval '15 days' WHERE id = $1`, [
    leaver.id,
  ]);
  const job = await runCommand(['jobs', 'run', 'accounts.delete'], { ...site.env, DATA_DIR: newFolder() });
  expect(job).toMatchObject({ exitCode: 0 });

  await leaver.get('/me').expect(401);
  await patiently(async () => {
    expect(await tablesThatHold(site.postgres.apiUrl, names)).toEqual([]);
    expect(await s3.keysIn('uploads')).toEqual([expect.stringContaining(friendsImage.id)]);
    expect(await inSynapse('SELECT deactivated FROM users WHERE name = $1')).toEqual([{ deactivated: 1 }]);
    expect(await inSynapse('SELECT FROM erased_users WHERE user_id = $1')).toHaveLength(1);
    expect(await inSynapse('SELECT FROM devices WHERE user_id = $1')).toEqual([]);
    expect(
      await inSynapse('SELECT FROM profiles WHERE full_user_id = $1 AND displayname IS NOT NULL'),
    ).toEqual([]);
    expect(
      await inSynapse(`SELECT FROM local_current_membership WHERE user_id = $1 AND membership = 'join'`),
    ).toEqual([]);
  });
  expect(await tablesThatHold(site.postgres.synapseUrl, [leaver.id, leaver.email])).toEqual([]);
  // A room's earlier membership events are part of its signed history, and keep the name that they had.
  expect((await tablesThatHold(site.postgres.synapseUrl, [NAME])).sort()).toEqual(
    ['event_json', 'room_memberships'].map((table) => `public.${table}: ${NAME.toLowerCase()}`),
  );
  expect(await (await attachDevice(site.url, friend)).history(roomId)).toHaveLength(1);
});
