export { createDiscovery } from './discovery';
export { readActor, readReply } from './reading';
export { signedHeaders, verifiedSigner } from './signatures';
