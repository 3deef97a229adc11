import pg from 'pg';
import { DataSource, DefaultNamingStrategy, type MigrationInterface } from 'typeorm';
import { causeOf, OperatorError } from '../common/operator-error';
import type { Settings } from '../common/settings';
import { Database } from './database';
import { startEmbeddedDatabase, type EmbeddedDatabase } from './embedded-database';

type Class<Instance = object> = new () => Instance;

const classesIn = <Found>(modules: Record<string, Record<string, Found>>) =>
  Object.values(modules)
    .flatMap((exported) => Object.values(exported))
    .filter((found) => typeof found === 'function');

const entities = classesIn(import.meta.glob<Record<string, Class>>('../**/*.entity.ts', { eager: true }));
const migrations = classesIn(
  import.meta.glob<Record<string, Class<MigrationInterface>>>('./migrations/*.ts', { eager: true }),
);

const MIGRATION_LOCK = 1;

class SnakeCaseColumns extends DefaultNamingStrategy {
  override columnName(property: string, custom: string | undefined): string {
    return custom ?? property.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
  }
}

// Counts and amounts fit a double exactly, and a day has no time zone.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.defaults.parseInputDatesAsUTC = true;

function dataSourceFor(settings: Settings, embedded: EmbeddedDatabase | undefined): DataSource {
  return new DataSource({
    type: 'postgres',
    driver: pg,
    ...(embedded
      ? {
          host: embedded.host,
          port: 5432,
          username: 'postgres',
          database: 'postgres',
          poolSize: 1,
          ssl: false,
        }
      : { url: settings.core.DATABASE_URL, poolSize: 10, connectTimeoutMS: 15_000 }),
    extra: {
      idleTimeoutMillis: embedded ? 0 : 300_000,
      onConnect: async (client: pg.ClientBase) => {
        // The query under way reports a lost connection; unheard, the event would end the process.
        client.on('error', () => undefined);
        await client.query("SET TIME ZONE 'UTC'; SET jit = off; DEALLOCATE ALL");
      },
    },
    installExtensions: false,
    namingStrategy: new SnakeCaseColumns(),
    entities,
    migrations,
  });
}

/** Instances that start together take turns, so each migration runs once. */
async function migrate(dataSource: DataSource, isEmbedded: boolean): Promise<void> {
  if (isEmbedded) return void (await dataSource.runMigrations());
  await dataSource.transaction(async (turn) => {
    await turn.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
    await dataSource.runMigrations();
  });
}

/** Sample accounts and free purchases must never reach a real server, nor real members a local one. */
async function checkMode(database: Database, { mode }: Settings): Promise<void> {
  await database.rows('INSERT INTO installation (mode) VALUES ($1) ON CONFLICT DO NOTHING', [mode]);
  const created = await database.one<{ mode: string }>('SELECT mode FROM installation');
  if (created.mode !== mode) {
    throw new OperatorError(
      `This database was created in ${created.mode} mode and cannot be used in ${mode} mode. PUBLIC_URL decides the mode.`,
    );
  }
}

export async function openDatabase(
  settings: Settings,
): Promise<{ database: Database; close: () => Promise<void> }> {
  const { databaseKind, paths } = settings;
  const embedded =
    databaseKind === 'server'
      ? undefined
      : await startEmbeddedDatabase(databaseKind === 'embedded' ? paths.database : undefined);
  const dataSource = dataSourceFor(settings, embedded);
  const close = async () => {
    if (dataSource.isInitialized) await dataSource.destroy();
    await embedded?.stop();
  };
  try {
    await dataSource.initialize().catch((error: unknown) => {
      throw embedded
        ? error
        : new OperatorError(`Cannot open the database at DATABASE_URL: ${causeOf(error)}.`);
    });
    await migrate(dataSource, Boolean(embedded));
    const database = new Database(dataSource, Boolean(embedded));
    await checkMode(database, settings);
    return { database, close };
  } catch (error) {
    await close();
    throw error;
  }
}
