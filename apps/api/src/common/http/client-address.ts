import { normalizeIp } from '@nestjs/throttler';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import type { Settings } from '../settings';

const PRIVATE_RANGES = ['loopback', 'private', 'uniqueLocal', 'linkLocal'];

const isPrivate = (address = '') =>
  ipaddr.isValid(address) && PRIVATE_RANGES.includes(ipaddr.process(address).range());

/**
 * Express's `trust proxy`. Unless the operator counts them, proxies are the hops on private addresses. This server
 * speaks no TLS, so under an https address the nearest hop is a proxy too, wherever it is.
 */
export function trustedProxies({ core, publicUrl }: Settings) {
  const isHttps = publicUrl.startsWith('https:');
  return (
    core.TRUSTED_PROXIES ?? ((address: string, hop: number) => (isHttps && hop === 0) || isPrivate(address))
  );
}

/** The client's address, or its IPv6 network. Undefined when a proxy passed the request on without naming it. */
export function clientAddressOf(request: Request, { isProduction }: Settings): string | undefined {
  const isHidden = isProduction && request.ips.length === 0 && isPrivate(request.ip);
  return isHidden ? undefined : normalizeIp(request.ip ?? '');
}
