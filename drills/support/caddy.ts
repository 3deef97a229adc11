import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { clientAt } from '../../apps/api/test/support/client';
import { infra, newFolder, startProgram } from './programs';

const ON_LOOPBACK = [
  'default_bind 127.0.0.1',
  'local_certs',
  'skip_install_trust',
  'auto_https disable_redirects',
];

// Caddy signs its own certificate here. The servers under test do not inherit this.
process.env.NODE_TLS_REJECT_UNAUTHORIZED = '0';

const hostOf = (url: string) => new URL(url).host;

/** Caddy on infra/Caddyfile. Only global options are added, which keep it on loopback and away from ACME. */
export function startCaddy(url: string, apiUrls: string[], synapseUrl: string) {
  const cwd = newFolder();
  const shipped = readFileSync(infra('Caddyfile'), 'utf8');
  writeFileSync(join(cwd, 'Caddyfile'), ['{', ...ON_LOOPBACK, shipped.slice(1)].join('\n'));
  const env = {
    HOME: cwd,
    DOMAIN: hostOf(url),
    API_ADDRESSES: apiUrls.map(hostOf).join(' '),
    SYNAPSE_ADDRESS: hostOf(synapseUrl),
  };
  return startProgram(['caddy', 'run'], { cwd, env }, () => clientAt(url).get('/metrics').expect(404));
}
