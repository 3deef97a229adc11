// npm's `prepare` hook, the only one that runs both for `npm pack` and for an install from a git URL.
import { resolve, sep } from 'node:path';
import { prepare } from './prepare.mjs';

const { npm_command: command = '', INIT_CWD = '.' } = process.env;
// It also runs after an install in the checkout itself, which needs no build yet.
const isInCheckout = (resolve(INIT_CWD) + sep).startsWith(process.cwd() + sep);

if (['pack', 'publish'].includes(command) || !isInCheckout) {
  // These describe where the package is going, and would misdirect the checkout's own install.
  for (const name of ['global', 'location', 'prefix', 'local_prefix'])
    delete process.env[`npm_config_${name}`];
  prepare(['api', 'web']);
}
