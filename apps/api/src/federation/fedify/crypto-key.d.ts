/** Fedify's types name this global, which Node 20 has and its types lack. */
type CryptoKey = import('node:crypto').webcrypto.CryptoKey;
