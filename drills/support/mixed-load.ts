import { randomUUID } from 'node:crypto';
import { Agent } from 'node:https';
import { setTimeout as sleep } from 'node:timers/promises';
import { ciphertext } from '../../apps/api/test/chat/chatter';
import { FIELDS } from '../../apps/api/test/projects/founders';

/** No answer, the proxy's "no server", and the API's "in a moment". Anything else is a fault. */
const WORTH_RESENDING = [0, 502, 503];
const HANG = 60_000;
const NEVER_RECOVERED = 90_000;
const LONGEST_PAUSE = 8000;

/**
 * Members read, post, chat, publish and buy. Each request is sent again unchanged until it is acknowledged, as the app
 * or its user would. `acknowledged` is what they were told had happened.
 */
export function startMixedLoad(members, google) {
  const acknowledged = { reads: [], posts: [], listings: [], purchases: [], messages: [] };
  const failures = {};
  const faults = [];
  const agent = new Agent({ keepAlive: true });
  let isRunning = true;

  async function insist(name: string, attempt) {
    const deadline = Date.now() + NEVER_RECOVERED;
    for (;;) {
      const { status, body } = await Promise.race([
        attempt(),
        sleep(HANG, { status: 'hang' }, { ref: false }),
      ]);
      if (status >= 200 && status < 300) return body;
      failures[status] = (failures[status] ?? 0) + 1;
      if (!WORTH_RESENDING.includes(status) || Date.now() > deadline)
        throw new Error(`${name}: ${status} ${JSON.stringify(body)}`);
      await sleep(500 + Math.random() * 2000);
    }
  }

  const send = (member, method: string, path: string, body?: object) =>
    insist(`${method} ${path}`, () =>
      member[method](path, body)
        .agent(agent)
        .catch(() => ({ status: 0 })),
    );

  async function read(member) {
    acknowledged.reads.push((await send(member, 'get', '/feed?industry=energy')).items.length);
  }

  async function post(member) {
    const form = { clientId: randomUUID(), body: `Note ${randomUUID()}`, industry: 'energy' };
    acknowledged.posts.push((await send(member, 'post', '/posts', form)).id);
  }

  async function chat({ id: senderId, roomId, device }) {
    const message = { roomId, transactionId: randomUUID(), content: ciphertext() };
    const { eventId } = await insist('message', async () => {
      const { data, error } = await device.request('message', message);
      return { status: error?.statusCode ?? 200, body: data ?? error };
    });
    acknowledged.messages.push({ roomId, senderId, eventId });
  }

  /** A member's first listing is free, and the rest are bought. */
  async function list(member) {
    const projectId = randomUUID();
    await send(member, 'post', '/projects', { ...FIELDS, id: projectId });
    if (member.hasListed) {
      const intent = await send(member, 'post', '/purchases/intents', { productId: 'listing', projectId });
      const sale = google.sellListing({
        obfuscatedExternalAccountId: member.id,
        obfuscatedExternalProfileId: intent.id,
      });
      const receipt = { store: 'google', productId: 'listing', storeTransactionId: sale.token };
      acknowledged.purchases.push((await send(member, 'post', '/purchases', receipt)).id);
    } else {
      await send(member, 'post', `/projects/${projectId}/publish`);
    }
    member.hasListed = true;
    acknowledged.listings.push(projectId);
  }

  const MIX = [read, read, post, chat, list];
  const running = members.map(async (member, index) => {
    for (let turn = index; isRunning; turn++) {
      await sleep(Math.random() * LONGEST_PAUSE);
      await MIX[turn % MIX.length](member).catch((error) => faults.push(error.message));
    }
  });

  return {
    acknowledged,
    /** How often each status came in place of an acknowledgement. */
    failures,
    faults,
    /** Waits until everything that was begun is acknowledged. */
    async finish() {
      isRunning = false;
      await Promise.all(running);
      agent.destroy();
    },
  };
}
