import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { ask } from '../assistant/asking';
import { attachDevice, dataOf, encode, newChatter, openDirect, openGroup } from '../chat/chatter';
import { listDeal, submit } from '../deals/dealers';
import { followedMember } from '../federation/scene';
import { comment, itemsOf, upload, write } from '../posts/writing';
import { bodyOf, draft, listFree, pay, payLater, pdfOf, sendDeck } from '../projects/founders';

const succeeded = ({ ok, text }) => expect(ok, text).toBe(true);

/**
 * A member who has used every feature. `secret` is in all of their private text and nowhere else.
 * The API needs an Ollama stand-in, and must be allowed to reach loopback.
 */
export async function busyMember(api) {
  const [displayName, secret] = ['Name', 'secret'].map((word) => word + randomUUID().slice(0, 8));
  const profile = { displayName, role: 'founder', goals: ['raise-capital'] };
  const { member: signedUp, remote, fan, share, news } = await followedMember(api, { profile });
  const member = await attachDevice(api.url, signedUp);
  const [friend, moderator] = [await newChatter(api.url), await api.signUpModerator()];
  const create = (path, body?) => bodyOf(member.post(path, body), 201);

  const [avatar, image, unused] = [await upload(member), await upload(member), await upload(member)];
  await member.patch('/me', { avatarId: avatar.id }).expect(succeeded);
  const { post } = await share({ imageIds: [image.id] });
  const project = await listFree(member, { federate: true });
  const [{ object: projectNote }] = await news();
  const heckler = remote.person();
  await heckler.follow(member.actor);
  const remoteBlock = await create('/me/federation/blocks', { url: heckler.id });
  await fan.reply(projectNote, 'What is the valuation?');
  const [projectReply] = await itemsOf(member, '/notices').then((all) =>
    all.filter(({ kind }) => kind === 'reply'),
  );
  await create(`${projectReply.path}/answers`, { body: 'Four million' });
  await write(member, { projectId: project.id });
  await pay(member);
  const deal = await listDeal(member, moderator);

  const friendsPost = await write(friend);
  const friendsProject = await listFree(friend);
  const reply = await comment(member, friendsPost);
  await comment(friend, post);
  await api.settle();
  for (const path of [
    `/feed/likes/${friendsPost.id}`,
    `/feed/saves/${friendsProject.id}`,
    `/blocks/${(await api.signUp()).id}`,
    `/matches/user/${friend.id}/dismissal`,
  ])
    await member.put(path).expect(succeeded);
  await member.get(`/projects/${friendsProject.id}`).expect(succeeded);
  for (const [client, path, body] of [
    [member, '/me/criteria', { stages: ['mvp'] }],
    [member, `/projects/${friendsProject.id}/interest`, { note: 'Tell me more' }],
    [member, `/shortlist/${friendsProject.id}`, { note: secret }],
    [member, `/projects/${(await listFree(await api.signUp())).id}/pass`, { reason: 'team' }],
    [friend, `/projects/${project.id}/interest`, {}],
    [member, `/projects/${project.id}/people/${friend.id}`, { note: secret }],
    [friend, `/projects/${friendsProject.id}/people/${member.id}`, { status: 'talking' }],
  ])
    await client.put(path, body).expect(succeeded);
  await member
    .post('/reports', { targetType: 'post', targetId: friendsPost.id, reason: secret })
    .expect(succeeded);
  await friend
    .post('/reports', { targetType: 'member', targetId: member.id, reason: 'Too keen' })
    .expect(succeeded);
  await member.patch('/me/notice-settings', { brief: { mail: true } }).expect(succeeded);
  await member.put('/feed/brief/schedule', { hour: 9 }).expect(succeeded);
  await member.post('/devices', { platform: 'android', pushToken: secret }).expect(succeeded);

  const rooms = [await openDirect(member, friend), await openGroup(member, [friend])];
  for (const roomId of rooms) {
    await dataOf(member.say(roomId));
    await dataOf(friend.say(roomId));
  }
  const attached = await bodyOf(
    member.post(`/chats/${encode(rooms[0])}/attachments`).attach('file', Buffer.from(secret), 'a'),
    201,
  );

  const unpublished = await draft(member, { title: secret });
  await sendDeck(member, project, pdfOf(secret), `${secret}.pdf`).expect(succeeded);
  await sendDeck(friend, friendsProject).expect(succeeded);
  await member.post(`/projects/${friendsProject.id}/deck/requests`).expect(succeeded);
  const ownIds = {
    post: post.id,
    reply: reply.id,
    project: project.id,
    projectReply: projectReply.id,
    remoteBlock: remoteBlock.id,
    deal: deal.id,
    draft: unpublished.id,
    payment: (await payLater(member, unpublished)).id,
    waitingDeal: (await submit(member, { title: secret })).id,
    thread: (await ask(member, { content: secret })).thread.id,
    view: (await create('/feed/views', { name: secret, filter: { industries: ['energy'] } })).id,
    follow: (await create('/feed/follows', { name: secret })).id,
  };
  await member.get('/feed/brief').expect(succeeded);
  await news();
  return {
    member,
    displayName,
    secret,
    ownIds,
    rooms,
    attachment: attached.uri,
    images: [avatar, image, unused],
    friend,
    moderator,
    news,
  };
}
