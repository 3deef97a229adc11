import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { idsOf, itemsOf, read, upload, write } from '../posts/writing';
import { draft, getDeck, listFree, pdfOf, publish, sendDeck } from '../projects/founders';
import { clientAt, signUpAt } from '../support/client';
import { makeEnvironment } from '../support/environments';
import { runCommand, startProcess } from '../support/processes';

/** On PostgreSQL where the tests have one, and else on the embedded database's folder. */
async function newPlace() {
  const { env, remove } = await makeEnvironment();
  onTestFinished(remove);
  return { ...env, DATABASE_URL: env.DATABASE_URL.replace(/^memory$/, '') };
}

async function serve(env) {
  const server = await startProcess(env);
  onTestFinished(() => server.stop());
  return server;
}

const refusal = (text) => ({ exitCode: 1, stdout: '', stderr: expect.stringContaining(text) });

test('a backup taken under writes restores whole into a new place, and overwrites nothing', async () => {
  const folder = join(mkdtempSync(join(tmpdir(), 'backup-')), 'today');
  onTestFinished(() => rmSync(join(folder, '..'), { recursive: true }));
  const [before, after] = [await newPlace(), await newPlace()];

  const first = await serve(before);
  const member = await signUpAt(first.url);
  const image = await upload(member);
  const post = await write(member, { imageIds: [image.id] });
  const project = await listFree(member);
  await sendDeck(member, project, pdfOf('Backed up')).expect(200);
  const picture = (await member.get(image.url).expect(200)).body;

  const writer = await signUpAt(first.url);
  let backup;
  void runCommand(['backup', folder], before).then((result) => (backup = result));
  while (!backup) await write(writer, { industry: 'education' });
  expect(backup).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('and 2 files') });
  expect(await runCommand(['backup', folder], before)).toEqual(refusal('is not empty'));
  await first.stop();

  expect(await runCommand(['restore', folder], before)).toEqual(refusal('never overwrites'));
  expect(await runCommand(['restore', join(folder, 'files')], after)).toEqual(
    refusal('not a finished backup'),
  );
  expect(await runCommand(['restore', folder], after)).toMatchObject({ exitCode: 0, stderr: '' });

  const same = clientAt((await serve(after)).url, member.accessToken);
  expect(await read(same, `/posts/${post.id}`)).toMatchObject({ body: post.body, images: [image] });
  expect((await same.get(image.url).expect(200)).body).toEqual(picture);
  expect(await read(same, `/projects/${project.id}`)).toMatchObject({ expiresAt: project.expiresAt });
  expect((await getDeck(same, project).expect(200)).body).toEqual(pdfOf('Backed up'));
  await publish(same, await draft(same)).expect(402);
  const fresh = await write(same);
  expect(idsOf(await itemsOf(same, '/feed?industry=energy'))).toEqual([fresh.id, project.id, post.id]);
}, 180_000);
