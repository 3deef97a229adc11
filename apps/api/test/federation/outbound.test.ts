import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { AccountDeletion } from '../../src/account/account-deletion';
import { DAY } from '../../src/common/clock';
import { LocalActors } from '../../src/federation/local-actors';
import { comment, read, upload, write } from '../posts/writing';
import { deleteAccount, draft, FIELDS, listFree, pay, read as readProject } from '../projects/founders';
import { tracesOf } from '../support/traces';
import { useTestApi } from '../support/test-api';
import { ALLOW_LOOPBACK, EVERYONE, fetchDocument, lookUp } from './remote-server';
import { followedMember, followerCount, publicMember, remoteForTest, removeOnReport } from './scene';

const api = useTestApi(ALLOW_LOOPBACK);

const statusOf = async (url, accept = 'text/html') => (await fetch(url, { headers: { accept } })).status;
const webFinger = (fediHandle) =>
  api.stranger.get(`/.well-known/webfinger?resource=acct:${fediHandle.slice(1)}`);
const summary = (activities) => activities.map(({ type, object }) => [type, object.id ?? object]);
const editProject = async (member, project, fields) =>
  member
    .patch(`/projects/${project.id}`, { revision: (await readProject(member, project)).revision, ...fields })
    .expect(200);

describe('a public profile', () => {
  it('does not exist until the member shares something, and then shows only name, picture and handle', async () => {
    const member = await api.signUp({ displayName: 'Zoë O’Hara', email: 'secret.box@members.example' });
    const { server, profile, suggestedHandle } = await read(member, '/me/federation');
    expect(suggestedHandle).toBe('zoe_ohara');
    await write(member);
    await api.settle();
    expect([profile, (await read(member, '/me')).fediHandle]).toEqual([null, null]);
    await webFinger(`@zoe_ohara@${server}`).expect(404);

    const avatar = await upload(member);
    await member.patch('/me', { avatarId: avatar.id }).expect(200);
    await write(member, { federate: true });
    await api.settle();
    await member.patch('/me', { displayName: 'Zoë Hara' }).expect(200);
    const { fediHandle } = await read(member, '/me');
    expect(fediHandle).toBe(`@zoe_ohara@${server}`);
    const actor = await lookUp(fediHandle.toUpperCase());
    expect(actor).toMatchObject({ type: 'Person', name: 'Zoë Hara', preferredUsername: 'zoe_ohara' });
    expect(await statusOf(actor.icon.url)).toBe(200);
    const everything = JSON.stringify(actor) + (await (await fetch(actor.url)).text());
    expect(everything).not.toMatch(new RegExp(`secret|energy|europe|"investor"|${member.id}`, 'i'));
  });

  it('has a handle that is unique, well formed and fixed', async () => {
    const [first, second] = [await publicMember(api), await api.signUp()];
    const choose = (member, handle) => member.post('/me/federation', { handle });
    expect((await choose(second, first.handle.toUpperCase()).expect(409)).body.fields.handle).toMatch(
      'taken',
    );
    await choose(second, 'admin').expect(409);
    await choose(second, 'instance.actor').expect(400);
    await choose(first, first.handle).expect(201);
    await choose(first, 'another').expect(409);

    await second.patch('/me', { displayName: first.handle }).expect(200);
    const { suggestedHandle, server } = await read(second, '/me/federation');
    expect(suggestedHandle).toMatch(new RegExp(`^${first.handle}\\d+$`));
    await write(second, { federate: true });
    await api.settle();
    expect((await read(second, '/me')).fediHandle).toBe(`@${suggestedHandle}@${server}`);
  });

  it('is not opened for a member who is deleted while its keys are made', async () => {
    const member = await api.signUp();
    const actors = api.service(LocalActors);
    const opening = vi.spyOn(actors, 'open').mockImplementationOnce(async (memberId) => {
      await api.service(AccountDeletion).erase(memberId, true);
      return actors.open(memberId);
    });
    onTestFinished(() => opening.mockRestore());
    await write(member, { federate: true });
    await api.settle();
    expect(opening).toHaveBeenCalled();
    expect(await tracesOf(api, [member.id])).toEqual([]);
  });

  it('can be closed, which deletes all that it shared from other servers and nothing here', async () => {
    const { member, news, share } = await followedMember(api);
    const { post, note } = await share();
    const project = await listFree(member, { federate: true });
    const [{ object: listing }] = await news();
    const unpublished = await draft(member, { federate: true });

    expect((await member.delete('/me/federation').expect(200)).body.profile).toBeNull();
    for (const url of [note.id, listing.id, member.actor.id]) expect(await statusOf(url)).toBe(404);
    const deleted = summary(await news());
    expect(deleted.pop()).toEqual(['Delete', member.actor.id]);
    expect(deleted.sort()).toEqual([note.id, listing.id].map((id) => ['Delete', id]).sort());
    expect(await tracesOf(api, [member.handle])).toEqual([]);
    expect(await read(member, `/posts/${post.id}`)).toMatchObject({ federate: false });
    expect(await readProject(member, project)).toMatchObject({ state: 'active', federate: false });
    expect(await readProject(member, unpublished)).toMatchObject({ federate: false });

    await member.delete('/me/federation').expect(200);
    await member.post('/me/federation', { handle: member.handle }).expect(409);
    const { body } = await member.post('/me/federation', { handle: `${member.handle}2` }).expect(201);
    expect(body.profile.followerCount).toBe(0);
    expect((await fetchDocument(`${body.profile.url}/outbox`)).totalItems).toBe(0);
  });

  it('is counted in NodeInfo, and pages its outbox', async () => {
    const member = await publicMember(api);
    await write(member, { body: 'For members' });
    for (let count = 0; count < 21; count++) await write(member, { body: `No ${count}`, federate: true });
    await api.settle();
    const outbox = await fetchDocument(member.actor.outbox);
    const first = await fetchDocument(outbox.first);
    const second = await fetchDocument(first.next);
    const texts = [...first.orderedItems, ...second.orderedItems].map(({ object }) => object.content);
    expect([outbox.totalItems, new Set(texts).size, second.next]).toEqual([21, 21, undefined]);
    expect(texts.join()).not.toContain('For members');

    const { links } = await fetchDocument(`${api.url}/.well-known/nodeinfo`);
    const info = await fetchDocument(links[0].href);
    expect(info).toMatchObject({ software: { name: 'investor-network' }, protocols: ['activitypub'] });
    expect(info.usage.localPosts).toBeGreaterThanOrEqual(21);
  });
});

