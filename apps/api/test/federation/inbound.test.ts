import { describe, expect, it } from 'vitest';
import { BlockedServers } from '../../src/federation/blocked-servers';
import { itemsOf, read, write } from '../posts/writing';
import { listFree } from '../projects/founders';
import { tracesOf } from '../support/traces';
import { useTestApi } from '../support/test-api';
import { DIALECTS } from './dialects';
import { ALLOW_LOOPBACK, EVERYONE, newKeys, signedPost } from './remote-server';
import { followedMember, followerCount, remoteForTest, removeOnReport } from './scene';

const api = useTestApi(ALLOW_LOOPBACK);

const likeCount = async (member, post) => (await read(member, `/posts/${post.id}`)).likeCount;
const bodies = async (comments) => (await comments()).map(({ body }) => body);

describe('each kind of server', () => {
  it.each(Object.keys(DIALECTS))('%s follows, replies, edits, likes and takes it all back', async (kind) => {
    const { remote, member, news, share } = await followedMember(api);
    const { post, note, comments } = await share();
    const { person, activity, reply, deletion } = DIALECTS[kind](remote);
    const send = async (document) => expect(await person.post(member.actor.inbox, document)).toBe(202);
    const state = async () => [
      await followerCount(member),
      await likeCount(member, post),
      await bodies(comments),
    ];

    const follow = activity('Follow', member.actor.id);
    const like = activity('Like', note.id);
    const answer = reply(note.id, 'Costs & margins?');
    for (const document of [follow, like, activity('Create', answer)]) await send(document);
    expect(await state()).toEqual([2, 1, [expect.stringMatching(/^(@ada )?Costs & margins\?$/)]]);
    expect(await comments()).toMatchObject([
      { author: null, remoteActor: { handle: person.handle, url: person.id } },
    ]);
    expect(await news()).toMatchObject([{ type: 'Accept', object: { id: follow.id } }]);

    await send(
      activity('Update', { ...reply(note.id, 'Edited'), id: answer.id, updated: '2027-01-02T10:00:00Z' }),
    );
    expect(await bodies(comments)).toEqual([expect.stringContaining('Edited')]);
    for (const document of [activity('Undo', follow), activity('Undo', like), deletion(answer.id)])
      await send(document);
    expect(await state()).toEqual([1, 0, []]);
  });
});

