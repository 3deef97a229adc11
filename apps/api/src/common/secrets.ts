import { createHmac, createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { hasErrorCode } from './operator-error';
import type { Settings } from './settings';

export const randomToken = () => randomBytes(32).toString('base64url');

function localSecret(path: string): string {
  if (!existsSync(path)) {
    // Linked into place whole, so that processes starting together agree on one secret.
    const draft = `${path}.${randomToken()}`;
    writeFileSync(draft, randomToken(), { mode: 0o600, flush: true });
    try {
      linkSync(draft, path);
    } catch (error) {
      if (!hasErrorCode(error, 'EEXIST')) throw error;
    } finally {
      rmSync(draft);
    }
  }
  return readFileSync(path, 'utf8');
}

/** Derives every key from the server's one secret, a different key for each purpose. */
export class Secrets {
  private readonly secret: string;

  constructor(settings: Settings) {
    this.secret = settings.core.SECRET ?? localSecret(settings.paths.secret);
  }

  key(purpose: string): KeyObject {
    return createSecretKey(createHmac('sha256', this.secret).update(purpose).digest());
  }

  keyedHash(purpose: string, text: string): string {
    return createHmac('sha256', this.key(purpose)).update(text).digest('base64url');
  }
}
