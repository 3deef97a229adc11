import pg from 'pg';
import { DataSource, DefaultNamingStrategy, type MigrationInterface } from 'typeorm';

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

/** A server's address, or the folder of the embedded database's Unix socket. */
export type DatabaseAddress = { url: string } | { socketFolder: string };

export function dataSourceFor(address: DatabaseAddress): DataSource {
  const embedded = 'socketFolder' in address;
  return new DataSource({
    type: 'postgres',
    driver: pg,
    ...(embedded
      ? {
          host: address.socketFolder,
          port: 5432,
          username: 'postgres',
          database: 'postgres',
          poolSize: 1,
          ssl: false,
        }
      : { url: address.url, poolSize: 10, connectTimeoutMS: 15_000 }),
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

/** Instances that start together wait for a lock, so each migration runs once. */
export async function migrate(dataSource: DataSource, isEmbedded: boolean): Promise<void> {
  if (isEmbedded) return void (await dataSource.runMigrations());
  await dataSource.transaction(async (lockHolder) => {
    await lockHolder.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
    await dataSource.runMigrations();
  });
}
