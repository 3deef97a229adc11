import type { MigrationInterface, QueryRunner } from 'typeorm';

/** A migration is SQL that PostgreSQL 15 accepts. It only goes forward: the way back is a backup. */
export abstract class SqlMigration implements MigrationInterface {
  protected abstract readonly sql: string;

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(this.sql);
  }

  down(): Promise<void> {
    return Promise.reject(new Error('Migrations cannot be reverted. Restore a backup.'));
  }
}
