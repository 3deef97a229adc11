import { errorBodySchema } from '@investor-network/contract/errors';
import { parameterNames, PATH_PARAMETER, statusOf } from '@investor-network/contract/route';
import { expect } from 'vitest';

const contract = import.meta.glob('../../../../packages/contract/src/*.ts', { eager: true });

/** Every route of the contract's `…Routes` exports. A fixed path comes before a pattern that also matches it. */
export const declaredRoutes = Object.values(contract)
  .flatMap((module) => Object.entries(module))
  .flatMap(([name, routes]) => (name.endsWith('Routes') ? Object.values(routes) : []))
  .sort((a, b) => parameterNames(a.path).length - parameterNames(b.path).length);

const patterns = new Map(
  declaredRoutes.map((route) => [
    route,
    new RegExp(`^${route.path.replace(PATH_PARAMETER, '[^/]+')}/?(\\?|$)`),
  ]),
);

/** The paths of the fields that parsing drops, which the contract therefore does not declare. */
function undeclaredFields(sent, parsed, path = '') {
  if (typeof sent !== 'object' || sent === null || typeof parsed !== 'object' || parsed === null) return [];
  return Object.keys(sent).flatMap((key) =>
    key in parsed ? undeclaredFields(sent[key], parsed[key], `${path}.${key}`) : `${path}.${key}`,
  );
}

/** Holds an answer to its route's status and schema. A field that the schema lacks fails too: it may be a leak. */
export function checkAnswer(method: string, address: string, { status, type, body }) {
  const route = declaredRoutes.find(
    (route) => route.method === method.toUpperCase() && patterns.get(route).test(address),
  );
  if (!route) return;
  const name = `${route.method} ${route.path}`;
  if (status < 300) expect(status, `the status of ${name}`).toBe(statusOf(route));
  const schema =
    status >= 400 && type === 'application/json' ? errorBodySchema : status < 300 && route.answer;
  if (!schema) return;
  const { error, data } = schema.safeParse(body);
  expect(error?.issues, `faults in the answer of ${name}`).toBeUndefined();
  expect(undeclaredFields(body, data), `undeclared fields in the answer of ${name}`).toEqual([]);
}
