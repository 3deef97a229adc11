import { expect, it } from 'vitest';
import { InboxMemory } from '../../src/federation/inbound/inbox-memory';
import { PRODUCTION } from '../support/environments';
import { useTestApi } from '../support/test-api';
import { ALLOW_LOOPBACK, newKeys, signedPost } from './remote-server';
import { remoteForTest } from './scene';

const api = useTestApi({ ...PRODUCTION, ...ALLOW_LOOPBACK });

it('takes only signatures made for the public host, whatever host a proxy names', async () => {
  const { publicKey, privateKey } = newKeys();
  const actor = (await remoteForTest()).person().id;
  const keyId = `${actor}#main-key`;
  await api.service(InboxMemory).remember('key', [keyId], { owner: actor, pem: publicKey });
  const body = JSON.stringify({ type: 'Announce', actor });
  const statusFor = async (inbox) =>
    (await fetch(`${api.url}/inbox`, signedPost(inbox, body, { keyId, privateKey }))).status;
  expect(await statusFor(`${PRODUCTION.PUBLIC_URL}/inbox`)).toBe(202);
  expect(await statusFor(`${api.url}/inbox`)).toBe(401);
});

it('fetches nothing over plain http', async () => {
  const remote = await remoteForTest();
  const person = remote.person();
  expect(await person.post(`${api.url}/inbox`, { type: 'Announce', actor: person.id })).toBe(401);
  expect(remote.requests).toEqual([]);
});
