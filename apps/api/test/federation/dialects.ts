import { EVERYONE, STREAMS } from './remote-server';

// Invented documents, each with the habits of one kind of server.

const SECURITY = 'https://w3id.org/security/v1';
const escaped = (text) => text.replace('&', '&amp;');
const mention =
  '<span class="h-card"><a href="https://a.example/ada" class="u-url mention">@<span>ada</span></a></span>';

function dialect(person, context, { envelope = {}, note, deletion }) {
  const activity = (type, object) => ({
    '@context': context,
    id: person.newId(),
    type,
    actor: person.id,
    object,
    ...envelope,
  });
  return {
    person,
    activity,
    reply: (inReplyTo, text) => person.note(inReplyTo, '', note(text)),
    deletion: (id) => ({ ...activity('Delete', id), ...deletion?.(id) }),
  };
}

export const DIALECTS = {
  /** Unlisted replies, content by language, and a signature inside the body. */
  Mastodon(remote) {
    const person = remote.person();
    return dialect(person, [STREAMS, { ostatus: 'http://ostatus.org#', atomUri: 'ostatus:atomUri' }], {
      envelope: {
        signature: { type: 'RsaSignature2017', creator: person.signer.keyId, signatureValue: 'AAAA' },
      },
      note: (text) => ({
        to: [`${person.id}/followers`],
        cc: [EVERYONE],
        summary: null,
        content: `<p>${mention} ${escaped(text)}</p>`,
        contentMap: { en: `<p>${mention} ${escaped(text)}</p>` },
        replies: { type: 'Collection', first: { type: 'CollectionPage', items: [] } },
      }),
      deletion: (id) => ({ id: `${id}#delete`, object: { id, type: 'Tombstone', atomUri: id } }),
    });
  },

  /** A context of its own, which also defines its keys, and `source` as bare text. */
  Pleroma(remote) {
    const context = [STREAMS, `${remote.url}/schemas/litepub-0.1.jsonld`, { '@language': 'und' }];
    const person = remote.person(undefined, { shape: (actor) => ({ ...actor, '@context': context }) });
    return dialect(person, context, {
      envelope: { cc: [], context_id: 41, directMessage: false },
      note: (text) => ({
        actor: person.id,
        content: `${mention} ${escaped(text)}`,
        source: text,
        summary: '',
      }),
    });
  },

  /** Keys of type `Key`, and fields of its own. */
  Misskey(remote) {
    const shape = (actor) => ({ ...actor, isCat: true, publicKey: { ...actor.publicKey, type: 'Key' } });
    return dialect(
      remote.person(undefined, { shape }),
      [STREAMS, SECURITY, { misskey: 'https://misskey.example/ns#' }],
      {
        envelope: { _misskey_reaction: '👍' },
        note: (text) => ({
          content: `<p><span>${escaped(text)}</span></p>`,
          _misskey_content: text,
          attachment: [],
        }),
      },
    );
  },

  /** Stray characters after its key. */
  snac(remote) {
    const shape = ({ publicKey, ...actor }) => ({
      ...actor,
      publicKey: { ...publicKey, publicKeyPem: `${publicKey.publicKeyPem}\u007f!Zq` },
    });
    return dialect(remote.person(undefined, { shape }), STREAMS, {
      note: (text) => ({ content: escaped(text) }),
    });
  },

  /** No context at all, and Markdown beside the HTML. */
  Lemmy(remote) {
    return dialect(remote.person(), undefined, {
      envelope: { audience: `${remote.url}/c/energy` },
      note: (text) => ({
        content: `<p>${escaped(text)}</p>\n`,
        mediaType: 'text/html',
        source: { content: text, mediaType: 'text/markdown' },
        published: '2027-01-01T09:30:00.123456Z',
      }),
    });
  },

  /** A key at an address of its own, no shared inbox, lone values in place of lists, and a Delete without an id. */
  GoToSocial(remote) {
    const shape = (actor) => ({
      ...actor,
      endpoints: undefined,
      publicKey: { ...actor.publicKey, id: `${actor.id}/main-key` },
    });
    const person = remote.person(undefined, { shape });
    remote.documents.set(person.signer.keyId, { ...person.document, inbox: undefined });
    return dialect(person, STREAMS, {
      note: (text) => ({ to: EVERYONE, content: `<p>${escaped(text)}</p>` }),
      deletion: () => ({ id: undefined, to: EVERYONE }),
    });
  },
};
