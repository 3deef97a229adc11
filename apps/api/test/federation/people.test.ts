import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Database } from '../../src/database/database';
import { RemotePeople1799604017302 } from '../../src/database/migrations/1799604017302-remote-people';
import { SigningKeys } from '../../src/federation/signing-keys';
import { comment, itemsOf, read } from '../posts/writing';
import { listFree } from '../projects/founders';
import { useTestApi } from '../support/test-api';
import { ALLOW_LOOPBACK, EVERYONE, fetchDocument, newKeys } from './remote-server';
import { followedMember, followerCount, remoteForTest } from './scene';

const api = useTestApi(ALLOW_LOOPBACK);

const mentionOf = (person) => ({ type: 'Mention', href: person.id, name: person.handle });
const block = async (member, person) =>
  (await member.post('/me/federation/blocks', { url: person.id }).expect(201)).body;

async function repliedProject(content = 'What is the valuation?') {
  const scene = await followedMember(api);
  const project = await listFree(scene.member, { federate: true });
  const [{ object: note }] = await scene.news();
  const reply = await scene.fan.reply(note, content);
  const [{ path }] = await itemsOf(scene.member, '/notices');
  const answer = (fields?) => scene.member.post(`${path}/answers`, { body: 'It is 4*2 million', ...fields });
  return { ...scene, project, note, reply, path, answer };
}

describe('a comment', () => {
  it('mentions and addresses the remote person whom it follows or names', async () => {
    const { member, fan, news, share } = await followedMember(api);
    const { post, note } = await share();
    const elsewhere = await remoteForTest();
    const grace = elsewhere.person('grace');
    const [first, second] = [await grace.reply(note, 'Why?'), await fan.reply(note, 'How?')];
    const answer = async (body) => {
      await comment(member, post, { body, federate: true });
      return (await news())[0];
    };

    const cc = [member.actor.followers, fan.id];
    expect(await answer('Like this')).toMatchObject({
      cc,
      object: { to: [EVERYONE], cc, tag: [mentionOf(fan)], inReplyTo: second.id },
    });
    const named = await answer(`@Grace, and ${fan.handle}: because. Not @nobody@social.example`);
    expect(named.object).toMatchObject({ tag: [mentionOf(grace), mentionOf(fan)], inReplyTo: first.id });
    expect(elsewhere.received.at(-1)).toEqual(named);

    const aside = (await answer('Write to me@grace.example')).object;
    expect([aside.tag, aside.inReplyTo]).toEqual([undefined, note.id]);
    await grace.reply(named.object, 'Thanks');
    expect((await itemsOf(member, `/posts/${post.id}/comments`))[0].body).toBe('Thanks');
  });

  it('from another server stays plain text in its notice, which follows edits', async () => {
    const { member, fan, share } = await followedMember(api);
    const { note } = await share();
    const reply = await fan.reply(note, '<p>*Not* `2`</p>');
    expect(await itemsOf(member, '/notices')).toMatchObject([{ body: '*Not* `2`' }]);
    await fan.send(note.id, 'Update', { ...reply, content: 'Three' });
    expect(await itemsOf(member, '/notices')).toMatchObject([{ body: 'Three' }]);
  });
});

describe('a reply to a project', () => {
  it('is read whole by its owner alone, and follows edits', async () => {
    const long = 'A long question. '.repeat(200).trim();
    const { member, fan, note, reply, path, project } = await repliedProject(long);
    expect(await read(member, path)).toMatchObject({
      body: long,
      author: { handle: fan.handle },
      project: { id: project.id },
      canAnswer: true,
    });
    const stranger = await api.signUp();
    await stranger.get(path).expect(404);
    await stranger.post(`${path}/answers`, { body: 'Mine' }).expect(404);
    await fan.send(note.id, 'Update', { ...reply, content: 'A short one' });
    expect((await read(member, path)).body).toBe('A short one');
  });

  it('is answered once with a Mention, and the answer can be replied to and deleted', async () => {
    const { member, fan, news, reply, path, answer } = await repliedProject();
    const clientId = randomUUID();
    await answer({ clientId }).expect(201);
    const { answers } = (await answer({ clientId }).expect(201)).body;
    await answer({ clientId, body: 'Other words' }).expect(409);
    expect(answers).toMatchObject([{ body: 'It is 4*2 million' }]);
    const sent = await news();
    expect(sent).toMatchObject([
      { object: { content: '<p>It is 4*2 million</p>', tag: [mentionOf(fan)], inReplyTo: reply.id } },
    ]);
    const { object } = sent[0];
    expect(await fetchDocument(object.id)).toMatchObject(object);

    await fan.reply(object, 'Pre-money?');
    expect((await itemsOf(member, '/notices'))[0].body).toBe('Pre-money?');
    await member.delete(`${path}/answers/${answers[0].id}`).expect(200);
    expect(await news()).toMatchObject([{ type: 'Delete', object: { id: object.id } }]);
  });

  it('that was stored only as a notice opens after the upgrade, unless it was removed', async () => {
    const { member, fan, note, path, project, answer } = await repliedProject();
    const removed = await fan.reply(note, 'Send me a fee');
    await api.sql('DELETE FROM notices WHERE key = $1', [`remote reply ${removed.id}`]);
    await api.sql('UPDATE notices SET path = $2 WHERE member_id = $1', [
      member.id,
      `/projects/${project.id}`,
    ]);
    await api.settle();
    const query = (sql) => api.service(Database).script(sql);
    await query('DROP TABLE remote_blocks; ALTER TABLE remote_replies DROP id, DROP body, DROP created_at');
    await new RemotePeople1799604017302().up({ query } as never);

    expect(await itemsOf(member, '/notices')).toMatchObject([{ path }]);
    expect((await answer().expect(201)).body.body).toBe('What is the valuation?');
    expect(await api.sql('SELECT body FROM remote_replies WHERE url = $1', [removed.id])).toEqual([
      { body: null },
    ]);
  });

  it('takes its answers along when it is deleted', async () => {
    const { member, fan, news, note, reply, path, answer } = await repliedProject();
    await answer().expect(201);
    await fan.send(note.id, 'Delete', reply.id);
    expect((await news()).at(-1).type).toBe('Delete');
    await member.get(path).expect(404);
  });

  it('loses its answers, and takes no more, once the project is no longer shared', async () => {
    const { member, news, project, path, answer } = await repliedProject();
    await answer().expect(201);
    const [{ object }] = await news();
    await member
      .patch(`/projects/${project.id}`, { revision: project.revision, federate: false })
      .expect(200);
    expect((await fetch(object.id)).status).toBe(404);
    expect((await news()).map(({ type }) => type)).toEqual(['Delete', 'Delete']);
    expect(await read(member, path)).toMatchObject({ canAnswer: false, answers: [] });
    await answer().expect(409);
  });
});

