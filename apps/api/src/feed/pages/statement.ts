const PARAMETER_TYPES = {
  member: 'uuid',
  now: 'timestamptz',
  before_time: 'timestamptz',
  before_id: 'uuid',
  limit: 'int',
  condition: 'tsquery',
  period_condition: 'text',
  only_projects: 'boolean',
  name_keys: 'text[]',
  ids: 'uuid[]',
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
  const text = sql.replace(/(?<![:\w]):(\w+)/g, (_, key: keyof Parameters) => {
    if (!used.includes(key)) used.push(key);
    return `(SELECT $${used.indexOf(key) + 1}::${PARAMETER_TYPES[key]})`;
  });
  return { sql: { name: `feed-${name}`, text }, values: (given) => used.map((key) => given[key]) };
}
