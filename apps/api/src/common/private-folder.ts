import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A home for Unix sockets that only this user can enter. Their paths are too short for one under DATA_DIR. */
export function makePrivateFolder() {
  const path = mkdtempSync(join(tmpdir(), 'investor-network-'));
  return { path, remove: () => rmSync(path, { recursive: true, force: true }) };
}
