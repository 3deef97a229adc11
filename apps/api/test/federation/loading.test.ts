import { runInNewContext } from 'node:vm';
import { expect, it } from 'vitest';
import { useTestApi } from '../support/test-api';

const api = useTestApi();
// Polyfills teach this context's toString to call them native.
const sourceOf = runInNewContext('(method) => Function.prototype.toString.call(method)');

it('keeps Node’s own JSON.stringify and push once another server has called', async () => {
  expect((await fetch(`${api.url}/.well-known/nodeinfo`)).status).toBe(200);
  for (const method of [JSON.stringify, Array.prototype.push])
    expect(sourceOf(method)).toContain('[native code]');
});