describe('replies and likes', () => {
  it('count once however often and in whatever order they come', async () => {
    const { member, fan, follow, news, share } = await followedMember(api);
    const { post, note, comments } = await share();
    const reply = fan.note(note.id, 'Once');
    const send = (type, object) => fan.send(note.id, type, object);
    await Promise.all([1, 2, 3].flatMap(() => [send('Create', reply), send('Like', note.id)]));
    await fan.post(member.actor.inbox, follow);
    expect([await bodies(comments), await likeCount(member, post), await news()]).toEqual([['Once'], 1, []]);
    expect(await itemsOf(member, '/notices')).toMatchObject([
      { title: `${fan.handle} commented on your post` },
    ]);

    await send('Update', { ...reply, content: 'Third', updated: '2027-01-03T00:00:00Z' });
    await send('Update', { ...reply, content: 'Second', updated: '2027-01-02T00:00:00Z' });
    const overtaken = fan.note(note.id, 'Deleted before it arrived');
    await send('Delete', overtaken.id);
    await send('Create', overtaken);
    expect(await bodies(comments)).toEqual(['Third']);

    await send('Undo', follow.id);
    await fan.post(member.actor.inbox, follow);
    expect(await followerCount(member)).toBe(0);
    await fan.follow(member.actor);
    expect(await followerCount(member)).toBe(1);
  });

  it('can be changed only by their own author', async () => {
    const { remote, member, fan, follow, share } = await followedMember(api);
    const { post, note, comments } = await share();
    const reply = await fan.reply(note, 'Mine');
    const like = await fan.send(note.id, 'Like', note.id);
    const neighbour = remote.person('neighbour', { keys: newKeys() });
    const attempt = (type, object, actor = neighbour.id) =>
      neighbour.post(member.actor.inbox, { id: neighbour.newId(), type, actor, object });

    expect(await attempt('Update', { ...reply, content: 'Theirs' })).toBe(403);
    expect(await attempt('Create', fan.note(note.id, 'Forged'))).toBe(403);
    expect(await attempt('Create', neighbour.note(note.id, 'Elsewhere', { id: 'http://a.invalid/1' }))).toBe(
      403,
    );
    expect(await attempt('Delete', fan.id, fan.id)).toBe(401);
    await attempt('Update', { ...reply, content: 'Theirs', attributedTo: neighbour.id });
    await attempt('Create', fan.note(note.id, 'Signed by another'), fan.id);
    for (const object of [reply.id, fan.id, note.id]) await attempt('Delete', object);
    for (const object of [follow, like]) await attempt('Undo', object);
    expect([await bodies(comments), await likeCount(member, post), await followerCount(member)]).toEqual([
      ['Mine'],
      1,
      1,
    ]);
  });

  it('are not stored unless both they and the post are public', async () => {
    const { member, fan, share } = await followedMember(api);
    const { post, note, comments } = await share();
    await fan.reply(note, 'Hush followers', { to: [`${fan.id}/followers`], cc: [member.actor.id] });
    await fan.reply(note, 'Hush direct', { to: [member.actor.id] });
    const narrowed = await fan.reply(note, 'Hush later');
    await fan.send(note.id, 'Update', { ...narrowed, to: [member.actor.id] });
    await fan.send(note.id, 'Create', fan.note(null, 'Hush, no reply'));
    await fan.reply({ id: `${member.actor.id}/notes/${(await write(member)).id}` }, 'Hush private post');
    const unlisted = await fan.reply(note, 'Unlisted', { to: [`${fan.id}/followers`], cc: [EVERYONE] });
    await fan.send(note.id, 'Create', fan.note(unlisted.id, 'Nested', { to: 'as:Public' }));
    await member.patch(`/posts/${post.id}`, { federate: false }).expect(204);
    await fan.reply(note, 'Hush too late');
    expect(await bodies(comments)).toEqual(['Nested', 'Unlisted']);
    expect(await tracesOf(api, ['Hush'])).toEqual([]);
  });

  it('can be reported and removed, and stay removed', async () => {
    const { fan, share } = await followedMember(api);
    const { note, comments } = await share();
    const reply = await fan.reply(note, 'Buy my coin');
    const [{ id }] = await comments();
    await removeOnReport(api, id);
    await api.runJob('federation.prune-actors');
    await fan.send(note.id, 'Create', reply);
    await fan.send(note.id, 'Update', { ...reply, content: 'Buy my other coin' });
    expect(await comments()).toEqual([]);
  });

  it('to a project reach its owner as a notice', async () => {
    const { member, fan, news } = await followedMember(api);
    await listFree(member, { federate: true });
    const [{ object: note }] = await news();
    const replies = async () => (await itemsOf(member, '/notices')).filter(({ kind }) => kind === 'reply');
    const reply = await fan.reply(note, '<p>What is the valuation?</p>');
    expect(await replies()).toMatchObject([
      { title: expect.stringContaining(fan.handle), body: 'What is the valuation?' },
    ]);
    await fan.send(note.id, 'Delete', reply.id);
    expect(await replies()).toEqual([]);
  });

  it('to a project can be reported and removed, and stay removed', async () => {
    const { member, fan, news } = await followedMember(api);
    await listFree(member, { federate: true });
    const [{ object: note }] = await news();
    const reply = await fan.reply(note, 'Send me a fee first');
    const [{ id: targetId }] = await itemsOf(member, '/notices');
    await member.post('/reports', { targetType: 'reply', targetId, reason: 'Fraud' }).expect(204);

    const moderator = await api.signUpModerator();
    const report = (await itemsOf(moderator, '/moderation/reports')).find(
      (item) => item.targetId === targetId,
    );
    expect(report.content).toMatchObject({ title: expect.stringContaining(fan.handle), text: reply.content });
    await moderator.post(`/moderation/reports/${report.id}/remove`, { reason: 'It is fraud' }).expect(204);
    await fan.send(note.id, 'Create', reply);
    expect(await itemsOf(member, '/notices')).toEqual([]);
  });
});