describe('posts', () => {
  it('acceptance 9: federate on sends a signed Create, deleting sends a Delete, and off sends nothing', async () => {
    const { member, follow, accept, news } = await followedMember(api);
    expect(accept).toMatchObject({ type: 'Accept', object: { id: follow.id, type: 'Follow' } });
    const kept = await write(member);
    await member.delete(`/posts/${kept.id}`).expect(204);
    expect(await news()).toEqual([]);

    const image = await upload(member);
    const post = await write(member, { body: '**Up** 5% <b>', federate: true, imageIds: [image.id] });
    const [create] = await news();
    expect(create).toMatchObject({ type: 'Create', to: [EVERYONE], cc: [member.actor.followers] });
    expect(create.object).toMatchObject({
      attributedTo: member.actor.id,
      content: '<p><strong>Up</strong> 5% &#60;b&#62;</p>',
      attachment: [{ mediaType: 'image/jpeg', width: 40, height: 30 }],
    });
    expect(await statusOf(create.object.attachment[0].url)).toBe(200);
    expect(await fetchDocument(create.object.id)).toMatchObject(create.object);

    await member.delete(`/posts/${post.id}`).expect(204);
    expect(await statusOf(create.object.id)).toBe(404);
    expect(summary(await news())).toEqual([['Delete', create.object.id]]);
  });

  it('have a page that keeps text as text, and nothing else has one', async () => {
    const { member, share } = await followedMember(api, { profile: { displayName: '<img src=x>' } });
    const { post, note } = await share({
      body: '<script>alert(1)</script> [a](https://a.example/"onclick=x)',
    });
    for (const url of [note.url, member.actor.url]) {
      const page = await fetch(url);
      expect(page.headers.get('content-security-policy')).toContain("default-src 'none'");
      const html = await page.text();
      expect(html).toContain('&#60;script&#62;alert(1)');
      expect(html).not.toMatch(/<script|<img|"onclick/);
    }
    const other = await publicMember(api);
    for (const url of [
      `${member.actor.id}/notes/${post.id}`,
      `${member.actor.id}/notes/7`,
      note.id.replace(member.handle, other.handle),
      `${api.url}/users/nobody`,
    ])
      expect([await statusOf(url), await statusOf(url, 'application/activity+json')]).toEqual([404, 404]);
  });

  it('get a new id when shared again, and a former follower still gets the Delete', async () => {
    const { member, fan, follow, news, share } = await followedMember(api);
    const { post, note } = await share();
    await member.patch(`/posts/${post.id}`, { federate: false }).expect(204);
    expect(summary(await news())).toEqual([['Delete', note.id]]);
    await member.patch(`/posts/${post.id}`, { federate: true }).expect(204);
    const [again] = await news();
    expect(again.object.id).not.toBe(note.id);

    await fan.send(member.actor.id, 'Undo', follow);
    await write(member, { federate: true });
    await removeOnReport(api, post.id);
    expect(summary(await news())).toEqual([['Delete', again.object.id]]);
  });

  it('take a comment along only with its own switch on', async () => {
    const { member, news, share } = await followedMember(api);
    const { post, note } = await share();
    const other = await api.signUp({ displayName: 'Bo Berg' });
    await comment(other, post);
    expect(await news()).toEqual([]);
    await comment(other, post, { federate: true });
    const [{ object: reply }] = await news();
    expect(reply).toMatchObject({ inReplyTo: note.id, attributedTo: expect.stringMatching(/bo_berg$/) });
    await member.delete(`/posts/${post.id}`).expect(204);
    expect(summary(await news()).sort()).toEqual([note.id, reply.id].map((id) => ['Delete', id]).sort());
  });
});

describe('projects', () => {
  it('go out when published, are updated on edit, expiry and re-listing, and are deleted', async () => {
    const { member, news, share } = await followedMember(api);
    await draft(member, { federate: true });
    expect(await news()).toEqual([]);
    const project = await listFree(member, { federate: true });
    const [{ object: note }] = await news();
    for (const fact of [FIELDS.title, FIELDS.summary, project.publicUrl])
      expect(note.content).toContain(fact);
    expect(note.content).not.toContain('750,000');
    const { headers } = await api.stranger.get(new URL(note.id).pathname).expect(302);
    expect(headers.location).toBe(new URL(project.publicUrl).pathname);
    expect((await api.stranger.get(headers.location).expect(200)).text).toContain(FIELDS.summary);

    async function expectUpdate(words) {
      const activities = await news();
      expect(summary(activities)).toEqual([['Update', note.id]]);
      expect(activities[0].object).toMatchObject({
        content: expect.stringContaining(words),
        updated: expect.any(String),
      });
    }
    await editProject(member, project, { summary: 'Now with <sails>' });
    await expectUpdate('Now with &#60;sails');
    api.travel(30 * DAY);
    for (const [url, accept] of [
      [note.id, 'application/activity+json'],
      [`${member.actor.outbox}?page=true`, 'application/activity+json'],
      [member.actor.id, 'text/html'],
    ]) {
      const shown = await (await fetch(url, { headers: { accept } })).text();
      expect(shown).toContain('This listing has ended');
      expect(shown).not.toContain('sails');
    }
    await api.runJob('projects.expire');
    await expectUpdate('has ended');
    await pay(member, project);
    await expectUpdate('Listed until');

    const { note: update } = await share({ projectId: project.id });
    expect(update.content).toContain(`Project update: ${FIELDS.title}`);
    await member.delete(`/projects/${project.id}`).expect(204);
    const deleted = (await news()).filter(({ type }) => type === 'Delete');
    expect(deleted.map(({ object }) => object.id).sort()).toEqual([note.id, update.id].sort());
  });

  it('stay private with the switch off, also in a federated update', async () => {
    const { member, news, share } = await followedMember(api);
    const project = await listFree(member);
    expect(await news()).toEqual([]);
    expect((await share({ projectId: project.id })).note.content).not.toContain(FIELDS.title);
  });
});

describe('a member who is hidden or deleted', () => {
  const WAYS = {
    'deletion is pending': (member) => [() => member.delete('/me', {}), () => member.delete('/me/deletion')],
    async suspended(member) {
      const moderator = await api.signUpModerator();
      const path = `/moderation/suspensions/${member.id}`;
      return [() => moderator.post(path, { reason: 'Repeated spam' }), () => moderator.delete(path)];
    },
  };

  it.each(Object.keys(WAYS))('is hidden from outsiders while %s, and then returns', async (way) => {
    const { member, news, share } = await followedMember(api);
    const { note } = await share();
    const { fediHandle } = await read(member, '/me');
    const [hide, restore] = await WAYS[way](member);
    await hide();
    const [hidden] = await news();
    expect(hidden).toMatchObject({ type: 'Update', object: { id: member.actor.id, suspended: true } });
    expect(hidden.object.name).toBeUndefined();
    await webFinger(fediHandle).expect(404);
    for (const url of [note.id, member.actor.id, member.actor.outbox, member.actor.followers])
      expect(await statusOf(url, 'application/activity+json')).toBe(404);

    await restore();
    expect(await news()).toMatchObject([{ object: { suspended: false, name: 'Test Member' } }]);
    expect(await statusOf(note.id)).toBe(200);
  });

  it('keeps the key until the Deletes are sent, then leaves no trace, and the handle stays taken', async () => {
    const { remote, member, news, share } = await followedMember(api, {
      profile: { displayName: 'Vera Gone' },
    });
    const { note } = await share();
    await remote.stop();
    await deleteAccount(api, member);
    await api.settle();
    expect(await statusOf(note.id)).toBe(404);
    expect(await fetchDocument(member.actor.id)).not.toHaveProperty('name');

    await remote.start();
    await api.retryJobs();
    expect(summary(await news())).toEqual([
      ['Delete', note.id],
      ['Delete', member.actor.id],
    ]);
    const key = member.actor.publicKey.publicKeyPem.split('\n')[3];
    expect(await tracesOf(api, [member.id, member.handle, 'Vera Gone', key])).toEqual([]);
    await (await api.signUp()).post('/me/federation', { handle: member.handle }).expect(409);
  });
});

describe('deliveries', () => {
  it('reach a server once however many follow from it, in order, while another server is failing', async () => {
    const { remote: failing, member, news } = await followedMember(api);
    const healthy = await remoteForTest();
    for (const fan of [healthy.person(), healthy.person()]) await fan.follow(member.actor);
    expect([await followerCount(member), (await fetchDocument(member.actor.followers)).totalItems]).toEqual([
      3, 3,
    ]);

    failing.answers.set('/inbox', [503]);
    const post = await write(member, { body: 'Regretted', federate: true });
    await api.settle();
    await write(member, { body: 'Kept', federate: true });
    await api.settle();
    await member.delete(`/posts/${post.id}`).expect(204);
    await api.settle();
    expect(healthy.types()).toEqual(['Accept', 'Accept', 'Create', 'Create', 'Delete']);

    failing.answers.clear();
    await api.retryJobs();
    // The Create of the deleted post was still waiting, and is dropped.
    expect(await news()).toMatchObject([
      { type: 'Create', object: { content: '<p>Kept</p>' } },
      { type: 'Delete' },
    ]);
  });

  it('are given up at once when refused, and after three days when unanswered', async () => {
    const { remote, member } = await followedMember(api);
    const waiting = () => api.sql('SELECT id FROM deliveries WHERE inbox = $1', [`${remote.url}/inbox`]);
    for (const [status, left] of [
      [403, 0],
      [500, 1],
    ]) {
      remote.answers.set('/inbox', [status]);
      await write(member, { federate: true });
      await api.settle();
      expect(await waiting()).toHaveLength(left);
    }
    api.travel(3 * DAY);
    await api.retryJobs();
    expect(await waiting()).toEqual([]);
  });
});
