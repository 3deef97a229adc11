import { join } from 'node:path';
import { dataSourceFor, migrate, type DatabaseAddress } from '../database/data-source';
import { Database } from '../database/database';
import { startEmbeddedDatabase } from '../database/embedded-database';
import { causeOf, OperatorError } from './operator-error';
import { API_BUILD_FOLDER } from './paths';
import { makePrivateFolder } from './private-folder';
import type { Settings } from './settings';

const describeFailure = ({ dataDir }: Settings, error: unknown) =>
  `The database in ${dataDir} stopped: ${causeOf(error)}. What was saved is kept: start again once that is mended.`;

async function startEmbedded(settings: Settings) {
  const sockets = makePrivateFolder();
  const stopDatabase = await startEmbeddedDatabase({
    workerFile: join(API_BUILD_FOLDER, 'embedded-database.worker.js'),
    dataFolder: settings.databaseKind === 'embedded' ? settings.paths.database : undefined,
    socketFolder: sockets.path,
    // Nothing can be served without it, and the next start recovers from its write-ahead log.
    onCrash(error) {
      console.error(describeFailure(settings, error));
      sockets.remove();
      process.exit(1);
    },
  }).catch((error: unknown) => {
    sockets.remove();
    throw new OperatorError(describeFailure(settings, error));
  });
  return { address: { socketFolder: sockets.path }, stop: () => stopDatabase().finally(sockets.remove) };
}

async function locateDatabase(
  settings: Settings,
): Promise<{ address: DatabaseAddress; stop?: () => Promise<void> }> {
  const url = settings.core.DATABASE_URL;
  return url && settings.databaseKind === 'server' ? { address: { url } } : startEmbedded(settings);
}

/** Sample accounts and free purchases must never reach a real server, nor real members a local one. */
async function checkMode(database: Database, { mode }: Settings): Promise<void> {
  const created = await database.claimMode(mode);
  if (created !== mode) {
    throw new OperatorError(
      `This database was created in ${created} mode and cannot be used in ${mode} mode. PUBLIC_URL decides the mode.`,
    );
  }
}

/** Opens and migrates the database that the settings name. */
export async function openDatabase(
  settings: Settings,
): Promise<{ database: Database; close: () => Promise<void> }> {
  const isEmbedded = settings.databaseKind !== 'server';
  const { address, stop } = await locateDatabase(settings);
  const dataSource = dataSourceFor(address);
  const close = async () => {
    if (dataSource.isInitialized) await dataSource.destroy();
    await stop?.();
  };
  try {
    await dataSource.initialize().catch((error: unknown) => {
      throw isEmbedded
        ? error
        : new OperatorError(`Cannot open the database at DATABASE_URL: ${causeOf(error)}.`);
    });
    await migrate(dataSource, isEmbedded);
    const database = new Database(dataSource, isEmbedded);
    await checkMode(database, settings);
    return { database, close };
  } catch (error) {
    await close();
    throw error;
  }
}
