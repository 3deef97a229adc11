import 'reflect-metadata';
import { X509Certificate } from 'node:crypto';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

/** Without it, any developer's own Apple-issued certificate would pass. */
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const DEVELOPER_RELATIONS_OID = '1.2.840.113635.100.6.2.1';

const headerSchema = z.object({ x5c: z.tuple([z.base64(), z.base64(), z.base64()]) });
const datedSchema = z.object({ signedDate: z.number() });

const readCertificate = (base64: string) => new X509Certificate(Buffer.from(base64, 'base64'));

const issuedBy = (subject: X509Certificate, issuer: X509Certificate) =>
  issuer.ca && subject.issuer === issuer.subject && subject.verify(issuer.publicKey);

const validAt = (certificate: X509Certificate, time: number) =>
  Date.parse(certificate.validFrom) <= time && time <= Date.parse(certificate.validTo);

/** node:crypto does not list extensions. The library is loaded here, so that servers without Apple never load it. */
async function hasExtension({ raw }: X509Certificate, oid: string): Promise<boolean> {
  const x509 = await import('@peculiar/x509');
  return new x509.X509Certificate(new Uint8Array(raw)).getExtension(oid) !== null;
}

/** The content of a JWS that the App Store signed. The root that it carries is ignored: only `roots` are trusted. */
export async function openSignedPayload(jws: string, roots: X509Certificate[]): Promise<unknown> {
  const { x5c } = headerSchema.parse(decodeProtectedHeader(jws));
  const leaf = readCertificate(x5c[0]);
  const intermediate = readCertificate(x5c[1]);
  const root = roots.find((candidate) => issuedBy(intermediate, candidate));
  if (!root || !issuedBy(leaf, intermediate))
    throw new Error('The certificates do not lead to a trusted root.');
  if (
    !(await hasExtension(leaf, RECEIPT_SIGNING_OID)) ||
    !(await hasExtension(intermediate, DEVELOPER_RELATIONS_OID))
  ) {
    throw new Error('The certificates are not those that the App Store signs with.');
  }
  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });

  const payload = decodeJwt(jws);
  const { signedDate } = datedSchema.parse(payload);
  if (![leaf, intermediate, root].every((certificate) => validAt(certificate, signedDate))) {
    throw new Error('A certificate was not valid when the payload was signed.');
  }
  return payload;
}