describe('a remote actor', () => {
  it('can change its name and key', async () => {
    const { remote, fan, share } = await followedMember(api);
    const { note, comments } = await share();
    await fan.reply(note, 'Hello');
    const shape = (actor) => ({ ...actor, preferredUsername: 'renamed' });
    const renamed = remote.person(fan.document.preferredUsername, { keys: newKeys(), shape });
    await renamed.send(note.id, 'Update', renamed.document);
    expect((await comments())[0].remoteActor.handle).toMatch(/^@renamed@/);
  });

  it.each(['remembered', 'forgotten'])(
    'takes everything along when deleted, with its key %s',
    async (key) => {
      const { remote, member, fan, share } = await followedMember(api);
      const { post, note } = await share();
      await fan.reply(note, 'Soon gone');
      await fan.send(note.id, 'Like', note.id);
      remote.documents.delete(fan.id);
      if (key === 'forgotten') await api.sql('DELETE FROM inbox_memory');
      await fan.send(note.id, 'Delete', { id: fan.id, type: 'Person' });
      expect(await read(member, `/posts/${post.id}`)).toMatchObject({ likeCount: 0, commentCount: 0 });
      await api.settle();
      expect(await tracesOf(api, [fan.handle, 'Soon gone'])).toEqual([]);
      expect(await followerCount(member)).toBe(0);
    },
  );
});

describe('the inbox', () => {
  it('refuses what is unsigned, wrongly signed, oversized or malformed', async () => {
    const { remote, member } = await followedMember(api);
    const { inbox } = member.actor;
    const person = remote.person();
    const follow = { id: person.newId(), type: 'Follow', actor: person.id, object: member.actor.id };
    const json = (fields = {}) => JSON.stringify({ ...follow, ...fields });
    const signed = (body, signer = {}) => signedPost(inbox, body, { ...person.signer, ...signer });
    const withHeaders = (headers) => ({
      ...signed(json()),
      headers: { ...signed(json()).headers, ...headers },
    });
    const refusals = {
      unsigned: [401, { ...signed(json()), headers: { 'content-type': 'application/activity+json' } }],
      'a garbled signature': [401, withHeaders({ signature: 'keyId="x",signature="%"' })],
      'another key': [401, signed(json(), { privateKey: newKeys().privateKey })],
      'a changed body': [401, { ...signed(json()), body: json({ id: person.newId() }) }],
      'another path': [401, signedPost(new URL('/inbox', inbox).href, json(), person.signer)],
      'an old date': [401, signed(json(), { date: new Date(Date.now() - 7_200_000).toUTCString() })],
      'no date': [401, signed(json(), { date: 'soon' })],
      'not JSON': [400, signed('{"type":')],
      'no actor': [400, signed(json({ actor: undefined }))],
      'no id': [400, signed(json({ id: undefined }))],
      'an actor that is no web address': [400, signed(json({ actor: 'file:///etc/passwd' }))],
      'a NUL': [400, signed(json({ name: '\0' }))],
      'deep nesting': [400, signed('['.repeat(50_000) + ']'.repeat(50_000))],
      'too large': [413, signed(json({ name: 'a'.repeat(600_000) }))],
      'another type': [415, withHeaders({ 'content-type': 'text/plain' })],
    };
    for (const [what, [status, request]] of Object.entries(refusals))
      expect((await fetch(inbox, request)).status, what).toBe(status);
    expect(await followerCount(member)).toBe(1);

    const elsewhere = (actor) => ({ ...actor, endpoints: undefined, inbox: `${api.url}/health` });
    await expect(remote.person('aimer', { shape: elsewhere }).follow(member.actor)).rejects.toThrow('400');
    expect((await fetch(inbox, signed(json()))).status).toBe(202);
  });

  it('makes only a few fetches for one request, whatever keys the actor lists', async () => {
    const remote = await remoteForTest();
    const person = remote.person();
    person.document.publicKey = Array.from({ length: 50 }, person.newId);
    await expect(person.follow({ id: `${api.url}/users/anyone` })).rejects.toThrow('401');
    expect(remote.requests).toHaveLength(4);
  });

  it('does not take a key for an actor that does not list it', async () => {
    const { member, fan } = await followedMember(api);
    const other = await remoteForTest();
    const claim = (actor) => ({ ...actor, publicKey: { ...actor.publicKey, owner: fan.id } });
    const impostor = other.person('impostor', { keys: newKeys(), shape: claim });
    const undo = {
      type: 'Undo',
      actor: fan.id,
      object: { type: 'Follow', actor: fan.id, object: member.actor.id },
    };
    expect(await impostor.post(member.actor.inbox, undo)).toBe(401);
    expect(await followerCount(member)).toBe(1);
  });
});

