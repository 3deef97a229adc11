import { createHash, generateKeyPairSync, randomUUID, sign, verify } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

// Another ActivityPub server, on loopback. It signs and verifies with node:crypto alone, as Mastodon documents it.

export const STREAMS = 'https://www.w3.org/ns/activitystreams';
export const EVERYONE = `${STREAMS}#Public`;
export const ACTIVITY_JSON = 'application/activity+json';
export const ALLOW_LOOPBACK = { ALLOWED_PRIVATE_ADDRESSES: '127.0.0.1,::1' };

export const newKeys = () =>
  generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
const USUAL_KEYS = newKeys();

const digestOf = (body) => `SHA-256=${createHash('sha256').update(body).digest('base64')}`;
const signedText = (names, values) => Buffer.from(names.map((name) => `${name}: ${values[name]}`).join('\n'));

export const fetchDocument = async (url) => (await fetch(url, { headers: { accept: ACTIVITY_JSON } })).json();

/** The actor who signed the request. It throws if the signature is missing, weak or wrong. */
async function signerOf({ method, url, headers }, body) {
  const fields = Object.fromEntries(
    [...headers.signature.matchAll(/(\w+)="([^"]*)"/g)].map((m) => m.slice(1)),
  );
  const names = fields.headers.split(' ');
  const needed = ['(request-target)', 'host', 'date', ...(body ? ['digest'] : [])];
  const { id, publicKey } = await fetchDocument(fields.keyId);
  const signed = signedText(names, { ...headers, '(request-target)': `${method.toLowerCase()} ${url}` });
  const isValid =
    needed.every((name) => names.includes(name)) &&
    (!body || headers.digest === digestOf(body)) &&
    Math.abs(Date.parse(headers.date) - Date.now()) < 300_000 &&
    publicKey.id === fields.keyId &&
    verify('sha256', signed, publicKey.publicKeyPem, Buffer.from(fields.signature, 'base64'));
  if (!isValid) throw new Error('The signature is not valid');
  return id;
}

/** The options of `fetch` for a signed delivery. */
export function signedPost(inbox, body, { keyId, privateKey, date = new Date().toUTCString() }) {
  const { host, pathname } = new URL(inbox);
  const headers = { date, digest: digestOf(body), 'content-type': ACTIVITY_JSON };
  const values = { '(request-target)': `post ${pathname}`, host, ...headers };
  const names = Object.keys(values);
  const proof = sign('sha256', signedText(names, values), privateKey).toString('base64');
  const signature = `keyId="${keyId}",algorithm="rsa-sha256",headers="${names.join(' ')}",signature="${proof}"`;
  return { method: 'POST', body, headers: { ...headers, signature } };
}

/** Finds an actor from a handle such as `@ada@localhost:3000`. */
export async function lookUp(fediHandle) {
  const host = fediHandle.split('@')[2];
  const answer = await fetch(`http://${host}/.well-known/webfinger?resource=acct:${fediHandle.slice(1)}`);
  const { links } = await answer.json();
  return fetchDocument(links.find(({ rel }) => rel === 'self').href);
}

/** `name` is what its addresses say, and `address` is where it listens. */
export async function startRemote({ name = '127.0.0.1', address = '127.0.0.1' } = {}) {
  const remote = {
    url: '',
    /** Verified activities, in order of arrival. */
    received: [],
    /** Every request, verified or not, as `METHOD /path`. */
    requests: [],
    /** By address. Like GoToSocial, it serves them only to signed requests. */
    documents: new Map(),
    /** By path: `[status, headers]` in place of the usual answer. */
    answers: new Map(),
    person,
    types: () => remote.received.map(({ type }) => type),
    start: (port = new URL(remote.url).port) => once(server.listen(port, address), 'listening'),
    stop: () => new Promise((closed) => server.close(closed).closeAllConnections()),
  };

  const server = createServer(async (request, response) => {
    remote.requests.push(`${request.method} ${request.url}`);
    const body = await text(request);
    const answer = remote.answers.get(request.url);
    if (answer) return response.writeHead(...answer).end();
    const signer = await signerOf(request, body).catch(() => null);
    if (!signer || (body && JSON.parse(body).actor !== signer)) return response.writeHead(401).end();
    if (body) {
      remote.received.push(JSON.parse(body));
      return response.writeHead(202).end();
    }
    const document = remote.documents.get(remote.url + request.url);
    response.writeHead(document ? 200 : 410, { 'content-type': ACTIVITY_JSON }).end(JSON.stringify(document));
  });

  /** `shape` rewrites the actor's document. */
  function person(
    username = `u${randomUUID().slice(0, 8)}`,
    { keys = USUAL_KEYS, shape = (actor) => actor } = {},
  ) {
    const id = `${remote.url}/users/${username}`;
    const document = shape({
      '@context': [STREAMS, 'https://w3id.org/security/v1'],
      id,
      type: 'Person',
      preferredUsername: username,
      inbox: `${id}/inbox`,
      endpoints: { sharedInbox: `${remote.url}/inbox` },
      publicKey: { id: `${id}#main-key`, owner: id, publicKeyPem: keys.publicKey },
    });
    remote.documents.set(id, document);
    const signer = { keyId: document.publicKey.id, privateKey: keys.privateKey };
    const newId = () => `${remote.url}/things/${randomUUID()}`;

    /** Sends a document as it is, and gives the answer's status. */
    const post = async (inbox, activity) =>
      (await fetch(inbox, signedPost(inbox, JSON.stringify(activity), signer))).status;

    /** Sends an activity to the server that `near` is on, and gives it back. It throws if that is refused. */
    async function send(near, type, object) {
      const activity = { '@context': STREAMS, id: newId(), type, actor: id, object };
      const status = await post(new URL('/inbox', near).href, activity);
      if (status !== 202) throw new Error(`${type} was answered with ${status}`);
      return activity;
    }

    const note = (inReplyTo, content, fields = {}) => ({
      id: newId(),
      type: 'Note',
      attributedTo: id,
      to: [EVERYONE],
      inReplyTo,
      content,
      ...fields,
    });

    return {
      id,
      handle: `@${username}@${new URL(id).host}`,
      document,
      signer,
      newId,
      post,
      send,
      note,
      follow: (actor) => send(actor.id, 'Follow', actor.id),
      reply: async (to, content, fields?) =>
        (await send(to.id, 'Create', note(to.id, content, fields))).object,
    };
  }

  await remote.start('0');
  remote.url = `http://${name}:${server.address().port}`;
  return remote;
}
