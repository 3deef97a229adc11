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

/** The terms that we read, under the two standard contexts, whatever contexts the sender named or left out. */
export const standardized = (document: unknown) => ({
  ...(document as object),
  '@context': [ACTIVITY_STREAMS, SECURITY],
});
