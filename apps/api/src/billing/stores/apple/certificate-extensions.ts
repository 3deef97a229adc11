import type { X509Certificate } from 'node:crypto';

// node:crypto verifies certificates but does not list their extensions, so this walks the DER to them.

interface Element {
  tag: number;
  content: Buffer;
}

const EXTENSIONS_TAG = 0xa3;
const LONG_LENGTH = 0x80;

function childrenOf(parent: Pick<Element, 'content'> | undefined): Element[] {
  const children: Element[] = [];
  let rest = parent?.content ?? Buffer.alloc(0);
  while (rest.length > 0) {
    const first = rest.readUInt8(1);
    const lengthBytes = first < LONG_LENGTH ? 0 : first - LONG_LENGTH;
    const start = 2 + lengthBytes;
    const end = start + (lengthBytes === 0 ? first : rest.readUIntBE(2, lengthBytes));
    children.push({ tag: rest.readUInt8(0), content: rest.subarray(start, end) });
    rest = rest.subarray(end);
  }
  return children;
}

/** `oid` is the extension's identifier in DER, as hex. */
export function hasExtension(certificate: X509Certificate, oid: string): boolean {
  const [whole] = childrenOf({ content: certificate.raw });
  const [signedPart] = childrenOf(whole);
  const [extensions] = childrenOf(childrenOf(signedPart).find(({ tag }) => tag === EXTENSIONS_TAG));
  return childrenOf(extensions).some(
    (extension) => childrenOf(extension)[0]?.content.toString('hex') === oid,
  );
}
