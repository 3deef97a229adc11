import { tryLock } from 'fs-native-extensions';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { causeOf, OperatorError } from './operator-error';
import type { Settings } from './settings';

/**
 * Makes the data folder, and locks it if it holds the embedded database: two processes there would lose
 * commits. The system drops the lock when the process dies. Returns the way to release it.
 */
export function claimDataFolder({ dataDir, databaseKind }: Settings): () => void {
  let lock: number;
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    lock = openSync(join(dataDir, 'lock'), 'a');
  } catch (error) {
    throw new OperatorError(
      `Cannot write to the data folder ${dataDir} (${causeOf(error)}). Set DATA_DIR to another.`,
    );
  }
  if (databaseKind === 'embedded' && !tryLock(lock)) {
    closeSync(lock);
    throw new OperatorError(
      `The data folder ${dataDir} is in use by another process. Stop that, or set DATA_DIR to another folder.`,
    );
  }
  return () => closeSync(lock);
}
