import { preloadedContexts, type DocumentLoader } from '@fedify/fedify';
import { ACTIVITY_STREAMS, SECURITY } from '../documents';

const contextLoader: DocumentLoader = (url) =>
  Promise.resolve({
    documentUrl: url,
    contextUrl: null,
    document: preloadedContexts[url] ?? { '@context': {} },
  });

/** For reading JSON-LD without a call to anyone. A context that Fedify does not bring adds no terms. */
export const OFFLINE = {
  contextLoader,
  documentLoader: (url: string) => Promise.reject(new Error(`${url} is not fetched`)),
  suppressError: true,
};

const PEM_END = 'END PUBLIC KEY-----';

/** snac leaves stray characters after many of its keys. OpenSSL skips them, but Fedify refuses the actor. */
const withBareKey = (name: string, value: unknown) =>
  name === 'publicKeyPem' && typeof value === 'string' && value.includes(PEM_END)
    ? value.slice(0, value.indexOf(PEM_END) + PEM_END.length)
    : value;

/** The terms that we read, under the two standard contexts, whatever contexts the sender named or left out. */
export const standardized = (document: unknown) => ({
  ...(JSON.parse(JSON.stringify(document), withBareKey) as object),
  '@context': [ACTIVITY_STREAMS, SECURITY],
});