describe('blocking one remote person', () => {
  it('ends their follow, likes and replies for that member, until unblocked', async () => {
    const { remote, member, fan, follow, news, share } = await followedMember(api);
    const { post, note, comments } = await share();
    const neighbour = remote.person();
    await neighbour.reply(note, 'Fair');
    await fan.reply(note, 'Rude');
    await fan.send(note.id, 'Like', note.id);
    expect(await itemsOf(member, '/me/federation/followers')).toEqual([{ handle: fan.handle, url: fan.id }]);

    const blocked = await block(member, fan);
    expect(await block(member, fan)).toEqual(blocked);
    expect(await itemsOf(member, '/me/federation/blocks')).toEqual([blocked]);
    expect(await news()).toMatchObject([{ type: 'Reject', to: [fan.id], object: { id: follow.id } }]);

    await fan.reply(note, 'Ruder');
    await fan.send(note.id, 'Like', note.id);
    await fan.follow(member.actor);
    expect(await news()).toMatchObject([{ type: 'Reject' }]);
    expect(await followerCount(member)).toBe(0);
    expect(await comments()).toMatchObject([{ body: 'Fair' }]);
    expect(await read(member, `/posts/${post.id}`)).toMatchObject({ commentCount: 1, likeCount: 0 });
    const inFeed = async (reader) => (await itemsOf(reader, '/feed')).find(({ id }) => id === post.id);
    expect([await inFeed(member), await inFeed(await api.signUp())]).toMatchObject([
      { commentCount: 1 },
      { commentCount: 2 },
    ]);
    expect(await itemsOf(member, '/notices')).toMatchObject([{ body: 'Fair' }]);
    await comment(member, post, { body: `${fan.handle} no`, federate: true });
    expect((await news())[0].object.tag).toBeUndefined();

    await (await api.signUp()).delete(`/me/federation/blocks/${blocked.id}`).expect(204);
    expect(await comments()).toHaveLength(2);
    await member.delete(`/me/federation/blocks/${blocked.id}`).expect(204);
    await fan.follow(member.actor);
    expect([await followerCount(member), (await comments()).length]).toEqual([1, 3]);
  });

  it('hides them under another member’s post from the blocker alone', async () => {
    const { fan, share } = await followedMember(api);
    const { post, note, comments } = await share();
    const reader = await api.signUp();
    await comment(reader, post);
    await block(reader, fan);
    await fan.reply(note, 'Rude');
    expect(await itemsOf(reader, `/posts/${post.id}/comments`)).toHaveLength(1);
    expect(await itemsOf(reader, '/notices')).toEqual([]);
    expect(await comments()).toHaveLength(2);
  });

  it('hides their replies to a project, and needs someone who is known here', async () => {
    const { remote, member, fan, path } = await repliedProject();
    await block(member, fan);
    await member.get(path).expect(404);
    expect(await itemsOf(member, '/notices')).toEqual([]);
    await member.post('/me/federation/blocks', { url: remote.person().id }).expect(404);
  });
});

describe('signing keys', () => {
  const storeKeys = ({ handle }, publicKey, privateKey) =>
    api.sql('UPDATE local_actors SET public_key = $2, private_key = $3 WHERE handle = $1', [
      handle,
      publicKey,
      privateKey,
    ]);
  const keyOf = async ({ actor }) => (await fetchDocument(actor.id)).publicKey.publicKeyPem;
  const inTheClear = () => api.sql(`SELECT FROM local_actors WHERE private_key LIKE '%PRIVATE KEY%'`);

  it('are stored encrypted, and one stored in the clear is encrypted at the start and still signs', async () => {
    const { member, share } = await followedMember(api);
    expect(await inTheClear()).toEqual([]);
    const { publicKey, privateKey } = newKeys();
    await storeKeys(member, publicKey, privateKey);
    await api.service(SigningKeys).onModuleInit();
    expect(await inTheClear()).toEqual([]);
    expect((await share()).note.type).toBe('Note');
    expect(await keyOf(member)).toBe(publicKey);
  });

  it('that were encrypted under another secret are replaced', async () => {
    const { member, share } = await followedMember(api);
    const otherServer = new SigningKeys(null, { key: () => new Uint8Array(32) } as never);
    const { publicKey, encryptedKey } = await otherServer.make();
    await storeKeys(member, publicKey, encryptedKey);
    expect((await share()).note.type).toBe('Note');
    expect(await keyOf(member)).not.toBe(publicKey);
  });
});
