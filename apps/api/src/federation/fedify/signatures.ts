import { exportSpki, importSpki, signRequest, verifyRequest, type KeyCache } from '@fedify/fedify';
import { CryptographicKey } from '@fedify/vocab';
import { importPKCS8 } from 'jose';
import { OFFLINE, standardized } from './contexts';

// The one kind that every server knows. Senders that try RFC 9421 first fall back to it on a 401.
const spec = 'draft-cavage-http-signatures-12';

/** A key and its owner, twice over. An actor could otherwise list thousands of keys for us to fetch. */
const MAX_FETCHES = 4;

export interface KnownKey {
  owner: string;
  pem: string;
}

export interface KeySources {
  recall(keyId: string): Promise<KnownKey | undefined>;
  remember(keyId: string, key: KnownKey): Promise<unknown>;
  fetch(url: string): Promise<{ url: string; document: unknown }>;
}

export async function signedHeaders(request: Request, privateKey: string, keyId: string) {
  const key = await importPKCS8(privateKey, 'RS256', { extractable: true });
  return Object.fromEntries((await signRequest(request, key, new URL(keyId), { spec })).headers);
}

function cacheOn(sources: KeySources): KeyCache {
  return {
    async get(id) {
      const known = await sources.recall(id.href);
      if (!known) return undefined;
      return new CryptographicKey({
        id,
        owner: new URL(known.owner),
        publicKey: await importSpki(known.pem),
      });
    },
    async set(id, key) {
      if (key instanceof CryptographicKey && key.ownerId && key.publicKey)
        await sources.remember(id.href, { owner: key.ownerId.href, pem: await exportSpki(key.publicKey) });
    },
  };
}

/** The actor whose key signed the request and its body. Fedify checks that the actor lists the key as its own. */
export async function verifiedSigner(request: Request, sources: KeySources): Promise<string | undefined> {
  let fetches = 0;
  // It throws on a date, signature or key that cannot be read.
  const key = await verifyRequest(request, {
    spec,
    keyCache: cacheOn(sources),
    contextLoader: OFFLINE.contextLoader,
    async documentLoader(address) {
      if (++fetches > MAX_FETCHES) throw new Error('Finding the key takes too many fetches');
      const { url, document } = await sources.fetch(address);
      return { documentUrl: url, contextUrl: null, document: standardized(document) };
    },
  }).catch(() => null);
  return key?.ownerId?.href;
}
