import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import buildPage from '../build-page.cjs';

it('builds a page that calls nothing which Chrome 103 or Safari 16.4 lacks, since esbuild adds no polyfills', () => {
  buildPage();
  const page = readFileSync(new URL('../dist/engine.html', import.meta.url), 'utf8');
  const called = new Set(Array.from(page.matchAll(/\.(\w+)\(/g), ([, name]) => name));
  expect(called).toContain('findLast');
  const tooNew =
    'toReversed toSorted toSpliced groupBy withResolvers fromAsync isWellFormed toWellFormed'.split(' ');
  expect(tooNew.filter((name) => called.has(name))).toEqual([]);
});
