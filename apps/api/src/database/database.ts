import { AsyncLocalStorage } from 'node:async_hooks';
import type { Pool, PoolClient, QueryResult, QueryResultRow } from 'pg';
import type { DataSource, EntityManager } from 'typeorm';
import type { PostgresDriver } from 'typeorm/driver/postgres/PostgresDriver.js';

/** SQL text, or a statement that each connection prepares once under a name. */
export type Statement = string | { name: string; text: string };

interface Transaction {
  manager: EntityManager;
  client: PoolClient;
  afterCommit: (() => void)[];
  isOpen: boolean;
}

/**
 * Everything called inside `transaction` joins it: entities, SQL, jobs and broadcasts. So services compose
 * without passing a manager around, and the embedded database's one connection cannot deadlock.
 */
export class Database {
  private readonly transactions = new AsyncLocalStorage<Transaction>();
  private readonly pool: Pool;

  constructor(
    private readonly dataSource: DataSource,
    readonly isEmbedded: boolean,
  ) {
    this.pool = (dataSource.driver as PostgresDriver).master as Pool;
  }

  /** TypeORM's manager, for entities. Read it at each use; do not keep it. */
  get manager(): EntityManager {
    return this.current?.manager ?? this.dataSource.manager;
  }

  async rows<Row extends QueryResultRow>(statement: Statement, values: unknown[] = []): Promise<Row[]> {
    const query = typeof statement === 'string' ? { text: statement, values } : { ...statement, values };
    const joined = this.current?.client;
    // Not `pool.query`, which drops its connection after any error.
    const client = joined ?? (await this.pool.connect());
    try {
      return (await client.query<Row>(query)).rows;
    } finally {
      if (!joined) client.release();
    }
  }

  async first<Row extends QueryResultRow>(
    statement: Statement,
    values?: unknown[],
  ): Promise<Row | undefined> {
    return (await this.rows<Row>(statement, values))[0];
  }

  /** For a statement that always gives a row. */
  async one<Row extends QueryResultRow>(statement: Statement, values?: unknown[]): Promise<Row> {
    const row = await this.first<Row>(statement, values);
    if (!row) throw new Error('The statement gave no row');
    return row;
  }

  /** Joins the current transaction or starts one. Make no network calls inside. */
  async transaction<Result>(work: () => Promise<Result>): Promise<Result> {
    if (this.current) return work();
    const afterCommit: (() => void)[] = [];
    const result = await this.dataSource.transaction(async (manager) => {
      const client = (await manager.queryRunner?.connect()) as PoolClient;
      const transaction = { manager, client, afterCommit, isOpen: true };
      return this.transactions.run(transaction, work).finally(() => (transaction.isOpen = false));
    });
    for (const callback of afterCommit) callback();
    return result;
  }

  /** Runs `work` in a transaction that holds the advisory lock `name`, so that all instances take it in order. */
  lock<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
    return this.transaction(async () => {
      await this.rows('SELECT pg_advisory_xact_lock(hashtext($1))', [name]);
      return work();
    });
  }

  /** Outside a transaction it runs at once. It is lost in a crash: what must happen is a job. */
  afterCommit(callback: () => void): void {
    if (this.current) this.current.afterCommit.push(callback);
    else callback();
  }

  /** Does `work` once in this database's life, however many instances start together. */
  async once(name: string, work: () => Promise<unknown>): Promise<void> {
    await this.transaction(async () => {
      if (await this.first('INSERT INTO done_once VALUES ($1) ON CONFLICT DO NOTHING RETURNING name', [name]))
        await work();
    });
  }

  /** Records `mode` in a new database, and gives the mode that created this one. */
  async claimMode(mode: string): Promise<string> {
    await this.rows('INSERT INTO installation (mode) VALUES ($1) ON CONFLICT DO NOTHING', [mode]);
    return (await this.one<{ mode: string }>('SELECT mode FROM installation')).mode;
  }

  /** For SQL that brings its own BEGIN and COMMIT, as pg-boss's does. It never joins a transaction. */
  async script(sql: string, values?: unknown[]): Promise<{ rows: unknown[] }> {
    const client = await this.pool.connect();
    try {
      const results: QueryResult | QueryResult[] = await client.query(sql, values);
      return { rows: [results].flat().flatMap((result): unknown[] => result.rows) };
    } catch (error) {
      await client.query('ROLLBACK').catch(() => undefined);
      throw error;
    } finally {
      client.release();
    }
  }

  private get current(): Transaction | undefined {
    const transaction = this.transactions.getStore();
    return transaction?.isOpen ? transaction : undefined;
  }
}
