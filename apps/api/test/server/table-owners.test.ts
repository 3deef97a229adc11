import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { ownershipFaults } from '../../../../scripts/check-table-owners.mjs';

function faultsOf(files) {
  const source = mkdtempSync(join(tmpdir(), 'owners-'));
  onTestFinished(() => rmSync(source, { recursive: true }));
  const all = {
    'database/migrations/1.ts': '`CREATE TABLE apples (); CREATE TABLE old (); CREATE TABLE gone ()`',
    'database/migrations/2.ts': '`ALTER TABLE old RENAME TO pears; DROP TABLE gone;`',
    'orchard/owned-tables.json': '["apples", "pears"]',
    'orchard/picking.ts': "rows('UPDATE apples SET ripe = true')",
    ...files,
  };
  for (const [path, text] of Object.entries(all)) {
    mkdirSync(dirname(join(source, path)), { recursive: true });
    writeFileSync(join(source, path), text);
  }
  return ownershipFaults(source);
}

test("the ownership check allows a table's owner, and others who use its fragments and types", () => {
  const shop =
    "import type { Apple } from '../orchard/apple.entity';\nrows(`SELECT 'apples' FROM ${RIPE} a`)";
  expect(faultsOf({ 'shop/stock.ts': shop })).toEqual([]);
});

test.each([
  ["rows('DELETE FROM apples')", 'uses apples'],
  ['rows(`SELECT ${columns} FROM crates c, pears p`)', 'uses pears'],
  ['rows(`SELECT FROM ${crates} c JOIN apples a ON ${rule}`)', 'uses apples'],
  ["import { Apple } from '../orchard/apple.entity';", "another feature's entity"],
])('the ownership check refuses %s in another feature', (code, fault) => {
  expect(faultsOf({ 'shop/stock.ts': code })).toEqual([expect.stringContaining(fault)]);
});

test('the ownership check refuses a table with no owner or with two', () => {
  expect(faultsOf({ 'orchard/owned-tables.json': '["apples"]' })).toEqual([expect.stringContaining('pears')]);
  expect(faultsOf({ 'shop/owned-tables.json': '["pears"]' })).toEqual([expect.stringContaining('already')]);
});
