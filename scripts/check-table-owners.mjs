// Each table has one owning feature, which lists it in its `owned-tables.json`. No other may name it in SQL or use
// its entity: they go through a function, a view or an SQL fragment that the owner exports.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join, relative, resolve, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import ts from 'typescript';

const MANIFEST = 'owned-tables.json';
const TABLE_CHANGE =
  /\b(?:CREATE (?:UNLOGGED )?TABLE (?:IF NOT EXISTS )?(?<created>[\w.]+)|DROP TABLE (?:IF EXISTS )?(?<dropped>[\w., ]+)|ALTER TABLE (?<from>[\w.]+) RENAME TO (?<to>\w+))/g;
// The second part follows `FROM a x, b y`.
const TABLE_LIST =
  /\b(?:FROM|JOIN|INTO|UPDATE|USING|TABLE|TRUNCATE)\s+((?:[\w.]+(?:\s+(?:AS\s+)?\w+)?\s*,\s*)*[\w.]+)/g;

/** The tables that exist once every migration has run. @param {string} folder */
function migratedTables(folder) {
  const tables = new Set();
  for (const file of readdirSync(folder).sort()) {
    for (const { groups = {} } of readFileSync(join(folder, file), 'utf8').matchAll(TABLE_CHANGE)) {
      for (const gone of (groups.dropped ?? groups.from ?? '').split(/[, ]+/)) tables.delete(gone);
      if (groups.created ?? groups.to) tables.add(groups.created ?? groups.to);
    }
  }
  return tables;
}

/** @param {ts.Node} node @returns {ts.Node[]} */
function descendants(node) {
  /** @type {ts.Node[]} */
  const found = [node];
  node.forEachChild((child) => void found.push(...descendants(child)));
  return found;
}

/** @param {ts.Node} node */
function tablesNamedIn(node) {
  if (!ts.isStringLiteral(node) && !ts.isTemplateLiteralToken(node)) return [];
  return [...node.text.matchAll(TABLE_LIST)].flatMap(([, list = '']) =>
    list.split(',').map((entry) => entry.trim().split(/\s/)[0] ?? ''),
  );
}

/** The path of an entity that the node imports as more than a type. @param {ts.Node} node */
function entityImportedBy(node) {
  if (!ts.isImportDeclaration(node) || !ts.isStringLiteral(node.moduleSpecifier)) return undefined;
  const isEntity = node.moduleSpecifier.text.endsWith('.entity') && !node.importClause?.isTypeOnly;
  return isEntity ? node.moduleSpecifier.text : undefined;
}

/** @param {string} source The API's source folder. @returns {string[]} */
export function ownershipFaults(source) {
  const featureOf = (/** @type {string} */ path) => relative(source, path).split(sep)[0];
  const migrations = join(source, 'database', 'migrations');
  const tables = migratedTables(migrations);
  const faults = [];

  const owners = new Map();
  for (const feature of readdirSync(source).filter((name) => existsSync(join(source, name, MANIFEST)))) {
    for (const table of JSON.parse(readFileSync(join(source, feature, MANIFEST), 'utf8'))) {
      if (owners.has(table)) faults.push(`${feature}: ${table} already belongs to ${owners.get(table)}`);
      if (!tables.has(table)) faults.push(`${feature}: no migration makes ${table}`);
      owners.set(table, feature);
    }
  }
  for (const table of tables) if (!owners.has(table)) faults.push(`${table} is in no feature's ${MANIFEST}`);

  const files = readdirSync(source, { recursive: true, encoding: 'utf8' }).map((name) => join(source, name));
  for (const path of files.filter((file) => file.endsWith('.ts') && dirname(file) !== migrations)) {
    const file = ts.createSourceFile(basename(path), readFileSync(path, 'utf8'), ts.ScriptTarget.Latest);
    for (const node of descendants(file)) {
      const where = () =>
        `${relative(source, path)}:${file.getLineAndCharacterOfPosition(node.getStart(file)).line + 1}`;
      for (const table of new Set(tablesNamedIn(node))) {
        if (owners.has(table) && owners.get(table) !== featureOf(path))
          faults.push(`${where()} uses ${table}, which belongs to ${owners.get(table)}`);
      }
      const entity = entityImportedBy(node);
      if (entity && featureOf(resolve(dirname(path), entity)) !== featureOf(path))
        faults.push(`${where()} uses another feature's entity, ${entity}`);
    }
  }
  return faults;
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const faults = ownershipFaults(fileURLToPath(new URL('../apps/api/src', import.meta.url)));
  console.log(faults.join('\n') || 'Each table is used by its owner alone.');
  process.exitCode = faults.length > 0 ? 1 : 0;
}
