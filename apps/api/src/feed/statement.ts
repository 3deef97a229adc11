import { WITH_UNWANTED } from './conditions';

const PARAMETER_TYPES = {
  member: 'uuid',
  now: 'timestamptz',
  kind_bits: 'int',
  industry_bits: 'int',
  region_bits: 'int',
  topic_bits: 'int',
  words: 'text',
  upper_halves: 'int[]',
  lower_halves: 'int[]',
  windows: 'tsquery[]',
  older: 'tsquery',
  tag_words: 'tsquery',
  span: 'tsquery',
  tries: 'int',
  from: 'timestamptz',
  new_from: 'timestamptz',
  before_time: 'timestamptz',
  before_id: 'uuid',
  since: 'bigint',
  limit: 'int',
  items: 'uuid[]',
  view: 'uuid',
};

export type Parameters = Partial<Record<keyof typeof PARAMETER_TYPES, unknown>>;

export interface FeedStatement {
  sql: { name: string; text: string };
  values(given: Parameters): unknown[];
}

/**
 * SQL with `:named` parameters, to be prepared once for each connection. Each parameter is wrapped in a
 * subquery, which hides its value from the planner. PostgreSQL then keeps one plan, where it would otherwise
 * plan every call anew, and planning costs more than running these.
 */
export function statement(name: string, sql: string): FeedStatement {
  const used: (keyof Parameters)[] = [];
  const text = `${WITH_UNWANTED} ${sql}`.replace(/(?<![:\w]):(\w+)/g, (_, key: keyof Parameters) => {
    if (!used.includes(key)) used.push(key);
    return `(SELECT $${used.indexOf(key) + 1}::${PARAMETER_TYPES[key]})`;
  });
  return { sql: { name: `feed-${name}`, text }, values: (given) => used.map((key) => given[key]) };
}
