import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import { CompactSign } from 'jose';

// Just enough of a DER writer to issue certificates shaped like the App Store's.

function der(tag, ...parts) {
  const content = Buffer.concat(parts);
  const size = content.length;
  const length = size < 0x80 ? [size] : size < 0x100 ? [0x81, size] : [0x82, size >> 8, size & 0xff];
  return Buffer.concat([Buffer.from([tag, ...length]), content]);
}

const sequence = (...parts) => der(0x30, ...parts);
const integer = (value) => der(0x02, Buffer.from([value]));
const time = (date) => der(0x18, Buffer.from(date.toISOString().replace(/[-:T]|\.\d+/g, '')));
const name = (text) => sequence(der(0x31, sequence(oid('2.5.4.3'), der(0x0c, Buffer.from(text)))));
const extension = (id, value) => sequence(oid(id), der(0x04, value));

function oid(dotted) {
  const [first, second, ...rest] = dotted.split('.').map(Number);
  const base128 = (value, more = 0) => [
    ...(value > 0x7f ? base128(value >> 7, 0x80) : []),
    (value & 0x7f) | more,
  ];
  return der(0x06, Buffer.from([first * 40 + second, ...rest.flatMap((arc) => base128(arc))]));
}

const ECDSA_SHA256 = sequence(oid('1.2.840.10045.4.3.2'));

function issue({ subject, issuer, ca, marker, from = new Date('2020-01-01'), to = new Date('2090-01-01') }) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const extensions = [extension('2.5.29.19', ca ? sequence(der(0x01, Buffer.from([0xff]))) : sequence())];
  if (marker) extensions.push(extension(marker, der(0x05)));
  const body = sequence(
    der(0xa0, integer(2)),
    integer(1),
    ECDSA_SHA256,
    name(issuer?.subject ?? subject),
    sequence(time(from), time(to)),
    name(subject),
    publicKey.export({ type: 'spki', format: 'der' }),
    der(0xa3, sequence(...extensions)),
  );
  const signature = der(0x03, Buffer.from([0]), sign('sha256', body, issuer?.privateKey ?? privateKey));
  return { subject, privateKey, certificate: new X509Certificate(sequence(body, ECDSA_SHA256, signature)) };
}

export const makeRoot = (changes = {}) => issue({ subject: 'Test Root', ca: true, ...changes });

/** Signs payloads as the App Store does, under `root`. `changes` spoils one part of the chain. */
export function makeSigner(root, changes = {}) {
  const intermediate = issue({
    subject: 'Test Developer Relations',
    issuer: root,
    ca: true,
    marker: '1.2.840.113635.100.6.2.1',
    ...changes.intermediate,
  });
  const leaf = issue({
    subject: 'Test Receipt Signing',
    issuer: intermediate,
    marker: '1.2.840.113635.100.6.11.1',
    ...changes.leaf,
  });
  const x5c = [leaf, intermediate, changes.shownRoot ?? root].map((link) =>
    link.certificate.raw.toString('base64'),
  );
  return (payload) =>
    new CompactSign(Buffer.from(JSON.stringify({ signedDate: Date.now(), ...payload })))
      .setProtectedHeader({ alg: 'ES256', x5c: x5c.slice(0, changes.chainLength) })
      .sign(changes.key ?? leaf.privateKey);
}
