import type { IncomingMessage } from 'node:http';
import { networkInterfaces } from 'node:os';
import { forbidden, type ApiError } from '../errors';

const PROXY_HEADERS = [
  'forwarded',
  'x-forwarded-for',
  'x-forwarded-host',
  'x-forwarded-proto',
  'x-real-ip',
  'via',
];
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** The addresses at which a phone on the same network reaches this machine. */
export function networkAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ internal, family }) => !internal && family === 'IPv4')
    .map(({ address }) => address);
}

/** Local mode grants purchases for free, so a forgotten setting must not put it on the internet. */
export function refusalInLocalMode({ headers, socket }: IncomingMessage): ApiError | undefined {
  const host = (headers.host ?? '').toLowerCase().replace(/:\d+$/, '');
  const isOwnHost = LOOPBACK.test(host) || host === socket.localAddress?.replace('::ffff:', '');
  if (isOwnHost && !PROXY_HEADERS.some((name) => name in headers)) return undefined;
  return forbidden(
    'This server is in local mode and answers only direct requests. Set PUBLIC_URL to run it for real',
    'local_mode',
  );
}
