import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { itemsOf, write } from '../posts/writing';
import { lookUp, startRemote } from './remote-server';

export async function remoteForTest(options?) {
  const remote = await startRemote(options);
  onTestFinished(remote.stop);
  return remote;
}

export async function publicMember(api, profile?) {
  const member = await api.signUp(profile);
  const handle = `m_${randomUUID().slice(0, 8)}`;
  const { body } = await member.post('/me/federation', { handle }).expect(201);
  return { ...member, handle, actor: await lookUp(body.profile.fediHandle) };
}

export const followerCount = async (member) =>
  (await member.get('/me/federation').expect(200)).body.profile.followerCount;

/** Another member reports a post or a comment, and a moderator removes it. */
export async function removeOnReport(api, targetId) {
  await (await api.signUp()).post('/reports', { targetType: 'post', targetId, reason: 'Spam' });
  const moderator = await api.signUpModerator();
  const report = (await itemsOf(moderator, '/moderation/reports')).find((item) => item.targetId === targetId);
  await moderator.post(`/moderation/reports/${report.id}/remove`, { reason: 'It is spam' }).expect(204);
}

/** A member with one follower, `fan`, on a server whose inbox is empty. */
export async function followedMember(api, { profile, ...options } = {}) {
  const remote = await remoteForTest(options);
  const member = await publicMember(api, profile);
  const fan = remote.person();
  const follow = await fan.follow(member.actor);

  /** What arrived since the last call. */
  async function news() {
    await api.settle();
    return remote.received.splice(0);
  }
  const [accept] = await news();

  /** Federates a post, and gives it with the note that the follower's server got. */
  async function share(fields = {}) {
    const post = await write(member, { federate: true, ...fields });
    const comments = () => itemsOf(member, `/posts/${post.id}/comments`);
    return { post, comments, note: (await news()).at(-1).object };
  }

  return { remote, member, fan, follow, accept, news, share };
}