describe('a blocked server', () => {
  it('is ignored both ways until it is unblocked', async () => {
    const { remote, member, fan, news, share } = await followedMember(api, { name: 'localhost' });
    const { post, note, comments } = await share();
    await fan.reply(note, 'Spam');
    await fan.send(note.id, 'Like', note.id);
    const innocent = await remoteForTest();
    await innocent.person().reply(note, 'Fine');

    const moderator = await api.signUpModerator();
    await member.post('/blocked-servers', { domain: 'localhost' }).expect(403);
    await moderator.post('/blocked-servers', { domain: 'not a server' }).expect(400);
    const { body: block } = await moderator.post('/blocked-servers', { domain: fan.handle }).expect(201);
    expect(await itemsOf(moderator, '/blocked-servers')).toMatchObject([{ domain: 'localhost' }]);
    remote.requests.length = 0;

    await fan.reply(note, 'More spam');
    await remote.person().follow(member.actor);
    await write(member, { federate: true });
    const redirected = innocent.person();
    innocent.answers.set(new URL(redirected.id).pathname, [302, { location: fan.id }]);
    await expect(redirected.follow(member.actor)).rejects.toThrow('401');
    await api.settle();
    expect(remote.requests).toEqual([]);
    expect([await bodies(comments), await likeCount(member, post), await followerCount(member)]).toEqual([
      ['Fine'],
      0,
      0,
    ]);

    await moderator.delete(`/blocked-servers/${block.id}`).expect(200);
    await write(member, { federate: true, body: 'Back' });
    expect(await news()).toMatchObject([{ object: { content: '<p>Back</p>' } }]);
  });

  it('includes its subdomains, and no other name that ends alike', async () => {
    const moderator = await api.signUpModerator();
    await moderator.post('/blocked-servers', { domain: 'https://Späm.example/about' }).expect(201);
    const covers = (host) => api.service(BlockedServers).covers(`https://${host}/users/a`);
    const hosts = ['späm.example', 'a.b.xn--spm-rla.example.:8443', 'antispäm.example', 'späm.example.org'];
    expect(await Promise.all(hosts.map(covers))).toEqual([true, true, false, false]);
  });
});

describe('private addresses that the operator has not listed', () => {
  it('get no fetch and no delivery, directly or by a redirect', async () => {
    const { remote, member, news } = await followedMember(api);
    const unlisted = await remoteForTest({ name: '127.0.0.2', address: '127.0.0.2' });
    await expect(unlisted.person().follow(member.actor)).rejects.toThrow('401');

    const redirected = remote.person();
    remote.answers.set(new URL(redirected.id).pathname, [302, { location: unlisted.person().id }]);
    await expect(redirected.follow(member.actor)).rejects.toThrow('401');

    remote.answers.set('/inbox', [307, { location: `${unlisted.url}/inbox` }]);
    await write(member, { federate: true });
    await api.settle();
    expect(unlisted.requests).toEqual([]);

    remote.answers.set('/inbox', [307, { location: '/moved' }]);
    await api.retryJobs();
    expect([await news(), remote.requests.at(-1)]).toMatchObject([[{ type: 'Create' }], 'POST /moved']);
  });
});
