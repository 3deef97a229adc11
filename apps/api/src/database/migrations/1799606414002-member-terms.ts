import type { QueryRunner } from 'typeorm';
import { searchVectorOf } from '../../search/text-search';
import { SqlMigration } from '../sql-migration';

const MEMBERS_A_STATEMENT = 5000;

/** Names are searched by the same words as the feed, which the database cannot work out by itself. */
export class MemberTerms1799606414002 extends SqlMigration {
  protected readonly sql = 'ALTER TABLE members ALTER name_words DROP EXPRESSION';

  override async up(runner: QueryRunner): Promise<void> {
    await super.up(runner);
    const members = (await runner.query(
      'SELECT id, display_name AS name FROM members WHERE display_name IS NOT NULL',
    )) as {
      id: string;
      name: string;
    }[];
    while (members.length > 0) {
      const some = members.splice(0, MEMBERS_A_STATEMENT);
      await runner.query(
        'UPDATE members SET name_words = words FROM unnest($1::uuid[], $2::tsvector[]) given (id, words) WHERE members.id = given.id',
        [some.map(({ id }) => id), some.map(({ name }) => searchVectorOf(name))],
      );
    }
  }
}
